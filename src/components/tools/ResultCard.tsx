import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useAppStore';
import { useColors } from '../../hooks/useColors';
import { splitFigure, type ResultSummary } from '../../lib/results/summary';
import { Card } from '../controls/Card';
import { Message } from '../controls/Message';
import { QuantityText } from '../controls/QuantityText';
import { StatusBadge } from '../controls/StatusBadge';
import { Text, textStyles } from '../controls/Text';
import { FigureGrid } from './FigureGrid';

/** Sensible and latent shares. The bar is empty when they have opposite signs or no total. */
function ShareBar({ share }: { share: number | null }): ReactElement {
  const colors = useColors();
  const isSplit = share !== null && share >= 0 && share <= 1 + 1e-6;
  return (
    <View aria-hidden style={[styles.bar, !isSplit && { backgroundColor: colors.surfaceVariant }]}>
      {isSplit && (
        <View style={[styles.barPart, { flex: share, backgroundColor: colors.primary }]} />
      )}
      {isSplit && share < 0.995 && (
        <View
          style={[
            styles.barPart,
            styles.latent,
            { flex: 1 - share, backgroundColor: colors.primary },
          ]}
        />
      )}
    </View>
  );
}

export function ResultFigures({ summary }: { summary: ResultSummary }): ReactElement {
  const formatter = useFormatter();
  const { headline, headlineDetail, badge, sensibleShare, figures, notes } = summary;
  const { value, unit } = splitFigure(headline, formatter);
  const fullUnit = [unit, headlineDetail]
    .filter(Boolean)
    .join(headlineDetail?.startsWith('±') ? ' ' : ' · ');
  return (
    <>
      <View>
        <View style={styles.heading}>
          <Text color="onSurfaceVariant" aria-hidden style={textStyles.shrinking}>
            {headline.label}
          </Text>
          {badge && <StatusBadge {...badge} />}
        </View>
        <View accessible aria-label={`${headline.label}: ${value} ${fullUnit}`.trim()}>
          <QuantityText variant="display" value={value} unit={fullUnit} />
        </View>
      </View>
      {sensibleShare !== undefined && <ShareBar share={sensibleShare} />}
      {figures.length > 0 && <FigureGrid figures={figures} />}
      {notes.map((note) => (
        <Message key={note} text={note} />
      ))}
      {summary.source !== undefined && (
        <Text variant="caption" color="onSurfaceVariant">
          {summary.source}
        </Text>
      )}
    </>
  );
}

export function ResultCard({ summary }: { summary: ResultSummary }): ReactElement {
  return (
    <Card style={styles.card}>
      <ResultFigures summary={summary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingHorizontal: 14, paddingVertical: 10 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    minHeight: 24,
  },
  bar: { flexDirection: 'row', gap: 2, height: 8, borderRadius: 4 },
  barPart: { borderRadius: 4 },
  latent: { opacity: 0.4 },
});
