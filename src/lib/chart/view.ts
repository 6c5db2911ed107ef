import { scaleLinear } from 'd3-scale';
import { CHART_TEMPERATURE_RANGE, DRY_BULB_RANGE } from '../../constants/limits';
import { getVaporPressure } from '../psychrometrics/equations';
import { METHODS } from '../psychrometrics/methods';
import type { CalculationContext } from '../psychrometrics/types';
import { getSaturationHumidityRatio } from '../psychrometrics/vaporPressure';
import {
  clampValue,
  getAxisTemperature,
  getShear,
  isInsidePlot,
  projectPoint,
  unprojectPixel,
  type Projection,
} from './projection';
import type { ChartContent, ChartLayout, ChartPoint, ChartView } from './types';

/** A pixel p moves to p · `scale` + (`x`, `y`). */
export type ViewTransform = { scale: number; x: number; y: number };
export const IDENTITY_TRANSFORM: ViewTransform = { scale: 1, x: 0, y: 0 };

const ROOM_AIR: ChartPoint = { tdb: 25, w: 0.01 };

/** K */
const MIN_FIT_SPAN = 30;
const MIN_ZOOM_SPAN = 2;

const FIT_STEP = 5;

/** kg/kg. Zooming out stops here; fitting goes further if a state needs it. */
const MAX_ZOOM_RATIO = 3;
/** kg/kg. Air more humid than this is fitted without the dry part of the chart. */
const VERY_HUMID_RATIO = 0.05;

/** Moves [start, end] inside [minimum, maximum], shrinking it only if it is longer. */
function constrainInterval(
  start: number,
  end: number,
  minimum: number,
  maximum: number,
): [number, number] {
  const span = Math.min(end - start, maximum - minimum);
  const constrainedStart = clampValue(start, minimum, maximum - span);
  return [constrainedStart, constrainedStart + span];
}

function constrainView(view: ChartView, shear: number, maxRatio: number): ChartView {
  const [wMin, wMax] = constrainInterval(view.wMin, view.wMax, 0, maxRatio);
  const [temperatureMin, temperatureMax] = constrainInterval(
    view.temperatureMin,
    view.temperatureMax,
    CHART_TEMPERATURE_RANGE.minimum,
    getAxisTemperature({ tdb: CHART_TEMPERATURE_RANGE.maximum, w: wMax }, shear),
  );
  return { temperatureMin, temperatureMax, wMin, wMax };
}

export function listContentPoints({ markers, arrows, zones }: ChartContent): ChartPoint[] {
  return [
    ...markers.map(({ point }) => point),
    ...arrows.flatMap(({ from, to }) => [from, to]),
    ...zones.flatMap(({ outline }) => outline),
  ];
}

function getExtent(values: number[]): [number, number] {
  return [values.reduce((a, b) => Math.min(a, b)), values.reduce((a, b) => Math.max(a, b))];
}

/**
 * A view that centers `dataPoints` and shows the saturation curve beside them.
 * Its bounds are round, so that small changes of the data leave it unchanged.
 */
export function fitView(
  dataPoints: ChartPoint[],
  layout: ChartLayout,
  context: CalculationContext,
): ChartView {
  const points = dataPoints.length > 0 ? dataPoints : [ROOM_AIR];
  const shear = getShear(layout);
  const [wLow, wHigh] = getExtent(points.map(({ w }) => w));
  const [coldest, warmest] = getExtent(points.map((point) => getAxisTemperature(point, shear)));
  const wMin = wLow > VERY_HUMID_RATIO ? Number((0.7 * wLow).toPrecision(1)) : 0;

  const dewPoint =
    wHigh > 0
      ? METHODS[context.method].getSaturationTemperature(
          getVaporPressure(wHigh, context.pressureKPa),
        )
      : coldest;
  const low = Math.max(
    DRY_BULB_RANGE.minimum,
    Math.min(coldest, getAxisTemperature({ tdb: dewPoint, w: wMin }, shear)),
  );
  // The saturation curve of very humid air is steep, so fewer kelvins show as much of it.
  const minimumSpan = wMin > 0 ? MIN_FIT_SPAN / 3 : MIN_FIT_SPAN;
  const padding = Math.max((minimumSpan - (warmest - low)) / 2, (warmest - low) * 0.15);
  const temperatureMin = Math.max(
    Math.floor((low - padding) / FIT_STEP) * FIT_STEP,
    CHART_TEMPERATURE_RANGE.minimum,
  );
  const temperatureMax = Math.ceil((warmest + padding) / FIT_STEP) * FIT_STEP;

  const saturationAtWarmest = getSaturationHumidityRatio(
    Math.min(warmest + FIT_STEP, DRY_BULB_RANGE.maximum),
    context,
  );
  const dataSpan = wHigh - wMin;
  const requiredRatio = Math.max(
    wHigh + 0.25 * dataSpan,
    Math.min(saturationAtWarmest, wHigh + 0.5 * dataSpan + 0.004),
  );
  const [, wMax = requiredRatio] = scaleLinear([wMin, requiredRatio], [0, 1]).nice(12).domain();
  return constrainView({ temperatureMin, temperatureMax, wMin, wMax }, shear, Infinity);
}

/** The largest `ViewTransform.scale` that the view of `projection` allows. */
export function getMaxScale({ view }: Projection): number {
  return (view.temperatureMax - view.temperatureMin) / MIN_ZOOM_SPAN;
}

/** The view that shows what the plot shows after `transform`. */
export function transformView(projection: Projection, { scale, x, y }: ViewTransform): ChartView {
  const { width, height, shear, view } = projection;
  // In both layouts the bottom left corner has the two minimums.
  const start = unprojectPixel({ x: -x / scale, y: (height - y) / scale }, projection);
  const end = unprojectPixel({ x: (width - x) / scale, y: -y / scale }, projection);
  return constrainView(
    {
      temperatureMin: getAxisTemperature(start, shear),
      temperatureMax: getAxisTemperature(end, shear),
      wMin: start.w,
      wMax: end.w,
    },
    shear,
    Math.max(MAX_ZOOM_RATIO, view.wMax),
  );
}

/** Zooms by `factor` around `focus` if that is in view, and around the center otherwise. */
export function createZoomTransform(
  projection: Projection,
  factor: number,
  focus: ChartPoint | null,
): ViewTransform {
  const focusPixel = focus && projectPoint(focus, projection);
  const { x, y } =
    focusPixel && isInsidePlot(focusPixel, projection)
      ? focusPixel
      : { x: projection.width / 2, y: projection.height / 2 };
  const scale = Math.min(factor, getMaxScale(projection));
  return { scale, x: x * (1 - scale), y: y * (1 - scale) };
}
