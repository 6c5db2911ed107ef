import { DRY_BULB_RANGE, PRESSURE_RANGE, type Range } from './limits';
import type { Quantity } from './units';

/** The unit and the SI range of a numeric input. Forms and storage schemas both read it. */
export type FieldSpec = Range & { quantity: Quantity };

export const FIELDS = {
  pressure: { quantity: 'pressure', ...PRESSURE_RANGE },
  // The whole meters whose standard pressure lies inside PRESSURE_RANGE.
  altitude: { quantity: 'altitude', minimum: -698, maximum: 5574 },
  airflow: { quantity: 'airflow', minimum: 1, maximum: 2_000_000 },
  fraction: { quantity: 'percentage', minimum: 0, maximum: 1 },
  dryBulb: { quantity: 'temperature', ...DRY_BULB_RANGE },
  sensorTemperature: { quantity: 'temperature', minimum: -60, maximum: 90 },
  temperatureAccuracy: { quantity: 'temperatureDifference', minimum: 0.01, maximum: 5 },
  concentration: { quantity: 'concentration', minimum: 200, maximum: 10_000 },
  concentrationAccuracy: { quantity: 'concentration', minimum: 1, maximum: 500 },
  ratedCapacity: { quantity: 'load', minimum: 0.1, maximum: 50_000 },
  duty: { quantity: 'load', minimum: 0, maximum: 50_000 },
  gain: { quantity: 'load', minimum: -50_000, maximum: 50_000 },
  fanPower: { quantity: 'fanPower', minimum: 0, maximum: 2000 },
  bypassFactor: { quantity: 'ratio', minimum: 0, maximum: 0.9 },
  humidityRatio: { quantity: 'humidityRatio', minimum: 0, maximum: 0.2 },
  airSpeed: { quantity: 'airSpeed', minimum: 0, maximum: 5 },
  metabolicRate: { quantity: 'metabolicRate', minimum: 0.5, maximum: 10 },
  clothing: { quantity: 'clothing', minimum: 0, maximum: 5 },
} as const satisfies Record<string, FieldSpec>;
