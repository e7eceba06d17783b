import { createCirclePath, createRectanglePath, type Shape } from "../../../src/Model/PhotoWatch/artwork";
import type { WatchDraft } from "../../../src/Model/PhotoWatch/assembleWatch";
import {
  paintBrushing,
  paintCase,
  paintDisc,
  paintGrooves,
  paintLacquer,
  paintRing,
  paintRosettes,
  paintSquareCase,
  paintStars,
  paintSubdial,
  paintSunburst,
  paintVignette,
  paintWaves,
} from "../kit/dials";
import {
  ALL_HOURS,
  getHoursExcept,
  paintMarkers,
  paintMinuteTrack,
  paintPlots,
  paintRailTrack,
  paintTicks,
} from "../kit/indices";
import {
  createDial,
  createDimMarkers,
  createHands,
  createLabels,
  createSecondHand,
  createText,
  type TextStyle,
} from "../kit/layers";
import { BLACK_LACQUER, BLUED_STEEL, createPolish, GOLD, ROSE_GOLD, STEEL, type Tones } from "../kit/materials";

const ROMAN_HOURS = "XII I II III IIII V VI VII VIII IX X XI";

function createSerifStyle(size: number, color: string): TextStyle {
  return { font: "PlayfairDisplay-Medium", size, color };
}

function createGeometricStyle(size: number, color: string): TextStyle {
  return { font: "JosefinSans-SemiBold", size, color };
}

export const GALLERY_WHITE: WatchDraft = {
  title: "Gallery White [dress]",
  layers: [
    createDial([
      paintLacquer({ light: "#ffffff", dark: "#eeeae1" }),
      paintTicks({ count: 60, radius: 230, length: 12, width: 1.4, color: "#55585c" }),
      paintMarkers({ radius: 230, length: 44, width: 6, metal: BLACK_LACQUER, hours: getHoursExcept(3, 6, 9, 12) }),
      paintCase(STEEL),
    ]),
    createLabels("12 3 6 9", 186, { font: "JosefinSans-Light", size: 56, color: "#17181a" }),
    createText("GALLERY", 0, -104, createGeometricStyle(15, "#55585c")),
    createHands("baton", 212, 14, BLACK_LACQUER, "#f7f5ef"),
    createSecondHand(222, "#d8302b"),
  ],
};

export const SALMON_SECTOR: WatchDraft = {
  title: "Salmon Sector",
  layers: [
    createDial([
      paintSunburst({ light: "#fbc9b0", dark: "#d98a6c" }),
      paintDisc("#eeab8e", 142),
      paintBrushing(90, 142),
      [
        {
          path: `${createCirclePath(142)}${createCirclePath(208)}M-142 0h284M0 -142v284`,
          paint: "#3a2320",
          strokeWidth: 1.3,
        },
      ],
      paintMarkers({ radius: 208, length: 66, width: 5, metal: BLACK_LACQUER, hours: getHoursExcept(3, 6, 9, 12) }),
      paintRailTrack(232, "#3a2320"),
      paintCase(STEEL),
    ]),
    createLabels("12 3 6 9", 175, createGeometricStyle(46, "#2b1a18")),
    createHands("leaf", 218, 17, BLUED_STEEL),
    createSecondHand(226, "#16308a"),
  ],
};

/** Applied wedges and dauphine hands. Dim mode shows the hands on black. */
function createDauphineFace(title: string, surface: Shape[][], metal: Tones, ink: string): WatchDraft {
  const markers = paintMarkers({ radius: 216, length: 54, width: 15, innerWidth: 5, metal });
  return {
    title,
    layers: [
      createDial([...surface, paintMinuteTrack(234, ink), markers, paintCase(metal)], { display: "b" }),
      createDimMarkers(220, metal.light),
      createText("AUTOMATIC", 0, -106, createGeometricStyle(15, ink)),
      createHands("dauphine", 214, 21, metal),
      createSecondHand(224, metal.light),
    ],
  };
}

