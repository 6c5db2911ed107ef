import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import type { Quantity } from '../../constants/units';
import { useAppState, useFormatter } from '../../hooks/useAppStore';
import {
  deriveSecondaryProperties,
  type SecondaryProperties,
} from '../../lib/psychrometrics/properties';
import { PARAM_KEYS, type AirProperties, type ParamKey } from '../../lib/psychrometrics/types';
import { PARAM_QUANTITIES } from '../../lib/units/conversion';
import { selectContext } from '../../store/selectors';
import { RowCard, SectionTitle } from '../controls/Card';
import { QuantityText } from '../controls/QuantityText';
import { Text } from '../controls/Text';
import { Sheet } from '../overlays/Sheet';

const SECONDARY_QUANTITIES: [keyof SecondaryProperties, Quantity][] = [
  ['vaporPressure', 'vaporPressure'],
  ['saturationPressure', 'vaporPressure'],
  ['density', 'density'],
  ['saturationDegree', 'percentage'],
];

type RowProps = {
  propertyKey: ParamKey | keyof SecondaryProperties;
  quantity: Quantity;
  value: number | null;
};

function DefinitionRow({ propertyKey, quantity, value }: RowProps): ReactElement {
  const { translate, formatValue, formatQuantity, units } = useFormatter();
  const label = translate(`property.${propertyKey}`);
  const definition = translate(`definition.${propertyKey}`);
  return (
    <View
      accessible
      aria-label={`${label}: ${formatQuantity(quantity, value)}`}
      accessibilityHint={definition}
      style={styles.row}
    >
      <View style={styles.heading}>
        <Text variant="strong">{label}</Text>
        <QuantityText
          variant="heading"
          value={formatValue(quantity, value)}
          unit={units[quantity].symbol}
        />
      </View>
      <Text variant="detail" color="onSurfaceVariant">
        {definition}
      </Text>
    </View>
  );
}

/** Four further properties, and the definition of all twelve. */
export function MorePropertiesSheet({ air }: { air: AirProperties | null }): ReactElement {
  const { translate } = useFormatter();
  const context = useAppState(selectContext);
  const secondary = air && deriveSecondaryProperties(air, context);
  return (
    <Sheet title={translate('calculator.moreProperties')}>
      <RowCard>
        {SECONDARY_QUANTITIES.map(([key, quantity]) => (
          <DefinitionRow
            key={key}
            propertyKey={key}
            quantity={quantity}
            value={secondary?.[key] ?? null}
          />
        ))}
      </RowCard>
      <SectionTitle>{translate('calculator.mainProperties')}</SectionTitle>
      <RowCard>
        {PARAM_KEYS.map((key) => (
          <DefinitionRow
            key={key}
            propertyKey={key}
            quantity={PARAM_QUANTITIES[key]}
            value={air?.[key] ?? null}
          />
        ))}
      </RowCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
