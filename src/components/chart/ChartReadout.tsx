import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAppState, useFormatter } from '../../hooks/useAppStore';
import { useWindowClass } from '../../hooks/useWindowClass';
import type { ChartPoint } from '../../lib/chart/types';
import { getPropertyLabel } from '../../lib/i18n/airText';
import type { AirProperties } from '../../lib/psychrometrics/types';
import { PARAM_QUANTITIES, getResolution } from '../../lib/units/conversion';
import { selectContext } from '../../store/selectors';
import { Card } from '../controls/Card';
import { Text, textStyles } from '../controls/Text';

type Props = { air: AirProperties | null; onMove: (point: ChartPoint) => void };

const KEYS = ['tdb', 'rh', 'w', 'h'] as const;
/** Fixed shares of the width, so that the numbers do not shift during a drag. */
const COLUMN_WEIGHTS = { tdb: 1, rh: 1, w: 1.2, h: 1.25 };
const FREEZING_COLUMN_WEIGHTS = { tdb: 1.1, rh: 1.85, w: 1, h: 1.1 };

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A screen reader's swipe moves the point by this many units of the last displayed digit. */
const DIGITS_PER_STEP = 10;

/** The values of the current point. It lies outside the plot, so it never covers the point. */
export function ChartReadout({ air, onMove }: Props): ReactElement {
  const formatter = useFormatter();
  const { method } = useAppState(selectContext);
  const { isNarrow } = useWindowClass();
  const { translate, units } = formatter;
  const isFreezing = air !== null && air.tdb < 0;
  const humidityLabel = isFreezing
    ? getPropertyLabel('rh', air, method, formatter)
    : translate('property.rhShort');
  const shortLabels = {
    tdb: translate('property.tdbShort'),
    rh: humidityLabel,
    w: translate('property.wShort'),
    h: 'h',
  };

  return (
    <Card style={styles.card}>
      {KEYS.map((key) => {
        const quantity = PARAM_QUANTITIES[key];
        const isAdjustable = air !== null && (key === 'tdb' || key === 'w');
        return (
          <View
            key={key}
            accessible
            accessibilityRole={isAdjustable ? 'adjustable' : 'text'}
            aria-label={getPropertyLabel(key, air, method, formatter)}
            aria-valuetext={formatter.formatQuantity(quantity, air?.[key] ?? null)}
            accessibilityActions={isAdjustable ? STEP_ACTIONS : undefined}
            onAccessibilityAction={({ nativeEvent: { actionName } }) => {
              const step =
                (actionName === 'increment' ? DIGITS_PER_STEP : -DIGITS_PER_STEP) *
                getResolution(units[quantity]);
              if (air) onMove({ tdb: air.tdb, w: air.w, [key]: air[key] + step });
            }}
            style={{ flex: (isFreezing ? FREEZING_COLUMN_WEIGHTS : COLUMN_WEIGHTS)[key] }}
          >
            <Text
              variant="caption"
              color="onSurfaceVariant"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
            >
              {`${shortLabels[key]}, ${units[quantity].symbol}`}
            </Text>
            <Text
              variant={isNarrow ? 'heading' : 'value'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
              style={textStyles.numeric}
            >
              {formatter.formatValue(quantity, air?.[key] ?? null)}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: SPACING.xs,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.md,
    paddingTop: 6,
    paddingBottom: SPACING.xs,
  },
});
