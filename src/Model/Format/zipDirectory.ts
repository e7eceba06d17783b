/** A zip's central directory. jszip does not expose declared sizes and checksums, which the limits need up front. */
import { decodeText } from "./text";

export interface ZipEntry {
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  crc32: number;
  compressedSize: number;
  expandedSize: number;
  localHeaderOffset: number;
}

export interface ZipEndRecord {
  entryCount: number;
  directoryOffset: number;
  directorySize: number;
  /** Where the end record starts, relative to the bytes that were searched. */
  recordOffset: number;
}

export const COMPRESSION_METHODS = { stored: 0, deflated: 8 };
export const LOCAL_HEADER_SIZE = 30;

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_SIZE = 22;
const MAX_COMMENT_SIZE = 0xffff;
const ENTRY_SIGNATURE = 0x02014b50;
const ENTRY_HEADER_SIZE = 46;
const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const ZIP64_RECORD_SIGNATURE = 0x06064b50;
/** The ZIP64 end record and its locator, which stand right before the end record. */
const ZIP64_TRAILER_SIZE = 56 + 20;
const ZIP64_EXTRA_FIELD_ID = 1;
/** A 32-bit field with this value has its real value in the ZIP64 extra field. */
const ZIP64_MARKER = 0xffffffff;
const ZIP64_FIELD_ORDER = ["expandedSize", "compressedSize", "localHeaderOffset"] as const;

/** The end records lie within this many bytes of the end of a zip. */
export const MAX_TAIL_SIZE = ZIP64_TRAILER_SIZE + END_RECORD_SIZE + MAX_COMMENT_SIZE;

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

function parseEndRecord(view: DataView, offset: number): ZipEndRecord {
  const zip64Offset = offset - ZIP64_TRAILER_SIZE;
  if (zip64Offset >= 0 && view.getUint32(zip64Offset, true) === ZIP64_RECORD_SIGNATURE) {
    return {
      entryCount: readUint64(view, zip64Offset + 32),
      directorySize: readUint64(view, zip64Offset + 40),
      directoryOffset: readUint64(view, zip64Offset + 48),
      recordOffset: zip64Offset,
    };
  }
  return {
    entryCount: view.getUint16(offset + 10, true),
    directorySize: view.getUint32(offset + 12, true),
    directoryOffset: view.getUint32(offset + 16, true),
    recordOffset: offset,
  };
}

/** `tail` is the zip, or its last bytes. Returns null if they do not end with an end record and its comment. */
export function findEndRecord(tail: Uint8Array): ZipEndRecord | null {
  const view = createView(tail);
  const lastOffset = tail.length - END_RECORD_SIZE;
  for (let offset = lastOffset; offset >= Math.max(0, lastOffset - MAX_COMMENT_SIZE); offset--) {
    if (view.getUint32(offset, true) === END_RECORD_SIGNATURE) return parseEndRecord(view, offset);
  }
  return null;
}

/** Replaces the marked fields of `entry` with the values in the extra fields from `startOffset` to `endOffset`. */
function applyZip64Fields(entry: ZipEntry, view: DataView, startOffset: number, endOffset: number): void {
  for (let offset = startOffset; offset + 4 <= endOffset; offset += 4 + view.getUint16(offset + 2, true)) {
    if (view.getUint16(offset, true) !== ZIP64_EXTRA_FIELD_ID) continue;
    for (const [index, field] of ZIP64_FIELD_ORDER.filter((name) => entry[name] === ZIP64_MARKER).entries()) {
      const valueOffset = offset + 4 + 8 * index;
      if (valueOffset + 8 <= endOffset) entry[field] = readUint64(view, valueOffset);
    }
  }
}

/** Returns null unless `directory` holds `entryCount` complete entries. */
export function parseDirectory(directory: Uint8Array, entryCount: number): ZipEntry[] | null {
  const view = createView(directory);
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (entries.length < entryCount) {
    const nameOffset = offset + ENTRY_HEADER_SIZE;
    if (nameOffset > directory.length || view.getUint32(offset, true) !== ENTRY_SIGNATURE) return null;
    const nameEnd = nameOffset + view.getUint16(offset + 28, true);
    const extraEnd = nameEnd + view.getUint16(offset + 30, true);
    if (extraEnd > directory.length) return null;
    const entry = {
      name: decodeText(directory.subarray(nameOffset, nameEnd)),
      isEncrypted: (view.getUint16(offset + 8, true) & 1) === 1,
      compressionMethod: view.getUint16(offset + 10, true),
      crc32: view.getInt32(offset + 16, true),
      compressedSize: view.getUint32(offset + 20, true),
      expandedSize: view.getUint32(offset + 24, true),
      localHeaderOffset: view.getUint32(offset + 42, true),
    };
    applyZip64Fields(entry, view, nameEnd, extraEnd);
    entries.push(entry);
    offset = extraEnd + view.getUint16(offset + 32, true);
  }
  return entries;
}

/** The distance from an entry's local header to its data. Returns null unless `bytes` starts with a local header. */
export function measureLocalHeader(bytes: Uint8Array): number | null {
  const view = createView(bytes);
  if (bytes.length < LOCAL_HEADER_SIZE || view.getUint32(0, true) !== LOCAL_HEADER_SIGNATURE) return null;
  return LOCAL_HEADER_SIZE + view.getUint16(26, true) + view.getUint16(28, true);
}
