import { isLightLayer } from "../Edits/light";
import { STOPWATCH_RESET_ACTION, STOPWATCH_TOGGLE_ACTION } from "../Format/dataTags";
import { getNumber, parseDefinition, type XmlElement } from "../Format/definition";
import { canShow, getTapAction } from "../Format/layers";
import type { Rect } from "./DrawList";

export interface TapZone {
  label: "Start" | "Reset" | "Light";
  bounds: Rect;
}

function getZoneLabel(layer: XmlElement): TapZone["label"] | null {
  const action = getTapAction(layer);
  if (action === STOPWATCH_TOGGLE_ACTION) return "Start";
  if (action === STOPWATCH_RESET_ACTION) return "Reset";
  return isLightLayer(layer) ? "Light" : null;
}

/** The invisible tap targets that an edit added. `before` and `after` are definition sources. */
export function findAddedTapZones(before: string, after: string): TapZone[] {
  return parseDefinition(after).layers.flatMap((layer) => {
    const label = getZoneLabel(layer);
    if (!label || canShow(layer) || before.includes(layer.startTag)) return [];
    const [x = 0, y = 0, width = 0, height = 0] = ["x", "y", "width", "height"].map(
      (name) => getNumber(layer, name) ?? 0,
    );
    return [{ label, bounds: { x: x - width / 2, y: y - height / 2, width, height } }];
  });
}
