import type { StoreApi } from 'zustand/vanilla';
import type { TranslationKey } from '../constants/translations';
import type { DeviceLocale, Services } from '../lib/services';
import type { LoadFault } from '../lib/storage/collection';
import type { CollectionName, Collections } from '../lib/storage/recordSchemas';
import type { InputsOf, ScreenKind, ToolKind } from '../lib/storage/toolSchemas';
import type { Draft } from '../lib/units/draft';

export type DraftOf<Kind extends ScreenKind> = Draft<InputsOf<Kind>>;

export type ReportHeading = { title: string; author: string };

export type AppState = {
  isHydrated: boolean;
  deviceLocales: DeviceLocale[];
  /** What is stored. Everything else about a record is derived by the selectors. */
  collections: Collections;
  skippedRecords: Partial<Record<CollectionName, unknown[]>>;
  loadFaults: Partial<Record<CollectionName, LoadFault>>;
  isSkippedNoticeDismissed: boolean;
  hasWriteFailure: boolean;
  defaultInputs: { [Kind in ScreenKind]: InputsOf<Kind> };
  /** What has been typed since launch, valid or not. */
  drafts: { [Kind in ScreenKind]?: DraftOf<Kind> };
  /** The saved result that a tool's draft was loaded from, and that Update replaces. */
  openedResultIds: Partial<Record<ToolKind, string | null>>;
  /** The records that the latest save created. */
  lastSavedIds: string[];
  reportHeading: ReportHeading | null;
  appStoreStatus: 'pending' | 'answered' | 'unreachable';
  purchaseRefusalReason: string | null;
  /** A short message that disappears by itself. */
  notice: TranslationKey | null;
};

/** What actions are built from. */
export type ActionContext = Pick<StoreApi<AppState>, 'getState' | 'setState'> & {
  services: Services;
  /**
   * Applies `changes` and writes them in key order: list a parent before its dependents when
   * creating, and after them when deleting. If it refuses, it changes nothing, shows why, and returns false.
   */
  commitChanges: (changes: Partial<Collections>) => boolean;
  /** Resolves to whether every committed change is in storage. */
  flushWrites: () => Promise<boolean>;
};
