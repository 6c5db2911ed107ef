import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useAppStore';
import { useWindowClass } from '../../hooks/useWindowClass';
import { splitFigure, type Figure } from '../../lib/results/summary';
import { QuantityText } from '../controls/QuantityText';
import { Text } from '../controls/Text';

type CellProps = { label: string; value: string; unit: string; width: DimensionValue };

const FigureCell = memo(function FigureCell({
  label,
  value,
  unit,
  width,
}: CellProps): ReactElement {
  return (
    <View
      accessible
      aria-label={`${label}: ${value} ${unit}`.trim()}
      style={[styles.cell, { width }]}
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
  const hasTwoColumns = useWindowClass().isNarrow || figures.length <= 2 || figures.length === 4;
  return (
    <View style={styles.grid}>
      {figures.map((figure, index) => (
        <FigureCell
          key={index}
          label={figure.label}
          {...splitFigure(figure, formatter)}
          width={hasTwoColumns ? '50%' : '33.33%'}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 6, marginRight: -SPACING.xs },
  cell: { justifyContent: 'space-between', paddingRight: SPACING.xs },
});
