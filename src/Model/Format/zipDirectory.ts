/** A zip's central directory. jszip does not expose declared sizes and checksums, which the limits need up front. */
import { decodeText } from "./text";

export interface ZipEntry {
  name: string;
  isEncrypted: boolean;
  crc32: number;
  compressedSize: number;
  expandedSize: number;
}

export interface ZipEndRecord {
  entryCount: number;
  directoryOffset: number;
  directorySize: number;
}

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_SIZE = 22;
const MAX_COMMENT_SIZE = 0xffff;
const ENTRY_SIGNATURE = 0x02014b50;
const ENTRY_HEADER_SIZE = 46;

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** `tail` is the zip, or its last bytes. Returns null if they do not end with an end record and its comment. */
export function findEndRecord(tail: Uint8Array): ZipEndRecord | null {
  const view = createView(tail);
  const lastOffset = tail.length - END_RECORD_SIZE;
  for (let offset = lastOffset; offset >= Math.max(0, lastOffset - MAX_COMMENT_SIZE); offset--) {
    if (view.getUint32(offset, true) !== END_RECORD_SIGNATURE) continue;
    return {
      entryCount: view.getUint16(offset + 10, true),
      directorySize: view.getUint32(offset + 12, true),
      directoryOffset: view.getUint32(offset + 16, true),
    };
  }
  return null;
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
    entries.push({
      name: decodeText(directory.subarray(nameOffset, nameEnd)),
      isEncrypted: (view.getUint16(offset + 8, true) & 1) === 1,
      crc32: view.getInt32(offset + 16, true),
      compressedSize: view.getUint32(offset + 20, true),
      expandedSize: view.getUint32(offset + 24, true),
    });
    offset = nameEnd + view.getUint16(offset + 30, true) + view.getUint16(offset + 32, true);
  }
  return entries;
}
