import type { AirProperties, ParamKey } from '../psychrometrics/types';
import { MISSING_VALUE, type Formatter } from '../i18n/formatter';
import { PARAM_QUANTITIES, getResolution } from './conversion';

export type PropertyChange = { text: string; direction: 'increase' | 'decrease' | 'none' };

/** Keeps a difference of exactly one display step, such as 25.1 − 25, at the resolution. */
const RESOLUTION_TOLERANCE = 1 - 1e-9;

/** `second` − `first`. A change below display resolution has no direction. */
export function compareProperty(
  key: ParamKey,
  first: AirProperties | null,
  second: AirProperties | null,
  formatter: Formatter,
): PropertyChange {
  const firstValue = first?.[key] ?? null;
  const secondValue = second?.[key] ?? null;
  if (firstValue === null || secondValue === null)
    return { text: MISSING_VALUE, direction: 'none' };

  const quantity = PARAM_QUANTITIES[key];
  const difference = secondValue - firstValue;
  const text = formatter.formatDifference(quantity, difference);
  if (Math.abs(difference) < getResolution(formatter.units[quantity]) * RESOLUTION_TOLERANCE)
    return { text, direction: 'none' };
  return { text, direction: difference > 0 ? 'increase' : 'decrease' };
}
