/** Rolls back every step that a failure, a lost connection or a killed process left pending. */
import { getFileName } from "../../Services/paths";
import { rethrowIfAccessLost } from "../../Services/StorageError";
import { readIfPresent } from "../../Services/storageQueries";
import { isUnused, readResourceUsage } from "../Collection/readResourceUsage";
import { UserError } from "../errors";
import { isDefinitionPath } from "../Format/hostLayout";
import { getStorage, type Workspace } from "../Workspace";
import { abortWrite, writeVerified } from "./fileTransaction";
import type { Step, StepFile } from "./Journal";

async function readHash(workspace: Workspace, { area, path }: StepFile): Promise<string | null> {
  const content = await readIfPresent(getStorage(workspace, area), path);
  return content && workspace.computeSha1(content);
}

async function restoreOriginal(workspace: Workspace, step: Step, file: StepFile, exists: boolean): Promise<void> {
  const { area, path, originalHash } = file;
  const storage = getStorage(workspace, area);
  const content = await workspace.journal.readOriginal(step.id, path);
  if (content === null || originalHash === null) return storage.delete(path);
  await writeVerified(workspace, storage, { path, content, hash: originalHash, isReplacement: exists });
}

async function rollBackStep(workspace: Workspace, step: Step): Promise<void> {
  const { journal, index } = workspace;
  for (const { area, path } of step.files) await abortWrite(getStorage(workspace, area), path);

  const ownFiles: (StepFile & { currentHash: string | null })[] = [];
  for (const file of step.files.filter(({ isShared }) => !isShared)) {
    ownFiles.unshift({ ...file, currentHash: await readHash(workspace, file) });
  }
  // Someone else has written to the face since. Their content stays, with the files around it.
  if (ownFiles.some((file) => ![file.originalHash, file.newHash, null].includes(file.currentHash))) {
    return journal.setStepState(step.id, "done");
  }
  for (const file of ownFiles) {
    if (file.currentHash !== file.originalHash) await restoreOriginal(workspace, step, file, file.currentHash !== null);
    if (file.originalModifiedAt !== null && file.originalInstalledAt !== null && isDefinitionPath(file.path)) {
      await getStorage(workspace, file.area).setModifiedTime(file.path, file.originalModifiedAt);
      await workspace.database.execute([index.invalidate(getFileName(file.path), file.originalInstalledAt)]);
    }
  }
  if (step.files.some((file) => file.isShared)) await journal.setStepState(step.id, "rolledBack");
  else await journal.deleteStep(step.id);
}

/** Deletes the resources that rolled-back steps created, unless a face has come to use them. */
async function deleteAbandonedResources(workspace: Workspace): Promise<void> {
  const steps = await workspace.journal.getSteps({ state: "rolledBack" });
  if (steps.length === 0) return;
  const usage = await readResourceUsage(workspace).catch((error: unknown) => {
    // Without proof that they are unused, the resources stay. An orphan image does no harm.
    if (error instanceof UserError) return null;
    throw error;
  });
  for (const step of steps) {
    for (const file of step.files.filter(({ isShared }) => isShared)) {
      const resource = usage?.catalog.find(file.path);
      const isAbandoned = usage && resource && isUnused(usage, resource);
      if (isAbandoned && (await readHash(workspace, file)) === file.newHash) await workspace.host.delete(file.path);
    }
    await workspace.journal.deleteStep(step.id);
  }
}

/** Rejects only when access is lost. A step that cannot be rolled back now stays pending for the next call. */
export async function recoverJournal(workspace: Workspace): Promise<void> {
  const pendingSteps = await workspace.journal.getSteps({ state: "pending" });
  for (const step of pendingSteps.reverse()) await rollBackStep(workspace, step).catch(rethrowIfAccessLost);
  await deleteAbandonedResources(workspace).catch(rethrowIfAccessLost);
}
