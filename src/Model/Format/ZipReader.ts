import JSZip from "jszip";
import { sumBy } from "../collections";
import { UserError } from "../errors";
import { collectZipStream } from "./collectZipStream";
import { computeCrc32 } from "./computeCrc32";
import { findEndRecord, parseDirectory, type ZipEntry } from "./zipDirectory";

export const MAX_ARCHIVE_BYTES = 100 * 1024 * 1024;
const MAX_EXPANDED_BYTES = 250 * 1024 * 1024;
const MAX_ENTRY_COUNT = 5000;

const DAMAGED_MESSAGE = "The file is damaged or incomplete";

/** Documented by jszip, but missing from its type declarations. */
interface StreamableZipObject extends JSZip.JSZipObject {
  internalStream(type: "uint8array"): JSZip.JSZipStreamHelper<Uint8Array>;
}

export function assertArchiveSize(sizeBytes: number): void {
  if (sizeBytes > MAX_ARCHIVE_BYTES) throw new UserError("The file is larger than 100 MB");
}

export function normalizeEntryName(name: string): string {
  return name.replaceAll("\\", "/").replace(/^(\.\/)+/, "");
}

/** False for a directory, and for a name in a legacy code page, which each reader decodes in its own way. */
function isComparableFileName(name: string): boolean {
  return name !== "" && !name.endsWith("/") && !name.includes("\uFFFD");
}

function leavesRoot(name: string): boolean {
  return /^(\/|[a-z]:)/i.test(name) || name.split("/").includes("..");
}

function readCheckedDirectory(content: Uint8Array): ZipEntry[] {
  assertArchiveSize(content.length);
  const endRecord = findEndRecord(content);
  if (!endRecord) {
    const startsLikeZip = content[0] === 0x50 && content[1] === 0x4b;
    throw new UserError(startsLikeZip ? DAMAGED_MESSAGE : "Not a watch file: it is not a zip archive");
  }
  if (endRecord.entryCount > MAX_ENTRY_COUNT) throw new UserError("The file has more than 5,000 entries");

  const entries = parseDirectory(content.subarray(endRecord.directoryOffset), endRecord.entryCount);
  if (!entries) throw new UserError(DAMAGED_MESSAGE);
  if (entries.some((entry) => entry.isEncrypted)) throw new UserError("The file is locked with a zip password");
  if (sumBy(entries, (entry) => entry.expandedSize) > MAX_EXPANDED_BYTES) {
    throw new UserError("The file unpacks to more than 250 MB");
  }
  const escapingEntry = entries.find((entry) => leavesRoot(normalizeEntryName(entry.name)));
  if (escapingEntry) throw new UserError(`The file has an entry outside its own folder: ${escapingEntry.name}`);
  return entries;
}

/** A zip in memory that is within the limits. Every method rejects with a UserError that names the cause. */
export class ZipReader {
  private remainingByteCount: number;
  private readonly declaredChecksums: Set<string>;

  private constructor(
    private readonly objectsByName: Map<string, StreamableZipObject>,
    entries: ZipEntry[],
  ) {
    this.remainingByteCount = sumBy(entries, (entry) => entry.expandedSize);
    this.declaredChecksums = new Set(entries.map((entry) => `${entry.expandedSize}:${entry.crc32}`));
  }

  static async open(content: Uint8Array): Promise<ZipReader> {
    const entries = readCheckedDirectory(content);
    const zip = await JSZip.loadAsync(content).catch(() => Promise.reject(new UserError(DAMAGED_MESSAGE)));
    const fileObjects = Object.values(zip.files).filter((object) => !object.dir && !object.name.endsWith("\\"));
    const objectsByName = new Map(
      fileObjects.map((object) => [normalizeEntryName(object.name), object as StreamableZipObject]),
    );
    // jszip takes names from the local headers, which no checksum covers.
    const fileNames = entries.map((entry) => normalizeEntryName(entry.name)).filter(isComparableFileName);
    if (fileNames.some((name) => !objectsByName.has(name))) throw new UserError(DAMAGED_MESSAGE);
    return new ZipReader(objectsByName, entries);
  }

  /** File entries only, with "/" as the separator. */
  getEntryNames(): string[] {
    return [...this.objectsByName.keys()];
  }

  /** Extracts an entry and checks its CRC, unless `isVerified`. Each entry may be extracted once. */
  async extract(name: string, isVerified: boolean = false): Promise<Uint8Array> {
    const stream = this.objectsByName.get(name)?.internalStream("uint8array");
    // The bound keeps a false declared size from exhausting memory.
    const content = stream && (await collectZipStream(stream, this.remainingByteCount).catch(() => undefined));
    if (!content || !(isVerified || this.declaredChecksums.has(`${content.length}:${await computeCrc32(content)}`))) {
      throw new UserError(`The file is damaged: ${name} fails its checksum`);
    }
    this.remainingByteCount -= content.length;
    return content;
  }
}
