import { createImageLayer, PROTECTED_ROOT, toBytes, writeInstalledFace } from "../../../test/support/faces";
import { describeFaultSweep } from "../../../test/support/faultSweep";
import { hideFiles } from "../../../test/support/hideFiles";
import { createImageFace, listFileNames, TRUNCATED_DEFINITION } from "../../../test/support/imageFaces";
import { createWorkspace, readTree, runOperation, undoOperation } from "../../../test/support/workspace";
import type { FileStorage } from "../../Services/FileStorage";
import { StorageError } from "../../Services/StorageError";
import { executePlan } from "../Operations/executePlan";
import { planOperation } from "../Operations/planOperation";
import { planUnusedImages } from "./planUnusedImages";

const FACE_WITH_ORPHAN = createImageFace({ ".img1.png": "used" }, { resources: { "images/orphan.png": "orphan" } });

test("deletes an image that no face uses, whatever is selected", async () => {
  const { workspace, host } = await createWorkspace([FACE_WITH_ORPHAN, createImageFace({ "other.png": "other" })]);
  await runOperation(workspace, planUnusedImages, ["u1.xml"]);
  expect(await listFileNames(host, "images")).toEqual([".img1.png", "other.png"]);
});

test("plans each image with its hash and size", async () => {
  const { workspace, host } = await createWorkspace([FACE_WITH_ORPHAN]);
  const path = "images/orphan.png";
  const { imagesByPath } = await planOperation(workspace, planUnusedImages, []);
  expect([...imagesByPath.values()]).toEqual([{ path, hash: (await readTree(host))[path], sizeBytes: 6, usedBy: [] }]);
});

test.each([
  ["a frame list", { layers: [createImageLayer("first.png`frame1.png")] }],
  ["a reference in another case", { layers: [createImageLayer("FRAME1.PNG")] }],
  ["a script", { script: "var_image = 'frame1.png'" }],
  ["a script that assembles the name", { script: "var_image = 'frame' .. index .. '.png'" }],
  ["a protected face", { root: PROTECTED_ROOT, layers: [createImageLayer("frame1.png")] }],
])("keeps an image that is named by %s", async (_, face) => {
  const { workspace } = await createWorkspace([{ ...face, resources: { "images/frame1.png": "frame" } }]);
  expect((await planOperation(workspace, planUnusedImages, [])).items).toEqual([]);
});

test.each(["images/a.ppng", "images/.nomedia", "fonts/bitmap.png"])("never touches %s", async (path) => {
  const { workspace } = await createWorkspace([{ resources: { [path]: "content" } }]);
  expect((await planOperation(workspace, planUnusedImages, [])).items).toEqual([]);
});

test("says that deleted images do not expire while a protected face is installed", async () => {
  const { workspace } = await createWorkspace([FACE_WITH_ORPHAN, { root: PROTECTED_ROOT }]);
  expect((await planOperation(workspace, planUnusedImages, [])).keepsDeletedImages).toBe(true);
});

describe("is refused", () => {
  test.each([
    ["empty", ""],
    ["truncated", TRUNCATED_DEFINITION],
    ["not UTF-8", Uint8Array.of(0xff, 0xfe, 0x3c)],
  ])("when a definition is %s, and names it", async (_, definition) => {
    const { workspace } = await createWorkspace([FACE_WITH_ORPHAN, { definition }]);
    await expect(planOperation(workspace, planUnusedImages, [])).rejects.toThrow("(u2.xml) can't be read");
  });

  test("when the listing of the definitions comes back empty", async () => {
    const { workspace, host } = await createWorkspace([FACE_WITH_ORPHAN]);
    hideFiles(host, "watches", /./);
    await expect(planOperation(workspace, planUnusedImages, [])).rejects.toThrow("listing is incomplete");
  });

  test("when the listing of the images hides one that is in use", async () => {
    const { workspace, host } = await createWorkspace([FACE_WITH_ORPHAN]);
    hideFiles(host, "images", /^\./);
    await expect(planOperation(workspace, planUnusedImages, [])).rejects.toThrow("it leaves out .img1.png");
  });

  test("when the storage cannot prove its listing complete", async () => {
    const { workspace, host } = await createWorkspace([FACE_WITH_ORPHAN]);
    jest.spyOn(host, "verifyListing").mockRejectedValue(new StorageError("failed", "images", "dot-files are hidden"));
    await expect(planOperation(workspace, planUnusedImages, [])).rejects.toThrow("may be hiding some files");
  });
});

test.each<[string, (host: FileStorage) => Promise<void>]>([
  [
    "a face starts using it",
    (host) => writeInstalledFace(host, "u9.xml", { layers: [createImageLayer("orphan.png")] }),
  ],
  ["an unreadable face appears", (host) => writeInstalledFace(host, "u9.xml", { definition: TRUNCATED_DEFINITION })],
  ["it is replaced", (host) => host.write("images/orphan.png", toBytes("ORPHAN"))],
])("keeps the image when %s during the review", async (_, changeHost) => {
  const { workspace, host } = await createWorkspace([FACE_WITH_ORPHAN]);
  const plan = await planOperation(workspace, planUnusedImages, []);
  await changeHost(host);
  await executePlan(workspace, plan);
  expect(await listFileNames(host, "images")).toContain("orphan.png");
});

test("undo restores every byte", async () => {
  const { workspace, host } = await createWorkspace([FACE_WITH_ORPHAN]);
  const expectedTree = await readTree(host);
  await undoOperation(workspace, await runOperation(workspace, planUnusedImages));
  expect(await readTree(host)).toEqual(expectedTree);
});

describeFaultSweep("deleting unused images", {
  faces: [FACE_WITH_ORPHAN],
  operate: (workspace) => runOperation(workspace, planUnusedImages),
});
