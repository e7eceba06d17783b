import fc from "fast-check";
import { createTextLayer, createWatchSource } from "../../../test/support/faces";
import { getClockTags } from "../../../test/support/realLua";
import type { XmlElement } from "../Format/definition";
import { FaceEvaluator } from "./FaceEvaluator";
import { getTagValue } from "./tagValues";
import { SHOWCASE_STATE, type WatchState } from "./WatchState";

function createEvaluator(source: string, script = "", state: Partial<WatchState> = {}) {
  const watch = createWatchSource([createTextLayer(source)], script);
  const evaluator = new FaceEvaluator(watch, { ...SHOWCASE_STATE, ...state });
  const layer = watch.definition.layers[0] as XmlElement;
  return {
    evaluator,
    getText: () => evaluator.getText(layer, "text"),
    getNumber: () => evaluator.getNumber(layer, "text"),
  };
}

describe("text", () => {
  test.each([
    ["{dh}:{dmz}", "10:09"],
    ["{DMZ}", "09"],
    ["{ddw} {dnnn} {dd}", "Sun Jan 10"],
    ["{ddw}", "Sun"],
    ["{blp}", "82%"],
    ["'{dd}-{dn}-{dyy}'", "10-1-2027"],
    ["string.upper('{ddww}')", "SUNDAY"],
    ['"TIME FLIES"', '"TIME FLIES"'],
    ["Semi-Automatic (II)", "Semi-Automatic (II)"],
    ["var_unset", ""],
  ])("%s shows %s", (source, expected) => {
    const { evaluator, getText } = createEvaluator(source);
    expect([getText(), evaluator.issues]).toEqual([expected, []]);
  });
});

describe("numbers", () => {
  test.each([
    ["360-{drh}", 55.5],
    ["{ds}.{dssz}*2", 66],
    ["outQuad(5,10,100,10)", 85],
    ["outElastic(500,-6,6,500)", 0],
    ["var_unset and 100", 0],
    ["", null],
    ["1/0", null],
  ])("%s is %s", (source, expected) => {
    expect(createEvaluator(source).getNumber()).toBe(expected);
  });

  test("the dim tags follow the state", () => {
    expect(createEvaluator("{abright} and 1 or {abss}", "", { isDim: true }).getNumber()).toBe(-1);
  });

  test("the stopwatch tags follow the state", () => {
    expect(createEvaluator("{swm}*1000+{swrs}", "", { stopwatchMs: 125_000 }).getNumber()).toBe(2030);
  });
});

test("the clock tags match those that the edits are tested with", () => {
  const property = fc.property(fc.integer({ min: 0, max: 86_399_999 }), (timeMs) => {
    const state = { ...SHOWCASE_STATE, time: new Date(2027, 0, 10, 0, 0, 0, timeMs).getTime() };
    for (const [tag, expected] of Object.entries(getClockTags(timeMs))) {
      if (typeof expected === "number") expect(getTagValue(tag, state)).toBeCloseTo(expected, 9);
      else expect(getTagValue(tag, state)).toBe(expected);
    }
  });
  fc.assert(property, { seed: 6, numRuns: 30 });
});

describe("scripts", () => {
  test("a script reads data tags as values", () => {
    expect(createEvaluator("var_day", "var_day = {ddw} .. '{dd}'").getText()).toBe("Sun10");
  });

  test("a script that replaces a library function affects no other face", () => {
    createEvaluator("math.sin(0)", "math.sin = function() return 7 end").getNumber();
    expect(createEvaluator("math.sin(0)").getNumber()).toBe(0);
  });

  test("on_second runs once for each new second", () => {
    const { evaluator, getNumber } = createEvaluator("var_n", "var_n = 0 function on_second() var_n = var_n + 1 end");
    getNumber();
    for (const offsetMs of [400, 800, 1200]) {
      evaluator.setState({ ...SHOWCASE_STATE, time: SHOWCASE_STATE.time + offsetMs });
    }
    expect(getNumber()).toBe(2);
  });

  test("on_display_not_bright runs in dim mode", () => {
    const script = "var_level = 100 function on_display_not_bright() var_level = 40 end";
    expect(createEvaluator("var_level", script, { isDim: true }).getNumber()).toBe(40);
  });

  test("a scheduled tween is at its end value", () => {
    const script = "wm_schedule { {action='sleep', sleep=1}, {action='tween', tween='x', from=0, to=90} }";
    expect(createEvaluator("tweens.x", script).getNumber()).toBe(90);
  });
});

describe("issues", () => {
  test.each([
    ["an endless script", "var_x", "while true do end", "script"],
    ["an endless callback", "var_x", "function on_millisecond() repeat until false end", "script"],
    ["a script that does not compile", "var_x", "if then", "script"],
    ["an endless attribute", "(function() while true do end end)()", "", "expression"],
    ["a failing attribute", "var_unset+1", "", "expression"],
    ["an unimplemented function", "os.date('%H')", "", "expression"],
    ["an unknown host function", "wm_future({dd})", "", "expression"],
    ["a Tasker variable", "{tGlucose}", "", "liveData"],
  ])("reports %s", (_, source, script, expected) => {
    const { evaluator, getText } = createEvaluator(source, script);
    getText();
    expect(evaluator.issues).toEqual([expected]);
  });

  test("attributes still evaluate after an endless script", () => {
    expect(createEvaluator("{drs}+2", "while true do end").getNumber()).toBe(200);
  });
});
