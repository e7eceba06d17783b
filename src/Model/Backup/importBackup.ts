import { listFiles } from "../../Services/storageQueries";
import { UserError } from "../errors";
import { forEachConcurrently } from "../forEachConcurrently";
import type { OperationControl } from "../Operations/OperationPlan";
import { isTemporaryPath } from "../temporaryPaths";
import type { Workspace } from "../Workspace";
import { BACKUPS_DIRECTORY, deletePartialBackup, getBackupPath } from "./backupDirectory";
import { splitRange, type ByteRange } from "./byteRanges";
import { openBackup } from "./openBackup";
import { StagedBackup } from "./StagedBackup";

export const IMPORT_CHUNK_BYTES = 2 * 1024 * 1024;

export interface ImportedBackup {
  fileName: string;
  watchCount: number;
  /** Backups already held the same bytes under `fileName`, so nothing was written. */
  wasPresent: boolean;
}

/** Reports progress in chunks, and stops between two when cancelled. */
function forEachChunk(
  sizeBytes: number,
  { signal, onProgress }: OperationControl,
  processChunk: (range: ByteRange) => Promise<void>,
): Promise<void> {
  const ranges = splitRange(0, sizeBytes, IMPORT_CHUNK_BYTES);
  return forEachConcurrently(ranges, 1, async (range, index) => {
    if (signal?.aborted) throw new UserError("Import cancelled");
    await processChunk(range);
    onProgress?.(index + 1, ranges.length);
  });
}

/** Compares every byte: a good copy must be importable next to a damaged one of the same date and size. */
async function findIdenticalBackup(
  { documents, cache, computeSha1 }: Workspace,
  cachePath: string,
  sizeBytes: number,
  control: OperationControl,
): Promise<string | null> {
  for (const entry of await listFiles(documents, BACKUPS_DIRECTORY)) {
    if (entry.sizeBytes !== sizeBytes || isTemporaryPath(entry.name)) continue;
    let isIdentical = true;
    await forEachChunk(sizeBytes, control, async ({ offset, byteCount }) => {
      isIdentical &&=
        (await computeSha1(await documents.readRange(getBackupPath(entry.name), offset, byteCount))) ===
        (await computeSha1(await cache.readRange(cachePath, offset, byteCount)));
    });
    if (isIdentical) return entry.name;
  }
  return null;
}

async function copyBackup(
  workspace: Workspace,
  cachePath: string,
  sizeBytes: number,
  control: OperationControl,
): Promise<string> {
  const stagedBackup = new StagedBackup(workspace);
  try {
    await forEachChunk(sizeBytes, control, async ({ offset, byteCount }) =>
      stagedBackup.append(await workspace.cache.readRange(cachePath, offset, byteCount)),
    );
    return await stagedBackup.commit();
  } finally {
    await deletePartialBackup(workspace.documents);
  }
}

/**
 * Moves a received file from the cache into Backups, named after its own date. Rejects with an InvalidBackupError,
 * before anything is written, unless the file is a backup.
 */
export async function importBackup(
  workspace: Workspace,
  cachePath: string,
  control: OperationControl = {},
): Promise<ImportedBackup> {
  try {
    const { files, sizeBytes } = await openBackup(workspace.cache, cachePath);
    return await workspace.mutex.run(async () => {
      const presentName = await findIdenticalBackup(workspace, cachePath, sizeBytes, control);
      const fileName = presentName ?? (await copyBackup(workspace, cachePath, sizeBytes, control));
      return { fileName, watchCount: files.length, wasPresent: presentName !== null };
    });
  } finally {
    await workspace.cache.delete(cachePath);
  }
}
