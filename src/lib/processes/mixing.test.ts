import * as fc from 'fast-check';
import {
  SEA_LEVEL,
  createAir,
  expectWithin,
  expectWithinPercent,
  generateAir,
  generateUniform,
} from '../../../tests/fixtures/air';
import { getOutdoorMassFraction, mixAir } from './mixing';

function mixAirflows(first, firstAirflow, second, secondAirflow, context = SEA_LEVEL) {
  const [firstAir, secondAir] = [createAir(first, context), createAir(second, context)];
  return mixAir(
    firstAir,
    secondAir,
    getOutdoorMassFraction(firstAir, firstAirflow, secondAir, secondAirflow),
    context,
  ).air;
}

function checkMixtures(assertMixture) {
  fc.assert(
    fc.property(
      generateAir(-20, 90),
      generateAir(-20, 90),
      generateUniform(0, 1),
      (first, second, fraction) => {
        assertMixture(
          mixAir(first, second, fraction, SEA_LEVEL),
          (key) => fraction * first[key] + (1 - fraction) * second[key],
        );
      },
    ),
    { numRuns: 1000 },
  );
}

test('Handbook example 4', () => {
  // Read from a chart, to the nearest 0.5 K.
  const air = mixAirflows({ tdb: 4, twb: 2 }, 2, { tdb: 25, rh: 0.5 }, 6.25);
  expectWithin(air.tdb, 19.5, 0.25);
  expectWithin(air.twb, 14.5, 0.25);
});

test('equal airflows at 1 bar', () => {
  // A textbook answer quoted on Physics Forums, from tabulated saturation pressures.
  expectWithinPercent(
    mixAirflows({ tdb: 5, rh: 0.9 }, 20, { tdb: 25, rh: 0.5 }, 20, {
      ...SEA_LEVEL,
      pressureKPa: 100,
    }).w,
    0.00736,
    0.5,
  );
});

test('a mix beyond saturation is saturated air plus condensed water', () => {
  const { air, condensedRatio } = mixAir(
    createAir({ tdb: -20, rh: 0.9 }),
    createAir({ tdb: 24, rh: 0.6 }),
    0.5,
    SEA_LEVEL,
  );
  expect(air.rh).toBe(1);
  expectWithin(air.tdb, 4.15, 0.005);
  expectWithin(condensedRatio, 0.00079, 0.000005);
});

test.each([-20, 90])('air at the limit of %d °C mixes with itself', (tdb) => {
  const air = createAir({ tdb, rh: 0.7 });
  expect(mixAir(air, air, 0.3, SEA_LEVEL).air.tdb).toBeCloseTo(tdb, 9);
});

test('mixing conserves water', () => {
  checkMixtures(({ air, condensedRatio }, getMean) =>
    expect(air.w + condensedRatio).toBeCloseTo(getMean('w'), 9),
  );
});

test('mixing conserves enthalpy', () => {
  checkMixtures(({ air, condensedRatio }, getMean) =>
    expect(air.h + condensedRatio * 4.186 * air.tdb).toBeCloseTo(getMean('h'), 3),
  );
});
