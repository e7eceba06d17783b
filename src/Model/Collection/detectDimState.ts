import { DIM_STATE_TAGS, findDataTags, includesAnyTag, SECOND_ROTATION_TAGS, SECOND_TAGS } from "../Format/dataTags";
import { getAttribute, type XmlElement } from "../Format/definition";
import { canShow, type WatchSource } from "../Format/layers";
import type { WatchFace } from "./WatchFace";

function differsInDim(layer: XmlElement): boolean {
  const dimColor = layer.attributes.get("color_dim");
  return (
    getAttribute(layer, "display") !== "bd" ||
    (dimColor !== undefined && dimColor !== getAttribute(layer, "color")) ||
    includesAnyTag(findDataTags(layer.startTag), DIM_STATE_TAGS)
  );
}

function showsSeconds(layer: XmlElement): boolean {
  return (
    includesAnyTag(findDataTags(getAttribute(layer, "rotation")), SECOND_ROTATION_TAGS) ||
    includesAnyTag(findDataTags(getAttribute(layer, "text")), SECOND_TAGS)
  );
}

export function detectDimState({ definition }: WatchSource): Pick<WatchFace, "dimMode" | "hideSecondsInDim"> {
  const visibleLayers = definition.layers.filter(canShow);
  const secondsLayers = visibleLayers.filter(showsSeconds);
  return {
    dimMode: visibleLayers.some(differsInDim) ? "normal" : "bright",
    hideSecondsInDim:
      secondsLayers.length > 0 && secondsLayers.every((layer) => getAttribute(layer, "display") === "b"),
  };
}
