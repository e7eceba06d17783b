import { createHandLayer, createTextLayer, createWatchSource, HAND_LAYERS } from "../../../test/support/faces";
import { getAttribute, getNumber, parseDefinition } from "../Format/definition";
import { createShapeLayer } from "../Format/layers";
import { applyEdit } from "./applyEdit";

const STOPWATCH = { name: "addWidget", widget: "stopwatch" };

function addStopwatch(layers, script = "") {
  return applyEdit(createWatchSource(layers, script), STOPWATCH);
}

/** The names of the attributes of `layer` that follow the stopwatch, on a face that also has ordinary hands. */
function findConvertedAttributes(layer, script = "") {
  const [editedLayer] = parseDefinition(addStopwatch([layer, ...HAND_LAYERS], script).source).layers;
  return [...editedLayer.attributes].filter(([, value]) => value.includes("{swsst}")).map(([name]) => name);
}

function findZones(layers) {
  return parseDefinition(addStopwatch(layers).source).layers.filter((layer) =>
    getAttribute(layer, "tap_action").startsWith("sw_"),
  );
}

test.each([
  ["a dim copy of a hand", createHandLayer("{drm}", { display: "d" }), ["rotation"]],
  ["a subdial second hand", createHandLayer("{drss}", { y: 120 }), ["rotation"]],
  ["a hand built from counters", createHandLayer("({dm}*6)"), ["rotation"]],
  ["a second hand that saves battery", createHandLayer("{bl}>15 and {drss} or {drs}"), ["rotation"]],
  ["a hand's shadow angle", createHandLayer("{drh}", { w_angle: "135-{drh}" }), ["rotation", "w_angle"]],
  ["a dot that rides on a hand", createShapeLayer({ x: "90*math.sin({drm})", y: "-90*math.cos({drm})" }), ["x", "y"]],
  ["an orbiting number, but not its text", createTextLayer("{dm}", { rotation: "{drm}" }), ["rotation"]],
])("converts %s", (_, layer, attributes) => {
  expect(findConvertedAttributes(layer)).toEqual(attributes);
});

test.each([
  ["a time-zone hand", createHandLayer("{tz1rh}")],
  ["a UTC hand that the minutes smooth", createHandLayer("{dhutc24}*15+{dm}/4")],
  ["a battery hand", createHandLayer("{br}")],
  ["a compass hand", createHandLayer("{scr}")],
  ["a weekday hand that the hours smooth", createHandLayer("{ddw0}*51.4+{dh23}*2.1")],
  ["digital time", createTextLayer("{dh}:{dmz}:{dsz}")],
  ["a burn-in shift", createTextLayer("Text", { x: "{dm}%2" })],
  ["a switched-off hand", createHandLayer("{drs}", { display: "n" })],
])("leaves %s as it is", (_, layer) => {
  expect(findConvertedAttributes(layer)).toEqual([]);
});

test.each([
  ["only digital time", [createTextLayer("{dh}:{dmz}")]],
  ["only a battery hand", [createHandLayer("{br}")]],
  ["only invisible hands", [createHandLayer("{drm}", { opacity: 0 })]],
])("skips a face with %s as having no hands", (_, layers) => {
  expect(addStopwatch(layers)).toEqual({ status: "skipped", reason: "notApplicable", cause: "Has no hands" });
});

test.each([
  ["a clock tag", "var_ms_angle", "function on_millisecond() var_ms_angle = {drss} end"],
  ["a timer parameter", "var_s_angle", "function on_second(h, m, s) var_s_angle = s * 6 end"],
  [
    "a counter in a timer's helper",
    "var_s_angle",
    "function step() var_s_angle = var_s_angle + 6 end\nfunction on_second() step() end",
  ],
  ["a tween", "tweens.hand", "function on_second() wm_schedule { action='tween', tween='hand', to={drs} } end"],
  ["a function that reads the clock", "getAngle()", "function getAngle() return {drs} end"],
  ["a script that does not parse", "var_angle", "var_angle = = 1"],
])("skips the whole face when %s drives one hand", (_, rotation, script) => {
  expect(addStopwatch([...HAND_LAYERS, createHandLayer(rotation)], script)).toMatchObject({
    reason: "notApplicable",
    cause: "A script moves its hands",
  });
});

test.each([
  ["a constant", "{drm}+var_offset", "var_offset = 180"],
  ["a pure function", "ease({drm})", "function ease(angle) return angle end"],
])("converts a hand that only uses %s from the script", (_, rotation, script) => {
  expect(findConvertedAttributes(createHandLayer(rotation), script)).toEqual(["rotation"]);
});

test("is not stopped by a bezel that a tap turns", () => {
  const bezel = createHandLayer("var_bezel", { tap_action: "script:var_bezel = var_bezel + 6" });
  expect(addStopwatch([bezel, ...HAND_LAYERS], "var_bezel = 0").status).toBe("changed");
});

test("skips the whole face when one hand cannot be converted", () => {
  expect(addStopwatch([...HAND_LAYERS, createHandLayer("{drs}+{depoch}%2")]).status).toBe("skipped");
});

test("skips its own result as having a stopwatch", () => {
  const definition = parseDefinition(addStopwatch(HAND_LAYERS).source);
  expect(applyEdit({ definition, script: "" }, STOPWATCH)).toMatchObject({ reason: "hasSimilar" });
});

test("adds invisible start and reset zones", () => {
  const zones = findZones(HAND_LAYERS).map((zone) => [getAttribute(zone, "tap_action"), getNumber(zone, "opacity")]);
  expect(zones).toEqual([
    ["sw_start_stop", 0],
    ["sw_reset", 0],
  ]);
});

test("keeps its zones clear of the face's own tap zone", () => {
  const ownZone = createShapeLayer({ width: 120, height: 512, tap_action: "w_agenda" });
  for (const zone of findZones([ownZone, ...HAND_LAYERS])) {
    expect(Math.abs(getNumber(zone, "x")) - getNumber(zone, "width") / 2).toBeGreaterThanOrEqual(60);
  }
});
