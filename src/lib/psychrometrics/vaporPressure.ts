import {
  getHumidityRatio,
  getHumidityRatioFromEnthalpy,
  getHumidityRatioFromVolume,
  getVaporPressure,
  getVaporPressureFromAbsoluteHumidity,
} from './equations';
import { METHODS } from './methods';
import type { CalculationContext, MoistureKey } from './types';
import { getHumidityRatioFromWetBulb } from './wetBulb';

/**
 * Vapor pressure in kPa of air at `tdb` whose property `key` equals `value`.
 * Not validated: the result can be negative or above saturation.
 */
export function getVaporPressureAt(
  key: MoistureKey,
  value: number,
  tdb: number,
  context: CalculationContext,
): number {
  const pressure = context.pressureKPa;
  const method = METHODS[context.method];
  switch (key) {
    case 'rh':
      return value * method.getSaturationPressure(tdb);
    case 'tdp':
      return method.getSaturationPressure(value);
    case 'ah':
      return getVaporPressureFromAbsoluteHumidity(tdb, value, pressure);
    case 'w':
      return getVaporPressure(value, pressure);
    case 'twb':
      return getVaporPressure(getHumidityRatioFromWetBulb(tdb, value, pressure, method), pressure);
    case 'h':
      return getVaporPressure(getHumidityRatioFromEnthalpy(tdb, value), pressure);
    case 'v':
      return getVaporPressure(getHumidityRatioFromVolume(tdb, value, pressure), pressure);
  }
}

/** Humidity ratio at the result of `getVaporPressureAt`; Infinity if that reaches total pressure. */
export function getHumidityRatioAt(
  key: MoistureKey,
  value: number,
  tdb: number,
  context: CalculationContext,
): number {
  const vaporPressure = getVaporPressureAt(key, value, tdb, context);
  return vaporPressure < context.pressureKPa
    ? getHumidityRatio(vaporPressure, context.pressureKPa)
    : Infinity;
}

/** Humidity ratio of saturated air; Infinity where water boils at `tdb`. */
export function getSaturationHumidityRatio(tdb: number, context: CalculationContext): number {
  return getHumidityRatioAt('rh', 1, tdb, context);
}
