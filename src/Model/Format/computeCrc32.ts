import CRC32 from "crc-32";
import { isTimeSliceOver, yieldThread } from "../../Services/timeSlice";

const CHUNK_BYTES = 128 * 1024;

/** It runs in JavaScript, so a large input is processed in chunks, between which the thread may yield. */
export async function computeCrc32(content: Uint8Array): Promise<number> {
  let crc = 0;
  for (let offset = 0; offset < content.length; offset += CHUNK_BYTES) {
    crc = CRC32.buf(content.subarray(offset, offset + CHUNK_BYTES), crc);
    if (isTimeSliceOver()) await yieldThread();
  }
  return crc;
}
