import { createCirclePath, createRectanglePath, type Shape } from "../../../src/Model/PhotoWatch/artwork";
import type { WatchDraft } from "../../../src/Model/PhotoWatch/assembleWatch";
import {
  createVerticalGradient,
  paintDisc,
  paintLacquer,
  paintRidge,
  paintSquareCase,
  paintStars,
  paintVignette,
} from "../kit/dials";
import { cosDegrees, createLinePath, divideCircle, getPolarPoint, listIndexes } from "../kit/geometry";
import { paintTicks } from "../kit/indices";
import { createDial, createGauge, createShape, createText, showOnlyInBright, type TextStyle } from "../kit/layers";
import { DARK_STEEL } from "../kit/materials";

const TIME = "{dh23z}:{dmz}";
const DATE = "{ddw} {dd} {dnnn}";
const UPPER_CASE = { transform: "uc" };

function createBoldStyle(size: number, color: string): TextStyle {
  return { font: "BarlowCondensed-Bold", size, color };
}

function createMediumStyle(size: number, color: string): TextStyle {
  return { font: "BarlowCondensed-Medium", size, color };
}

function createTechnoStyle(size: number, color: string): TextStyle {
  return { font: "Orbitron-Bold", size, color };
}

function createReadout(label: string, value: string, x: number, color: string) {
  return [
    createText(value, x, 86, createBoldStyle(38, color)),
    createText(label, x, 124, createMediumStyle(18, "#93a19c")),
  ];
}

export const NIGHT_RUNNER: WatchDraft = {
  title: "Night Runner [sport]",
  layers: [
    showOnlyInBright([
      createDial([
        paintDisc("#000000"),
        paintTicks({ count: 60, radius: 250, length: 10, width: 3, color: "#5c6b66" }),
      ]),
      ...createGauge(232, 16, "#35f0a4", "{drss}"),
      createShape("Square", 290, "#26332f", { y: 48, height: 2 }),
      ...createReadout("WATCH", "{blp}", -96, "#35f0a4"),
      ...createReadout("PHONE", "{pblp}", 96, "#54c8ff"),
      ...createReadout("OUTSIDE", "{wt}°", 0, "#ffc14d"),
    ]),
    createText(TIME, 0, -48, createBoldStyle(126, "#ffffff"), { color_dim: "8b9994" }),
  ],
};

export const THREE_RINGS: WatchDraft = {
  title: "Three Rings",
  layers: [
    createGauge(248, 26, "#ff9f1c", "{drss}"),
    createGauge(216, 26, "#ff4f81", "{drm}"),
    createGauge(184, 26, "#8f7bff", "{drh}"),
    createText(TIME, 0, 0, createBoldStyle(90, "#ffffff")),
  ],
};

export const TANGERINE_STACK: WatchDraft = {
  title: "Tangerine Stack [daily]",
  layers: [
    createDial([paintLacquer({ light: "#ff9a2e", dark: "#ee3f37" })], { display: "b" }),
    createText("{dh23z}", 0, -95, createBoldStyle(186, "#fff8ec"), { color_dim: "ff9a2e" }),
    createText("{dmz}", 0, 95, createBoldStyle(186, "#3d0f1c"), { color_dim: "b5b0a8" }),
    createText("{dsz}", 168, 0, createMediumStyle(42, "#fff8ec")),
  ],
};

const LCD_INK = "#17211a";

export const POCKET_LCD: WatchDraft = {
  title: "Pocket LCD [retro]",
  isSquare: true,
  layers: [
    createDial([
      paintLacquer({ light: "#2c3036", dark: "#111316" }),
      [
        { path: createRectanglePath(448, 448, 60), paint: "#2f9ad6", strokeWidth: 4 },
        {
          path: createRectanglePath(396, 250, 22),
          paint: createVerticalGradient(["#a3b59a", "#ccd9bf", "#b9c9ab"], -125, 125),
        },
        { path: createRectanglePath(396, 250, 22), paint: "#000000aa", strokeWidth: 7, blur: 2 },
        { path: "M-176 -48h352", paint: LCD_INK, strokeWidth: 2 },
      ],
      paintSquareCase(DARK_STEEL),
    ]),
    createText("POCKET QUARTZ", 0, -172, createTechnoStyle(24, "#e9edf0")),
    createText("WATER RESIST", 0, 172, createTechnoStyle(20, "#f2b632")),
    createText("{ddw}", -174, -84, createTechnoStyle(36, LCD_INK), { ...UPPER_CASE, alignment: "cl" }),
    createText("{dd}", 174, -84, createTechnoStyle(36, LCD_INK), { alignment: "cr" }),
    createText(TIME, -36, 38, createBoldStyle(94, LCD_INK)),
    createText("{dsz}", 148, 58, createBoldStyle(50, LCD_INK)),
  ],
};

