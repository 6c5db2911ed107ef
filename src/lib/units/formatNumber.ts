export type Separators = { decimal: string; group: string };

/** Lifts a value such as 1.005, which is stored as 1.00499…, over its rounding boundary. */
const ROUNDING_BIAS = 1 + 1e-11;

/** Fixed decimals, a true minus sign, and no sign on a value that rounds to zero. */
export function formatNumber(value: number, decimals: number, separators: Separators): string {
  const digits = (Math.abs(value) * ROUNDING_BIAS).toFixed(decimals);
  const sign = value < 0 && Number(digits) > 0 ? '−' : '';
  const integerLength = decimals > 0 ? digits.length - decimals - 1 : digits.length;
  const integerPart = digits.slice(0, integerLength);
  const grouped =
    integerLength > 3 ? integerPart.replace(/\B(?=(\d{3})+$)/g, separators.group) : integerPart;
  return sign + grouped + (decimals > 0 ? separators.decimal + digits.slice(-decimals) : '');
}

/** The fewest decimals, up to `maximum`, that show `value` exactly; null if it needs more. */
export function countExactDecimals(value: number, maximum: number): number | null {
  for (let decimals = 0; decimals <= maximum; decimals++) {
    if (Math.abs(Number(value.toFixed(decimals)) - value) <= 1e-10 * Math.max(1, Math.abs(value)))
      return decimals;
  }
  return null;
}
