import { DRY_BULB_RANGE, SATURATION_RANGE } from '../../constants/limits';
import {
  DATA_CENTER_CLASSES,
  DERATING_START_ALTITUDE,
  type DataCenterClassName,
  type Envelope,
} from '../../constants/standards';
import type { ChartPoint } from '../chart/types';
import { getAltitudeAtPressure, getHumidityRatio } from '../psychrometrics/equations';
import type { AirProperties, CalculationContext } from '../psychrometrics/types';
import { getVaporPressureAt } from '../psychrometrics/vaporPressure';

export const ENVELOPE_KEYS = ['tdb', 'rh', 'tdp'] as const;

export type BoundMargin = {
  key: keyof Envelope;
  side: 'minimum' | 'maximum';
  limit: number;
  /** The distance to `limit` in the unit of `key`; negative outside the envelope. */
  margin: number;
};

/** Ranks margins of different units: near room conditions, 1 K changes RH by about 3 points. */
const KELVIN_PER_UNIT = { tdb: 1, tdp: 1, rh: 1 / 0.03 };

/** A state this close to a bound is on it, and a bound belongs to the envelope. */
const MARGIN_TOLERANCE = 1e-6;

/** K */
const OUTLINE_STEP = 0.5;
/** More than the relative error of the outline's straight segments, so that they stay inside. */
const OUTLINE_INSET = 0.002;
/** The outline ends at this share of total pressure; the humidity ratio has a pole at 1. */
const MAX_VAPOR_SHARE = 0.9;

/** The margin to every bound, the deciding one first. */
export function measureMargins(air: AirProperties, envelope: Envelope): BoundMargin[] {
  const margins = ENVELOPE_KEYS.flatMap((key) =>
    (['minimum', 'maximum'] as const).flatMap((side) => {
      const limit = envelope[key][side];
      if (limit === null) return [];
      const value = air[key] ?? SATURATION_RANGE.minimum;
      const margin = side === 'minimum' ? value - limit : limit - value;
      return { key, side, limit, margin: Math.abs(margin) < MARGIN_TOLERANCE ? 0 : margin };
    }),
  );
  return margins.sort(
    (first, second) =>
      first.margin * KELVIN_PER_UNIT[first.key] - second.margin * KELVIN_PER_UNIT[second.key],
  );
}

export function isInsideEnvelope(air: AirProperties, envelope: Envelope): boolean {
  return measureMargins(air, envelope).every(({ margin }) => margin >= 0);
}

/** The outline of the states inside `envelope`; empty if there are none. */
export function traceEnvelope(
  { tdb: tdbBounds, rh, tdp }: Envelope,
  context: CalculationContext,
): ChartPoint[] {
  const start = tdbBounds.minimum ?? DRY_BULB_RANGE.minimum;
  const end = tdbBounds.maximum ?? DRY_BULB_RANGE.maximum;
  const dewPointFloor =
    tdp.minimum === null ? 0 : getVaporPressureAt('tdp', tdp.minimum, 0, context);
  const dewPointCeiling =
    tdp.maximum === null ? Infinity : getVaporPressureAt('tdp', tdp.maximum, 0, context);

  const lowerEdge: ChartPoint[] = [];
  const upperEdge: ChartPoint[] = [];
  const stepCount = Math.max(1, Math.ceil((end - start) / OUTLINE_STEP));
  for (let index = 0; index <= stepCount; index++) {
    const tdb = start + ((end - start) * index) / stepCount;
    const saturationPressure = getVaporPressureAt('rh', 1, tdb, context);
    const lower =
      Math.max(dewPointFloor, (rh.minimum ?? 0) * saturationPressure) * (1 + OUTLINE_INSET);
    const upper =
      Math.min(
        dewPointCeiling,
        (rh.maximum ?? 1) * saturationPressure,
        MAX_VAPOR_SHARE * context.pressureKPa,
      ) *
      (1 - OUTLINE_INSET);
    if (lower > upper) continue;
    lowerEdge.push({ tdb, w: getHumidityRatio(lower, context.pressureKPa) });
    upperEdge.unshift({ tdb, w: getHumidityRatio(upper, context.pressureKPa) });
  }
  return [...lowerEdge, ...upperEdge];
}

/** K by which the class's maximum dry bulb is lowered at the altitude of `pressureKPa`. */
export function getDerating(className: DataCenterClassName, pressureKPa: number): number {
  const excessAltitude = Math.max(0, getAltitudeAtPressure(pressureKPa) - DERATING_START_ALTITUDE);
  return excessAltitude / DATA_CENTER_CLASSES[className].metersPerKelvin;
}

export function getDataCenterEnvelope(
  className: DataCenterClassName,
  pressureKPa: number,
): Envelope {
  const { envelope } = DATA_CENTER_CLASSES[className];
  const { minimum, maximum } = envelope.tdb;
  return {
    ...envelope,
    tdb: {
      minimum,
      maximum: maximum === null ? null : maximum - getDerating(className, pressureKPa),
    },
  };
}
