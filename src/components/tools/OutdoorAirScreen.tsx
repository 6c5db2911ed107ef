import type { ReactElement } from 'react';
import { useFormatter } from '../../hooks/useAppStore';
import { useTool } from '../../hooks/useTool';
import type { TracerReadings } from '../../lib/processes/outdoorAirFraction';
import { READING_KEYS, READING_LABELS } from '../../lib/results/describeOutdoorAir';
import { TRACERS, TRACER_FIELDS } from '../../lib/storage/toolSchemas';
import { FormCard } from '../controls/Card';
import { SegmentedControl } from '../controls/SegmentedControl';
import { AirflowField } from '../fields/AirflowField';
import { FieldGroup, type Field } from '../fields/FieldGroup';
import { ToolScreen } from './ToolScreen';

export function OutdoorAirScreen(): ReactElement {
  const { translate } = useFormatter();
  const tool = useTool('outdoorAir');
  const { draft, updateDraft } = tool;
  const { tracer } = draft;

  const createField = (key: keyof TracerReadings, label: string): Field => ({
    label,
    spec: TRACER_FIELDS[tracer][key === 'accuracy' ? 'accuracy' : 'reading'],
    value: draft[tracer][key],
    onChange: (value) => updateDraft({ [tracer]: { ...draft[tracer], [key]: value } }),
  });

  return (
    <ToolScreen tool={tool}>
      <FormCard title={translate('outdoorAir.readings')}>
        <SegmentedControl
          label={translate('outdoorAir.readings')}
          values={TRACERS}
          value={tracer}
          getLabel={(name) => (name === 'temperature' ? translate('property.temperature') : 'CO₂')}
          onChange={(name) => tool.switchMode({ tracer: name })}
        />
        <FieldGroup
          fields={[
            ...READING_KEYS.map((key) => createField(key, translate(READING_LABELS[key]))),
            createField('accuracy', translate('outdoorAir.accuracy')),
          ]}
        />
      </FormCard>
      <FormCard>
        <AirflowField
          fields={[
            {
              label: translate('air.supplyAirflow'),
              placeholder: translate('field.optional'),
              value: draft.supplyAirflow,
              onChange: (supplyAirflow) => updateDraft({ supplyAirflow }),
            },
          ]}
        />
      </FormCard>
    </ToolScreen>
  );
}
