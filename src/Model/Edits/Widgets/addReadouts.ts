import { getAttribute, getNumber, type Definition, type XmlElement } from "../../Format/definition";
import { canShow, type WatchSource } from "../../Format/layers";
import { insertLayers } from "../../Format/splices";
import { createChange, createSkip, type EditOutcome } from "../Edit";
import type { Area } from "../Geometry/areas";
import { isTextLayer } from "../Geometry/layerGeometry";
import { findWidgetIndex } from "./findWidgetIndex";
import { placeReadouts, type Readout } from "./placeReadouts";
import { createWidgetLayers, DARK_PALETTE, isWidgetLayer, LIGHT_PALETTE } from "./widgetLayers";

const MIN_DIAL_SIZE = 300;
const MIN_LIGHT_BRIGHTNESS = 160;

/** From 0 to 255, or NaN if `color` is not a constant. */
function getBrightness(color: string): number {
  if (!/^[\da-f]{6}$/i.test(color)) return NaN;
  const getChannel = (offset: number): number => parseInt(color.slice(offset, offset + 2), 16);
  return getChannel(0) * 0.3 + getChannel(2) * 0.59 + getChannel(4) * 0.11;
}

function isDial(layer: XmlElement): boolean {
  const isLarge = ["width", "height"].every((name) => (getNumber(layer, name) ?? 0) >= MIN_DIAL_SIZE);
  return isLarge && canShow(layer) && getAttribute(layer, "display") !== "d" && !layer.attributes.has("shader");
}

/** The colour of a dial image is unknown, but dark text indicates a light one. */
function hasLightDial({ root, layers }: Definition, widgetIndex: number): boolean {
  const dial = layers.slice(0, widgetIndex).findLast(isDial);
  if (!dial?.attributes.has("path")) {
    return getBrightness(dial ? getAttribute(dial, "color") : getAttribute(root, "bg_color")) >= MIN_LIGHT_BRIGHTNESS;
  }
  const texts = layers.filter((layer) => isTextLayer(layer) && canShow(layer) && !isWidgetLayer(layer));
  const darkTexts = texts.filter((text) => getBrightness(getAttribute(text, "color")) < MIN_LIGHT_BRIGHTNESS / 2);
  return darkTexts.length > texts.length / 2;
}

/** Adds all of `readouts`, in the colours that suit the dial, or none if one has no room. */
export function addReadouts(watch: WatchSource, readouts: Readout[]): EditOutcome {
  const areas = placeReadouts(watch, readouts);
  if (!areas) return createSkip("notApplicable", "No room without covering its text");
  const widgetIndex = findWidgetIndex(watch, areas);
  const palette = hasLightDial(watch.definition, widgetIndex) ? LIGHT_PALETTE : DARK_PALETTE;
  const layers = readouts.flatMap((readout, index) => createWidgetLayers(readout, areas[index] as Area, palette));
  return createChange(watch, [insertLayers(watch.definition, widgetIndex, layers)]);
}
