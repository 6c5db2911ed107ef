import { getDryBulbFromEnthalpy } from '../../psychrometrics/equations';
import { completeStep, createStepFailure, isBelow, type Inlet, type StepResult } from './step';

export function heatToTemperature(inlet: Inlet, leavingTemperature: number): StepResult {
  if (isBelow(leavingTemperature, inlet.air.tdb)) return createStepFailure('heatingTargetTooLow');
  return completeStep(inlet, leavingTemperature, 'w', inlet.air.w);
}

/** Adds `power` in kW at constant humidity ratio: a heating coil of known duty, or a fan. */
export function addHeat(inlet: Inlet, power: number): StepResult {
  const { air, massFlow } = inlet;
  if (massFlow === 0) return createStepFailure('noAirflow');
  return completeStep(inlet, getDryBulbFromEnthalpy(air.h + power / massFlow, air.w), 'w', air.w);
}
