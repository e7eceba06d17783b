/** The model on a server that lists no dot-file, although WatchMaker names its images ".img<N>". */
import { describeError } from "../../src/Model/errors";
import { planBackup } from "../../src/Model/Backup/planBackup";
import { planMergeImages } from "../../src/Model/Cleanup/planMergeImages";
import { planDuplicates } from "../../src/Model/Cleanup/planDuplicates";
import { planUnusedImages } from "../../src/Model/Cleanup/planUnusedImages";
import { readArchive } from "../../src/Model/Format/archive";
import { createEditPlanner } from "../../src/Model/Operations/planEdit";
import { planDelete } from "../../src/Model/Organize/planDelete";
import { planExport } from "../../src/Model/Organize/planExport";
import { backUpCollection, restoreBackup } from "../support/backups";
import { createArchive, createImageLayer, HAND_LAYERS, type FaceSpec } from "../support/faces";
import { createWorkspace, installArchives, runOperation, undoOperation } from "../support/workspace";
import { getTextsByPath, startScriptedServer } from "./scriptedServer";

function createFace(imageName: string, imageContent: string): FaceSpec {
  return {
    layers: [createImageLayer(imageName), ...HAND_LAYERS],
    resources: { [`images/${imageName}`]: imageContent },
  };
}

const DIVER = createFace(".img1.png", "diver dial");
const PILOT = createFace(".img2.png", "pilot dial");
const ANIMATED: FaceSpec = {
  script: 'var_frame = ".frame" .. 1 .. ".png"',
  resources: { "images/.frame1.png": "frame" },
};

async function createHidingWorkspace(faces: FaceSpec[]) {
  const { files, storage } = await startScriptedServer({ dotFiles: "hidden" }, { "images/.img9.png": "unused" });
  const { workspace } = await createWorkspace(faces, storage);
  return { workspace, originalTexts: getTextsByPath(files), getTexts: () => getTextsByPath(files) };
}

describe("install", () => {
  it("keeps a hidden image whose name the new face also has", async () => {
    const { workspace, originalTexts, getTexts } = await createHidingWorkspace([createFace(".dial.png", "old")]);
    const result = await installArchives(workspace, await createArchive(createFace(".dial.png", "new")));
    expect(result.updated).toBe(1);
    expect(getTexts()).toMatchObject(originalTexts);
    expect(Object.values(getTexts())).toContain("new");
  });

  it("skips a face whose script needs the name of a different hidden image", async () => {
    const { workspace, originalTexts, getTexts } = await createHidingWorkspace([DIVER]);
    const archive = await createArchive({ script: 'x = ".img1.png"', resources: { "images/.img1.png": "other" } });
    expect(await installArchives(workspace, archive)).toMatchObject({ updated: 0, skipped: [{ reason: "failed" }] });
    expect(getTexts()).toEqual(originalTexts);
  });

  it("recognizes a face that is already installed", async () => {
    const { workspace } = await createHidingWorkspace([]);
    await installArchives(workspace, await createArchive(DIVER));
    const { skipped } = await installArchives(workspace, await createArchive(DIVER));
    expect(skipped).toMatchObject([{ cause: "Already installed" }]);
  });

  it("says that its images stay when it is undone", async () => {
    const { workspace, originalTexts, getTexts } = await createHidingWorkspace([PILOT]);
    const result = await undoOperation(workspace, await installArchives(workspace, await createArchive(DIVER)));
    expect(result).toMatchObject({ updated: 1, notes: [{ note: expect.stringContaining("Images were kept") }] });
    expect(getTexts()).toMatchObject(originalTexts);
  });
});

it.each([
  ["an edit", createEditPlanner({ name: "addWidget", widget: "stopwatch" })],
  ["a delete", planDelete],
])("restores every byte when %s is undone", async (_, planner) => {
  const { workspace, originalTexts, getTexts } = await createHidingWorkspace([DIVER, PILOT]);
  const result = await runOperation(workspace, planner);
  await undoOperation(workspace, result);
  expect(result.updated).toBe(2);
  expect(getTexts()).toEqual(originalTexts);
});

it("keeps an image that a deleted face shares with another", async () => {
  const { workspace, getTexts } = await createHidingWorkspace([DIVER, DIVER]);
  await runOperation(workspace, planDelete, ["u1.xml"]);
  expect(getTexts()["images/.img1.png"]).toBe("diver dial");
});

it("does not take faces that differ only in a hidden image for duplicates", async () => {
  const { workspace, originalTexts, getTexts } = await createHidingWorkspace([DIVER, PILOT]);
  await runOperation(workspace, planDuplicates);
  expect(getTexts()).toEqual(originalTexts);
});

it.each([
  ["unused images", planUnusedImages],
  ["image copies", planMergeImages],
])("refuses to clean up %s, and names the cause", async (_, planner) => {
  const { workspace, originalTexts, getTexts } = await createHidingWorkspace([DIVER]);
  expect(await runOperation(workspace, planner).catch(describeError)).toMatch(/hid/);
  expect(getTexts()).toEqual(originalTexts);
});

it("exports the hidden images of a face", async () => {
  const { workspace } = await createHidingWorkspace([{ ...DIVER, title: "Diver" }]);
  await runOperation(workspace, planExport);
  const { resources } = await readArchive(await workspace.documents.read("SD watches/Diver.watch"));
  expect([...resources.keys()]).toEqual(["images/.img1.png"]);
});

it("backs up the hidden images of a face", async () => {
  const { workspace } = await createHidingWorkspace([DIVER, PILOT]);
  const backup = await workspace.documents.read(await backUpCollection(workspace));
  const target = await createHidingWorkspace([]);
  await restoreBackup(target.workspace, backup);
  expect(Object.values(target.getTexts())).toEqual(expect.arrayContaining(["diver dial", "pilot dial"]));
});

it.each([
  ["a backup", planBackup],
  ["an export", planExport],
])("says that %s may lack the images whose names a script builds", async (_, planner) => {
  const { workspace } = await createHidingWorkspace([ANIMATED]);
  const { notes } = await runOperation(workspace, planner);
  expect(notes).toMatchObject([{ id: "u1.xml", note: expect.stringContaining("May lack images") }]);
});
