/** How to recognise the layers of the light that this app adds. */
import type { Definition, XmlElement } from "../Format/definition";

/** Undefined, and therefore false, until the first tap. The face's script needs no change. */
export const LIGHT_VARIABLE = "var_watchroll_light";

export function isLightLayer(layer: XmlElement): boolean {
  return layer.startTag.includes(LIGHT_VARIABLE);
}

/** The highest index at which a new layer stays below the light. */
export function findTopIndex({ layers }: Definition): number {
  const lightIndex = layers.findIndex(isLightLayer);
  return lightIndex < 0 ? layers.length : lightIndex;
}
