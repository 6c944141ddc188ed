import { setImmediate, setTimeout } from "node:timers/promises";

export interface BatchLimits {
  /** The largest sum of item sizes in a batch. A larger item is processed alone. */
  maxBatchSize: number;
  /** The minimum pause between the end of a batch and the start of the next with the same key. */
  intervalMs: number;
}

interface Entry<Item, Result> {
  item: Item;
  size: number;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/**
 * Groups concurrent items by key, and processes one batch per key at a time. `processBatch` returns
 * one result per item of its last `getItems` call. Each call adds the items that have arrived
 * since, so that a retry does not keep them waiting.
 */
export function createBatcher<Item, Result>(
  { maxBatchSize, intervalMs }: BatchLimits,
  processBatch: (getItems: () => Item[]) => Promise<Result[]>,
) {
  const queues = new Map<string, Entry<Item, Result>[]>();

  function countFittingEntries(queue: Entry<Item, Result>[]): number {
    let totalSize = 0;
    return Math.max(1, queue.filter(({ size }) => (totalSize += size) <= maxBatchSize).length);
  }

  async function drainQueue(key: string, queue: Entry<Item, Result>[]): Promise<void> {
    await setImmediate();
    while (queue.length > 0) {
      let entryCount = 1;
      const getItems = () => {
        entryCount = countFittingEntries(queue);
        return queue.slice(0, entryCount).map(({ item }) => item);
      };
      await processBatch(getItems).then(
        (results) => results.forEach((result) => queue.shift()?.resolve(result)),
        (error) => queue.splice(0, entryCount).forEach(({ reject }) => reject(error)),
      );
      if (intervalMs > 0) await setTimeout(intervalMs);
    }
    queues.delete(key);
  }

  return function enqueue(key: string, item: Item, size = 1): Promise<Result> {
    const queue = queues.get(key) ?? [];
    if (!queues.has(key)) void drainQueue(key, queue);
    queues.set(key, queue);
    return new Promise((resolve, reject) => queue.push({ item, size, resolve, reject }));
  };
}
