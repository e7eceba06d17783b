import luaparse, { type Chunk } from "luaparse";
import { DATA_TAG_PATTERN } from "./dataTags";

/** Data tags are not Lua, so `{dd}` is parsed as the identifier `__tag_dd__`, inside strings too. */
const TAG_IDENTIFIER = /__tag_(\w+?)__/g;
const DATA_TAG = new RegExp(String.raw`\{var_\w*\}|${DATA_TAG_PATTERN}`, "g");

/** Parses a script that may contain data tags. Returns null if it is not valid Lua. */
export function parseScript(source: string): Chunk | null {
  const luaSource = source.replace(DATA_TAG, (text, name?: string) => (name ? `__tag_${name.toLowerCase()}__` : text));
  try {
    return luaparse.parse(luaSource, { luaVersion: "5.3", comments: false });
  } catch {
    return null;
  }
}

/** Parses an attribute value as the chunk `return <source>`. Returns null if it is not a Lua expression. */
export function parseExpression(source: string): Chunk | null {
  return parseScript(`return ${source}`);
}

/** The data tags in an identifier or a string literal of a parsed chunk. */
export function findParsedTags(text: string): string[] {
  return text.includes("__tag_") ? [...text.matchAll(TAG_IDENTIFIER)].map((match) => match[1] as string) : [];
}

export const LUA_STRING_PATTERN = String.raw`"(?:[^"\\\n]|\\[^])*"|'(?:[^'\\\n]|\\[^])*'`;
export const LUA_COMMENT_PATTERN = String.raw`--\[=*\[[^]*?\]=*\]|--[^\n]*`;

const STRING_OR_COMMENT = new RegExp(`${LUA_STRING_PATTERN}|${LUA_COMMENT_PATTERN}`, "g");

export function removeComments(source: string): string {
  return source.includes("--") ? source.replace(STRING_OR_COMMENT, (text) => (text[0] === "-" ? " " : text)) : source;
}