export const SOLAR_ARC: WatchDraft = {
  title: "Solar Arc [daily]",
  script: [
    "-- The sun crosses the arc once in 24 hours.",
    "function update_sun(hour, minute)",
    "  local angle = math.rad((hour + minute / 60 - 12) * 64 / 12)",
    "  var_sun_x = 190 * math.sin(angle)",
    "  var_sun_y = -190 * math.cos(angle)",
    "  var_greeting = hour < 12 and 'Good morning' or hour < 18 and 'Good afternoon' or 'Good evening'",
    "end",
    "",
    "function on_minute(hour, minute)",
    "  update_sun(hour, minute)",
    "end",
    "",
    "update_sun({dh23}, {dm})",
  ].join("\n"),
  layers: [
    showOnlyInBright([
      createDial([
        paintDisc(createVerticalGradient(["#1b3a86", "#5666bd", "#e58a92", "#ffd08a"], -256, 110)),
        listIndexes(33).map((step) => ({
          path: createCirclePath(1.8),
          paint: "#ffffffaa",
          ...getPolarPoint(190, step * 4 - 64),
        })),
        [paintRidge(84, 40, "#b0608a"), paintRidge(122, 170, "#6b3d7a"), paintRidge(166, 290, "#2c2250")],
      ]),
      createShape("Circle", 62, "#ffe9a8", { x: "var_sun_x", y: "var_sun_y", opacity: 28 }),
      createShape("Circle", 38, "#fff2c2", { x: "var_sun_x", y: "var_sun_y" }),
    ]),
    createText(TIME, 0, -14, { font: "JosefinSans-SemiBold", size: 104, color: "#ffffff" }),
    createText("var_greeting", 0, 204, { font: "JosefinSans-SemiBold", size: 24, color: "#ffd9b8" }),
  ],
};

const HORIZON_Y = 40;
const NEON_GRID_PATH = [
  ...listIndexes(21).map((index) => `M${(index - 10) * 26} ${HORIZON_Y}L${(index - 10) * 120} 256`),
  ...listIndexes(8).map((index) => `M-256 ${HORIZON_Y + index ** 2 * 4.2}h512`),
].join("");

export const NEON_GRID: WatchDraft = {
  title: "Neon Grid [retro]",
  layers: [
    createDial(
      [
        paintDisc(createVerticalGradient(["#0b0326", "#35095c", "#b01a7d"], -256, HORIZON_Y)),
        paintStars(90, 220),
        [
          { path: createCirclePath(112, 0, 10), paint: "#ff3d9a", blur: 16 },
          { path: createCirclePath(104, 0, 10), paint: createVerticalGradient(["#ffe95c", "#ff3d8b"], -94, HORIZON_Y) },
          ...listIndexes(4).map((index) => ({
            path: `M-106 ${index * 17 - 24}h212`,
            paint: "#8c1672",
            strokeWidth: 2 + index * 1.6,
          })),
          { path: `M-256 ${HORIZON_Y}h512V256H-256Z`, paint: "#0b0326" },
          { path: NEON_GRID_PATH, paint: "#19d9ff77", strokeWidth: 1.6 },
          { path: `M-256 ${HORIZON_Y}h512`, paint: "#7cf3ff", strokeWidth: 3, blur: 1.5 },
        ],
      ],
      { display: "b" },
    ),
    createText(TIME, 0, 118, createTechnoStyle(72, "#ffffff"), { color_dim: "19d9ff" }),
    createText(DATE, 0, -164, createTechnoStyle(26, "#7cf3ff"), UPPER_CASE),
  ],
};

function paintContours(): Shape[] {
  return listIndexes(26).map((level) => {
    const getRadius = (angle: number) =>
      (14 + level * 17) * (1 + 0.13 * cosDegrees(angle * 3 + level * 7) + 0.06 * cosDegrees(angle * 5 - level * 11));
    const points = divideCircle(120).map((angle) => getPolarPoint(getRadius(angle), angle));
    const isIndexContour = level % 4 === 0;
    return {
      path: `${createLinePath(points)}Z`,
      paint: isIndexContour ? "#c5e86c88" : "#c5e86c3a",
      strokeWidth: isIndexContour ? 2.2 : 1.3,
      x: 96,
      y: -128,
    };
  });
}

export const TOPO_TRAIL: WatchDraft = {
  title: "Topo Trail",
  layers: [
    createDial([
      paintLacquer({ light: "#1d3d33", dark: "#0b1a16" }),
      paintContours(),
      paintVignette(0.5),
      paintTicks({ count: 72, radius: 248, length: 10, width: 2, color: "#dfe9d8" }),
      paintTicks({ count: 4, radius: 248, length: 24, width: 6, color: "#ff7a33" }),
    ]),
    createText(TIME, 0, -14, createBoldStyle(134, "#ffffff")),
    createText(DATE, 0, 96, createMediumStyle(36, "#c5e86c"), UPPER_CASE),
  ],
};
