import { joinPath } from "../../Services/paths";
import { listFiles } from "../../Services/storageQueries";
import { FileNameAllocator, toSafeStem } from "../fileNames";
import { ARCHIVE_EXTENSION, writeArchive, type WatchFiles } from "../Format/archive";
import { planInstall } from "../Install/planInstall";
import { SOURCE_DIRECTORIES } from "../Install/watchDirectories";
import type { FileChange, PlannedItem, Planner } from "../Operations/OperationPlan";
import type { Workspace } from "../Workspace";

async function prepareArchiveChange({ documents }: Workspace, title: string, files: WatchFiles): Promise<FileChange> {
  const existingNames = (await listFiles(documents, SOURCE_DIRECTORIES.sd)).map((entry) => entry.name);
  const fileName = new FileNameAllocator(existingNames).allocate(toSafeStem(title, "Photo watch"), ARCHIVE_EXTENSION);
  const path = joinPath(SOURCE_DIRECTORIES.sd, fileName);
  return { area: "documents", path, expectedHash: null, content: await writeArchive(files) };
}

/** Saves the face in SD Watches and installs it. Both are one step, so they succeed, fail and are undone together. */
export function createPhotoWatchPlanner(title: string, createFiles: () => Promise<WatchFiles>): Planner {
  return async (workspace, _ids, control) => {
    const files = await createFiles();
    const plan = await planInstall(workspace, [{ id: "photoWatch", title, readFiles: async () => files }], control);
    const items = plan.items.map((item): PlannedItem => ({
      ...item,
      prepareChanges: async (replaceNote) => [
        await prepareArchiveChange(workspace, title, files),
        ...(await item.prepareChanges(replaceNote)),
      ],
    }));
    return { ...plan, action: "createPhotoWatch", label: "Create photo watch", items };
  };
}
