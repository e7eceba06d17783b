import { FacePacker } from "../Collection/FacePacker";
import { resolveResources } from "../Collection/readInstalledWatch";
import { scanCollection } from "../Collection/scanCollection";
import { sumBy } from "../collections";
import { UserError } from "../errors";
import { assertArchiveSize } from "../Format/ZipReader";
import type { OperationPlan, Planner } from "../Operations/OperationPlan";
import { planFaces } from "../Operations/planOperation";
import { deletePartialBackup } from "./backupDirectory";
import { BackupWriter } from "./BackupWriter";
import { MAX_WATCH_COUNT } from "./manifest";
import { StagedBackup } from "./StagedBackup";

export interface BackupPlan extends OperationPlan {
  /** The total size of the files that go in. The backup is a little smaller, because definitions are deflated. */
  estimatedSizeBytes: number;
  protectedCount: number;
}

/** Backs up the faces with `ids`, in that order. The items change no journaled file, so there is nothing to undo. */
export const planBackup: Planner<BackupPlan> = async (workspace, ids, control) => {
  if (ids.length > MAX_WATCH_COUNT) throw new UserError("A backup holds at most 20,000 watches");
  await scanCollection(workspace, { isStrict: true });
  const packer = await FacePacker.load(workspace);
  const stagedBackup = new StagedBackup(workspace);
  const writer = new BackupWriter(stagedBackup);
  let estimatedSizeBytes = 0;
  let protectedCount = 0;

  const { items, skipped } = await planFaces(workspace, ids, control, async (face) => {
    const { resources, missingNames } = await resolveResources(packer.catalog, face);
    const sizeBytes = face.sizeBytes + sumBy(resources, (resource) => resource.sizeBytes);
    assertArchiveSize(sizeBytes);
    estimatedSizeBytes += sizeBytes;
    if (face.protected) protectedCount++;
    return {
      note: packer.describeGaps(face, missingNames),
      async prepareChanges(replaceNote) {
        stagedBackup.assertWritable();
        const { archive, note } = await packer.packFace(face);
        assertArchiveSize(archive.length);
        await writer.addWatch(face, archive);
        // A file can disappear after the plan, and the result must name that too.
        replaceNote(note);
        return [];
      },
    };
  });

  const complete: BackupPlan["complete"] = async (completedItems, { wasInterrupted }) => {
    try {
      if (wasInterrupted) throw new UserError("The backup was stopped, so nothing was saved");
      if (completedItems.length > 0) await writer.finish();
    } finally {
      await deletePartialBackup(workspace.documents);
    }
  };
  const totals = { estimatedSizeBytes, protectedCount };
  return { action: "createBackup", label: "Create backup", isSequential: true, items, skipped, complete, ...totals };
};

/** Ignores the operation's ids: an interrupted backup leaves nothing behind, so Retry starts over with every face. */
export const planCollectionBackup: Planner<BackupPlan> = (workspace, _ids, control) => {
  const ids = workspace.index.getFaces().map((face) => face.id);
  return planBackup(workspace, ids, control);
};
