import {
  AIRFLOW_UNITS,
  FIXED_UNITS,
  HUMIDITY_RATIO_UNITS,
  PRESSURE_UNITS,
  SYSTEM_UNITS,
  TEMPERATURE_UNITS,
  type Quantity,
  type Unit,
  type UnitSettings,
} from '../../constants/units';
import type { ParamKey } from '../psychrometrics/types';

export const PARAM_QUANTITIES: Record<ParamKey | 'pressure', Quantity> = {
  tdb: 'temperature',
  rh: 'percentage',
  twb: 'temperature',
  tdp: 'temperature',
  w: 'humidityRatio',
  ah: 'absoluteHumidity',
  h: 'enthalpy',
  v: 'specificVolume',
  pressure: 'pressure',
};

export function resolveUnits(settings: UnitSettings): Record<Quantity, Unit> {
  const temperature = TEMPERATURE_UNITS[settings.temperature];
  const pressure = PRESSURE_UNITS[settings.pressure];
  const systemUnits = Object.fromEntries(
    Object.entries(SYSTEM_UNITS).map(([quantity, units]) => [quantity, units[settings.system]]),
  ) as Record<keyof typeof SYSTEM_UNITS, Unit>;
  return {
    ...FIXED_UNITS,
    ...systemUnits,
    temperature,
    temperatureDifference: {
      ...temperature,
      offset: 0,
      symbol: settings.temperature === 'C' ? 'K' : '°F',
    },
    pressure,
    // Vapor pressure is about a fiftieth of total pressure and needs at least three decimals.
    vaporPressure: { ...pressure, decimals: Math.max(pressure.decimals, 3) },
    humidityRatio: HUMIDITY_RATIO_UNITS[settings.humidityRatio],
    airflow: AIRFLOW_UNITS[settings.airflow],
  };
}

export function convertFromSi(value: number, unit: Unit): number {
  return value * unit.scale + unit.offset;
}

/** Rounds to 12 digits, so that a limit typed in another unit (194 °F) equals the limit (90 °C). */
export function convertToSi(value: number, unit: Unit): number {
  return Number(((value - unit.offset) / unit.scale).toPrecision(12));
}

/** The SI size of the last displayed digit. */
export function getResolution(unit: Unit): number {
  return 10 ** -unit.decimals / unit.scale;
}

/** The SI value that displays exactly, nearest to `value` in the direction of `round`. */
export function roundToResolution(
  value: number,
  unit: Unit,
  round: (steps: number) => number = Math.round,
): number {
  const stepsPerUnit = 10 ** unit.decimals;
  const steps = Number((convertFromSi(value, unit) * stepsPerUnit).toPrecision(12));
  return convertToSi(round(steps) / stepsPerUnit, unit);
}
