/** The Backups directory in `Workspace.documents`. */
import type { LocalStorage } from "../../Services/FileStorage";
import { getExtension, joinPath } from "../../Services/paths";
import { listFiles } from "../../Services/storageQueries";
import { describeError } from "../errors";
import { forEachConcurrently } from "../forEachConcurrently";
import { isSystemFile } from "../Format/archive";
import { getStagingPath } from "../temporaryPaths";
import { InvalidBackupError, openBackup, type BackupWatchFile } from "./openBackup";

export const BACKUPS_DIRECTORY = "Backups";
export const BACKUP_EXTENSION = ".zip";
export const STAGING_PATH = getStagingPath(`${BACKUPS_DIRECTORY}/backup${BACKUP_EXTENSION}`);
const SAMPLE_COUNT = 5;

export interface Backup {
  fileName: string;
  /** For a damaged file, the file time. */
  createdAt: number;
  watchCount: number;
  sizeBytes: number;
  /** The first few watches, for pictures. */
  sampleFiles: BackupWatchFile[];
  /** Why the file cannot be opened, or null. */
  damageCause: string | null;
}

export function getBackupPath(fileName: string): string {
  return joinPath(BACKUPS_DIRECTORY, fileName);
}

/** Newest first. */
export async function listBackups(documents: LocalStorage): Promise<Backup[]> {
  const entries = (await listFiles(documents, BACKUPS_DIRECTORY)).filter(
    ({ name }) => getExtension(name) === BACKUP_EXTENSION && !isSystemFile(name),
  );
  const backups: Backup[] = [];
  await forEachConcurrently(entries, 1, async ({ name: fileName, sizeBytes, modifiedAt }) => {
    try {
      const { createdAt, files } = await openBackup(documents, getBackupPath(fileName));
      const sampleFiles = files.slice(0, SAMPLE_COUNT);
      backups.push({ fileName, createdAt, watchCount: files.length, sizeBytes, sampleFiles, damageCause: null });
    } catch (error) {
      const damageCause = error instanceof InvalidBackupError ? "Damaged, or not a valid backup" : describeError(error);
      backups.push({ fileName, createdAt: modifiedAt, watchCount: 0, sizeBytes, sampleFiles: [], damageCause });
    }
  });
  return backups.sort((left, right) => right.createdAt - left.createdAt || left.fileName.localeCompare(right.fileName));
}

/**
 * Deletes what a killed backup or import left behind. The caller holds `Workspace.mutex`, so none is under way. It never
 * rejects: the next call tries again.
 */
export async function deletePartialBackup(documents: LocalStorage): Promise<void> {
  await documents.delete(STAGING_PATH).catch(() => undefined);
}
