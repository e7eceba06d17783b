/** Where layers are on the face, at any time of day. */
import { CLOCK_TAGS, isCalendarTag, STOPWATCH_TAGS } from "../../Format/dataTags";
import { getAttribute, type XmlElement } from "../../Format/definition";
import { MAY_BE_DYNAMIC, type WatchSource } from "../../Format/layers";
import { ASSIGNED_BY_TIMER, ScriptDataFlow } from "../../Format/ScriptDataFlow";
import { FaceEvaluator } from "../../Preview/FaceEvaluator";
import { LayerReader } from "../../Preview/LayerReader";
import type { WatchState } from "../../Preview/WatchState";
import {
  createRing,
  expandArea,
  mergeAreas,
  RADIANS_PER_DEGREE,
  type Area,
  type Box,
  type Point,
  type Size,
} from "./areas";
import { measureText } from "./textSize";

export interface LayerExtent {
  layer: XmlElement;
  /** Everything that the layer covers in the course of a day. */
  areas: Area[];
  /** The shorter side of its bounds at one moment. */
  minSide: number;
  changesWithTime: boolean;
}

export const POSE_ATTRIBUTES = ["x", "y", "rotation", "width", "height", "radius", "text_size"];
/** A layer with this `minSide` spans the whole dial. */
export const MIN_BACKDROP_SIZE = 400;
const DEFAULT_SIZE = 100;
const DEFAULT_TEXT_SIZE = 40;
const DEFAULT_MARKER_LENGTH = 30;
/** Half the diagonal of two digits, in multiples of `text_size`. */
const NUMERAL_RADIUS = 0.9;
/** Covers the path between two samples. */
const MOVEMENT_MARGIN = 4;
const MAX_ARC_SEGMENT_COUNT = 24;
/** Such a text can be longer at another time than in LONGEST_TEXT_STATE. */
const TEXT_CHOICE = /\b(and|or)\b|var_/;

function createState(date: Date, stopwatchMs: number = 0): WatchState {
  return { time: date.getTime(), isDim: false, stopwatchMs };
}

/** Wednesday 30 September, 22:57:57: every date and time tag is at its longest. */
const LONGEST_TEXT_STATE = createState(new Date(2026, 8, 30, 22, 57, 57, 888));

/**
 * Each hand visits all twelve hour marks, alternately in line with and opposite to the next hand, which are the
 * extremes of an orbit on an orbit. The last state is the far end of anything that slides.
 */
const DAY_STATES = [
  ...Array.from({ length: 12 }, (_, index) => {
    const [hour, minute, second] = [index + (index % 2) * 12, (index * 35) % 60, index * 5];
    return createState(new Date(2026, index, 1 + Math.floor(index * 2.5), hour, minute, second));
  }),
  createState(new Date(2026, 11, 31, 23, 59, 59)),
];
const STOPWATCH_STATES = [15, 30, 45].map((count) => createState(new Date(2026, 0, 1), count * 61_000));

export function isTextLayer(layer: XmlElement): boolean {
  return layer.attributes.has("text_size") || layer.attributes.has("text");
}

/** A negative length mirrors the layer. */
function readLength(reader: LayerReader, name: string, defaultValue?: number): number {
  return Math.abs(reader.getNumber(name, defaultValue));
}

function readTextSize(reader: LayerReader): Size {
  const text = reader.getText("text");
  const shownText = reader.getRaw("transform") === "uc" ? text.toUpperCase() : text;
  const { width, height } = measureText(shownText, reader.getRaw("text"));
  const textSize = readLength(reader, "text_size", DEFAULT_TEXT_SIZE);
  return {
    width: (width * textSize * readLength(reader, "anim_scale_x", 100)) / 100,
    height: (height * textSize * readLength(reader, "anim_scale_y", 100)) / 100,
  };
}

/** The bounds of `box` after a clockwise turn about the origin and a move to `anchor`. */
function transformBox({ x, y, width, height }: Box, rotation: number, anchor: Point): Box {
  const sine = Math.sin(rotation * RADIANS_PER_DEGREE);
  const cosine = Math.cos(rotation * RADIANS_PER_DEGREE);
  return {
    x: anchor.x + x * cosine - y * sine,
    y: anchor.y + x * sine + y * cosine,
    width: Math.abs(width * cosine) + Math.abs(height * sine),
    height: Math.abs(width * sine) + Math.abs(height * cosine),
  };
}

