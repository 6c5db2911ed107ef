import {
  SEA_LEVEL,
  createAir,
  expectWithin,
  expectWithinPercent,
} from '../../../tests/fixtures/air';
import {
  SATURATED_AIR,
  SATURATION_PRESSURES,
  STANDARD_ATMOSPHERE,
} from '../../../tests/fixtures/publishedTables';
import { getAltitudeAtPressure, getPressureAtAltitude } from './equations';
import { METHODS } from './methods';
import { deriveSecondaryProperties } from './properties';

test.each(STANDARD_ATMOSPHERE)('pressure at %d m is %d kPa', (altitude, expected) => {
  // The table prints three decimals.
  expectWithin(getPressureAtAltitude(altitude), expected, 0.001);
});

test.each(STANDARD_ATMOSPHERE)('altitude is %d m at %d kPa', (expected, pressure) => {
  // 0.001 kPa is up to 0.15 m.
  expectWithin(getAltitudeAtPressure(pressure), expected, 0.15);
});

test.each(SATURATION_PRESSURES)(
  'saturation pressure at %d °C is %d Pa',
  (temperature, expected) => {
    // The Handbook states that its equations match its table within 300 ppm.
    expectWithinPercent(METHODS.ashrae.getSaturationPressure(temperature) * 1000, expected, 0.03);
  },
);

test.each(SATURATED_AIR)('saturated air at %d °C has a humidity ratio of %d', (tdb, expected) => {
  // The table is for real gas; the ideal-gas value is up to 0.7 % lower to 50 °C, 1.4 % above.
  expectWithinPercent(createAir({ tdb, rh: 1 }).w, expected, tdb <= 50 ? 0.7 : 1.4);
});

test.each(SATURATED_AIR)(
  'saturated air at %d °C has the tabulated enthalpy',
  (tdb, _w, expected) => {
    // Real gas again, plus 0.05 kJ/kg because enthalpy passes through zero.
    expectWithin(createAir({ tdb, rh: 1 }).h, expected, 0.05 + Math.abs(expected) * 0.01);
  },
);

test('40 °C dry bulb and 20 °C wet bulb reproduce Handbook example 1', () => {
  // The Handbook reads these from its chart; each tolerance is one unit of the last digit.
  const air = createAir({ tdb: 40, twb: 20 });
  expectWithin(air.w, 0.0065, 0.0001);
  expectWithin(air.tdp, 7, 1);
  expectWithin(air.rh, 0.14, 0.01);
  expectWithin(air.h, 56.7, 0.1);
  expectWithin(air.v, 0.896, 0.001);
});

test('25 °C and 50 % at 82.5 kPa have a humidity ratio of 0.01218', () => {
  // pythermalcomfort, pull request 397; five decimals printed.
  expectWithin(
    createAir({ tdb: 25, rh: 0.5 }, { ...SEA_LEVEL, pressureKPa: 82.5 }).w,
    0.01218,
    0.000005,
  );
});

test('dry air at 20 °C has the density of standard air', () => {
  expectWithin(
    deriveSecondaryProperties(createAir({ tdb: 20, rh: 0 }), SEA_LEVEL).density,
    1.204,
    0.0005,
  );
});
