import { LANGUAGES } from '../../constants/languages';
import { CATALOGS } from '../../constants/translations';
import { createTranslator } from './translator';

function listPlaceholders(catalog) {
  return Object.entries(catalog).flatMap(([group, messages]) =>
    Object.entries(messages).map(([key, message]) => [
      `${group}.${key}`,
      ((message.other ?? message).match(/%\{\w+\}/g) ?? []).sort(),
    ]),
  );
}

test.each(LANGUAGES)(
  'the %s catalog has the keys and placeholders of the English one',
  (language) => {
    expect(listPlaceholders(CATALOGS[language])).toEqual(listPlaceholders(CATALOGS.en));
  },
);

test.each([
  ['en', '1 item'],
  ['de', '1 Eintrag'],
  ['ja', '1件'],
  ['th', '1 รายการ'],
])('%s writes a count of one as "%s"', (language, expected) => {
  expect(createTranslator(language)('report.itemCount', { count: 1 })).toBe(expected);
});

test('a replacement pattern in a user’s text stays text', () => {
  expect(createTranslator('en')('common.deleteTitle', { name: '$& $1' })).toBe('Delete “$& $1”?');
});
