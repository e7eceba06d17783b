/** Estimates the size of text without its font. The estimate errs on the large side for ordinary fonts. */
import { CLOCK_TAGS, findDataTags, isCalendarTag } from "../../Format/dataTags";
import { getTagValue } from "../../Preview/tagValues";
import { SHOWCASE_STATE } from "../../Preview/WatchState";
import type { Size } from "./areas";

/** In multiples of `text_size`, which is about the height of a capital letter. */
const LINE_HEIGHT = 1.4;
const DEFAULT_WIDTH = 0.76;
const WIDTHS: [characters: RegExp, width: number][] = [
  [/[ .,:;!'|Iijl]/g, 0.38],
  [/[A-HJ-LN-VX-Z]/g, 0.9],
  [/[MWmw%@\u2190-\uffff]/g, 1.2],
];
/** A battery level or a step count can be a digit longer than its sample value. */
const EXTRA_READING_LENGTH = 1;
/** Tasker variables and calendar entries evaluate to one character here. */
const EXTRA_UNKNOWN_LENGTH = 3;
/** The evaluator returns the source of an expression that it cannot run. */
const UNEVALUATED_TEXT = /\b(var_|math\.|string\.)/i;
/** Measured in place of a text whose value is unknown. */
const FALLBACK_TEXT = "00000000";

function measureLine(line: string): number {
  return WIDTHS.reduce(
    (sum, [characters, width]) => sum + (line.match(characters)?.length ?? 0) * (width - DEFAULT_WIDTH),
    line.length * DEFAULT_WIDTH,
  );
}

function getExtraLength(tag: string): number {
  if (CLOCK_TAGS.has(tag) || isCalendarTag(tag)) return 0;
  return getTagValue(tag, SHOWCASE_STATE) === undefined ? EXTRA_UNKNOWN_LENGTH : EXTRA_READING_LENGTH;
}

function replaceUnknownParts(text: string, hasUnknownTag: boolean): string {
  if (UNEVALUATED_TEXT.test(text)) return FALLBACK_TEXT;
  // Arithmetic on the stand-in for an unknown value, such as a timestamp, gives numbers that the watch never shows.
  return hasUnknownTag ? text.replace(/\d{5,}/g, "0") : text;
}

/** The size of `text`, the value of the attribute `source`, at a `text_size` of 1. */
export function measureText(text: string, source: string): Size {
  const extraLengths = [...new Set(findDataTags(source))].map(getExtraLength);
  const extraLength = extraLengths.reduce((sum, length) => sum + length, 0);
  const isUnassigned = text === "" && source.includes("var_");
  const shownText = isUnassigned
    ? FALLBACK_TEXT
    : replaceUnknownParts(text, extraLengths.includes(EXTRA_UNKNOWN_LENGTH));
  const lines = shownText.split("\n");
  const width = Math.max(...lines.map(measureLine)) + extraLength * DEFAULT_WIDTH;
  return { width, height: lines.length * LINE_HEIGHT };
}
