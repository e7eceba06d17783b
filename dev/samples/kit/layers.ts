/** The layers that sample faces are composed of. Colours are "#rrggbb". */
import { createBaseLayer, createShapeLayer, FACE_SIZE } from "../../../src/Model/Format/layers";
import type { Attributes } from "../../../src/Model/Format/splices";
import { createImageLayer, type DraftLayer, type Shape } from "../../../src/Model/PhotoWatch/artwork";
import { createNeedleLayers, createTimeHandLayers } from "../../../src/Model/PhotoWatch/handLayers";
import type { HandStyle } from "../../../src/Model/PhotoWatch/handStyles";
import type { FontName } from "./fonts";
import { getPolarPoint, getSquareRadius } from "./geometry";
import { createFinish, type Tones } from "./materials";

export interface TextStyle {
  font: FontName;
  size: number;
  color: string;
}

function toHostColor(color: string): string {
  return color.slice(1);
}

export function createDial(parts: Shape[][], overrides: Attributes = {}): DraftLayer {
  const size = { width: FACE_SIZE, height: FACE_SIZE, pixelsPerUnit: 1.5 };
  return createImageLayer({ ...size, shapes: parts.flat(), extension: ".jpg" }, overrides);
}

export function createText(
  text: string,
  x: number,
  y: number,
  style: TextStyle,
  overrides: Attributes = {},
): DraftLayer {
  const color = toHostColor(style.color);
  const textAttributes = { alignment: "cc", text, text_size: style.size, font: style.font, transform: "n" };
  const attributes = { x, y, ...textAttributes, color_dim: color, color, display: "bd", ...overrides };
  return { attributes: createBaseLayer("text", attributes) };
}

/** The numerals 1 to 12, upright. */
export function createHourRing(radius: number, style: TextStyle, hiddenHours: number[] = []): DraftLayer {
  const textAttributes = { text_size: style.size, font: style.font, color: toHostColor(style.color), transform: "n" };
  const ringAttributes = { radius, ring_type: "1-12", show_every: 1, hide_text: hiddenHours.join(", ") };
  const angles = { rotated_text: "n", angle_start: 0, angle_end: 360, squarify: 0 };
  return {
    attributes: createBaseLayer("text_ring", { ...textAttributes, ...ringAttributes, ...angles, display: "bd" }),
  };
}

/** Evenly spaced labels, clockwise from 12 o'clock; "-" leaves a gap. A radial label has its foot towards the centre. */
export function createLabels(
  labels: string,
  radius: number,
  style: TextStyle,
  layout: "upright" | "radial" | "square" = "upright",
): DraftLayer[] {
  return labels.split(" ").flatMap((label, index, allLabels) => {
    const angle = (index * 360) / allLabels.length;
    const { x, y } = getPolarPoint(layout === "square" ? getSquareRadius(radius, angle) : radius, angle);
    return label === "-" ? [] : [createText(label, x, y, style, { rotation: layout === "upright" ? 0 : angle })];
  });
}

export function createShape(
  shape: "Circle" | "Square",
  width: number,
  color: string,
  overrides: Attributes = {},
): DraftLayer {
  return { attributes: createShapeLayer({ shape, width, height: width, color: toHostColor(color), ...overrides }) };
}

/** A ring on black that fills clockwise from 12 o'clock to the angle that `angleTag` gives. */
export function createGauge(radius: number, thickness: number, color: string, angleTag: string): DraftLayer[] {
  return [
    createShape("Circle", 2 * radius, color, { shader: "Segment", u_1: angleTag, u_2: 100, u_3: 22 }),
    createShape("Circle", 2 * (radius - thickness), "#000000"),
  ];
}

/** Hour marks for a face whose dial is hidden in dim mode. */
export function createDimMarkers(radius: number, color: string): DraftLayer {
  const marks = { radius, m_width: 6, m_height: 26, m_count: 12, color: toHostColor(color), shape: "Square" };
  return { attributes: createBaseLayer("markers", { ...marks, squarify: 0, display: "d" }) };
}

export function createHands(
  style: HandStyle,
  length: number,
  width: number,
  metal: Tones,
  lume?: string,
): DraftLayer[] {
  return createTimeHandLayers({ style, length, width, finish: createFinish(metal, lume) });
}

export function createSecondHand(length: number, color: string, overrides: Attributes = {}): DraftLayer[] {
  return createNeedleLayers({ length, color }, { rotation: "{drss}", ...overrides });
}

export function showOnlyInBright(layers: DraftLayer[]): DraftLayer[] {
  return layers.map((layer) => ({ ...layer, attributes: { ...layer.attributes, display: "b" } }));
}
