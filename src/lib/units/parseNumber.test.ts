import * as fc from 'fast-check';
import { isUnfinishedNumber, parseNumber, toggleSign } from './parseNumber';

test.each([
  ['3,6', 3.6],
  ['3.6', 3.6],
  [' 3.6 ', 3.6],
  ['３．６', 3.6],
  ['３。６', 3.6],
  ['๓.๖', 3.6],
  ['−5', -5],
  ['－５', -5],
  ['- 5', -5],
  ['+5', 5],
  ['.5', 0.5],
  ['5,', 5],
  ['-0', 0],
  ['101.325', 101.325],
  ['0,858', 0.858],
])('"%s" is %d', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test.each([
  '12abc',
  '1.2.3',
  '1e5',
  '1,2.3',
  '0x10',
  'Infinity',
  '--5',
  '5-',
  '1 2',
  '2²',
  '①',
  '',
  '9'.repeat(25),
])('"%s" is not a number', (text) => {
  expect(parseNumber(text)).toBeNull();
});

test.each([
  ['1,200', ',', 1200],
  ['1.200', '.', 1200],
  ['1,200,000.5', ',', 1200000.5],
  ['1.200,5', '.', 1200.5],
  ['1 200', ',', 1200],
  ['1’200', '’', 1200],
  ['1,2', ',', 1.2],
  ['1,2000', ',', 1.2],
  ['0,500', ',', 0.5],
  ['1,200', '.', 1.2],
  ['1,200,5', ',', null],
  ['1.200,5', ',', null],
])('"%s" with the group separator "%s" is %s', (text, groupSeparator, expected) => {
  expect(parseNumber(text, groupSeparator)).toBe(expected);
});

test('any text gives null or a finite number', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0123456789.,- e') }), (text) =>
      expect(Number.isFinite(parseNumber(text, ',') ?? 0)).toBe(true),
    ),
  );
});

test.each(['', '-', '−', ',', '-.'])('"%s" is unfinished', (text) => {
  expect(isUnfinishedNumber(text)).toBe(true);
});

test.each([
  ['5', '−5'],
  ['−5', '5'],
  ['+5', '−5'],
  ['', '−'],
])('toggleSign turns "%s" into "%s"', (text, expected) => {
  expect(toggleSign(text)).toBe(expected);
});
