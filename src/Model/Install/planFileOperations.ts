import { SkipError } from "../errors";
import { readArchive } from "../Format/archive";
import { parseTitle } from "../Format/title";
import { MAX_ARCHIVE_BYTES } from "../Format/ZipReader";
import type { ItemLabel, Planner } from "../Operations/OperationPlan";
import { planItems } from "../Operations/planOperation";
import type { Workspace } from "../Workspace";
import { getFallbackTitle, type ExternalWatchDetails, type ExternalWatchFile } from "./ExternalWatchFile";
import { planInstall, type InstallSource } from "./planInstall";
import type { DirectoryFile } from "./watchDirectories";

/** A file with its details, if the grid has read them. */
export type DescribedFile<File extends ExternalWatchFile = ExternalWatchFile> = File & {
  details?: ExternalWatchDetails;
};

export function getFileDisplayName(file: DescribedFile): string {
  return parseTitle(file.details?.title ?? "").name || getFallbackTitle(file);
}

function selectFiles<File extends DescribedFile>(files: File[], ids: string[]): (File & ItemLabel)[] {
  const filesById = new Map(files.map((file) => [file.id, file]));
  return ids
    .flatMap((id) => filesById.get(id) ?? [])
    .map((file) => ({
      ...file,
      title: getFileDisplayName(file),
      thumbnailPath: file.details?.thumbnailPath ?? undefined,
    }));
}

/** A large install reads each file twice. SHA-1 runs natively, so it replaces the CRC pass of the second read. */
function createArchiveReader({ computeSha1 }: Workspace, file: ExternalWatchFile): InstallSource["readFiles"] {
  let verifiedHash: string | null = null;
  return async () => {
    const content = await file.readContent();
    const hash = await computeSha1(content);
    if (hash !== (verifiedHash ?? hash)) throw new SkipError("failed", "The file has changed in the meantime");
    const files = await readArchive(content, verifiedHash !== null);
    verifiedHash = hash;
    return files;
  };
}

/** Installs those of `files` that the operation's ids name, in the order of the ids. */
export function createFileInstallPlanner(files: DescribedFile[]): Planner {
  return (workspace, ids, control) => {
    const sources = selectFiles(files, ids).map((file) => ({
      ...file,
      readFiles: createArchiveReader(workspace, file),
    }));
    return planInstall(workspace, sources, control);
  };
}

export function createFileDeletePlanner(files: DescribedFile<DirectoryFile>[]): Planner {
  return async (workspace, ids, control) => ({
    action: "deleteFiles",
    label: "Delete .watch files",
    isSequential: true,
    ...(await planItems(selectFiles(files, ids), 1, control, async (file) => {
      if (file.sizeBytes > MAX_ARCHIVE_BYTES) {
        throw new SkipError("notApplicable", "Too large to keep for undo. Delete it in your file manager.");
      }
      const expectedHash = await workspace.computeSha1(await file.readContent());
      return { prepareChanges: async () => [{ area: file.area, path: file.path, expectedHash, content: null }] };
    })),
  });
}
