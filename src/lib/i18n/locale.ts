import { LANGUAGES, type Language } from '../../constants/languages';
import type { DeviceLocale } from '../services';
import type { Separators } from '../units/formatNumber';

/** The first supported language in the device's list of preferences, else English. */
export function matchLanguage(deviceLocales: DeviceLocale[]): Language {
  const matches = deviceLocales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return matches[0] ?? 'en';
}

/** Adds the device's region if the device uses `language`: Mexico writes 1.5 where Spain writes 1,5. */
export function getLocaleTag(language: Language, deviceLocales: DeviceLocale[]): string {
  const regionCode = deviceLocales.find(
    ({ languageCode }) => languageCode === language,
  )?.regionCode;
  return regionCode ? `${language}-${regionCode}` : language;
}

/** Reads the separators from a sample, because Hermes on iOS has no `formatToParts`. */
export function getSeparators(localeTag: string): Separators {
  const sample = new Intl.NumberFormat(localeTag).format(10_000.5);
  return { group: sample.charAt(2), decimal: sample.charAt(sample.length - 2) };
}
