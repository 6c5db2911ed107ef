import { getStorageKey, serializeCollection } from '../../src/lib/storage/collection';
import { COLLECTION_NAMES } from '../../src/lib/storage/recordSchemas';
import { createAppStore, type AppStore } from '../../src/store/createAppStore';
import { createFakeServices } from '../fakes/fakeServices';
import { createMemoryStorage, type MemoryStorage } from '../fakes/memoryStorage';
import {
  createOfficeSample,
  createSurveySample,
  createWinterSample,
  type Sample,
} from './sampleProjects';

const SAMPLES: Record<string, () => Sample> = {
  empty: () => ({}),
  office: createOfficeSample,
  winter: createWinterSample,
  single: () => createSurveySample(1),
  survey: () => createSurveySample(60),
};

export function storeSample(sample: Sample): MemoryStorage {
  return createMemoryStorage(
    Object.fromEntries(
      COLLECTION_NAMES.map((name) => [
        getStorageKey(name),
        serializeCollection(sample[name] ?? [], []),
      ]),
    ),
  );
}

/** A storage that holds the sample `sampleName`, with an optional `fault`. */
export function createSampleStorage(sampleName: string, fault: string | null): MemoryStorage {
  const sample = SAMPLES[sampleName]?.();
  if (!sample)
    throw new Error(
      `Unknown sampleName "${sampleName}"; expected one of ${Object.keys(SAMPLES).join(', ')}.`,
    );

  const storage = storeSample(sample);
  const statesKey = getStorageKey('states');
  if (fault === 'write') storage.remainingWriteCount = 0;
  if (fault === 'read') storage.unreadableKeys.add(statesKey);
  if (fault === 'record')
    storage.items.set(
      statesKey,
      serializeCollection(sample.states ?? [], [{ label: 'Invalid record' }]),
    );
  return storage;
}

export async function openSampleStore(sample: Sample): Promise<AppStore> {
  const store = createAppStore(createFakeServices({ storage: storeSample(sample) }));
  await store.actions.hydrateStore();
  return store;
}
