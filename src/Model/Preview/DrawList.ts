/** A face at one moment, with every expression evaluated. Lengths are face units; angles are degrees, clockwise. */
import type { EvaluationIssue } from "./FaceEvaluator";

/** Why a drawing may differ from the face on the watch. */
export type PreviewIssue = EvaluationIssue | "protected" | "unsupported" | "image" | "font";

export interface Rect {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Placement {
  x: number;
  y: number;
  rotation: number;
}

/** Where the anchor lies in the content: 0 is its left or top edge, 1 its right or bottom edge. */
export interface Anchor {
  x: number;
  y: number;
}

export interface PathContent {
  kind: "path";
  /** SVG path data. */
  path: string;
  bounds: Rect;
}

export interface ImageContent {
  kind: "image";
  imageName: string;
  bounds: Rect;
  /** The part of the image to show, in fractions of its size. */
  crop: Rect;
}

export type TextLayout =
  | { kind: "block"; text: string; anchor: Anchor }
  | { kind: "arc"; text: string; radius: number; isAtTop: boolean }
  | { kind: "labels"; labels: (Placement & { text: string })[] };

export interface TextContent {
  kind: "text";
  fontName: string;
  /** About the height of a capital letter. */
  textSize: number;
  layout: TextLayout;
}

export type Content = PathContent | ImageContent | TextContent;

/** Shaders that change the colour. Each `scale` is a fraction of the content's size. */
export type ColorShader =
  | { kind: "linearGradient"; colors: [string, string]; angle: number; scale: number }
  | { kind: "radialGradient"; colors: [string, string]; scale: number }
  /** Offsets from -1 to 1. */
  | { kind: "hsv"; hue: number; saturation: number; value: number };

/** Shaders that give a region of the content one opacity and the rest another. */
export type Mask = { insideOpacity: number; outsideOpacity: number } & (
  | { kind: "sector"; startAngle: number; endAngle: number }
  /** `start` and `end` are fractions of the content's extent in the direction `angle`. */
  | { kind: "band"; start: number; end: number; angle: number }
);

export interface Shadow {
  color: string;
  opacity: number;
  offsetX: number;
  offsetY: number;
}

export interface Outline {
  color: string;
  opacity: number;
  width: number;
  isGlow: boolean;
}

export interface DrawItem extends Placement {
  content: Content;
  /** Negative to mirror. */
  scaleX: number;
  scaleY: number;
  /** From 0 to 1. */
  opacity: number;
  /** "#rrggbb". It tints an image. */
  color: string;
  shader?: ColorShader;
  mask?: Mask;
  shadow?: Shadow;
  outline?: Outline;
}

export interface DrawList {
  backgroundColor: string;
  /** Lowest first. */
  items: DrawItem[];
  /** Empty if the list is the whole face. */
  issues: PreviewIssue[];
}
