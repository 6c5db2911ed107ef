import { SATURATION_RANGE } from '../../constants/limits';
import { findDryBulb } from './dryBulb';
import type { CalculationContext, StateInput } from './types';

/** The fraction of an input error by which the input is perturbed to measure the local slope. */
const PERTURBATION = 1e-3;

/**
 * The worst-case error of dry bulb in K when each input is off by its entry in `inputErrors`.
 * Infinity if a perturbed pair has no solution.
 */
export function estimateDryBulbError(
  { inputPair: [firstKey, secondKey], inputValues: [firstValue, secondValue] }: StateInput,
  [firstError, secondError]: [number, number],
  context: CalculationContext,
): number {
  if (firstKey === 'tdb' || secondKey === 'tdb') return 0;

  const findPerturbedRoot = (firstOffset: number, secondOffset: number): number | null =>
    findDryBulb(
      { key: firstKey, value: firstValue + firstOffset * PERTURBATION },
      { key: secondKey, value: secondValue + secondOffset * PERTURBATION },
      SATURATION_RANGE,
      context,
    );
  const root = findPerturbedRoot(0, 0);
  const firstRoot = findPerturbedRoot(firstError, 0);
  const secondRoot = findPerturbedRoot(0, secondError);
  if (root === null || firstRoot === null || secondRoot === null) return Infinity;
  return (Math.abs(firstRoot - root) + Math.abs(secondRoot - root)) / PERTURBATION;
}
