import { MemoryStorage } from "../../../dev/standIns/MemoryStorage";
import {
  createDefinitionSource,
  createTextLayer,
  FIRST_FILE_TIME,
  PROTECTED_ROOT,
  toBytes,
  writeInstalledFace,
  type FaceSpec,
} from "../../../test/support/faces";
import { describeFaultSweep } from "../../../test/support/faultSweep";
import { hideFiles } from "../../../test/support/hideFiles";
import { createImageFace, listFileNames, TRUNCATED_DEFINITION } from "../../../test/support/imageFaces";
import { createWorkspace, readTree, runOperation, undoOperation } from "../../../test/support/workspace";
import type { FileStorage } from "../../Services/FileStorage";
import { executePlan } from "../Operations/executePlan";
import { planOperation } from "../Operations/planOperation";
import { planDuplicates } from "./planDuplicates";

/** One face, installed twice under other image names and titles. */
const TWINS = [
  createImageFace({ ".img1.png": "dial" }, { title: "Diver", script: "var_a = 1" }),
  createImageFace({ ".img2.png": "dial" }, { title: "Copy [old]", script: "var_a = 1" }),
];

function createFontFace(font: string, content: string): FaceSpec {
  return { layers: [createTextLayer("x", { font })], resources: { [`fonts/${font}.ttf`]: content } };
}

test("deletes the older copy with its images, whatever is selected", async () => {
  const { workspace, host } = await createWorkspace(TWINS);
  await runOperation(workspace, planDuplicates, ["u1.xml"]);
  const expectedPaths = ["images/.img1.png", "preview/u1.jpg", "scripts/u1.txt", "watches/u1.xml"];
  expect(Object.keys(await readTree(host)).sort()).toEqual(expectedPaths);
});

test("keeps the copy that was modified last, although another was installed later", async () => {
  const { workspace, host } = await createWorkspace([{}, {}, {}]);
  await host.setModifiedTime("watches/u3.xml", FIRST_FILE_TIME + 1000);
  await runOperation(workspace, planDuplicates);
  expect(await listFileNames(host, "watches")).toEqual(["u3.xml"]);
});

test("keeps the copy that was installed last, although another has the later file time", async () => {
  const { workspace, host } = await createWorkspace([{}, {}]);
  await host.setModifiedTime("watches/u1.xml", 1000);
  await runOperation(workspace, planDuplicates);
  expect(await listFileNames(host, "watches")).toEqual(["u1.xml"]);
});

test("keeps one of several copies with the same time", async () => {
  const { workspace, host } = await createWorkspace([1, 2, 3].map(() => ({ modifiedAt: FIRST_FILE_TIME })));
  await runOperation(workspace, planDuplicates);
  expect(await listFileNames(host, "watches")).toHaveLength(1);
});

test.each<[string, FaceSpec[]]>([
  ["differ only in their script", [{ script: "var_a = 1" }, { script: "var_a = 2" }]],
  ["differ only in image content", [createImageFace({ "a.png": "red" }), createImageFace({ "b.png": "tan" })]],
  ["differ only in font content", [createFontFace("A", "thin"), createFontFace("B", "bold")]],
  ["are protected", [{ root: PROTECTED_ROOT }, { root: PROTECTED_ROOT }]],
  ["are unreadable", [{ definition: TRUNCATED_DEFINITION }, { definition: TRUNCATED_DEFINITION }]],
])("finds no duplicates in faces that %s", async (_, faces) => {
  const { workspace } = await createWorkspace(faces);
  expect((await planOperation(workspace, planDuplicates, [])).items).toEqual([]);
});

test("never groups names that differ only in case, which may be one file", async () => {
  const { workspace, host } = await createWorkspace([{}]);
  await writeInstalledFace(host, "U1.xml");
  expect((await planOperation(workspace, planDuplicates, [])).items).toEqual([]);
});

test("reads no file of a face that the index shows to be unique", async () => {
  const { workspace, host } = await createWorkspace([...TWINS, createImageFace({ "unique.png": "another dial" })]);
  const readFile = jest.spyOn(host, "read");
  await planOperation(workspace, planDuplicates, []);
  expect(readFile.mock.calls.flat().filter((path) => /u3|unique/.test(path))).toEqual([]);
});

test.each<[string, (host: FileStorage) => Promise<void>]>([
  ["the kept copy is removed", (host) => host.delete("watches/u1.xml")],
  ["the kept copy is edited", (host) => host.write("watches/u1.xml", toBytes(createDefinitionSource()))],
  ["the kept copy's script is edited", (host) => host.write("scripts/u1.txt", toBytes("var_a = 2"))],
  ["the kept copy's image is removed", (host) => host.delete("images/.img1.png")],
  ["the duplicate is edited", (host) => host.write("watches/u2.xml", toBytes(createDefinitionSource()))],
  ["the duplicate's image is replaced", (host) => host.write("images/.img2.png", toBytes("DIAL"))],
])("deletes nothing when %s during the review", async (_, changeHost) => {
  const { workspace, host } = await createWorkspace(TWINS);
  const plan = await planOperation(workspace, planDuplicates, []);
  await changeHost(host);
  const expectedTree = await readTree(host);
  await executePlan(workspace, plan);
  expect(await readTree(host)).toEqual(expectedTree);
});

test("does not trust a stored hash of an image that changed without a new size or time", async () => {
  const { workspace, host } = await createWorkspace(TWINS);
  await planOperation(workspace, planDuplicates, []);
  const { modifiedAt } = (await host.stat("images/.img2.png"))!;
  await host.write("images/.img2.png", toBytes("DIAL"));
  await host.setModifiedTime("images/.img2.png", modifiedAt);
  expect((await runOperation(workspace, planDuplicates)).updated).toBe(0);
});

test("keeps faces that differ in scripts which no listing has ever shown", async () => {
  const host = new MemoryStorage();
  hideFiles(host, "scripts", /./);
  const { workspace } = await createWorkspace([{ script: "var_a = 1" }, { script: "var_a = 2" }], host);
  await runOperation(workspace, planDuplicates);
  expect(await listFileNames(host, "watches")).toEqual(["u1.xml", "u2.xml"]);
});

test("undo restores every byte", async () => {
  const { workspace, host } = await createWorkspace(TWINS);
  const expectedTree = await readTree(host);
  await undoOperation(workspace, await runOperation(workspace, planDuplicates));
  expect(await readTree(host)).toEqual(expectedTree);
});

describeFaultSweep("deleting duplicates", {
  faces: TWINS,
  operate: (workspace) => runOperation(workspace, planDuplicates),
});
