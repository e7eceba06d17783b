import { getDisplayName } from "../Collection/WatchFace";
import { keepsDeletedImages } from "../Operations/history";
import type { OperationPlan, PlannedItem, Planner } from "../Operations/OperationPlan";
import { isImageFile, prepareFaceDeletion } from "../Organize/faceDeletion";
import { findDuplicates, type ComparedFace, type DuplicateGroup } from "./findDuplicates";
import { RunVerifier } from "./RunVerifier";

export interface DuplicatesPlan extends OperationPlan {
  /** Each copy is an item. A kept face never is. */
  groups: DuplicateGroup[];
  keepsDeletedImages: boolean;
}

/** Deletes all but the newest of each group of equal faces. It acts on the whole collection and ignores the ids. */
export const planDuplicates: Planner<DuplicatesPlan> = async (workspace, _ids, control) => {
  const { groups, skipped } = await findDuplicates(workspace, control);
  const verifier = new RunVerifier(workspace);

  function planCopy(kept: ComparedFace, { face, files, sourceHashes }: ComparedFace): PlannedItem {
    const keptPaths = new Set(kept.files.map((file) => file.path));
    return {
      id: face.id,
      title: getDisplayName(face),
      releasedResources: files
        .filter((file) => isImageFile(file) && !keptPaths.has(file.path))
        .map(({ path }) => ({ path })),
      async prepareChanges() {
        await verifier.assertUnchanged(kept.files, "The copy to keep has changed or was removed in the meantime");
        await verifier.assertUnchanged(files, "The watch has changed or was removed in the meantime");
        return prepareFaceDeletion(workspace, face, sourceHashes);
      },
    };
  }

  const items = groups.flatMap(({ kept, copies }) => copies.map((copy) => planCopy(kept, copy)));
  return {
    action: "deleteDuplicates",
    label: "Delete duplicates",
    items,
    skipped,
    groups,
    keepsDeletedImages: items.some((item) => item.releasedResources?.length) && keepsDeletedImages(workspace),
  };
};
