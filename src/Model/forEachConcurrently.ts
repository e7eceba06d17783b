/** How long work may hold the JavaScript thread before it lets rendering and touches through. */
const TIME_SLICE_MS = 16;

/**
 * Calls `processItem` for each item, in order, with at most `concurrency` calls in flight. After a rejection it starts
 * no further call, waits for those in flight, and rejects with the first error.
 */
export async function forEachConcurrently<Item>(
  items: readonly Item[],
  concurrency: number,
  processItem: (item: Item, index: number) => Promise<void> | void,
): Promise<void> {
  const errors: unknown[] = [];
  let nextIndex = 0;
  let sliceStartedAt = performance.now();
  let pendingYield: Promise<void> | null = null;

  async function yieldThread(): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartedAt = performance.now();
    pendingYield = null;
  }

  async function runWorker(): Promise<void> {
    while (nextIndex < items.length && errors.length === 0) {
      const index = nextIndex++;
      try {
        await processItem(items[index] as Item, index);
      } catch (error) {
        errors.push(error);
      }
      if (performance.now() - sliceStartedAt > TIME_SLICE_MS) await (pendingYield ??= yieldThread());
    }
  }

  await Promise.all(Array.from({ length: Math.min(concurrency, items.length) }, runWorker));
  if (errors.length > 0) throw errors[0];
}
