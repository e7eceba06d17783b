import { createTextLayer, createWatchSource } from "../../../../test/support/faces";
import { createBaseLayer, createShapeLayer } from "../../Format/layers";
import type { Attributes } from "../../Format/splices";
import { overlapsArea, type Area } from "./areas";
import { measureLayers } from "./layerGeometry";

function measureLayer(layer: Attributes, script?: string): Area[] {
  const watch = createWatchSource([layer], script);
  return measureLayers(watch, watch.definition.layers).flatMap((extent) => extent.areas);
}

function coversPoint(layer: Attributes, x: number, y: number): boolean {
  return measureLayer(layer).some((area) => overlapsArea({ x, y, width: 1, height: 1 }, area));
}

function measureWidth(text: string): number {
  return measureLayer(createTextLayer(text))[0]?.width ?? NaN;
}

test("a layer extends away from its aligned edge", () => {
  const [area] = measureLayer(createShapeLayer({ x: 10, y: 20, width: 100, height: 40, alignment: "br" }));
  expect(area).toEqual({ x: -40, y: 0, width: 100, height: 40 });
});

test("a layer turns clockwise about its anchor", () => {
  const layer = createShapeLayer({ width: 10, height: 200, alignment: "bc", rotation: 90 });
  expect([coversPoint(layer, 150, 0), coversPoint(layer, 0, -150)]).toEqual([true, false]);
});

test("a negative size mirrors a layer and keeps its extent", () => {
  expect(measureLayer(createShapeLayer({ width: -80 }))[0]?.width).toBe(80);
});

test("script variables position a layer", () => {
  expect(measureLayer(createShapeLayer({ x: "-105*var_scale " }), "var_scale = 2")[0]?.x).toBe(-210);
});

test("an endless script does not stop the measurement", () => {
  expect(measureLayer(createShapeLayer({ x: "var_left or 7" }), "while true do end")[0]?.x).toBe(7);
});

test("text is as wide as its longest value", () => {
  expect(measureWidth("{ddww} {dd} {dnnnn}")).toBe(measureWidth("Wednesday 30 September"));
});

test("text that depends on the hour is as wide as its longest choice", () => {
  expect(measureWidth("{dh23}<12 and 'Good morning' or 'Hi'")).toBeGreaterThanOrEqual(measureWidth("Good morning"));
});

test("text that only the watch knows gets room for several characters", () => {
  expect(measureWidth("{tglucose}")).toBeGreaterThanOrEqual(measureWidth("13.4"));
});

test.each(["var_unassigned", "string.format(var_template, var_first_value, var_second_value)"])(
  "the text %s, whose value is unknown, gets room for eight digits",
  (text) => {
    expect(measureWidth(text)).toBe(measureWidth("12345678"));
  },
);

test("each line of a text adds to its height", () => {
  expect(coversPoint(createTextLayer("SWISS\nMADE\n1953"), 0, 55)).toBe(true);
});

test("curved text covers its arc and not the opposite side", () => {
  const layer = createTextLayer("AUTOMATIC", { type: "text_curved", radius: 150, curve_dir: "Down" });
  expect([coversPoint(layer, 60, 137), coversPoint(layer, 0, -150)]).toEqual([true, false]);
});

test("a text ring leaves its middle free", () => {
  const layer = createBaseLayer("text_ring", { radius: 200, text_size: 30, ring_type: "1-12" });
  expect([coversPoint(layer, 141, 141), coversPoint(layer, 120, 0)]).toEqual([true, false]);
});

test("text that orbits covers its whole orbit and leaves the middle free", () => {
  const layer = createTextLayer("{dm}", { x: "180*math.sin(math.rad({drm}))", y: "-180*math.cos(math.rad({drm}))" });
  const orbit = Array.from({ length: 60 }, (_, minute) => (minute * Math.PI) / 30);
  expect(orbit.every((angle) => coversPoint(layer, 180 * Math.sin(angle), 180 * Math.cos(angle)))).toBe(true);
  expect(coversPoint(layer, 100, 0)).toBe(false);
});

test("text that slides covers its track to the far end and nothing beside it", () => {
  const layer = createTextLayer("{dm}", { x: "{dm}*6-180", y: 100 });
  expect([coversPoint(layer, 190, 100), coversPoint(layer, -190, 100), coversPoint(layer, 0, 0)]).toEqual([
    true,
    true,
    false,
  ]);
});
