/** The similar-widget check: which widgets a face already has, and what shows it. */
import {
  CLOCK_TAGS,
  DATE_TAGS,
  findDataTags,
  findValueTags,
  HOUR_TAGS,
  includesAnyTag,
  MINUTE_TAGS,
  OUTSIDE_TEMPERATURE_TAGS,
  PHONE_BATTERY_TAGS,
  STOPWATCH_RESET_ACTION,
  STOPWATCH_TAGS,
  STOPWATCH_TOGGLE_ACTION,
  WATCH_BATTERY_TAGS,
  WEEKDAY_TAGS,
} from "../Format/dataTags";
import { getAttribute, getNumber, type XmlElement } from "../Format/definition";
import {
  canShow,
  getTapAction,
  getTapScript,
  MAY_BE_DYNAMIC,
  NON_VISUAL_ATTRIBUTES,
  type WatchSource,
} from "../Format/layers";
import { removeComments } from "../Format/lua";
import { ASSIGNED_BY_TAP, ScriptDataFlow } from "../Format/ScriptDataFlow";
import type { WidgetEvidence } from "./WatchFace";

/** Attributes whose value the wearer reads: text, a hand or wheel, a sprite cell, a sliding strip. */
const READOUT_ATTRIBUTES = ["text", "rotation", "cond_value", "x", "y"];
const GAUGE_ATTRIBUTE = /^(u_\d|width|height)$/;
const LIGHT_TOGGLE_ATTRIBUTES = ["opacity", "x", "y"];
const STOPWATCH_ACTION = new RegExp(String.raw`\b(${STOPWATCH_TOGGLE_ACTION}|${STOPWATCH_RESET_ACTION})\b`);
const TORCH_APP_ACTION = /^[wm]_app:.*(torch|flashlight)/is;

/** A square of this side covers nearly all of a round face. */
const MIN_LIGHT_SIZE = 450;
const MIN_LIGHT_CHANNEL = 0xc0;

interface TagUse {
  tag: string;
  attribute: string;
}

function findTagUses(layers: XmlElement[], dataFlow: ScriptDataFlow): TagUse[] {
  const uses: TagUse[] = [];
  for (const layer of layers) {
    if (!MAY_BE_DYNAMIC.test(layer.startTag)) continue;
    layer.attributes.forEach((value, attribute) => {
      if (!MAY_BE_DYNAMIC.test(value) || NON_VISUAL_ATTRIBUTES.includes(attribute)) return;
      for (const tag of dataFlow.getAllTags(value)) uses.push({ tag, attribute });
    });
  }
  return uses;
}

function findFirstTag(tags: string[], tagSet: ReadonlySet<string>): string | undefined {
  const tag = tags.find((candidate) => tagSet.has(candidate));
  return tag && `{${tag}}`;
}

function joinEvidence(first: string | undefined, second: string | undefined, separator: string): string | undefined {
  return first && second && first + separator + second;
}

/** A text that only compares the hour, as in `{dh23}<12 and 'AM' or 'PM'`, does not show it. */
function findDigitalTime(layers: XmlElement[], dataFlow: ScriptDataFlow): string | undefined {
  const texts = layers.map((layer) => getAttribute(layer, "text")).filter((text) => text !== "");
  const tags = texts.flatMap((text) => [...findValueTags(text), ...dataFlow.getSources(text)]);
  return joinEvidence(findFirstTag(tags, HOUR_TAGS), findFirstTag(tags, MINUTE_TAGS), ":");
}

function findStopwatchControl(script: string, tapActions: string[]): string | undefined {
  const tapSources = tapActions.map((action) => getTapScript(action) ?? (action.includes(":") ? "" : action));
  const luaSource = [script, ...tapSources].map(removeComments).join("\n");
  const tagNames = [...luaSource.matchAll(/wm_tag\s*\(?\s*['"](\w+)/g)].map((match) => String(match[1]).toLowerCase());
  return (
    STOPWATCH_ACTION.exec(luaSource)?.[0] ?? findFirstTag([...findDataTags(luaSource), ...tagNames], STOPWATCH_TAGS)
  );
}

function isLightColor(color: string): boolean {
  const channels = /^#?(\w\w)(\w\w)(\w\w)$/.exec(color.trim())?.slice(1);
  return channels?.every((channel) => parseInt(channel, 16) >= MIN_LIGHT_CHANNEL) ?? false;
}

function isLightSurface(layer: XmlElement): boolean {
  return (
    getAttribute(layer, "type") === "shape" &&
    ["width", "height"].every((name) => Math.abs(getNumber(layer, name) ?? 0) >= MIN_LIGHT_SIZE) &&
    isLightColor(getAttribute(layer, "color"))
  );
}

/** A light covers the time. A white surface below the hands is a switchable dial colour. */
function hasLightSurface(layers: XmlElement[], dataFlow: ScriptDataFlow): boolean {
  const isToggledByTap = (layer: XmlElement): boolean =>
    LIGHT_TOGGLE_ATTRIBUTES.some((name) => dataFlow.getSources(getAttribute(layer, name)).includes(ASSIGNED_BY_TAP));
  const showsTime = (layer: XmlElement): boolean =>
    READOUT_ATTRIBUTES.some((name) => includesAnyTag(dataFlow.getAllTags(getAttribute(layer, name)), CLOCK_TAGS));
  return layers.some(
    (layer, index) => isLightSurface(layer) && isToggledByTap(layer) && !layers.slice(index + 1).some(showsTime),
  );
}

function findLight(layers: XmlElement[], tapActions: string[], dataFlow: ScriptDataFlow): string | undefined {
  const torchAction = tapActions.find((action) => TORCH_APP_ACTION.test(action));
  if (torchAction) return torchAction.split("`")[0];
  const scriptAction = tapActions.find((action) => getTapScript(action) !== null);
  return scriptAction && hasLightSurface(layers, dataFlow) ? "tap-toggled white layer" : undefined;
}

export function detectWidgets(
  watch: WatchSource,
  dataFlow: ScriptDataFlow = new ScriptDataFlow(watch),
): WidgetEvidence {
  const visibleLayers = watch.definition.layers.filter(canShow);
  const tapActions = watch.definition.layers.map(getTapAction).filter((action) => action !== "");
  const uses = findTagUses(visibleLayers, dataFlow);
  const allTags = uses.map((use) => use.tag);
  const readoutTags = uses.filter((use) => READOUT_ATTRIBUTES.includes(use.attribute)).map((use) => use.tag);
  const gaugeTags = uses.filter((use) => GAUGE_ATTRIBUTE.test(use.attribute)).map((use) => use.tag);

  const date = findFirstTag(readoutTags, DATE_TAGS);
  return {
    date,
    dayDate: joinEvidence(findFirstTag(readoutTags, WEEKDAY_TAGS), date, " "),
    digitalTime: findDigitalTime(visibleLayers, dataFlow),
    watchBattery: findFirstTag(allTags, WATCH_BATTERY_TAGS),
    phoneBattery: findFirstTag(allTags, PHONE_BATTERY_TAGS),
    temperature: findFirstTag([...readoutTags, ...gaugeTags], OUTSIDE_TEMPERATURE_TAGS),
    stopwatch: findFirstTag(allTags, STOPWATCH_TAGS) ?? findStopwatchControl(watch.script, tapActions),
    light: findLight(visibleLayers, tapActions, dataFlow),
  };
}
