import type { ReactElement } from 'react';
import { FIELDS } from '../../constants/fields';
import { ACTIVITY_PRESETS, CLOTHING_PRESETS } from '../../constants/standards';
import { useFormatter } from '../../hooks/useAppStore';
import type { Occupancy } from '../../lib/room/comfort';
import type { Draft, FieldValue } from '../../lib/units/draft';
import { FormCard } from '../controls/Card';
import { ChipGroup } from '../controls/Chip';
import { FieldGroup } from '../fields/FieldGroup';

type PresetName = keyof typeof CLOTHING_PRESETS | keyof typeof ACTIVITY_PRESETS;
type PresetProps<Name> = {
  label: string;
  presets: Record<Name & string, number>;
  value: FieldValue;
  onChange: (value: number) => void;
};

function PresetChips<Name extends PresetName>({
  label,
  presets,
  value,
  onChange,
}: PresetProps<Name>): ReactElement {
  const { translate } = useFormatter();
  const names = Object.keys(presets) as Name[];
  return (
    <ChipGroup
      label={label}
      values={names}
      value={names.find((name) => presets[name] === value) ?? null}
      getLabel={(name) => translate(`preset.${name}`)}
      onChange={(name) => onChange(presets[name])}
    />
  );
}

export function ComfortFields({
  occupancy,
  onChange,
}: {
  occupancy: Draft<Occupancy>;
  onChange: (occupancy: Draft<Occupancy>) => void;
}): ReactElement {
  const { translate } = useFormatter();
  const createSetter = (key: keyof Occupancy) => (value: FieldValue) =>
    onChange({ ...occupancy, [key]: value });
  return (
    <FormCard title={translate('comfort.occupants')}>
      <PresetChips
        label={translate('comfort.clo')}
        presets={CLOTHING_PRESETS}
        value={occupancy.clo}
        onChange={createSetter('clo')}
      />
      <PresetChips
        label={translate('comfort.met')}
        presets={ACTIVITY_PRESETS}
        value={occupancy.met}
        onChange={createSetter('met')}
      />
      <FieldGroup
        fields={[
          {
            label: translate('comfort.clo'),
            spec: FIELDS.clothing,
            value: occupancy.clo,
            onChange: createSetter('clo'),
          },
          {
            label: translate('comfort.met'),
            spec: FIELDS.metabolicRate,
            value: occupancy.met,
            onChange: createSetter('met'),
          },
          {
            label: translate('comfort.airSpeed'),
            spec: FIELDS.airSpeed,
            value: occupancy.airSpeed,
            onChange: createSetter('airSpeed'),
          },
          {
            label: translate('comfort.meanRadiantTemperature'),
            placeholder: translate('comfort.sameAsAir'),
            spec: FIELDS.sensorTemperature,
            value: occupancy.radiantTemperature,
            onChange: createSetter('radiantTemperature'),
          },
        ]}
      />
    </FormCard>
  );
}
