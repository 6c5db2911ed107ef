import { SEA_LEVEL, createAir, expectWithin } from '../../../tests/fixtures/air';
import { createStateInput } from './solveAirState';
import { estimateDryBulbError } from './uncertainty';

describe('estimateDryBulbError', () => {
  const air = createAir({ tdb: 25, rh: 0.5 });

  test.each([
    ['twb', 'h', [0.05, 0.05], 6.7],
    ['ah', 'tdp', [0.005, 0.05], 1.1],
    ['tdb', 'rh', [0.05, 0.0005], 0],
  ])(
    '%s + %s with input errors %j is uncertain by %d K',
    (firstKey, secondKey, inputErrors, expected) => {
      const input = createStateInput(firstKey, air[firstKey], secondKey, air[secondKey]);
      expectWithin(estimateDryBulbError(input, inputErrors, SEA_LEVEL), expected, 0.05);
    },
  );
});
