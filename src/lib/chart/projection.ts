import { scaleLinear } from 'd3-scale';
import { MOIST_AIR } from '../../constants/physics';
import type { ChartLayout, ChartPoint, ChartView, Pixel, Size } from './types';

type LinearMap = { offset: number; slope: number };

/** Plain data, so that the UI thread can use it. */
export type Projection = Size & {
  view: ChartView;
  isMollier: boolean;
  /** Axis temperature = dry bulb · (1 + shear · W). */
  shear: number;
  temperatureMap: LinearMap;
  ratioMap: LinearMap;
};

export function getShear(layout: ChartLayout): number {
  return layout === 'mollier' ? MOIST_AIR.vaporSpecificHeat / MOIST_AIR.dryAirSpecificHeat : 0;
}

function createLinearMap(domain: [number, number], range: [number, number]): LinearMap {
  const scale = scaleLinear(domain, range);
  return { offset: scale(0), slope: scale(1) - scale(0) };
}

export function createProjection(
  layout: ChartLayout,
  view: ChartView,
  { width, height }: Size,
): Projection {
  const isMollier = layout === 'mollier';
  const across: [number, number] = [0, width];
  const upward: [number, number] = [height, 0];
  return {
    width,
    height,
    view,
    isMollier,
    shear: getShear(layout),
    temperatureMap: createLinearMap(
      [view.temperatureMin, view.temperatureMax],
      isMollier ? upward : across,
    ),
    ratioMap: createLinearMap([view.wMin, view.wMax], isMollier ? across : upward),
  };
}

export function getAxisTemperature(point: ChartPoint, shear: number): number {
  'worklet';
  return point.tdb * (1 + shear * point.w);
}

export function projectPoint(point: ChartPoint, projection: Projection): Pixel {
  'worklet';
  const { temperatureMap, ratioMap } = projection;
  const temperaturePosition =
    temperatureMap.offset + temperatureMap.slope * getAxisTemperature(point, projection.shear);
  const ratioPosition = ratioMap.offset + ratioMap.slope * point.w;
  return projection.isMollier
    ? { x: ratioPosition, y: temperaturePosition }
    : { x: temperaturePosition, y: ratioPosition };
}

export function unprojectPixel({ x, y }: Pixel, projection: Projection): ChartPoint {
  'worklet';
  const { temperatureMap, ratioMap, isMollier } = projection;
  const w = ((isMollier ? x : y) - ratioMap.offset) / ratioMap.slope;
  const axisTemperature = ((isMollier ? y : x) - temperatureMap.offset) / temperatureMap.slope;
  return { tdb: axisTemperature / (1 + projection.shear * w), w };
}

/** Half a pixel of tolerance keeps a point on the border inside. */
export function isInsidePlot({ x, y }: Pixel, { width, height }: Size): boolean {
  'worklet';
  return x >= -0.5 && x <= width + 0.5 && y >= -0.5 && y <= height + 0.5;
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}
