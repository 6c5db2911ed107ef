import { SEA_LEVEL, createAir, expectWithin } from '../../../tests/fixtures/air';
import { createTestFormatter } from '../../../tests/fixtures/environment';
import { getPartnerKeys } from '../psychrometrics/pairs';
import { METHOD_NAMES, PARAM_KEYS } from '../psychrometrics/types';
import { buildWorkedSteps } from './workedSteps';

const formatter = createTestFormatter();
const PAIRS = PARAM_KEYS.flatMap((first) =>
  getPartnerKeys(first)
    .filter((second) => second > first)
    .map((second) => [first, second]),
);

/** Evaluates a printed line as a student with a calculator would. */
function evaluateText(text) {
  const source = text
    .replace(/^= /, '')
    .replace(/−/g, '-')
    .replace(/·/g, '*')
    .replace(/[²³⁴]/g, (power) => `**${'²³⁴'.indexOf(power) + 2}`)
    .replace(/ln ([\d.]+)/g, 'Math.log($1)')
    .replace(/exp/g, 'Math.exp');
  return new Function(`return ${source}`)();
}

describe.each(METHOD_NAMES)('%s', (method) => {
  test.each([
    [31, 0.4],
    [-8, 0.7],
  ])('at %d °C, every substitution of every pair evaluates to its printed result', (tdb, rh) => {
    const context = { pressureKPa: 92, method };
    const air = createAir({ tdb, rh }, context);
    const lines = PAIRS.flatMap((pair) => buildWorkedSteps(pair, air, context, formatter)).flatMap(
      (step) => step.lines,
    );
    for (const { substitution, result } of lines.filter((line) => line.substitution)) {
      const expected = parseFloat(result.split('= ')[1].replace('−', '-'));
      // The printed operands are rounded to about five digits.
      expectWithin(evaluateText(substitution), expected, Math.abs(expected) * 5e-4);
    }
  });
});

test.each([
  ['ashrae', ['Dew point', 'Wet bulb']],
  ['magnus', ['Wet bulb']],
])('with %s, dry bulb + RH iterates only for %j', (method, expected) => {
  const context = { ...SEA_LEVEL, method };
  const steps = buildWorkedSteps(
    ['tdb', 'rh'],
    createAir({ tdb: 25, rh: 0.5 }, context),
    context,
    formatter,
  );
  expect(steps.filter(({ isIterated }) => isIterated).map(({ title }) => title)).toEqual(expected);
});

test('dry air gets a note instead of a dew point', () => {
  const steps = buildWorkedSteps(
    ['tdb', 'rh'],
    createAir({ tdb: 25, rh: 0 }),
    SEA_LEVEL,
    formatter,
  );
  expect(steps.find(({ title }) => title === 'Dew point')).toMatchObject({
    lines: [],
    note: 'Air this dry has no dew point.',
  });
});
