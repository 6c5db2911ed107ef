import { MOIST_AIR } from '../../constants/physics';
import type { Formatter } from '../i18n/formatter';
import { getVaporPressure } from '../psychrometrics/equations';
import { METHODS } from '../psychrometrics/methods';
import type { AirProperties, CalculationContext } from '../psychrometrics/types';
import { getSaturationHumidityRatio } from '../psychrometrics/vaporPressure';
import { countExactDecimals, formatNumber } from '../units/formatNumber';

/** Every quantity that appears in an equation: its symbol, SI unit and printed decimals. */
export const TERMS = {
  tdb: { symbol: 'T', unit: '°C', decimals: 3 },
  rh: { symbol: 'φ', unit: '', decimals: 5 },
  twb: { symbol: 'Twb', unit: '°C', decimals: 3 },
  tdp: { symbol: 'Tdp', unit: '°C', decimals: 3 },
  w: { symbol: 'W', unit: 'kg/kg', decimals: 7 },
  ah: { symbol: 'AH', unit: 'g/m³', decimals: 3 },
  h: { symbol: 'h', unit: 'kJ/kg', decimals: 3 },
  v: { symbol: 'v', unit: 'm³/kg', decimals: 5 },
  tdbKelvin: { symbol: 'θ', unit: 'K', decimals: 3 },
  twbKelvin: { symbol: 'θ', unit: 'K', decimals: 3 },
  tdpKelvin: { symbol: 'θ', unit: 'K', decimals: 3 },
  pressure: { symbol: 'p', unit: 'kPa', decimals: 3 },
  pw: { symbol: 'pw', unit: 'kPa', decimals: 5 },
  pws: { symbol: 'pws(T)', unit: 'kPa', decimals: 5 },
  wetBulbPws: { symbol: 'pws(Twb)', unit: 'kPa', decimals: 5 },
  wetBulbWs: { symbol: 'Ws', unit: 'kg/kg', decimals: 7 },
} as const;

export type TermKey = keyof typeof TERMS;
export type TermTexts = Record<TermKey, string>;

function mapTerms(getText: (key: TermKey) => string): TermTexts {
  return Object.fromEntries(
    (Object.keys(TERMS) as TermKey[]).map((key) => [key, getText(key)]),
  ) as TermTexts;
}

export const TERM_SYMBOLS = mapTerms((key) => TERMS[key].symbol);

/** The value of each term as the engine computes it, with a decimal point and no trailing zeros. */
export function formatTerms(air: AirProperties, context: CalculationContext): TermTexts {
  const { getSaturationPressure } = METHODS[context.method];
  const values: Record<TermKey, number> = {
    ...air,
    tdp: air.tdp ?? 0,
    tdbKelvin: air.tdb + MOIST_AIR.kelvinOffset,
    twbKelvin: air.twb + MOIST_AIR.kelvinOffset,
    tdpKelvin: (air.tdp ?? 0) + MOIST_AIR.kelvinOffset,
    pressure: context.pressureKPa,
    pw: getVaporPressure(air.w, context.pressureKPa),
    pws: getSaturationPressure(air.tdb),
    wetBulbPws: getSaturationPressure(air.twb),
    wetBulbWs: getSaturationHumidityRatio(air.twb, context),
  };
  return mapTerms((key) => {
    const { decimals } = TERMS[key];
    return formatNumber(values[key], countExactDecimals(values[key], decimals) ?? decimals, {
      decimal: '.',
      group: '',
    });
  });
}

export function parenthesizeNegatives(texts: TermTexts): TermTexts {
  return mapTerms((key) => (texts[key].startsWith('−') ? `(${texts[key]})` : texts[key]));
}

/** Replaces the decimal points of an equation with the locale's separator. */
export function localizeEquation(equation: string, { separators }: Formatter): string {
  return equation.replace(/(\d)\.(?=\d)/g, `$1${separators.decimal}`);
}
