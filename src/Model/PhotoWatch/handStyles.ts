/** The outlines of hour and minute hands. A hand points up, with its pivot at the origin. */
import { createCirclePath, createRectanglePath } from "./artwork";

export interface HandPaths {
  body: string;
  /** The luminous filling. */
  inlay?: string;
}

/** A polygon that is symmetric about the hand's axis, from the [x, distance from the pivot] pairs of its right half. */
function mirrorOutline(...points: [number, number][]): string {
  const rightHalf = points.map(([x, distance]) => `${x} ${-distance}`);
  const leftHalf = points.map(([x, distance]) => `${-x} ${-distance}`).reverse();
  return `M${[...rightHalf, ...leftHalf].join("L")}Z`;
}

function createBarPath(width: number, start: number, end: number, cornerRadius: number): string {
  return createRectanglePath(width, end - start, cornerRadius, -(start + end) / 2);
}

/** Each takes the distance from pivot to tip, and half of the width. */
export const HAND_STYLES = {
  dauphine: (length, half) => ({ body: mirrorOutline([0, length], [half * 1.1, 16], [0, -30]) }),
  baton: (length, half) => ({
    body: mirrorOutline([0, length], [half * 0.7, length - half], [half * 0.7, -26]),
    inlay: createBarPath(half * 0.6, length * 0.36, length - half * 1.5, 1),
  }),
  sword: (length, half) => ({
    body: mirrorOutline([0, length], [half * 1.2, length * 0.74], [half * 0.55, 0], [half * 0.55, -24]),
    inlay: mirrorOutline([0, length * 0.93], [half * 0.85, length * 0.735], [half * 0.36, length * 0.2]),
  }),
  syringe: (length, half) => ({
    body: mirrorOutline([1, length], [1.4, length * 0.84], [half * 0.85, length * 0.78], [half * 0.7, 20], [3, 0]),
    inlay: mirrorOutline([0, length * 0.81], [half * 0.55, length * 0.765], [half * 0.42, 30]),
  }),
  leaf: (length, half) => {
    const [bulge, waist, shoulder] = [half * 1.9, -length * 0.42, -length * 0.68];
    const rightEdge = `C2.5 ${-length * 0.15} ${bulge} ${waist} ${half * 0.62} ${shoulder}L0 ${-length}`;
    const leftEdge = `L${-half * 0.62} ${shoulder}C${-bulge} ${waist} -2.5 ${-length * 0.15} -2.5 0`;
    return { body: `M2.5 0${rightEdge}${leftEdge}Z` };
  },
  moon: (length, half) => {
    const [ringCenter, ringRadius] = [length * 0.7, half * 1.25];
    const stem = mirrorOutline([half * 0.28, ringCenter - ringRadius + 0.5], [half * 0.46, 0]);
    const tip = mirrorOutline([0.5, length], [half * 0.34, ringCenter + ringRadius - 0.5]);
    // The hole runs counter-clockwise, which cuts it out under the non-zero fill rule.
    const holeRadius = ringRadius * 0.68;
    const holeArc = `a${holeRadius} ${holeRadius} 0 1 0 0`;
    const hole = `M0 ${-ringCenter - holeRadius - 1.2}${holeArc} ${2 * holeRadius}${holeArc} ${-2 * holeRadius}Z`;
    return { body: stem + tip + createCirclePath(ringRadius, 0, -ringCenter) + hole };
  },
  rounded: (length, half) => ({
    body: createBarPath(half * 0.7, 0, 38, 0) + createBarPath(half * 1.9, 36, length, half * 0.95),
    inlay: createBarPath(half * 1.1, 36 + half * 0.4, length - half * 0.4, half * 0.55),
  }),
} satisfies Record<string, (length: number, half: number) => HandPaths>;

export type HandStyle = keyof typeof HAND_STYLES;

export function createSecondHandPath(length: number, hubRadius: number): string {
  const tailLength = length * 0.22;
  const needle = mirrorOutline([length / 240, length], [1.7, 0], [1.7, -tailLength]);
  return needle + createBarPath(hubRadius, -tailLength, -tailLength * 0.4, 2) + createCirclePath(hubRadius);
}
