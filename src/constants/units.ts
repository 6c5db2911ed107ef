/** Displayed value = SI value · `scale` + `offset`. Differences convert without the offset. */
export type Unit = {
  symbol: string;
  scale: number;
  offset: number;
  decimals: number;
  /** Rounds large values further, where the readings support no more digits. */
  significantDigits?: number;
};

function createUnit(symbol: string, scale: number, decimals: number, offset = 0): Unit {
  return { symbol, scale, offset, decimals };
}

const POUNDS_PER_KG = 1 / 0.45359237;
const FEET_PER_METER = 1 / 0.3048;
const CUBIC_FEET_PER_M3 = FEET_PER_METER ** 3;
const GRAINS_PER_POUND = 7000;
const BTU_PER_HOUR_PER_KW = 3412.142;
const INHG_PER_KPA = 1 / 3.386389;
const PSI_PER_KPA = 1 / 6.894757;

export const TEMPERATURE_UNITS = { C: createUnit('°C', 1, 1), F: createUnit('°F', 1.8, 1, 32) };

export const PRESSURE_UNITS = {
  kPa: createUnit('kPa', 1, 3),
  hPa: createUnit('hPa', 10, 2),
  atm: createUnit('atm', 1 / 101.325, 4),
  inHg: createUnit('inHg', INHG_PER_KPA, 2),
  psia: createUnit('psia', PSI_PER_KPA, 3),
};

export const HUMIDITY_RATIO_UNITS = {
  gPerKg: createUnit('g/kg', 1000, 2),
  grPerLb: createUnit('gr/lb', GRAINS_PER_POUND, 1),
  kgPerKg: createUnit('kg/kg', 1, 5),
  lbPerLb: createUnit('lb/lb', 1, 5),
};

export const AIRFLOW_UNITS = {
  m3h: createUnit('m³/h', 1, 0),
  cfm: createUnit('CFM', 1 / 1.699, 0),
  lps: createUnit('L/s', 1 / 3.6, 0),
};

/** Quantities whose unit follows the choice of SI or I-P. */
export const SYSTEM_UNITS = {
  // I-P enthalpy is zero for dry air at 0 °F.
  enthalpy: { si: createUnit('kJ/kg', 1, 1), ip: createUnit('Btu/lb', 1 / 2.326, 1, 7.68) },
  specificVolume: {
    si: createUnit('m³/kg', 1, 3),
    ip: createUnit('ft³/lb', CUBIC_FEET_PER_M3 / POUNDS_PER_KG, 2),
  },
  absoluteHumidity: {
    si: createUnit('g/m³', 1, 2),
    ip: createUnit('gr/ft³', (GRAINS_PER_POUND * POUNDS_PER_KG) / 1000 / CUBIC_FEET_PER_M3, 2),
  },
  density: {
    si: createUnit('kg/m³', 1, 3),
    ip: createUnit('lb/ft³', POUNDS_PER_KG / CUBIC_FEET_PER_M3, 4),
  },
  load: {
    si: { ...createUnit('kW', 1, 2), significantDigits: 4 },
    ip: { ...createUnit('Btu/h', BTU_PER_HOUR_PER_KW, 0), significantDigits: 4 },
  },
  fanPower: { si: createUnit('kW', 1, 2), ip: createUnit('hp', 1 / 0.7457, 2) },
  waterMassFlow: { si: createUnit('kg/h', 1, 2), ip: createUnit('lb/h', POUNDS_PER_KG, 1) },
  // The SI value is kg/h; a liter of water is taken as 1 kg.
  waterVolumeFlow: { si: createUnit('L/h', 1, 2), ip: createUnit('gal/h', 1 / 3.785412, 2) },
  airMassFlow: { si: createUnit('kg/s', 1, 3), ip: createUnit('lb/min', POUNDS_PER_KG * 60, 1) },
  altitude: { si: createUnit('m', 1, 0), ip: createUnit('ft', FEET_PER_METER, 0) },
  airSpeed: { si: createUnit('m/s', 1, 2), ip: createUnit('fpm', FEET_PER_METER * 60, 0) },
};

/** Quantities with one unit in both systems. */
export const FIXED_UNITS = {
  percentage: createUnit('%', 100, 1),
  wholePercentage: createUnit('%', 100, 0),
  ratio: createUnit('', 1, 2),
  concentration: createUnit('ppm', 1, 0),
  // Growers quote vapor pressure deficit in kPa in every country.
  pressureDeficit: createUnit('kPa', 1, 2),
  metabolicRate: createUnit('met', 1, 1),
  clothing: createUnit('clo', 1, 2),
};

export const KW_PER_TON = 12_000 / BTU_PER_HOUR_PER_KW;

export type Quantity =
  | 'temperature'
  | 'temperatureDifference'
  | 'pressure'
  | 'vaporPressure'
  | 'humidityRatio'
  | 'airflow'
  | keyof typeof SYSTEM_UNITS
  | keyof typeof FIXED_UNITS;

/** Quantities in which users type thousands separators. */
export const GROUPED_QUANTITIES: Quantity[] = ['airflow', 'altitude', 'load', 'concentration'];

export type UnitSystem = 'si' | 'ip';

export type UnitSettings = {
  system: UnitSystem;
  temperature: keyof typeof TEMPERATURE_UNITS;
  pressure: keyof typeof PRESSURE_UNITS;
  humidityRatio: keyof typeof HUMIDITY_RATIO_UNITS;
  airflow: keyof typeof AIRFLOW_UNITS;
};

export const UNIT_PRESETS: Record<UnitSystem, UnitSettings> = {
  si: { system: 'si', temperature: 'C', pressure: 'kPa', humidityRatio: 'gPerKg', airflow: 'm3h' },
  ip: {
    system: 'ip',
    temperature: 'F',
    pressure: 'inHg',
    humidityRatio: 'grPerLb',
    airflow: 'cfm',
  },
};
