import type { ReactElement } from 'react';
import {
  AIRFLOW_UNITS,
  HUMIDITY_RATIO_UNITS,
  PRESSURE_UNITS,
  TEMPERATURE_UNITS,
  UNIT_PRESETS,
  type Unit,
} from '../../constants/units';
import type { TranslationKey } from '../../constants/translations';
import { useActions, useFormatter } from '../../hooks/useAppStore';
import { useOverlay } from '../../hooks/useOverlay';
import { RowCard } from '../controls/Card';
import { ListRow } from '../controls/ListRow';
import { SegmentedControl } from '../controls/SegmentedControl';
import { MenuSheet } from '../overlays/MenuSheet';

type UnitChoice = {
  quantity: 'temperature' | 'pressure' | 'humidityRatio' | 'airflow';
  label: TranslationKey;
  options: Record<string, Unit>;
};

const UNIT_CHOICES: UnitChoice[] = [
  { quantity: 'temperature', label: 'property.temperature', options: TEMPERATURE_UNITS },
  { quantity: 'pressure', label: 'property.pressure', options: PRESSURE_UNITS },
  { quantity: 'humidityRatio', label: 'property.w', options: HUMIDITY_RATIO_UNITS },
  { quantity: 'airflow', label: 'air.airflow', options: AIRFLOW_UNITS },
];

export function UnitSettingsCard(): ReactElement {
  const { translate, units, unitSettings } = useFormatter();
  const { updateSettings } = useActions();
  const overlay = useOverlay();

  function openChoice({ quantity, label, options }: UnitChoice): void {
    overlay.open(
      <MenuSheet
        title={translate(label)}
        items={Object.entries(options).map(([name, { symbol }]) => ({
          title: symbol,
          selection: { role: 'radio', isChecked: name === unitSettings[quantity] },
          onPress: () => updateSettings({ units: { ...unitSettings, [quantity]: name } }),
        }))}
      />,
    );
  }

  return (
    <>
      <SegmentedControl
        label={translate('settings.units')}
        values={['si', 'ip']}
        value={unitSettings.system}
        getLabel={(system) => translate(`settings.${system}`)}
        onChange={(system) => updateSettings({ units: UNIT_PRESETS[system] })}
      />
      <RowCard>
        {UNIT_CHOICES.map((choice) => (
          <ListRow
            key={choice.quantity}
            title={translate(choice.label)}
            value={units[choice.quantity].symbol}
            hasChevron
            onPress={() => openChoice(choice)}
          />
        ))}
      </RowCard>
    </>
  );
}
