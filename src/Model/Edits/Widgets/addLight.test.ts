import { applyEdits, findLayer, listValues, requestWidget } from "../../../../test/support/edits";
import { createTextLayer, createWatchSource, HAND_LAYERS } from "../../../../test/support/faces";
import { createRealLua } from "../../../../test/support/realLua";
import { getAttribute } from "../../Format/definition";
import { createShapeLayer, getTapScript } from "../../Format/layers";
import { applyEdit } from "../applyEdit";
import { addLight } from "./addLight";

const PLAIN_FACE = createWatchSource(HAND_LAYERS);
const ADD_LIGHT = requestWidget("light");
const OFF = { opacity: -1, x: 1024 };
const ON = { opacity: 100, x: 0 };

/** The state of the surface, by real Lua, after taps on the layers with these names. */
async function tapLayers(...names: string[]) {
  const lua = await createRealLua();
  const watch = applyEdits(PLAIN_FACE, ADD_LIGHT);
  for (const name of names) lua.run(getTapScript(getAttribute(findLayer(watch, "name", name), "tap_action")) ?? "");
  const surface = findLayer(watch, "name", "Light");
  return { opacity: lua.evaluate(getAttribute(surface, "opacity")), x: lua.evaluate(getAttribute(surface, "x")) };
}

test("the surface starts hidden and off the screen, so that it takes no taps", async () => {
  expect(await tapLayers()).toEqual(OFF);
});

test("a tap on the switch turns the light on", async () => {
  expect(await tapLayers("Light switch")).toEqual(ON);
});

test.each(["Light", "Light switch"])("a second tap on %s turns it off", async (name) => {
  expect(await tapLayers("Light switch", name)).toEqual(OFF);
});

test.each(["stopwatch", "date"] as const)("the light stays above a %s that is added later", (widget) => {
  const names = listValues(applyEdits(PLAIN_FACE, ADD_LIGHT, requestWidget(widget)), "name");
  expect(names.slice(-2)).toEqual(["Light switch", "Light"]);
});

test("the light stays above a readout on a face without hands", () => {
  const watch = applyEdits(createWatchSource([createTextLayer("{dh}:{dmz}")]), ADD_LIGHT, requestWidget("date"));
  expect(listValues(watch, "name").at(-1)).toBe("Light");
});

test("the light and the stopwatch give the same face in either order", () => {
  const addStopwatch = requestWidget("stopwatch");
  expect(applyEdits(PLAIN_FACE, ADD_LIGHT, addStopwatch).definition.source).toBe(
    applyEdits(PLAIN_FACE, addStopwatch, ADD_LIGHT).definition.source,
  );
});

test("the stopwatch does not take the light for a full-screen tap area", () => {
  expect(applyEdit(applyEdits(PLAIN_FACE, ADD_LIGHT), requestWidget("stopwatch"))).toHaveProperty("note", undefined);
});

test("says where the switch is when the centre takes taps", () => {
  const watch = createWatchSource([createShapeLayer({ tap_action: "w_agenda" })]);
  expect(addLight(watch)).toMatchObject({ note: "The centre is taken, so the switch is near 9 o'clock" });
});
