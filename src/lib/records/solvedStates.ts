import { solveAirState } from '../psychrometrics/solveAirState';
import type { AirProperties, CalculationContext, SolveError } from '../psychrometrics/types';
import type { SavedState } from '../storage/recordSchemas';

/** A saved state with everything that is derived from it. Either `air` or `error` is null. */
export type SolvedState = SavedState & {
  /** 1..n in creation order. */
  number: number;
  air: AirProperties | null;
  error: SolveError | null;
};

const cache = new WeakMap<SavedState, { context: CalculationContext; solvedState: SolvedState }>();

/** An unchanged state keeps its object, so that saving one state solves and renders one. */
export function solveSavedStates(states: SavedState[], context: CalculationContext): SolvedState[] {
  return states.map((state, index) => {
    const cached = cache.get(state);
    if (cached?.context === context && cached.solvedState.number === index + 1)
      return cached.solvedState;

    const result = solveAirState(state.input, context);
    const solvedState = {
      ...state,
      number: index + 1,
      air: result.ok ? result.properties : null,
      error: result.ok ? null : result.error,
    };
    cache.set(state, { context, solvedState });
    return solvedState;
  });
}
