import { applyEdits, HIDE_SECONDS, listValues, REMOVE_DIM, requestWidget } from "../../../test/support/edits";
import { createHandLayer, createTextLayer, createWatchSource, HAND_LAYERS } from "../../../test/support/faces";
import { createRealLua, getClockTags, substituteTags } from "../../../test/support/realLua";
import { detectDimState } from "../Collection/detectDimState";
import { createShapeLayer } from "../Format/layers";
import type { Attributes } from "../Format/splices";
import { hideSeconds } from "./hideSeconds";

const TAGS = getClockTags(Date.UTC(1970, 0, 1, 15, 4, 37));

function editDisplays(layers: Attributes[], script?: string): string[] {
  return listValues(applyEdits(createWatchSource(layers, script), HIDE_SECONDS), "display");
}

function createOrbitingDot(angle: string, overrides: Attributes = {}): Attributes {
  const position = { x: `200*math.sin(math.rad(${angle}))`, y: `-200*math.cos(math.rad(${angle}))` };
  return createShapeLayer({ ...position, width: 20, height: 20, ...overrides });
}

function getDimText(text: string, script?: string): string {
  return listValues(applyEdits(createWatchSource([createTextLayer(text)], script), HIDE_SECONDS), "text")[1] ?? "";
}

describe("hands", () => {
  test.each([
    "{drs}",
    "360-{DRSS}",
    "{ds}*6",
    "{drms}",
    "180+{drs}+outElastic({dss},-6,6,500)",
    "({dm}*60+{ds})*6",
    "{dm}%2==0 and {drss}/3 or -{drss}/3",
    "{depoch}%60*6",
    "{bl}>15 and {drss} or {drs}",
  ])("hides the second hand %s", (rotation) => {
    expect(editDisplays([createHandLayer(rotation)])).toEqual(["b"]);
  });

  test.each([
    "{drm}",
    "{dm}*6+{ds}/10",
    "{drm}+{drss}/60",
    "{drm}+({ds}==59 and {dss}*6/1000 or 0)",
    "{dh}*30+{dm}/2+{ds}/120",
    "{dtp}*720",
    "{tz1rm}+{ds}/10",
    "{swrss}",
  ])("keeps the hand %s", (rotation) => {
    expect(editDisplays([createHandLayer(rotation)])).toEqual(["bd"]);
  });

  test("hides the second hand's shadow", () => {
    expect(editDisplays([createHandLayer("{drs}", { x: 4, y: 4, opacity: 50 })])).toEqual(["b"]);
  });

  test("switches off a dim copy of the second hand", () => {
    expect(editDisplays([createHandLayer("{drs}", { display: "d" })])).toEqual(["n"]);
  });

  test("hides a dot that travels with the second hand", () => {
    expect(editDisplays([createOrbitingDot("{drss}")])).toEqual(["b"]);
  });

  test("keeps a dot that seconds only move smoothly", () => {
    expect(editDisplays([createOrbitingDot("{dm}*6+{ds}/10")])).toEqual(["bd"]);
  });

  test("keeps an hour marker that spins", () => {
    expect(editDisplays([createOrbitingDot("{drh}", { rotation: "{drss}*2" })])).toEqual(["bd"]);
  });

  test("hides a second hand that shifts against burn-in", () => {
    expect(editDisplays([createHandLayer("{drs}", { x: "{dm}%3" })])).toEqual(["b"]);
  });

  test("hides a seconds arc", () => {
    expect(editDisplays([createShapeLayer({ shader: "SegmentBetween", u_1: 0, u_2: "{drss}" })])).toEqual(["b"]);
  });

  test("tells the hands of a script apart", () => {
    const script = "function on_second(h, m, s) var_s_minute = m * 6 + s / 10 var_s_second = s * 6 end";
    const hands = [createHandLayer("var_s_minute"), createHandLayer("var_s_second")];
    expect(editDisplays(hands, script)).toEqual(["bd", "b"]);
  });

  test("tells the hands apart after the stopwatch edit", () => {
    const watch = createWatchSource([
      createHandLayer("{dm}*6+{ds}/10"),
      createHandLayer("{drs}"),
      createOrbitingDot("{drs}"),
    ]);
    const displays = listValues(applyEdits(watch, requestWidget("stopwatch"), HIDE_SECONDS), "display");
    expect(displays.slice(0, 3)).toEqual(["bd", "b", "b"]);
  });
});

