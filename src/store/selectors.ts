import { createSelector } from 'reselect';
import { createTimestamp } from '../lib/i18n/dates';
import { createFormatter } from '../lib/i18n/formatter';
import { matchLanguage } from '../lib/i18n/locale';
import { solveAirState } from '../lib/psychrometrics/solveAirState';
import type { CalculationContext } from '../lib/psychrometrics/types';
import { filterByProject } from '../lib/records/projectContents';
import { solveSavedStates } from '../lib/records/solvedStates';
import { buildReportData, type ReportData } from '../lib/report/reportData';
import { createLayerZones, createProjectChart } from '../lib/results/projectChart';
import type { Environment } from '../lib/results/summary';
import type { Project, Settings } from '../lib/storage/recordSchemas';
import { screenInputsSchema, type InputsOf, type ScreenKind } from '../lib/storage/toolSchemas';
import { completeStateDraft } from '../lib/units/stateDraft';
import type { AppState, DraftOf } from './state';

const createAppSelector = createSelector.withTypes<AppState>();

export function selectSettings({ collections }: AppState): Settings {
  const [settings] = collections.settings;
  if (!settings) throw new Error('collections.settings is empty; it must hold one record.');
  return settings;
}

export function selectActiveProject(state: AppState): Project {
  const { projects } = state.collections;
  const { activeProjectId } = selectSettings(state);
  const project = projects.find(({ id }) => id === activeProjectId) ?? projects[0];
  if (!project) throw new Error('collections.projects is empty; it must hold at least one record.');
  return project;
}

export function selectProjectId(state: AppState): string {
  return selectActiveProject(state).id;
}

/** The last valid inputs of a screen, or its defaults. */
export function selectLastInputs<Kind extends ScreenKind>(
  state: AppState,
  kind: Kind,
): InputsOf<Kind> {
  return (
    state.collections.lastInputs.find((inputs): inputs is InputsOf<Kind> => inputs.kind === kind) ??
    state.defaultInputs[kind]
  );
}

export function selectDraft<Kind extends ScreenKind>(state: AppState, kind: Kind): DraftOf<Kind> {
  return state.drafts[kind] ?? (selectLastInputs(state, kind) as DraftOf<Kind>);
}

/** The draft as inputs that can be saved; the last valid inputs while it is invalid. */
export function selectValidInputs<Kind extends ScreenKind>(
  state: AppState,
  kind: Kind,
): InputsOf<Kind> {
  const inputs = screenInputsSchema.safeParse(selectDraft(state, kind)).data;
  return (inputs as InputsOf<Kind> | undefined) ?? selectLastInputs(state, kind);
}

export const selectFormatter = createAppSelector(
  [
    (state) => selectSettings(state).language ?? matchLanguage(state.deviceLocales),
    (state) => selectSettings(state).units,
    (state) => state.deviceLocales,
  ],
  createFormatter,
);

export const selectContext = createAppSelector(
  [(state) => selectActiveProject(state).pressureKPa, (state) => selectActiveProject(state).method],
  (pressureKPa, method): CalculationContext => ({ pressureKPa, method }),
);

export const selectStates = createAppSelector(
  [(state) => state.collections.states, selectProjectId, selectContext],
  (states, projectId, context) => solveSavedStates(filterByProject(states, projectId), context),
);

export const selectResults = createAppSelector(
  [(state) => state.collections.results, selectProjectId],
  (results, projectId) => filterByProject(results, projectId),
);

export const selectLimitSets = createAppSelector(
  [(state) => state.collections.limitSets, selectProjectId],
  (limitSets, projectId) => filterByProject(limitSets, projectId),
);

export const selectReports = createAppSelector(
  [(state) => state.collections.reports, selectProjectId],
  (reports, projectId) => filterByProject(reports, projectId).reverse(),
);

export const selectEnvironment = createAppSelector(
  [selectContext, selectFormatter, selectStates, selectLimitSets],
  (context, formatter, states, limitSets): Environment => ({
    context,
    formatter,
    limitSets,
    statesById: new Map(states.map((state) => [state.id, state])),
  }),
);

/** Null while the Calculator's input is invalid. */
export const selectCalculatorAir = createAppSelector(
  [(state) => selectDraft(state, 'calculator').air, selectContext],
  (draft, context) => {
    const input = completeStateDraft(draft);
    const result = input && solveAirState(input, context);
    return result?.ok ? result.properties : null;
  },
);

const selectLayerZones = createAppSelector(
  [
    (state) => selectSettings(state).chartLayers,
    (state) => selectLastInputs(state, 'roomCheck'),
    selectEnvironment,
  ],
  createLayerZones,
);

const selectProjectChart = createAppSelector(
  [
    (state) => selectSettings(state).chartLayers,
    selectResults,
    selectLayerZones,
    selectEnvironment,
  ],
  createProjectChart,
);

export const selectSkippedCount = createAppSelector(
  [(state) => state.skippedRecords],
  (skippedRecords) =>
    Object.values(skippedRecords).reduce((count, records) => count + records.length, 0),
);

export const selectChartSubject = createAppSelector(
  [
    (state) => selectSettings(state).chartLayout,
    selectProjectChart,
    selectContext,
    selectCalculatorAir,
  ],
  (layout, content, context, currentPoint) => ({ layout, content, context, currentPoint }),
);

/** What has been typed for the next report. The author starts as that of the last one. */
export const selectReportHeading = createAppSelector(
  [(state) => state.reportHeading, (state) => selectSettings(state).reportAuthor],
  (heading, author) => heading ?? { title: '', author },
);

/** The report of the active project without the records in `excludedIds`. Not memoized. */
export function selectReportData(state: AppState, excludedIds: Set<string>): ReportData {
  const isIncluded = ({ id }: { id: string }): boolean => !excludedIds.has(id);
  const { chartLayout, chartLayers } = selectSettings(state);
  return buildReportData(
    {
      ...selectReportHeading(state),
      timestamp: createTimestamp(),
      project: selectActiveProject(state),
      states: selectStates(state).filter(isIncluded),
      results: selectResults(state).filter(isIncluded),
      chartLayout,
      chartLayers,
      layerZones: selectLayerZones(state),
    },
    selectEnvironment(state),
  );
}
