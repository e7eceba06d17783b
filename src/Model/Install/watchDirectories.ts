/** The directories of .watch files that the user browses: SD Watches and Downloaded. */
import type { FileEntry, FileStorage } from "../../Services/FileStorage";
import { joinPath } from "../../Services/paths";
import { getFingerprint, listFiles } from "../../Services/storageQueries";
import { isArchiveName } from "../Format/archive";
import { assertArchiveSize } from "../Format/ZipReader";
import { getStorage, type StorageArea, type Workspace } from "../Workspace";
import type { ExternalWatchFile } from "./ExternalWatchFile";

export type DirectorySource = "sd" | "downloaded";

/** Directories in `Workspace.documents`. */
export const SOURCE_DIRECTORIES: Record<DirectorySource, string> = { sd: "SD watches", downloaded: "Downloaded" };

export interface DirectoryFile extends ExternalWatchFile {
  source: DirectorySource;
  area: StorageArea;
  modifiedAt: number;
}

export function createDirectoryFile(
  storage: FileStorage,
  location: Pick<DirectoryFile, "source" | "area" | "path">,
  entry: FileEntry,
): DirectoryFile {
  return {
    ...location,
    id: `${location.area}:${location.path}`,
    sizeBytes: entry.sizeBytes,
    modifiedAt: entry.modifiedAt,
    fingerprint: getFingerprint(entry),
    async readContent() {
      assertArchiveSize(entry.sizeBytes);
      return storage.read(location.path);
    },
  };
}

async function listArea(workspace: Workspace, source: DirectorySource, area: StorageArea): Promise<DirectoryFile[]> {
  const storage = getStorage(workspace, area);
  const directory = area === "documents" ? SOURCE_DIRECTORIES[source] : "";
  return (await listFiles(storage, directory))
    .filter((entry) => isArchiveName(entry.name))
    .map((entry) => createDirectoryFile(storage, { source, area, path: joinPath(directory, entry.name) }, entry));
}

/** The source's .watch files, newest first. Downloaded includes the system's downloads where they can be reached. */
export async function listDirectoryFiles(
  workspace: Workspace,
  source: DirectorySource,
  hasHostAccess: boolean,
): Promise<DirectoryFile[]> {
  const includesDownloads = source === "downloaded" && hasHostAccess && workspace.downloads !== null;
  const files = await listArea(workspace, source, "documents");
  if (includesDownloads) files.push(...(await listArea(workspace, source, "downloads")));
  return files.sort((left, right) => right.modifiedAt - left.modifiedAt || left.path.localeCompare(right.path));
}
