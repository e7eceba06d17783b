import { rethrowIfAccessLost } from "../../Services/StorageError";
import { deletePartialBackup } from "../Backup/backupDirectory";
import { scanCollection } from "../Collection/scanCollection";
import { getDisplayName, type WatchFace } from "../Collection/WatchFace";
import { describeError, SkipError, UserError } from "../errors";
import { forEachConcurrently } from "../forEachConcurrently";
import type { Workspace } from "../Workspace";
import { abortWrite } from "./fileTransaction";
import type { ItemLabel, OperationControl, OperationPlan, PlannedItem, Planner, SkippedItem } from "./OperationPlan";
import { recoverJournal } from "./recoverJournal";

export type ItemPlan = Omit<PlannedItem, keyof ItemLabel> & Partial<ItemLabel>;
type ItemPlans = Pick<OperationPlan, "items" | "skipped">;

/** Repairs an interrupted operation, then brings the index up to date. */
export function refreshCollection(workspace: Workspace): Promise<void> {
  return workspace.mutex.run(async () => {
    await deletePartialBackup(workspace.documents);
    await recoverJournal(workspace);
    const { interruptedPaths } = await scanCollection(workspace);
    if (interruptedPaths.length === 0) return;
    // Their journal is not this one: the app was reinstalled, or last reached the directory in another access mode.
    for (const path of interruptedPaths) await abortWrite(workspace.host, path).catch(rethrowIfAccessLost);
    await scanCollection(workspace);
  });
}

/** Runs `planner` against a fresh index. Rejects when the whole operation is refused. */
export async function planOperation<Plan extends OperationPlan>(
  workspace: Workspace,
  planner: Planner<Plan>,
  ids: string[],
  control: OperationControl = {},
): Promise<Plan> {
  await refreshCollection(workspace);
  return workspace.mutex.run(() => planner(workspace, [...new Set(ids)], control));
}

export function createSkippedItem({ id, title, thumbnailPath }: ItemLabel, error: unknown): SkippedItem {
  const reason = error instanceof SkipError ? error.reason : "failed";
  return { id, title, thumbnailPath, reason, cause: describeError(error) };
}

/** Plans each label. One whose `planItem` rejects is skipped with the cause; lost access refuses the whole plan. */
export async function planItems<Label extends ItemLabel>(
  labels: Label[],
  concurrency: number,
  control: OperationControl,
  planItem: (label: Label, index: number) => Promise<ItemPlan> | ItemPlan,
): Promise<ItemPlans> {
  const outcomes: (PlannedItem | SkippedItem)[] = new Array(labels.length);
  let completedCount = 0;
  await forEachConcurrently(labels, concurrency, async (label, index) => {
    if (control.signal?.aborted) throw new UserError("Cancelled");
    try {
      const { id, title, thumbnailPath } = label;
      outcomes[index] = { id, title, thumbnailPath, ...(await planItem(label, index)) };
    } catch (error) {
      rethrowIfAccessLost(error);
      outcomes[index] = createSkippedItem(label, error);
    }
    control.onProgress?.(++completedCount, labels.length);
  });
  return {
    items: outcomes.filter((outcome) => "prepareChanges" in outcome),
    skipped: outcomes.filter((outcome) => "reason" in outcome),
  };
}

/** `planItems` for the installed faces with `ids`. */
export function planFaces(
  workspace: Workspace,
  ids: string[],
  control: OperationControl,
  planFace: (face: WatchFace, index: number) => Promise<ItemPlan> | ItemPlan,
): Promise<ItemPlans> {
  const labels = ids.map((id) => {
    const face = workspace.index.getFace(id);
    return { id, title: face ? getDisplayName(face) : id, face };
  });
  return planItems(labels, workspace.host.concurrency, control, ({ face }, index) => {
    if (!face) throw new SkipError("failed", "No longer in the host app folder");
    return planFace(face, index);
  });
}

export function assertNotProtected(face: Pick<WatchFace, "protected">): void {
  if (face.protected) throw new SkipError("protected", "Protected");
}

export function assertReadable(face: WatchFace): void {
  if (face.unreadableCause === null) return;
  assertNotProtected(face);
  throw new SkipError("failed", face.unreadableCause);
}
