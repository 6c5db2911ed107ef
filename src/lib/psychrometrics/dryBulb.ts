import { DRY_BULB_RANGE, SATURATION_RANGE, type Range } from '../../constants/limits';
import { findRoot } from './rootFinder';
import type { CalculationContext, MoistureKey, SolveError } from './types';
import { getVaporPressureAt } from './vaporPressure';

export type MoistureReading = { key: MoistureKey; value: number };

/** K. A root this far outside `DRY_BULB_RANGE` is solver error and counts as the limit. */
const ROOT_TOLERANCE = 1e-5;
const SEARCH_RANGE: Range = {
  minimum: DRY_BULB_RANGE.minimum - ROOT_TOLERANCE,
  maximum: DRY_BULB_RANGE.maximum + ROOT_TOLERANCE,
};

/** The dry bulb inside `range` at which both readings give the same vapor pressure. */
export function findDryBulb(
  first: MoistureReading,
  second: MoistureReading,
  range: Range,
  context: CalculationContext,
): number | null {
  return findRoot(
    (tdb) =>
      getVaporPressureAt(first.key, first.value, tdb, context) -
      getVaporPressureAt(second.key, second.value, tdb, context),
    range.minimum,
    range.maximum,
  );
}

function isZeroHumidity({ key, value }: MoistureReading): boolean {
  return value === 0 && (key === 'rh' || key === 'w' || key === 'ah');
}

/** Water at 0 °C has no enthalpy, so the 0 °C wet-bulb line coincides with an enthalpy line. */
function isZeroWetBulbWithEnthalpy(first: MoistureReading, second: MoistureReading): boolean {
  return first.key === 'twb' && first.value === 0 && second.key === 'h';
}

/** The dry bulb of a pair that does not contain it. */
export function solveDryBulb(
  first: MoistureReading,
  second: MoistureReading,
  context: CalculationContext,
): number | SolveError {
  if (
    (isZeroHumidity(first) && isZeroHumidity(second)) ||
    isZeroWetBulbWithEnthalpy(first, second) ||
    isZeroWetBulbWithEnthalpy(second, first)
  ) {
    return { code: 'indeterminate', parameter: second.key, limit: null };
  }

  const tdb = findDryBulb(first, second, SEARCH_RANGE, context);
  if (tdb !== null) return Math.min(Math.max(tdb, DRY_BULB_RANGE.minimum), DRY_BULB_RANGE.maximum);

  const outsideRoot = findDryBulb(first, second, SATURATION_RANGE, context);
  if (
    outsideRoot === null ||
    getVaporPressureAt(first.key, first.value, outsideRoot, context) < 0
  ) {
    return { code: 'noSolution', parameter: second.key, limit: null };
  }
  const limit =
    outsideRoot < DRY_BULB_RANGE.minimum ? DRY_BULB_RANGE.minimum : DRY_BULB_RANGE.maximum;
  return { code: 'dryBulbOutOfRange', parameter: 'tdb', limit };
}