export const OXBLOOD = createDauphineFace(
  "Oxblood",
  [paintSunburst({ light: "#c2243c", dark: "#43060f" }), paintVignette(0.6)],
  GOLD,
  "#f3dca4",
);
export const LAGOON_FUME = createDauphineFace(
  "Lagoon Fumé [dress] [blue]",
  [paintSunburst({ light: "#3fe0dc", dark: "#087684" }), paintVignette(0.85)],
  STEEL,
  "#e8fbfb",
);
export const JADE_WAVE = createDauphineFace(
  "Jade Wave",
  [paintSunburst({ light: "#4cc794", dark: "#0e5f43" }), paintWaves(11), paintVignette(0.55)],
  STEEL,
  "#eafff5",
);
export const VIOLET_HOUR = createDauphineFace(
  "Violet Hour",
  [paintSunburst({ light: "#9558e6", dark: "#2a0f5c" }), paintRosettes(245, 12, 0), paintVignette(0.6)],
  ROSE_GOLD,
  "#ffe2cf",
);
export const ONYX_RESERVE = createDauphineFace(
  "Onyx Reserve",
  [paintSunburst({ light: "#3f4147", dark: "#060607" }), paintGrooves(8, 150, 5)],
  ROSE_GOLD,
  "#e9bfa5",
);

/** An engine-turned centre inside a chapter ring of Roman numerals. */
function createGuillocheFace(title: string, dial: Tones, ink: string, caseMetal: Tones, handMetal: Tones): WatchDraft {
  return {
    title,
    layers: [
      createDial([
        paintSunburst(dial),
        paintRosettes(154, 24, 180),
        paintRing(createPolish(caseMetal, 90), 152, 156),
        paintRailTrack(234, ink),
        paintCase(caseMetal),
      ]),
      createLabels(ROMAN_HOURS, 190, createSerifStyle(38, ink), "radial"),
      createHands("moon", 220, 21, handMetal),
    ],
  };
}

export const SILVER_GUILLOCHE = createGuillocheFace(
  "Silver Guilloché [dress]",
  { light: "#ffffff", dark: "#cfd0cd" },
  "#1b1c22",
  ROSE_GOLD,
  BLUED_STEEL,
);
export const SLATE_ROMAN = createGuillocheFace(
  "Slate Roman",
  { light: "#6d7d8c", dark: "#27303a" },
  "#f4f6f8",
  STEEL,
  STEEL,
);
export const CHAMPAGNE = createGuillocheFace(
  "Champagne",
  { light: "#fff1c9", dark: "#d6b56e" },
  "#35250e",
  GOLD,
  BLACK_LACQUER,
);

export const AVENTURINE: WatchDraft = {
  title: "Aventurine [dress] [blue]",
  layers: [
    createDial([
      paintLacquer({ light: "#1a2a72", dark: "#060a24" }),
      paintStars(1100),
      paintPlots(232, 7, ROSE_GOLD, ROSE_GOLD.light, ALL_HOURS),
      paintMarkers({ radius: 214, length: 46, width: 11, innerWidth: 0, metal: ROSE_GOLD, hours: getHoursExcept(6) }),
      paintSubdial(0, 134, 62, { light: "#24368a", dark: "#0a1238" }, ROSE_GOLD.light, ROSE_GOLD),
      paintCase(ROSE_GOLD),
    ]),
    createText("Nocturne", 0, -108, createSerifStyle(24, ROSE_GOLD.light)),
    createText("30", 0, 170, createGeometricStyle(14, ROSE_GOLD.light)),
    createSecondHand(54, ROSE_GOLD.light, { y: 134 }),
    createHands("leaf", 218, 17, ROSE_GOLD),
  ],
};

export const BOULEVARD: WatchDraft = {
  title: "Boulevard [dress]",
  isSquare: true,
  layers: [
    createDial([
      paintLacquer({ light: "#fffcf2", dark: "#ebe1c8" }),
      paintRosettes(112, 16, 40),
      paintRailTrack(128, "#1b1c22", true),
      [{ path: createRectanglePath(456, 456, 64), paint: "#1b1c22", strokeWidth: 1.3 }],
      paintSquareCase(GOLD),
    ]),
    createLabels(ROMAN_HOURS, 176, createSerifStyle(40, "#1b1c22"), "square"),
    createHands("sword", 186, 16, BLUED_STEEL, BLUED_STEEL.light),
  ],
};
