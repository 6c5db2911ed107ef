import { COLORS } from '../../constants/theme';
import type { PageFormat } from '../services';
import type { Markup } from './markup';

const { onSurface, onSurfaceVariant, outlineVariant, primary, selection } = COLORS.light;

/** Uses only system fonts: the print view on iOS loads no local asset. */
export function createReportStyles({ name, margin }: PageFormat): Markup {
  return {
    markup: `
@page { size: ${name}; margin: ${margin}pt; @bottom-right { content: counter(page) ' / ' counter(pages); color: ${onSurfaceVariant}; font: 7.5pt sans-serif; } }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: ${onSurface}; font: 9pt/1.45 -apple-system, Roboto, 'Noto Sans', sans-serif; font-variant-numeric: tabular-nums; overflow-wrap: anywhere; }
header { border-bottom: 1.5pt solid ${onSurface}; padding-bottom: 8pt; }
h1 { margin: 0 0 8pt; font-size: 20pt; line-height: 1.3; }
h2 { margin: 16pt 0 5pt; font-size: 12pt; break-after: avoid; }
h3 { margin: 0; font-size: 10.5pt; }
h4 { margin: 0; font-size: 9pt; }
p { margin: 3pt 0 0; white-space: pre-wrap; }
small, dt, thead th { color: ${onSurfaceVariant}; font-size: 7.5pt; font-weight: 400; }
dl { display: flex; flex-wrap: wrap; margin: 0; }
dl div { min-width: 16.6%; padding: 3pt 8pt 0 0; }
dd { margin: 0; font-weight: 600; }
table { width: 100%; margin-top: 4pt; border-collapse: collapse; }
thead { display: table-header-group; }
table, tr, .block { break-inside: avoid; page-break-inside: avoid; }
th, td { padding: 3pt; border-bottom: 0.5pt solid ${outlineVariant}; text-align: right; vertical-align: top; }
thead th { border-bottom: 0.75pt solid ${onSurface}; vertical-align: bottom; font-size: 7pt; word-break: keep-all; }
th, td + td { overflow-wrap: normal; }
tr > :first-child { width: 25%; padding-left: 0; text-align: left; }
td[colspan] { text-align: left; }
td small { display: block; white-space: pre-wrap; }
.brand { color: ${primary}; font-weight: 700; letter-spacing: 0.04em; }
.chart { display: block; width: 100%; margin-top: 10pt; break-inside: avoid; }
.number { display: inline-block; min-width: 13pt; margin-right: 4pt; padding: 0 3pt; border: 0.75pt solid ${primary}; border-radius: 7pt; color: ${primary}; font-size: 7.5pt; font-weight: 700; text-align: center; }
.entered { background: ${selection}; font-weight: 700; text-decoration: underline; }
.result { margin-top: 14pt; }
.title { display: flex; justify-content: space-between; align-items: baseline; padding-top: 5pt; border-top: 0.75pt solid ${onSurface}; }
.badge { padding: 0 6pt; border: 0.75pt solid ${onSurface}; border-radius: 8pt; font-weight: 600; white-space: nowrap; }
.headline { font-size: 13pt; font-weight: 700; }
.plain dd { font-weight: 400; }
.step dl { display: inline-flex; }
.step dl div { min-width: 72pt; }
.step { margin-top: 6pt; padding-left: 8pt; border-left: 1.5pt solid ${outlineVariant}; }


`,
  };
}
