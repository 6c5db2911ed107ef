/** Ideal-gas constants of ASHRAE Handbook, Fundamentals, chapter 1. */
export const MOIST_AIR = {
  /** Molar mass of water over molar mass of dry air. */
  molarMassRatio: 0.621945,
  /** Molar mass of dry air over molar mass of water, as the Handbook rounds it. */
  inverseMolarMassRatio: 1.607858,
  /** kJ/(kg·K) */
  dryAirGasConstant: 0.287042,
  /** kJ/(kg·K) */
  dryAirSpecificHeat: 1.006,
  /** kJ/(kg·K) */
  vaporSpecificHeat: 1.86,
  /** kJ/(kg·K) */
  waterSpecificHeat: 4.186,
  /** kJ/kg at 0 °C */
  vaporizationHeat: 2501,
  /** K at 0 °C */
  kelvinOffset: 273.15,
} as const;

export const STANDARD_PRESSURE_KPA = 101.325;

/** kg/m³ */
export const STANDARD_AIR_DENSITY = 1.204;

/** kJ/kg. Saturated steam at 100 °C. */
export const STEAM_ENTHALPY = 2676;

export const SECONDS_PER_HOUR = 3600;
