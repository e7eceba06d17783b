/** Divers, field and pilot watches. */
import { mixColors } from "../../../src/Model/PhotoWatch/artwork";
import { createHandLayers } from "../../../src/Model/PhotoWatch/handLayers";
import type { WatchDraft } from "../../../src/Model/PhotoWatch/assembleWatch";
import {
  paintBezel,
  paintBrushing,
  paintCase,
  paintGrooves,
  paintHobnail,
  paintLacquer,
  paintRing,
  paintSunburst,
  paintVignette,
  paintWaves,
  paintWindow,
} from "../kit/dials";
import { createArcPath } from "../kit/geometry";
import { getHoursExcept, paintMarkers, paintMinuteTrack, paintPlots, paintRailTrack, paintTicks } from "../kit/indices";
import {
  createDial,
  createDimMarkers,
  createHands,
  createHourRing,
  createLabels,
  createSecondHand,
  createText,
  showOnlyInBright,
  type TextStyle,
} from "../kit/layers";
import {
  BLACK_LACQUER,
  CREAM_LUME,
  createFinish,
  createPolish,
  DARK_STEEL,
  GOLD,
  STEEL,
  WHITE_LACQUER,
  WHITE_LUME,
  type Tones,
} from "../kit/materials";

function createCondensedStyle(size: number, color: string): TextStyle {
  return { font: "BarlowCondensed-Medium", size, color };
}

function paintDiverMarkers(metal: Tones, lume: string, barHours: number[]) {
  return [
    ...paintMinuteTrack(196, "#ffffffcc"),
    ...paintPlots(180, 30, metal, lume, [1, 2, 4, 5, 7, 8, 10, 11]),
    ...paintMarkers({ radius: 180, length: 46, width: 20, metal, lume, hours: barHours }),
    ...paintMarkers({ radius: 180, length: 50, width: 40, innerWidth: 0, metal, lume, hours: [12] }),
  ];
}

function paintDivingBezel(metal: Tones, insert: Tones, pipColor: string) {
  return paintBezel(metal, [
    ...paintRing(createPolish(insert), 203, 247),
    ...paintMarkers({ radius: 238, length: 26, width: 6, metal: WHITE_LACQUER, hours: [1, 3, 5, 7, 9, 11] }),
    ...paintMarkers({ radius: 242, length: 34, width: 38, innerWidth: 0, metal, lume: pipColor, hours: [12] }),
  ]);
}

const DIVING_BEZEL_LABELS = createLabels("- 10 20 30 40 50", 225, createCondensedStyle(30, "#f4f7fa"), "radial");

export const BLUE_DIVER: WatchDraft = {
  title: "Blue Diver [blue] [sport]",
  layers: [
    showOnlyInBright([
      createDial([
        paintSunburst({ light: "#1f74e0", dark: "#061c4d" }),
        paintVignette(0.45, 205),
        paintDiverMarkers(STEEL, WHITE_LUME, [6, 9]),
        paintWindow(154, 0, 48, STEEL, "#fbfbf8"),
        paintDivingBezel(STEEL, { light: "#1d4f9e", dark: "#06132f" }, "#ff8a33"),
      ]),
      ...DIVING_BEZEL_LABELS,
    ]),
    createDimMarkers(190, "#8ff0d0"),
    createText("{dd}", 154, 0, createCondensedStyle(26, "#10151c"), { color_dim: "8ff0d0" }),
    createText("DEEP WATER", 0, -88, createCondensedStyle(19, "#ffffff")),
    createText("{blp}", 0, 100, createCondensedStyle(24, "#ffa45c")),
    createHands("sword", 182, 19, STEEL),
    createSecondHand(188, "#ff8a33", { display: "b" }),
  ],
};

export const CORAL_REEF: WatchDraft = {
  title: "Coral Reef",
  layers: [
    createDial([
      paintLacquer({ light: "#ff8f4d", dark: "#e2471c" }),
      paintWaves(15),
      paintVignette(0.3, 205),
      paintDiverMarkers(DARK_STEEL, WHITE_LUME, [3, 6, 9]),
      paintDivingBezel(STEEL, BLACK_LACQUER, "#ff7a3d"),
    ]),
    DIVING_BEZEL_LABELS,
    createHands("sword", 182, 19, BLACK_LACQUER),
    createSecondHand(188, "#ffffff"),
  ],
};

