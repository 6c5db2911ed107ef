import { polygonContains } from 'd3-polygon';
import * as fc from 'fast-check';
import {
  SEA_LEVEL,
  contextArbitrary,
  createAir,
  expectWithin,
  generateUniform,
} from '../../../tests/fixtures/air';
import { DATA_CENTER_CLASS_NAMES } from '../../constants/standards';
import { getPressureAtAltitude } from '../psychrometrics/equations';
import { checkComfort, traceComfortZone } from './comfort';
import { getDataCenterEnvelope, isInsideEnvelope, measureMargins, traceEnvelope } from './envelope';
import { getMoldTemperature, getVaporPressureDeficit } from './moisture';
import { calculatePmv, calculatePpd } from './pmv';

// ISO 7730 table D.1, as quoted in public test suites with a tolerance of 0.02.
describe.each([
  [22, 22, 0.1, 0.6, 1.2, 0.5, -0.75, 17],
  [27, 27, 0.1, 0.6, 1.2, 0.5, 0.77, 17],
  [27, 27, 0.3, 0.6, 1.2, 0.5, 0.44, 9],
  [23.5, 25.5, 0.1, 0.6, 1.2, 0.5, -0.01, 5],
  [19, 19, 0.1, 0.4, 1.2, 1, -0.6, 13],
  [27, 27, 0.1, 0.6, 1.6, 0.5, 1.17, 34],
])(
  'air %d °C, radiant %d °C, %d m/s, RH %d, %d met, %d clo',
  (tdb, meanRadiantTemperature, relativeAirSpeed, rh, met, clo, pmv, ppd) => {
    test(`PMV is ${pmv}`, () => {
      expectWithin(
        calculatePmv({ tdb, meanRadiantTemperature, relativeAirSpeed, rh, met, clo }),
        pmv,
        0.02,
      );
    });

    test(`PPD is ${ppd} %`, () => {
      expectWithin(100 * calculatePpd(pmv), ppd, 0.55);
    });
  },
);

test('mold can grow below 12.6 °C in a room at 20 °C and 50 %', () => {
  expectWithin(getMoldTemperature(createAir({ tdb: 20, rh: 0.5 }), SEA_LEVEL), 12.6, 0.05);
});

test.each([
  [26, 1.177],
  [24, 0.799],
])(
  'a leaf at %d °C in air at 26 °C and 65 percent has a deficit of %d kPa',
  (leafTemperature, expected) => {
    expectWithin(
      getVaporPressureDeficit(createAir({ tdb: 26, rh: 0.65 }), leafTemperature, SEA_LEVEL),
      expected,
      0.0005,
    );
  },
);

test.each([
  ['A1', 29],
  ['A4', 37.8],
  ['recommended', 27],
])('the maximum dry bulb of %s at 1800 m is %d °C', (className, expected) => {
  expect(getDataCenterEnvelope(className, getPressureAtAltitude(1800)).tdb.maximum).toBeCloseTo(
    expected,
    6,
  );
});

test('a state on a bound is inside', () => {
  expect(
    isInsideEnvelope(
      createAir({ tdb: 27, tdp: 15 }),
      getDataCenterEnvelope('recommended', 101.325),
    ),
  ).toBe(true);
});

test('dry air violates a minimum dew point', () => {
  expect(
    measureMargins(createAir({ tdb: 22, rh: 0 }), getDataCenterEnvelope('recommended', 101.325))[0],
  ).toMatchObject({ key: 'tdp', side: 'minimum' });
});

describe('a point inside a drawn zone gets the verdict "inside"', () => {
  /** Points between a vertex, its neighbor and another vertex; most lie close to an edge. */
  function listInnerPoints(outline, position, otherPosition) {
    const polygon = outline.map(({ tdb, w }) => [tdb, w]);
    const index = Math.floor(position * (outline.length - 1));
    const [first, second, other] = [
      polygon[index],
      polygon[(index + 1) % outline.length],
      polygon[Math.floor(otherPosition * (outline.length - 1))],
    ];
    return [1e-6, 1e-3, 0.3]
      .map((depth) =>
        [0, 1].map(
          (axis) => ((1 - depth) * (first[axis] + second[axis])) / 2 + depth * other[axis],
        ),
      )
      .filter((point) => polygonContains(polygon, point))
      .map(([tdb, w]) => ({ tdb, w }));
  }

  const position = generateUniform(0, 1);
  const generateBounds = (minimum, maximum) =>
    fc
      .tuple(
        generateUniform(minimum, maximum),
        generateUniform(minimum, maximum),
        fc.boolean(),
        fc.boolean(),
      )
      .map(([first, second, hasMinimum, hasMaximum]) => ({
        minimum: hasMinimum ? Math.min(first, second) : null,
        maximum: hasMaximum ? Math.max(first, second) : null,
      }));
  const envelopeArbitrary = fc.oneof(
    fc.record({
      tdb: generateBounds(-20, 90),
      rh: generateBounds(0, 1),
      tdp: generateBounds(-30, 40),
    }),
    fc
      .constantFrom(...DATA_CENTER_CLASS_NAMES)
      .map((className) => getDataCenterEnvelope(className, 84)),
  );

  test('for an envelope', () => {
    fc.assert(
      fc.property(
        envelopeArbitrary,
        contextArbitrary,
        position,
        position,
        (envelope, context, ...positions) => {
          const outline = traceEnvelope(envelope, context);
          fc.pre(outline.length > 2);
          for (const point of listInnerPoints(outline, ...positions))
            expect(isInsideEnvelope(createAir(point, context), envelope)).toBe(true);
        },
      ),
      { numRuns: 500 },
    );
  });

  test('for comfort', () => {
    const occupancyArbitrary = fc.record({
      clo: generateUniform(0, 2),
      met: generateUniform(0.8, 3),
      airSpeed: generateUniform(0, 0.8),
      radiantTemperature: fc.option(generateUniform(10, 40), { freq: 2 }),
    });
    fc.assert(
      fc.property(
        occupancyArbitrary,
        contextArbitrary,
        position,
        position,
        (occupancy, context, ...positions) => {
          const outline = traceComfortZone(occupancy, context);
          fc.pre(outline.length > 2);
          for (const point of listInnerPoints(outline, ...positions))
            expect(checkComfort(createAir(point, context), occupancy, context).status).toBe(
              'inside',
            );
        },
      ),
    );
  });
});
