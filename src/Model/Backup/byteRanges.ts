export interface ByteRange {
  offset: number;
  byteCount: number;
}

/** Consecutive ranges of at most `maxByteCount` that cover `startOffset` up to `endOffset`. */
export function splitRange(startOffset: number, endOffset: number, maxByteCount: number): ByteRange[] {
  const ranges: ByteRange[] = [];
  for (let offset = startOffset; offset < endOffset; offset += maxByteCount) {
    ranges.push({ offset, byteCount: Math.min(maxByteCount, endOffset - offset) });
  }
  return ranges;
}
