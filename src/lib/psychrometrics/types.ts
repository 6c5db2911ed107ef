/** The eight properties of moist air, in display order. */
export const PARAM_KEYS = ['tdb', 'rh', 'twb', 'tdp', 'w', 'ah', 'h', 'v'] as const;
export type ParamKey = (typeof PARAM_KEYS)[number];

/** A property that, together with dry bulb, fixes the vapor pressure. */
export type MoistureKey = Exclude<ParamKey, 'tdb'>;

export const METHOD_NAMES = ['ashrae', 'magnus'] as const;
export type MethodName = (typeof METHOD_NAMES)[number];

export type InputPair = [ParamKey, ParamKey];

/** Two readings, in the units of `AirProperties`. */
export type StateInput = { inputPair: InputPair; inputValues: [number, number] };

export type CalculationContext = { pressureKPa: number; method: MethodName };

export type AirProperties = {
  /** Dry bulb, °C. */
  tdb: number;
  /** Relative humidity, 0–1. */
  rh: number;
  /** Absolute humidity, g/m³. */
  ah: number;
  /** Humidity ratio, kg/kg of dry air. */
  w: number;
  /** Dew or frost point, °C. Null for dry air and below −100 °C. */
  tdp: number | null;
  /** Wet or ice bulb, °C. */
  twb: number;
  /** Enthalpy, kJ/kg of dry air. */
  h: number;
  /** Specific volume, m³/kg of dry air. */
  v: number;
};

type SolveErrorCode =
  | 'invalidPair'
  | 'notFinite'
  | 'belowMinimum'
  | 'aboveMaximum'
  | 'aboveDryBulb'
  | 'aboveWetBulb'
  | 'aboveSaturation'
  | 'belowDryAir'
  | 'supersaturated'
  | 'vaporPressureTooHigh'
  | 'dryBulbOutOfRange'
  | 'indeterminate'
  | 'noSolution';

export type SolveError = {
  code: SolveErrorCode;
  /** The input at fault. When the two inputs conflict, the second one. */
  parameter: ParamKey | 'pressure';
  /** The violated limit in the unit of `parameter`, where one exists. */
  limit: number | null;
};

export type SolveResult =
  { ok: true; properties: AirProperties } | { ok: false; error: SolveError };
