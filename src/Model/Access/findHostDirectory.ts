/** Looks for the host directory near a path that the user gave. Paths are relative to the root of an access mode. */
import type { FileStorage } from "../../Services/FileStorage";
import { getDirectory, getFileName, getPathKey, joinPath } from "../../Services/paths";
import { StorageError } from "../../Services/StorageError";
import { HOST_DIRECTORY_NAME, HOST_PACKAGE_NAME, WATCH_PARTS, WATCHES_DIRECTORY } from "../Format/hostLayout";

export const DOWNLOADS_DIRECTORY_NAME = "Download";

/** Where the host directory may be, seen from shared storage or from the root of the file system. */
const LIKELY_PATHS = [
  HOST_DIRECTORY_NAME,
  `storage/emulated/0/${HOST_DIRECTORY_NAME}`,
  `sdcard/${HOST_DIRECTORY_NAME}`,
  `Android/data/${HOST_PACKAGE_NAME}/files/${HOST_DIRECTORY_NAME}`,
  `Android/data/${HOST_PACKAGE_NAME}/files`,
];

/** Nearest first; the last is the root. */
function getAncestors(path: string): string[] {
  return path === "" ? [] : [getDirectory(path), ...getAncestors(getDirectory(path))];
}

/** Resolves to null when `directory` is missing or closed to this access mode. */
async function listSubdirectoryNames(root: FileStorage, directory: string): Promise<string[] | null> {
  try {
    return (await root.list(directory)).filter((entry) => entry.isDirectory).map((entry) => entry.name);
  } catch (error) {
    if (error instanceof StorageError && ["notFound", "accessDenied", "failed"].includes(error.code)) return null;
    throw error;
  }
}

/** A new host directory is empty and known by its name. One that is served as a root is known by its content. */
async function isHostDirectory(root: FileStorage, directory: string, rootName: string): Promise<boolean> {
  const names = await listSubdirectoryNames(root, directory);
  if (!names) return false;
  const hasHostName = getPathKey(getFileName(directory) || rootName) === getPathKey(HOST_DIRECTORY_NAME);
  return hasHostName || (names.includes(WATCHES_DIRECTORY) && names.includes(WATCH_PARTS.preview.directory));
}

/** Tries `startPath`, the likely paths below it, and then the same for each ancestor. Resolves to null if none fits. */
export async function findHostDirectory(root: FileStorage, startPath: string, rootName = ""): Promise<string | null> {
  for (const origin of [startPath, ...getAncestors(startPath)]) {
    for (const relativePath of ["", ...LIKELY_PATHS]) {
      const directory = joinPath(origin, relativePath);
      if (await isHostDirectory(root, directory, rootName)) return directory;
    }
  }
  return null;
}

/** The system's downloads directory lies beside the host directory, or beside one of its ancestors. */
export async function findDownloadsDirectory(root: FileStorage, hostDirectory: string): Promise<string | null> {
  for (const ancestor of getAncestors(hostDirectory)) {
    const names = await listSubdirectoryNames(root, ancestor);
    if (names?.includes(DOWNLOADS_DIRECTORY_NAME)) return joinPath(ancestor, DOWNLOADS_DIRECTORY_NAME);
  }
  return null;
}
