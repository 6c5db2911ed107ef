import {
  createDefaultInputs,
  createDefaultProject,
  createDefaultSettings,
} from '../lib/records/defaults';
import type { Services } from '../lib/services';
import type { AppState } from './state';

/** The state of a first launch. Hydration replaces what storage holds. */
export function createInitialState({ deviceLocales }: Services): AppState {
  const settings = createDefaultSettings(deviceLocales);
  return {
    isHydrated: false,
    deviceLocales,
    collections: {
      settings: [settings],
      lastInputs: [],
      projects: [createDefaultProject()],
      states: [],
      limitSets: [],
      results: [],
      reports: [],
    },
    skippedRecords: {},
    loadFaults: {},
    isSkippedNoticeDismissed: false,
    hasWriteFailure: false,
    defaultInputs: createDefaultInputs(settings.units),
    drafts: {},
    openedResultIds: {},
    lastSavedIds: [],
    reportHeading: null,
    appStoreStatus: 'pending',
    purchaseRefusalReason: null,
    notice: null,
  };
}
