import { FacePacker } from "../Collection/FacePacker";
import { resolveResources } from "../Collection/readInstalledWatch";
import { getDisplayName } from "../Collection/WatchFace";
import { FileNameAllocator, toSafeStem } from "../fileNames";
import { ARCHIVE_EXTENSION } from "../Format/archive";
import type { FileChange, OperationControl, OperationPlan } from "../Operations/OperationPlan";
import { assertNotProtected, assertReadable, planFaces } from "../Operations/planOperation";
import type { Workspace } from "../Workspace";

export interface ArchiveDestination {
  /** The file names that are taken already. */
  existingNames: string[];
  /** Called when the face's turn comes. */
  storeArchive(archive: { watchId: string; fileName: string; content: Uint8Array }): Promise<FileChange[]>;
}

/** Plans one .watch file with a name of its own for each face, for Export and Share. */
export async function planArchives(
  workspace: Workspace,
  ids: string[],
  control: OperationControl,
  { existingNames, storeArchive }: ArchiveDestination,
): Promise<Pick<OperationPlan, "items" | "skipped">> {
  const packer = await FacePacker.load(workspace);
  const allocator = new FileNameAllocator(existingNames);
  return planFaces(workspace, ids, control, async (face) => {
    assertNotProtected(face);
    assertReadable(face);
    const fileName = allocator.allocate(toSafeStem(getDisplayName(face), "Watch"), ARCHIVE_EXTENSION);
    const { missingNames } = await resolveResources(packer.catalog, face);
    return {
      note: packer.describeGaps(face, missingNames),
      async prepareChanges(replaceNote) {
        const { archive, note } = await packer.packFace(face);
        // A file can disappear after the plan, and the result must name that too.
        replaceNote(note);
        return storeArchive({ watchId: face.id, fileName, content: archive });
      },
    };
  });
}
