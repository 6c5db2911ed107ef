import * as fc from 'fast-check';
import {
  SEA_LEVEL,
  contextArbitrary,
  convertFahrenheit,
  createAir,
  expectWithin,
  expectWithinPercent,
  generateUniform,
  solvePair,
} from '../../../tests/fixtures/air';
import { convertHumidityConvention } from './freezing';
import { getPartnerKeys } from './pairs';
import { PARAM_KEYS } from './types';

const ORDERED_PAIRS = PARAM_KEYS.flatMap((first) =>
  getPartnerKeys(first).map((second) => [first, second]),
);
const MAGNUS = { ...SEA_LEVEL, method: 'magnus' };
const tdbArbitrary = generateUniform(-20, 90);

describe('pairs', () => {
  test('27 pairs are valid, in either order', () => {
    expect(ORDERED_PAIRS).toHaveLength(54);
  });

  test.each(ORDERED_PAIRS)(
    '%s + %s returns the state that the values came from',
    (firstKey, secondKey) => {
      fc.assert(
        fc.property(
          tdbArbitrary,
          generateUniform(0.005, 1),
          contextArbitrary,
          (tdb, rh, context) => {
            const source = solvePair('tdb', tdb, 'rh', rh, context);
            fc.pre(source.ok && Math.abs(source.properties.twb) > 0.01);
            const expected = source.properties;
            const actual = createAir(
              { [firstKey]: expected[firstKey], [secondKey]: expected[secondKey] },
              context,
            );
            expectWithin(actual.tdb, expected.tdb, 1e-4);
            expectWithinPercent(actual.w, expected.w, 0.01);
          },
        ),
        { numRuns: 60 },
      );
    },
  );

  test.each(ORDERED_PAIRS)('%s + %s returns both input values unchanged', (firstKey, secondKey) => {
    const air = createAir({ tdb: 31.7, rh: 0.43 });
    const readings = { [firstKey]: air[firstKey], [secondKey]: air[secondKey] };
    expect(createAir(readings)).toMatchObject(readings);
  });

  test('arbitrary input gives an error or finite values', () => {
    const valueArbitrary = fc.oneof(
      fc.double(),
      generateUniform(-120, 200),
      generateUniform(0, 1.2),
    );
    const keyArbitrary = fc.constantFrom(...PARAM_KEYS);
    const anyContext = fc.oneof(
      contextArbitrary,
      fc.record({ pressureKPa: fc.double(), method: fc.constant('ashrae') }),
    );
    fc.assert(
      fc.property(
        keyArbitrary,
        valueArbitrary,
        keyArbitrary,
        valueArbitrary,
        anyContext,
        (...parameters) => {
          const result = solvePair(...parameters);
          const values = result.ok ? Object.values(result.properties) : [result.error.limit];
          expect(values.filter((value) => value !== null && !Number.isFinite(value))).toEqual([]);
        },
      ),
      { numRuns: 10_000 },
    );
  });
});

describe('boundary states', () => {
  test('the ice-bulb equation applies below 0 °C', () => {
    expectWithin(
      createAir({ tdb: 10, w: 0.0001 }, { ...SEA_LEVEL, pressureKPa: 80 }).twb,
      -1.552,
      0.001,
    );
  });

  test('40 °F dry bulb and 30 °F wet bulb have a frost point of 12.2 °F', () => {
    const air = createAir({ tdb: convertFahrenheit(40), twb: convertFahrenheit(30) });
    expectWithin(air.tdp, convertFahrenheit(12.2), 0.03);
  });

  test('wet bulb may be below the dry-bulb minimum', () => {
    expect(createAir({ tdb: -20, rh: 0.5 }).twb).toBeLessThan(-20);
  });

  test.each(['tdb', 'twb', 'h', 'v'])('dry air given with %s has no dew point', (key) => {
    const dryAir = createAir({ tdb: 25, rh: 0 });
    expect(createAir({ [key]: dryAir[key], rh: 0 }).tdp).toBeNull();
  });

  test('a frost point below −100 °C is null', () => {
    expect(createAir({ tdb: 20, w: 1e-10 }).tdp).toBeNull();
  });

  test.each(getPartnerKeys('rh'))(
    'saturated air given with %s has three equal temperatures',
    (key) => {
      for (const tdb of [-20, -3, 0, 12.35, 90]) {
        const air = createAir({ [key]: createAir({ tdb, rh: 1 })[key], rh: 1 });
        for (const temperature of [air.tdb, air.twb, air.tdp]) expectWithin(temperature, tdb, 1e-6);
      }
    },
  );

  test('wet bulb is 77.14 °C at 90 °C, 60 % and 50 kPa, where water boils', () => {
    expectWithin(
      createAir({ tdb: 90, rh: 0.6 }, { ...SEA_LEVEL, pressureKPa: 50 }).twb,
      77.14,
      0.005,
    );
  });

  test('a computed wet bulb takes the water root where both branches have one', () => {
    const iceBulbAir = createAir({ tdb: 8, twb: -0.1 });
    expect(createAir({ tdb: 8, w: iceBulbAir.w }).twb).toBeGreaterThan(0);
  });
});

