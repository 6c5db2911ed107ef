import { I18n } from 'i18n-js';
import { LANGUAGES_WITHOUT_PLURALS, type Language } from '../../constants/languages';
import { CATALOGS, type TranslationKey } from '../../constants/translations';

export type Translate = (
  key: TranslationKey,
  parameters?: Record<string, string | number>,
) => string;

const i18n = new I18n(CATALOGS, { defaultLocale: 'en', enableFallback: true });
for (const language of LANGUAGES_WITHOUT_PLURALS)
  i18n.pluralization.register(language, () => ['other']);

export function createTranslator(language: Language): Translate {
  // A screen looks up the same labels on every keystroke, and an i18n-js lookup costs several solves.
  const labels = new Map<TranslationKey, string>();
  return (key, parameters) => {
    if (parameters) return i18n.t(key, { ...parameters, locale: language });
    const label = labels.get(key) ?? i18n.t<string>(key, { locale: language });
    labels.set(key, label);
    return label;
  };
}
