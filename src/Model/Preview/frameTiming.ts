import { findDataTags, includesAnyTag } from "../Format/dataTags";
import type { WatchSource } from "../Format/layers";

const SUBSECOND_TAGS = new Set(["drss", "drms", "dss", "dssz", "dsps"]);
const SMOOTH_FRAME_INTERVAL_MS = 50;
/** Drawing takes at most about one part in this many of the JavaScript thread's time. */
const MIN_DELAY_PER_DRAW_TIME = 4;

/** Whether the face changes between two full seconds. */
export function movesSmoothly({ definition, script }: WatchSource): boolean {
  return script.includes("on_millisecond") || includesAnyTag(findDataTags(definition.source), SUBSECOND_TAGS);
}

/** The milliseconds from the frame for `time`, which took `drawTimeMs`, to the next one. */
export function getFrameDelay(isSmooth: boolean, time: number, drawTimeMs: number): number {
  return Math.max(isSmooth ? SMOOTH_FRAME_INTERVAL_MS : 1000 - (time % 1000), drawTimeMs * MIN_DELAY_PER_DRAW_TIME);
}
