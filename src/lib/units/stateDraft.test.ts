import { SEA_LEVEL, createAir } from '../../../tests/fixtures/air';
import { createTestFormatter } from '../../../tests/fixtures/environment';
import { UNIT_PRESETS } from '../../constants/units';
import { changeInputKey, evaluateStateDraft, promoteToInput } from './stateDraft';

const air = createAir({ tdb: 25, rh: 0.5 });
const createDraft = (first, second) => ({
  inputPair: [first, second],
  inputValues: [air[first], air[second]],
});

test('choosing the other input’s property swaps the inputs', () => {
  expect(changeInputKey(createDraft('tdb', 'rh'), 0, 'rh', air)).toEqual(createDraft('rh', 'tdb'));
});

test('choosing a property that conflicts with the other input replaces that with dry bulb', () => {
  expect(changeInputKey(createDraft('rh', 'tdp'), 0, 'w', air)).toEqual(createDraft('w', 'tdb'));
});

test('a promoted result keeps dry bulb as the other input', () => {
  expect(promoteToInput(createDraft('rh', 'tdb'), 'h', air)).toEqual(createDraft('h', 'tdb'));
});

test('an error names its limit in the user’s unit', () => {
  const draft = { inputPair: ['tdb', 'rh'], inputValues: [95, ''] };
  const { error } = evaluateStateDraft(
    draft,
    SEA_LEVEL,
    createTestFormatter('en-US', UNIT_PRESETS.ip),
  );
  expect(error).toEqual({ message: 'Dry bulb can’t be above 194.0\u00A0°F.', indexes: [0] });
});

test('a saturation limit is rounded down, so that typing it is valid', () => {
  // Saturated air at 20 °C holds 14.695 g/kg by the ideal-gas equations.
  const draft = { inputPair: ['tdb', 'w'], inputValues: [20, 0.02] };
  expect(evaluateStateDraft(draft, SEA_LEVEL, createTestFormatter()).error.message).toContain(
    '14.69',
  );
});
