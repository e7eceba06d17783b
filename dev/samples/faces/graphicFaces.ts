import { createCirclePath } from "../../../src/Model/PhotoWatch/artwork";
import type { WatchDraft } from "../../../src/Model/PhotoWatch/assembleWatch";
import { paintCase, paintLacquer, paintRing, paintSunburst } from "../kit/dials";
import { createArcPath, divideCircle } from "../kit/geometry";
import { getHoursExcept, paintMarkers, paintMinuteTrack, paintTicks } from "../kit/indices";
import { createDial, createHands, createLabels, createSecondHand } from "../kit/layers";
import { BLACK_LACQUER, createPolish, DARK_STEEL, type Tones } from "../kit/materials";

const COPPER: Tones = { light: "#ffb98a", dark: "#8f4420" };

export const COPPER_DECO: WatchDraft = {
  title: "Copper Deco",
  layers: [
    createDial([
      paintSunburst(COPPER),
      divideCircle(24).map((angle) => ({
        path: createArcPath(74, angle - 3.75, angle + 3.75),
        paint: "#3d160829",
        strokeWidth: 148,
      })),
      paintRing(createPolish({ light: "#2c2623", dark: "#0f0c0b" }), 146, 244),
      ...[146, 152, 216].map((radius) => paintRing(createPolish(COPPER, 90), radius - 1, radius + 1)),
      paintMinuteTrack(233, COPPER.light),
      paintMarkers({
        radius: 206,
        length: 44,
        width: 16,
        innerWidth: 0,
        metal: COPPER,
        hours: getHoursExcept(3, 6, 9, 12),
      }),
      paintCase(COPPER),
    ]),
    createLabels("12 3 6 9", 184, { font: "JosefinSans-SemiBold", size: 44, color: COPPER.light }),
    createHands("sword", 214, 18, BLACK_LACQUER, "#fff3e2"),
    createSecondHand(224, "#fff3e2"),
  ],
};

export const PRIMARY_SHAPES: WatchDraft = {
  title: "Primary Shapes",
  layers: [
    createDial([
      paintLacquer({ light: "#fbf6ea", dark: "#ece3cd" }),
      [
        { path: createArcPath(80, 0, 90), paint: "#f6c21c", strokeWidth: 160 },
        { path: createArcPath(128, 180, 270), paint: "#1d52b8", strokeWidth: 64 },
        { path: createCirclePath(44, 76, 76), paint: "#e03a2b" },
        { path: "M-160 0H160M0 -160V160", paint: "#17181a", strokeWidth: 2 },
      ],
      paintTicks({ count: 60, radius: 232, length: 10, width: 2, color: "#17181a" }),
      paintTicks({ count: 12, radius: 232, length: 44, width: 9, color: "#17181a" }),
      paintCase(DARK_STEEL),
    ]),
    createHands("rounded", 214, 18, BLACK_LACQUER, "#ffffff"),
    createSecondHand(224, "#e03a2b"),
  ],
};
