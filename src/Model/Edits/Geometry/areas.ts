/** Regions of a face, in face units. */
import { FACE_SIZE } from "../../Format/layers";

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** An axis-aligned rectangle by its centre. */
export type Box = Point & Size;

/** A box, or with `ring` only the part of it that lies between two distances from its centre. */
export interface Area extends Box {
  ring?: { innerRadius: number; outerRadius: number };
}

export const CENTER: Point = { x: 0, y: 0 };
export const RADIANS_PER_DEGREE = Math.PI / 180;
/** Keeps content off the bezel. */
const USABLE_RADIUS = FACE_SIZE / 2 - 6;

/** `angle` is in degrees, clockwise from 12 o'clock. */
function getDialPoint(angle: number, distance: number): Point {
  const radians = angle * RADIANS_PER_DEGREE;
  // Adding 0 turns -0 into 0.
  return { x: Math.round(distance * Math.sin(radians)) + 0, y: Math.round(-distance * Math.cos(radians)) + 0 };
}

/** `firstAngles`, the upper diagonals, and then every other multiple of 15 degrees from the top of the dial down. */
export function completeAngles(firstAngles: number[]): number[] {
  const allAngles = Array.from({ length: 24 }, (_, index) => index * 15).sort(
    (left, right) => Math.min(left, 360 - left) - Math.min(right, 360 - right),
  );
  return [...new Set([...firstAngles, 315, 45, ...allAngles])];
}

export function listDialPoints(angles: number[], distances: number[]): Point[] {
  return angles.flatMap((angle) => distances.map((distance) => getDialPoint(angle, distance)));
}

export function createRing({ x, y }: Point, innerRadius: number, outerRadius: number): Area {
  return { x, y, width: outerRadius * 2, height: outerRadius * 2, ring: { innerRadius, outerRadius } };
}

function getMinDistance(point: Point, area: Area): number {
  const [distanceX, distanceY] = [Math.abs(area.x - point.x), Math.abs(area.y - point.y)];
  const boxDistance = Math.hypot(Math.max(distanceX - area.width / 2, 0), Math.max(distanceY - area.height / 2, 0));
  if (!area.ring) return boxDistance;
  const centerDistance = Math.hypot(distanceX, distanceY);
  return Math.max(boxDistance, centerDistance - area.ring.outerRadius, area.ring.innerRadius - centerDistance);
}

function getMaxDistance(point: Point, area: Area): number {
  const [distanceX, distanceY] = [Math.abs(area.x - point.x), Math.abs(area.y - point.y)];
  const boxDistance = Math.hypot(distanceX + area.width / 2, distanceY + area.height / 2);
  return area.ring ? Math.min(boxDistance, Math.hypot(distanceX, distanceY) + area.ring.outerRadius) : boxDistance;
}

function reachesRing(area: Area, other: Area): boolean {
  const { ring } = other;
  return !ring || (getMinDistance(other, area) < ring.outerRadius && getMaxDistance(other, area) > ring.innerRadius);
}

/** Never false for areas that overlap. */
export function overlapsArea(left: Area, right: Area): boolean {
  return (
    Math.abs(left.x - right.x) * 2 < left.width + right.width &&
    Math.abs(left.y - right.y) * 2 < left.height + right.height &&
    reachesRing(left, right) &&
    reachesRing(right, left)
  );
}

export function expandArea({ x, y, width, height, ring }: Area, margin: number): Area {
  const expandedRing = ring && { innerRadius: ring.innerRadius - margin, outerRadius: ring.outerRadius + margin };
  return { x, y, width: width + margin * 2, height: height + margin * 2, ring: expandedRing };
}

/** One area that contains all of `areas`. If they lie on an orbit, its middle stays free. */
export function mergeAreas(areas: Area[]): Area {
  const left = Math.min(...areas.map(({ x, width }) => x - width / 2));
  const right = Math.max(...areas.map(({ x, width }) => x + width / 2));
  const top = Math.min(...areas.map(({ y, height }) => y - height / 2));
  const bottom = Math.max(...areas.map(({ y, height }) => y + height / 2));
  const center = { x: (left + right) / 2, y: (top + bottom) / 2 };
  const innerRadius = Math.min(...areas.map((area) => getMinDistance(center, area)));
  const outerRadius = Math.max(...areas.map((area) => getMaxDistance(center, area)));
  return { ...center, width: right - left, height: bottom - top, ring: { innerRadius, outerRadius } };
}

function isInsideOutline(area: Area, isSquare: boolean): boolean {
  const squareDistance = Math.max(Math.abs(area.x) + area.width / 2, Math.abs(area.y) + area.height / 2);
  return (isSquare ? squareDistance : getMaxDistance(CENTER, area)) <= USABLE_RADIUS;
}

/** `shape` moved to the first of `positions` at which it is inside the outline and clear of `obstacles`. */
export function findClearArea(shape: Area, positions: Point[], obstacles: Area[], isSquare: boolean): Area | null {
  const area = { ...shape };
  let lastObstacle: Area | undefined;
  for (const { x, y } of positions) {
    area.x = x;
    area.y = y;
    // Neighbouring positions mostly fail on the same obstacle.
    if (lastObstacle && overlapsArea(area, lastObstacle)) continue;
    if (!isInsideOutline(area, isSquare)) continue;
    lastObstacle = obstacles.find((obstacle) => overlapsArea(area, obstacle));
    if (!lastObstacle) return area;
  }
  return null;
}
