import { unparse } from 'papaparse';
import { getProjectName, listFreezingNotes } from '../i18n/airText';
import { describeSolveError } from '../i18n/errorMessages';
import type { Formatter } from '../i18n/formatter';
import { PARAM_KEYS, type AirProperties } from '../psychrometrics/types';
import type { SolvedState } from '../records/solvedStates';
import { createFigure, type Environment, type Figure } from '../results/summary';
import type { Project, SavedResult } from '../storage/recordSchemas';
import { PARAM_QUANTITIES, convertFromSi } from '../units/conversion';
import { formatNumber } from '../units/formatNumber';
import { describeResults, listAllAir, listBasisFacts, type DescribedResult } from './reportData';

/** Excel reads a CSV file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

/** A leading apostrophe stops a spreadsheet from evaluating text as a formula. */
function protectText(text: string): string {
  return /^(\s*[=+\-@＝＋－＠]|[\t\r])/.test(text) ? `'${text}` : text;
}

function formatHeader(figure: Figure, { units }: Formatter): string {
  const symbol = 'quantity' in figure ? units[figure.quantity].symbol : '';
  return protectText(symbol ? `${figure.label} (${symbol})` : figure.label);
}

/** Numbers get an ASCII minus and no grouping, so that a spreadsheet reads them as numbers. */
function formatCell(figure: Figure, { units, separators }: Formatter): string {
  if ('text' in figure) return protectText(figure.text);
  if (figure.value === null) return '';
  const unit = units[figure.quantity];
  return formatNumber(convertFromSi(figure.value, unit), unit.decimals, {
    ...separators,
    group: '',
  }).replace('−', '-');
}

/** A header row, a row for each record, and a blank row. All records have the same columns. */
function createTable(records: Figure[][], formatter: Formatter): string[][] {
  const [firstRecord] = records;
  if (!firstRecord) return [];
  return [
    firstRecord.map((figure) => formatHeader(figure, formatter)),
    ...records.map((record) => record.map((figure) => formatCell(figure, formatter))),
    [],
  ];
}

function listPropertyFigures(air: AirProperties | null, { translate }: Formatter): Figure[] {
  return PARAM_KEYS.map((key) =>
    createFigure(translate(`property.${key}`), PARAM_QUANTITIES[key], air?.[key] ?? null),
  );
}

function createStateRecord(
  { number, label, note, air, error }: SolvedState,
  formatter: Formatter,
): Figure[] {
  const { translate } = formatter;
  return [
    { label: '#', text: String(number) },
    { label: translate('saved.label'), text: label },
    ...listPropertyFigures(air, formatter),
    {
      label: translate('saved.note'),
      text: [note, error && describeSolveError(error, formatter)].filter(Boolean).join(' · '),
    },
  ];
}

function createResultTables(
  { label, note, inputs, summary }: DescribedResult,
  formatter: Formatter,
): string[][] {
  const { translate } = formatter;
  const remarks = summary
    ? [summary.headlineDetail, summary.badge?.text, ...summary.notes, summary.source]
    : [translate('saved.unavailable')];
  const record: Figure[] = [
    { label: translate('tab.tools'), text: translate(`tool.${inputs.kind}`) },
    { label: translate('saved.label'), text: label },
    ...(summary ? [summary.headline, ...summary.figures, ...summary.inputs] : []),
    { label: translate('saved.note'), text: [note, ...remarks].filter(Boolean).join(' · ') },
  ];
  const createChildRecord = (text: string, figures: Figure[]): Figure[] => [
    { label: '', text: '' },
    { label, text },
    ...figures,
  ];
  const stepRecords = (summary?.sections ?? []).map((step) =>
    createChildRecord(step.title, [
      ...step.inputs,
      ...step.figures,
      { label: translate('saved.note'), text: step.notes.join(' ') },
    ]),
  );
  const airRecords = (summary?.airStates ?? []).map((state) =>
    createChildRecord(state.label, listPropertyFigures(state.air, formatter)),
  );
  return [[record], airRecords, ...stepRecords.map((stepRecord) => [stepRecord])].flatMap(
    (records) => createTable(records, formatter),
  );
}

/** Where the decimal separator is a comma, spreadsheets expect a semicolon between cells. */
export function createProjectCsv(
  project: Project,
  results: SavedResult[],
  environment: Environment,
): string {
  const { formatter, statesById } = environment;
  const states = [...statesById.values()];
  const describedResults = describeResults(results, environment);
  const projectRecord = [
    { label: formatter.translate('project.title'), text: getProjectName(project, formatter) },
    ...listBasisFacts(project, environment),
    {
      label: formatter.translate('saved.note'),
      text: listFreezingNotes(listAllAir(states, describedResults), project.method, formatter).join(
        ' ',
      ),
    },
  ];
  const rows = [
    ...createTable(
      states.map((state) => createStateRecord(state, formatter)),
      formatter,
    ),
    ...describedResults.flatMap((result) => createResultTables(result, formatter)),
    ...createTable([projectRecord], formatter),
  ];
  return (
    BYTE_ORDER_MARK + unparse(rows, { delimiter: formatter.separators.decimal === ',' ? ';' : ',' })
  );
}
