/** Hands as image layers. Each has a shadow layer of its own, so that the light keeps its direction as the hand turns. */
import type { Attributes } from "../Format/splices";
import { createCirclePath, createImageLayer, mixColors, type DraftLayer, type Paint, type Shape } from "./artwork";
import { createSecondHandPath, HAND_STYLES, type HandPaths, type HandStyle } from "./handStyles";

/** "#rrggbb" colours. */
export interface HandFinish {
  litFacet: string;
  shadedFacet: string;
  inlay: string;
  edge: string;
  /** How far the edge extends beyond the hand. */
  edgeWidth: number;
}

export interface HandSpec {
  style: HandStyle;
  length: number;
  width: number;
  finish: HandFinish;
}

const IMAGE_WIDTH = 64;
const IMAGE_MARGIN = 14;
const HUB_RADIUS = 12;
const FACET_STOP_COUNT = 16;

/** Two flat facets that meet in a ridge along the axis. */
function createFacetPaint({ litFacet, shadedFacet }: HandFinish, width: number): Paint {
  const createFacet = (color: string, ridgeColor: string) =>
    Array.from({ length: FACET_STOP_COUNT }, (_, index) => mixColors(color, ridgeColor, index / FACET_STOP_COUNT / 4));
  const colors = [...createFacet(litFacet, shadedFacet).reverse(), ...createFacet(shadedFacet, litFacet)];
  return { type: "linear", colors, from: { x: -width / 2, y: 0 }, to: { x: width / 2, y: 0 } };
}

/** `elevation` is the hand's height above the dial, which sets the offset and softness of its shadow. */
function createLayerPair(shapes: Shape[], outline: string, length: number, elevation: number, attributes: Attributes) {
  const image = { width: IMAGE_WIDTH, height: 2 * (length + IMAGE_MARGIN), extension: ".png" } as const;
  const shadow: Shape = { path: outline, paint: "#00000073", blur: elevation * 0.6 };
  const shadowPosition = { x: Number(attributes.x ?? 0) + elevation / 2, y: Number(attributes.y ?? 0) + elevation };
  return [
    createImageLayer({ ...image, shapes: [shadow], pixelsPerUnit: 1 }, { ...attributes, ...shadowPosition }),
    createImageLayer({ ...image, shapes, pixelsPerUnit: 2 }, attributes),
  ];
}

function paintHand({ style, length, width, finish }: HandSpec): Shape[] {
  const { body, inlay }: HandPaths = HAND_STYLES[style](length, width / 2);
  const paint = createFacetPaint(finish, width);
  const paintPart = (path: string): Shape[] => [
    { path, paint: finish.edge, strokeWidth: 2 * finish.edgeWidth },
    { path, paint },
  ];
  const inlayShapes = inlay ? [{ path: inlay, paint: finish.inlay }] : [];
  return [...paintPart(body), ...inlayShapes, ...paintPart(createCirclePath(HUB_RADIUS))];
}

export function createHandLayers(hand: HandSpec, attributes: Attributes): DraftLayer[] {
  const { body } = HAND_STYLES[hand.style](hand.length, hand.width / 2);
  return createLayerPair(paintHand(hand), body, hand.length, 5, attributes);
}

/** The hour and minute hands for a minute hand of the given spec. */
export function createTimeHandLayers(minuteHand: HandSpec): DraftLayer[] {
  const hourHand = { ...minuteHand, length: Math.round(minuteHand.length * 0.66), width: minuteHand.width * 1.2 };
  return [...createHandLayers(hourHand, { rotation: "{drh}" }), ...createHandLayers(minuteHand, { rotation: "{drm}" })];
}

export interface NeedleSpec {
  length: number;
  color: string;
  edge?: string;
}

/** A second hand, or the hand of a subdial. */
export function createNeedleLayers({ length, color, edge }: NeedleSpec, attributes: Attributes): DraftLayer[] {
  const hubRadius = length > 100 ? 7 : 5;
  const path = createSecondHandPath(length, hubRadius);
  const shapes: Shape[] = [
    ...(edge ? [{ path, paint: edge, strokeWidth: 2 }] : []),
    { path, paint: color },
    { path: createCirclePath(hubRadius * 0.36), paint: mixColors(color, "#000000", 0.6) },
  ];
  return createLayerPair(shapes, path, length, hubRadius - 2, attributes);
}
