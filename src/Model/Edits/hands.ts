/** Which layers are clock hands. The format has no hand type: a hand is any layer that the clock rotates. */
import {
  CLOCK_TAGS,
  findDataTags,
  findValueTags,
  includesAnyTag,
  isCalendarTag,
  isCompassTag,
  isTimeZoneTag,
  PHONE_BATTERY_TAGS,
  WATCH_BATTERY_TAGS,
} from "../Format/dataTags";
import { getAttribute, type XmlElement } from "../Format/definition";
import { removeComments } from "../Format/lua";
import { ASSIGNED_BY_TIMER, UNPARSED_SCRIPT, type ScriptDataFlow } from "../Format/ScriptDataFlow";

function isOtherIndicatorTag(tag: string): boolean {
  return (
    isTimeZoneTag(tag) ||
    isCompassTag(tag) ||
    isCalendarTag(tag) ||
    WATCH_BATTERY_TAGS.has(tag) ||
    PHONE_BATTERY_TAGS.has(tag)
  );
}

/** Whether `expression` points at a time zone, a date, a battery level or north, even if the clock smooths it. */
export function followsOtherIndicator(expression: string): boolean {
  return findValueTags(removeComments(expression)).some(isOtherIndicatorTag);
}

export function followsLocalClock(expression: string): boolean {
  return includesAnyTag(findDataTags(removeComments(expression)), CLOCK_TAGS) && !followsOtherIndicator(expression);
}

export function isHand(layer: XmlElement): boolean {
  return followsLocalClock(getAttribute(layer, "rotation"));
}

/** Whether a script variable or function may carry the time into `expression`. */
export function isScriptDriven(expression: string, dataFlow: ScriptDataFlow): boolean {
  const sources = dataFlow.getSources(expression);
  if (sources.some(isOtherIndicatorTag) && !includesAnyTag(sources, CLOCK_TAGS)) return false;
  return sources.some((source) => CLOCK_TAGS.has(source) || source === ASSIGNED_BY_TIMER || source === UNPARSED_SCRIPT);
}

/** The index of the lowest hand, or the layer count if the face has none. */
export function findLowestHandIndex(layers: XmlElement[]): number {
  const index = layers.findIndex(isHand);
  return index < 0 ? layers.length : index;
}