/** A chain of boxes along the arc, centred on 12 o'clock, or on 6 o'clock for text that curves down. */
function measureCurvedText(reader: LayerReader, anchor: Point): Area[] {
  const { width, height } = readTextSize(reader);
  const radius = Math.max(readLength(reader, "radius"), 1);
  const segmentCount = Math.min(Math.ceil(width / height) || 1, MAX_ARC_SEGMENT_COUNT);
  const segmentAngle = width / segmentCount / radius / RADIANS_PER_DEGREE;
  const middleAngle = reader.getNumber("rotation") + (reader.getRaw("curve_dir") === "Down" ? 180 : 0);
  const segment = { x: 0, y: -radius, width: width / segmentCount, height };
  return Array.from({ length: segmentCount }, (_, index) =>
    transformBox(segment, middleAngle + (index - (segmentCount - 1) / 2) * segmentAngle, anchor),
  );
}

/** Numerals are centred on the radius, and markers reach inward from it. `squarify` pushes both into the corners. */
function measureRing(reader: LayerReader, anchor: Point): Area {
  const radius = readLength(reader, "radius");
  const numeralRadius = readLength(reader, "text_size") * NUMERAL_RADIUS;
  const innerDepth = isTextLayer(reader.layer) ? numeralRadius : readLength(reader, "m_height", DEFAULT_MARKER_LENGTH);
  const cornerRadius = reader.getNumber("squarify") > 0 ? radius * Math.SQRT2 : radius;
  const sideLength = (radius + numeralRadius) * 2;
  const ring = createRing(anchor, radius - innerDepth, cornerRadius + numeralRadius);
  return { ...ring, width: sideLength, height: sideLength };
}

function measureLayer(layer: XmlElement, evaluator: FaceEvaluator): Area[] {
  const reader = new LayerReader(layer, evaluator, new Set());
  const anchor = { x: reader.getNumber("x"), y: reader.getNumber("y") };
  if (layer.attributes.has("radius") && !layer.attributes.has("width")) {
    return layer.attributes.has("text") ? measureCurvedText(reader, anchor) : [measureRing(reader, anchor)];
  }
  const { width, height } = isTextLayer(layer)
    ? readTextSize(reader)
    : { width: readLength(reader, "width", DEFAULT_SIZE), height: readLength(reader, "height", DEFAULT_SIZE) };
  const alignment = reader.getAnchor();
  const [x, y] = [(0.5 - alignment.x) * width, (0.5 - alignment.y) * height];
  const box = transformBox({ x, y, width, height }, reader.getNumber("rotation"), anchor);
  // A circle takes taps in the corners of its box too.
  const isDisc = getAttribute(layer, "shape") === "Circle" && width === height && !layer.attributes.has("tap_action");
  return [isDisc ? createRing(box, 0, width / 2) : box];
}

function isTimeTag(tag: string): boolean {
  return CLOCK_TAGS.has(tag) || isCalendarTag(tag) || STOPWATCH_TAGS.has(tag) || tag === ASSIGNED_BY_TIMER;
}

function changesExtentWithTime(layer: XmlElement, dataFlow: ScriptDataFlow): boolean {
  if (!MAY_BE_DYNAMIC.test(layer.startTag)) return false;
  const names = TEXT_CHOICE.test(getAttribute(layer, "text")) ? [...POSE_ATTRIBUTES, "text"] : POSE_ATTRIBUTES;
  return names.some((name) => dataFlow.getAllTags(getAttribute(layer, name)).some(isTimeTag));
}

/**
 * The extent of each of `layers`. Lua runs only for attributes that are not constants, and script variables have
 * the values from before any tap.
 */
export function measureLayers(watch: WatchSource, layers: XmlElement[]): LayerExtent[] {
  const evaluator = new FaceEvaluator(watch, LONGEST_TEXT_STATE);
  const dataFlow = new ScriptDataFlow(watch);
  const extents = layers.map((layer) => {
    const areas = measureLayer(layer, evaluator);
    return {
      layer,
      areas,
      minSide: Math.min(areas[0]?.width ?? 0, areas[0]?.height ?? 0),
      changesWithTime: changesExtentWithTime(layer, dataFlow),
    };
  });

  const changingExtents = extents.filter((extent) => extent.changesWithTime);
  if (changingExtents.length === 0) return extents;
  const usesStopwatch = changingExtents.some(({ layer }) => /\{sw/i.test(layer.startTag));
  for (const state of usesStopwatch ? [...DAY_STATES, ...STOPWATCH_STATES] : DAY_STATES) {
    evaluator.setState(state);
    for (const { layer, areas } of changingExtents) areas.push(...measureLayer(layer, evaluator));
  }
  for (const extent of changingExtents) extent.areas = [expandArea(mergeAreas(extent.areas), MOVEMENT_MARGIN)];
  return extents;
}
