import fc from "fast-check";
import JSZip from "jszip";
import { createImageLayer, createTextLayer, PROTECTED_ROOT, toBytes } from "../../../test/support/faces";
import { describeFaultSweep } from "../../../test/support/faultSweep";
import { createImageFace, listFileNames } from "../../../test/support/imageFaces";
import { readResolvedFaces } from "../../../test/support/resolvedFaces";
import {
  createWorkspace,
  installArchives,
  readText,
  runOperation,
  undoOperation,
} from "../../../test/support/workspace";
import { isSafeFileName } from "../../Services/paths";
import { readArchive } from "../Format/archive";
import { executePlan } from "../Operations/executePlan";
import { planOperation } from "../Operations/planOperation";
import { planExport } from "./planExport";

const SD_DIRECTORY = "SD watches";
const FULL_FACE = {
  title: "Diver [blue]",
  layers: [createImageLayer(".img1.png`.img2.png"), createTextLayer("x", { font: "LCD" })],
  script: "wm_sfx('tick')",
  resources: { "images/.img1.png": "1", "images/.img2.png": "2", "fonts/LCD.ttf": "font", "sfx/tick.mp3": "sound" },
};

test("writes the entries that the host app's own exports have, and no other face's", async () => {
  const { workspace } = await createWorkspace([FULL_FACE, createImageFace({ "other.png": "other" })]);
  await runOperation(workspace, planExport, ["u1.xml"]);
  const zip = await JSZip.loadAsync(await workspace.documents.read(`${SD_DIRECTORY}/Diver.watch`));
  const expectedNames = ["watch.xml", "preview.jpg", "scripts/script.txt", ...Object.keys(FULL_FACE.resources)];
  expect(Object.keys(zip.files).sort()).toEqual(expectedNames.sort());
});

test("export followed by install gives the same face", async () => {
  const source = await createWorkspace([FULL_FACE]);
  const target = await createWorkspace();
  await runOperation(source.workspace, planExport);
  await installArchives(target.workspace, await source.workspace.documents.read(`${SD_DIRECTORY}/Diver.watch`));
  expect(target.workspace.index.getFaces()).toMatchObject([{ title: "Diver [blue]" }]);
  expect(Object.values(await readResolvedFaces(target.host))).toEqual(
    Object.values(await readResolvedFaces(source.host)),
  );
});

test("never overwrites a file, whatever its case", async () => {
  const { workspace } = await createWorkspace([{ title: "Diver" }, { title: "Diver" }]);
  await workspace.documents.write(`${SD_DIRECTORY}/diver.WATCH`, toBytes("the user's file"));
  await runOperation(workspace, planExport);
  expect(await listFileNames(workspace.documents, SD_DIRECTORY)).toEqual([
    "Diver (2).watch",
    "Diver (3).watch",
    "diver.WATCH",
  ]);
});

test("does not overwrite a file that appeared after the plan", async () => {
  const { workspace } = await createWorkspace([{ title: "Diver" }]);
  const plan = await planOperation(workspace, planExport, ["u1.xml"]);
  await workspace.documents.write(`${SD_DIRECTORY}/Diver.watch`, toBytes("the user's file"));
  await executePlan(workspace, plan);
  expect(await readText(workspace.documents, `${SD_DIRECTORY}/Diver.watch`)).toBe("the user's file");
});

test("any titles give one safe file name each", async () => {
  const arbitraryTitle = fc.oneof(
    fc.string({ unit: "grapheme", maxLength: 120, size: "max" }),
    fc.constantFrom("", "../up", "a/b\\c", "..", "-x", "._hidden", 'con:"*?'),
  );
  const property = fc.asyncProperty(fc.array(arbitraryTitle, { minLength: 1, maxLength: 4 }), async (titles) => {
    const { workspace } = await createWorkspace(titles.map((title) => ({ title })));
    await runOperation(workspace, planExport);
    expect((await listFileNames(workspace.documents, SD_DIRECTORY)).filter(isSafeFileName)).toHaveLength(titles.length);
  });
  await fc.assert(property, { seed: 7, numRuns: 30 });
});

test("names a face with a missing image in the result", async () => {
  const { workspace } = await createWorkspace([{ title: "Diver", layers: [createImageLayer("gone.png")] }]);
  expect(await runOperation(workspace, planExport)).toMatchObject({
    updated: 1,
    notes: [{ title: "Diver", note: expect.stringContaining("gone.png") }],
  });
});

test("names a face whose image was removed after the plan", async () => {
  const { workspace, host } = await createWorkspace([createImageFace({ "a.png": "a" })]);
  const plan = await planOperation(workspace, planExport, ["u1.xml"]);
  await host.delete("images/a.png");
  expect((await executePlan(workspace, plan)).notes).toMatchObject([{ note: expect.stringContaining("a.png") }]);
});

test("skips a protected face", async () => {
  const { workspace } = await createWorkspace([{ root: PROTECTED_ROOT }]);
  expect(await runOperation(workspace, planExport)).toMatchObject({ updated: 0, skipped: [{ reason: "protected" }] });
});

test("undo deletes the exported file", async () => {
  const { workspace } = await createWorkspace([{}]);
  await undoOperation(workspace, await runOperation(workspace, planExport));
  expect(await listFileNames(workspace.documents, SD_DIRECTORY)).toEqual([]);
});

describeFaultSweep("export", {
  faces: [createImageFace({ "a.png": "a" })],
  operate: (workspace) => runOperation(workspace, planExport),
  async verify({ documents }) {
    for (const name of await listFileNames(documents, SD_DIRECTORY)) {
      expect((await readArchive(await documents.read(`${SD_DIRECTORY}/${name}`))).resources.size).toBe(1);
    }
  },
});
