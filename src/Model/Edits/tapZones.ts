import { getAttribute, getNumber, type Definition, type XmlElement } from "../Format/definition";
import { createShapeLayer, getTapAction, type WatchSource } from "../Format/layers";
import type { Attributes } from "../Format/splices";

/** An axis-aligned rectangle by its centre, in face units. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

const MIN_BACKDROP_SIZE = 400;
const ZONE_SIZES = [120, 90, 64];
const ZONE_DISTANCES = [120, 170];
/** Degrees clockwise from 12 o'clock, in order of preference. */
const TOGGLE_ANGLES = [0, 90, 45, 315, 270, 135, 225, 180];
const RESET_ANGLES = [180, 270, 225, 135, 90, 315, 45, 0];

function overlaps(left: Box, right: Box): boolean {
  return (
    Math.abs(left.x - right.x) * 2 < left.width + right.width &&
    Math.abs(left.y - right.y) * 2 < left.height + right.height
  );
}

function getBox(layer: XmlElement): Box {
  const width = Math.abs(getNumber(layer, "width") ?? 100);
  const height = Math.abs(getNumber(layer, "height") ?? 100);
  const [vertical, horizontal] = getAttribute(layer, "alignment");
  const x = (getNumber(layer, "x") ?? 0) + (horizontal === "l" ? width / 2 : horizontal === "r" ? -width / 2 : 0);
  const y = (getNumber(layer, "y") ?? 0) + (vertical === "t" ? height / 2 : vertical === "b" ? -height / 2 : 0);
  return { x, y, width, height };
}

function findFreeZone(angles: number[], occupiedBoxes: Box[]): Box | undefined {
  const candidates = ZONE_SIZES.flatMap((size) =>
    angles.flatMap((angle) =>
      ZONE_DISTANCES.map((distance) => ({
        x: Math.round(distance * Math.sin((angle * Math.PI) / 180)),
        y: Math.round(-distance * Math.cos((angle * Math.PI) / 180)),
        width: size,
        height: size,
      })),
    ),
  );
  return candidates.find((candidate) => !occupiedBoxes.some((box) => overlaps(candidate, box)));
}

export interface StopwatchZones {
  toggle: Box;
  reset: Box;
  /** Whether the zones lie on a tap target that spans the whole dial, which nothing can be clear of. */
  coversBackdrop: boolean;
}

function isBackdrop({ width, height }: Box): boolean {
  return Math.min(width, height) >= MIN_BACKDROP_SIZE;
}

/** Two zones clear of the face's own tap zones and of each other, or null if there is no room. */
export function placeStopwatchZones({ definition }: WatchSource): StopwatchZones | null {
  const tapBoxes = definition.layers.filter((layer) => getTapAction(layer) !== "").map(getBox);
  const occupiedBoxes = tapBoxes.filter((box) => !isBackdrop(box));
  const toggle = findFreeZone(TOGGLE_ANGLES, occupiedBoxes);
  const reset = toggle && findFreeZone(RESET_ANGLES, [...occupiedBoxes, toggle]);
  return toggle && reset ? { toggle, reset, coversBackdrop: tapBoxes.some(isBackdrop) } : null;
}

export function findTapZoneIndex(definition: Definition): number {
  return definition.layers.length;
}

export function createTapZoneLayer(box: Box, name: string, tapAction: string): Attributes {
  return { name, ...createShapeLayer({ ...box, opacity: 0, tap_action: tapAction }) };
}
