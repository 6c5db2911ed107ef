import { memo, useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAppState, useAppStore, useFormatter } from '../../hooks/useAppStore';
import { useChartGestures } from '../../hooks/useChartGestures';
import { useChartView, type ChartSubject } from '../../hooks/useChartView';
import { useColors } from '../../hooks/useColors';
import { getPlotBox } from '../../lib/chart/axes';
import { createSaturationTable, locateDragPoint } from '../../lib/chart/drag';
import { buildChartGeometry } from '../../lib/chart/geometry';
import { findMarkersAt } from '../../lib/chart/markers';
import type { ChartPoint, Pixel, Size } from '../../lib/chart/types';
import { createZoomTransform, transformView, type ViewTransform } from '../../lib/chart/view';
import { selectSettings } from '../../store/selectors';
import { PointMarker } from './PointMarker';
import { ShapeLayer } from './ShapeLayer';
import { ZoomControls, getZoomControlsBox } from './ZoomControls';

type Props = {
  size: Size;
  subject: ChartSubject;
  onDrag: (point: ChartPoint | null) => void;
  onMove: (point: ChartPoint) => void;
  onPressMarkers: (ids: string[]) => void;
};

/** The chart with its gestures. Memoized, so that the readout's updates during a drag do not reach it. */
export const InteractivePlot = memo(function InteractivePlot({
  size,
  subject,
  onDrag,
  onMove,
  onPressMarkers,
}: Props): ReactElement {
  const { layout, content, context, currentPoint } = subject;
  const formatter = useFormatter();
  const colors = useColors();
  const { services } = useAppStore();
  const layers = useAppState((state) => selectSettings(state).chartLayers);
  const { view, setView, fitData } = useChartView(subject);

  const controlsBox = useMemo(
    () => getZoomControlsBox(getPlotBox(size, layout), layout),
    [size, layout],
  );
  const { plot, projection, plotShapes, axisShapes, markers } = useMemo(
    () =>
      buildChartGeometry({
        size,
        layout,
        view,
        context,
        formatter,
        colors,
        content,
        layers,
        isCompact: false,
        coveredBox: controlsBox,
        currentPoint,
      }),
    [size, layout, view, context, formatter, colors, content, layers, controlsBox, currentPoint],
  );
  const saturationTable = useMemo(() => createSaturationTable(context), [context]);

  const handleTap = useCallback(
    (pixel: Pixel) => {
      const markerIds = findMarkersAt(markers, pixel);
      const point = locateDragPoint(pixel, projection, saturationTable);
      if (markerIds.length > 0) onPressMarkers(markerIds);
      else if (point) onMove(point);
    },
    [markers, projection, saturationTable, onMove, onPressMarkers],
  );
  const applyTransform = useCallback(
    (transform: ViewTransform) => setView(transformView(projection, transform)),
    [projection, setView],
  );

  const { gesture, dragPoint, transform } = useChartGestures({
    projection,
    saturationTable,
    currentPoint,
    onDrag,
    onRelease: onMove,
    onSaturation: services.playHapticTick,
    onTap: handleTap,
    onTransformEnd: applyTransform,
  });
  const transformStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <>
      <ShapeLayer shapes={axisShapes} {...size} />
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          style={[
            styles.plot,
            { left: plot.x, top: plot.y, width: plot.width, height: plot.height },
          ]}
        >
          <Animated.View style={[styles.content, transformStyle]}>
            <ShapeLayer shapes={plotShapes} width={plot.width} height={plot.height} />
            <PointMarker projection={projection} point={currentPoint} dragPoint={dragPoint} />
          </Animated.View>
        </View>
      </GestureDetector>
      <ZoomControls
        left={plot.x + controlsBox.x}
        top={plot.y + controlsBox.y}
        onFit={fitData}
        onZoom={(factor) => applyTransform(createZoomTransform(projection, factor, currentPoint))}
      />
    </>
  );
});

const styles = StyleSheet.create({
  plot: { position: 'absolute', overflow: 'hidden' },
  content: { flex: 1, transformOrigin: 'top left' },
});
