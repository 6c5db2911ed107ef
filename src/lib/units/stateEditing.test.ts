import { createAir } from '../../../tests/fixtures/air';
import { changeInputKey, promoteToInput } from './stateEditing';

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
