import { DRY_BULB_RANGE } from '../../../constants/limits';
import { getSaturationHumidityRatio } from '../../psychrometrics/vaporPressure';
import { calculateLoadAtMassFlow, type Load } from '../load';
import { completeStep, createStepFailure, isBelow, type Inlet, type StepResult } from './step';

type CoolingDetails = { apparatusDewPoint: number; isDry: boolean; load: Load };

/** `bypassFactor` of the air passes unchanged; the remainder leaves at the apparatus dew point. */
export function coolToTemperature(
  inlet: Inlet,
  leavingTemperature: number,
  bypassFactor: number,
): StepResult<CoolingDetails> {
  const { air, massFlow, context } = inlet;
  if (isBelow(air.tdb, leavingTemperature)) return createStepFailure('coolingTargetTooHigh');

  const apparatusDewPoint = (leavingTemperature - bypassFactor * air.tdb) / (1 - bypassFactor);
  if (apparatusDewPoint < DRY_BULB_RANGE.minimum) return createStepFailure('coilTooCold');

  const surfaceRatio = getSaturationHumidityRatio(apparatusDewPoint, context);
  const isDry = surfaceRatio >= air.w;
  const blendedRatio = isDry ? air.w : surfaceRatio + bypassFactor * (air.w - surfaceRatio);
  // The process line of very humid air passes above the saturation curve; that excess drains too.
  const leavingRatio = Math.min(
    blendedRatio,
    getSaturationHumidityRatio(leavingTemperature, context),
  );

  const result = completeStep(inlet, leavingTemperature, 'w', leavingRatio);
  if (!result.ok) return result;
  return {
    ...result,
    apparatusDewPoint,
    isDry,
    load: calculateLoadAtMassFlow(air, result.leavingAir, massFlow, context),
  };
}
