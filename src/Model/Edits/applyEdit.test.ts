/** Properties of the widget and display tools on generated faces. */
import fc from "fast-check";
import {
  applyEdits,
  assertNothingElseChanged,
  assertWellFormed,
  assertWidgetsAreClear,
  EDIT_REQUESTS,
  HIDE_SECONDS,
  listWidgetRims,
  REMOVE_DIM,
  requestWidget,
} from "../../../test/support/edits";
import { createHandLayer, createImageLayer, createTextLayer, createWatchSource } from "../../../test/support/faces";
import { createWorkspace, readTree, runOperation, undoOperation } from "../../../test/support/workspace";
import { detectDimState } from "../Collection/detectDimState";
import { getNumber } from "../Format/definition";
import { createBaseLayer, createShapeLayer, isSquareFace } from "../Format/layers";
import { createEditPlanner } from "../Operations/planEdit";
import { applyEdit } from "./applyEdit";
import { overlapsArea } from "./Geometry/areas";
import { measureLayers } from "./Geometry/layerGeometry";

const OPTIONS = { seed: 4, numRuns: 120 };
const ALL_REQUESTS = [...EDIT_REQUESTS, requestWidget("stopwatch")];
const SCRIPT = "var_scale = 1.1";

const coordinate = fc.oneof(
  { weight: 6, arbitrary: fc.integer({ min: -220, max: 220 }) },
  { weight: 1, arbitrary: fc.constantFrom("90*var_scale", "170*math.sin(math.rad({drm}))", "") },
);
const commonAttributes = fc.record({
  display: fc.constantFrom("bd", "bd", "b", "d", "n"),
  opacity: fc.constantFrom(100, 100, 0, "{abss}==-1 and 40 or 100", "math.min({abss},100)"),
});
const position = fc.record({ x: coordinate, y: coordinate, alignment: fc.constantFrom("cc", "cl", "br") });
const text = fc.constantFrom("{dd}", "{dh}:{dmz}:{dsz}", "{dsz}", "{blp}", 'R&D <"é">', "two\nlines", "{wtd}", "Swiss");
const rotation = fc.constantFrom("{drh}", "{drm}", "{dm}*6+{ds}/10", "360-{drss}", "{br}");
const layerContent = fc.oneof(
  fc
    .tuple(text, position)
    .map(([value, rest]) => createTextLayer(value, { ...rest, text_size: 20, font: "Serif", color_dim: "888888" })),
  rotation.map((value) => createHandLayer(value)),
  position.map((rest) => createShapeLayer({ ...rest, width: 60, height: 60, tap_action: "w_agenda" })),
  fc
    .integer({ min: 60, max: 230 })
    .map((radius) => createBaseLayer("text_ring", { radius, text_size: 18, outline: "Glow" })),
  fc.constantFrom(createImageLayer("dial.png"), createBaseLayer("Initial Text", { unknown: "'" })),
);
const layer = fc.tuple(layerContent, commonAttributes).map(([content, common]) => ({ ...content, ...common }));
const face = fc
  .tuple(fc.array(layer, { maxLength: 10, size: "max" }), fc.constantFrom("R", "S"))
  .map(([layers, shape]) => createWatchSource(layers, SCRIPT, { shape }));
const editOrder = fc.shuffledSubarray(ALL_REQUESTS);
/** A face that some of the tools have edited before. */
const editedFace = fc.tuple(face, editOrder).map(([watch, requests]) => applyEdits(watch, ...requests));

test("tools in any order give well-formed XML", () => {
  fc.assert(fc.property(editedFace, assertWellFormed), OPTIONS);
});

test("a tool changes nothing else", () => {
  fc.assert(
    fc.property(editedFace, (watch) => {
      for (const request of EDIT_REQUESTS) assertNothingElseChanged(watch, applyEdits(watch, request), request);
    }),
    OPTIONS,
  );
});

test("a second run of a tool changes nothing", () => {
  fc.assert(
    fc.property(editedFace, (watch) => {
      for (const request of ALL_REQUESTS) expect(applyEdit(applyEdits(watch, request), request).status).toBe("skipped");
    }),
    OPTIONS,
  );
});

test("widgets cover no text and no other widget, in any order", () => {
  fc.assert(fc.property(editedFace, assertWidgetsAreClear), OPTIONS);
});

test("widgets lie inside the outline", () => {
  fc.assert(
    fc.property(editedFace, (watch) => {
      for (const rim of listWidgetRims(watch)) {
        const [x = 0, y = 0, width = 0, height = 0] = ["x", "y", "width", "height"].map((name) =>
          Math.abs(getNumber(rim, name) ?? NaN),
        );
        const [right, bottom] = [x + width / 2, y + height / 2];
        const roundDistance =
          rim.attributes.get("shape") === "Circle" ? Math.hypot(x, y) + width / 2 : Math.hypot(right, bottom);
        expect(isSquareFace(watch.definition) ? Math.max(right, bottom) : roundDistance).toBeLessThan(256);
      }
    }),
    OPTIONS,
  );
});

test("the light switch and the stopwatch zones are clear of each other, in any order", () => {
  fc.assert(
    fc.property(editedFace, (watch) => {
      const zones = watch.definition.layers.filter((zone) =>
        /^(Stopwatch |Light switch)/.test(zone.attributes.get("name") ?? ""),
      );
      const areas = measureLayers(watch, zones).flatMap((extent) => extent.areas);
      expect(areas.some((area, index) => areas.slice(index + 1).some((other) => overlapsArea(area, other)))).toBe(
        false,
      );
    }),
    OPTIONS,
  );
});

test("the scan reports bright exactly when Remove dim has nothing to do", () => {
  fc.assert(
    fc.property(editedFace, (watch) => {
      expect(detectDimState(watch).dimMode === "bright").toBe(applyEdit(watch, REMOVE_DIM).status === "skipped");
    }),
    OPTIONS,
  );
});

test("Hide seconds has nothing to do where the scan reports hidden seconds", () => {
  fc.assert(
    fc.property(editedFace, (watch) => {
      fc.pre(detectDimState(watch).hideSecondsInDim);
      expect(applyEdit(watch, HIDE_SECONDS).status).toBe("skipped");
    }),
    { ...OPTIONS, numRuns: 40 },
  );
});

test("undoing tools in reverse order restores every byte", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(face, { minLength: 1, maxLength: 4 }), editOrder, async (watches, requests) => {
      const { workspace, host } = await createWorkspace(
        watches.map(({ definition, script }) => ({ definition: definition.source, script })),
      );
      const originalTree = await readTree(host);
      const results = [];
      for (const request of requests) results.unshift(await runOperation(workspace, createEditPlanner(request)));
      for (const result of results.filter(({ updated }) => updated > 0)) await undoOperation(workspace, result);
      expect(await readTree(host)).toEqual(originalTree);
    }),
    { ...OPTIONS, numRuns: 15 },
  );
});
