import type { KeyValueStorage } from '../services';

type Write = { key: string; value: string };

export type WriteQueue = {
  enqueueWrite: (key: string, value: string) => void;
  /** Runs the pending writes, a failed one included. Resolves to false if one fails. */
  flushWrites: () => Promise<boolean>;
};

/** Writes one value at a time, in order. A failed write stays at the head until the next flush. */
export function createWriteQueue(
  storage: KeyValueStorage,
  onFailureChange: (hasFailed: boolean) => void,
): WriteQueue {
  let pendingWrites: Write[] = [];
  let activeFlush: Promise<boolean> | null = null;
  let hasFailed = false;

  async function drainQueue(): Promise<boolean> {
    // Lets the caller enqueue all writes of one action, and assign `activeFlush`, first.
    await Promise.resolve();
    let isSuccessful = true;
    for (let write = pendingWrites.shift(); write; write = pendingWrites.shift()) {
      try {
        await storage.setItem(write.key, write.value);
      } catch {
        pendingWrites.unshift(write);
        isSuccessful = false;
        break;
      }
    }
    activeFlush = null;
    if (hasFailed === isSuccessful) {
      hasFailed = !isSuccessful;
      onFailureChange(hasFailed);
    }
    return isSuccessful;
  }

  function flushWrites(): Promise<boolean> {
    activeFlush ??= drainQueue();
    return activeFlush;
  }

  function enqueueWrite(key: string, value: string): void {
    // Replacing only the last write keeps the order between keys. After a failure every older value
    // of the key is dropped, so that on a full disk a delete is not stuck behind a larger value.
    const lastIndex = pendingWrites.length - 1;
    pendingWrites = pendingWrites.filter(
      (write, index) => write.key !== key || !(hasFailed || index === lastIndex),
    );
    pendingWrites.push({ key, value });
    void flushWrites();
  }

  return { enqueueWrite, flushWrites };
}
