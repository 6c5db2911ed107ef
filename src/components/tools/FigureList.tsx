import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useAppStore';
import { formatFigure, type Figure } from '../../lib/results/summary';
import { Text, textStyles } from '../controls/Text';

/** Labels on the left and values on the right, for figures that are context instead of results. */
export function FigureList({ figures }: { figures: Figure[] }): ReactElement {
  const formatter = useFormatter();
  return (
    <View style={styles.list}>
      {figures.map((figure, index) => (
        <View key={index} accessible style={styles.row}>
          <Text variant="detail" color="onSurfaceVariant" style={textStyles.shrinking}>
            {figure.label}
          </Text>
          <Text variant="label" style={[styles.value, textStyles.numeric]}>
            {formatFigure(figure, formatter)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs, paddingHorizontal: 2 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
