import type { StoreApi } from 'zustand/vanilla';
import { MAX_COLLECTION_BYTES } from '../constants/limits';
import { countBytes, getStorageKey, serializeCollection } from '../lib/storage/collection';
import type { CollectionName } from '../lib/storage/recordSchemas';
import type { WriteQueue } from '../lib/storage/writeQueue';
import type { ActionContext, AppState } from './state';

/** While one of these cannot be loaded, changes to it apply in memory only. */
const PREFERENCE_COLLECTIONS: CollectionName[] = ['settings', 'lastInputs'];

export function createCommit(
  { getState, setState }: StoreApi<AppState>,
  writeQueue: WriteQueue,
): ActionContext['commitChanges'] {
  return (changes) => {
    const { collections, skippedRecords, loadFaults } = getState();
    const names = Object.keys(changes) as CollectionName[];

    // Without the stored projects, a new record would belong to a project that is never written.
    const isBlocked = names.some(
      (name) => !PREFERENCE_COLLECTIONS.includes(name) && (loadFaults[name] ?? loadFaults.projects),
    );
    if (isBlocked) {
      setState({ notice: 'storage.blocked' });
      return false;
    }

    const nextCollections = { ...collections, ...changes };
    const writes = names
      .filter((name) => !loadFaults[name])
      .map((name) => ({
        name,
        value: serializeCollection(nextCollections[name], skippedRecords[name] ?? []),
      }));
    const isDeletion = names.some(
      (name) => nextCollections[name].length < collections[name].length,
    );
    if (!isDeletion && writes.some(({ value }) => countBytes(value) > MAX_COLLECTION_BYTES)) {
      setState({ notice: 'storage.full' });
      return false;
    }

    setState({ collections: nextCollections });
    for (const { name, value } of writes) writeQueue.enqueueWrite(getStorageKey(name), value);
    return true;
  };
}
