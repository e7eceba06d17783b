import type { LocalStorage } from "../../Services/FileStorage";
import { getFileName, getPathKey } from "../../Services/paths";
import { UserError } from "../errors";
import { isSystemFile } from "../Format/archive";
import { computeCrc32 } from "../Format/computeCrc32";
import { WATCH_PARTS } from "../Format/hostLayout";
import { COMPRESSION_METHODS, type ZipEntry } from "../Format/zipDirectory";
import { MAX_ARCHIVE_BYTES, normalizeEntryName } from "../Format/ZipReader";
import type { ExternalWatchFile } from "../Install/ExternalWatchFile";
import { decodeManifest, MANIFEST_NAME, MAX_MANIFEST_BYTES, type ManifestWatch } from "./manifest";
import { ZipFileReader } from "./ZipFileReader";

export class InvalidBackupError extends UserError {
  constructor() {
    super("Not a valid backup");
  }
}

export interface BackupWatchFile extends ExternalWatchFile {
  source: "backup";
  /** From the manifest, tags included. */
  title: string;
}

export interface OpenedBackup {
  createdAt: number;
  sizeBytes: number;
  /** In the order of the collection that was backed up. */
  files: BackupWatchFile[];
}

/** Zip tools differ in their separator, and macOS decomposes accents. */
function getEntryKey(name: string): string {
  return getPathKey(normalizeEntryName(name));
}

/** The entries with one of `fileNames`, in any directory: unpacking a backup and zipping it again adds a wrapper. */
function findEntriesNamed({ entries }: ZipFileReader, ...fileNames: string[]): ZipEntry[] {
  return entries.filter(({ name }) => fileNames.includes(getFileName(getEntryKey(name))) && !isSystemFile(name));
}

function isReadable(entry: ZipEntry, maxByteCount: number): boolean {
  const isSupported = !entry.isEncrypted && Object.values(COMPRESSION_METHODS).includes(entry.compressionMethod);
  return isSupported && Math.max(entry.expandedSize, entry.compressedSize) <= maxByteCount;
}

function createWatchFile(
  zip: ZipFileReader,
  backupPath: string,
  watch: ManifestWatch,
  entry: ZipEntry | undefined,
): BackupWatchFile {
  return {
    source: "backup",
    id: `backup:${backupPath}/${watch.file}`,
    path: watch.file,
    title: watch.title,
    sizeBytes: entry?.expandedSize ?? 0,
    fingerprint: `${zip.fingerprint}:${entry?.crc32}`,
    async readContent() {
      if (!entry) throw new UserError("This watch is missing from the backup");
      const content = await zip.readEntry(entry);
      if (!content) throw new UserError("This watch is damaged in the backup");
      return content;
    },
  };
}

/**
 * Reads the central directory and the manifest only, so a damaged watch fails when it is read and the others can still
 * be restored. Rejects with an InvalidBackupError for any other file.
 */
export async function openBackup(storage: LocalStorage, path: string): Promise<OpenedBackup> {
  const zip = await ZipFileReader.open(storage, path);
  const [manifestEntry, ...otherManifests] = zip ? findEntriesNamed(zip, MANIFEST_NAME) : [];
  if (!zip || !manifestEntry || otherManifests.length > 0) throw new InvalidBackupError();
  const manifestContent = isReadable(manifestEntry, MAX_MANIFEST_BYTES) ? await zip.readEntry(manifestEntry) : null;
  const isIntact = manifestContent !== null && (await computeCrc32(manifestContent)) === manifestEntry.crc32;
  const manifest = isIntact && decodeManifest(manifestContent);
  if (!manifest) throw new InvalidBackupError();

  const rootPrefix = getEntryKey(manifestEntry.name).slice(0, -MANIFEST_NAME.length);
  const entriesByKey = new Map(zip.entries.map((entry) => [getEntryKey(entry.name), entry]));
  const entries = manifest.watches.map((watch) => entriesByKey.get(rootPrefix + getEntryKey(watch.file)));
  const hasUnreadableEntry = entries.some((entry) => entry && !isReadable(entry, MAX_ARCHIVE_BYTES));
  if (hasUnreadableEntry || entries.every((entry) => !entry)) throw new InvalidBackupError();
  return {
    createdAt: manifest.createdAt.getTime(),
    sizeBytes: zip.sizeBytes,
    files: manifest.watches.map((watch, index) => createWatchFile(zip, path, watch, entries[index])),
  };
}

/** Tells a backup from a .watch file by the names of its entries. Both are zips, and a sender may rename either. */
export async function detectZipKind(storage: LocalStorage, path: string): Promise<"watch" | "backup" | "unknown"> {
  const zip = await ZipFileReader.open(storage, path);
  if (!zip) return "unknown";
  const { definition, protectedDefinition } = WATCH_PARTS;
  if (findEntriesNamed(zip, definition.archivePath, protectedDefinition.archivePath).length > 0) return "watch";
  return findEntriesNamed(zip, MANIFEST_NAME).length > 0 ? "backup" : "unknown";
}
