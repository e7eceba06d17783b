import { createHandLayer, createImageLayer, createTextLayer, createWatchSource } from "../../../test/support/faces";
import { createBaseLayer, createShapeLayer } from "../Format/layers";
import type { Attributes } from "../Format/splices";
import { createDrawList } from "./createDrawList";
import { FaceEvaluator } from "./FaceEvaluator";
import { SHOWCASE_STATE, type WatchState } from "./WatchState";

function drawLayers(layers: Attributes[], state: Partial<WatchState> = {}) {
  const watch = createWatchSource(layers);
  return createDrawList(watch.definition, new FaceEvaluator(watch, { ...SHOWCASE_STATE, ...state }));
}

function drawRingLabels(attributes: Attributes) {
  const content = drawLayers([createBaseLayer("text_ring", { radius: 100, ...attributes })]).items[0]?.content;
  if (content?.kind !== "text" || content.layout.kind !== "labels") throw new Error("The ring has no labels");
  return content.layout.labels.map(({ text, x, y }) => [text, Math.round(x) + 0, Math.round(y) + 0]);
}

test("a hand turns about its anchor", () => {
  expect(drawLayers([createHandLayer("{drs}")]).items).toMatchObject([
    { rotation: 198, content: { bounds: { x: -4, y: -200, width: 8, height: 200 } } },
  ]);
});

test.each([
  [false, [1, 2]],
  [true, [1, 3]],
])("with isDim %s, only the layers of that mode are listed", (isDim, expectedPositions) => {
  const layers = ["bd", "b", "d", "n"].map((display, index) => createShapeLayer({ display, x: index + 1 }));
  expect(drawLayers(layers, { isDim }).items.map((item) => item.x)).toEqual(expectedPositions);
});

test("text takes its dim colour in dim mode", () => {
  expect(drawLayers([createTextLayer("A", { color_dim: "112233" })], { isDim: true }).items[0]?.color).toBe("#112233");
});

test("a shadow shows in dim mode only with effects_dim", () => {
  const layers = ["", "y"].map((effects_dim) => createTextLayer("A", { shadow: "Drop", w_distance: 2, effects_dim }));
  expect(drawLayers(layers, { isDim: true }).items.map((item) => item.shadow !== undefined)).toEqual([false, true]);
});

test("a colour of digits alone is not read as a number", () => {
  expect(drawLayers([createShapeLayer({ color: "001e10" })]).items[0]?.color).toBe("#001e10");
});

test("a negative width mirrors an image", () => {
  expect(drawLayers([createImageLayer("a.png", { width: -100 })]).items).toMatchObject([{ scaleX: -1, scaleY: 1 }]);
});

test("an animation shows its first frame", () => {
  const { items } = drawLayers([createImageLayer("a.jpg`b.jpg", { type: "image_gif" })]);
  expect(items).toMatchObject([{ content: { imageName: "a.jpg" } }]);
});

test("a sprite counts its cells from 1, row by row", () => {
  const { items } = drawLayers([
    createImageLayer("a.png", { type: "image_cond", cond_grid: "4x2", cond_value: "2*3" }),
  ]);
  expect(items).toMatchObject([{ content: { crop: { x: 0.25, y: 0.5, width: 0.25, height: 0.5 } } }]);
});

test("a counting ring ends at 12 o'clock and leaves out hidden numbers", () => {
  expect(drawRingLabels({ ring_type: "1-12", show_every: 3, hide_text: "6, 9" })).toEqual([
    ["3", 100, 0],
    ["12", 0, -100],
  ]);
});

test("a range ring has its first and last number at the ends of its arc", () => {
  expect(drawRingLabels({ ring_type: "100 to 0", show_every: 100, angle_start: 90, angle_end: 180 })).toEqual([
    ["100", 100, 0],
    ["0", 0, 100],
  ]);
});

test("markers end at their radius", () => {
  const layer = createBaseLayer("markers", { radius: 200, m_width: 4, m_height: 20, m_count: 1, shape: "Square" });
  expect(drawLayers([layer]).items[0]?.content).toMatchObject({ path: "M-2 -200 L2 -200 2 -180 -2 -180 Z" });
});

test("a segment shader becomes a mask with evaluated angles", () => {
  const layer = createShapeLayer({ shader: "SegmentBetween", u_1: 10, u_2: "{drs}", u_3: 100, u_4: 20 });
  expect(drawLayers([layer]).items[0]?.mask).toEqual({
    kind: "sector",
    startAngle: 10,
    endAngle: 198,
    insideOpacity: 1,
    outsideOpacity: 0.2,
  });
});

test.each([
  ["an unknown layer type", createBaseLayer("chart", {}), "unsupported"],
  ["an unknown shader", createShapeLayer({ shader: "Radar" }), "unsupported"],
  ["an unknown shape", createShapeLayer({ shape: "Star" }), "unsupported"],
  ["a skewed layer", createShapeLayer({ skew_x: 30 }), "unsupported"],
  ["a billion markers", createBaseLayer("markers", { m_count: 1e9 }), "unsupported"],
  ["a position that is not a number", createShapeLayer({ x: "left" }), "expression"],
  ["a colour that is not one", createShapeLayer({ color: "var_unset" }), "expression"],
  ["text from Tasker", createTextLayer("{tglucose}"), "liveData"],
])("reports %s", (_, layer, expectedIssue) => {
  expect(drawLayers([layer]).issues).toEqual([expectedIssue]);
});

test("a hidden layer raises no issue", () => {
  expect(drawLayers([createBaseLayer("chart", { opacity: "var_unset and 100 or -1" })]).issues).toEqual([]);
});

test("stops early on a face that is too complex for one frame", () => {
  const { items, issues } = drawLayers(Array(1000).fill(createBaseLayer("markers", { m_count: 700 })));
  expect([items.length < 10, issues]).toEqual([true, ["unsupported"]]);
});
