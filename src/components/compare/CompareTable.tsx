import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAppState, useFormatter } from '../../hooks/useAppStore';
import { getPropertyLabel } from '../../lib/i18n/airText';
import { PARAM_KEYS } from '../../lib/psychrometrics/types';
import type { SolvedState } from '../../lib/records/solvedStates';
import { compareProperty } from '../../lib/units/comparison';
import { PARAM_QUANTITIES } from '../../lib/units/conversion';
import { selectContext } from '../../store/selectors';
import { RowCard } from '../controls/Card';
import { Text, textStyles } from '../controls/Text';

const CHANGE_COLORS = {
  increase: 'increase',
  decrease: 'decrease',
  none: 'onSurfaceVariant',
} as const;
const MAX_FONT_SCALE = 1.3;

export function CompareTable({
  first,
  second,
}: {
  first: SolvedState;
  second: SolvedState;
}): ReactElement {
  const formatter = useFormatter();
  const { method } = useAppState(selectContext);
  const headers = [
    `${first.number} · ${first.label}`,
    `${second.number} · ${second.label}`,
    formatter.translate('compare.change'),
  ];
  const states = [first.air, second.air].filter((air) => air !== null);
  // RH names its convention if either state is below freezing; "frost point" must hold for both.
  const [wetterAir = null] = states.sort((one, other) => other.w - one.w);
  const freezingAir = states.find(({ tdb }) => tdb < 0) ?? null;

  return (
    <RowCard>
      <View style={styles.row}>
        <View style={styles.name} />
        {headers.map((header, index) => (
          <Text
            key={index}
            variant="caption"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.value}
          >
            {header}
          </Text>
        ))}
      </View>
      {PARAM_KEYS.map((key) => {
        const quantity = PARAM_QUANTITIES[key];
        const label = getPropertyLabel(
          key,
          key === 'rh' ? freezingAir : wetterAir,
          method,
          formatter,
        );
        const { symbol } = formatter.units[quantity];
        const values = [first, second].map(({ air }) =>
          formatter.formatValue(quantity, air?.[key] ?? null),
        );
        const change = compareProperty(key, first.air, second.air, formatter);
        return (
          <View
            key={key}
            accessible
            aria-label={`${label}, ${symbol}: ${[...values, change.text].join('; ')}`}
            style={styles.row}
          >
            <View style={styles.name}>
              <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {label}
              </Text>
              <Text
                variant="caption"
                color="onSurfaceVariant"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {symbol}
              </Text>
            </View>
            {values.map((value, index) => (
              <Text
                key={index}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={[styles.value, textStyles.numeric]}
              >
                {value}
              </Text>
            ))}
            <Text
              variant="strong"
              color={CHANGE_COLORS[change.direction]}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={[styles.value, textStyles.numeric]}
            >
              {change.text}
            </Text>
          </View>
        );
      })}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
  },
  name: { flex: 1.75, minWidth: 96 },
  value: { flex: 1, textAlign: 'right' },
});
