/** Packs installed faces into .watch files, for Export and Share. */
import { readInstalledWatch, resolveResources } from "../Collection/readInstalledWatch";
import { ResourceCatalog } from "../Collection/ResourceCatalog";
import { getDisplayName, type WatchFace } from "../Collection/WatchFace";
import { SkipError } from "../errors";
import { FileNameAllocator, toSafeStem } from "../fileNames";
import { ARCHIVE_EXTENSION, writeArchive } from "../Format/archive";
import type { FileChange, OperationControl, OperationPlan } from "../Operations/OperationPlan";
import { assertNotProtected, assertReadable, planFaces } from "../Operations/planOperation";
import type { Workspace } from "../Workspace";

const LISTED_NAME_COUNT = 3;

export interface ArchiveDestination {
  /** The file names that are taken already. */
  existingNames: string[];
  /** Called when the face's turn comes. */
  storeArchive(archive: { watchId: string; fileName: string; content: Uint8Array }): Promise<FileChange[]>;
}

function describeMissingNames(missingNames: string[]): string | undefined {
  if (missingNames.length === 0) return undefined;
  const otherCount = missingNames.length - LISTED_NAME_COUNT;
  const names = missingNames.slice(0, LISTED_NAME_COUNT).join(", ") + (otherCount > 0 ? ` and ${otherCount} more` : "");
  return `Goes without ${names}, missing from the host app folder`;
}

async function packFace(
  workspace: Workspace,
  catalog: ResourceCatalog,
  face: WatchFace,
  plannedMissingNames: string[],
): Promise<Uint8Array> {
  const files = await readInstalledWatch(workspace, catalog, face);
  // The resources were chosen by the indexed definition. Another one may need others, or be protected.
  const definitionHash = files.parts.definition && (await workspace.computeSha1(files.parts.definition));
  if (definitionHash !== face.definitionHash) throw new SkipError("failed", "The watch has changed in the meantime");
  const removedName = files.missingNames.find((name) => !plannedMissingNames.includes(name));
  if (removedName) throw new SkipError("failed", `${removedName} was removed in the meantime`);
  return writeArchive(files);
}

export async function planArchives(
  workspace: Workspace,
  ids: string[],
  control: OperationControl,
  { existingNames, storeArchive }: ArchiveDestination,
): Promise<Pick<OperationPlan, "items" | "skipped">> {
  const catalog = await ResourceCatalog.load(workspace);
  const allocator = new FileNameAllocator(existingNames);
  return planFaces(workspace, ids, control, async (face) => {
    assertNotProtected(face);
    assertReadable(face);
    const fileName = allocator.allocate(toSafeStem(getDisplayName(face), "Watch"), ARCHIVE_EXTENSION);
    const { missingNames } = await resolveResources(catalog, face);
    return {
      note: describeMissingNames(missingNames),
      prepareChanges: async () =>
        storeArchive({ watchId: face.id, fileName, content: await packFace(workspace, catalog, face, missingNames) }),
    };
  });
}
