import { z } from "zod";
import type { WatchFiles } from "../Format/archive";
import { IMAGES_DIRECTORY } from "../Format/hostLayout";
import { createBaseLayer, FACE_SIZE } from "../Format/layers";
import { createImageAttributes, mixColors, type Artwork, type DraftLayer } from "./artwork";
import { assembleWatch } from "./assembleWatch";
import { createNeedleLayers, createTimeHandLayers, type HandFinish } from "./handLayers";
import type { HandStyle } from "./handStyles";

export const PHOTO_SIZE_PIXELS = 400;
const MAX_TITLE_LENGTH = 40;

export const HAND_STYLE_LABELS = {
  rounded: "Modern",
  dauphine: "Classic",
  sword: "Sport",
  leaf: "Leaf",
  moon: "Vintage",
} satisfies Partial<Record<HandStyle, string>>;

const [DARK_EDGE, LIGHT_EDGE] = ["#14171a", "#ffffff"];

/** Each colour has an edge that contrasts with it, so that one of the two stands out on any photo. */
export const HAND_COLORS = {
  white: { label: "White", color: "#ffffff", edge: DARK_EDGE },
  black: { label: "Black", color: "#24272b", edge: LIGHT_EDGE },
  gold: { label: "Gold", color: "#f7d37c", edge: DARK_EDGE },
  coral: { label: "Coral", color: "#ff8a70", edge: DARK_EDGE },
  mint: { label: "Mint", color: "#7ef0c4", edge: DARK_EDGE },
  blue: { label: "Blue", color: "#2456d6", edge: LIGHT_EDGE },
};

export interface PhotoWatchDesign {
  isSquare: boolean;
  handStyle: keyof typeof HAND_STYLE_LABELS;
  handColor: keyof typeof HAND_COLORS;
  hasHourMarks: boolean;
}

export const DEFAULT_DESIGN: PhotoWatchDesign = {
  isSquare: false,
  handStyle: "rounded",
  handColor: "white",
  hasHourMarks: true,
};

export const titleFormSchema = z.object({
  title: z
    .string()
    // Pasted text can hold characters that XML does not allow.
    .transform((text) => text.replace(/[\p{Cc}\p{Cs}\ufffe\uffff]+/gu, " ").trim())
    .refine((title) => title !== "", "Enter a title")
    .refine((title) => [...title].length <= MAX_TITLE_LENGTH, `Use at most ${MAX_TITLE_LENGTH} characters`),
});

export type TitleForm = z.infer<typeof titleFormSchema>;

const PHOTO_FILE_NAME = ".img0.jpg";
const EDGE_WIDTH = 1.2;

function getHandFinish(handColor: PhotoWatchDesign["handColor"]): HandFinish {
  const { color, edge } = HAND_COLORS[handColor];
  const shadedFacet = mixColors(color, "#000000", 0.25);
  return { litFacet: color, shadedFacet, inlay: mixColors(color, "#ffffff", 0.85), edge, edgeWidth: EDGE_WIDTH };
}

function createHourMarks(color: string, margin: number): DraftLayer {
  const size = { radius: 238 + margin, m_width: 6 + 2 * margin, m_height: 20 + 2 * margin, m_count: 12 };
  const appearance = { color: color.slice(1), shape: "Square", squarify: 0, display: "bd" };
  return { attributes: createBaseLayer("markers", { ...size, ...appearance }) };
}

/** The face without its preview. Dim mode shows the marks and the hour and minute hands on black. */
export function createPhotoWatch(
  title: string,
  photoJpeg: Uint8Array,
  design: PhotoWatchDesign,
  encodeImage: (artwork: Artwork) => Uint8Array,
): WatchFiles {
  const { color, edge } = HAND_COLORS[design.handColor];
  const layers = [
    { attributes: createImageAttributes(FACE_SIZE, FACE_SIZE, { path: PHOTO_FILE_NAME, display: "b" }) },
    design.hasHourMarks ? [createHourMarks(edge, EDGE_WIDTH), createHourMarks(color, 0)] : [],
    createTimeHandLayers({ style: design.handStyle, length: 208, width: 22, finish: getHandFinish(design.handColor) }),
    createNeedleLayers({ length: 214, color, edge }, { rotation: "{drss}", display: "b" }),
  ];
  let imageCount = 0;
  const files = assembleWatch({ title, isSquare: design.isSquare, layers }, (artwork) => ({
    name: `.img${++imageCount}${artwork.extension}`,
    content: encodeImage(artwork),
  }));
  files.resources.set(`${IMAGES_DIRECTORY}/${PHOTO_FILE_NAME}`, photoJpeg);
  return files;
}
