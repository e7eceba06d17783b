/** Builders and readers of backup files. They use jszip, to be independent of the app's own zip code. */
import JSZip from "jszip";
import { getBackupPath, listBackups } from "../../src/Model/Backup/backupDirectory";
import { openBackup } from "../../src/Model/Backup/openBackup";
import { planBackup } from "../../src/Model/Backup/planBackup";
import { createBackupInstallPlanner } from "../../src/Model/Backup/planBackupInstall";
import { parseTitle } from "../../src/Model/Format/title";
import type { OperationResult } from "../../src/Model/Operations/OperationPlan";
import type { Workspace } from "../../src/Model/Workspace";
import type { FileStorage } from "../../src/Services/FileStorage";
import { listFiles } from "../../src/Services/storageQueries";
import { createArchive, createZip, type Content, type FaceSpec } from "./faces";
import { runOperation } from "./workspace";

export const BACKUP_TIME = new Date(2024, 2, 9, 14, 5);

/** The entries of a backup of `faces`, with `manifestOverrides` merged into its manifest. */
export async function createBackupEntries(faces: FaceSpec[], manifestOverrides = {}): Promise<Record<string, Content>> {
  const entries: Record<string, Content> = {};
  const watches = [];
  for (const [index, face] of faces.entries()) {
    const { title = "Face" } = face;
    const file = `${index + 1}.watch`;
    entries[file] = await createArchive(face);
    watches.push({ file, title, tags: parseTitle(title).tags });
  }
  const manifest = { version: 1, createdAt: BACKUP_TIME.toISOString(), watches, ...manifestOverrides };
  return { ...entries, "manifest.json": JSON.stringify(manifest) };
}

export async function createBackupZip(faces: FaceSpec[], manifestOverrides = {}): Promise<Uint8Array> {
  return createZip(await createBackupEntries(faces, manifestOverrides), "STORE");
}

/** Rejects if any entry fails its CRC. */
export async function readZipEntries(content: Uint8Array): Promise<Record<string, Uint8Array>> {
  const entries: Record<string, Uint8Array> = {};
  const zip = await JSZip.loadAsync(content, { checkCRC32: true });
  for (const object of Object.values(zip.files)) entries[object.name] = await object.async("uint8array");
  return entries;
}

/** Every file in Backups, temporary ones included. */
export async function listBackupNames(documents: FileStorage): Promise<string[]> {
  return (await listFiles(documents, "Backups")).map((entry) => entry.name).sort();
}

/** Backs up all faces. Resolves to the path of the new file in `documents`. */
export async function backUpCollection(workspace: Workspace): Promise<string> {
  const { skipped } = await runOperation(workspace, planBackup);
  const [backup] = await listBackups(workspace.documents);
  if (skipped.length > 0 || !backup) throw new Error(`The backup skipped ${JSON.stringify(skipped)}`);
  return getBackupPath(backup.fileName);
}

/** Installs every watch of the backup that `content` holds. */
export async function restoreBackup(workspace: Workspace, content: Uint8Array): Promise<OperationResult> {
  await workspace.cache.write("restored.zip", content);
  const { files } = await openBackup(workspace.cache, "restored.zip");
  const ids = files.map((file) => file.id);
  return runOperation(workspace, createBackupInstallPlanner(files), ids);
}
