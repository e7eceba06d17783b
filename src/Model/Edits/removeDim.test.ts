import { applyEdits, listValues, REMOVE_DIM, requestWidget } from "../../../test/support/edits";
import { createHandLayer, createTextLayer, createWatchSource } from "../../../test/support/faces";
import { createRealLua, type RealLua } from "../../../test/support/realLua";
import { detectDimState } from "../Collection/detectDimState";
import type { Attributes } from "../Format/splices";
import { removeDim } from "./removeDim";

function editText(overrides: Attributes, name: string): string | undefined {
  return listValues(applyEdits(createWatchSource([createTextLayer("Diver", overrides)]), REMOVE_DIM), name)[0];
}

const BRIGHT_HAND = createHandLayer("{drs}", { display: "b" });

test.each([
  ["b", "bd"],
  ["bd", "bd"],
  ["d", "n"],
  ["n", "n"],
])('turns display="%s" into "%s"', (display, expected) => {
  expect(editText({ display }, "display")).toBe(expected);
});

test("gives text its bright colour in dim", () => {
  expect(editText({ color: "ff8800", color_dim: "444444" }, "color_dim")).toBe("ff8800");
});

test("keeps an outline in dim", () => {
  expect(editText({ outline: "Glow" }, "effects_dim")).toBe("y");
});

test("leaves a layer that is never displayed alone", () => {
  expect(editText({ display: "n", color_dim: "444444" }, "color_dim")).toBe("444444");
});

test("leaves a tap script alone", () => {
  const action = "script:var_woken={abright}";
  expect(editText({ display: "b", tap_action: action }, "tap_action")).toBe(action);
});

test("leaves a plain text that shows the wake time alone", () => {
  expect(editText({ display: "b", text: "Awake: {abss} ms" }, "text")).toBe("Awake: {abss} ms");
});

test("leaves the light off in dim", () => {
  const watch = applyEdits(createWatchSource([createTextLayer("Diver")]), requestWidget("light"));
  expect(removeDim(watch)).toMatchObject({ status: "skipped", reason: "notApplicable" });
});

describe("dim tests in expressions", () => {
  let lua: RealLua;
  beforeAll(async () => {
    lua = await createRealLua();
  });

  function evaluate(expression: string, wakeTimeMs: number): unknown {
    lua.run(`is_bright = ${wakeTimeMs >= 0}`);
    return lua.evaluate(expression, { abss: wakeTimeMs, abright: wakeTimeMs >= 0 });
  }

  const expressions = [
    "{abss} ==-1 and 20 or 100",
    "{ABSS}~=-1 and 100 or 20",
    "({abss}<0) and 20 or 100",
    "{abss}>0 and 100 or 20",
    "-1=={abss} and 20 or 100",
    "{abss}<0.5 and 20 or 100",
    "{abright} and 100 or 20",
    "'{abright}'=='true' and 100 or 20",
    "is_bright and 100 or 20",
    "math.min({abss}/5,100)",
  ];

  test.each(expressions)("%s has its bright value in dim", (opacity) => {
    expect(evaluate(editText({ opacity }, "opacity") ?? "", -1)).toBe(100);
  });

  test.each(expressions)("%s is unchanged in bright mode, while waking too", (opacity) => {
    const converted = editText({ opacity }, "opacity") ?? "";
    for (const wakeTimeMs of [0, 200, 90_000])
      expect(evaluate(converted, wakeTimeMs)).toBe(evaluate(opacity, wakeTimeMs));
  });

  test.each(expressions)("%s is converted only once", (opacity) => {
    const watch = applyEdits(createWatchSource([createTextLayer("Diver", { opacity })]), REMOVE_DIM);
    expect(removeDim(watch).status).toBe("skipped");
  });

  test("the dim colour follows a colour that tests for dim", () => {
    const dimColor = editText({ color: "{abss}==-1 and '333333' or 'ff0000'" }, "color_dim");
    expect(evaluate(dimColor ?? "", -1)).toBe("ff0000");
  });
});

describe("scripts", () => {
  const DIMMING_SCRIPT = "function on_display_not_bright() var_alpha = 40 end";

  test("says so when the script also dims the face", () => {
    expect(removeDim(createWatchSource([BRIGHT_HAND], DIMMING_SCRIPT))).toMatchObject({
      status: "changed",
      note: "Its script may still dim parts of it",
    });
  });

  test("ignores dim logic in a comment", () => {
    expect(removeDim(createWatchSource([BRIGHT_HAND], `--[[ ${DIMMING_SCRIPT} ]]`))).toHaveProperty("note", undefined);
  });

  test("names the script as the cause when nothing else dims", () => {
    const watch = createWatchSource([createTextLayer("Diver")], DIMMING_SCRIPT);
    expect(removeDim(watch)).toMatchObject({ status: "skipped", cause: "Only its script dims it" });
  });
});

test("the dim mode is normal before the edit and bright after it", () => {
  const watch = createWatchSource([BRIGHT_HAND]);
  expect([watch, applyEdits(watch, REMOVE_DIM)].map((face) => detectDimState(face).dimMode)).toEqual([
    "normal",
    "bright",
  ]);
});
