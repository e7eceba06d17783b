import {
  applyEdits,
  findLayer,
  listValues,
  listWidgetRims,
  READOUT_REQUESTS,
  requestWidget,
} from "../../../../test/support/edits";
import {
  createHandLayer,
  createImageLayer,
  createTextLayer,
  createWatchSource,
  HAND_LAYERS,
} from "../../../../test/support/faces";
import { createRealLua, type RealLua } from "../../../../test/support/realLua";
import { describeWatch } from "../../Collection/describeWatch";
import { getAttribute, getNumber } from "../../Format/definition";
import { createBaseLayer, createShapeLayer, type WatchSource } from "../../Format/layers";
import type { Attributes } from "../../Format/splices";
import { applyEdit } from "../applyEdit";
import type { WidgetOptions } from "./readouts";
import { DARK_PALETTE, isWidgetLayer, LIGHT_PALETTE } from "./widgetLayers";

const PLAIN_FACE = createWatchSource(HAND_LAYERS);
const ADD_DATE = requestWidget("date");

function addDate(layers: Attributes[], root?: Attributes): WatchSource {
  return applyEdits(createWatchSource(layers, "", root), ADD_DATE);
}

function getRim(watch: WatchSource) {
  const [rim] = listWidgetRims(watch);
  const [x, y, width] = ["x", "y", "width"].map((name) => (rim && getNumber(rim, name)) ?? NaN);
  return { x, y, width };
}

function getText(widget: "digitalTime" | "temperature", options: WidgetOptions): string {
  return listValues(applyEdits(PLAIN_FACE, { name: "addWidget", widget, ...options }), "text").join("");
}

test.each([
  ["date", ["date"]],
  ["dayDate", ["date", "dayDate"]],
  ["digitalTime", ["digitalTime"]],
  ["batteries", ["watchBattery", "phoneBattery"]],
  ["temperature", ["temperature"]],
  ["light", ["light"]],
] as const)("an added %s is detected as %j and nothing else", (widget, expected) => {
  expect(describeWatch(applyEdits(PLAIN_FACE, requestWidget(widget))).widgets).toEqual(expected);
});

test("readouts look the same in dim", () => {
  expect(describeWatch(applyEdits(PLAIN_FACE, ...READOUT_REQUESTS)).dimMode).toBe("bright");
});

test("digital time follows the phone's clock setting", () => {
  expect(getText("digitalTime", { uses24HourClock: true })).toBe("{dh23z}:{dmz}");
  expect(getText("digitalTime", { uses24HourClock: false })).toBe("{dh}:{dmz}");
});

test("the watch battery is bottom left and the phone battery bottom right, each with its label", () => {
  const watch = applyEdits(PLAIN_FACE, requestWidget("batteries"));
  const getQuadrant = (text: string) =>
    ["x", "y"].map((name) => Math.sign(getNumber(findLayer(watch, "text", text), name) ?? 0));
  expect(["{blp}", "WATCH", "{pblp}", "PHONE"].map(getQuadrant)).toEqual([
    [-1, 1],
    [-1, 1],
    [1, 1],
    [1, 1],
  ]);
});

describe("in real Lua", () => {
  let lua: RealLua;
  beforeAll(async () => {
    lua = await createRealLua();
  });

  test.each([
    ["celsius", 21, "C", "21°C"],
    ["celsius", 70, "F", "21°C"],
    ["celsius", -4, "°F", "-20°C"],
    ["celsius", 32, "f", "0°C"],
    ["celsius", -0.4, "C", "0°C"],
    ["fahrenheit", 21, "C", "70°F"],
    ["fahrenheit", -40, "C", "-40°F"],
    ["fahrenheit", 104, "F", "104°F"],
    ["celsius", "", "", "–°C"],
    ["fahrenheit", "N/A", "C", "–°F"],
  ] as const)("the temperature in %s shows the host's %p %s as %s", (temperatureUnit, wt, wm, expected) => {
    expect(lua.evaluate(getText("temperature", { temperatureUnit }), { wt, wm })).toBe(expected);
  });

  test("each battery's arc ends at its level", () => {
    const arcEnds = listValues(applyEdits(PLAIN_FACE, requestWidget("batteries")), "u_2").filter(
      (value) => value !== "",
    );
    expect(arcEnds.map((arcEnd) => lua.evaluate(arcEnd, { bl: 25, pbl: 100 }))).toEqual([90, 360]);
  });
});

