import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../lib/services';
import { createWriteQueue } from '../lib/storage/writeQueue';
import { createCommit } from './commit';
import { createExportActions, type ExportActions } from './exportActions';
import { createInitialState } from './initialState';
import { createLoadActions, type LoadActions } from './loadActions';
import { createPreferenceActions, type PreferenceActions } from './preferenceActions';
import { createProjectActions, type ProjectActions } from './projectActions';
import { createPurchaseActions, type PurchaseActions } from './purchaseActions';
import { createRecordActions, type RecordActions } from './recordActions';
import type { ActionContext, AppState } from './state';

export type AppActions = LoadActions &
  PreferenceActions &
  RecordActions &
  ProjectActions &
  ExportActions &
  PurchaseActions &
  Pick<ActionContext, 'flushWrites'>;

export type AppStore = StoreApi<AppState> & { actions: AppActions; services: Services };

/** Call `actions.hydrateStore` before any other action. */
export function createAppStore(services: Services): AppStore {
  const store = createStore<AppState>(() => createInitialState(services));
  const writeQueue = createWriteQueue(services.storage, (hasWriteFailure) =>
    store.setState({ hasWriteFailure }),
  );
  const context: ActionContext = {
    ...store,
    services,
    commitChanges: createCommit(store, writeQueue),
    flushWrites: writeQueue.flushWrites,
  };
  return {
    ...store,
    services,
    actions: {
      ...createLoadActions(context),
      ...createPreferenceActions(context),
      ...createRecordActions(context),
      ...createProjectActions(context),
      ...createExportActions(context),
      ...createPurchaseActions(context),
      flushWrites: writeQueue.flushWrites,
    },
  };
}
