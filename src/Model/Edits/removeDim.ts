import { getAttribute, type XmlElement } from "../Format/definition";
import { isNeverDisplayed, NON_VISUAL_ATTRIBUTES, type WatchSource } from "../Format/layers";
import { parseExpression, removeComments } from "../Format/lua";
import { setAttribute } from "../Format/splices";
import { convertToBright, DIM_STATE_REFERENCE } from "./brightExpression";
import { createChange, createSkip, type EditOutcome } from "./Edit";
import { isLightLayer } from "./light";

const EFFECT_ATTRIBUTES = ["shadow", "outline"];
/** Spares the scan a closer look at most layers. */
const MAY_DIFFER_IN_DIM = /color_dim|shadow|outline|bright|abss/i;
const SCRIPT_DIM_REFERENCE = /\b(abright|abss|is_bright|on_display_not_bright)\b/i;

function hasEffect(layer: XmlElement): boolean {
  return EFFECT_ATTRIBUTES.some((name) => !["", "None"].includes(getAttribute(layer, name)));
}

function findBrightExpressions(layer: XmlElement): Record<string, string> {
  const values: Record<string, string> = {};
  if (!DIM_STATE_REFERENCE.test(layer.startTag)) return values;
  for (const [name, value] of layer.attributes) {
    if (NON_VISUAL_ATTRIBUTES.includes(name) || !DIM_STATE_REFERENCE.test(value)) continue;
    // A text that is not Lua shows a tag instead of testing it.
    if (name !== "text" || parseExpression(value)) values[name] = convertToBright(value);
  }
  return values;
}

/** The attribute values with which `layer` looks the same in both modes. Some may equal the current ones. */
function findBrightValues(layer: XmlElement): Record<string, string> {
  const display = getAttribute(layer, "display");
  if (display === "d") return { display: "n" };
  // A white screen that stays on in dim mode would drain the battery and burn in.
  if (isNeverDisplayed(layer) || (display === "b" && isLightLayer(layer))) return {};

  const values = findBrightExpressions(layer);
  const color = values.color ?? layer.attributes.get("color");
  if (display === "b") values.display = "bd";
  if (color !== undefined && layer.attributes.has("color_dim")) values.color_dim = color;
  if (hasEffect(layer)) values.effects_dim = "y";
  return values;
}

function findChangedValues(layer: XmlElement): [name: string, value: string][] {
  if (getAttribute(layer, "display") === "bd" && !MAY_DIFFER_IN_DIM.test(layer.startTag)) return [];
  return Object.entries(findBrightValues(layer)).filter(([name, value]) => value !== layer.attributes.get(name));
}

export function differsInDim(layer: XmlElement): boolean {
  return findChangedValues(layer).length > 0;
}

/** Makes dim mode look like bright mode. That includes seconds that `hideSeconds` hid before. */
export function removeDim(watch: WatchSource): EditOutcome {
  const splices = watch.definition.layers.flatMap((layer) =>
    findChangedValues(layer).map(([name, value]) => setAttribute(layer, name, value)),
  );
  const isDimmedByScript = SCRIPT_DIM_REFERENCE.test(removeComments(watch.script));
  if (splices.length === 0) {
    return createSkip("notApplicable", isDimmedByScript ? "Only its script dims it" : "Already looks the same in dim");
  }
  return createChange(watch, splices, isDimmedByScript ? "Its script may still dim parts of it" : undefined);
}
