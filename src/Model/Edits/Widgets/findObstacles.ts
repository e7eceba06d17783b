import { getAttribute, getNumber, type XmlElement } from "../../Format/definition";
import { canShow, type WatchSource } from "../../Format/layers";
import { createRing, expandArea, type Area } from "../Geometry/areas";
import {
  isTextLayer,
  measureLayers,
  MIN_BACKDROP_SIZE,
  POSE_ATTRIBUTES,
  type LayerExtent,
} from "../Geometry/layerGeometry";
import { isWidgetLayer } from "./widgetLayers";

export interface Obstacles {
  /** Never covered. */
  readable: Area[];
  /** Covered only where there is no other room. */
  details: Area[];
}

/** A larger picture or shape is a background. */
const MAX_DETAIL_SIZE = 200;
/** A dial image tends to have its painted captions this close to a text layer. */
const TEXT_MARGIN = 12;
/** An arc is a sector of a disc, of which a smaller disc leaves only the rim visible. */
const ARC_WIDTH = 30;
const SUBDIAL_RADIUS = 55;

/** Text, a sprite that shows digits or a state, or a widget that was added before. */
function isReadable(layer: XmlElement): boolean {
  const isSmallSprite = layer.attributes.has("cond_value") && (getNumber(layer, "width") ?? 0) <= MAX_DETAIL_SIZE;
  return isTextLayer(layer) || isSmallSprite || isWidgetLayer(layer);
}

/** One fixed glyph of an icon font that spans the dial, as a frame or a mask. */
export function isOrnament({ layer, minSide }: LayerExtent): boolean {
  return getAttribute(layer, "text").length === 1 && minSide >= MIN_BACKDROP_SIZE;
}

function isStationary(layer: XmlElement): boolean {
  return !layer.startTag.includes("{") || POSE_ATTRIBUTES.every((name) => !getAttribute(layer, name).includes("{"));
}

/** The areas of a logo, an index, a subdial or an arc, and none for a background. */
function getDetailAreas({ layer, areas, minSide }: LayerExtent): Area[] {
  if (layer.attributes.has("radius")) return areas;
  if (isReadable(layer)) return isWidgetLayer(layer) ? [] : areas.map((area) => expandArea(area, TEXT_MARGIN));
  if (minSide <= MAX_DETAIL_SIZE) {
    // A square picture is most often a round subdial or icon.
    const isRound = (area: Area): boolean => layer.attributes.has("path") && area.width === area.height;
    return areas.map((area) => (isRound(area) ? createRing(area, 0, minSide / 2) : area));
  }
  const isArc = getAttribute(layer, "shader").startsWith("Segment");
  return isArc ? areas.map((area) => createRing(area, minSide / 2 - ARC_WIDTH, minSide / 2)) : [];
}

/** A hand off the centre indicates a subdial that is painted into the dial image. */
function findSubdials(layers: XmlElement[]): Area[] {
  return layers
    .filter((layer) => getAttribute(layer, "rotation").includes("{") && canShow(layer))
    .map((layer) => ({ x: getNumber(layer, "x") ?? 0, y: getNumber(layer, "y") ?? 0 }))
    .filter(({ x, y }) => Math.hypot(x, y) > SUBDIAL_RADIUS)
    .map((pivot) => createRing(pivot, 0, SUBDIAL_RADIUS));
}

export function findObstacles(watch: WatchSource): Obstacles {
  const layers = watch.definition.layers.filter(
    (layer) => canShow(layer) && (isReadable(layer) || isStationary(layer)),
  );
  const extents = measureLayers(watch, layers).filter((extent) => !isOrnament(extent));
  return {
    readable: extents.filter(({ layer }) => isReadable(layer)).flatMap(({ areas }) => areas),
    details: [...extents.flatMap(getDetailAreas), ...findSubdials(watch.definition.layers)],
  };
}
