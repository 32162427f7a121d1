interface PendingItem<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Groups concurrent calls into batches, with one batch in flight. An item waits for the batch
 * before it, never for a timer. `processBatch` returns one result per item, in order.
 */
export function createBatcher<Item, Result>(
  maxBatchSize: number,
  processBatch: (items: Item[]) => Promise<Result[]>,
): (item: Item) => Promise<Result> {
  const queue: PendingItem<Item, Result>[] = [];
  let isDraining = false;

  async function drainQueue(): Promise<void> {
    while (queue.length > 0) {
      const batch = queue.splice(0, maxBatchSize);
      try {
        const results = await processBatch(batch.map(({ item }) => item));
        // Deferred, so that the next batch is in flight while the callers use these results.
        setImmediate(() => results.forEach((result, index) => batch[index]?.resolve(result)));
      } catch (error) {
        for (const { reject } of batch) reject(error);
      }
    }
    isDraining = false;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject });
      if (isDraining) return;
      isDraining = true;
      setImmediate(drainQueue);
    });
}
