/** Where a widget goes in the stack of layers: above the dial and under the hands. */
import { getAttribute, getNumber, type XmlElement } from "../../Format/definition";
import { canShow, type WatchSource } from "../../Format/layers";
import { ScriptDataFlow } from "../../Format/ScriptDataFlow";
import { overlapsArea, type Area } from "../Geometry/areas";
import { isTextLayer, measureLayers } from "../Geometry/layerGeometry";
import { isIndicator, showsHoursOrMinutes } from "../hands";
import { findTopIndex } from "../light";

const MIN_COVERING_OPACITY = 50;
/** A layer this wide and high that turns with the time is a disc, not a hand. */
const MIN_DISC_SIZE = 200;
/** Shadows are offset from the pivot by a few units. */
const MAX_PIVOT_OFFSET = 20;
const JPEG_PATH = /\.jpe?g$/i;

function isCentered(layer: XmlElement): boolean {
  return ["x", "y"].every((name) => Math.abs(getNumber(layer, name) ?? Infinity) <= MAX_PIVOT_OFFSET);
}

/** Unlike a PNG, a shape or a JPEG has no transparent parts. */
function isSolid(layer: XmlElement): boolean {
  return getAttribute(layer, "type") === "shape" || JPEG_PATH.test(getAttribute(layer, "path"));
}

function isDisc(layer: XmlElement): boolean {
  return isSolid(layer) && ["width", "height"].every((name) => Math.abs(getNumber(layer, name) ?? 0) >= MIN_DISC_SIZE);
}

/** The main hands show through what lies above them: a centred PNG is a glass or a cap, a switchable layer an overlay. */
function mayHideWidget(layer: XmlElement, isAboveMainHands: boolean): boolean {
  const opacity = getNumber(layer, "opacity") ?? (isAboveMainHands ? 0 : 100);
  if (opacity < MIN_COVERING_OPACITY || getAttribute(layer, "display") === "d" || isTextLayer(layer)) return false;
  return isSolid(layer) || (layer.attributes.has("path") && !(isAboveMainHands && isCentered(layer)));
}

/** The index of the lowest hand above which nothing hides `widgetAreas`, or the top if there is no such hand. */
export function findWidgetIndex(watch: WatchSource, widgetAreas: Area[]): number {
  const topIndex = findTopIndex(watch.definition);
  const layers = watch.definition.layers.slice(0, topIndex);
  const dataFlow = new ScriptDataFlow(watch);
  const hands = new Set(layers.filter((layer) => isIndicator(layer, dataFlow) && canShow(layer) && !isDisc(layer)));
  const findHandIndex = (startIndex: number, accepts: (hand: XmlElement) => boolean = () => true): number => {
    const handIndex = layers.findIndex((layer, index) => index >= startIndex && hands.has(layer) && accepts(layer));
    return handIndex < 0 ? topIndex : handIndex;
  };

  const lowestHandIndex = findHandIndex(0);
  const mainHandIndex = findHandIndex(
    lowestHandIndex,
    (hand) => isCentered(hand) && showsHoursOrMinutes(dataFlow.getAllTags(getAttribute(hand, "rotation"))),
  );
  const coveringLayers = layers.filter(
    (layer, index) =>
      index > lowestHandIndex && !hands.has(layer) && canShow(layer) && mayHideWidget(layer, index > mainHandIndex),
  );
  const highestCover = measureLayers(watch, coveringLayers).findLast(({ areas }) =>
    areas.some((area) => widgetAreas.some((widgetArea) => overlapsArea(area, widgetArea))),
  );
  return highestCover ? findHandIndex(layers.indexOf(highestCover.layer)) : lowestHandIndex;
}
