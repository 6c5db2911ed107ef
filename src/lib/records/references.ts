import type { SavedResult } from '../storage/recordSchemas';
import type { ToolInputs } from '../storage/toolSchemas';

/** The keys under which tool inputs, at any depth, hold the id of another record. */
const REFERENCE_KEYS = ['stateId', 'limitSetId'];

export function getReferencedIds(value: unknown): string[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) =>
    REFERENCE_KEYS.includes(key) && typeof child === 'string' ? child : getReferencedIds(child),
  );
}

export function replaceReferencedIds(inputs: ToolInputs, newIds: Map<string, string>): ToolInputs {
  return JSON.parse(JSON.stringify(inputs), (key, value) =>
    REFERENCE_KEYS.includes(key) ? (newIds.get(value) ?? value) : value,
  );
}

/** The results that use the saved state or limit set with `id`. */
export function findDependentResults(results: SavedResult[], id: string): SavedResult[] {
  return results.filter(({ inputs }) => getReferencedIds(inputs).includes(id));
}
