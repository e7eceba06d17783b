/** The outlines of the host's shapes as SVG path data, with proportions measured from its stored previews. */
import type { Placement } from "./DrawList";

export const SHAPE_NAMES = ["Square", "Circle", "Triangle", "Heart"] as const;
export type ShapeName = (typeof SHAPE_NAMES)[number];

/** A command with the x and y of each of its points, in a 1x1 box around the origin. */
type Segment = [command: "M" | "L" | "C", ...coordinates: number[]];

/** The control point distance with which a cubic curve follows a quarter circle of radius 0.5. */
const ARC = 0.27614;
/** The triangle is equilateral in a square box, so it does not fill the box's height. */
const TRIANGLE_HALF_HEIGHT = Math.sqrt(3) / 4;

const OUTLINES: Record<ShapeName, Segment[]> = {
  Square: [
    ["M", -0.5, -0.5],
    ["L", 0.5, -0.5, 0.5, 0.5, -0.5, 0.5],
  ],
  Circle: [
    ["M", 0, -0.5],
    ["C", ARC, -0.5, 0.5, -ARC, 0.5, 0],
    ["C", 0.5, ARC, ARC, 0.5, 0, 0.5],
    ["C", -ARC, 0.5, -0.5, ARC, -0.5, 0],
    ["C", -0.5, -ARC, -ARC, -0.5, 0, -0.5],
  ],
  Triangle: [
    ["M", 0, -TRIANGLE_HALF_HEIGHT],
    ["L", 0.5, TRIANGLE_HALF_HEIGHT, -0.5, TRIANGLE_HALF_HEIGHT],
  ],
  Heart: [
    ["M", 0, -0.312],
    ["C", 0.04, -0.4, 0.13, -0.459, 0.243, -0.459],
    ["C", 0.39, -0.459, 0.5, -0.34, 0.5, -0.194],
    ["C", 0.5, 0.1, 0.31, 0.14, 0, 0.459],
    ["C", -0.31, 0.14, -0.5, 0.1, -0.5, -0.194],
    ["C", -0.5, -0.34, -0.39, -0.459, -0.243, -0.459],
    ["C", -0.13, -0.459, -0.04, -0.4, 0, -0.312],
  ],
};

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The point at `radius` from the origin and `angle` from 12 o'clock, turned to face outward. */
export function placeOnCircle(radius: number, angle: number): Placement {
  const radians = convertToRadians(angle);
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians), rotation: angle };
}

function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

export function createShapePath(shape: ShapeName, width: number, height: number, center: Placement): string {
  const sine = Math.sin(convertToRadians(center.rotation));
  const cosine = Math.cos(convertToRadians(center.rotation));
  let path = "";
  for (const [command, ...coordinates] of OUTLINES[shape]) {
    path += command;
    for (let index = 0; index < coordinates.length; index += 2) {
      const x = (coordinates[index] as number) * width;
      const y = (coordinates[index + 1] as number) * height;
      path += `${roundCoordinate(center.x + x * cosine - y * sine)} ${roundCoordinate(center.y + x * sine + y * cosine)} `;
    }
  }
  return `${path}Z`;
}
