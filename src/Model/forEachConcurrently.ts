import { isTimeSliceOver, yieldThread } from "../Services/timeSlice";

/**
 * Calls `processItem` for each item, in order, with at most `concurrency` calls in flight. After a rejection it starts
 * no further call, waits for those in flight, and rejects with the first error. It yields the thread between calls.
 */
export async function forEachConcurrently<Item>(
  items: readonly Item[],
  concurrency: number,
  processItem: (item: Item, index: number) => Promise<void> | void,
): Promise<void> {
  const errors: unknown[] = [];
  let nextIndex = 0;

  async function runWorker(): Promise<void> {
    while (nextIndex < items.length && errors.length === 0) {
      const index = nextIndex++;
      try {
        const pendingWork = processItem(items[index] as Item, index);
        if (pendingWork) await pendingWork;
      } catch (error) {
        errors.push(error);
      }
      if (isTimeSliceOver()) await yieldThread();
    }
  }

  await Promise.all(Array.from({ length: Math.min(concurrency, items.length) }, runWorker));
  if (errors.length > 0) throw errors[0];
}
