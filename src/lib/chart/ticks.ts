import { scaleLinear } from 'd3-scale';
import type { Range } from '../../constants/limits';
import type { Quantity } from '../../constants/units';
import type { Formatter } from '../i18n/formatter';
import { convertFromSi, convertToSi } from '../units/conversion';
import { countExactDecimals, formatNumber } from '../units/formatNumber';

/** `value` is SI. */
export type Tick = { value: number; text: string };

const MAX_TICK_DECIMALS = 7;

/** About `count` values that are round in the user's unit. */
export function createTicks(
  quantity: Quantity,
  { minimum, maximum }: Range,
  count: number,
  formatter: Formatter,
): Tick[] {
  if (!(minimum < maximum)) return [];
  const unit = formatter.units[quantity];
  const values = scaleLinear(
    [convertFromSi(minimum, unit), convertFromSi(maximum, unit)],
    [0, 1],
  ).ticks(count);
  const decimals = Math.max(
    0,
    ...values
      .slice(0, 2)
      .map((value) => countExactDecimals(value, MAX_TICK_DECIMALS) ?? MAX_TICK_DECIMALS),
  );
  return values.map((value) => ({
    value: convertToSi(value, unit),
    text: formatNumber(value, decimals, formatter.separators),
  }));
}
