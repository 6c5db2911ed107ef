import { SATURATION_RANGE } from '../../constants/limits';
import {
  getAbsoluteHumidity,
  getDensity,
  getEnthalpy,
  getHumidityRatio,
  getSpecificVolume,
  getVaporPressure,
} from './equations';
import { METHODS } from './methods';
import type { AirProperties, CalculationContext } from './types';
import { getSaturationHumidityRatio } from './vaporPressure';
import { solveWetBulb } from './wetBulb';

/** Every property of air with 0 ≤ `vaporPressure` ≤ `saturationPressure`, both in kPa. */
export function deriveProperties(
  tdb: number,
  vaporPressure: number,
  saturationPressure: number,
  context: CalculationContext,
): AirProperties {
  const pressure = context.pressureKPa;
  const method = METHODS[context.method];
  const w = getHumidityRatio(vaporPressure, pressure);
  const v = getSpecificVolume(tdb, w, pressure);

  let tdp: number | null = tdb;
  let twb = tdb;
  if (vaporPressure < saturationPressure) {
    const dewPoint = vaporPressure > 0 ? method.getSaturationTemperature(vaporPressure) : -Infinity;
    tdp = dewPoint >= SATURATION_RANGE.minimum ? dewPoint : null;
    twb = solveWetBulb(tdb, w, tdp, pressure, method);
  }

  return {
    tdb,
    rh: vaporPressure / saturationPressure,
    ah: getAbsoluteHumidity(w, v),
    w,
    tdp,
    twb,
    h: getEnthalpy(tdb, w),
    v,
  };
}

export type SecondaryProperties = {
  /** kPa */
  vaporPressure: number;
  /** kPa */
  saturationPressure: number;
  /** kg of moist air per m³ */
  density: number;
  /** W / Ws, 0–1. Null where water boils at the dry bulb, so that Ws does not exist. */
  saturationDegree: number | null;
};

export function deriveSecondaryProperties(
  air: AirProperties,
  context: CalculationContext,
): SecondaryProperties {
  const saturationRatio = getSaturationHumidityRatio(air.tdb, context);
  return {
    vaporPressure: getVaporPressure(air.w, context.pressureKPa),
    saturationPressure: METHODS[context.method].getSaturationPressure(air.tdb),
    density: getDensity(air.w, air.v),
    saturationDegree: Number.isFinite(saturationRatio) ? air.w / saturationRatio : null,
  };
}