export const MERIDIAN_GMT: WatchDraft = {
  title: "Meridian GMT [travel] [daily]",
  layers: [
    createDial([
      paintLacquer({ light: "#2b2a2a", dark: "#080808" }),
      paintDiverMarkers(GOLD, CREAM_LUME, [3, 6, 9]),
      paintBezel(GOLD, [
        ...paintRing(createPolish(BLACK_LACQUER), 203, 247),
        {
          path: createArcPath(225, 90, 270),
          paint: createPolish({ light: "#1d9a8c", dark: "#0a4a47" }),
          strokeWidth: 44,
        },
      ]),
    ]),
    createLabels("24 2 4 6 8 10 12 14 16 18 20 22", 225, createCondensedStyle(27, CREAM_LUME), "radial"),
    createText("MERIDIAN", 0, -88, createCondensedStyle(19, CREAM_LUME)),
    createHandLayers(
      {
        style: "syringe",
        length: 194,
        width: 9,
        finish: createFinish({ light: "#3fd6c2", dark: "#1d9a8c" }, "#3fd6c2"),
      },
      { rotation: "{drh24}" },
    ),
    createHands("sword", 182, 19, GOLD, CREAM_LUME),
    createSecondHand(188, "#e9cd82"),
  ],
};

function createFieldFace(title: string, dial: Tones, ink: string, handMetal: Tones, secondColor: string): WatchDraft {
  return {
    title,
    layers: [
      createDial([
        paintLacquer(dial),
        paintBrushing(0),
        paintBrushing(90),
        paintVignette(0.3),
        paintRailTrack(234, ink),
        paintMarkers({ radius: 235, length: 17, width: 16, innerWidth: 0, metal: { light: ink, dark: ink } }),
        paintCase({ light: "#d9dbd6", dark: "#62665f" }),
      ]),
      createHourRing(182, createCondensedStyle(50, ink)),
      createText("FIELD", 0, -104, createCondensedStyle(20, mixColors(ink, dial.dark, 0.2))),
      createHands("syringe", 216, 20, handMetal, CREAM_LUME),
      createSecondHand(224, secondColor),
    ],
  };
}

export const FIELD_OFFICER = createFieldFace(
  "Field Officer [daily]",
  { light: "#59653a", dark: "#2c351b" },
  CREAM_LUME,
  STEEL,
  "#f2a93b",
);
export const SAND_DUNE = createFieldFace(
  "Sand Dune",
  { light: "#ecd9ae", dark: "#cfb07a" },
  "#33281a",
  BLACK_LACQUER,
  "#c2401c",
);

export const ARCTIC_PILOT: WatchDraft = {
  title: "Arctic Pilot",
  layers: [
    createDial([
      paintLacquer({ light: "#ffffff", dark: "#d3e3ee" }),
      paintGrooves(8, 124, 4),
      paintTicks({ count: 60, radius: 236, length: 15, width: 2.4, color: "#16283c" }),
      paintTicks({ count: 12, radius: 236, length: 26, width: 8, color: "#16283c" }),
      paintMarkers({
        radius: 198,
        length: 42,
        width: 44,
        innerWidth: 0,
        metal: DARK_STEEL,
        lume: "#3fb4ee",
        hours: [12],
      }),
      paintCase(DARK_STEEL),
    ]),
    createHourRing(172, { font: "BarlowCondensed-Bold", size: 48, color: "#16283c" }, [12]),
    createHands("sword", 216, 22, BLACK_LACQUER, "#e9f8ff"),
    createSecondHand(226, "#1795d8"),
  ],
};

export const GLACIER_HOBNAIL: WatchDraft = {
  title: "Glacier Hobnail",
  layers: [
    createDial([
      paintSunburst({ light: "#c8ecf8", dark: "#5ea3c4" }),
      paintHobnail(17),
      paintRing("#17394f", 220, 244),
      paintMinuteTrack(235, "#e5f5fb"),
      paintMarkers({ radius: 212, length: 52, width: 14, metal: STEEL, lume: WHITE_LUME, hours: getHoursExcept(3) }),
      paintWindow(182, 0, 50, STEEL, "#ffffff"),
      paintCase(STEEL),
    ]),
    createText("{dd}", 182, 0, createCondensedStyle(26, "#17394f")),
    createHands("baton", 210, 22, DARK_STEEL),
    createSecondHand(220, "#17394f"),
  ],
};

export const CARBON_TRACK: WatchDraft = {
  title: "Carbon Track [sport]",
  layers: [
    createDial([
      paintSunburst({ light: "#3a3d42", dark: "#101113" }),
      paintHobnail(13, 45),
      paintRing("#0b0c0d", 206, 244),
      [{ path: createArcPath(206, 0, 90), paint: "#ffd21f", strokeWidth: 6 }],
      paintMarkers({ radius: 198, length: 48, width: 20, innerWidth: 12, metal: DARK_STEEL, lume: "#ffd21f" }),
      paintCase(DARK_STEEL),
    ]),
    createLabels(
      "60 05 10 15 20 25 30 35 40 45 50 55",
      225,
      { font: "Orbitron-Bold", size: 17, color: "#f2f2f2" },
      "radial",
    ),
    createHands("baton", 200, 24, WHITE_LACQUER, "#15171a"),
    createSecondHand(206, "#ffd21f"),
  ],
};
