import type { FileEntry, FileStorage } from "./FileStorage";
import { isNotFound } from "./StorageError";

/** The files of `directory`, without subdirectories. A missing directory has none. */
export async function listFiles(storage: FileStorage, directory: string): Promise<FileEntry[]> {
  try {
    return (await storage.list(directory)).filter((entry) => !entry.isDirectory);
  } catch (error) {
    if (isNotFound(error)) return [];
    throw error;
  }
}

export async function readIfPresent(storage: FileStorage, path: string): Promise<Uint8Array | null> {
  try {
    return await storage.read(path);
  } catch (error) {
    if (isNotFound(error)) return null;
    throw error;
  }
}

/** A value that changes when the file does. */
export function getFingerprint(entry: FileEntry): string {
  return `${entry.sizeBytes}:${entry.modifiedAt}`;
}
