import { getSpecificHeat } from '../../psychrometrics/equations';
import { METHODS } from '../../psychrometrics/methods';
import { calculateLoadAtMassFlow } from '../load';
import { completeStep, createStepFailure, type Inlet, type StepResult } from './step';

/** The inverse of the load calculation: the room state in which the supply air absorbs both gains, in kW. */
export function absorbRoomGains(
  inlet: Inlet,
  sensibleGain: number,
  latentGain: number,
): StepResult<{ shr: number | null }> {
  const { air, massFlow, context } = inlet;
  if (massFlow === 0) return createStepFailure('noAirflow');

  const tdb = air.tdb + sensibleGain / (massFlow * getSpecificHeat(air.w));
  const w = air.w + latentGain / (massFlow * METHODS[context.method].getLatentHeat(tdb));
  const result = completeStep(inlet, tdb, 'w', w);
  if (!result.ok) return result;
  return { ...result, shr: calculateLoadAtMassFlow(result.leavingAir, air, massFlow, context).shr };
}
