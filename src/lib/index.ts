/** The calculation engine. Every value is SI; see docs/equations.md. */
export { calculateLoad } from './processes/load';
export { solveAirState } from './psychrometrics/solveAirState';
export type {
  AirProperties,
  CalculationContext,
  ParamKey,
  SolveError,
  SolveResult,
  StateInput,
} from './psychrometrics/types';
export { calculatePmv } from './room/pmv';
