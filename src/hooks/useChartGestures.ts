import { useEffect, useLayoutEffect, useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { locateDragPoint, type DragPoint } from '../lib/chart/drag';
import type { Projection } from '../lib/chart/projection';
import type { ChartPoint, Pixel } from '../lib/chart/types';
import { IDENTITY_TRANSFORM, getMaxScale, type ViewTransform } from '../lib/chart/view';

/** The callbacks run on the JavaScript thread and must keep their identity during a gesture. */
type ChartGestureOptions = {
  projection: Projection;
  saturationTable: number[];
  currentPoint: ChartPoint | null;
  /** Gets null when a drag is cancelled. */
  onDrag: (point: DragPoint | null) => void;
  onRelease: (point: ChartPoint) => void;
  onSaturation: () => void;
  onTap: (pixel: Pixel) => void;
  onTransformEnd: (transform: ViewTransform) => void;
};

type ChartGestures = {
  gesture: ComposedGesture;
  dragPoint: SharedValue<DragPoint | null>;
  transform: SharedValue<ViewTransform>;
};

const MIN_DRAG_DISTANCE = 6;

/** One finger moves the point and two move the view, both on the UI thread. */
export function useChartGestures({
  projection,
  saturationTable,
  currentPoint,
  onDrag,
  onRelease,
  onSaturation,
  onTap,
  onTransformEnd,
}: ChartGestureOptions): ChartGestures {
  const dragPoint = useSharedValue<DragPoint | null>(null);
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const activeTransformCount = useSharedValue(0);

  // A gesture's last frame stays until React has rendered its result.
  useEffect(() => dragPoint.set(null), [currentPoint, dragPoint]);
  useLayoutEffect(() => transform.set(IDENTITY_TRANSFORM), [projection, transform]);

  const gesture = useMemo(() => {
    const maxScale = getMaxScale(projection);

    const cancelDrag = (): void => {
      'worklet';
      dragPoint.set(null);
      scheduleOnRN(onDrag, null);
    };
    const startTransform = (): void => {
      'worklet';
      activeTransformCount.set(activeTransformCount.get() + 1);
      cancelDrag();
    };
    const endTransform = (): void => {
      'worklet';
      activeTransformCount.set(activeTransformCount.get() - 1);
      if (activeTransformCount.get() === 0) scheduleOnRN(onTransformEnd, transform.get());
    };

    const drag = Gesture.Pan()
      .withTestId('chart-drag')
      .maxPointers(1)
      .minDistance(MIN_DRAG_DISTANCE)
      .onUpdate(({ x, y }) => {
        'worklet';
        const point =
          activeTransformCount.get() === 0
            ? locateDragPoint({ x, y }, projection, saturationTable)
            : null;
        if (!point) return;
        if (point.isSaturated && !dragPoint.get()?.isSaturated) scheduleOnRN(onSaturation);
        dragPoint.set(point);
        scheduleOnRN(onDrag, point);
      })
      .onEnd((_event, isCompleted) => {
        'worklet';
        const point = dragPoint.get();
        if (isCompleted && point) scheduleOnRN(onRelease, point);
        else cancelDrag();
      });

    const pinch = Gesture.Pinch()
      .withTestId('chart-pinch')
      .onStart(startTransform)
      .onChange(({ scaleChange, focalX, focalY }) => {
        'worklet';
        const { scale, x, y } = transform.get();
        const factor = Math.min(scaleChange, maxScale / scale);
        transform.set({
          scale: scale * factor,
          x: focalX + (x - focalX) * factor,
          y: focalY + (y - focalY) * factor,
        });
      })
      .onEnd(endTransform);

    const pan = Gesture.Pan()
      .withTestId('chart-pan')
      .minPointers(2)
      .averageTouches(true)
      .onStart(startTransform)
      .onChange(({ changeX, changeY }) => {
        'worklet';
        const { scale, x, y } = transform.get();
        transform.set({ scale, x: x + changeX, y: y + changeY });
      })
      .onEnd(endTransform);

    const tap = Gesture.Tap()
      .withTestId('chart-tap')
      .maxDistance(MIN_DRAG_DISTANCE)
      .onEnd(({ x, y }, isCompleted) => {
        'worklet';
        if (isCompleted) scheduleOnRN(onTap, { x, y });
      });

    return Gesture.Race(Gesture.Simultaneous(drag, pinch, pan), tap);
  }, [
    projection,
    saturationTable,
    dragPoint,
    transform,
    activeTransformCount,
    onDrag,
    onRelease,
    onSaturation,
    onTap,
    onTransformEnd,
  ]);

  return { gesture, dragPoint, transform };
}
