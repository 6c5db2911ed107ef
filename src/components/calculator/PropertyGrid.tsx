import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAppState, useFormatter } from '../../hooks/useAppStore';
import { useColors } from '../../hooks/useColors';
import { getPropertyLabel } from '../../lib/i18n/airText';
import { PARAM_KEYS, type AirProperties, type ParamKey } from '../../lib/psychrometrics/types';
import { PARAM_QUANTITIES } from '../../lib/units/conversion';
import { selectContext } from '../../store/selectors';
import { Card } from '../controls/Card';
import { QuantityText } from '../controls/QuantityText';
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';

type Handlers = { onPress?: (key: ParamKey) => void; onLongPress?: () => void };
type CellProps = Handlers & {
  propertyKey: ParamKey;
  index: number;
  label: string;
  value: string;
  unit: string;
  isEntered: boolean;
};

const PropertyCell = memo(function PropertyCell({
  propertyKey,
  index,
  label,
  value,
  unit,
  isEntered,
  onPress,
  onLongPress,
}: CellProps): ReactElement {
  const colors = useColors();
  const { translate } = useFormatter();
  return (
    <Touchable
      role={onPress ? 'button' : 'none'}
      aria-label={`${label}: ${value} ${unit}`}
      accessibilityHint={onPress && translate('calculator.resultHint')}
      onPress={() => onPress?.(propertyKey)}
      onLongPress={onLongPress}
      style={[
        styles.cell,
        {
          borderColor: colors.outlineVariant,
          borderTopWidth: index < 2 ? 0 : 1,
          borderLeftWidth: index % 2,
        },
        isEntered && { backgroundColor: colors.selection },
      ]}
    >
      <Text variant="caption" color="onSurfaceVariant">
        {label}
      </Text>
      <QuantityText variant="value" value={value} unit={unit} />
    </Touchable>
  );
});

type Props = Handlers & { air: AirProperties | null; enteredKeys: ParamKey[] };

/** The eight properties, with the two entered ones tinted. */
export function PropertyGrid({ air, enteredKeys, ...handlers }: Props): ReactElement {
  const formatter = useFormatter();
  const { method } = useAppState(selectContext);
  return (
    <Card>
      <View style={styles.grid}>
        {PARAM_KEYS.map((key, index) => (
          <PropertyCell
            key={key}
            propertyKey={key}
            index={index}
            label={getPropertyLabel(key, air, method, formatter)}
            value={formatter.formatValue(PARAM_QUANTITIES[key], air?.[key] ?? null)}
            unit={formatter.units[PARAM_QUANTITIES[key]].symbol}
            isEntered={air !== null && enteredKeys.includes(key)}
            {...handlers}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: '50%',
    justifyContent: 'space-between',
    paddingHorizontal: 14,
    paddingTop: 9,
    paddingBottom: SPACING.sm - 1,
  },
});
