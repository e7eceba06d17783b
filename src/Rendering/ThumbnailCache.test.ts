import { loadSkia } from "../../dev/node/loadSkia";
import { PROTECTED_ROOT, type FaceSpec } from "../../test/support/faces";
import { createOversizedImage, createSolidImage, readColor } from "../../test/support/images";
import { createWorkspace, runOperation } from "../../test/support/workspace";
import type { WatchFace } from "../Model/Collection/WatchFace";
import { createEditPlanner } from "../Model/Operations/planEdit";
import { planDelete } from "../Model/Organize/planDelete";
import { createTagPlanner } from "../Model/Organize/planTags";
import { listFiles } from "../Services/storageQueries";
import type { SkiaApi } from "./skiaApi";
import { ThumbnailCache } from "./ThumbnailCache";

const ADD_DATE = createEditPlanner({ name: "addWidget", widget: "date" });

let skia: SkiaApi;
beforeAll(async () => {
  skia = await loadSkia();
});

/** One face that is green when drawn and has a blue stored preview. */
async function createCache(spec: FaceSpec = {}) {
  const face = { root: { bg_color: "00ff00" }, preview: createSolidImage(skia, "#0000ff"), ...spec };
  const { workspace, host } = await createWorkspace([face]);
  const cache = new ThumbnailCache(skia, workspace);
  const getPath = () => cache.store.getState()["u1.xml"]?.path ?? "";
  return {
    workspace,
    host,
    getPath,
    update: () => cache.update(workspace.index.getFace("u1.xml") as WatchFace),
    getColor: async () => readColor(skia, await workspace.cache.read(getPath()), 0.02, 0.02),
    countFiles: async () => (await listFiles(workspace.cache, `thumbnails/${workspace.directoryKey}`)).length,
  };
}

test.each<[string, () => FaceSpec, string]>([
  ["an unedited face shows its stored preview", () => ({}), "#00f"],
  ["a protected face shows its stored preview", () => ({ root: PROTECTED_ROOT }), "#00f"],
  ["an unreadable face shows its stored preview", () => ({ definition: "<Watch" }), "#00f"],
  ["a face without a stored preview is drawn", () => ({ preview: null }), "#0f0"],
  ["a face with a damaged stored preview is drawn", () => ({ preview: "not an image" }), "#0f0"],
  ["a face with an oversized stored preview is drawn", () => ({ preview: createOversizedImage(skia) }), "#0f0"],
])("%s", async (_, createSpec, expectedColor) => {
  const { update, getColor } = await createCache(createSpec());
  await update();
  expect(await getColor()).toBe(expectedColor);
});

test("adding a widget replaces the stored preview with a drawing", async () => {
  const { workspace, update, getColor, countFiles } = await createCache();
  await update();
  await runOperation(workspace, ADD_DATE);
  await update();
  expect([await getColor(), await countFiles()]).toEqual(["#0f0", 1]);
});

test("a tag edit costs one read of the definition", async () => {
  const { workspace, host, update } = await createCache();
  await update();
  await runOperation(workspace, createTagPlanner({ addedTags: ["blue"], removedTags: [] }));
  const read = jest.spyOn(host, "read");
  await update();
  expect(read.mock.calls).toEqual([["watches/u1.xml"]]);
});

test("a failed update keeps the old thumbnail", async () => {
  const { workspace, host, update, getColor } = await createCache();
  await update();
  await runOperation(workspace, ADD_DATE);
  jest.spyOn(host, "read").mockRejectedValue(new Error("no access"));
  await expect(update()).rejects.toThrow("no access");
  expect(await getColor()).toBe("#00f");
});

test("a thumbnail that Android cleared is made again", async () => {
  const { workspace, update, getPath, getColor } = await createCache();
  await update();
  await workspace.cache.delete(getPath());
  await update();
  expect(await getColor()).toBe("#00f");
});

test("after a restart, a thumbnail is found without reading the host directory", async () => {
  const { workspace, host, update } = await createCache();
  await update();
  const read = jest.spyOn(host, "read");
  const isCurrent = await new ThumbnailCache(skia, workspace).isCurrent(workspace.index.getFaces()[0] as WatchFace);
  expect([isCurrent, read.mock.calls]).toEqual([true, []]);
});

test("a restart removes the thumbnails of deleted faces", async () => {
  const { workspace, update, countFiles } = await createCache();
  await update();
  await runOperation(workspace, planDelete);
  await new ThumbnailCache(skia, workspace).load();
  expect(await countFiles()).toBe(0);
});
