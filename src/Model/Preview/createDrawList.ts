import type { Definition, XmlElement } from "../Format/definition";
import type { DrawItem, DrawList, PreviewIssue } from "./DrawList";
import type { FaceEvaluator } from "./FaceEvaluator";
import { readLayerParts } from "./layerContent";
import { readOutline, readShader, readShadow } from "./layerEffects";
import { LayerReader } from "./LayerReader";

/** Bounds the work for one frame, in marks and glyphs. It allows about 600 layers; the largest face seen has 169. */
const MAX_FRAME_COST = 6000;
const LAYER_COST = 8;
/** How the host applies these has not been established. Values up to the tolerance have no visible effect. */
const UNSUPPORTED_ATTRIBUTES = ["skew_x", "skew_y", "squarify"];
const UNSUPPORTED_VALUE_TOLERANCE = 2;

function isDisplayed(reader: LayerReader, isDim: boolean): boolean {
  return reader.getChoice("display", ["bd", "b", "d", "n"]).includes(isDim ? "d" : "b");
}

function createItems(reader: LayerReader, isDim: boolean): DrawItem[] {
  const opacity = isDisplayed(reader, isDim) ? reader.getOpacity("opacity") : 0;
  if (opacity === 0) return [];
  if (UNSUPPORTED_ATTRIBUTES.some((name) => Math.abs(reader.getNumber(name)) > UNSUPPORTED_VALUE_TOLERANCE)) {
    reader.reportUnsupported();
  }

  const hasEffects = !isDim || reader.getRaw("effects_dim") === "y";
  const layerFields = {
    x: reader.getNumber("x"),
    y: reader.getNumber("y"),
    rotation: reader.getNumber("rotation"),
    scaleX: reader.getNumber("anim_scale_x", 100) / 100,
    scaleY: reader.getNumber("anim_scale_y", 100) / 100,
    opacity,
    color: reader.getColor(isDim && reader.getRaw("color_dim") !== "" ? "color_dim" : "color"),
    ...readShader(reader),
    shadow: hasEffects ? readShadow(reader) : undefined,
    outline: hasEffects ? readOutline(reader) : undefined,
  };
  return readLayerParts(reader).map((part) => ({ ...layerFields, ...part }));
}

function countPrimitives({ content }: DrawItem): number {
  if (content.kind === "path") return content.path.split("Z").length;
  if (content.kind === "image") return 1;
  return content.layout.kind === "labels" ? content.layout.labels.length : content.layout.text.length;
}

/** Evaluates `layers` in the evaluator's current state. */
export function createDrawList(
  definition: Definition,
  evaluator: FaceEvaluator,
  layers: XmlElement[] = definition.layers,
): DrawList {
  const issues = new Set<PreviewIssue>();
  const hasUnknownElements = definition.elements.length > definition.layers.length + 1;
  if (hasUnknownElements) issues.add("unsupported");
  const backgroundColor = new LayerReader(definition.root, evaluator, issues).getColor("bg_color", "#000000");
  const items: DrawItem[] = [];
  let cost = 0;
  for (const layer of layers) {
    const layerItems = createItems(new LayerReader(layer, evaluator, issues), evaluator.isDim);
    cost += layerItems.reduce((sum, item) => sum + countPrimitives(item), LAYER_COST);
    if (cost > MAX_FRAME_COST) {
      issues.add("unsupported");
      break;
    }
    items.push(...layerItems);
  }
  return { backgroundColor, items, issues: [...new Set([...evaluator.issues, ...issues])] };
}
