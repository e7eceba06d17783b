import { isAccessLost } from "../../Services/StorageError";
import { readInstalledWatch, resolveResources } from "../Collection/readInstalledWatch";
import { ResourceCatalog } from "../Collection/ResourceCatalog";
import { scanCollection } from "../Collection/scanCollection";
import type { WatchFace } from "../Collection/WatchFace";
import { sumBy } from "../collections";
import { SkipError, UserError } from "../errors";
import { writeArchive } from "../Format/archive";
import { IMAGES_DIRECTORY } from "../Format/hostLayout";
import { buildsImageNames } from "../Format/references";
import { assertArchiveSize } from "../Format/ZipReader";
import { formatCount } from "../formatText";
import type { OperationPlan, PlannedItem, Planner } from "../Operations/OperationPlan";
import { planFaces } from "../Operations/planOperation";
import type { Workspace } from "../Workspace";
import { deletePartialBackup } from "./backupDirectory";
import { BackupWriter } from "./BackupWriter";
import { MAX_WATCH_COUNT } from "./manifest";
import { StagedBackup } from "./StagedBackup";

export interface BackupPlan extends OperationPlan {
  /** The total size of the files that go in. The backup is a little smaller, because definitions are deflated. */
  estimatedSizeBytes: number;
  protectedCount: number;
}

interface BackupSource {
  workspace: Workspace;
  catalog: ResourceCatalog;
  /** Whether the catalog may lack images, as with an FTP server that hides dot-files. */
  mayHideImages: boolean;
}

/** Images with a plain reference are found by name. Only those whose name a script assembles depend on the listing. */
async function loadSource(workspace: Workspace): Promise<BackupSource> {
  const source = { workspace, catalog: await ResourceCatalog.load(workspace), mayHideImages: false };
  if (!workspace.index.getFaces().some((face) => buildsImageNames(face.scriptRefs))) return source;
  try {
    await workspace.host.verifyListing(IMAGES_DIRECTORY);
    return source;
  } catch (error) {
    if (isAccessLost(error)) throw error;
    return { ...source, mayHideImages: true };
  }
}

/** What the backup lacks of `face`, for the user. */
function describeGaps({ mayHideImages }: BackupSource, face: WatchFace, missingNames: string[]): string | undefined {
  if (face.unreadableCause !== null) return "Copied without its images: its file can't be read to find them";
  const [firstName, ...otherNames] = missingNames;
  if (firstName) {
    const others = otherNames.length > 0 ? ` and ${formatCount(otherNames.length, "more file")}` : "";
    return `Incomplete: can't find ${firstName}${others} in the host app folder`;
  }
  if (mayHideImages && buildsImageNames(face.scriptRefs)) return "May lack images: the folder listing hides some files";
  return undefined;
}

/** Packs `face` as it is, without decoding it. */
async function packFace(source: BackupSource, face: WatchFace): Promise<{ archive: Uint8Array; note?: string }> {
  const { workspace, catalog } = source;
  const { missingNames, ...files } = await readInstalledWatch(workspace, catalog, face);
  const { definition } = files.parts;
  // The resources were chosen by the references in the index, which describe one version of the definition.
  if (definition && face.definitionHash && (await workspace.computeSha1(definition)) !== face.definitionHash) {
    throw new SkipError("failed", "The watch has changed in the meantime");
  }
  const archive = await writeArchive(files);
  assertArchiveSize(archive.length);
  return { archive, note: describeGaps(source, face, missingNames) };
}

/** Backs up the faces with `ids`, in that order. The items change no journaled file, so there is nothing to undo. */
export const planBackup: Planner<BackupPlan> = async (workspace, ids, control) => {
  if (ids.length > MAX_WATCH_COUNT) throw new UserError("A backup holds at most 20,000 watches");
  await scanCollection(workspace, { isStrict: true });
  const source = await loadSource(workspace);
  const stagedBackup = new StagedBackup(workspace);
  const writer = new BackupWriter(stagedBackup);
  let estimatedSizeBytes = 0;
  let protectedCount = 0;

  const { items, skipped } = await planFaces(workspace, ids, control, async (face) => {
    const { resources, missingNames } = await resolveResources(source.catalog, face);
    const sizeBytes = face.sizeBytes + sumBy(resources, (resource) => resource.sizeBytes);
    assertArchiveSize(sizeBytes);
    estimatedSizeBytes += sizeBytes;
    if (face.protected) protectedCount++;
    return {
      note: describeGaps(source, face, missingNames),
      async prepareChanges(this: PlannedItem) {
        stagedBackup.assertWritable();
        const { archive, note } = await packFace(source, face);
        await writer.addWatch(face, archive);
        // A file can disappear after the plan, and the result must name that too.
        this.note = note;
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
