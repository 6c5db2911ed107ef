import { z } from 'zod';
import type { KeyValueStorage } from '../services';
import { COLLECTION_SCHEMAS, type CollectionName, type Collections } from './recordSchemas';

/** The version of stored collections and of project files. See docs/storage.md before changing it. */
export const FORMAT_VERSION = 1;

export const versionSchema = z.object({ version: z.number().int().positive() });
const storedCollectionSchema = z.object({ records: z.array(z.unknown()) });

/** Why a key could not be loaded. Such a key is not written until the user discards it. */
export type LoadFault = 'unreadable' | 'damaged' | 'newerVersion';

type LoadedCollection<Name extends CollectionName> = {
  records: Collections[Name];
  /** Records that failed validation, to be written back unchanged. */
  skippedRecords: unknown[];
  fault: LoadFault | null;
};

export function getStorageKey(name: CollectionName): string {
  return `dewcurve/${name}`;
}

/** Undefined if `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function parseCollection<Name extends CollectionName>(
  name: Name,
  text: string,
): LoadedCollection<Name> {
  const content = parseJson(text);
  const version = versionSchema.safeParse(content).data?.version;
  const storedRecords = storedCollectionSchema.safeParse(content).data?.records;
  if (version !== undefined && version > FORMAT_VERSION)
    return { records: [], skippedRecords: [], fault: 'newerVersion' };
  if (version === undefined || storedRecords === undefined)
    return { records: [], skippedRecords: [], fault: 'damaged' };

  const records: unknown[] = [];
  const skippedRecords: unknown[] = [];
  for (const storedRecord of storedRecords) {
    const result = COLLECTION_SCHEMAS[name].safeParse(storedRecord);
    if (result.success) records.push(result.data);
    else skippedRecords.push(storedRecord);
  }
  return { records: records as Collections[Name], skippedRecords, fault: null };
}

export async function loadCollection<Name extends CollectionName>(
  storage: KeyValueStorage,
  name: Name,
): Promise<LoadedCollection<Name>> {
  let text: string | null;
  try {
    text = await storage.getItem(getStorageKey(name));
  } catch {
    return { records: [], skippedRecords: [], fault: 'unreadable' };
  }
  return text === null
    ? { records: [], skippedRecords: [], fault: null }
    : parseCollection(name, text);
}

export function serializeCollection(records: unknown[], skippedRecords: unknown[]): string {
  return JSON.stringify({ version: FORMAT_VERSION, records: [...records, ...skippedRecords] });
}

export function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
