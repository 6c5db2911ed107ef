/**
 * Closed-form moist-air relations of ASHRAE Handbook, Fundamentals, chapter 1.
 * Units: temperature °C, pressure kPa, `w` kg/kg, `h` kJ/kg, `v` m³/kg, `ah` g/m³.
 */
import { MOIST_AIR, STANDARD_PRESSURE_KPA } from '../../constants/physics';

const {
  molarMassRatio,
  inverseMolarMassRatio,
  dryAirGasConstant,
  dryAirSpecificHeat,
  vaporSpecificHeat,
  waterSpecificHeat,
  vaporizationHeat,
  kelvinOffset,
} = MOIST_AIR;

export function getHumidityRatio(vaporPressure: number, pressure: number): number {
  return (molarMassRatio * vaporPressure) / (pressure - vaporPressure);
}

/** The absolute value keeps the result monotonic for the negative `w` that a root search visits. */
export function getVaporPressure(w: number, pressure: number): number {
  return (pressure * w) / (molarMassRatio + Math.abs(w));
}

export function getEnthalpy(tdb: number, w: number): number {
  return dryAirSpecificHeat * tdb + w * (vaporizationHeat + vaporSpecificHeat * tdb);
}

/** Enthalpy of water vapor, kJ/kg. */
export function getVaporEnthalpy(temperature: number): number {
  return vaporizationHeat + vaporSpecificHeat * temperature;
}

/** Enthalpy of liquid water, kJ/kg. */
export function getWaterEnthalpy(temperature: number): number {
  return waterSpecificHeat * temperature;
}

/** Specific heat of moist air, kJ/(kg·K) per kg of dry air. */
export function getSpecificHeat(w: number): number {
  return dryAirSpecificHeat + vaporSpecificHeat * w;
}

export function getDryBulbFromEnthalpy(h: number, w: number): number {
  return (h - vaporizationHeat * w) / getSpecificHeat(w);
}

export function getHumidityRatioFromEnthalpy(tdb: number, h: number): number {
  return (h - dryAirSpecificHeat * tdb) / getVaporEnthalpy(tdb);
}

export function getSpecificVolume(tdb: number, w: number, pressure: number): number {
  return (dryAirGasConstant * (tdb + kelvinOffset) * (1 + inverseMolarMassRatio * w)) / pressure;
}

export function getHumidityRatioFromVolume(tdb: number, v: number, pressure: number): number {
  return (v / getSpecificVolume(tdb, 0, pressure) - 1) / inverseMolarMassRatio;
}

export function getAbsoluteHumidity(w: number, v: number): number {
  return (1000 * w) / v;
}

/** The inverse of `getAbsoluteHumidity`, arranged so that no `ah` makes the denominator zero. */
export function getVaporPressureFromAbsoluteHumidity(
  tdb: number,
  ah: number,
  pressure: number,
): number {
  const vaporMass = (ah / 1000) * getSpecificVolume(tdb, 0, pressure);
  return (
    (pressure * vaporMass) /
    (molarMassRatio + vaporMass * (1 - molarMassRatio * inverseMolarMassRatio))
  );
}

/** Density of moist air, kg/m³. */
export function getDensity(w: number, v: number): number {
  return (1 + w) / v;
}

const ALTITUDE_COEFFICIENT = 2.25577e-5;
const ALTITUDE_EXPONENT = 5.2559;

/** Pressure of the standard atmosphere at `altitude` in m. */
export function getPressureAtAltitude(altitude: number): number {
  return STANDARD_PRESSURE_KPA * (1 - ALTITUDE_COEFFICIENT * altitude) ** ALTITUDE_EXPONENT;
}

/** Altitude in m at which the standard atmosphere has `pressure`. */
export function getAltitudeAtPressure(pressure: number): number {
  return (1 - (pressure / STANDARD_PRESSURE_KPA) ** (1 / ALTITUDE_EXPONENT)) / ALTITUDE_COEFFICIENT;
}
