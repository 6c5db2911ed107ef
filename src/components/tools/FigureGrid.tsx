import { memo, type ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useAppStore';
import { splitFigure, type Figure } from '../../lib/results/summary';
import { QuantityText } from '../controls/QuantityText';
import { Text } from '../controls/Text';

/** In points at normal font size. A narrower window shows two columns instead of three. */
const THREE_COLUMN_WIDTH = 360;

type CellProps = { label: string; value: string; unit: string; isNarrow: boolean };

const FigureCell = memo(function FigureCell({
  label,
  value,
  unit,
  isNarrow,
}: CellProps): ReactElement {
  return (
    <View
      accessible
      aria-label={`${label}: ${value} ${unit}`.trim()}
      style={[styles.cell, { width: isNarrow ? '50%' : '33.33%' }]}
    >
      <Text variant="caption" color="onSurfaceVariant">
        {label}
      </Text>
      <QuantityText variant="heading" value={value} unit={unit} />
    </View>
  );
});

export function FigureGrid({ figures }: { figures: Figure[] }): ReactElement {
  const formatter = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  return (
    <View style={styles.grid}>
      {figures.map((figure, index) => (
        <FigureCell
          key={index}
          label={figure.label}
          {...splitFigure(figure, formatter)}
          isNarrow={width / fontScale < THREE_COLUMN_WIDTH}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm, marginRight: -SPACING.xs },
  cell: { justifyContent: 'space-between', paddingRight: SPACING.xs },
});
