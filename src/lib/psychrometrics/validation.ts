import {
  DRY_BULB_RANGE,
  PRESSURE_RANGE,
  SATURATION_RANGE,
  type Range,
} from '../../constants/limits';
import { isValidPair } from './pairs';
import type { CalculationContext, ParamKey, SolveError, StateInput } from './types';

const SATURATION_TEMPERATURE_RANGE: Range = {
  minimum: SATURATION_RANGE.minimum,
  maximum: DRY_BULB_RANGE.maximum,
};
const NON_NEGATIVE_RANGE: Range = { minimum: 0, maximum: Infinity };

/** The limits of each input that hold at every pressure and whatever the other input is. */
export const INPUT_RANGES: Record<ParamKey | 'pressure', Range> = {
  pressure: PRESSURE_RANGE,
  tdb: DRY_BULB_RANGE,
  rh: { minimum: 0, maximum: 1 },
  twb: SATURATION_TEMPERATURE_RANGE,
  tdp: SATURATION_TEMPERATURE_RANGE,
  w: NON_NEGATIVE_RANGE,
  ah: NON_NEGATIVE_RANGE,
  h: { minimum: -Infinity, maximum: Infinity },
  v: NON_NEGATIVE_RANGE,
};

/** Absorbs the rounding error of a unit conversion at a limit. */
const RANGE_TOLERANCE = 1e-9;

const { isFinite } = Number;

export function validateValue(parameter: ParamKey | 'pressure', value: number): SolveError | null {
  const { minimum, maximum } = INPUT_RANGES[parameter];
  if (!isFinite(value)) return { code: 'notFinite', parameter, limit: null };
  if (value < minimum - RANGE_TOLERANCE) return { code: 'belowMinimum', parameter, limit: minimum };
  if (value > maximum + RANGE_TOLERANCE) return { code: 'aboveMaximum', parameter, limit: maximum };
  return null;
}

export function validateInput(
  { inputPair, inputValues }: StateInput,
  context: CalculationContext,
): SolveError | null {
  if (!isValidPair(inputPair[0], inputPair[1])) {
    return { code: 'invalidPair', parameter: inputPair[1], limit: null };
  }
  return (
    validateValue('pressure', context.pressureKPa) ??
    validateValue(inputPair[0], inputValues[0]) ??
    validateValue(inputPair[1], inputValues[1])
  );
}
