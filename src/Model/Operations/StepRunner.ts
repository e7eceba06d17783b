import type { Statement } from "../../Services/Database";
import { getFileName, getPathKey } from "../../Services/paths";
import { readIfPresent } from "../../Services/storageQueries";
import { SkipError } from "../errors";
import { forEachConcurrently } from "../forEachConcurrently";
import { isDefinitionPath } from "../Format/hostLayout";
import { getStorage, type Workspace } from "../Workspace";
import { writeVerified } from "./fileTransaction";
import type { NewStep } from "./Journal";
import type { FileChange, PlannedItem } from "./OperationPlan";

export type StepDescription = Pick<PlannedItem, "title" | "edit" | "revertedStepId"> & { id: string | null };

interface HashedChange extends FileChange {
  newHash: string | null;
  /** Identifies the file across storage areas. */
  key: string;
}

interface CheckedChange extends HashedChange {
  originalContent: Uint8Array | null;
}

function getWatchId({ area, path }: FileChange): string | null {
  return area === "host" && isDefinitionPath(path) ? getFileName(path) : null;
}

/** Runs the steps of one operation: check for stale files, journal, write, complete. */
export class StepRunner {
  hasTouchedFiles = false;
  completedStepCount = 0;
  /** The SHA-1 of each shared resource that this run has confirmed or written, by key. */
  private readonly sharedHashes = new Map<string, string | null>();
  private readonly activeStepsByKey = new Map<string, Promise<unknown>>();

  constructor(
    private readonly workspace: Workspace,
    private readonly operationId: number,
  ) {}

  /** If this rejects after the step is journaled, the step stays pending and `recoverJournal` rolls it back. */
  async run(description: StepDescription, requestedChanges: FileChange[]): Promise<void> {
    let changes: HashedChange[] = [];
    await forEachConcurrently(requestedChanges, 1, async (change) => {
      const newHash = change.content && (await this.workspace.computeSha1(change.content));
      changes.push({ ...change, newHash, key: `${change.area}:${getPathKey(change.path)}` });
    });

    // Two faces can bring the same resource. The second waits, and then finds it in place.
    for (;;) {
      changes = changes.filter((change) => !change.isShared || this.sharedHashes.get(change.key) !== change.newHash);
      const conflictingChange = changes.find((change) => this.activeStepsByKey.has(change.key));
      if (!conflictingChange) break;
      await this.activeStepsByKey.get(conflictingChange.key);
    }
    const step = this.runExclusively(description, changes).finally(() => {
      for (const { key } of changes) this.activeStepsByKey.delete(key);
    });
    const settledStep = step.catch(() => undefined);
    for (const { key } of changes) this.activeStepsByKey.set(key, settledStep);
    await step;
  }

  private async runExclusively(description: StepDescription, hashedChanges: HashedChange[]): Promise<void> {
    const { journal, host } = this.workspace;
    const checkedChanges: (CheckedChange | null)[] = [];
    await forEachConcurrently(hashedChanges, host.concurrency, async (change, index) => {
      checkedChanges[index] = await this.checkChange(change);
    });
    const changes = checkedChanges.filter((change) => change !== null);
    if (changes.length === 0) {
      // A shared file may be back already, restored by the undo of a face that needs it.
      if (description.revertedStepId !== undefined) await journal.setStepState(description.revertedStepId, "undone");
      return;
    }

    this.hasTouchedFiles = true;
    const stepId = await journal.beginStep(this.describeStep(description, changes));
    const sharedChanges = changes.filter((change) => change.isShared);
    await forEachConcurrently(sharedChanges, host.concurrency, (change) => this.applyChange(change));
    for (const change of changes.filter(({ isShared }) => !isShared)) await this.applyChange(change);
    await journal.completeStep(stepId, description.revertedStepId, this.invalidateFaces(changes));

    for (const { key, newHash } of sharedChanges) this.sharedHashes.set(key, newHash);
    this.completedStepCount++;
  }

  /** Resolves to null for a shared resource that is already in place. */
  private async checkChange(change: HashedChange): Promise<CheckedChange | null> {
    const storage = getStorage(this.workspace, change.area);
    const isAbsent = change.expectedHash === null && (await storage.stat(change.path)) === null;
    const originalContent = isAbsent ? null : await readIfPresent(storage, change.path);
    const currentHash = originalContent && (await this.workspace.computeSha1(originalContent));
    if (change.isShared && currentHash === change.newHash) {
      this.sharedHashes.set(change.key, currentHash);
      return null;
    }
    if (currentHash === change.expectedHash) return { ...change, originalContent };
    const subject = getWatchId(change) ? "The watch" : getFileName(change.path);
    throw new SkipError("failed", `${subject} ${currentHash ? "has changed" : "was removed"} in the meantime`);
  }

  private describeStep({ id, title, edit }: StepDescription, changes: CheckedChange[]): NewStep {
    const files = changes.map((change) => {
      const face = this.workspace.index.getFace(getWatchId(change) ?? "");
      return {
        area: change.area,
        path: change.path,
        isShared: change.isShared ?? false,
        originalHash: change.expectedHash,
        newHash: change.newHash,
        originalModifiedAt: face?.modifiedAt ?? null,
        originalInstalledAt: face?.installedAt ?? null,
        originalContent: change.originalContent,
      };
    });
    return { operationId: this.operationId, itemId: id, title, edits: edit?.requests ?? null, files };
  }

  private async applyChange({ area, path, content, newHash, expectedHash, modifiedAt }: CheckedChange): Promise<void> {
    const storage = getStorage(this.workspace, area);
    if (content === null || newHash === null) return storage.delete(path);

    const setTime = async (): Promise<boolean> => modifiedAt !== undefined && storage.setModifiedTime(path, modifiedAt);
    // Where the file time cannot be set, rewriting the same content advances it.
    if (newHash === expectedHash && (await setTime())) return;
    await writeVerified(this.workspace, storage, {
      path,
      content,
      hash: newHash,
      isReplacement: expectedHash !== null,
    });
    await setTime();
  }

  private invalidateFaces(changes: CheckedChange[]): Statement[] {
    return changes.flatMap((change) => {
      const watchId = getWatchId(change);
      return watchId && change.content ? [this.workspace.index.invalidate(watchId, change.installedAt)] : [];
    });
  }
}
