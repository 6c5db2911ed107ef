import type { DeviceLocale, PageFormat } from '../services';

const MARGIN = 42;
const A4: PageFormat = { name: 'A4', width: 595, height: 842, margin: MARGIN };
const LETTER: PageFormat = { name: 'letter', width: 612, height: 792, margin: MARGIN };

/** The regions for which Unicode CLDR gives US Letter. */
const LETTER_REGIONS = [
  'BZ',
  'CA',
  'CL',
  'CO',
  'CR',
  'GT',
  'MX',
  'NI',
  'PA',
  'PH',
  'PR',
  'SV',
  'US',
  'VE',
];

export function getPageFormat(deviceLocales: DeviceLocale[]): PageFormat {
  return LETTER_REGIONS.includes(deviceLocales[0]?.regionCode ?? '') ? LETTER : A4;
}
