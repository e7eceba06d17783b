import { DIM_STATE_TAGS, includesAnyTag, SECOND_ROTATION_TAGS, SECOND_TAGS, STOPWATCH_TAGS } from "../Format/dataTags";
import { getAttribute, type XmlElement } from "../Format/definition";
import { canShow, MAY_BE_DYNAMIC, type WatchSource } from "../Format/layers";
import { ASSIGNED_BY_TIMER, ScriptDataFlow } from "../Format/ScriptDataFlow";
import { FaceEvaluator } from "../Preview/FaceEvaluator";
import { convertToString } from "../Preview/Lua/values";
import type { WatchState } from "../Preview/WatchState";
import { followsOtherIndicator, showsHoursOrMinutes } from "./hands";

/** "layer": the whole layer shows the seconds. "text": they are a part of a text that shows more. */
export type SecondsUse = "layer" | "text";

/** They count seconds, but can drive any hand. */
const RUNNING_TIME_TAGS = new Set(["dtp", "depoch"]);
const GAUGE_SHADER = /^(Segment|Progress)/;
const SAMPLE_MINUTE = new Date(2026, 0, 10, 10, 18).getTime();
/** A fifth, a third and half of a minute after the first: a faster animation repeats itself at one of them. */
const MOTION_SAMPLE_SECONDS = [2, 14, 22, 32];
/** Both are odd and in the first half of the second, so that a blinking colon looks the same. */
const TEXT_SAMPLE_SECONDS = [5.125, 47.25];
/** In degrees or face units. A minute hand moves less in a fifth of a minute. */
const MIN_MOVEMENT = 10;

function createDimState(second: number): WatchState {
  return { time: SAMPLE_MINUTE + second * 1000, isDim: true, stopwatchMs: 0 };
}

function isSecondTag(tag: string): boolean {
  return SECOND_TAGS.has(tag) || SECOND_ROTATION_TAGS.has(tag);
}

function followsSecondsOnly(tags: string[]): boolean {
  return tags.some(isSecondTag) && !showsHoursOrMinutes(tags) && !includesAnyTag(tags, RUNNING_TIME_TAGS);
}

/** Whether `tag` puts something other than seconds into a text. */
function isOtherReading(tag: string): boolean {
  return !isSecondTag(tag) && !DIM_STATE_TAGS.has(tag) && !STOPWATCH_TAGS.has(tag) && tag !== ASSIGNED_BY_TIMER;
}

function getAngleDifference(left: number, right: number): number {
  const difference = Math.abs(left - right) % 360;
  return Math.min(difference, 360 - difference);
}

/** Finds the layers that show seconds. Tags decide the plain cases; Lua runs only where they leave a doubt. */
export class SecondsFinder {
  private readonly evaluator: FaceEvaluator;

  constructor(
    watch: WatchSource,
    private readonly dataFlow: ScriptDataFlow = new ScriptDataFlow(watch),
  ) {
    this.evaluator = new FaceEvaluator(watch, createDimState(0));
  }

  getUse(layer: XmlElement): SecondsUse | null {
    if (!MAY_BE_DYNAMIC.test(layer.startTag) || !canShow(layer)) return null;
    const contentName = layer.attributes.has("text") ? "text" : "cond_value";
    const contentTags = this.getTags(layer, contentName);
    if (contentTags.some(isSecondTag) && this.showsSeconds(getAttribute(layer, contentName))) {
      if (!contentTags.some(isOtherReading)) return "layer";
      return contentName === "text" ? "text" : null;
    }
    if (showsHoursOrMinutes(contentTags)) return null;
    return this.isSecondHand(layer) || this.isSecondsGauge(layer) ? "layer" : null;
  }

  /** The values of the text attribute `source` in dim mode, early and late in one minute. */
  sampleText(source: string): string[] {
    return this.sample(TEXT_SAMPLE_SECONDS, () => convertToString(this.evaluator.evaluate(source) ?? ""));
  }

  showsSeconds(source: string): boolean {
    return new Set(this.sampleText(source)).size > 1;
  }

  private getTags(layer: XmlElement, ...names: string[]): string[] {
    return names.flatMap((name) => this.dataFlow.getAllTags(getAttribute(layer, name)));
  }

  private sample<Value>(seconds: number[], readValue: () => Value): Value[] {
    return seconds.map((second) => {
      this.evaluator.setState(createDimState(second));
      return readValue();
    });
  }

  /** Also true for a hand's shadow, and for a dot or a label that travels with it. */
  private isSecondHand(layer: XmlElement): boolean {
    const rotationTags = this.getTags(layer, "rotation");
    const positionTags = this.getTags(layer, "x", "y");
    if (![...rotationTags, ...positionTags].some((tag) => isSecondTag(tag) || RUNNING_TIME_TAGS.has(tag))) return false;
    if (followsOtherIndicator(getAttribute(layer, "rotation"))) return false;
    if (followsSecondsOnly(rotationTags) && !showsHoursOrMinutes(positionTags)) return true;
    return this.cyclesOncePerMinute(layer);
  }

  /** False for a minute hand that seconds only smooth, and for an hour marker that spins or wobbles. */
  private cyclesOncePerMinute(layer: XmlElement): boolean {
    const getValue = (name: string): number => this.evaluator.getNumber(layer, name) ?? 0;
    const [first, ...others] = this.sample(MOTION_SAMPLE_SECONDS, () => ({
      x: getValue("x"),
      y: getValue("y"),
      rotation: getValue("rotation"),
    }));
    if (!first) return false;
    return (
      others.every(({ rotation }) => getAngleDifference(rotation, first.rotation) > MIN_MOVEMENT) ||
      others.every(({ x, y }) => Math.hypot(x - first.x, y - first.y) > MIN_MOVEMENT)
    );
  }

  private isSecondsGauge(layer: XmlElement): boolean {
    return GAUGE_SHADER.test(getAttribute(layer, "shader")) && followsSecondsOnly(this.getTags(layer, "u_1", "u_2"));
  }
}
