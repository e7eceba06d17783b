/** Finds room for invisible tap targets between the face's own. */
import type { Definition } from "../Format/definition";
import { createShapeLayer, getTapAction, isSquareFace, type WatchSource } from "../Format/layers";
import type { Attributes } from "../Format/splices";
import { CENTER, completeAngles, findClearArea, listDialPoints } from "./Geometry/areas";
import type { Area, Box, Point, Size } from "./Geometry/areas";
import { measureLayers, MIN_BACKDROP_SIZE, type LayerExtent } from "./Geometry/layerGeometry";
import { findTopIndex, isLightLayer } from "./light";

/** Largest first. The flat ones fit between a wide target and the rim. */
const ZONE_SIZES: Size[] = [
  { width: 150, height: 150 },
  { width: 120, height: 120 },
  { width: 140, height: 90 },
  { width: 90, height: 90 },
  { width: 130, height: 64 },
  { width: 64, height: 64 },
  { width: 48, height: 48 },
];
/** The largest would reach into the stopwatch zones. */
const LIGHT_ZONE_SIZES = ZONE_SIZES.slice(1);
/** The first leaves the centre to the light. */
const ZONE_DISTANCES = [135, 100, 170, 200];

const TOGGLE_POSITIONS = listDialPoints(completeAngles([0, 90, 45, 315, 270]), ZONE_DISTANCES);
const RESET_POSITIONS = listDialPoints(completeAngles([180, 270, 225, 135, 90]), ZONE_DISTANCES);
const LIGHT_POSITIONS = [CENTER, ...listDialPoints(completeAngles([270, 90]), ZONE_DISTANCES)];

/** A target that spans the whole dial. Nothing can be clear of it. */
function isBackdrop({ minSide }: LayerExtent): boolean {
  return minSide >= MIN_BACKDROP_SIZE;
}

function measureTapTargets(watch: WatchSource): LayerExtent[] {
  const layers = watch.definition.layers.filter((layer) => getTapAction(layer) !== "");
  // The light's surface takes no taps while it is off.
  return measureLayers(watch, layers).filter((target) => !(isLightLayer(target.layer) && isBackdrop(target)));
}

function listObstacles(targets: LayerExtent[]): Area[] {
  return targets.filter((target) => !isBackdrop(target)).flatMap((target) => target.areas);
}

function findZone(watch: WatchSource, sizes: Size[], positions: Point[], obstacles: Area[]): Box | null {
  for (const size of sizes) {
    const zone = findClearArea({ ...CENTER, ...size }, positions, obstacles, isSquareFace(watch.definition));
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
  const targets = measureTapTargets(watch);
  const obstacles = listObstacles(targets);
  // The largest toggle zone can take the only room for the reset zone.
  for (const size of ZONE_SIZES) {
    const toggle = findZone(watch, [size], TOGGLE_POSITIONS, obstacles);
    const reset = toggle && findZone(watch, ZONE_SIZES, RESET_POSITIONS, [...obstacles, toggle]);
    if (toggle && reset) return { toggle, reset, coversBackdrop: targets.some(isBackdrop) };
  }
  return null;
}

export interface LightZone {
  zone: Box;
  /** Whether it lies on a backdrop, or on the path of a target that moves. */
  sharesTaps: boolean;
}

/** A zone clear of the other tap zones, in the centre if that is free, or null if there is no room. */
export function placeLightZone(watch: WatchSource): LightZone | null {
  const targets = measureTapTargets(watch);
  const clearZone = findZone(watch, LIGHT_ZONE_SIZES, LIGHT_POSITIONS, listObstacles(targets));
  if (clearZone) return { zone: clearZone, sharesTaps: targets.some(isBackdrop) };
  const fixedTargets = targets.filter((target) => !target.changesWithTime);
  const zone = findZone(watch, LIGHT_ZONE_SIZES.slice(-2), LIGHT_POSITIONS, listObstacles(fixedTargets));
  return zone && { zone, sharesTaps: true };
}

export function findTapZoneIndex(definition: Definition): number {
  return findTopIndex(definition);
}

export function createTapZoneLayer({ x, y, width, height }: Box, name: string, tapAction: string): Attributes {
  return { name, ...createShapeLayer({ x, y, width, height, opacity: 0, tap_action: tapAction }) };
}
