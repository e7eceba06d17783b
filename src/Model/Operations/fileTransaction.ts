/** Replaces one file so that a failure at any point leaves the old or the new content recoverable. */
import type { FileStorage } from "../../Services/FileStorage";
import { StorageError } from "../../Services/StorageError";
import { getAsidePath, getStagingPath } from "../temporaryPaths";
import type { Workspace } from "../Workspace";

export interface FileWrite {
  path: string;
  content: Uint8Array;
  hash: string;
  /** Whether a file exists at `path` now. */
  isReplacement: boolean;
}

export async function writeVerified(
  { computeSha1 }: Pick<Workspace, "computeSha1">,
  storage: FileStorage,
  { path, content, hash, isReplacement }: FileWrite,
): Promise<void> {
  const stagingPath = getStagingPath(path);
  await storage.write(stagingPath, content);
  const storedHash = await computeSha1(await storage.read(stagingPath));
  if (storedHash !== hash) throw new StorageError("failed", path, `read back SHA-1 ${storedHash}, expected ${hash}`);

  if (!isReplacement || storage.canReplaceByRename) {
    await storage.rename(stagingPath, path);
    return;
  }
  const asidePath = getAsidePath(path);
  await storage.rename(path, asidePath);
  await storage.rename(stagingPath, path);
  await storage.delete(asidePath);
}

/** Ends an interrupted `writeVerified`: moves the original back if `path` is missing, and deletes temporary files. */
export async function abortWrite(storage: FileStorage, path: string): Promise<void> {
  const asidePath = getAsidePath(path);
  if (await storage.stat(asidePath)) {
    if (await storage.stat(path)) await storage.delete(asidePath);
    else await storage.rename(asidePath, path);
  }
  const stagingPath = getStagingPath(path);
  if (await storage.stat(stagingPath)) await storage.delete(stagingPath);
}
