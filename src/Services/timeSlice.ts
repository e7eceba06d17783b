/** Keeps long work from blocking the JavaScript thread, which also handles rendering and touches. */

const TIME_SLICE_MS = 16;

let sliceStartedAt = performance.now();
let pendingYield: Promise<void> | null = null;

/** On Android a timer waits for the next frame and never fires in the background. An idle callback does neither. */
function scheduleTask(task: () => void): void {
  if (typeof requestIdleCallback === "function") requestIdleCallback(task, { timeout: TIME_SLICE_MS });
  else setTimeout(task, 0);
}

export function isTimeSliceOver(): boolean {
  return performance.now() - sliceStartedAt > TIME_SLICE_MS;
}

/** Resolves in a new time slice, after the thread has served whatever was waiting. */
export function yieldThread(): Promise<void> {
  pendingYield ??= new Promise((resolve) =>
    scheduleTask(() => {
      sliceStartedAt = performance.now();
      pendingYield = null;
      resolve();
    }),
  );
  return pendingYield;
}
