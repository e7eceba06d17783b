/** Rewrites a Lua expression so that it gives its bright value in dim mode too. */
import { LUA_COMMENT_PATTERN, LUA_STRING_PATTERN } from "../Format/lua";

export const DIM_STATE_REFERENCE = /\{(abright|abss)\}|\bis_bright\b/i;

/** {abss} counts the milliseconds since the watch woke, and is -1 in dim mode. A minute outlasts any wake animation. */
const SETTLED_WAKE_TIME = "({abss}<0 and 60000 or {abss})";

/** Comparisons of {abss} that only tell dim from bright, with their result in bright mode. */
const BRIGHT_RESULTS = new Map([
  ["==-1", "false"],
  ["<=-1", "false"],
  ["<0", "false"],
  ["~=-1", "true"],
  [">-1", "true"],
  [">=0", "true"],
]);

/** A comparison that no arithmetic is part of. Group 1 is its operator and number. */
const WAKE_TIME_TEST =
  /(?<=^\s*|\(\s*|\b(?:and|or)\s+)\{abss\}(\s*(?:[=~<>]=|[<>])\s*-?\s*\d)(?=\s*$|\s*\)|\s+(?:and|or)\b)/gi;
const TOKEN = new RegExp(String.raw`${LUA_COMMENT_PATTERN}|${LUA_STRING_PATTERN}|\{abss\}|\bis_bright\b`, "gi");

function convertToken(token: string): string {
  if (token === "is_bright") return "true";
  return token.toLowerCase() === "{abss}" ? SETTLED_WAKE_TIME : token;
}

function convertFragment(source: string): string {
  return source
    .replace(/\{abright\}/gi, "true")
    .replace(WAKE_TIME_TEST, (test, comparison: string) => BRIGHT_RESULTS.get(comparison.replace(/\s/g, "")) ?? test)
    .replace(TOKEN, convertToken);
}

/** Keeps every value that `source` has in bright mode, wake animations included. */
export function convertToBright(source: string): string {
  return source.split(SETTLED_WAKE_TIME).map(convertFragment).join(SETTLED_WAKE_TIME);
}
