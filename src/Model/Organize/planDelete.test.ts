import { createTextLayer, PROTECTED_ROOT, toBytes, writeInstalledFace } from "../../../test/support/faces";
import { describeFaultSweep } from "../../../test/support/faultSweep";
import { hideFiles } from "../../../test/support/hideFiles";
import { createImageFace, listFileNames, TRUNCATED_DEFINITION } from "../../../test/support/imageFaces";
import { createWorkspace, readTree, runOperation, undoOperation } from "../../../test/support/workspace";
import { StorageError } from "../../Services/StorageError";
import { executePlan } from "../Operations/executePlan";
import { planOperation } from "../Operations/planOperation";
import { planDelete } from "./planDelete";

const SHARING_FACES = [
  createImageFace({ "first.png": "first", "shared.png": "shared" }, { script: "var_a = 1" }),
  createImageFace({ "second.png": "second", "shared.png": "shared" }),
];

test("deletes the definition before the face's other files", async () => {
  const { workspace, host } = await createWorkspace([{ script: "var_a = 1" }]);
  const deleteFile = jest.spyOn(host, "delete");
  await runOperation(workspace, planDelete);
  expect(deleteFile.mock.calls.flat()).toEqual(["watches/u1.xml", "scripts/u1.txt", "preview/u1.jpg"]);
});

test("deletes only the images that no other face uses", async () => {
  const { workspace, host } = await createWorkspace(SHARING_FACES);
  await runOperation(workspace, planDelete, ["u1.xml"]);
  expect(await listFileNames(host, "images")).toEqual(["second.png", "shared.png"]);
});

test("plans the count and size of what goes", async () => {
  const { workspace } = await createWorkspace(SHARING_FACES);
  const expectedBytes = workspace.index.getFace("u1.xml")!.sizeBytes + "first".length;
  const plan = await planOperation(workspace, planDelete, ["u1.xml"]);
  expect(plan).toMatchObject({ imageCount: 1, sizeBytes: expectedBytes });
});

test("keeps an image that another face's script names", async () => {
  const { workspace, host } = await createWorkspace([createImageFace({ "a.png": "a" }), { script: "x = 'a.png'" }]);
  await runOperation(workspace, planDelete, ["u1.xml"]);
  expect(await listFileNames(host, "images")).toEqual(["a.png"]);
});

test("keeps an image that a face came to use after the plan", async () => {
  const { workspace, host } = await createWorkspace([createImageFace({ "a.png": "a" })]);
  const plan = await planOperation(workspace, planDelete, ["u1.xml"]);
  await writeInstalledFace(host, "u9.xml", createImageFace({ "a.png": "a" }));
  await executePlan(workspace, plan);
  expect(await listFileNames(host, "images")).toEqual(["a.png"]);
});

test("says that the images were kept when the listing hides them", async () => {
  const { workspace, host } = await createWorkspace([createImageFace({ ".img1.png": "dial" })]);
  hideFiles(host, "images", /^\./);
  jest.spyOn(host, "verifyListing").mockRejectedValue(new StorageError("failed", "", "dot-files are hidden"));
  const { notes } = await runOperation(workspace, planDelete);
  expect(notes).toMatchObject([{ note: expect.stringContaining("Images were kept") }]);
});

test("keeps fonts", async () => {
  const face = { layers: [createTextLayer("x", { font: "LCD" })], resources: { "fonts/LCD.ttf": "font" } };
  const { workspace, host } = await createWorkspace([face]);
  await runOperation(workspace, planDelete);
  expect(Object.keys(await readTree(host))).toEqual(["fonts/LCD.ttf"]);
});

test("skips a protected face", async () => {
  const { workspace } = await createWorkspace([{ root: PROTECTED_ROOT }]);
  expect(await runOperation(workspace, planDelete)).toMatchObject({ updated: 0, skipped: [{ reason: "protected" }] });
});

