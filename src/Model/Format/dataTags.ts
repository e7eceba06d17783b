/** The host's data tags, such as {dd}, by meaning. Names are lower case and without braces. */

function createTagSet(...nameLists: string[]): ReadonlySet<string> {
  return new Set(nameLists.join(" ").split(" "));
}

const HOUR_NAMES = [
  "dh dh11 dh24 dh23 dhz dh11z dh24z dh23z dht dh24t",
  "dhtt dhto dh11tt dh11to dh24tt dh24to dh23tt dh23to",
].join(" ");
const MINUTE_NAMES = "dm dmz dmt dmo dmat dmtt dmot";
const SECOND_NAMES = "ds dsz dst dso dsat dstt dsot dss dssz dsps";
const CLOCK_ROTATION_NAMES = "drh drh0 drh24 drm drs drss drms";

export const DATE_TAGS = createTagSet("dd ddz dn dnn dnnn dnnnn dy dyy");
export const WEEKDAY_TAGS = createTagSet("ddw ddw0 ddw1 ddw2 ddww");
export const HOUR_TAGS = createTagSet(HOUR_NAMES);
export const MINUTE_TAGS = createTagSet(MINUTE_NAMES);
export const SECOND_TAGS = createTagSet(SECOND_NAMES);
export const SECOND_ROTATION_TAGS = createTagSet("drs drss drms");
export const CLOCK_ROTATION_TAGS = createTagSet(CLOCK_ROTATION_NAMES);
/** Everything that follows the local time of day. */
export const CLOCK_TAGS = createTagSet(HOUR_NAMES, MINUTE_NAMES, SECOND_NAMES, CLOCK_ROTATION_NAMES, "da dtp");
export const WATCH_BATTERY_TAGS = createTagSet("bl blp br bc btc btf btcd btfd");
export const PHONE_BATTERY_TAGS = createTagSet("pbl pblp pbr pbc pbtc pbtf pbtcd pbtfd");
export const OUTSIDE_TEMPERATURE_TAGS = createTagSet("wt wtd");
export const STOPWATCH_TAGS = createTagSet("swh swm sws swss swsss swsst swr swrm swrs swrss");
export const DIM_STATE_TAGS = createTagSet("abright abss");

export const STOPWATCH_TOGGLE_ACTION = "sw_start_stop";
export const STOPWATCH_RESET_ACTION = "sw_reset";
export const SCRIPT_ACTION_PREFIX = "script:";

/** Group 1 is the name, in any case. */
export const DATA_TAG_PATTERN = String.raw`\{([A-Za-z]\w*)\}`;

const DATA_TAG = new RegExp(DATA_TAG_PATTERN, "g");
const UNCOMPARED_DATA_TAG = new RegExp(String.raw`${DATA_TAG_PATTERN}(?!['"]?\s*(?:[=~]=|[<>]))`, "g");

function findTagNames(text: string, pattern: RegExp): string[] {
  return text.includes("{") ? (text.match(pattern) ?? []).map((tag) => tag.slice(1, -1).toLowerCase()) : [];
}

export function findDataTags(text: string): string[] {
  return findTagNames(text, DATA_TAG);
}

/** The tags whose value can reach the result: `{bl}>15 and {drss} or {drs}` gives drss and drs. */
export function findValueTags(text: string): string[] {
  return findTagNames(text, UNCOMPARED_DATA_TAG);
}

export function includesAnyTag(tags: readonly string[], tagSet: ReadonlySet<string>): boolean {
  return tags.some((tag) => tagSet.has(tag));
}

export function isTimeZoneTag(tag: string): boolean {
  return /^(tz\d|dhutc|dutcoff$)/.test(tag);
}

export function isCompassTag(tag: string): boolean {
  return /^sc(r|t|td|b|bb|tdb|tdbb)?$/.test(tag);
}

export function isCalendarTag(tag: string): boolean {
  return DATE_TAGS.has(tag) || WEEKDAY_TAGS.has(tag) || ["ddy", "ddim", "dw", "dwm"].includes(tag);
}
