import { mixColors, type Paint } from "../../../src/Model/PhotoWatch/artwork";
import type { HandFinish } from "../../../src/Model/PhotoWatch/handLayers";
import { cosDegrees, divideCircle } from "./geometry";

/** The colour of a surface that faces the light, and of one that faces away. */
export interface Tones {
  light: string;
  dark: string;
}

export const STEEL: Tones = { light: "#ffffff", dark: "#7b848f" };
export const DARK_STEEL: Tones = { light: "#767d87", dark: "#14171b" };
export const BLUED_STEEL: Tones = { light: "#2f62d8", dark: "#0b1c5c" };
export const GOLD: Tones = { light: "#fff0b8", dark: "#a67a2c" };
export const ROSE_GOLD: Tones = { light: "#ffe2cf", dark: "#a9684a" };
export const BLACK_LACQUER: Tones = { light: "#34373c", dark: "#0c0d0f" };
export const WHITE_LACQUER: Tones = { light: "#ffffff", dark: "#dfe3e6" };

export const WHITE_LUME = "#eefaf1";
export const CREAM_LUME = "#f3e2b3";

/** The light comes from the upper left. */
export const LIGHT_ANGLE = -35;

/** The colour of a facet whose normal points towards `angle`. */
export function shadeFacet({ light, dark }: Tones, angle: number): string {
  return mixColors(dark, light, (1 + cosDegrees(angle - LIGHT_ANGLE)) / 2);
}

/** A sweep gradient from a function of the angle. */
export function createSweep(stopCount: number, getColor: (angle: number) => string): Paint {
  return { type: "sweep", colors: [...divideCircle(stopCount), 0].map((angle) => getColor(angle + 90)) };
}

/** The reflections on a polished ring. */
export function createPolish({ light, dark }: Tones, phase = 0): Paint {
  return createSweep(72, (angle) => {
    const offset = angle - LIGHT_ANGLE + phase;
    return mixColors(dark, light, 0.5 + 0.36 * cosDegrees(2 * offset) + 0.14 * cosDegrees(5 * offset));
  });
}

export function createFinish({ light, dark }: Tones, inlay = WHITE_LUME): HandFinish {
  const shadedFacet = mixColors(dark, light, 0.25);
  return { litFacet: light, shadedFacet, inlay, edge: mixColors(dark, "#000000", 0.45), edgeWidth: 0.6 };
}
