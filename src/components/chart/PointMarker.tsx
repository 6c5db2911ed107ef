import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useColors } from '../../hooks/useColors';
import type { DragPoint } from '../../lib/chart/drag';
import { CURRENT_POINT_SIZE } from '../../lib/chart/geometry';
import { projectPoint, type Projection } from '../../lib/chart/projection';
import type { ChartPoint, Shape } from '../../lib/chart/types';
import { ShapeLayer } from './ShapeLayer';

type Props = {
  projection: Projection;
  point: ChartPoint | null;
  /** Takes the place of `point` during a drag. */
  dragPoint?: SharedValue<DragPoint | null>;
};

const GUIDE_THICKNESS = 2;
const HALO_SIZE = 40;

/** Moves a view that is centered on the plot's origin to `point`, and turns it toward an axis. */
function getPlacement(
  point: ChartPoint | null,
  projection: Projection,
  axis: 'temperature' | 'ratio',
): ViewStyle {
  'worklet';
  if (!point) return { opacity: 0 };
  const pixel = projectPoint(point, projection);
  const ratioAngle = projection.isMollier ? Math.PI / 2 : 0;
  const drier = projectPoint({ tdb: point.tdb, w: point.w - 0.001 }, projection);
  const angle = axis === 'ratio' ? ratioAngle : Math.atan2(drier.y - pixel.y, drier.x - pixel.x);
  return {
    opacity: 1,
    transform: [{ translateX: pixel.x }, { translateY: pixel.y }, { rotate: `${angle}rad` }],
  };
}

/** The current point with a guide line to each axis. The plot clips the guides. */
export function PointMarker({ projection, point, dragPoint }: Props): ReactElement {
  const colors = useColors();
  const length = projection.width + projection.height;
  const temperatureStyle = useAnimatedStyle(() =>
    getPlacement(dragPoint?.get() ?? point, projection, 'temperature'),
  );
  const ratioStyle = useAnimatedStyle(() =>
    getPlacement(dragPoint?.get() ?? point, projection, 'ratio'),
  );
  const guideShapes = useMemo(
    (): Shape[] => [
      {
        type: 'path',
        d: `M0,1H${length}`,
        stroke: colors.currentPoint,
        strokeWidth: 1.4,
        strokeDasharray: '2 3',
      },
    ],
    [length, colors],
  );
  const guide = (
    <View style={styles.guide}>
      <ShapeLayer shapes={guideShapes} width={length} height={GUIDE_THICKNESS} />
    </View>
  );
  return (
    <>
      <Animated.View style={[styles.origin, temperatureStyle]}>{guide}</Animated.View>
      <Animated.View style={[styles.origin, ratioStyle]}>
        {guide}
        <View style={[styles.halo, { backgroundColor: colors.currentPoint }]} />
        <View
          style={[
            styles.dot,
            { backgroundColor: colors.currentPoint, borderColor: colors.surface },
          ]}
        />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  origin: {
    position: 'absolute',
    left: -HALO_SIZE / 2,
    top: -HALO_SIZE / 2,
    width: HALO_SIZE,
    height: HALO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  guide: {
    position: 'absolute',
    left: HALO_SIZE / 2,
    top: (HALO_SIZE - GUIDE_THICKNESS) / 2,
    width: HALO_SIZE / 2,
    height: GUIDE_THICKNESS,
  },
  halo: {
    position: 'absolute',
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: HALO_SIZE / 2,
    opacity: 0.2,
  },
  dot: {
    width: CURRENT_POINT_SIZE,
    height: CURRENT_POINT_SIZE,
    borderRadius: CURRENT_POINT_SIZE / 2,
    borderWidth: 2.5,
  },
});
