import type { WatchFace } from "../Collection/WatchFace";
import { toSafeStem } from "../fileNames";
import { ARCHIVE_EXTENSION } from "../Format/archive";
import { encodeManifest, MANIFEST_NAME, type ManifestWatch } from "./manifest";
import type { StagedBackup } from "./StagedBackup";
import { ZipFileWriter } from "./ZipFileWriter";

/** Lays out a backup: one .watch file per face, then the manifest of those that were added. */
export class BackupWriter {
  private readonly zip: ZipFileWriter;
  private readonly watches: ManifestWatch[] = [];

  constructor(private readonly stagedBackup: StagedBackup) {
    this.zip = new ZipFileWriter((bytes) => stagedBackup.append(bytes));
  }

  async addWatch({ name, title, tags }: WatchFace, archive: Uint8Array): Promise<void> {
    // The number makes equal titles unique, and keeps the order for someone who unpacks the backup.
    const position = String(this.watches.length + 1).padStart(4, "0");
    const file = `${position} ${toSafeStem(name, "watch")}${ARCHIVE_EXTENSION}`;
    await this.zip.addEntry(file, archive);
    this.watches.push({ file, title, tags });
  }

  async finish(): Promise<void> {
    await this.zip.addEntry(MANIFEST_NAME, encodeManifest(new Date(), this.watches));
    await this.zip.end();
    await this.stagedBackup.commit();
  }
}
