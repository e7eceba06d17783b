import { Zip, type ZipInputFile } from "fflate";
import { sumBy } from "../collections";
import { computeCrc32 } from "../Format/computeCrc32";
import { COMPRESSION_METHODS } from "../Format/zipDirectory";

/**
 * Streams a zip of stored entries, and switches to ZIP64 past 4 GB. It uses fflate, because jszip holds every entry in
 * memory until the whole zip is generated. Calls must not overlap.
 */
export class ZipFileWriter {
  private readonly pendingChunks: Uint8Array[] = [];
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.pendingChunks.push(chunk);
  });

  constructor(private readonly append: (bytes: Uint8Array) => Promise<void>) {}

  async addEntry(name: string, content: Uint8Array): Promise<void> {
    const crc = await computeCrc32(content);
    const file: ZipInputFile = { filename: name, size: content.length, crc, compression: COMPRESSION_METHODS.stored };
    this.zip.add(file);
    file.ondata?.(null, content as Uint8Array<ArrayBuffer>, true);
    await this.flush();
  }

  /** Writes the central directory. */
  async end(): Promise<void> {
    this.zip.end();
    await this.flush();
  }

  private async flush(): Promise<void> {
    const bytes = new Uint8Array(sumBy(this.pendingChunks, (chunk) => chunk.length));
    let offset = 0;
    for (const chunk of this.pendingChunks.splice(0)) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    await this.append(bytes);
  }
}
