import { completeStep, type Inlet, type StepResult } from './step';

/** Direct evaporative cooling along the wet-bulb line. `effectiveness` is 0–1. */
export function coolByEvaporation(inlet: Inlet, effectiveness: number): StepResult {
  const { tdb, twb } = inlet.air;
  return completeStep(inlet, tdb - effectiveness * (tdb - twb), 'twb', twb);
}
