import { solveDryBulb, type MoistureReading } from './dryBulb';
import { METHODS } from './methods';
import { deriveProperties } from './properties';
import type {
  CalculationContext,
  MoistureKey,
  ParamKey,
  SolveError,
  SolveResult,
  StateInput,
} from './types';
import { validateInput } from './validation';
import { getVaporPressureAt } from './vaporPressure';

/** Relative humidity this far outside 0–1 is solver error and counts as the limit. */
const HUMIDITY_TOLERANCE = 1e-6;

/** kPa. Covers solver error for dry air, where saturation pressure is too small to scale by. */
const DRY_AIR_TOLERANCE = 1e-7;

function createFailure(
  code: SolveError['code'],
  parameter: ParamKey,
  limit: number | null,
): SolveResult {
  return { ok: false, error: { code, parameter, limit } };
}

function isBoilingWetBulb(key: MoistureKey, value: number, context: CalculationContext): boolean {
  return (
    key === 'twb' && METHODS[context.method].getSaturationPressure(value) >= context.pressureKPa
  );
}

function solveFromDryBulb(
  tdb: number,
  key: MoistureKey,
  value: number,
  context: CalculationContext,
): SolveResult {
  const saturationPressure = METHODS[context.method].getSaturationPressure(tdb);
  let vaporPressure = getVaporPressureAt(key, value, tdb, context);
  const isSupersaturated = vaporPressure > saturationPressure * (1 + HUMIDITY_TOLERANCE);
  const isBoiling = isBoilingWetBulb(key, value, context);

  if ((key === 'tdp' || key === 'twb') && value > tdb && (isSupersaturated || isBoiling)) {
    return createFailure('aboveDryBulb', key, tdb);
  }
  if (isSupersaturated && saturationPressure < context.pressureKPa) {
    return createFailure(
      'aboveSaturation',
      key,
      deriveProperties(tdb, saturationPressure, saturationPressure, context)[key],
    );
  }
  if (isBoiling || isSupersaturated || !(vaporPressure < context.pressureKPa)) {
    return createFailure('vaporPressureTooHigh', key, null);
  }
  if (vaporPressure < -DRY_AIR_TOLERANCE) {
    return createFailure(
      'belowDryAir',
      key,
      deriveProperties(tdb, 0, saturationPressure, context)[key],
    );
  }

  if (vaporPressure < 0) vaporPressure = 0;
  if (vaporPressure > saturationPressure) vaporPressure = saturationPressure;
  const properties = deriveProperties(tdb, vaporPressure, saturationPressure, context);
  properties[key] = value;
  return { ok: true, properties };
}

/** Orders two readings so that the one that states humidity directly comes first. */
function orderByDirectness(
  first: MoistureReading,
  second: MoistureReading,
): [MoistureReading, MoistureReading] {
  return first.key === 'twb' || first.key === 'h' || first.key === 'v'
    ? [second, first]
    : [first, second];
}

function solveFromMoistureReadings(
  first: MoistureReading,
  second: MoistureReading,
  context: CalculationContext,
): SolveResult {
  const wetBulb = [first, second].find(({ key }) => key === 'twb');
  const dewPoint = [first, second].find(({ key }) => key === 'tdp');
  if (wetBulb && dewPoint && dewPoint.value > wetBulb.value + HUMIDITY_TOLERANCE) {
    return createFailure('aboveWetBulb', 'tdp', wetBulb.value);
  }
  if (wetBulb && isBoilingWetBulb('twb', wetBulb.value, context)) {
    return createFailure('vaporPressureTooHigh', 'twb', null);
  }

  const tdb = solveDryBulb(first, second, context);
  if (typeof tdb !== 'number') return { ok: false, error: tdb };

  const [direct, other] = orderByDirectness(first, second);
  const result = solveFromDryBulb(tdb, direct.key, direct.value, context);
  if (result.ok) {
    result.properties[other.key] = other.value;
    return result;
  }
  // The limits in `result.error` refer to a dry bulb that the caller did not enter.
  const { code } = result.error;
  if (code === 'vaporPressureTooHigh') return createFailure(code, second.key, null);
  return createFailure(code === 'belowDryAir' ? 'noSolution' : 'supersaturated', second.key, null);
}

/** Every property of moist air from any valid pair. The two input values come back unchanged. */
export function solveAirState(input: StateInput, context: CalculationContext): SolveResult {
  const error = validateInput(input, context);
  if (error) return { ok: false, error };

  // Indexed access: without a JIT, array destructuring allocates an iterator on every call.
  const firstKey = input.inputPair[0];
  const secondKey = input.inputPair[1];
  const firstValue = input.inputValues[0];
  const secondValue = input.inputValues[1];
  if (firstKey === 'tdb')
    return solveFromDryBulb(firstValue, secondKey as MoistureKey, secondValue, context);
  if (secondKey === 'tdb') return solveFromDryBulb(secondValue, firstKey, firstValue, context);
  return solveFromMoistureReadings(
    { key: firstKey, value: firstValue },
    { key: secondKey, value: secondValue },
    context,
  );
}

export function createStateInput(
  firstKey: ParamKey,
  firstValue: number,
  secondKey: ParamKey,
  secondValue: number,
): StateInput {
  return { inputPair: [firstKey, secondKey], inputValues: [firstValue, secondValue] };
}

/** The pair in which a computed state is stored. */
export function createHumidityRatioInput({ tdb, w }: { tdb: number; w: number }): StateInput {
  return createStateInput('tdb', tdb, 'w', w);
}
