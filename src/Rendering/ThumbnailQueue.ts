const CONCURRENCY = 2;

/** Runs a few tasks at a time, the most recent first: those are the rows that the user has just scrolled to. */
export class ThumbnailQueue {
  private readonly waitingTasks: (() => Promise<void>)[] = [];
  private runningCount = 0;

  /** Rejects without running `task` if `signal` aborts before its turn. */
  run<Result>(task: () => Promise<Result>, signal: AbortSignal): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.waitingTasks.push(async () => {
        // A timer lets touches and rendering in between two tasks.
        if (!signal.aborted) await new Promise((resume) => setTimeout(resume, 0));
        if (signal.aborted) reject(new Error("The thumbnail request was aborted"));
        else await task().then(resolve, reject);
      });
      void this.drain();
    });
  }

  private async drain(): Promise<void> {
    if (this.runningCount >= CONCURRENCY) return;
    this.runningCount++;
    for (let task = this.waitingTasks.pop(); task; task = this.waitingTasks.pop()) await task();
    this.runningCount--;
  }
}
