const LONG_STRING = /^\[(=*)\[\r?\n?([^]*)\]\1\]$/;
const ESCAPE_SEQUENCE = /\\(\d{1,3}|[^])/g;
const ESCAPED_CHARACTERS: Record<string, string> = { a: "\x07", b: "\b", f: "\f", n: "\n", r: "\r", t: "\t", v: "\v" };

/** luaparse decodes literals only in modes that reject emoji, so `raw` is decoded here. */
export function decodeStringLiteral(raw: string): string {
  if (raw.startsWith("[")) return LONG_STRING.exec(raw)?.[2] ?? "";
  return raw
    .slice(1, -1)
    .replace(ESCAPE_SEQUENCE, (_, code: string) =>
      /\d/.test(code) ? String.fromCharCode(Number(code)) : (ESCAPED_CHARACTERS[code] ?? code),
    );
}
