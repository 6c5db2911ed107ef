import { SECONDS_PER_HOUR } from '../../../constants/physics';
import { getWaterEnthalpy } from '../../psychrometrics/equations';
import type { AirProperties } from '../../psychrometrics/types';
import { mixAir } from '../mixing';
import { wrapSolveError, type Inlet, type StepResult } from './step';

/** `inlet.massFlow` is the mixed flow. Only fog, which drains, takes water and enthalpy out. */
export function mixWithReturnAir(
  { air, massFlow, context }: Inlet,
  returnAir: AirProperties,
  outdoorFraction: number,
): StepResult {
  const mixture = mixAir(air, returnAir, outdoorFraction, context);
  if (!mixture.ok) return wrapSolveError(mixture.error);
  const condensedFlow = massFlow * mixture.condensedRatio;
  return {
    ok: true,
    leavingAir: mixture.air,
    duty: -condensedFlow * getWaterEnthalpy(mixture.air.tdb),
    waterFlow: -condensedFlow * SECONDS_PER_HOUR,
  };
}
