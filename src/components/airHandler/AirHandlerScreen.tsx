import type { ReactElement } from 'react';
import { MAX_STEP_COUNT } from '../../constants/limits';
import { STANDARD_AIR_DENSITY } from '../../constants/physics';
import { useAppStore, useFormatter } from '../../hooks/useAppStore';
import { useTool } from '../../hooks/useTool';
import { runDraftChain } from '../../lib/results/airHandlerChain';
import {
  TEMPLATE_NAMES,
  createTemplate,
  type TemplateName,
} from '../../lib/results/airHandlerTemplates';
import { createChainChart } from '../../lib/results/describeAirHandler';
import type { Step } from '../../lib/storage/stepSchemas';
import type { Draft } from '../../lib/units/draft';
import { selectDraft } from '../../store/selectors';
import { MiniChart } from '../chart/MiniChart';
import { Button, ButtonRow } from '../controls/Button';
import { FormCard, RowCard, SectionTitle } from '../controls/Card';
import { IconTile } from '../controls/IconTile';
import { ListRow } from '../controls/ListRow';
import { Message } from '../controls/Message';
import { SegmentedControl } from '../controls/SegmentedControl';
import { AirflowField } from '../fields/AirflowField';
import { StateSourceCard } from '../fields/StateSourceField';
import { ToolScreen } from '../tools/ToolScreen';
import { StepCard } from './StepCard';
import { useStepMenus } from './useStepMenus';

const TEMPLATE_ICONS = { summer: 'white-balance-sunny', winter: 'snowflake' } as const;

function TemplateList({ onPick }: { onPick: (name: TemplateName) => void }): ReactElement {
  const { translate } = useFormatter();
  return (
    <>
      <SectionTitle>{translate('airHandler.templates')}</SectionTitle>
      <RowCard>
        {TEMPLATE_NAMES.map((name) => (
          <ListRow
            key={name}
            title={translate(`airHandler.${name}`)}
            leading={<IconTile name={TEMPLATE_ICONS[name]} />}
            hasChevron
            onPress={() => onPick(name)}
          />
        ))}
      </RowCard>
    </>
  );
}

export function AirHandlerScreen(): ReactElement {
  const { translate, formatQuantity } = useFormatter();
  const { getState } = useAppStore();
  const tool = useTool('airHandler');
  const { draft, updateDraft, environment } = tool;
  const { steps } = draft;
  const menus = useStepMenus(steps, updateDraft);
  const runs = runDraftChain(draft, environment);
  const isEmpty = steps.length === 0;

  // Reads the current steps when called, so that typing in one card does not render the others' fields.
  function replaceStep(changed: Draft<Step>): void {
    const currentSteps = selectDraft(getState(), 'airHandler').steps;
    updateDraft({ steps: currentSteps.map((step) => (step.id === changed.id ? changed : step)) });
  }

  return (
    <ToolScreen
      tool={tool}
      chart={!isEmpty && <MiniChart content={createChainChart(runs)} height={240} />}
      emptyState={isEmpty && <TemplateList onPick={(name) => updateDraft(createTemplate(name))} />}
    >
      <StateSourceCard
        label={translate('air.starting')}
        source={draft.startingAir}
        onChange={(startingAir) => updateDraft({ startingAir })}
      />
      <FormCard>
        <AirflowField
          fields={[
            {
              label: translate('air.supplyAirflow'),
              value: draft.airflow,
              onChange: (airflow) => updateDraft({ airflow }),
            },
          ]}
        />
        <SegmentedControl
          label={translate('air.measuredAt')}
          values={['standard', 'entering']}
          value={draft.airflowBasis}
          getLabel={(basis) =>
            basis === 'standard'
              ? `${translate('air.standard')} (${formatQuantity('density', STANDARD_AIR_DENSITY)})`
              : translate('airHandler.actualVolume')
          }
          onChange={(airflowBasis) => updateDraft({ airflowBasis })}
        />
      </FormCard>
      {steps.map((step, index) => (
        <StepCard
          key={step.id}
          step={step}
          index={index}
          run={runs[index]}
          onChange={replaceStep}
          onOpenMenu={menus.openStepMenu}
        />
      ))}
      {!menus.canAddStep && (
        <Message text={translate('airHandler.stepLimit', { maximum: MAX_STEP_COUNT })} />
      )}
      <ButtonRow>
        <Button
          label={translate('airHandler.addStep')}
          icon="plus"
          variant="tonal"
          isDisabled={!menus.canAddStep}
          onPress={menus.openAddMenu}
        />
        {!isEmpty && (
          <Button
            label={translate('airHandler.startOver')}
            variant="plain"
            onPress={menus.confirmClear}
          />
        )}
      </ButtonRow>
    </ToolScreen>
  );
}
