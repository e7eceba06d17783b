import { SCRIPT_ACTION_PREFIX } from "./dataTags";
import { getAttribute, getNumber, type Definition, type XmlElement } from "./definition";
import type { Attributes } from "./splices";

/** A face is this many units wide and high, with the origin at the centre and y pointing down. */
export const FACE_SIZE = 512;

/** Matches any source text that can hold a data tag, a call or a script variable. */
export const MAY_BE_DYNAMIC = /[{(]|var_|tweens\./;
export const NON_VISUAL_ATTRIBUTES = ["name", "tap_action", "path", "font"];

/** A parsed definition with its Lua script, which is "" if the face has none. */
export interface WatchSource {
  definition: Definition;
  script: string;
}

export function isNeverDisplayed(layer: XmlElement): boolean {
  return getAttribute(layer, "display") === "n";
}

/** False for a layer that is switched off or has a constant opacity of 0 or less. */
export function canShow(layer: XmlElement): boolean {
  return !isNeverDisplayed(layer) && (getNumber(layer, "opacity") ?? 100) > 0;
}

/** The layer's tap action, or "" if it has none or takes no taps. */
export function getTapAction(layer: XmlElement): string {
  return isNeverDisplayed(layer) ? "" : getAttribute(layer, "tap_action").trim();
}

/** The Lua source of a "script:" tap action, or null for any other action. */
export function getTapScript(tapAction: string): string | null {
  return tapAction.startsWith(SCRIPT_ACTION_PREFIX) ? tapAction.slice(SCRIPT_ACTION_PREFIX.length) : null;
}

export function isSquareFace(definition: Definition): boolean {
  return getAttribute(definition.root, "shape") === "S";
}

/** The attributes that every layer type starts with, in the host's order. */
export function createBaseLayer(type: string, overrides: Attributes): Attributes {
  return { type, x: 0, y: 0, gyro: 0, rotation: 0, skew_x: 0, skew_y: 0, opacity: 100, ...overrides };
}

export function createShapeLayer(overrides: Attributes): Attributes {
  const defaults = { alignment: "cc", shape: "Square", width: 100, height: 100, color: "ffffff", display: "bd" };
  return createBaseLayer("shape", { ...defaults, ...overrides });
}
