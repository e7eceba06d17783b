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

/** The size of `text`, the value of the attribute `source`, at a `text_size` of 1. */
export function measureText(text: string, source: string): Size {
  const extraLengths = [...new Set(findDataTags(source))].map(getExtraLength);
  const extraLength = extraLengths.reduce((sum, length) => sum + length, 0);
  // Arithmetic on the stand-in for an unknown value, such as a timestamp, gives numbers that the watch never shows.
  const lines = (extraLengths.includes(EXTRA_UNKNOWN_LENGTH) ? text.replace(/\d{5,}/g, "0") : text).split("\n");
  const width = Math.max(...lines.map(measureLine)) + extraLength * DEFAULT_WIDTH;
  return { width, height: lines.length * LINE_HEIGHT };
}
