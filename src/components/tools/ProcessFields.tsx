import type { ReactElement } from 'react';
import { useFormatter } from '../../hooks/useAppStore';
import type { Tool } from '../../hooks/useTool';
import { AIRFLOW_BASES } from '../../lib/processes/load';
import { PROCESS_ROLES, getAirflowBasisLabel } from '../../lib/results/describeLoad';
import { FormCard } from '../controls/Card';
import { SegmentedControl } from '../controls/SegmentedControl';
import { Text } from '../controls/Text';
import { AirflowField } from '../fields/AirflowField';
import { StateSourceCard } from '../fields/StateSourceField';

/** The inputs that Load and Coil share: two states, the airflow, and where it was measured. */
export function ProcessFields({ tool }: { tool: Tool<'load'> | Tool<'coil'> }): ReactElement {
  const formatter = useFormatter();
  const { translate } = formatter;
  const { draft, updateDraft } = tool;
  const roles = PROCESS_ROLES[draft.kind];
  return (
    <>
      <StateSourceCard
        label={translate(roles.entering)}
        source={draft.enteringAir}
        onChange={(enteringAir) => updateDraft({ enteringAir })}
      />
      <StateSourceCard
        label={translate(roles.leaving)}
        source={draft.leavingAir}
        onChange={(leavingAir) => updateDraft({ leavingAir })}
      />
      <FormCard>
        <AirflowField
          fields={[
            {
              label: translate('air.airflow'),
              value: draft.airflow,
              onChange: (airflow) => updateDraft({ airflow }),
            },
          ]}
        />
        <Text variant="caption" color="onSurfaceVariant" aria-hidden>
          {translate('air.measuredAt')}
        </Text>
        <SegmentedControl
          label={translate('air.measuredAt')}
          values={AIRFLOW_BASES}
          value={draft.airflowBasis}
          getLabel={(airflowBasis) =>
            getAirflowBasisLabel({ kind: draft.kind, airflowBasis }, formatter)
          }
          onChange={(airflowBasis) => updateDraft({ airflowBasis })}
        />
      </FormCard>
    </>
  );
}
