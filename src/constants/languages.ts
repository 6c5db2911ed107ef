export const LANGUAGES = ['en', 'ja', 'zh', 'ko', 'th', 'vi', 'de', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language in its own name. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ja: '日本語',
  zh: '简体中文',
  ko: '한국어',
  th: 'ไทย',
  vi: 'Tiếng Việt',
  de: 'Deutsch',
  es: 'Español',
};

export const LANGUAGES_WITHOUT_PLURALS: Language[] = ['ja', 'zh', 'ko', 'th', 'vi'];
