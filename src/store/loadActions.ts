import { createDefaultInputs, createDefaultProject } from '../lib/records/defaults';
import { loadCollection } from '../lib/storage/collection';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type Collections,
  type Project,
} from '../lib/storage/recordSchemas';
import { selectFormatter, selectSettings } from './selectors';
import type { ActionContext, AppState } from './state';

export type LoadActions = {
  hydrateStore: () => Promise<void>;
  retryLoad: () => Promise<void>;
  /** Overwrites every key that could not be loaded. Call it only after the user confirms. */
  discardUnloadedData: () => void;
  dismissSkippedNotice: () => void;
};

function listFaultyNames({ loadFaults }: AppState): CollectionName[] {
  return COLLECTION_NAMES.filter((name) => loadFaults[name]);
}

/** A project for each id that records still refer to, so that losing the project list hides none of them. */
function recoverProjects(state: AppState): Project[] {
  const { states, results, limitSets, reports } = state.collections;
  const projectIds = new Set(
    [...states, ...results, ...limitSets, ...reports].map(({ projectId }) => projectId),
  );
  const prefix = selectFormatter(state).translate('project.recovered');
  const projects = [...projectIds].map((id, index) => ({
    ...createDefaultProject(id),
    name: `${prefix} ${index + 1}`,
  }));
  return projects.length > 0 ? projects : state.collections.projects;
}

export function createLoadActions({
  getState,
  setState,
  services,
  commitChanges,
}: ActionContext): LoadActions {
  async function loadCollections(names: CollectionName[]): Promise<void> {
    const loaded = await Promise.all(
      names.map(async (name) => ({ name, ...(await loadCollection(services.storage, name)) })),
    );

    const state = getState();
    const stored: Partial<Collections> = Object.fromEntries(
      loaded
        .filter(({ records }) => records.length > 0)
        .map(({ name, records }) => [name, records]),
    );
    setState({
      collections: { ...state.collections, ...stored },
      skippedRecords: {
        ...state.skippedRecords,
        ...Object.fromEntries(loaded.map(({ name, skippedRecords }) => [name, skippedRecords])),
      },
      loadFaults: Object.fromEntries(
        loaded.filter(({ fault }) => fault).map(({ name, fault }) => [name, fault]),
      ),
    });

    // The first launch stores the default project and settings that the state starts with.
    for (const name of ['projects', 'settings'] as const) {
      if (names.includes(name) && !stored[name] && !getState().loadFaults[name])
        commitChanges({ [name]: state.collections[name] });
    }
  }

  return {
    async hydrateStore() {
      await loadCollections(COLLECTION_NAMES);
      setState({
        isHydrated: true,
        defaultInputs: createDefaultInputs(selectSettings(getState()).units),
      });
    },
    retryLoad: () => loadCollections(listFaultyNames(getState())),
    discardUnloadedData() {
      const state = getState();
      const collections = {
        ...state.collections,
        projects: state.loadFaults.projects ? recoverProjects(state) : state.collections.projects,
      };
      setState({ loadFaults: {} });
      commitChanges(
        Object.fromEntries(listFaultyNames(state).map((name) => [name, collections[name]])),
      );
    },
    dismissSkippedNotice: () => setState({ isSkippedNoticeDismissed: true }),
  };
}
