import { APP_NAME } from '../../constants/app';
import { COLORS } from '../../constants/theme';
import { listFreezingNotes } from '../i18n/airText';
import { describeSolveError } from '../i18n/errorMessages';
import type { Formatter } from '../i18n/formatter';
import { PARAM_KEYS, type AirProperties, type ParamKey } from '../psychrometrics/types';
import type { SolvedState } from '../records/solvedStates';
import {
  formatFigure,
  formatHeadline,
  type Environment,
  type Figure,
  type ResultSummary,
} from '../results/summary';
import type { PageFormat } from '../services';
import { PARAM_QUANTITIES } from '../units/conversion';
import { renderChartSvg } from './chartSvg';
import { createMarkup, type Markup } from './markup';
import { buildReportChart } from './reportChart';
import { listAllAir, type DescribedResult, type ReportData, type ReportFact } from './reportData';
import { createReportStyles } from './reportStyles';

const CHART_SIZE = { width: 700, height: 410 };
const ROWS_PER_TABLE = 10;

function renderFacts(facts: ReportFact[], className = ''): Markup {
  return createMarkup`<dl class="${className}">${facts.map(({ label, text }) => createMarkup`<div><dt>${label}</dt><dd>${text}</dd></div>`)}</dl>`;
}

function renderFigures(figures: Figure[], formatter: Formatter, className?: string): Markup {
  return renderFacts(
    figures.map((figure) => ({ label: figure.label, text: formatFigure(figure, formatter) })),
    className,
  );
}

function renderNotes(notes: string[]): Markup[] {
  return notes.filter((note) => note !== '').map((note) => createMarkup`<p>${note}</p>`);
}

function renderPropertyCells(
  air: AirProperties,
  enteredKeys: ParamKey[],
  formatter: Formatter,
): Markup {
  // Formatted numbers contain no markup; skipping the escape halves the time of a long table.
  const cells = PARAM_KEYS.map(
    (key) =>
      `<td${enteredKeys.includes(key) ? ' class="entered"' : ''}>${formatter.formatValue(PARAM_QUANTITIES[key], air[key])}</td>`,
  );
  return { markup: cells.join('') };
}

/** WebKit on iOS does not repeat a table's header across pages, so a long table is cut into short ones. */
function renderStateTables(rows: Markup[], formatter: Formatter): Markup[] {
  return Array.from({ length: Math.ceil(rows.length / ROWS_PER_TABLE) }, (_, index) =>
    renderAirTable(rows.slice(index * ROWS_PER_TABLE, (index + 1) * ROWS_PER_TABLE), formatter),
  );
}

function renderAirTable(rows: Markup[], { translate, units }: Formatter): Markup {
  const headers = PARAM_KEYS.map(
    (key) =>
      createMarkup`<th>${translate(`property.${key}`)}<br>${units[PARAM_QUANTITIES[key]].symbol}</th>`,
  );
  return createMarkup`<table><thead><tr><th></th>${headers}</tr></thead><tbody>${rows}</tbody></table>`;
}

function renderStateRow(
  { number, label, note, air, error, input }: SolvedState,
  formatter: Formatter,
): Markup {
  const cells = air
    ? renderPropertyCells(air, input.inputPair, formatter)
    : createMarkup`<td colspan="${PARAM_KEYS.length}">${formatter.translate('saved.noSolution')}. ${error && describeSolveError(error, formatter)}</td>`;
  return createMarkup`<tr><td><span class="number">${number}</span>${label}${note !== '' && createMarkup`<small>${note}</small>`}</td>${cells}</tr>`;
}

function renderSummary(summary: ResultSummary, formatter: Formatter): Markup {
  return createMarkup`<p class="headline">${formatHeadline(summary, formatter)}</p>
${renderFigures(summary.figures, formatter)}${renderNotes([...summary.notes, summary.source ?? ''])}${renderFigures(summary.inputs, formatter, 'plain')}`;
}

function renderResult(
  { label, note, inputs, summary }: DescribedResult,
  formatter: Formatter,
): Markup {
  const { translate } = formatter;
  const airRows = (summary?.airStates ?? []).map(
    (state) =>
      createMarkup`<tr><td>${state.label}</td>${renderPropertyCells(state.air, state.enteredKeys, formatter)}</tr>`,
  );
  const steps = (summary?.sections ?? []).map(
    (step) =>
      createMarkup`<div class="block step"><h4>${step.title}</h4>${renderFigures(step.inputs, formatter, 'plain')}${renderFigures(step.figures, formatter)}${renderNotes(step.notes)}</div>`,
  );
  return createMarkup`<section class="result"><div class="block">
<div class="title"><h3>${label} <small>${translate(`tool.${inputs.kind}`)}</small></h3>${summary?.badge && createMarkup`<span class="badge">${summary.badge.text}</span>`}</div>
${renderNotes([note])}${summary ? renderSummary(summary, formatter) : renderNotes([translate('saved.unavailable')])}
${airRows.length > 0 && renderAirTable(airRows, formatter)}</div>${steps}</section>`;
}

/** Explains the underline, and what the columns mean below freezing. */
function listLegendNotes(
  { states, results }: ReportData,
  { context, formatter }: Environment,
): string[] {
  const allAir = listAllAir(states, results);
  if (allAir.length === 0) return [];
  return [
    formatter.translate('report.enteredLegend'),
    ...listFreezingNotes(allAir, context.method, formatter),
  ];
}

/** A self-contained document: no script, and nothing to load. */
export function renderReportHtml(
  data: ReportData,
  page: PageFormat,
  environment: Environment,
): string {
  const { formatter } = environment;
  const { translate } = formatter;
  const chart = buildReportChart(data, CHART_SIZE, COLORS.light, environment);
  const stateRows = data.states.map((state) => renderStateRow(state, formatter));
  return createMarkup`<!DOCTYPE html><html lang="${formatter.language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${data.title}</title><style>${createReportStyles(page)}</style></head><body>
<header><div class="brand">${APP_NAME}</div><h1>${data.title}</h1>${renderFacts(data.headerFacts)}${renderFacts(data.basisFacts, 'plain')}</header>
${chart && renderChartSvg(chart)}
<p><small>${listLegendNotes(data, environment).join(' ')}</small></p>
${stateRows.length > 0 && createMarkup`<h2>${translate('saved.states')}</h2>${renderStateTables(stateRows, formatter)}`}
${data.results.map((result) => renderResult(result, formatter))}

</body></html>`.markup;
}
