import type JSZip from "jszip";
import { isTimeSliceOver, yieldThread } from "../../Services/timeSlice";

/**
 * Runs a jszip stream to its end. jszip schedules its chunks with setImmediate, which is a microtask in React Native,
 * so the stream is paused between time slices. It rejects as soon as the output exceeds `maxByteCount`.
 */
export function collectZipStream(
  stream: JSZip.JSZipStreamHelper<Uint8Array>,
  maxByteCount: number = Infinity,
): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    let byteCount = 0;
    stream.on("data", (chunk) => {
      byteCount += chunk.length;
      if (byteCount > maxByteCount) {
        stream.pause();
        reject(new RangeError(`The zip stream exceeds maxByteCount ${maxByteCount}`));
      } else if (isTimeSliceOver()) {
        stream.pause();
        void yieldThread().then(() => byteCount <= maxByteCount && stream.resume());
      }
    });
    stream.accumulate().then(resolve, reject);
  });
}