test("does not delete a face that the scan failed to read, since it may be protected", async () => {
  const { workspace, host } = await createWorkspace();
  await writeInstalledFace(host, "u1.xml", { root: PROTECTED_ROOT });
  jest.spyOn(host, "read").mockRejectedValueOnce(new StorageError("failed", "watches/u1.xml", "injected"));
  await runOperation(workspace, planDelete, ["u1.xml"]);
  expect(await listFileNames(host, "watches")).toEqual(["u1.xml"]);
});

test.each([
  ["truncated", toBytes(TRUNCATED_DEFINITION)],
  ["over 5 MB", new Uint8Array(6 * 1024 * 1024)],
])("deletes a face whose definition is %s", async (_, definition) => {
  const { workspace, host } = await createWorkspace([{ definition }]);
  await runOperation(workspace, planDelete);
  expect(await readTree(host)).toEqual({});
});

test("keeps all images while an unreadable face stays, and names that face", async () => {
  const faces = [createImageFace({ "a.png": "a" }), { definition: TRUNCATED_DEFINITION }];
  const { workspace, host } = await createWorkspace(faces);
  const plan = await planOperation(workspace, planDelete, ["u1.xml"]);
  await executePlan(workspace, plan);
  expect(plan).toMatchObject({ imageCount: 0, blockingTitle: "Broken" });
  expect(await listFileNames(host, "images")).toEqual(["a.png"]);
});

test.each(["watches/u1.xml", "scripts/u1.txt"])("skips a face whose %s changed after the plan", async (path) => {
  const { workspace, host } = await createWorkspace([{ script: "var_a = 1" }]);
  const plan = await planOperation(workspace, planDelete, ["u1.xml"]);
  await host.write(path, toBytes("changed"));
  const expectedTree = await readTree(host);
  await executePlan(workspace, plan);
  expect(await readTree(host)).toEqual(expectedTree);
});

test("deletes the other faces when one fails", async () => {
  const { workspace, host } = await createWorkspace([{}, {}, {}]);
  jest.spyOn(host, "delete").mockRejectedValueOnce(new StorageError("failed", "watches/u1.xml", "injected"));
  expect(await runOperation(workspace, planDelete)).toMatchObject({ updated: 2, skipped: [{ reason: "failed" }] });
});

describe("undo", () => {
  test("restores every byte", async () => {
    const { workspace, host } = await createWorkspace(SHARING_FACES);
    const expectedTree = await readTree(host);
    await undoOperation(workspace, await runOperation(workspace, planDelete));
    expect(await readTree(host)).toEqual(expectedTree);
  });

  test("puts the face back at its position in the list", async () => {
    const { workspace, ids } = await createWorkspace([{}, {}, {}]);
    await undoOperation(workspace, await runOperation(workspace, planDelete, ["u2.xml"]));
    expect(workspace.index.getFaces().map((face) => face.id)).toEqual(ids);
  });

  test("of the first delete restores a shared image that a second delete removed", async () => {
    const { workspace, host } = await createWorkspace(SHARING_FACES);
    const firstResult = await runOperation(workspace, planDelete, ["u1.xml"]);
    await runOperation(workspace, planDelete, ["u2.xml"]);
    await undoOperation(workspace, firstResult);
    expect(await listFileNames(host, "images")).toEqual(["first.png", "shared.png"]);
  });

  test("of two deletes in their original order restores every byte", async () => {
    const { workspace, host } = await createWorkspace(SHARING_FACES);
    const expectedTree = await readTree(host);
    const firstResult = await runOperation(workspace, planDelete, ["u1.xml"]);
    const secondResult = await runOperation(workspace, planDelete, ["u2.xml"]);
    await undoOperation(workspace, firstResult);
    await undoOperation(workspace, secondResult);
    expect(await readTree(host)).toEqual(expectedTree);
  });
});

describeFaultSweep("delete", {
  faces: SHARING_FACES,
  operate: (workspace) => runOperation(workspace, planDelete, ["u1.xml"]),
});

describeFaultSweep("undo of a delete", {
  faces: SHARING_FACES,
  prepare: (workspace) => runOperation(workspace, planDelete, ["u1.xml"]),
  operate: undoOperation,
});
