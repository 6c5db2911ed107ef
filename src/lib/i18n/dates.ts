import dayjs from 'dayjs';
import 'dayjs/locale/de';
import 'dayjs/locale/es';
import 'dayjs/locale/ja';
import 'dayjs/locale/ko';
import 'dayjs/locale/th';
import 'dayjs/locale/vi';
import 'dayjs/locale/zh';
import type { Language } from '../../constants/languages';

export type DateStyle = 'short' | 'long';
type DatePatterns = Record<DateStyle, string>;

const US_PATTERNS: DatePatterns = { short: 'MMM D', long: 'MMM D, YYYY' };
const PATTERNS: Record<Language, DatePatterns> = {
  en: { short: 'D MMM', long: 'D MMM YYYY' },
  ja: { short: 'M月D日', long: 'YYYY年M月D日' },
  zh: { short: 'M月D日', long: 'YYYY年M月D日' },
  ko: { short: 'M월 D일', long: 'YYYY년 M월 D일' },
  th: { short: 'D MMM', long: 'D MMM YYYY' },
  vi: { short: 'DD/MM', long: 'DD/MM/YYYY' },
  de: { short: 'D. MMM', long: 'D. MMM YYYY' },
  es: { short: 'D MMM', long: 'D MMM YYYY' },
};

/** A short date gets its year when that is not the current year. */
export function formatDate(
  timestamp: string,
  style: DateStyle,
  language: Language,
  localeTag: string,
): string {
  const date = dayjs(timestamp).locale(language);
  const patterns = localeTag === 'en-US' ? US_PATTERNS : PATTERNS[language];
  return date.format(patterns[date.year() === dayjs().year() ? style : 'long']);
}

export function createTimestamp(): string {
  return dayjs().toISOString();
}
