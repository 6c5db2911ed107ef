import { STEAM_ENTHALPY } from '../../../constants/physics';
import { getDryBulbFromEnthalpy, getVaporPressure } from '../../psychrometrics/equations';
import { findFirstRoot } from '../../psychrometrics/rootFinder';
import { getVaporPressureAt } from '../../psychrometrics/vaporPressure';
import { completeStep, createStepFailure, isBelow, type Inlet, type StepResult } from './step';

/** g/kg, the unit of the search for a relative-humidity target. */
const MAX_STEAM_DOSE = 500;
const SCAN_STEP = 5;

function getLeavingTemperature({ air }: Inlet, leavingRatio: number): number {
  return getDryBulbFromEnthalpy(air.h + (leavingRatio - air.w) * STEAM_ENTHALPY, leavingRatio);
}

export function humidifyToRatio(inlet: Inlet, targetRatio: number): StepResult {
  if (isBelow(targetRatio, inlet.air.w)) return createStepFailure('humidityTargetTooLow');
  return completeStep(inlet, getLeavingTemperature(inlet, targetRatio), 'w', targetRatio);
}

export function humidifyToRelativeHumidity(inlet: Inlet, targetRh: number): StepResult {
  const { air, context } = inlet;
  if (isBelow(targetRh, air.rh)) return createStepFailure('humidityTargetTooLow');
  if (!isBelow(air.rh, targetRh)) return humidifyToRatio(inlet, air.w);

  const dose = findFirstRoot(
    (gramsPerKg) => {
      const w = air.w + gramsPerKg / 1000;
      return (
        getVaporPressure(w, context.pressureKPa) -
        getVaporPressureAt('rh', targetRh, getLeavingTemperature(inlet, w), context)
      );
    },
    0,
    MAX_STEAM_DOSE,
    SCAN_STEP,
  );
  return dose === null
    ? createStepFailure('humidityTargetUnreachable')
    : humidifyToRatio(inlet, air.w + dose / 1000);
}
