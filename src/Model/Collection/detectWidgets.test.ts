import {
  createHandLayer,
  createImageLayer,
  createTextLayer,
  createWatchSource,
  HAND_LAYERS,
} from "../../../test/support/faces";
import { createShapeLayer } from "../Format/layers";
import { detectWidgets } from "./detectWidgets";
import { findSimilarWidget } from "./similarWidgets";
import { WIDGET_KINDS } from "./WatchFace";

function detectKinds(layers, script = "", root = {}) {
  const evidence = detectWidgets(createWatchSource(layers, script, root));
  return WIDGET_KINDS.filter((kind) => evidence[kind]);
}

function createTapLayer(tapAction, overrides = {}) {
  return createShapeLayer({ opacity: 0, tap_action: tapAction, ...overrides });
}

describe("a text layer", () => {
  test.each([
    ["{dd}", ["date"]],
    ["{DNNN}", ["date"]],
    ["{dyy}", ["date"]],
    ["{ddw} {dd}", ["date", "dayDate"]],
    ["{ddww}", []],
    ["week {dw}", []],
    ["{dh}:{dmz}", ["digitalTime"]],
    ["{dmz}", []],
    ["({dh23}<12 and 'AM' or 'PM')..{dmz}", []],
    ["{tz1t}", []],
    ["{blp}", ["watchBattery"]],
    ["{pbl}", ["phoneBattery"]],
    ["{wtd}", ["temperature"]],
    ["{btc}", ["watchBattery"]],
    ["{wth} {wtl} {wf1dt}", []],
    ["{swm}:{sws}", ["stopwatch"]],
    ["dd bl wt", []],
  ])("with %j counts as %j", (text, kinds) => {
    expect(detectKinds([createTextLayer(text)])).toEqual(kinds);
  });
});

test.each([
  ["a date wheel", [createHandLayer("{dd}*360/31")], ["date"]],
  ["a date sprite", [createImageLayer("a.png", { type: "image_cond", cond_value: "{dn}" })], ["date"]],
  ["a greeting that shows on one date", [createTextLayer("Hi", { opacity: "{dd}==25 and 100 or 0" })], []],
  ["the hour and the minute in two layers", [createTextLayer("{dh23}"), createTextLayer("{dm}")], ["digitalTime"]],
  ["analog hands", HAND_LAYERS, []],
  ["a battery hand", [createHandLayer("{br}")], ["watchBattery"]],
  ["a battery gauge", [createShapeLayer({ shader: "Segment", u_1: "{pbl}*3.6" })], ["phoneBattery"]],
  ["a stopwatch tap zone", [createTapLayer("sw_start_stop")], ["stopwatch"]],
  ["a stopwatch action in a tap script", [createTapLayer("script:wm_action('sw_reset')")], ["stopwatch"]],
  ["a torch app", [createTapLayer("w_app:Licht`com.google.android.clockwork.flashlight")], ["light"]],
  ["another app", [createTapLayer("w_app:Maps`com.google.android.apps.maps")], []],
])("%s counts as the widget that it is", (_, layers, kinds) => {
  expect(detectKinds(layers)).toEqual(kinds);
});

describe("a layer that never shows", () => {
  test.each([{ display: "n" }, { opacity: 0 }, { opacity: "-1 " }])("does not count with %j", (overrides) => {
    expect(detectKinds([createTextLayer("{dd} {bl}", overrides)])).toEqual([]);
  });

  test("does not count for its tap action when it is switched off", () => {
    expect(detectKinds([createTapLayer("sw_reset", { display: "n" })])).toEqual([]);
  });
});

test("counts a layer that shows only in dim mode or on another page", () => {
  const layers = [
    createTextLayer("{dd}", { display: "d" }),
    createTextLayer("{bl}", { opacity: "var_page==2 and 100 or 0" }),
  ];
  expect(detectKinds(layers)).toEqual(["date", "watchBattery"]);
});

test("ignores the root's features and tags", () => {
  expect(detectKinds(HAND_LAYERS, "", { features: "Date, Stopwatch", tags: "date", description: "{dd}" })).toEqual([]);
});

describe("a layer that shows var_text", () => {
  test.each([
    ["a direct assignment", "var_text = {dd}", ["date"]],
    ["a chain of variables", "local day = {ddz}\nlabel = 'No. '..day\nvar_text = label", ["date"]],
    ["a function result", "function getLevel() return {bl} end\nvar_text = getLevel()", ["watchBattery"]],
    ["wm_tag", "function on_minute() var_text = wm_tag('{wt}') end", ["temperature"]],
    ["timer parameters", "function on_minute(h, m) var_text = h..':'..m end", ["digitalTime"]],
    ["os.date", "var_text = os.date('%d %b')", ["date"]],
    ["another variable", "var_other = {dd}\nvar_text = 'x'", []],
    ["a comment", "var_text = 'x' -- {dd}", []],
    [
      "a helper that a date also uses",
      "function pad(v) return v end\na = pad({dd})\nvar_text = pad({bl})",
      ["watchBattery"],
    ],
  ])("follows %s", (_, script, kinds) => {
    expect(detectKinds([createTextLayer("var_text")], script)).toEqual(kinds);
  });

  test("follows an assignment in a tap script", () => {
    expect(detectKinds([createTextLayer("var_text"), createTapLayer("script:var_text={dd}")])).toEqual(["date"]);
  });

  test("still counts the tags assigned to it when the script has a syntax error elsewhere", () => {
    expect(detectKinds([createTextLayer("var_text")], "var_text = {dd}\nif then")).toEqual(["date"]);
  });
});

describe("a script", () => {
  test("counts as a stopwatch when it uses a stopwatch tag", () => {
    expect(detectKinds(HAND_LAYERS, "var_lap = {swrss}")).toEqual(["stopwatch"]);
  });

  test("does not count for a stopwatch action in a comment", () => {
    expect(detectKinds(HAND_LAYERS, "-- wm_action('sw_reset')")).toEqual([]);
  });
});

describe("a white full-screen layer", () => {
  const surface = createShapeLayer({ width: 512, height: 512, opacity: "var_on and 100 or 0" });

  test("is a light when a tap toggles it over the hands", () => {
    expect(detectKinds([...HAND_LAYERS, surface, createTapLayer("script:var_on = not var_on")])).toEqual(["light"]);
  });

  test("is a light when a tap toggles it through a function", () => {
    const layers = [...HAND_LAYERS, surface, createTapLayer("script:toggle()")];
    expect(detectKinds(layers, "function toggle() var_on = not var_on end")).toEqual(["light"]);
  });

  test("is a dial colour when it lies under the hands", () => {
    expect(detectKinds([surface, ...HAND_LAYERS, createTapLayer("script:var_on = not var_on")])).toEqual([]);
  });

  test("is no light when no tap changes it", () => {
    expect(detectKinds([...HAND_LAYERS, surface, createTapLayer("script:var_page = 2")], "var_on = false")).toEqual([]);
  });
});

test("reports the data tag as evidence", () => {
  expect(detectWidgets(createWatchSource([createTextLayer("{ddz}")])).date).toBe("{ddz}");
});

test.each([
  ["dayDate", { date: "{dd}" }, "Already shows the date"],
  ["batteries", { phoneBattery: "{pbl}" }, "Already shows a battery"],
  ["stopwatch", { date: "{dd}" }, null],
])("the %s tool answers the evidence %j with %j", (tool, evidence, cause) => {
  expect(findSimilarWidget(evidence, tool)).toBe(cause);
});
