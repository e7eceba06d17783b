import type { Point, Shape } from "../../../src/Model/PhotoWatch/artwork";

export function listIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

/** `count` evenly spaced angles, starting at 12 o'clock. */
export function divideCircle(count: number): number[] {
  return listIndexes(count).map((index) => (index * 360) / count);
}

export function cosDegrees(angle: number): number {
  return Math.cos((angle * Math.PI) / 180);
}

export function getPolarPoint(radius: number, angle: number): Point {
  const round = (value: number) => Math.round(value * 100) / 100;
  return { x: round(radius * cosDegrees(angle - 90)), y: round(-radius * cosDegrees(angle)) };
}

/** The distance from the centre to a square of half-side `radius`, in the direction of `angle`. */
export function getSquareRadius(radius: number, angle: number): number {
  return radius / Math.max(Math.abs(cosDegrees(angle)), Math.abs(cosDegrees(angle - 90)));
}

export function createLinePath(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x} ${y}`).join("L")}`;
}

export function createArcPath(radius: number, startAngle: number, endAngle: number): string {
  const [start, end] = [getPolarPoint(radius, startAngle), getPolarPoint(radius, endAngle)];
  return `M${start.x} ${start.y}A${radius} ${radius} 0 ${endAngle - startAngle > 180 ? 1 : 0} 1 ${end.x} ${end.y}`;
}

export function moveShapes(shapes: Shape[], x: number, y: number): Shape[] {
  return shapes.map((shape) => ({ ...shape, x: (shape.x ?? 0) + x, y: (shape.y ?? 0) + y }));
}

/** A repeatable pseudo-random fraction for `seed`, so that every build draws the same bytes. */
export function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898 + 4.1414) * 43758.5453) % 1;
}
