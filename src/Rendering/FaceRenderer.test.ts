import { loadSkia } from "../../dev/node/loadSkia";
import { readWidgetFont } from "../../dev/node/nodeRuntime";
import {
  createDefinitionSource,
  createImageLayer,
  createTextLayer,
  PROTECTED_ROOT,
  toBytes,
  type FaceSpec,
} from "../../test/support/faces";
import { createOversizedImage, createSolidImage, readColor } from "../../test/support/images";
import { createShapeLayer } from "../Model/Format/layers";
import { SHOWCASE_STATE } from "../Model/Preview/WatchState";
import { FaceRenderer, type FrameReport } from "./FaceRenderer";
import { encodeDrawing, type SkiaApi } from "./skiaApi";

const SIZE = 128;
const FULL_SIZE = { width: 512, height: 512 };

let skia: SkiaApi;
let defaultFont: Uint8Array;
beforeAll(async () => {
  [skia, defaultFont] = await Promise.all([loadSkia(), readWidgetFont()]);
});

/** The face has a blue stored preview. `getColor` takes face coordinates. */
function drawFace(spec: FaceSpec, isDim = false) {
  const parts = {
    definition: toBytes(createDefinitionSource(spec)),
    script: toBytes(spec.script ?? ""),
    preview: createSolidImage(skia, "#0000ff"),
  };
  const resources = new Map(Object.entries(spec.resources ?? {}).map(([path, content]) => [path, toBytes(content)]));
  const renderer = new FaceRenderer(skia, { parts, resources }, defaultFont);
  let report: FrameReport | undefined;
  const picture = encodeDrawing(skia, { width: SIZE, height: SIZE, format: "png" }, (canvas) => {
    report = renderer.draw(canvas, SIZE, { ...SHOWCASE_STATE, isDim });
  });
  renderer.dispose();
  return { report, getColor: (x = 0, y = 0) => readColor(skia, picture, 0.5 + x / 512, 0.5 + y / 512) };
}

describe("live drawing", () => {
  test("a face without issues is drawn live and reported as exact", () => {
    const { report, getColor } = drawFace({ layers: [], root: { bg_color: "00ff00" } });
    expect([report, getColor()]).toEqual([{ source: "live", issues: [] }, "#0f0"]);
  });

  test("rotation is clockwise from 12 o'clock", () => {
    const { getColor } = drawFace({ layers: [createShapeLayer({ alignment: "bc", height: 200, rotation: 90 })] });
    expect([getColor(150, 0), getColor(-150, 0)]).toEqual(["#fff", "#000"]);
  });

  test("an image is tinted and faded", () => {
    const layers = [createImageLayer("a.png", { color: "ff00ff", opacity: 40 })];
    const resources = { "images/a.png": createSolidImage(skia, "#ffff00") };
    expect(drawFace({ layers, resources }).getColor()).toBe("#600");
  });

  test("a segment that ends before it starts passes through 12 o'clock", () => {
    const layers = [createShapeLayer({ ...FULL_SIZE, shader: "SegmentBetween", u_1: 300, u_2: 60, u_3: 100, u_4: 20 })];
    const { getColor } = drawFace({ layers });
    expect([getColor(0, -200), getColor(0, 200)]).toEqual(["#fff", "#333"]);
  });

  test("a progress bar at 90 degrees fills from the left", () => {
    const progress = { shader: "ProgressBetween", u_1: 0, u_2: 30, u_3: 90, u_4: 100, u_5: 0 };
    const { getColor } = drawFace({ layers: [createShapeLayer({ ...FULL_SIZE, ...progress })] });
    expect([getColor(-200, 0), getColor(0, 0)]).toEqual(["#fff", "#000"]);
  });

  test("a linear gradient at 0 degrees runs downward", () => {
    const gradient = { shader: "GradientLinear", u_1: "ff0000", u_2: "00ff00", u_3: 0, u_4: 50 };
    const { getColor } = drawFace({ layers: [createShapeLayer({ ...FULL_SIZE, ...gradient })] });
    expect([getColor(0, -200), getColor(0, 200)]).toEqual(["#f00", "#0f0"]);
  });

  test("the HSV shader turns the hue by a percentage of the circle", () => {
    const layers = [createShapeLayer({ color: "ff0000", shader: "HSV", u_1: 50, u_2: 0, u_3: 0 })];
    expect(drawFace({ layers }).getColor()).toBe("#0ff");
  });

  test("a shadow falls the same way when its layer turns", () => {
    const shadow = { shadow: "Drop", w_color: "ff0000", w_distance: 100, w_angle: 90, w_opacity: 100 };
    expect(drawFace({ layers: [createShapeLayer({ rotation: 180, ...shadow })] }).getColor(100, 0)).toBe("#f00");
  });

  test("an outline surrounds its shape", () => {
    const layers = [createShapeLayer({ outline: "Outline", o_color: "ff0000", o_size: 20, o_opacity: 100 })];
    expect(drawFace({ layers }).getColor(60, 0)).toBe("#f00");
  });

  test("a capital letter is centred and about text_size high", () => {
    const { getColor } = drawFace({ layers: [createTextLayer("I", { text_size: 400 })] });
    expect([-200, -184, 184, 200].map((y) => getColor(0, y))).toEqual(["#000", "#fff", "#fff", "#000"]);
  });
});

describe("approximate faces", () => {
  test.each<[string, () => FaceSpec, string]>([
    ["an endless script", () => ({ layers: [createTextLayer("var_x")], script: "while true do end" }), "script"],
    ["a protected face", () => ({ root: PROTECTED_ROOT }), "protected"],
    ["a missing font", () => ({ layers: [createTextLayer("A", { font: "Lost" })] }), "font"],
    ["a missing image", () => ({ layers: [createImageLayer("a.png")] }), "image"],
    [
      "an oversized image",
      () => ({ layers: [createImageLayer("a.png")], resources: { "images/a.png": createOversizedImage(skia) } }),
      "image",
    ],
  ])("%s shows the stored preview and says why", (_, createSpec, issue) => {
    const { report, getColor } = drawFace(createSpec());
    expect([report, getColor()]).toEqual([{ source: "stored", issues: [issue] }, "#00f"]);
  });

  test("only the added widgets are drawn on the stored preview", () => {
    const layers = [
      createTextLayer("{tglucose}"),
      createShapeLayer({ x: -150 }),
      createShapeLayer({ x: 150, name: "Watchroll: Date" }),
    ];
    const { getColor } = drawFace({ layers });
    expect([getColor(-150, 0), getColor(150, 0)]).toEqual(["#00f", "#fff"]);
  });

  test("the bright stored preview never stands in for dim mode", () => {
    const { report } = drawFace({ layers: [createTextLayer("{tglucose}")] }, true);
    expect(report).toEqual({ source: "live", issues: ["liveData"] });
  });
});