describe("position", () => {
  test("the date goes to 3 o'clock", () => {
    expect(getRim(addDate(HAND_LAYERS))).toMatchObject({ x: 112, y: 0 });
  });

  test("the date gives way to text at 3 o'clock", () => {
    expect(getRim(addDate([createTextLayer("AUTOMATIC", { x: 120 })]))).toMatchObject({ x: -112, y: 0 });
  });

  test("the date gives way to a logo", () => {
    expect(getRim(addDate([createImageLayer("logo.png", { x: 115, width: 150, height: 40 })])).x).toBeLessThan(0);
  });

  test("the date gives way to a subdial hand", () => {
    expect(getRim(addDate([createHandLayer("{drs}", { x: 110, height: 50 })])).x).toBeLessThan(0);
  });

  test("text that is never displayed takes no room", () => {
    expect(getRim(addDate([createTextLayer("AUTOMATIC", { x: 120, display: "n" })])).x).toBe(112);
  });

  test("all readouts fit a plain dial at full size, in either order", () => {
    const requests = READOUT_REQUESTS.slice(1);
    for (const order of [requests, [...requests].reverse()]) {
      const heights = listWidgetRims(applyEdits(PLAIN_FACE, ...order)).map((rim) => getNumber(rim, "height"));
      expect(heights.sort()).toEqual([38, 38, 38, 78, 78]);
    }
  });

  test("a readout shrinks where only a small one fits", () => {
    const ring = createBaseLayer("text_ring", { radius: 190, text_size: 96, display: "bd" });
    expect(getRim(addDate([ring])).width).toBeLessThan(getRim(addDate([])).width ?? 0);
  });

  const FULL_RINGS = [40, 100, 160, 205].map((radius) =>
    createBaseLayer("text_ring", { radius, text_size: 30, display: "bd" }),
  );

  test("a face that is full of text is skipped with the cause", () => {
    expect(applyEdit(createWatchSource(FULL_RINGS), ADD_DATE)).toEqual({
      status: "skipped",
      reason: "notApplicable",
      cause: "No room without covering its text",
    });
  });

  test("a square face has room in its corners", () => {
    expect(listWidgetRims(addDate(FULL_RINGS, { shape: "S" }))).toHaveLength(1);
  });
});

describe("stacking", () => {
  const DIAL = createImageLayer("dial.png");
  const HOUR_HAND = createHandLayer("{drh}");
  const getWidgetIndex = (layers: Attributes[], script?: string): number =>
    applyEdits(createWatchSource(layers, script), ADD_DATE).definition.layers.findIndex(isWidgetLayer);

  test("a readout lies above the dial and under the hands", () => {
    expect(getWidgetIndex([DIAL, ...HAND_LAYERS])).toBe(1);
  });

  test("a readout lies under hands that a script moves", () => {
    expect(getWidgetIndex([DIAL, createHandLayer("var_s_hour")], "function on_hour(h) var_s_hour = h * 30 end")).toBe(
      1,
    );
  });

  test("a readout lies above a dial that covers a subdial hand", () => {
    expect(getWidgetIndex([createHandLayer("{drs}", { y: 100 }), DIAL, HOUR_HAND])).toBe(2);
  });

  test("a readout lies above an opaque disc that covers the hands", () => {
    expect(getWidgetIndex([HOUR_HAND, createShapeLayer({ shape: "Circle", width: 360, height: 360 })])).toBe(2);
  });

  test("a readout lies above a dial that turns", () => {
    expect(getWidgetIndex([createImageLayer("earth.jpg", { rotation: "{drh24}" }), HOUR_HAND])).toBe(1);
  });

  test("a readout stays under the hands beneath a glass and a centre cap", () => {
    const cap = createShapeLayer({ shape: "Circle", width: 20, height: 20 });
    expect(getWidgetIndex([DIAL, HOUR_HAND, cap, createImageLayer("glass.png")])).toBe(1);
  });

  test("a readout lies on top of a face without hands", () => {
    expect(getWidgetIndex([DIAL, createTextLayer("{dh}:{dmz}")])).toBe(2);
  });
});

describe("colours", () => {
  const getTextColor = (watch: WatchSource): string => getAttribute(findLayer(watch, "text", "{dd}"), "color");

  test("a dark dial gets a dark plate", () => {
    expect(getTextColor(addDate([]))).toBe(DARK_PALETTE.text);
  });

  test("a light dial gets a light plate", () => {
    expect(getTextColor(addDate([createShapeLayer({ width: 512, height: 512 })]))).toBe(LIGHT_PALETTE.text);
  });

  test("a dial image with dark print gets a light plate", () => {
    const layers = [createImageLayer("dial.jpg"), createTextLayer("Swiss", { y: -100, color: "101010" })];
    expect(getTextColor(addDate(layers))).toBe(LIGHT_PALETTE.text);
  });
});
