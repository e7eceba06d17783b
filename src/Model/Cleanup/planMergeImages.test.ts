import { createImageLayer, PROTECTED_ROOT, toBytes, writeInstalledFace } from "../../../test/support/faces";
import { describeFaultSweep } from "../../../test/support/faultSweep";
import { createImageFace, listFileNames, TRUNCATED_DEFINITION } from "../../../test/support/imageFaces";
import { createWorkspace, readText, readTree, runOperation, undoOperation } from "../../../test/support/workspace";
import type { FileStorage } from "../../Services/FileStorage";
import { executePlan } from "../Operations/executePlan";
import { planOperation } from "../Operations/planOperation";
import { findFreedCopies, planMergeImages } from "./planMergeImages";

const KEPT_FACE = createImageFace({ "a.png": "dial" });
const COPY_FACE = createImageFace({ "b.png": "dial" });
const UNUSED_COPY_FACE = { ...KEPT_FACE, resources: { "images/a.png": "dial", "images/c.png": "dial" } };

test("keeps the first path and deletes the copies, whatever is selected", async () => {
  const { workspace, host } = await createWorkspace([createImageFace({ "c.png": "dial" }), KEPT_FACE, COPY_FACE]);
  await runOperation(workspace, planMergeImages, ["u2.xml"]);
  expect(await listFileNames(host, "images")).toEqual(["a.png"]);
});

test("changes nothing in a definition but the reference", async () => {
  const { workspace, host } = await createWorkspace([KEPT_FACE, COPY_FACE]);
  const expectedSource = (await readText(host, "watches/u2.xml")).replace("b.png", "a.png");
  await runOperation(workspace, planMergeImages);
  expect(await readText(host, "watches/u2.xml")).toBe(expectedSource);
});

test("rewrites every frame of a frame list, whatever its case, in one step", async () => {
  const layers = [createImageLayer("b.png`x.png`C.PNG`b.png")];
  const face = createImageFace({ "a.png": "dial", "b.png": "dial", "c.png": "dial", "x.png": "hand" }, { layers });
  const { workspace, host } = await createWorkspace([face]);
  expect((await runOperation(workspace, planMergeImages)).updated).toBe(1);
  expect(await readText(host, "watches/u1.xml")).toContain('path="a.png`x.png`a.png`a.png"');
});

test("merges a copy that no face uses", async () => {
  const { workspace, host } = await createWorkspace([UNUSED_COPY_FACE, COPY_FACE]);
  await runOperation(workspace, planMergeImages);
  expect(await listFileNames(host, "images")).toEqual(["a.png"]);
});

test.each([
  ["have the same size and other content", { "a.png": "red", "b.png": "tan" }],
  ["differ only in the case of their names", { "a.png": "dial", "A.png": "dial" }],
  ["have a protected extension", { "a.ppng": "dial", "b.ppng": "dial" }],
  ["would put a backtick into a reference", { "a`.png": "dial", "b.png": "dial" }],
])("does not merge images that %s", async (_, images) => {
  const { workspace } = await createWorkspace([createImageFace(images)]);
  expect((await planOperation(workspace, planMergeImages, [])).items).toEqual([]);
});

test.each([
  ["notApplicable", "a script names", { script: "var_image = 'b.png'" }],
  ["protected", "a protected face uses", { ...COPY_FACE, root: PROTECTED_ROOT }],
])("skips as %s a copy that %s", async (reason, _, face) => {
  const { workspace } = await createWorkspace([KEPT_FACE, COPY_FACE, face]);
  const plan = await planOperation(workspace, planMergeImages, []);
  expect(plan).toMatchObject({ items: [], skipped: [{ id: "images/b.png", reason }] });
});

test("keeps a copy that a left-out face uses, and does not count it as freed", async () => {
  const { workspace, host } = await createWorkspace([KEPT_FACE, COPY_FACE, COPY_FACE]);
  const plan = await planOperation(workspace, planMergeImages, []);
  const chosenPlan = { ...plan, items: plan.items.slice(1) };
  await executePlan(workspace, chosenPlan);
  expect([await listFileNames(host, "images"), findFreedCopies(chosenPlan)]).toEqual([["a.png", "b.png"], []]);
});

test("keeps a copy that a face came to use during the review", async () => {
  const { workspace, host } = await createWorkspace([KEPT_FACE, COPY_FACE]);
  const plan = await planOperation(workspace, planMergeImages, []);
  await writeInstalledFace(host, "u9.xml", { layers: COPY_FACE.layers });
  await executePlan(workspace, plan);
  expect(await listFileNames(host, "images")).toEqual(["a.png", "b.png"]);
});

test.each<[string, (host: FileStorage) => Promise<void>]>([
  ["removed", (host) => host.delete("images/a.png")],
  ["replaced", (host) => host.write("images/a.png", toBytes("DIAL"))],
])("changes nothing when the kept image is %s during the review", async (_, changeHost) => {
  const { workspace, host } = await createWorkspace([UNUSED_COPY_FACE, COPY_FACE]);
  const plan = await planOperation(workspace, planMergeImages, []);
  await changeHost(host);
  const expectedTree = await readTree(host);
  await executePlan(workspace, plan);
  expect(await readTree(host)).toEqual(expectedTree);
});

test("is refused while a definition is unreadable", async () => {
  const { workspace } = await createWorkspace([KEPT_FACE, COPY_FACE, { definition: TRUNCATED_DEFINITION }]);
  await expect(planOperation(workspace, planMergeImages, [])).rejects.toThrow("“Broken” (u3.xml) can't be read");
});

test("undo restores every byte", async () => {
  const { workspace, host } = await createWorkspace([UNUSED_COPY_FACE, COPY_FACE, COPY_FACE]);
  const expectedTree = await readTree(host);
  await undoOperation(workspace, await runOperation(workspace, planMergeImages));
  expect(await readTree(host)).toEqual(expectedTree);
});

test("undo restores the copy after the host app put the old definition back", async () => {
  const { workspace, host } = await createWorkspace([KEPT_FACE, COPY_FACE]);
  const expectedTree = await readTree(host);
  const originalDefinition = await host.read("watches/u2.xml");
  const result = await runOperation(workspace, planMergeImages);
  await host.write("watches/u2.xml", originalDefinition);
  await host.setModifiedTime("watches/u2.xml", Date.now() + 1000);
  await undoOperation(workspace, result);
  expect(await readTree(host)).toEqual(expectedTree);
});

describeFaultSweep("merging images", {
  faces: [UNUSED_COPY_FACE, COPY_FACE, COPY_FACE],
  operate: (workspace) => runOperation(workspace, planMergeImages),
});
