import type { Language } from '../../constants/languages';
import {
  GROUPED_QUANTITIES,
  type Quantity,
  type Unit,
  type UnitSettings,
} from '../../constants/units';
import type { DeviceLocale } from '../services';
import { convertFromSi, convertToSi, resolveUnits } from '../units/conversion';
import type { FieldValue } from '../units/draft';
import { countExactDecimals, formatNumber, type Separators } from '../units/formatNumber';
import { parseNumber } from '../units/parseNumber';
import { formatDate, type DateStyle } from './dates';
import { getLocaleTag, getSeparators } from './locale';
import { createTranslator, type Translate } from './translator';

export const MISSING_VALUE = '—';

/** Typed values are shown again with up to this many decimals more than results have. */
const EXTRA_INPUT_DECIMALS = 2;

/** Converts between SI values and text in the user's language and units. */
export type Formatter = {
  language: Language;
  unitSettings: UnitSettings;
  units: Record<Quantity, Unit>;
  separators: Separators;
  translate: Translate;
  /** "25.0" */
  formatValue: (quantity: Quantity, value: number | null) => string;
  /** "25.0 °C" */
  formatQuantity: (quantity: Quantity, value: number | null) => string;
  /** "25 °C": a value that was typed or is a stated limit, without trailing zeros. */
  formatExactQuantity: (quantity: Quantity, value: number) => string;
  /** "+1.8": a signed difference, converted without the unit's offset. */
  formatDifference: (quantity: Quantity, difference: number) => string;
  /** "25": editable text, without grouping. */
  formatField: (quantity: Quantity, value: FieldValue) => string;
  parseField: (quantity: Quantity, text: string) => FieldValue;
  formatDate: (timestamp: string, style: DateStyle) => string;
};

function appendSymbol(text: string, { symbol }: Unit): string {
  return symbol ? `${text}\u00A0${symbol}` : text;
}

function formatRounded(displayValue: number, unit: Unit, separators: Separators): string {
  if (unit.significantDigits === undefined)
    return formatNumber(displayValue, unit.decimals, separators);
  const rounded = Number(displayValue.toPrecision(unit.significantDigits));
  const integerDigitCount = Math.floor(Math.log10(Math.max(1, Math.abs(rounded)))) + 1;
  const decimals = Math.max(0, Math.min(unit.decimals, unit.significantDigits - integerDigitCount));
  return formatNumber(rounded, decimals, separators);
}

function formatExact(value: number, unit: Unit, separators: Separators): string {
  const displayValue = convertFromSi(value, unit);
  const decimals = countExactDecimals(displayValue, unit.decimals + EXTRA_INPUT_DECIMALS);
  return formatNumber(displayValue, decimals ?? unit.decimals, separators);
}

export function createFormatter(
  language: Language,
  unitSettings: UnitSettings,
  deviceLocales: DeviceLocale[],
): Formatter {
  const localeTag = getLocaleTag(language, deviceLocales);
  const separators = getSeparators(localeTag);
  const units = resolveUnits(unitSettings);

  const formatValue: Formatter['formatValue'] = (quantity, value) =>
    value === null
      ? MISSING_VALUE
      : formatRounded(convertFromSi(value, units[quantity]), units[quantity], separators);

  return {
    language,
    unitSettings,
    units,
    separators,
    translate: createTranslator(language),
    formatValue,
    formatQuantity: (quantity, value) =>
      value === null ? MISSING_VALUE : appendSymbol(formatValue(quantity, value), units[quantity]),
    formatExactQuantity: (quantity, value) =>
      appendSymbol(formatExact(value, units[quantity], separators), units[quantity]),
    formatDifference: (quantity, difference) => {
      const text = formatRounded(difference * units[quantity].scale, units[quantity], separators);
      return difference > 0 && /[1-9]/.test(text) ? `+${text}` : text;
    },
    formatField: (quantity, value) =>
      typeof value === 'string'
        ? value
        : formatExact(value, units[quantity], { ...separators, group: '' }),
    parseField: (quantity, text) => {
      const value = parseNumber(
        text,
        GROUPED_QUANTITIES.includes(quantity) ? separators.group : null,
      );
      return value === null ? text : convertToSi(value, units[quantity]);
    },
    formatDate: (timestamp, style) => formatDate(timestamp, style, language, localeTag),
  };
}
