import type { FieldSpec } from '../../constants/fields';
import type { Quantity } from '../../constants/units';
import type { SolveError } from '../psychrometrics/types';
import { PARAM_QUANTITIES, roundToResolution } from '../units/conversion';
import type { FieldValue } from '../units/draft';
import { isUnfinishedNumber } from '../units/parseNumber';
import type { Formatter } from './formatter';

/** Rounds a limit toward the valid side, so that typing the displayed number is accepted. */
function roundLimit(
  quantity: Quantity,
  limit: number,
  isMinimum: boolean,
  formatter: Formatter,
): number {
  return roundToResolution(limit, formatter.units[quantity], isMinimum ? Math.ceil : Math.floor);
}

export function formatRange(
  { quantity, minimum, maximum }: FieldSpec,
  formatter: Formatter,
): { minimum: string; maximum: string } {
  return {
    minimum: formatter.formatExactQuantity(
      quantity,
      roundLimit(quantity, minimum, true, formatter),
    ),
    maximum: formatter.formatExactQuantity(
      quantity,
      roundLimit(quantity, maximum, false, formatter),
    ),
  };
}

export function describeSolveError(
  { code, parameter, limit }: SolveError,
  formatter: Formatter,
): string {
  const quantity = PARAM_QUANTITIES[parameter];
  const isMinimum = code === 'belowMinimum' || code === 'belowDryAir';
  const isEnteredLimit = code === 'aboveDryBulb' || code === 'aboveWetBulb';
  const displayedLimit =
    limit === null || isEnteredLimit ? limit : roundLimit(quantity, limit, isMinimum, formatter);
  return formatter.translate(`solveError.${code}`, {
    property: formatter.translate(`property.${parameter}`),
    limit: formatter.formatQuantity(quantity, displayedLimit),
  });
}

/** The message for text that is not a number. Unfinished text is not an error yet. */
export function describeTextError(value: FieldValue, formatter: Formatter): string | null {
  if (typeof value === 'number' || isUnfinishedNumber(value)) return null;
  return formatter.translate('field.notNumber', { example: formatter.formatField('ratio', 12.5) });
}

export function describeFieldError(
  value: FieldValue,
  spec: FieldSpec,
  formatter: Formatter,
): string | null {
  if (typeof value === 'string') return describeTextError(value, formatter);
  const isInRange = value >= spec.minimum && value <= spec.maximum;
  return isInRange ? null : formatter.translate('field.outOfRange', formatRange(spec, formatter));
}
