import type { ReceivedFile } from "../../Services/FileExchange";
import { getStem, joinPath } from "../../Services/paths";
import { listFiles } from "../../Services/storageQueries";
import { FileNameAllocator, toSafeStem } from "../fileNames";
import { ARCHIVE_EXTENSION, readArchiveSummary } from "../Format/archive";
import { assertArchiveSize } from "../Format/ZipReader";
import { abortWrite, writeVerified } from "../Operations/fileTransaction";
import type { SkippedItem } from "../Operations/OperationPlan";
import { createSkippedItem } from "../Operations/planOperation";
import type { Workspace } from "../Workspace";
import { SOURCE_DIRECTORIES, type DirectorySource } from "./watchDirectories";

type DirectoryServices = Pick<Workspace, "documents" | "cache" | "computeSha1">;

/**
 * Validates an archive and saves it under a free name, unless the directory has the same bytes already. Resolves to
 * its path in `documents`; rejects with a UserError that names the cause.
 */
export async function addWatchFile(
  services: DirectoryServices,
  source: DirectorySource,
  stem: string,
  content: Uint8Array,
): Promise<string> {
  const { documents, computeSha1 } = services;
  await readArchiveSummary(content);
  const directory = SOURCE_DIRECTORIES[source];
  const hash = await computeSha1(content);
  const entries = await listFiles(documents, directory);
  for (const entry of entries.filter(({ sizeBytes }) => sizeBytes === content.length)) {
    const existingPath = joinPath(directory, entry.name);
    if ((await computeSha1(await documents.read(existingPath))) === hash) return existingPath;
  }

  const allocator = new FileNameAllocator(entries.map((entry) => entry.name));
  const path = joinPath(directory, allocator.allocate(toSafeStem(stem, "watch"), ARCHIVE_EXTENSION));
  try {
    await writeVerified(services, documents, { path, content, hash, isReplacement: false });
  } catch (error) {
    await abortWrite(documents, path);
    throw error;
  }
  return path;
}

/** Moves files from the picker or from "Open with" into a directory. Resolves to those that were refused. */
export async function addReceivedFiles(
  services: DirectoryServices,
  source: DirectorySource,
  files: ReceivedFile[],
): Promise<SkippedItem[]> {
  const { cache } = services;
  const refusedItems: SkippedItem[] = [];
  for (const { name, cachePath } of files) {
    try {
      assertArchiveSize((await cache.stat(cachePath))?.sizeBytes ?? 0);
      await addWatchFile(services, source, getStem(name), await cache.read(cachePath));
    } catch (error) {
      refusedItems.push(createSkippedItem({ id: cachePath, title: name }, error));
    }
    await cache.delete(cachePath);
  }
  return refusedItems;
}
