import { v4 as createId } from 'uuid';
import type { Envelope } from '../constants/standards';
import { createTimestamp } from '../lib/i18n/dates';
import { createHumidityRatioInput } from '../lib/psychrometrics/solveAirState';
import type { StateInput } from '../lib/psychrometrics/types';
import { findDependentResults } from '../lib/records/references';
import { describeResult } from '../lib/results/describeResult';
import { RESULT_LAYERS } from '../lib/results/projectChart';
import type {
  Caption,
  Collections,
  LimitSet,
  SavedResult,
  SavedState,
} from '../lib/storage/recordSchemas';
import type { ToolInputs } from '../lib/storage/toolSchemas';
import { selectEnvironment, selectProjectId, selectSettings } from './selectors';
import type { ActionContext } from './state';

type RecordBase = Pick<SavedState, 'id' | 'projectId' | 'createdAt' | 'updatedAt'>;

/** Each action returns false, or null, if the change was refused. */
export type RecordActions = {
  saveState: (input: StateInput, caption: Caption) => boolean;
  updateState: (id: string, caption: Caption) => boolean;
  /** Also deletes the results that use the state. */
  deleteState: (id: string) => boolean;
  /** Also switches on the result's chart layer, and saves a mixed state as an independent state. */
  saveResult: (inputs: ToolInputs, caption: Caption) => boolean;
  updateResult: (id: string, changes: Partial<Caption & { inputs: ToolInputs }>) => boolean;
  deleteResult: (id: string) => boolean;
  /** Returns the new id. */
  saveLimitSet: (label: string, envelope: Envelope) => string | null;
  updateLimitSet: (id: string, label: string, envelope: Envelope) => boolean;
  /** Also deletes the results that use the limits. */
  deleteLimitSet: (id: string) => boolean;
};

function updateRecord<T extends RecordBase>(records: T[], id: string, changes: Partial<T>): T[] {
  return records.map((record) =>
    record.id === id ? { ...record, ...changes, updatedAt: createTimestamp() } : record,
  );
}

function removeRecord<T extends RecordBase>(records: T[], id: string): T[] {
  return records.filter((record) => record.id !== id);
}

export function createRecordActions({
  getState,
  setState,
  commitChanges,
}: ActionContext): RecordActions {
  const getStates = (): SavedState[] => getState().collections.states;
  const getResults = (): SavedResult[] => getState().collections.results;
  const getLimitSets = (): LimitSet[] => getState().collections.limitSets;

  function createRecordBase(): RecordBase {
    const timestamp = createTimestamp();
    return {
      id: createId(),
      projectId: selectProjectId(getState()),
      createdAt: timestamp,
      updatedAt: timestamp,
    };
  }

  function appendState(input: StateInput, caption: Caption): SavedState[] {
    return [...getStates(), { ...createRecordBase(), ...caption, input }];
  }

  /** Commits changes whose states and results each end with a new record. */
  function commitNewRecords(changes: Partial<Collections>): boolean {
    if (!commitChanges(changes)) return false;
    setState({
      lastSavedIds: [changes.states, changes.results].flatMap(
        (records) => records?.[records.length - 1]?.id ?? [],
      ),
    });
    return true;
  }

  function removeDependents(id: string): SavedResult[] {
    const dependents = new Set(findDependentResults(getResults(), id));
    return getResults().filter((result) => !dependents.has(result));
  }

  return {
    saveState: (input, caption) => commitNewRecords({ states: appendState(input, caption) }),
    updateState: (id, caption) =>
      commitChanges({ states: updateRecord<SavedState>(getStates(), id, caption) }),
    deleteState: (id) =>
      commitChanges({ results: removeDependents(id), states: removeRecord(getStates(), id) }),
    saveResult(inputs, caption) {
      const resultingAir = describeResult(inputs, selectEnvironment(getState()))?.resultingAir;
      const settings = selectSettings(getState());
      const layer = RESULT_LAYERS[inputs.kind];
      return commitNewRecords({
        ...(resultingAir && {
          states: appendState(createHumidityRatioInput(resultingAir), caption),
        }),
        results: [...getResults(), { ...createRecordBase(), ...caption, inputs }],
        ...(layer &&
          !settings.chartLayers.includes(layer) && {
            settings: [{ ...settings, chartLayers: [...settings.chartLayers, layer] }],
          }),
      });
    },
    updateResult: (id, changes) =>
      commitChanges({ results: updateRecord<SavedResult>(getResults(), id, changes) }),
    deleteResult: (id) => commitChanges({ results: removeRecord(getResults(), id) }),
    saveLimitSet(label, envelope) {
      const limitSet = { ...createRecordBase(), label, envelope };
      return commitChanges({ limitSets: [...getLimitSets(), limitSet] }) ? limitSet.id : null;
    },
    updateLimitSet: (id, label, envelope) =>
      commitChanges({ limitSets: updateRecord(getLimitSets(), id, { label, envelope }) }),
    deleteLimitSet: (id) =>
      commitChanges({ results: removeDependents(id), limitSets: removeRecord(getLimitSets(), id) }),
  };
}
