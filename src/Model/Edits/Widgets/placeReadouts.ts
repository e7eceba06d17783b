import { isSquareFace, type WatchSource } from "../../Format/layers";
import { createRing, expandArea, findClearArea, type Area, type Point } from "../Geometry/areas";
import { findObstacles } from "./findObstacles";
import type { WidgetDesign } from "./widgetLayers";

/** Each list is in order of preference, and includes the one before it. */
export interface Positions {
  first: Point[];
  classic: Point[];
  inner: Point[];
  all: Point[];
}

export interface Readout extends WidgetDesign {
  positions: Positions;
}

interface Attempt {
  scale: number;
  positions: keyof Positions;
  avoidsDetails: boolean;
}

const CLEARANCE = 3;

/** In order of preference. A small readout at a classic position looks better than a full-size one elsewhere. */
const ATTEMPTS: Attempt[] = [
  { scale: 1, positions: "first", avoidsDetails: true },
  { scale: 0.84, positions: "first", avoidsDetails: true },
  { scale: 1, positions: "classic", avoidsDetails: true },
  { scale: 0.84, positions: "classic", avoidsDetails: true },
  { scale: 0.84, positions: "inner", avoidsDetails: true },
  { scale: 0.7, positions: "inner", avoidsDetails: true },
  { scale: 0.84, positions: "all", avoidsDetails: false },
  { scale: 0.7, positions: "all", avoidsDetails: false },
];

function scaleShape(shape: Area, scale: number): Area {
  if (shape.ring) return createRing(shape, 0, shape.ring.outerRadius * scale);
  return { ...shape, width: shape.width * scale, height: shape.height * scale };
}

function placeInOrder(readouts: Readout[], attempt: Attempt, obstacles: Area[], isSquare: boolean): Area[] | null {
  const areas: Area[] = [];
  for (const { shape, positions } of readouts) {
    const paddedShape = expandArea(scaleShape(shape, attempt.scale), CLEARANCE);
    const area = findClearArea(paddedShape, positions[attempt.positions], [...areas, ...obstacles], isSquare);
    if (!area) return null;
    areas.push(expandArea(area, -CLEARANCE));
  }
  return areas;
}

/** Between such obstacles, a left and a right readout end up at mirrored positions. */
function addMirrorImages(obstacles: Area[]): Area[] {
  return [...obstacles, ...obstacles.map((obstacle) => ({ ...obstacle, x: -obstacle.x }))];
}

/** One area for each of `readouts`, all at the same scale and clear of text, or null if the face has no room. */
export function placeReadouts(watch: WatchSource, readouts: Readout[]): Area[] | null {
  const { readable, details } = findObstacles(watch);
  const isSquare = isSquareFace(watch.definition);
  for (const attempt of ATTEMPTS) {
    const obstacles = attempt.avoidsDetails ? [...readable, ...details] : readable;
    const areas =
      (readouts.length > 1 ? placeInOrder(readouts, attempt, addMirrorImages(obstacles), isSquare) : null) ??
      placeInOrder(readouts, attempt, obstacles, isSquare);
    if (areas) return areas;
  }
  return null;
}
