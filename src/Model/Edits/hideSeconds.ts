import { getAttribute, type Definition, type XmlElement } from "../Format/definition";
import type { WatchSource } from "../Format/layers";
import { insertLayers, setAttribute, type Splice } from "../Format/splices";
import { createChange, createSkip, type EditOutcome } from "./Edit";
import { SecondsFinder } from "./SecondsFinder";
import { removeSecondsFromText } from "./textWithoutSeconds";

const INSEPARABLE_MESSAGE = "Its digital seconds can't be split from the rest of the text";

export function showsInDim(layer: XmlElement): boolean {
  return getAttribute(layer, "display") !== "b";
}

function hideInDim(layer: XmlElement): Splice {
  return setAttribute(layer, "display", getAttribute(layer, "display") === "d" ? "n" : "b");
}

/** Pairs a bright layer with a dim one, as authors do: the host is reported to hide layers that test {abright}. */
function replaceTextInDim(definition: Definition, layer: XmlElement, text: string): Splice[] {
  if (getAttribute(layer, "display") === "d") return [setAttribute(layer, "text", text)];
  const dimLayer = { ...Object.fromEntries(layer.attributes), text, display: "d" };
  return [hideInDim(layer), insertLayers(definition, definition.layers.indexOf(layer) + 1, [dimLayer])];
}

/** Hides second hands and digital seconds in dim mode. Bright mode stays as it is. */
export function hideSeconds(watch: WatchSource): EditOutcome {
  const finder = new SecondsFinder(watch);
  const splices: Splice[] = [];
  let hasSeconds = false;
  let note: string | undefined;
  for (const layer of watch.definition.layers) {
    const use = finder.getUse(layer);
    hasSeconds ||= use !== null;
    if (use === null || !showsInDim(layer)) continue;
    if (use === "layer") {
      splices.push(hideInDim(layer));
      continue;
    }
    const text = removeSecondsFromText(getAttribute(layer, "text"), finder);
    if (text === null) note = INSEPARABLE_MESSAGE;
    else splices.push(...replaceTextInDim(watch.definition, layer, text));
  }
  if (splices.length > 0) return createChange(watch, splices, note);
  return createSkip("notApplicable", note ?? (hasSeconds ? "Already hides seconds in dim" : "Shows no seconds in dim"));
}
