import type { KeyValueStorage } from '../../src/lib/services';

export type MemoryStorage = KeyValueStorage & {
  items: Map<string, string>;
  /** Reads of these keys reject. */
  unreadableKeys: Set<string>;
  /** Writes reject once this reaches zero. */
  remainingWriteCount: number;
};

export function createMemoryStorage(initialItems: Record<string, string> = {}): MemoryStorage {
  const storage: MemoryStorage = {
    items: new Map(Object.entries(initialItems)),
    unreadableKeys: new Set(),
    remainingWriteCount: Infinity,
    async getItem(key) {
      if (storage.unreadableKeys.has(key))
        throw new Error(`Memory storage: key "${key}" is unreadable.`);
      return storage.items.get(key) ?? null;
    },
    async setItem(key, value) {
      if (storage.remainingWriteCount <= 0)
        throw new Error(`Memory storage: remainingWriteCount is 0 at key "${key}".`);
      storage.remainingWriteCount--;
      storage.items.set(key, value);
    },
  };
  return storage;
}
