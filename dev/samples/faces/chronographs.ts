import { STOPWATCH_RESET_ACTION, STOPWATCH_TOGGLE_ACTION } from "../../../src/Model/Format/dataTags";
import type { WatchDraft } from "../../../src/Model/PhotoWatch/assembleWatch";
import { paintCase, paintRing, paintSubdial, paintSunburst, paintVignette } from "../kit/dials";
import { getHoursExcept, paintMarkers, paintTicks } from "../kit/indices";
import { createDial, createHands, createLabels, createSecondHand, createShape, createText } from "../kit/layers";
import { BLACK_LACQUER, CREAM_LUME, createPolish, DARK_STEEL, GOLD, STEEL, type Tones } from "../kit/materials";

interface Palette {
  dial: Tones;
  ink: string;
  subdial: Tones;
  subdialInk: string;
  scale: string;
  caseMetal: Tones;
  handMetal: Tones;
  accent: string;
}

const SUBDIAL_OFFSET = 108;
/** Units per hour at each five-second mark: 3600 divided by the elapsed seconds. */
const TACHYMETER_LABELS = "60 - 360 240 180 144 120 103 90 80 72 65";

/** The centre hand and the right subdial are the stopwatch; the left subdial shows the running seconds. */
function createChronograph(title: string, palette: Palette): WatchDraft {
  const { ink, subdial, subdialInk, handMetal } = palette;
  const font = "BarlowCondensed-Medium";
  const createSubdialLabels = (x: number, top: string, bottom: string) => [
    createText(top, x, -37, { font, size: 17, color: subdialInk }),
    createText(bottom, x, 37, { font, size: 17, color: subdialInk }),
  ];
  return {
    title,
    layers: [
      createDial([
        paintSunburst(palette.dial),
        paintVignette(0.25),
        paintRing(palette.scale, 213, 244),
        paintRing(createPolish(palette.caseMetal, 90), 211, 213.5),
        paintTicks({ count: 240, radius: 208, length: 5, width: 0.8, color: ink }),
        paintTicks({ count: 60, radius: 208, length: 10, width: 1.6, color: ink }),
        paintMarkers({
          radius: 192,
          length: 44,
          width: 12,
          metal: handMetal,
          lume: CREAM_LUME,
          hours: getHoursExcept(3, 9),
        }),
        paintMarkers({ radius: 192, length: 14, width: 12, metal: handMetal, hours: [3, 9] }),
        ...[-SUBDIAL_OFFSET, SUBDIAL_OFFSET].map((x) => paintSubdial(x, 0, 62, subdial, subdialInk, palette.caseMetal)),
        paintCase(palette.caseMetal),
      ]),
      createLabels(TACHYMETER_LABELS, 228, { font, size: 19, color: "#f5eedb" }, "radial"),
      createText("CHRONOGRAPH", 0, 104, { font, size: 19, color: ink }),
      createSubdialLabels(-SUBDIAL_OFFSET, "60", "30"),
      createSubdialLabels(SUBDIAL_OFFSET, "30", "15"),
      createSecondHand(54, subdialInk, { x: -SUBDIAL_OFFSET, rotation: "{drs}", display: "b" }),
      createSecondHand(54, palette.accent, { x: SUBDIAL_OFFSET, rotation: "{swm}*12" }),
      createHands("baton", 196, 19, handMetal, CREAM_LUME),
      createSecondHand(204, palette.accent, { rotation: "{swrss}" }),
      createShape("Square", 120, "#ffffff", { x: SUBDIAL_OFFSET, opacity: 0, tap_action: STOPWATCH_TOGGLE_ACTION }),
      createShape("Square", 120, "#ffffff", { x: -SUBDIAL_OFFSET, opacity: 0, tap_action: STOPWATCH_RESET_ACTION }),
    ],
  };
}

export const RACING_GREEN = createChronograph("Racing Green [dress] [daily]", {
  dial: { light: "#1f8a5b", dark: "#04291a" },
  ink: "#f5eedb",
  subdial: { light: "#fffaea", dark: "#e0d3ae" },
  subdialInk: "#0d3323",
  scale: "#062016",
  caseMetal: GOLD,
  handMetal: GOLD,
  accent: "#e4572e",
});

export const PANDA_CHRONO = createChronograph("Panda Chrono", {
  dial: { light: "#ffffff", dark: "#e4e1d8" },
  ink: "#17181a",
  subdial: BLACK_LACQUER,
  subdialInk: "#f4f4f0",
  scale: "#111214",
  caseMetal: STEEL,
  handMetal: DARK_STEEL,
  accent: "#e0281f",
});
