/** Where each sample face is found, newest first. */
import type { WatchDraft } from "../../src/Model/PhotoWatch/assembleWatch";
import { PANDA_CHRONO, RACING_GREEN } from "./faces/chronographs";
import * as digital from "./faces/digitalFaces";
import * as dress from "./faces/dressFaces";
import { COPPER_DECO, PRIMARY_SHAPES } from "./faces/graphicFaces";
import * as tool from "./faces/toolFaces";

export interface Sample {
  face: WatchDraft;
  ageInDays: number;
  isProtected?: boolean;
  lacksPreview?: boolean;
  /** Its images get new names even where the same bytes are installed, as after an import by the host app. */
  hasOwnImageNames?: boolean;
  /** The archive ends halfway, like an interrupted download. */
  isTruncated?: boolean;
}

export const INSTALLED_SAMPLES: Sample[] = [
  { face: tool.BLUE_DIVER, ageInDays: 0 },
  { face: tool.FIELD_OFFICER, ageInDays: 1 },
  { face: dress.GALLERY_WHITE, ageInDays: 3 },
  { face: digital.NIGHT_RUNNER, ageInDays: 4 },
  { face: dress.SALMON_SECTOR, ageInDays: 5, isProtected: true },
  { face: RACING_GREEN, ageInDays: 6 },
  { face: digital.SOLAR_ARC, ageInDays: 9 },
  { face: dress.BOULEVARD, ageInDays: 13 },
  { face: dress.AVENTURINE, ageInDays: 18 },
  { face: digital.TANGERINE_STACK, ageInDays: 24 },
  { face: dress.SILVER_GUILLOCHE, ageInDays: 31 },
  { face: tool.MERIDIAN_GMT, ageInDays: 40, hasOwnImageNames: true },
  { face: digital.POCKET_LCD, ageInDays: 52 },
  { face: dress.LAGOON_FUME, ageInDays: 67, lacksPreview: true },
  { face: tool.CARBON_TRACK, ageInDays: 85, isProtected: true },
  { face: digital.NEON_GRID, ageInDays: 104 },
  { face: dress.AVENTURINE, ageInDays: 131 },
  { face: { ...dress.SILVER_GUILLOCHE, title: "Sunday Best" }, ageInDays: 176, hasOwnImageNames: true },
];

/** Faces that were deleted in the host app, which left their dials behind. */
export const ORPHANED_DIALS: { face: WatchDraft; sizeBytes?: number }[] = [
  { face: dress.CHAMPAGNE, sizeBytes: 200 * 1024 },
  { face: tool.CORAL_REEF },
  { face: digital.TOPO_TRAIL },
];

/** By directory in the bundle. */
export const ARCHIVED_SAMPLES: Record<string, Sample[]> = {
  "documents/SD watches": [
    { face: dress.OXBLOOD, ageInDays: 0 },
    { face: tool.ARCTIC_PILOT, ageInDays: 1 },
    { face: COPPER_DECO, ageInDays: 2 },
    { face: tool.BLUE_DIVER, ageInDays: 7 },
    { face: digital.THREE_RINGS, ageInDays: 12 },
    { face: tool.GLACIER_HOBNAIL, ageInDays: 20 },
    { face: dress.ONYX_RESERVE, ageInDays: 34, isProtected: true },
    { face: { ...dress.OXBLOOD, title: "Harbour Master" }, ageInDays: 58, isTruncated: true },
  ],
  "documents/Downloaded": [{ face: tool.SAND_DUNE, ageInDays: 2 }],
  downloads: [
    { face: PRIMARY_SHAPES, ageInDays: 5 },
    { face: dress.SLATE_ROMAN, ageInDays: 16 },
  ],
};

/** `daysAgo` is the day on which the post was the watch of the day. */
export const SAMPLE_POSTS: { face: WatchDraft; daysAgo: number | null }[] = [
  { face: PANDA_CHRONO, daysAgo: 0 },
  { face: dress.JADE_WAVE, daysAgo: 1 },
  { face: tool.CORAL_REEF, daysAgo: 2 },
  { face: dress.VIOLET_HOUR, daysAgo: 3 },
  { face: digital.TOPO_TRAIL, daysAgo: null },
  { face: dress.CHAMPAGNE, daysAgo: null },
  { face: PRIMARY_SHAPES, daysAgo: null },
  { face: tool.GLACIER_HOBNAIL, daysAgo: null },
];
