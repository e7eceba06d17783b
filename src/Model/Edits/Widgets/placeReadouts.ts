import { getAttribute, getNumber, type XmlElement } from "../../Format/definition";
import { canShow, isSquareFace, type WatchSource } from "../../Format/layers";
import { createRing, expandArea, findClearArea, type Area, type Point } from "../Geometry/areas";
import { isTextLayer, measureLayers, POSE_ATTRIBUTES } from "../Geometry/layerGeometry";
import { isWidgetLayer, type WidgetDesign } from "./widgetLayers";

export interface Readout extends WidgetDesign {
  /** In order of preference. */
  positions: Point[];
}

const CLEARANCE = 3;
/** A larger picture or shape is a background. */
const MAX_DETAIL_SIZE = 200;

/** In order of preference. A full-size readout on a subdial looks worse than a small one beside it. */
const ATTEMPTS = [
  { scale: 1, avoidsDetails: true },
  { scale: 0.8, avoidsDetails: true },
  { scale: 1, avoidsDetails: false },
  { scale: 0.8, avoidsDetails: false },
  { scale: 0.68, avoidsDetails: false },
];

/** Text, a sprite that shows digits or a state, or a widget that was added before. */
function isRead(layer: XmlElement): boolean {
  const isSmallSprite = layer.attributes.has("cond_value") && (getNumber(layer, "width") ?? 0) <= MAX_DETAIL_SIZE;
  return isTextLayer(layer) || isSmallSprite || isWidgetLayer(layer);
}

/** A logo, an index or a subdial: something that stands still and is not the background. */
function isDetail(layer: XmlElement): boolean {
  if (layer.startTag.includes("{") && POSE_ATTRIBUTES.some((name) => getAttribute(layer, name).includes("{"))) {
    return false;
  }
  return Math.min(getNumber(layer, "width") ?? 0, getNumber(layer, "height") ?? 0) <= MAX_DETAIL_SIZE;
}

function scaleShape(shape: Area, scale: number): Area {
  if (shape.ring) return createRing(shape, 0, shape.ring.outerRadius * scale);
  return { ...shape, width: shape.width * scale, height: shape.height * scale };
}

function placeAtScale(readouts: Readout[], scale: number, obstacles: Area[], isSquare: boolean): Area[] | null {
  const areas: Area[] = [];
  for (const { shape, positions } of readouts) {
    const paddedShape = expandArea(scaleShape(shape, scale), CLEARANCE);
    const area = findClearArea(paddedShape, positions, [...areas, ...obstacles], isSquare);
    if (!area) return null;
    areas.push(expandArea(area, -CLEARANCE));
  }
  return areas;
}

/** One area for each of `readouts`, all at the same scale and clear of text, or null if the face has no room. */
export function placeReadouts(watch: WatchSource, readouts: Readout[]): Area[] | null {
  const layers = watch.definition.layers.filter((layer) => canShow(layer) && (isRead(layer) || isDetail(layer)));
  const textAreas: Area[] = [];
  const detailAreas: Area[] = [];
  for (const { layer, areas, minSide } of measureLayers(watch, layers)) {
    if (isRead(layer)) textAreas.push(...areas);
    else if (minSide <= MAX_DETAIL_SIZE || layer.attributes.has("radius")) detailAreas.push(...areas);
  }
  for (const { scale, avoidsDetails } of ATTEMPTS) {
    const obstacles = avoidsDetails ? [...textAreas, ...detailAreas] : textAreas;
    const areas = placeAtScale(readouts, scale, obstacles, isSquareFace(watch.definition));
    if (areas) return areas;
  }
  return null;
}
