import { APP_NAME, APP_VERSION } from '../../constants/app';
import type { ChartContent, ChartLayer, ChartLayout, ChartZone } from '../chart/types';
import { formatSite, getProjectName } from '../i18n/airText';
import type { AirProperties } from '../psychrometrics/types';
import type { SolvedState } from '../records/solvedStates';
import { createCheckZones } from '../results/chartZones';
import { describeResult } from '../results/describeResult';
import { createStateMarkers } from '../results/projectChart';
import type { Environment, ResultSummary } from '../results/summary';
import type { Project, SavedResult } from '../storage/recordSchemas';

export type ReportRequest = {
  title: string;
  author: string;
  timestamp: string;
  project: Project;
  states: SolvedState[];
  results: SavedResult[];
  chartLayout: ChartLayout;
  chartLayers: ChartLayer[];
  /** The zones of the chart layers that are switched on. */
  layerZones: ChartZone[];
};

export type ReportFact = { label: string; text: string };
export type DescribedResult = SavedResult & { summary: ResultSummary | null };

/** The content of a report. The preview and the PDF both present this. */
export type ReportData = Pick<ReportRequest, 'title' | 'states' | 'chartLayout' | 'chartLayers'> & {
  /** Project, client, author and date. */
  headerFacts: ReportFact[];
  /** Pressure, method, units and app version. */
  basisFacts: ReportFact[];
  results: DescribedResult[];
  chart: ChartContent;
};

export function describeResults(
  results: SavedResult[],
  environment: Environment,
): DescribedResult[] {
  return results.map((result) => ({
    ...result,
    summary: describeResult(result.inputs, environment),
  }));
}

export function listAllAir(states: SolvedState[], results: DescribedResult[]): AirProperties[] {
  return [...states, ...results.flatMap(({ summary }) => summary?.airStates ?? [])].flatMap(
    ({ air }) => air ?? [],
  );
}

function removeDuplicates<T>(items: T[]): T[] {
  return [...new Map(items.map((item) => [JSON.stringify(item), item])).values()];
}

export function listBasisFacts(project: Project, { formatter }: Environment): ReportFact[] {
  const { translate, units } = formatter;
  const pressure = formatter.formatQuantity('pressure', project.pressureKPa);
  const symbols = [
    units.temperature,
    units.humidityRatio,
    units.enthalpy,
    units.airflow,
    units.load,
  ].map(({ symbol }) => symbol);
  return [
    {
      label: translate('property.pressure'),
      text:
        project.pressureSource === 'altitude'
          ? `${pressure} (${formatSite(project, formatter)})`
          : pressure,
    },
    { label: translate('method.title'), text: translate(`method.${project.method}`) },
    { label: translate('settings.units'), text: symbols.join(', ') },
    { label: translate('about.version'), text: `${APP_NAME} ${APP_VERSION}` },
  ];
}

export function buildReportData(request: ReportRequest, environment: Environment): ReportData {
  const { formatter } = environment;
  const { translate } = formatter;
  const { project, states, chartLayout, chartLayers } = request;
  const results = describeResults(request.results, environment);
  const resultCharts = results.flatMap(({ summary }) => summary?.chart ?? []);
  const checks = results.flatMap(({ inputs }) => {
    if (inputs.kind !== 'roomCheck') return [];
    const { checkType, occupancy, dataCenterClass, limitSetId } = inputs;
    return { checkType, occupancy, dataCenterClass, limitSetId };
  });

  return {
    title: request.title.trim() || translate('report.defaultTitle'),
    headerFacts: [
      { label: translate('project.title'), text: getProjectName(project, formatter) },
      { label: translate('project.client'), text: project.client },
      { label: translate('report.author'), text: request.author.trim() },
      { label: translate('report.date'), text: formatter.formatDate(request.timestamp, 'long') },
    ].filter(({ text }) => text !== ''),
    basisFacts: listBasisFacts(project, environment),
    states,
    results,
    chartLayout,
    chartLayers,
    chart: {
      markers: [...createStateMarkers(states), ...resultCharts.flatMap(({ markers }) => markers)],
      arrows: resultCharts.flatMap(({ arrows }) => arrows),
      zones: removeDuplicates([
        ...request.layerZones,
        ...removeDuplicates(checks).flatMap((check) => createCheckZones(check, environment)),
      ]),
    },
  };
}
