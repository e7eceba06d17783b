import { createTextLayer, createWatchSource } from "../../../test/support/faces";
import { createShapeLayer } from "../Format/layers";
import type { Attributes } from "../Format/splices";
import { placeStopwatchZones } from "./tapZones";

const TAP = { tap_action: "w_agenda" };
const AT_12_O_CLOCK = { x: 0, y: -135 };

function placeZones(layers: Attributes[], script?: string) {
  return placeStopwatchZones(createWatchSource(layers, script));
}

test("a free dial gets the largest zones, at 12 and 6 o'clock", () => {
  expect(placeZones([])).toEqual({
    toggle: { ...AT_12_O_CLOCK, width: 150, height: 150 },
    reset: { x: 0, y: 135, width: 150, height: 150 },
    coversBackdrop: false,
  });
});

test("a zone gives way to a target that a script variable positions", () => {
  const zones = placeZones([createShapeLayer({ y: "-103*var_scale", ...TAP })], "var_scale = 1.3");
  expect(zones?.toggle).toMatchObject({ x: 135, y: 0 });
});

test("a zone gives way to the whole width of a text that takes taps", () => {
  const zones = placeZones([createTextLayer("{ddww}", { x: -200, y: -135, alignment: "cl", ...TAP })]);
  expect(zones?.toggle).not.toMatchObject(AT_12_O_CLOCK);
});

test("a target that is never displayed takes no room", () => {
  expect(placeZones([createShapeLayer({ ...AT_12_O_CLOCK, display: "n", ...TAP })])?.toggle).toMatchObject(
    AT_12_O_CLOCK,
  );
});

test("flat zones fit between a wide target and the rim", () => {
  expect(placeZones([createShapeLayer({ width: 512, height: 324, ...TAP })])).toMatchObject({
    toggle: { y: -200, width: 130, height: 64 },
    reset: { y: 200, width: 130, height: 64 },
  });
});

test("zones stay inside the orbit of a moving target", () => {
  const orbit = { x: "220*math.sin(math.rad({drh}))", y: "-220*math.cos(math.rad({drh}))", width: 40, height: 40 };
  const { y = NaN, height = NaN } = placeZones([createShapeLayer({ ...orbit, ...TAP })])?.toggle ?? {};
  expect(Math.abs(y) + height / 2).toBeLessThan(200);
});

test("a target that spans the dial is a backdrop", () => {
  expect(placeZones([createShapeLayer({ width: 512, height: 512, ...TAP })])?.coversBackdrop).toBe(true);
});

test("there are no zones when targets tile the dial", () => {
  expect(placeZones([-128, 128].map((x) => createShapeLayer({ x, width: 256, height: 512, ...TAP })))).toBeNull();
});
