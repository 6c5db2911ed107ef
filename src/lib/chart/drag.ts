import { DRY_BULB_RANGE } from '../../constants/limits';
import type { Quantity, Unit } from '../../constants/units';
import { createStateInput } from '../psychrometrics/solveAirState';
import type { CalculationContext, StateInput } from '../psychrometrics/types';
import { getSaturationHumidityRatio } from '../psychrometrics/vaporPressure';
import { roundToResolution } from '../units/conversion';
import {
  clampValue,
  isInsidePlot,
  projectPoint,
  unprojectPixel,
  type Projection,
} from './projection';
import type { ChartPoint, Pixel } from './types';

export type DragPoint = ChartPoint & { isSaturated: boolean };

const { minimum: MIN_DRY_BULB, maximum: MAX_DRY_BULB } = DRY_BULB_RANGE;

/** K */
const TABLE_STEP = 0.25;

/** kg/kg. Stands in for Infinity where water boils, so that interpolation stays finite. */
const UNBOUNDED_RATIO = 1e6;

/** The saturation curve as plain data, which the UI thread can interpolate without the engine. */
export function createSaturationTable(context: CalculationContext): number[] {
  return Array.from({ length: (MAX_DRY_BULB - MIN_DRY_BULB) / TABLE_STEP + 2 }, (_, index) =>
    Math.min(
      getSaturationHumidityRatio(MIN_DRY_BULB + index * TABLE_STEP, context),
      UNBOUNDED_RATIO,
    ),
  );
}

/** The state under a finger, clamped to the dry-bulb range and to saturation; null if out of view. */
export function locateDragPoint(
  { x, y }: Pixel,
  projection: Projection,
  saturationTable: number[],
): DragPoint | null {
  'worklet';
  const touched = unprojectPixel(
    { x: clampValue(x, 0, projection.width), y: clampValue(y, 0, projection.height) },
    projection,
  );
  const tdb = clampValue(touched.tdb, MIN_DRY_BULB, MAX_DRY_BULB);

  const position = (tdb - MIN_DRY_BULB) / TABLE_STEP;
  const index = Math.floor(position);
  const below = saturationTable[index] ?? 0;
  const above = saturationTable[index + 1] ?? 0;
  const saturationRatio = below + (above - below) * (position - index);

  const point = {
    tdb,
    w: clampValue(touched.w, 0, saturationRatio),
    isSaturated: touched.w >= saturationRatio,
  };
  return isInsidePlot(projectPoint(point, projection), projection) ? point : null;
}

/** Dry bulb + humidity ratio at display precision, never beyond saturation or the dry-bulb range. */
export function roundPointToInput(
  point: ChartPoint,
  units: Record<Quantity, Unit>,
  context: CalculationContext,
): StateInput {
  const tdb = clampValue(
    roundToResolution(point.tdb, units.temperature),
    MIN_DRY_BULB,
    MAX_DRY_BULB,
  );
  const saturationRatio = Math.min(getSaturationHumidityRatio(tdb, context), UNBOUNDED_RATIO);
  const maxRatio = roundToResolution(saturationRatio, units.humidityRatio, Math.floor);
  return createStateInput(
    'tdb',
    tdb,
    'w',
    clampValue(roundToResolution(point.w, units.humidityRatio), 0, maxRatio),
  );
}
