import type { WatchFiles } from "../Format/archive";
import { IMAGES_DIRECTORY } from "../Format/hostLayout";
import { serializeDefinition, type Attributes } from "../Format/splices";
import { encodeText } from "../Format/text";
import type { Artwork, DraftLayer } from "./artwork";

export interface WatchDraft {
  title: string;
  isSquare?: boolean;
  /** Lowest first. A nested array is one part, such as a hand with its shadow. */
  layers: (DraftLayer | DraftLayer[])[];
  script?: string;
}

export interface ImageFile {
  name: string;
  content: Uint8Array;
}

function createRootAttributes({ title, isSquare }: WatchDraft): Attributes {
  return {
    name: title,
    description: "",
    features: "",
    shape: isSquare ? "S" : "R",
    author: "",
    web_link: "",
    bg_color: "000000",
    ind_loc: "tc",
    ind_bg: "Y",
    hotword_loc: "tc",
    hotword_bg: "Y",
  };
}

/** The definition, script and images of a new face. */
export function assembleWatch(draft: WatchDraft, createImageFile: (artwork: Artwork) => ImageFile): WatchFiles {
  const resources = new Map<string, Uint8Array>();
  const layers = draft.layers.flat().map(({ attributes, artwork }) => {
    if (!artwork) return attributes;
    const { name, content } = createImageFile(artwork);
    resources.set(`${IMAGES_DIRECTORY}/${name}`, content);
    return { ...attributes, path: name };
  });
  const definition = encodeText(serializeDefinition(createRootAttributes(draft), layers));
  return { parts: draft.script ? { definition, script: encodeText(draft.script) } : { definition }, resources };
}
