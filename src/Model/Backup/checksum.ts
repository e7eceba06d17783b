/** CRC-32 runs in JavaScript, where the phone needs tens of milliseconds per megabyte. So no byte is read twice. */
import CRC32 from "crc-32";
import { forEachConcurrently } from "../forEachConcurrently";
import { COMPRESSION_METHODS, findEndRecord, measureLocalHeader, parseDirectory } from "../Format/zipDirectory";
import { splitRange, type ByteRange } from "./byteRanges";

const CHUNK_BYTES = 128 * 1024;
/** Below this size, reading the bytes is cheaper than combining checksums. */
const MIN_COMBINED_BYTES = 1024;
/** Polynomials over GF(2) in the bit order of CRC-32, where the highest bit is x^0. */
const CRC_POLYNOMIAL = 0xedb88320 | 0;
const X_POWER_8 = 1 << 23;

type Segment = ByteRange & { crc32?: number };

function multiplyModulo(left: number, right: number): number {
  let product = 0;
  for (let bits = left, term = right; bits !== 0; bits <<= 1) {
    if (bits < 0) product ^= term;
    term = term & 1 ? (term >>> 1) ^ CRC_POLYNOMIAL : term >>> 1;
  }
  return product;
}

/** The CRC of two byte strings joined, as zlib's crc32_combine: firstCrc * x^(8 * secondByteCount) + secondCrc. */
function combineCrc32(firstCrc: number, secondCrc: number, secondByteCount: number): number {
  let shiftedCrc = firstCrc;
  for (let exponent = secondByteCount, power = X_POWER_8; exponent > 0; exponent >>>= 1) {
    if (exponent & 1) shiftedCrc = multiplyModulo(power, shiftedCrc);
    power = multiplyModulo(power, power);
  }
  return shiftedCrc ^ secondCrc;
}

/** Splits `content` into the data of its stored entries, with their declared CRC, and chunks of all other bytes. */
function findSegments(content: Uint8Array): Segment[] {
  const endRecord = findEndRecord(content);
  const entries = endRecord && parseDirectory(content.subarray(endRecord.directoryOffset), endRecord.entryCount);
  const segments: Segment[] = [];
  let nextOffset = 0;
  for (const { compressionMethod, isEncrypted, localHeaderOffset, compressedSize, crc32 } of entries ?? []) {
    if (compressionMethod !== COMPRESSION_METHODS.stored || isEncrypted) continue;
    const headerSize = measureLocalHeader(content.subarray(localHeaderOffset));
    if (headerSize === null || compressedSize < MIN_COMBINED_BYTES) continue;
    const offset = localHeaderOffset + headerSize;
    if (offset < nextOffset || offset + compressedSize > content.length) continue;
    segments.push(...splitRange(nextOffset, offset, CHUNK_BYTES), { offset, byteCount: compressedSize, crc32 });
    nextOffset = offset + compressedSize;
  }
  return [...segments, ...splitRange(nextOffset, content.length, CHUNK_BYTES)];
}

/**
 * The CRC-32 of `content`. If `content` is itself a zip, its stored entries count with the CRC that it declares for
 * them. Damage inside one of those goes unnoticed here; `ZipReader.extract` finds it.
 */
export async function computeNestedCrc32(content: Uint8Array): Promise<number> {
  let crc = 0;
  await forEachConcurrently(findSegments(content), 1, ({ offset, byteCount, crc32 }) => {
    if (crc32 === undefined) crc = CRC32.buf(content.subarray(offset, offset + byteCount), crc);
    else crc = combineCrc32(crc, crc32, byteCount);
  });
  return crc;
}
