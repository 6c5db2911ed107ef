import { SECONDS_PER_HOUR } from '../../../constants/physics';
import { createStateInput, solveAirState } from '../../psychrometrics/solveAirState';
import type {
  AirProperties,
  CalculationContext,
  MoistureKey,
  SolveError,
} from '../../psychrometrics/types';

const TARGET_TOLERANCE = 1e-7;

/** The air that enters a step, with its dry-air mass flow in kg/s. */
export type Inlet = { air: AirProperties; massFlow: number; context: CalculationContext };

export type StepError =
  | { code: 'noState'; cause: SolveError }
  | {
      code:
        | 'heatingTargetTooLow'
        | 'coolingTargetTooHigh'
        | 'humidityTargetTooLow'
        | 'humidityTargetUnreachable'
        | 'coilTooCold'
        | 'noAirflow';
    };

export type StepFailure = { ok: false; error: StepError };

/** What every step returns, plus the `Details` of its own kind. */
export type StepResult<Details = unknown> =
  | StepFailure
  | ({
      ok: true;
      leavingAir: AirProperties;
      /** kW added to the air stream; negative when removed. */
      duty: number;
      /** kg/h added to the air stream; negative when removed. */
      waterFlow: number;
    } & Details);

/** True if `value` is below `reference` by more than solver error, in any of the steps' units. */
export function isBelow(value: number, reference: number): boolean {
  return value < reference - TARGET_TOLERANCE;
}

export function createStepFailure(code: Exclude<StepError['code'], 'noState'>): StepFailure {
  return { ok: false, error: { code } };
}

export function wrapSolveError(cause: SolveError): StepFailure {
  return { ok: false, error: { code: 'noState', cause } };
}

/** The duty and water flow that take the inlet air to `leavingAir`. */
export function balanceStep(
  { air, massFlow }: Inlet,
  leavingAir: AirProperties,
): Extract<StepResult, { ok: true }> {
  return {
    ok: true,
    leavingAir,
    duty: massFlow * (leavingAir.h - air.h),
    waterFlow: massFlow * (leavingAir.w - air.w) * SECONDS_PER_HOUR,
  };
}

/** Solves the leaving air from its dry bulb and one other property, and balances the step. */
export function completeStep(
  inlet: Inlet,
  tdb: number,
  key: MoistureKey,
  value: number,
): StepResult {
  const result = solveAirState(createStateInput('tdb', tdb, key, value), inlet.context);
  return result.ok ? balanceStep(inlet, result.properties) : wrapSolveError(result.error);
}
