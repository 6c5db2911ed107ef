import { SECONDS_PER_HOUR } from '../../../constants/physics';
import { getEnthalpy } from '../../psychrometrics/equations';
import type { AirProperties } from '../../psychrometrics/types';
import { solveEquilibrium } from '../mixing';
import { balanceStep, wrapSolveError, type Inlet, type StepResult } from './step';

type RecoveryDetails = {
  exhaustAir: AirProperties;
  /** kg/h, from both air streams. */
  condensateFlow: number;
  /** The exhaust condenses and leaves below 0 °C. */
  hasFrostRisk: boolean;
};

/** Balanced flow: the exhaust loses exactly the enthalpy and water that the supply gains. */
export function recoverHeat(
  inlet: Inlet,
  extractAir: AirProperties,
  sensibleEffectiveness: number,
  latentEffectiveness: number,
): StepResult<RecoveryDetails> {
  const { air, massFlow, context } = inlet;
  const supplyRatio = air.w + latentEffectiveness * (extractAir.w - air.w);
  const supplyEnthalpy = getEnthalpy(
    air.tdb + sensibleEffectiveness * (extractAir.tdb - air.tdb),
    supplyRatio,
  );

  const supply = solveEquilibrium(supplyEnthalpy, supplyRatio, context);
  if (!supply.ok) return wrapSolveError(supply.error);
  const exhaustRatio = Math.max(0, extractAir.w - (supplyRatio - air.w));
  const exhaust = solveEquilibrium(extractAir.h - (supplyEnthalpy - air.h), exhaustRatio, context);
  if (!exhaust.ok) return wrapSolveError(exhaust.error);

  return {
    ...balanceStep(inlet, supply.air),
    exhaustAir: exhaust.air,
    condensateFlow: massFlow * (supply.condensedRatio + exhaust.condensedRatio) * SECONDS_PER_HOUR,
    hasFrostRisk: exhaust.condensedRatio > 0 && exhaust.air.tdb < 0,
  };
}
