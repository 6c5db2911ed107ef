import * as fc from 'fast-check';
import {
  SEA_LEVEL,
  contextArbitrary,
  createAir,
  generateAir,
  generateUniform,
  solvePair,
} from '../../../tests/fixtures/air';
import { createTestFormatter } from '../../../tests/fixtures/environment';
import { COLORS } from '../../constants/theme';
import { UNIT_PRESETS } from '../../constants/units';
import { solveAirState } from '../psychrometrics/solveAirState';
import { getVisibleRegion, traceIsoline } from './curves';
import { createSaturationTable, locateDragPoint, roundPointToInput } from './drag';
import { buildChartGeometry } from './geometry';
import { createProjection, isInsidePlot, projectPoint, unprojectPixel } from './projection';
import { CHART_LAYERS, CHART_LAYOUTS, EMPTY_CHART_CONTENT } from './types';
import { fitView, transformView } from './view';

const SIZE = { width: 340, height: 500 };
const FORMATTERS = [
  createTestFormatter(),
  createTestFormatter('en-US', UNIT_PRESETS.ip),
  createTestFormatter('de-DE', { ...UNIT_PRESETS.si, humidityRatio: 'kgPerKg' }),
  createTestFormatter('zh-CN'),
  createTestFormatter('th-TH'),
];

const layoutArbitrary = fc.constantFrom(...CHART_LAYOUTS);
const pixelArbitrary = fc.record({
  x: generateUniform(0, SIZE.width),
  y: generateUniform(0, SIZE.height),
});

/** Any layout, fitted to any state, then zoomed and panned. */
const projectionArbitrary = fc
  .tuple(layoutArbitrary, generateAir(-20, 90), generateUniform(0.3, 12), pixelArbitrary)
  .map(([layout, air, scale, { x, y }]) => {
    const fitted = createProjection(layout, fitView([air], layout, SEA_LEVEL), SIZE);
    return createProjection(
      layout,
      transformView(fitted, { scale, x: x * (1 - scale), y: y * (1 - scale) }),
      SIZE,
    );
  });

function buildGeometry({ view, isMollier }, overrides) {
  const layout = isMollier ? 'mollier' : 'psychrometric';
  const spec = {
    size: { width: 390, height: 560 },
    layout,
    view,
    context: SEA_LEVEL,
    formatter: FORMATTERS[0],
    colors: COLORS.light,
    content: EMPTY_CHART_CONTENT,
    layers: CHART_LAYERS,
    isCompact: false,
  };
  return buildChartGeometry({ ...spec, ...overrides });
}

const createMarkers = (points) =>
  points.map((point, index) => ({ id: String(index), text: String(index + 1), point }));

test('pixel → state → pixel is the identity in both layouts', () => {
  fc.assert(
    fc.property(projectionArbitrary, pixelArbitrary, (projection, pixel) => {
      expect(projectPoint(unprojectPixel(pixel, projection), projection)).toEqual({
        x: expect.closeTo(pixel.x, 6),
        y: expect.closeTo(pixel.y, 6),
      });
    }),
  );
});

test('the Mollier ordinate is (h − 2501·W) / 1.006', () => {
  const air = createAir({ tdb: 40, rh: 0.6 });
  const projection = createProjection(
    'mollier',
    { temperatureMin: 0, temperatureMax: 100, wMin: 0, wMax: 0.1 },
    { width: 100, height: 100 },
  );
  expect(100 - projectPoint(air, projection).y).toBeCloseTo((air.h - 2501 * air.w) / 1.006, 9);
});

test('no label overlaps another label or a marker', () => {
  fc.assert(
    fc.property(
      projectionArbitrary,
      fc.constantFrom(...FORMATTERS),
      fc.array(pixelArbitrary, { maxLength: 25 }),
      (projection, formatter, pixels) => {
        const points = pixels.map((pixel) => unprojectPixel(pixel, projection));
        const arrows = points
          .slice(1, 4)
          .map((to) => ({ from: points[0], to, tone: 'cooling', text: 'SHR 0.71' }));
        const { labelBoxes } = buildGeometry(projection, {
          formatter,
          content: { markers: createMarkers(points), arrows, zones: [] },
        });
        const overlaps = labelBoxes.flatMap((first, index) =>
          labelBoxes
            .slice(index + 1)
            .filter(
              (second) =>
                Math.min(first.x + first.width, second.x + second.width) -
                  Math.max(first.x, second.x) >
                  1e-6 &&
                Math.min(first.y + first.height, second.y + second.height) -
                  Math.max(first.y, second.y) >
                  1e-6,
            ),
        );
        expect(overlaps).toEqual([]);
      },
    ),
    { numRuns: 100 },
  );
});

test('every coordinate is finite at any zoom and pressure', () => {
  fc.assert(
    fc.property(projectionArbitrary, contextArbitrary, (projection, context) => {
      const { plotShapes, axisShapes } = buildGeometry(projection, { context });
      expect(JSON.stringify([plotShapes, axisShapes])).not.toMatch(/NaN|Infinity|null/);
    }),
  );
});

test.each([
  ['h', 50],
  ['twb', 18],
  ['twb', -5],
  ['v', 0.86],
])('the line %s = %d holds that value from saturation to dry air', (key, value) => {
  const projection = createProjection(
    'psychrometric',
    { temperatureMin: -20, temperatureMax: 60, wMin: 0, wMax: 0.03 },
    SIZE,
  );
  const states = traceIsoline(key, value, getVisibleRegion(projection, SEA_LEVEL)).map(
    ({ tdb, w }) => createAir({ tdb, w: Math.max(0, w) }),
  );
  expect([states[0].rh, states.at(-1).rh]).toEqual([expect.closeTo(1, 5), expect.closeTo(0, 5)]);
  for (const air of states) expect(air[key]).toBeCloseTo(value, 4);
});

test('coinciding markers all show their number', () => {
  const air = createAir({ tdb: 25, rh: 0.5 });
  const content = { ...EMPTY_CHART_CONTENT, markers: createMarkers(Array(12).fill(air)) };
  const { markers } = buildGeometry(
    { view: fitView([air], 'psychrometric', SEA_LEVEL) },
    { content, currentPoint: air },
  );
  expect(markers.filter(({ badge }) => badge)).toHaveLength(12);
});

test('fitting brings any state into view, at 50 kPa too', () => {
  fc.assert(
    fc.property(
      layoutArbitrary,
      generateUniform(-20, 90),
      generateUniform(0, 1),
      fc.constantFrom(50, 101.325),
      (layout, tdb, rh, pressureKPa) => {
        const context = { ...SEA_LEVEL, pressureKPa };
        const { ok, properties } = solvePair('tdb', tdb, 'rh', rh, context);
        fc.pre(ok);
        expect(
          isInsidePlot(
            projectPoint(
              properties,
              createProjection(layout, fitView([properties], layout, context), SIZE),
            ),
            SIZE,
          ),
        ).toBe(true);
      },
    ),
    { numRuns: 1000 },
  );
});

test('a drag to any pixel releases a valid state', () => {
  fc.assert(
    fc.property(
      projectionArbitrary,
      pixelArbitrary,
      contextArbitrary,
      fc.constantFrom(...FORMATTERS),
      (projection, pixel, context, { units }) => {
        const point = locateDragPoint(pixel, projection, createSaturationTable(context));
        fc.pre(point !== null);
        expect(solveAirState(roundPointToInput(point, units, context), context).ok).toBe(true);
      },
    ),
  );
});