describe('errors', () => {
  test.each([
    [['tdb', 95, 'rh', 0.5], { code: 'aboveMaximum', parameter: 'tdb', limit: 90 }],
    [['tdb', -21, 'rh', 0.5], { code: 'belowMinimum', parameter: 'tdb', limit: -20 }],
    [['tdb', 25, 'rh', 1.01], { code: 'aboveMaximum', parameter: 'rh', limit: 1 }],
    [['tdb', 25, 'w', -0.001], { code: 'belowMinimum', parameter: 'w', limit: 0 }],
    [['tdb', 15, 'tdp', 20], { code: 'aboveDryBulb', parameter: 'tdp', limit: 15 }],
    [['twb', 20, 'tdb', 15], { code: 'aboveDryBulb', parameter: 'twb', limit: 15 }],
    [['twb', 15, 'tdp', 20], { code: 'aboveWetBulb', parameter: 'tdp', limit: 15 }],
    [['tdb', 25, 'w', 0.03], { code: 'aboveSaturation', limit: expect.closeTo(0.0201, 4) }],
    [['tdb', 25, 'h', 10], { code: 'belowDryAir', limit: expect.closeTo(25.15, 2) }],
    [['w', 0.03, 'h', 90], { code: 'supersaturated' }],
    [['rh', 0.01, 'tdp', 40], { code: 'dryBulbOutOfRange', limit: 90 }],
    [['rh', 0, 'w', 0.01], { code: 'noSolution' }],
    [['rh', 0, 'w', 0], { code: 'indeterminate' }],
    [['h', 9.44, 'twb', 0], { code: 'indeterminate' }],
    [['w', 0.01, 'tdp', 14], { code: 'invalidPair' }],
    [['tdb', NaN, 'rh', 0.5], { code: 'notFinite', parameter: 'tdb' }],
    [['tdb', 85, 'rh', 1, { ...SEA_LEVEL, pressureKPa: 50 }], { code: 'vaporPressureTooHigh' }],
    [['tdb', 90, 'twb', 85, { ...SEA_LEVEL, pressureKPa: 50 }], { code: 'vaporPressureTooHigh' }],
    [
      ['tdb', 25, 'rh', 0.5, { ...SEA_LEVEL, pressureKPa: 1013 }],
      { code: 'aboveMaximum', parameter: 'pressure', limit: 110 },
    ],
  ])('%j gives %j', (parameters, expectedError) => {
    expect(solvePair(...parameters).error).toMatchObject(expectedError);
  });
});

describe('magnus method', () => {
  test('humidity ratio follows the Magnus formula', () => {
    const vaporPressure = 0.5 * 0.61094 * Math.exp((17.625 * 25) / (25 + 243.04));
    expect(createAir({ tdb: 25, rh: 0.5 }, MAGNUS).w).toBeCloseTo(
      (0.621945 * vaporPressure) / (101.325 - vaporPressure),
      12,
    );
  });

  test('wet bulb uses the water equation below 0 °C', () => {
    // EnergyPlus without the ice equation gives −0.883 °C; it takes saturation over ice, hence 0.05 K.
    expectWithin(
      createAir({ tdb: 10, w: 0.0001 }, { ...MAGNUS, pressureKPa: 80 }).twb,
      -0.883,
      0.05,
    );
  });

  test('saturation over water at −20 °C is 21 % above saturation over ice', () => {
    expectWithin(
      convertHumidityConvention(createAir({ tdb: -20, rh: 1 }, MAGNUS), 'magnus'),
      1.215,
      0.005,
    );
  });
});
