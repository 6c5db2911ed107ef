/** The chart's lines as states, sampled only where they are visible so that any zoom is accurate. */
import { CHART_TEMPERATURE_RANGE, type Range } from '../../constants/limits';
import { findDryBulb } from '../psychrometrics/dryBulb';
import { getVaporPressure } from '../psychrometrics/equations';
import { METHODS } from '../psychrometrics/methods';
import type { CalculationContext } from '../psychrometrics/types';
import { getHumidityRatioAt, getSaturationHumidityRatio } from '../psychrometrics/vaporPressure';
import { clampValue, type Projection } from './projection';
import type { ChartPoint } from './types';

/** The ranges of the visible states, and the air they are computed for. */
export type VisibleRegion = { tdb: Range; w: Range; context: CalculationContext };

export type IsolineKey = 'h' | 'twb' | 'v';

const CURVE_SEGMENT_COUNT = 32;
const ISOLINE_SEGMENT_COUNT = 5;

export function getVisibleRegion(
  { view, shear }: Projection,
  context: CalculationContext,
): VisibleRegion {
  const cornerTemperatures = [view.temperatureMin, view.temperatureMax].flatMap((temperature) =>
    [view.wMin, view.wMax].map((w) =>
      clampValue(
        temperature / (1 + shear * w),
        CHART_TEMPERATURE_RANGE.minimum,
        CHART_TEMPERATURE_RANGE.maximum,
      ),
    ),
  );
  return {
    tdb: { minimum: Math.min(...cornerTemperatures), maximum: Math.max(...cornerTemperatures) },
    w: { minimum: view.wMin, maximum: view.wMax },
    context,
  };
}

function sampleCurve(
  start: number,
  end: number,
  segmentCount: number,
  getRatio: (tdb: number) => number,
): ChartPoint[] {
  if (!(start < end)) return [];
  return Array.from({ length: segmentCount + 1 }, (_, index) => {
    const tdb = start + ((end - start) * index) / segmentCount;
    return { tdb, w: getRatio(tdb) };
  });
}

/** The visible dry bulb nearest to that at which air with `w` has relative humidity `rh`. */
export function findVisibleDryBulb(w: number, rh: number, { tdb, context }: VisibleRegion): number {
  if (w <= 0) return tdb.minimum;
  const temperature = METHODS[context.method].getSaturationTemperature(
    getVaporPressure(w, context.pressureKPa) / rh,
  );
  return clampValue(temperature, tdb.minimum, tdb.maximum);
}

export function traceHumidityCurve(rh: number, region: VisibleRegion): ChartPoint[] {
  return sampleCurve(
    findVisibleDryBulb(region.w.minimum, rh, region),
    findVisibleDryBulb(region.w.maximum, rh, region),
    CURVE_SEGMENT_COUNT,
    (tdb) => Math.min(getHumidityRatioAt('rh', rh, tdb, region.context), region.w.maximum),
  );
}

/** The saturated state at `tdb`, moved into the visible range of humidity ratios. */
export function getVisibleSaturationPoint(tdb: number, { w, context }: VisibleRegion): ChartPoint {
  return { tdb, w: clampValue(getSaturationHumidityRatio(tdb, context), w.minimum, w.maximum) };
}

/** A line of constant `key`, from its humid end to its dry end. */
export function traceIsoline(key: IsolineKey, value: number, region: VisibleRegion): ChartPoint[] {
  const { tdb, w, context } = region;
  const getRatio = (temperature: number): number =>
    getHumidityRatioAt(key, value, temperature, context);
  const findCrossing = (otherKey: 'rh' | 'w', otherValue: number): number | null =>
    findDryBulb({ key, value }, { key: otherKey, value: otherValue }, tdb, context);

  const warmRatio = getRatio(tdb.maximum);
  const isBeyondSaturation = warmRatio > getVisibleSaturationPoint(tdb.maximum, region).w;
  if (isBeyondSaturation || getRatio(tdb.minimum) < w.minimum) return [];

  const start = Math.max(
    findCrossing('rh', 1) ?? tdb.minimum,
    findCrossing('w', w.maximum) ?? tdb.minimum,
  );
  const end = warmRatio < w.minimum ? (findCrossing('w', w.minimum) ?? tdb.maximum) : tdb.maximum;
  return sampleCurve(start, end, ISOLINE_SEGMENT_COUNT, getRatio);
}
