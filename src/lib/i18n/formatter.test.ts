import * as fc from 'fast-check';
import { createDeviceLocale } from '../../../dev/fakes/fakeServices';
import { createAir, expectWithin } from '../../../tests/fixtures/air';
import { createTestFormatter } from '../../../tests/fixtures/environment';
import { UNIT_PRESETS } from '../../constants/units';
import { matchLanguage } from './locale';

const si = createTestFormatter();
const ip = createTestFormatter('en-US', UNIT_PRESETS.ip);
const german = createTestFormatter('de-DE');

test.each([
  ['temperature', 100, '212.0'],
  ['pressure', 101.325, '29.92'],
  ['humidityRatio', 0.01, '70.0'],
  ['airflow', 1699, '1,000'],
  ['specificVolume', 1, '16.02'],
  ['absoluteHumidity', 2.28835, '1.00'],
  ['load', 3.516853, '12,000'],
  ['altitude', 1609.344, '5,280'],
  ['waterVolumeFlow', 3.785, '1.00'],
  ['density', 1.204, '0.0752'],
  ['airSpeed', 5.08, '1,000'],
])('%s of %d in SI is %s in I-P', (quantity, value, expected) => {
  expect(ip.formatValue(quantity, value)).toBe(expected);
});

test('I-P enthalpy counts from 0 °F', () => {
  // ASHRAE table 2 gives 40.576 Btu/lb for real gas; the ideal-gas value is 0.2 % lower.
  expectWithin(Number(ip.formatValue('enthalpy', createAir({ tdb: 25, rh: 1 }).h)), 40.576, 0.1);
});

test('a difference converts without the offset', () => {
  expect([ip.formatDifference('temperature', 1), ip.formatDifference('enthalpy', -2.326)]).toEqual([
    '+1.8',
    '−1.0',
  ]);
});

test('a value that rounds to zero has no sign', () => {
  expect([si.formatValue('temperature', -0.04), si.formatDifference('temperature', 0.04)]).toEqual([
    '0.0',
    '0.0',
  ]);
});

test('a load shows four significant digits', () => {
  expect([1.234, 123.456, 12345.6].map((load) => si.formatValue('load', load))).toEqual([
    '1.23',
    '123.5',
    '12,350',
  ]);
});

test.each([
  ['de-DE', '1.234,5'],
  ['es-ES', '1.234,5'],
  ['es-MX', '1,234.5'],
  ['vi-VN', '1.234,5'],
  ['th-TH', '1,234.5'],
])('%s writes %s', (localeTag, expected) => {
  expect(createTestFormatter(localeTag).formatValue('enthalpy', 1234.5)).toBe(expected);
});

test('German reads a point as grouping only in a field where thousands are usual', () => {
  expect([german.parseField('airflow', '1.200'), german.parseField('pressure', '101.325')]).toEqual(
    [1200, 101.325],
  );
});

test('a limit typed in °F equals the limit', () => {
  expect(['−4', '32', '194'].map((text) => ip.parseField('temperature', text))).toEqual([
    -20, 0, 90,
  ]);
});

test('a typed value is shown again as it was typed', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('temperature', 'airflow', 'enthalpy', 'load'),
      fc.integer({ min: 0, max: 999_999 }),
      (quantity, hundredths) => {
        const text = String(hundredths / 100);
        expect(ip.formatField(quantity, ip.parseField(quantity, text))).toBe(text);
      },
    ),
  );
});

test.each([
  ['en-US', 'Mar 5, 2020'],
  ['de-DE', '5. März 2020'],
  ['ja-JP', '2020年3月5日'],
])('%s writes a date of another year as %s', (localeTag, expected) => {
  expect(createTestFormatter(localeTag).formatDate('2020-03-05T12:00:00', 'short')).toBe(expected);
});

test.each([
  [['fr-FR', 'ko-KR'], 'ko'],
  [['zh-TW'], 'zh'],
  [['fr-FR'], 'en'],
])('the device languages %j select %s', (localeTags, expected) => {
  expect(matchLanguage(localeTags.map(createDeviceLocale))).toBe(expected);
});
