/** Rewrites a Lua expression so that its clock tags follow the stopwatch once it has started. */
import { CLOCK_TAGS, DATA_TAG_PATTERN, findDataTags, includesAnyTag } from "../Format/dataTags";
import { LUA_COMMENT_PATTERN, LUA_STRING_PATTERN } from "../Format/lua";

/** Unlike {swr}, this stays true while the stopwatch is paused. */
const HAS_STARTED = "{swsst}>0";

// Everything derives from the elapsed milliseconds: the host has no stopwatch hour rotation, and how its other
// stopwatch tags wrap and round is not documented.
const SECONDS = "math.floor({swsst}/1000)";
const MINUTES = "math.floor({swsst}/60000)";
const HOURS = "math.floor({swsst}/3600000)";

const COUNTERS = {
  dh: `(${HOURS}+11)%12+1`,
  dh11: `${HOURS}%12`,
  dh23: `${HOURS}%24`,
  dh24: `(${HOURS}+23)%24+1`,
  dm: `${MINUTES}%60`,
  ds: `${SECONDS}%60`,
};

interface ElapsedValue {
  /** The tag's value at clock time 00:00:00 plus the elapsed time. */
  expression: string;
  /** The width to which the host pads the tag with zeros. */
  paddedWidth?: number;
  isText?: boolean;
}

function createCounterValues([tag, expression]: [string, string]): [string, ElapsedValue][] {
  const digitPrefix = tag.startsWith("dh") ? `${tag}t` : tag;
  return [
    [tag, { expression }],
    [`${tag}z`, { expression, paddedWidth: 2 }],
    [`${digitPrefix}t`, { expression: `math.floor((${expression})/10)` }],
    [`${digitPrefix}o`, { expression: `(${expression})%10` }],
  ];
}

const ELAPSED_VALUES = new Map<string, ElapsedValue>([
  ...Object.entries(COUNTERS).flatMap(createCounterValues),
  ["drh", { expression: `${MINUTES}%720/2` }],
  ["drh0", { expression: `${HOURS}%12*30` }],
  ["drh24", { expression: `${MINUTES}%1440/4` }],
  ["drm", { expression: `${SECONDS}%3600/10` }],
  ["drs", { expression: `${SECONDS}%60*6` }],
  ["drss", { expression: "{swsst}%60000*6/1000" }],
  ["drms", { expression: "{swsst}%1000*360/1000" }],
  ["dss", { expression: "{swsst}%1000" }],
  ["dssz", { expression: "{swsst}%1000", paddedWidth: 3 }],
  ["dsps", { expression: "{swsst}%60000" }],
  ["dtp", { expression: "{swsst}%86400000/86400000" }],
  ["da", { expression: `${HOURS}%24<12 and 'AM' or 'PM'`, isText: true }],
]);

const DATA_TAG = new RegExp(DATA_TAG_PATTERN, "g");
const WHOLE_DATA_TAG = new RegExp(`^${DATA_TAG_PATTERN}$`);
const DIGITS_OR_TAGS = String.raw`(?:\d|\{[A-Za-z]\w*\})+`;
/** The host pastes tags in as text, so `{ds}.{dssz}` is one number and `'{dmz}'` is one string. */
const TOKEN = new RegExp(
  String.raw`${LUA_COMMENT_PATTERN}|${LUA_STRING_PATTERN}|[A-Za-z_](?:\w|\{\w+\})*|${DIGITS_OR_TAGS}(?:\.${DIGITS_OR_TAGS})?`,
  "g",
);

function hasClockTag(text: string): boolean {
  return includesAnyTag(findDataTags(text), CLOCK_TAGS);
}

/** A Lua concatenation that equals `template` with the elapsed values pasted in. */
function convertTemplate(template: string, quote: string): string {
  const body = template.replace(DATA_TAG, (text, name: string) => {
    const value = ELAPSED_VALUES.get(name.toLowerCase());
    if (!value) return text;
    const { expression, paddedWidth } = value;
    return `${quote}..${paddedWidth ? `string.format('%0${paddedWidth}d',${expression})` : `(${expression})`}..${quote}`;
  });
  return quote + body + quote;
}

/** The value of `token` while the stopwatch runs, or null if there is no exact equivalent. */
function convertToken(token: string): string | null {
  const values = findDataTags(token)
    .filter((tag) => CLOCK_TAGS.has(tag))
    .map((tag) => ELAPSED_VALUES.get(tag));
  const [firstCharacter = ""] = token;
  if (values.includes(undefined) || /[A-Za-z_]/.test(firstCharacter)) return null;
  if (firstCharacter === "'" || firstCharacter === '"') return convertTemplate(token.slice(1, -1), firstCharacter);
  if (values.some((value) => value?.isText)) return null;
  return WHOLE_DATA_TAG.test(token) ? (values[0]?.expression ?? null) : `tonumber(${convertTemplate(token, "'")})`;
}

/**
 * Replaces each clock tag with a choice between the elapsed value and the tag itself, and keeps all other text.
 * Returns null if `source` uses the clock in a way that cannot be converted.
 */
export function convertToStopwatch(source: string): string | null {
  let isConvertible = !findDataTags(source).includes("depoch");
  const converted = source.replace(TOKEN, (token) => {
    if (token.startsWith("--") || !hasClockTag(token)) return token;
    const elapsedValue = convertToken(token);
    if (elapsedValue === null) isConvertible = false;
    const choice = `${HAS_STARTED} and ${elapsedValue} or ${token}`;
    return token === source.trim() ? choice : `(${choice})`;
  });
  return isConvertible ? converted : null;
}
