import {
  CLOCK_ROTATION_TAGS,
  findDataTags,
  includesAnyTag,
  STOPWATCH_RESET_ACTION,
  STOPWATCH_TOGGLE_ACTION,
} from "../Format/dataTags";
import { getAttribute, type XmlElement } from "../Format/definition";
import { canShow, isNeverDisplayed, type WatchSource } from "../Format/layers";
import { ScriptDataFlow } from "../Format/ScriptDataFlow";
import { insertLayers, setAttribute, type Splice } from "../Format/splices";
import { createChange, createSkip, type EditOutcome } from "./Edit";
import { followsLocalClock, followsOtherIndicator, isHand, isScriptDriven } from "./hands";
import { convertToStopwatch } from "./stopwatchExpression";
import { createTapZoneLayer, findTapZoneIndex, placeStopwatchZones } from "./tapZones";

/** What a layer shows or does, as opposed to where and how it stands. */
const CONTENT_ATTRIBUTES = ["name", "text", "cond_value", "path", "font", "tap_action"];
const POSITION_ATTRIBUTES = ["x", "y"];
const SHADOW_ANGLE_ATTRIBUTE = "w_angle";

/** A position that circles with a hand, unlike one that scrolls or shifts against burn-in. */
function followsHand(expression: string): boolean {
  return includesAnyTag(findDataTags(expression), CLOCK_ROTATION_TAGS) || /\b(sin|cos)\b/.test(expression);
}

/** The attributes of `layer` that must follow the stopwatch. */
function findClockAttributes(layer: XmlElement): string[] {
  if (!layer.startTag.includes("{") || isNeverDisplayed(layer)) return [];
  if (followsOtherIndicator(getAttribute(layer, "rotation"))) return [];
  const names = isHand(layer)
    ? [...layer.attributes.keys()].filter((name) => !CONTENT_ATTRIBUTES.includes(name))
    : [...POSITION_ATTRIBUTES.filter((name) => followsHand(getAttribute(layer, name))), SHADOW_ANGLE_ATTRIBUTE];
  return names.filter((name) => followsLocalClock(getAttribute(layer, name)));
}

function hasScriptDrivenHand(watch: WatchSource): boolean {
  const dataFlow = new ScriptDataFlow(watch);
  return watch.definition.layers.filter(canShow).some((layer) => {
    const names = isHand(layer) ? ["rotation", ...POSITION_ATTRIBUTES] : ["rotation"];
    return names.some((name) => isScriptDriven(getAttribute(layer, name), dataFlow));
  });
}

/** Makes the face's own hands show the elapsed time once the stopwatch starts, and adds its two tap zones. */
export function addStopwatch(watch: WatchSource): EditOutcome {
  const { definition } = watch;
  if (hasScriptDrivenHand(watch)) return createSkip("notApplicable", "A script moves its hands");
  if (!definition.layers.some((layer) => canShow(layer) && isHand(layer))) {
    return createSkip("notApplicable", "Has no hands");
  }

  const splices: Splice[] = [];
  for (const layer of definition.layers) {
    for (const name of findClockAttributes(layer)) {
      const expression = convertToStopwatch(getAttribute(layer, name));
      if (expression === null) return createSkip("notApplicable", "A hand moves in a way a stopwatch can't follow");
      splices.push(setAttribute(layer, name, expression));
    }
  }

  const zones = placeStopwatchZones(watch);
  if (!zones) return createSkip("notApplicable", "Its own tap areas leave no room for Start and Reset");
  const zoneLayers = [
    createTapZoneLayer(zones.toggle, "Stopwatch start/stop", STOPWATCH_TOGGLE_ACTION),
    createTapZoneLayer(zones.reset, "Stopwatch reset", STOPWATCH_RESET_ACTION),
  ];
  splices.push(insertLayers(definition, findTapZoneIndex(definition), zoneLayers));
  const note = zones.coversBackdrop ? "Start and Reset lie on top of its full-screen tap area" : undefined;
  return createChange(watch, splices, note);
}
