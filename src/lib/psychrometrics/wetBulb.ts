/**
 * The thermodynamic wet-bulb relation, ASHRAE Handbook, Fundamentals, chapter 1, equations 33 and 35:
 * W = ((latentHeat − latentSlope·Twb)·Ws − 1.006·(T − Twb)) / (latentHeat + 1.86·T − specificHeat·Twb)
 */
import { SATURATION_RANGE } from '../../constants/limits';
import { MOIST_AIR } from '../../constants/physics';
import { getHumidityRatio } from './equations';
import type { CalculationMethod } from './methods';
import { iterateNewton } from './rootFinder';

const { molarMassRatio, dryAirSpecificHeat, vaporSpecificHeat } = MOIST_AIR;

type BulbPhase = { latentHeat: number; latentSlope: number; specificHeat: number };

const WATER_BULB: BulbPhase = {
  latentHeat: MOIST_AIR.vaporizationHeat,
  latentSlope: 2.326,
  specificHeat: MOIST_AIR.waterSpecificHeat,
};
const ICE_BULB: BulbPhase = { latentHeat: 2830, latentSlope: 0.24, specificHeat: 2.1 };

/** 1/K. Used only for the initial guess. */
const PSYCHROMETER_COEFFICIENT = 6.5e-4;

export function getBulbPhase(twb: number, method: CalculationMethod): BulbPhase {
  return method.hasIcePhase && twb < 0 ? ICE_BULB : WATER_BULB;
}

/** Requires the saturation pressure at `twb` to be below `pressure`. */
export function getHumidityRatioFromWetBulb(
  tdb: number,
  twb: number,
  pressure: number,
  method: CalculationMethod,
): number {
  const { latentHeat, latentSlope, specificHeat } = getBulbPhase(twb, method);
  const saturationRatio = getHumidityRatio(method.getSaturationPressure(twb), pressure);
  return (
    ((latentHeat - latentSlope * twb) * saturationRatio - dryAirSpecificHeat * (tdb - twb)) /
    (latentHeat + vaporSpecificHeat * tdb - specificHeat * twb)
  );
}

/**
 * Solves the relation for the wet bulb. Near 0 °C both phases can have a root; water is chosen.
 * The residual compares pressures, because Ws has a pole where water boils.
 */
export function solveWetBulb(
  tdb: number,
  w: number,
  dewPoint: number | null,
  pressure: number,
  method: CalculationMethod,
): number {
  const { getSaturationPressure, getLogPressureSlope } = method;
  let lower = dewPoint ?? SATURATION_RANGE.minimum;
  let upper = tdb;
  let phase = WATER_BULB;
  if (method.hasIcePhase && lower < 0) {
    if (tdb >= 0 && w >= getHumidityRatioFromWetBulb(tdb, 0, pressure, method)) {
      lower = 0;
    } else {
      phase = ICE_BULB;
      upper = Math.min(tdb, 0);
    }
  }
  const { latentHeat, latentSlope, specificHeat } = phase;

  // Linearized psychrometer equation, with the saturation slope a quarter of the way up the bracket.
  const reference = lower + (upper - lower) / 4;
  const saturationSlope = getSaturationPressure(reference) * getLogPressureSlope(reference);
  const psychrometerSlope = PSYCHROMETER_COEFFICIENT * pressure;
  const initialGuess =
    lower + ((upper - lower) * psychrometerSlope) / (psychrometerSlope + saturationSlope);

  return iterateNewton(
    (twb) => {
      const evaporationHeat = latentHeat - latentSlope * twb;
      const requiredRatio =
        (w * (latentHeat + vaporSpecificHeat * tdb - specificHeat * twb) +
          dryAirSpecificHeat * (tdb - twb)) /
        evaporationHeat;
      const ratioSlope =
        (latentSlope * requiredRatio - specificHeat * w - dryAirSpecificHeat) / evaporationHeat;
      const moleSum = molarMassRatio + requiredRatio;
      const saturationPressure = getSaturationPressure(twb);
      const residual = saturationPressure - (pressure * requiredRatio) / moleSum;
      const slope =
        saturationPressure * getLogPressureSlope(twb) -
        (pressure * molarMassRatio * ratioSlope) / (moleSum * moleSum);
      return residual / slope;
    },
    lower,
    upper,
    initialGuess,
  );
}
