import { isAccessLost, rethrowIfAccessLost } from "../../Services/StorageError";
import { isUnused, readResourceUsage } from "../Collection/readResourceUsage";
import { scanCollection } from "../Collection/scanCollection";
import { describeError, UserError } from "../errors";
import { forEachConcurrently } from "../forEachConcurrently";
import type { Workspace } from "../Workspace";
import type { OperationControl, OperationPlan, OperationResult, PlannedItem } from "./OperationPlan";
import { createSkippedItem } from "./planOperation";
import { recoverJournal } from "./recoverJournal";
import { StepRunner } from "./StepRunner";

const CANCELLED = new UserError("Cancelled before its turn");

function isInterruption(error: unknown): boolean {
  return error === CANCELLED || isAccessLost(error);
}

/** Resolves to the error of each item that did not complete. */
async function runItems(
  workspace: Workspace,
  plan: OperationPlan,
  runner: StepRunner,
  { signal, onProgress }: OperationControl,
): Promise<Map<PlannedItem, unknown>> {
  const errorsByItem = new Map<PlannedItem, unknown>();
  let accessError: unknown = null;
  let finishedCount = 0;
  await forEachConcurrently(plan.items, plan.isSequential ? 1 : workspace.host.concurrency, async (item) => {
    if (accessError || signal?.aborted) {
      errorsByItem.set(item, accessError ?? CANCELLED);
      return;
    }
    try {
      await runner.run(item, await item.prepareChanges((note) => (item.note = note)));
    } catch (error) {
      errorsByItem.set(item, error);
      if (isAccessLost(error)) accessError = error;
    }
    onProgress?.(++finishedCount, plan.items.length);
  });
  return errorsByItem;
}

async function deleteReleasedResources(workspace: Workspace, runner: StepRunner, items: PlannedItem[]): Promise<void> {
  const released = new Map(items.flatMap((item) => item.releasedResources ?? []).map((entry) => [entry.path, entry]));
  if (released.size === 0) return;
  const usage = await readResourceUsage(workspace);
  await forEachConcurrently([...released.values()], workspace.host.concurrency, async ({ path, expectedHash }) => {
    const resource = usage.catalog.find(path);
    if (!resource || !isUnused(usage, resource)) return;
    const hash = await usage.catalog.getHash(resource);
    if (hash !== (expectedHash ?? hash)) return;
    await runner.run({ id: null, title: resource.name }, [
      { area: "host", path: resource.path, expectedHash: hash, content: null },
    ]);
  });
}

/** Rolls back failed items, deletes released resources and updates the index. Resolves to a note if images stay. */
async function finishRun(workspace: Workspace, runner: StepRunner, items: PlannedItem[]): Promise<string | null> {
  let note: string | null = null;
  try {
    await recoverJournal(workspace);
    await deleteReleasedResources(workspace, runner, items).catch(async (error: unknown) => {
      note = `Images were kept. ${describeError(error)}`;
      rethrowIfAccessLost(error);
      await recoverJournal(workspace);
    });
    await scanCollection(workspace);
  } catch {
    // The items' outcomes stand. The next refresh repeats the recovery and the scan, and reports this failure.
  }
  return note;
}

/** Runs the plan's items and reports on each. It does not reject because an item or the connection failed. */
export function executePlan(
  workspace: Workspace,
  plan: OperationPlan,
  control: OperationControl = {},
): Promise<OperationResult> {
  return workspace.mutex.run(async () => {
    const operationId = await workspace.journal.beginOperation(plan);
    const runner = new StepRunner(workspace, operationId);
    const errorsByItem = await runItems(workspace, plan, runner, control);
    const getCompletedItems = (): PlannedItem[] => plan.items.filter((item) => !errorsByItem.has(item));

    const errors = [...errorsByItem.values()];
    const needsFinishing = runner.hasTouchedFiles && !errors.some(isAccessLost);
    const runNote = needsFinishing ? await finishRun(workspace, runner, getCompletedItems()) : null;
    await plan.complete?.(getCompletedItems(), { wasInterrupted: errors.some(isInterruption) }).catch((error) => {
      for (const item of getCompletedItems()) errorsByItem.set(item, error);
    });

    const failedItems = plan.items.filter((item) => errorsByItem.has(item));
    const notes = getCompletedItems().flatMap(({ id, title, note }) => (note ? [{ id, title, note }] : []));
    const result: OperationResult = {
      action: plan.action,
      updated: plan.items.length - failedItems.length,
      skipped: [...plan.skipped, ...failedItems.map((item) => createSkippedItem(item, errorsByItem.get(item)))],
      notes: runNote ? [...notes, { id: "", title: plan.label, note: runNote }] : notes,
      remainingIds: failedItems.filter((item) => isInterruption(errorsByItem.get(item))).map((item) => item.id),
      wasCancelled: errors.includes(CANCELLED),
      operationId: runner.completedStepCount > 0 ? operationId : null,
    };
    await workspace.journal.finishOperation(operationId, result);
    return result;
  });
}
