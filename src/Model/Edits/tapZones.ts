/** Finds room for invisible tap targets between the face's own. */
import type { Definition } from "../Format/definition";
import { createShapeLayer, getTapAction, isSquareFace, type WatchSource } from "../Format/layers";
import type { Attributes } from "../Format/splices";
import { CENTER, findClearArea, getDialPoint, type Area, type Box, type Point } from "./Geometry/areas";
import { measureLayers, type LayerExtent } from "./Geometry/layerGeometry";
import { findTopIndex, isLightLayer } from "./light";

const MIN_BACKDROP_SIZE = 400;
/** Largest first. */
const STOPWATCH_ZONE_SIZES = [150, 120, 90, 64, 48];
const LIGHT_ZONE_SIZES = [120, 90, 64, 48];
/** The first leaves the centre to the light, even with the largest zone. */
const ZONE_DISTANCES = [135, 100, 170, 205];

/** `angles` are in degrees clockwise from 12 o'clock, in order of preference. */
function createPositions(angles: number[]): Point[] {
  return angles.flatMap((angle) => ZONE_DISTANCES.map((distance) => getDialPoint(angle, distance)));
}

const TOGGLE_POSITIONS = createPositions([0, 90, 45, 315, 270, 135, 225, 180]);
const RESET_POSITIONS = createPositions([180, 270, 225, 135, 90, 315, 45, 0]);
const LIGHT_POSITIONS = [CENTER, ...createPositions([270, 90, 315, 45, 225, 135, 0, 180])];

interface TapTargets {
  areas: Area[];
  /** Whether a target spans the whole dial. Nothing can be clear of it, so it is not in `areas`. */
  hasBackdrop: boolean;
}

function isBackdrop({ minSide }: LayerExtent): boolean {
  return minSide >= MIN_BACKDROP_SIZE;
}

function findTapTargets(watch: WatchSource): TapTargets {
  const layers = watch.definition.layers.filter((layer) => getTapAction(layer) !== "");
  const extents = measureLayers(watch, layers);
  return {
    areas: extents.filter((extent) => !isBackdrop(extent)).flatMap((extent) => extent.areas),
    hasBackdrop: extents.some((extent) => isBackdrop(extent) && !isLightLayer(extent.layer)),
  };
}

function findZone(watch: WatchSource, sizes: number[], positions: Point[], obstacles: Area[]): Box | null {
  for (const size of sizes) {
    const shape = { ...CENTER, width: size, height: size };
    const zone = findClearArea(shape, positions, obstacles, isSquareFace(watch.definition));
    if (zone) return zone;
  }
  return null;
}

export interface StopwatchZones {
  toggle: Box;
  reset: Box;
  coversBackdrop: boolean;
}

/** Two zones clear of the face's own tap zones and of each other, or null if there is no room. */
export function placeStopwatchZones(watch: WatchSource): StopwatchZones | null {
  const { areas, hasBackdrop } = findTapTargets(watch);
  // The largest toggle zone can take the only room for the reset zone.
  for (const size of STOPWATCH_ZONE_SIZES) {
    const toggle = findZone(watch, [size], TOGGLE_POSITIONS, areas);
    const reset = toggle && findZone(watch, STOPWATCH_ZONE_SIZES, RESET_POSITIONS, [...areas, toggle]);
    if (toggle && reset) return { toggle, reset, coversBackdrop: hasBackdrop };
  }
  return null;
}

/** A zone clear of all other tap zones, in the centre if that is free, or null if there is no room. */
export function placeLightZone(watch: WatchSource): { zone: Box; coversBackdrop: boolean } | null {
  const { areas, hasBackdrop } = findTapTargets(watch);
  const zone =
    findZone(watch, LIGHT_ZONE_SIZES.slice(0, 2), [CENTER], areas) ??
    findZone(watch, LIGHT_ZONE_SIZES, LIGHT_POSITIONS, areas);
  return zone && { zone, coversBackdrop: hasBackdrop };
}

export function findTapZoneIndex(definition: Definition): number {
  return findTopIndex(definition);
}

export function createTapZoneLayer({ x, y, width, height }: Box, name: string, tapAction: string): Attributes {
  return { name, ...createShapeLayer({ x, y, width, height, opacity: 0, tap_action: tapAction }) };
}
