import { getFileName } from "../../Services/paths";
import { readIfPresent } from "../../Services/storageQueries";
import { ResourceLookup, type FaceReferences } from "../Collection/ResourceLookup";
import { SkipError, UserError } from "../errors";
import { decodeDefinition, DefinitionError } from "../Format/definition";
import { getPartPath, isDefinitionPath, isResourcePath } from "../Format/hostLayout";
import { findReferences } from "../Format/references";
import { decodeText } from "../Format/text";
import { getStorage, type Workspace } from "../Workspace";
import { UNDO_ACTION } from "./history";
import type { Step, StepFile } from "./Journal";
import type { FileChange, Planner } from "./OperationPlan";
import { planItems, type ItemPlan } from "./planOperation";

type DeletedResources = ResourceLookup<{ stepId: number; path: string }>;

function findRestoredReferences(changes: FileChange[]): FaceReferences | null {
  const definitionChange = changes.find(({ area, path }) => area === "host" && isDefinitionPath(path));
  if (!definitionChange?.content) return null;
  const scriptPath = getPartPath(getFileName(definitionChange.path), "script");
  const script = decodeText(changes.find(({ path }) => path === scriptPath)?.content ?? new Uint8Array());
  try {
    const { images, fonts, scriptNames } = findReferences({
      definition: decodeDefinition(definitionChange.content),
      script,
    });
    return { imageRefs: images, fontRefs: fonts, scriptRefs: scriptNames };
  } catch (error) {
    if (error instanceof DefinitionError) return null;
    throw error;
  }
}

/** A restored definition may need resources that this operation or a later one deleted. They come back first. */
async function restoreResources(
  { journal }: Workspace,
  deletedResources: DeletedResources,
  changes: FileChange[],
): Promise<FileChange[]> {
  const references = deletedResources.files.length > 0 ? findRestoredReferences(changes) : null;
  const restorations: FileChange[] = [];
  for (const { stepId, path } of references ? deletedResources.findUsedFiles(references) : []) {
    const content = await journal.readOriginal(stepId, path);
    restorations.push({ area: "host", path, expectedHash: null, content, isShared: true });
  }
  return restorations;
}

async function invertFile({ journal }: Workspace, step: Step, file: StepFile): Promise<FileChange> {
  return {
    area: file.area,
    path: file.path,
    expectedHash: file.newHash,
    content: await journal.readOriginal(step.id, file.path),
    // A deleted image may be back already, restored by the undo of a face that needs it.
    isShared: file.area === "host" && isResourcePath(file.path) && file.newHash === null,
    modifiedAt: file.originalModifiedAt ?? undefined,
    installedAt: file.originalInstalledAt ?? undefined,
  };
}

/** The index has just been refreshed, so it answers for a definition without another read. */
async function readCurrentHash(workspace: Workspace, { area, path }: StepFile): Promise<string | null> {
  const face = area === "host" && isDefinitionPath(path) ? workspace.index.getFace(getFileName(path)) : undefined;
  if (face?.path === path && face.definitionHash !== "") return face.definitionHash;
  const content = await readIfPresent(getStorage(workspace, area), path);
  return content && workspace.computeSha1(content);
}

async function planStepUndo(workspace: Workspace, step: Step, deletedResources: DeletedResources): Promise<ItemPlan> {
  const ownFiles = step.files.filter((file) => !file.isShared).reverse();
  const mainFile = ownFiles.find((file) => isDefinitionPath(file.path)) ?? ownFiles[0];
  const currentHash = mainFile && (await readCurrentHash(workspace, mainFile));
  if (mainFile && currentHash !== mainFile.newHash) {
    if (currentHash !== mainFile.originalHash) {
      throw new SkipError("failed", currentHash ? "Has changed since then" : "Was removed since then");
    }
    // The host app has put the old definition back, but not the images that were deleted once it changed.
    const restorations = await restoreResources(workspace, deletedResources, [
      await invertFile(workspace, step, mainFile),
    ]);
    if (restorations.length === 0) throw new SkipError("notApplicable", "Already back as it was");
    return { revertedStepId: step.id, prepareChanges: async () => restorations };
  }
  return {
    revertedStepId: step.id,
    releasedResources: step.files.flatMap(({ isShared, path, newHash }) =>
      isShared && newHash ? [{ path, expectedHash: newHash }] : [],
    ),
    async prepareChanges() {
      const changes: FileChange[] = [];
      for (const file of ownFiles) changes.push(await invertFile(workspace, step, file));
      return [...(await restoreResources(workspace, deletedResources, changes)), ...changes];
    },
  };
}

async function loadDeletedResources({ journal }: Workspace, firstStepId: number): Promise<DeletedResources> {
  const deletions = (await journal.getDeletionsAfter(firstStepId)).filter(({ path }) => isResourcePath(path));
  const earliestByPath = new Map(deletions.reverse().map((deletion) => [deletion.path, deletion]));
  return new ResourceLookup([...earliestByPath.values()]);
}

/** Reverts the items of a journaled operation: those with the given ids, or all that remain if there are no ids. */
export function createUndoPlanner(operationId: number): Planner {
  return async (workspace, ids, control) => {
    const steps = await workspace.journal.getSteps({ state: "done", operationId });
    const selectedIds = new Set(ids);
    const labels = steps.flatMap((step) =>
      step.itemId !== null && (ids.length === 0 || selectedIds.has(step.itemId))
        ? [{ id: step.itemId, title: step.title, step }]
        : [],
    );
    if (!steps[0] || labels.length === 0) throw new UserError("There is nothing left to undo");

    const deletedResources = await loadDeletedResources(workspace, steps[0].id);
    const plans = await planItems(labels, workspace.host.concurrency, control, ({ step }) =>
      planStepUndo(workspace, step, deletedResources),
    );
    return { action: UNDO_ACTION, label: "Undo", ...plans };
  };
}
