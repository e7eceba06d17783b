/** Vector artwork as plain data. Lengths are face units; angles are degrees clockwise from 12 o'clock. */
import { createBaseLayer } from "../Format/layers";
import type { Attributes } from "../Format/splices";

export interface Point {
  x: number;
  y: number;
}

/** `colors` are evenly spaced. A sweep starts at 3 o'clock; a sweep and a radial gradient are centred on the origin. */
export type Gradient =
  | { type: "linear"; colors: string[]; from: Point; to: Point }
  | { type: "radial"; colors: string[]; radius: number }
  | { type: "sweep"; colors: string[] };

/** A CSS colour or a gradient. */
export type Paint = string | Gradient;

/** It is rotated about its origin, which is then moved to (`x`, `y`). */
export interface Shape extends Partial<Point> {
  /** SVG path data. */
  path: string;
  paint: Paint;
  /** Strokes the path instead of filling it. */
  strokeWidth?: number;
  /** The standard deviation of a Gaussian blur. */
  blur?: number;
  rotation?: number;
}

/** One image file of a face, with the origin at its centre. */
export interface Artwork {
  shapes: Shape[];
  width: number;
  height: number;
  pixelsPerUnit: number;
  extension: ".png" | ".jpg";
}

/** A layer of a new face. An image layer has `artwork` until the file is encoded and named. */
export interface DraftLayer {
  attributes: Attributes;
  artwork?: Artwork;
}

export function createImageAttributes(width: number, height: number, overrides: Attributes): Attributes {
  const defaults = { alignment: "cc", path: "", width, height, color: "ffffff", display: "bd" };
  return createBaseLayer("image", { ...defaults, ...overrides });
}

export function createImageLayer(artwork: Artwork, overrides: Attributes = {}): DraftLayer {
  return { artwork, attributes: createImageAttributes(artwork.width, artwork.height, overrides) };
}

export function createCirclePath(radius: number, x = 0, y = 0): string {
  const arc = `A${radius} ${radius} 0 1 1`;
  return `M${x} ${y - radius}${arc} ${x} ${y + radius}${arc} ${x} ${y - radius}Z`;
}

/** A rectangle centred on (0, `y`). */
export function createRectanglePath(width: number, height: number, cornerRadius = 0, y = 0): string {
  const corner = (dx: number, dy: number) =>
    `a${cornerRadius} ${cornerRadius} 0 0 1 ${dx * cornerRadius} ${dy * cornerRadius}`;
  const [innerWidth, innerHeight] = [width - 2 * cornerRadius, height - 2 * cornerRadius];
  return (
    `M${-innerWidth / 2} ${y - height / 2}h${innerWidth}${corner(1, 1)}v${innerHeight}${corner(-1, 1)}` +
    `h${-innerWidth}${corner(-1, -1)}v${-innerHeight}${corner(1, -1)}Z`
  );
}

/** The colour at `fraction` of the way between two "#rrggbb" colours. */
export function mixColors(from: string, to: string, fraction: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const [start, end] = [from, to].map((color) => parseInt(color.slice(offset, offset + 2), 16)) as [number, number];
    return Math.round(start + (end - start) * fraction);
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, "0")).join("")}`;
}
