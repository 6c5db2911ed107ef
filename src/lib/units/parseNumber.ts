import { MAX_NUMBER_TEXT_LENGTH } from '../../constants/limits';

const THAI_ZERO_CODE = 0x0e50;

/** Maps full-width and Thai digits, typographic signs and CJK punctuation to ASCII. */
function normalizeCharacters(text: string): string {
  return text
    .replace(/[！-～\s]/g, (character) => character.normalize('NFKC'))
    .replace(/[๐-๙]/g, (digit) => String(digit.charCodeAt(0) - THAI_ZERO_CODE))
    .replace(/[−‐‒–—ー]/g, '-')
    .replace(/。/g, '.')
    .replace(/、/g, ',')
    .replace(/’/g, "'")
    .trim()
    .replace(/^([+-]) +/, '$1');
}

/** Removes separators that are followed by exactly three digits. "0,500" is a decimal. */
function removeGrouping(text: string, groupSeparator: string): string {
  const separators = `[${normalizeCharacters(groupSeparator)} ]`;
  const [integerPart] =
    new RegExp(`^[+-]?[1-9]\\d*(?:${separators}\\d{3}(?!\\d))+`).exec(text) ?? [];
  if (integerPart === undefined) return text;
  const remainder = text.slice(integerPart.length);
  const hasIrregularGroup = new RegExp(`${separators}\\d`).test(remainder);
  return hasIrregularGroup
    ? text
    : integerPart.replace(new RegExp(separators, 'g'), '') + remainder;
}

/**
 * Reads a typed number, or returns null. One point or comma is the decimal separator.
 * Pass `groupSeparator` only for a field in which thousands are usual.
 */
export function parseNumber(text: string, groupSeparator: string | null = null): number | null {
  if (text.length > MAX_NUMBER_TEXT_LENGTH) return null;
  const normalized = normalizeCharacters(text);
  const ungrouped =
    groupSeparator === null ? normalized : removeGrouping(normalized, groupSeparator);
  if (!/^[+-]?(\d+[.,]?\d*|[.,]\d+)$/.test(ungrouped)) return null;
  // Adding zero turns −0 into 0.
  return Number(ungrouped.replace(',', '.')) + 0;
}

/** True for text that is not a number yet but starts one, such as "" or "-". */
export function isUnfinishedNumber(text: string): boolean {
  return /^[+-]?[.,]?$/.test(normalizeCharacters(text));
}

export function toggleSign(text: string): string {
  const normalized = normalizeCharacters(text);
  return normalized.startsWith('-') ? normalized.slice(1) : `−${normalized.replace(/^\+/, '')}`;
}
