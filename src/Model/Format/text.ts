const strictDecoder = new TextDecoder("utf-8", { fatal: true, ignoreBOM: true });
const lenientDecoder = new TextDecoder("utf-8");
const encoder = new TextEncoder();

/** Keeps a byte order mark, so that encoding the result gives `content` again. Throws on invalid UTF-8. */
export function decodeExactly(content: Uint8Array): string {
  return strictDecoder.decode(content);
}

/** For text that is inspected and never written back. */
export function decodeText(content: Uint8Array): string {
  return lenientDecoder.decode(content);
}

export function encodeText(text: string): Uint8Array {
  return encoder.encode(text);
}
