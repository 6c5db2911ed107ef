import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppState, useFormatter } from '../../hooks/useAppStore';
import { useColors } from '../../hooks/useColors';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useWindowClass } from '../../hooks/useWindowClass';
import { buildChartGeometry } from '../../lib/chart/geometry';
import { EMPTY_CHART_CONTENT, type ChartContent, type ChartPoint } from '../../lib/chart/types';
import { fitView, listContentPoints } from '../../lib/chart/view';
import { selectContext, selectSettings } from '../../store/selectors';
import { Card } from '../controls/Card';

import { PointMarker } from './PointMarker';
import { ShapeLayer } from './ShapeLayer';

type Props = { content?: ChartContent; point?: ChartPoint | null; height?: number };

const WIDE_HEIGHT = 420;

function FittedChart({ content, point, height }: Required<Props>): ReactElement {
  const formatter = useFormatter();
  const colors = useColors();
  const context = useAppState(selectContext);
  const layout = useAppState((state) => selectSettings(state).chartLayout);
  const [size, handleLayout] = useMeasuredSize();
  const { isWide } = useWindowClass();

  const { temperatureMin, temperatureMax, wMin, wMax } = fitView(
    [...listContentPoints(content), ...(point ? [point] : [])],
    layout,
    context,
  );
  const geometry = useMemo(() => {
    const view = { temperatureMin, temperatureMax, wMin, wMax };
    return (
      size &&
      buildChartGeometry({
        size,
        layout,
        view,
        context,
        formatter,
        colors,
        content,
        layers: [],
        isCompact: true,
      })
    );
  }, [
    size,
    layout,
    temperatureMin,
    temperatureMax,
    wMin,
    wMax,
    context,
    formatter,
    colors,
    content,
  ]);

  return (
    <Card>
      <View
        testID="chart-frame"
        role="img"
        accessible
        aria-label={formatter.translate('chart.description')}
        onLayout={handleLayout}
        style={[styles.frame, { height: isWide ? WIDE_HEIGHT : height }]}
      >
        {geometry && <ShapeLayer shapes={geometry.plotShapes} {...geometry.size} />}
        {geometry && point && <PointMarker projection={geometry.projection} point={point} />}
      </View>
    </Card>
  );
}

/** A small chart fitted to `content` and `point`. It follows in a later render, so the numbers never wait for it. */
export function MiniChart({
  content = EMPTY_CHART_CONTENT,
  point = null,
  height = 160,
}: Props): ReactElement {
  const deferredContent = useDeferredValue(content);
  const deferredPoint = useDeferredValue(point);
  return <FittedChart content={deferredContent} point={deferredPoint} height={height} />;
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
