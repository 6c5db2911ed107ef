import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { APP_NAME } from '../../constants/app';
import { SPACING } from '../../constants/theme';
import { useAppState } from '../../hooks/useAppStore';
import { useColors } from '../../hooks/useColors';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { listContentPoints } from '../../lib/chart/view';
import { listProperties, summarizeAir } from '../../lib/i18n/airText';
import type { SolvedState } from '../../lib/records/solvedStates';
import { buildReportChart } from '../../lib/report/reportChart';
import type { DescribedResult, ReportData } from '../../lib/report/reportData';
import { selectEnvironment } from '../../store/selectors';
import { ShapeLayer } from '../chart/ShapeLayer';
import { Card, FormHeader } from '../controls/Card';
import { CardList } from '../controls/CardList';
import { Message } from '../controls/Message';
import { NumberBadge } from '../controls/NumberBadge';
import { Text } from '../controls/Text';
import { FigureList } from '../tools/FigureList';
import { ResultFigures } from '../tools/ResultCard';

function PreviewChart({ data }: { data: ReportData }): ReactElement {
  const environment = useAppState(selectEnvironment);
  const colors = useColors();
  const [size, handleLayout] = useMeasuredSize();
  const geometry = useMemo(
    () => size && buildReportChart(data, size, colors, environment),
    [data, size, colors, environment],
  );
  return (
    <View
      testID="chart-frame"
      role="img"
      accessible
      aria-label={environment.formatter.translate('chart.description')}
      onLayout={handleLayout}
      style={styles.chart}
    >
      {geometry && <ShapeLayer shapes={geometry.axisShapes} {...geometry.size} />}
      {geometry && (
        <View
          style={{
            left: geometry.plot.x,
            top: geometry.plot.y,
            width: geometry.plot.width,
            height: geometry.plot.height,
          }}
        >
          <ShapeLayer
            shapes={geometry.plotShapes}
            width={geometry.plot.width}
            height={geometry.plot.height}
          />
        </View>
      )}
    </View>
  );
}

function PreviewRow({ item }: { item: SolvedState | DescribedResult }): ReactElement {
  const { formatter, context } = useAppState(selectEnvironment);
  const { translate } = formatter;
  const isResult = 'summary' in item;
  const summary = isResult ? item.summary : null;
  const air = isResult ? null : item.air;
  return (
    <View style={styles.row}>
      <FormHeader title={item.label} leading={!isResult && <NumberBadge number={item.number} />} />
      {item.note !== '' && <Text variant="detail">{item.note}</Text>}
      {air && (
        <Text variant="detail" color="onSurfaceVariant">
          {listProperties(air, context.method, formatter).join(' · ')}
        </Text>
      )}
      {summary && <ResultFigures summary={summary} />}
      {summary && (
        <FigureList
          figures={[
            ...summary.inputs,
            ...summary.airStates.map((state) => ({
              label: state.label,
              text: summarizeAir(state.air, context.method, formatter),
            })),
          ]}
        />
      )}
      {!air && !summary && (
        <Message text={translate(isResult ? 'saved.unavailable' : 'saved.noSolution')} />
      )}
    </View>
  );
}

/** The content of the PDF, laid out for the phone. */
export function ReportPreview({ data }: { data: ReportData }): ReactElement {
  const header = (
    <Card style={styles.cover}>
      <View>
        <Text variant="label" color="primary">
          {APP_NAME}
        </Text>
        <Text variant="value" role="heading">
          {data.title}
        </Text>
      </View>
      <FigureList figures={data.headerFacts} />
      {listContentPoints(data.chart).length > 0 && <PreviewChart data={data} />}
    </Card>
  );
  const footer = (
    <View style={styles.basis}>
      <FigureList figures={data.basisFacts} />
    </View>
  );
  return (
    <CardList
      items={[...data.states, ...data.results]}
      renderRow={(item) => <PreviewRow item={item} />}
      header={header}
      footer={footer}
    />
  );
}

const styles = StyleSheet.create({
  cover: { gap: SPACING.sm, padding: 14, marginBottom: SPACING.md },
  chart: { aspectRatio: 1.1, maxHeight: 480, marginHorizontal: -SPACING.md },
  row: { gap: SPACING.sm, paddingHorizontal: 14, paddingBottom: SPACING.md },
  basis: { padding: SPACING.md },
});
