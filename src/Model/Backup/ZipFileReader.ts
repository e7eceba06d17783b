import { Inflate } from "fflate";
import type { LocalStorage } from "../../Services/FileStorage";
import { StorageError } from "../../Services/StorageError";
import { getFingerprint } from "../../Services/storageQueries";
import { forEachConcurrently } from "../forEachConcurrently";
import {
  COMPRESSION_METHODS,
  findEndRecord,
  LOCAL_HEADER_SIZE,
  MAX_TAIL_SIZE,
  measureLocalHeader,
  parseDirectory,
  type ZipEntry,
} from "../Format/zipDirectory";
import { splitRange } from "./byteRanges";

/** Room for the largest backup after macOS has zipped it again, which doubles the entries. */
const MAX_ENTRY_COUNT = 50_000;
const MAX_DIRECTORY_BYTES = 16 * 1024 * 1024;
/** Deflate expands at most 1,032 times, so one chunk yields at most 17 MB. */
const INFLATE_CHUNK_BYTES = 16 * 1024;

/** Resolves to null unless `compressed` is a deflate stream of exactly `expandedSize` bytes. */
async function inflateBounded(compressed: Uint8Array, expandedSize: number): Promise<Uint8Array | null> {
  const content = new Uint8Array(expandedSize);
  let writtenCount = 0;
  const inflater = new Inflate((chunk) => {
    // Throws a RangeError as soon as the output exceeds the declared size.
    content.set(chunk, writtenCount);
    writtenCount += chunk.length;
  });
  try {
    await forEachConcurrently(splitRange(0, compressed.length, INFLATE_CHUNK_BYTES), 1, ({ offset, byteCount }) =>
      inflater.push(compressed.subarray(offset, offset + byteCount), offset + byteCount === compressed.length),
    );
  } catch {
    return null;
  }
  return writtenCount === expandedSize ? content : null;
}

/** A zip on storage, read through its central directory one entry at a time. */
export class ZipFileReader {
  private constructor(
    private readonly storage: LocalStorage,
    private readonly path: string,
    readonly sizeBytes: number,
    readonly fingerprint: string,
    readonly entries: ZipEntry[],
  ) {}

  /** Reads the end of the file only. Resolves to null unless it is a whole zip within the limits. */
  static async open(storage: LocalStorage, path: string): Promise<ZipFileReader | null> {
    const file = await storage.stat(path);
    if (!file) throw new StorageError("notFound", path, "no such file");
    const tailOffset = Math.max(0, file.sizeBytes - MAX_TAIL_SIZE);
    const endRecord = findEndRecord(await storage.readRange(path, tailOffset, file.sizeBytes - tailOffset));
    if (!endRecord) return null;

    const { entryCount, directoryOffset, directorySize, recordOffset } = endRecord;
    // In a truncated file the last end record belongs to a nested zip, whose offsets do not fit the outer file.
    if (directoryOffset + directorySize !== tailOffset + recordOffset) return null;
    if (entryCount > MAX_ENTRY_COUNT || directorySize > MAX_DIRECTORY_BYTES) return null;
    const entries = parseDirectory(await storage.readRange(path, directoryOffset, directorySize), entryCount);
    if (!entries || entries.some((entry) => entry.localHeaderOffset + entry.compressedSize > directoryOffset)) {
      return null;
    }
    return new ZipFileReader(storage, path, file.sizeBytes, getFingerprint(file), entries);
  }

  /**
   * Resolves to null if the entry cannot be unpacked. The caller limits the entry's declared sizes first, and checks
   * the content: a nested zip has checksums of its own, so a second pass over its bytes would add nothing.
   */
  async readEntry(entry: ZipEntry): Promise<Uint8Array | null> {
    const { storage, path } = this;
    const headerSize = measureLocalHeader(await storage.readRange(path, entry.localHeaderOffset, LOCAL_HEADER_SIZE));
    if (headerSize === null) return null;
    const data = await storage.readRange(path, entry.localHeaderOffset + headerSize, entry.compressedSize);
    const isStored = entry.compressionMethod === COMPRESSION_METHODS.stored;
    return isStored ? data : inflateBounded(data, entry.expandedSize);
  }
}