describe("digital seconds", () => {
  test.each([":{dsz}", "{ds}.{dssz}", "string.format('%02d',{ds})"])("hides the layer %s", (text) => {
    expect(editDisplays([createTextLayer(text)])).toEqual(["b"]);
  });

  test.each(["{dh}:{dmz}", "{ds}%2==0 and ':' or ''", "{dh} ..({dss}<500 and ':' or ' ')..'{dmz}'"])(
    "keeps the layer %s",
    (text) => {
      expect(editDisplays([createTextLayer(text)])).toEqual(["bd"]);
    },
  );

  test("keeps hours and minutes that ride on the second hand", () => {
    expect(editDisplays([createTextLayer("{dh}:{dmz}", { rotation: "{drs}" })])).toEqual(["bd"]);
  });

  test("splits a time with seconds into a bright and a dim layer", () => {
    expect(editDisplays([createTextLayer("{dh}:{dmz}:{dsz}"), ...HAND_LAYERS.slice(0, 1)])).toEqual(["b", "d", "bd"]);
  });

  test.each([
    ["{dh}:{dmz}:{dsz}", "3:04"],
    ["{dh}:{dmz}:{dsz}.{dssz} {da}", "3:04 PM"],
    ["{dh23}h {dm}m {ds}s", "15h 4m"],
  ])("shows %s as %s in dim", (text, expected) => {
    expect(substituteTags(getDimText(text), TAGS)).toBe(expected);
  });

  test.each([
    ["{dh} ..':'..'{dmz}'..':'..{ds}", "3:04"],
    ["{dh23}>11 and '{dh}:{dmz}:{dsz} pm' or '{dh}:{dmz}:{dsz} am'", "3:04 pm"],
    ["string.format('%02d:%02d:%02d',{dh23},{dm},{ds})", "15:04"],
    ["string.format('%d:%02d:%02d %s',{dh},{dm},{ds},'{da}')", "3:04 PM"],
  ])("real Lua shows %s as %s in dim", async (text, expected) => {
    expect((await createRealLua()).evaluate(getDimText(text), TAGS)).toBe(expected);
  });

  test("real Lua shows a time that the script writes without its seconds in dim", async () => {
    const script = "function on_second(h, m, s) var_s_time = string.format('%d:%02d:%02d', h, m, s) end";
    const lua = await createRealLua();
    lua.run(`${script} on_second(15, 4, 37)`);
    expect(lua.evaluate(getDimText("var_s_time", script))).toBe("15:04");
  });

  test("rewrites a dim-only time without adding a layer", () => {
    const watch = createWatchSource([createTextLayer("{dh}:{dmz}:{dsz}", { display: "d" })]);
    expect(listValues(applyEdits(watch, HIDE_SECONDS), "text")).toEqual(["{dh}:{dmz}"]);
  });

  test("reports seconds that cannot be split from the time", () => {
    expect(hideSeconds(createWatchSource([createTextLayer("{dh}*3600+{dm}*60+{ds}")]))).toMatchObject({
      status: "skipped",
      cause: "Its digital seconds can't be split from the rest of the text",
    });
  });
});

describe("with Remove dim, the later tool wins", () => {
  const watch = createWatchSource([
    createTextLayer("{dh}:{dmz}:{dsz}"),
    createHandLayer("{drs}"),
    createTextLayer("Diver", { display: "b" }),
  ]);

  test("Hide seconds last leaves everything bright but the seconds", () => {
    expect(listValues(applyEdits(watch, REMOVE_DIM, HIDE_SECONDS), "display")).toEqual(["b", "d", "b", "bd"]);
  });

  test("Remove dim last shows the seconds again", () => {
    expect(listValues(applyEdits(watch, HIDE_SECONDS, REMOVE_DIM), "display")).toEqual(["bd", "n", "bd", "bd"]);
  });

  test("the scan reports the later tool's state", () => {
    expect(detectDimState(applyEdits(watch, REMOVE_DIM, HIDE_SECONDS)).hideSecondsInDim).toBe(true);
    expect(detectDimState(applyEdits(watch, HIDE_SECONDS, REMOVE_DIM))).toEqual({
      dimMode: "bright",
      hideSecondsInDim: false,
    });
  });
});

test("skips a face without seconds", () => {
  expect(hideSeconds(createWatchSource(HAND_LAYERS.slice(0, 2)))).toMatchObject({
    status: "skipped",
    reason: "notApplicable",
  });
});
