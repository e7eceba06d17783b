import {
  createArchive,
  createImageLayer,
  FIRST_FILE_TIME,
  HAND_LAYERS,
  PROTECTED_ROOT,
  writeInstalledFace,
} from "../../../test/support/faces";
import {
  createWorkspace,
  installArchives,
  openTestWorkspace,
  readText,
  readTree,
  runOperation,
  undoOperation,
} from "../../../test/support/workspace";
import { findOverwrittenEdits } from "./findOverwrittenEdits";
import { clearUndoData, expireUndoData, readHistory, readUndoDataSize } from "./history";
import { createEditPlanner, planReapply } from "./planEdit";
import { refreshCollection } from "./planOperation";

const DAY_MS = 86_400_000;
const stopwatchPlanner = createEditPlanner({ name: "addWidget", widget: "stopwatch" });
const addTagPlanner = createEditPlanner({ name: "editTags", addedTags: ["blue"], removedTags: [] });
const removeTagPlanner = createEditPlanner({ name: "editTags", addedTags: [], removedTags: ["blue"] });

function createDialArchive(title) {
  const layers = [createImageLayer("dial.png"), ...HAND_LAYERS];
  return createArchive({ title, layers, resources: { "images/dial.png": "dial" } });
}

describe("undo", () => {
  test("restores the exact bytes after a restart", async () => {
    const { workspace, services, host } = await createWorkspace([{}, {}]);
    const treeBefore = await readTree(host);
    const result = await runOperation(workspace, stopwatchPlanner);
    await undoOperation(await openTestWorkspace(services, host), result);
    expect(await readTree(host)).toEqual(treeBefore);
  });

  test("restores the file time", async () => {
    const { workspace } = await createWorkspace([{}]);
    await undoOperation(workspace, await runOperation(workspace, stopwatchPlanner));
    expect(workspace.index.getFace("u1.xml").modifiedAt).toBe(FIRST_FILE_TIME);
  });

  test("skips a face that changed afterwards", async () => {
    const { workspace, host } = await createWorkspace([{}, {}]);
    const result = await runOperation(workspace, stopwatchPlanner);
    await writeInstalledFace(host, "u1.xml", { title: "Saved by the host" });
    expect(await undoOperation(workspace, result)).toMatchObject({ updated: 1, skipped: [{ id: "u1.xml" }] });
    expect(await readText(host, "watches/u1.xml")).toContain("Saved by the host");
  });

  test("steps back through several operations", async () => {
    const { workspace, host } = await createWorkspace([{}]);
    const treeBefore = await readTree(host);
    const results = [await runOperation(workspace, stopwatchPlanner), await runOperation(workspace, addTagPlanner)];
    for (const result of results.reverse()) await undoOperation(workspace, result);
    expect(await readTree(host)).toEqual(treeBefore);
  });

  test("cannot run twice", async () => {
    const { workspace } = await createWorkspace([{}]);
    const result = await runOperation(workspace, stopwatchPlanner);
    await undoOperation(workspace, result);
    await expect(undoOperation(workspace, result)).rejects.toThrow("nothing left to undo");
  });

  test("of an install removes the faces and their resources", async () => {
    const { workspace, host } = await createWorkspace();
    await undoOperation(
      workspace,
      await installArchives(workspace, await createDialArchive("A"), await createDialArchive("B")),
    );
    expect(await readTree(host)).toEqual({});
  });

  test("of an install keeps an image that another face has since come to use", async () => {
    const { workspace, host } = await createWorkspace();
    const result = await installArchives(workspace, await createDialArchive("A"));
    await writeInstalledFace(host, "u1.xml", { layers: [createImageLayer("dial.png")] });
    await undoOperation(workspace, result);
    expect(await readText(host, "images/dial.png")).toBe("dial");
  });

  test("of an install keeps the images, and says why, while a definition is unreadable", async () => {
    const { workspace, host } = await createWorkspace([{ definition: '<Watch name="Broken"><Layer path="dial.png' }]);
    const { notes } = await undoOperation(workspace, await installArchives(workspace, await createDialArchive("A")));
    expect(notes[0].note).toMatch(/^Images were kept.*Broken/);
    expect(await readText(host, "images/dial.png")).toBe("dial");
  });
});

describe("an edit that the host app overwrote", () => {
  async function overwriteEdits(...planners) {
    const { workspace, host } = await createWorkspace([{}, {}]);
    const original = await host.read("watches/u1.xml");
    for (const planner of planners) await runOperation(workspace, planner);
    const editedSource = await readText(host, "watches/u1.xml");
    await host.write("watches/u1.xml", original);
    await refreshCollection(workspace);
    return { workspace, host, editedSource };
  }

  test("is noticed", async () => {
    const { workspace } = await overwriteEdits(stopwatchPlanner);
    expect([...(await findOverwrittenEdits(workspace)).keys()]).toEqual(["u1.xml"]);
  });

  test("is applied again together with the edits after it", async () => {
    const { workspace, host, editedSource } = await overwriteEdits(stopwatchPlanner, addTagPlanner);
    await runOperation(workspace, planReapply, ["u1.xml"]);
    expect(await readText(host, "watches/u1.xml")).toBe(editedSource);
  });

  test("is not confused with an undo", async () => {
    const { workspace } = await createWorkspace([{}]);
    await undoOperation(workspace, await runOperation(workspace, stopwatchPlanner));
    expect((await findOverwrittenEdits(workspace)).size).toBe(0);
  });

  test("is not confused with an edit that reverses an earlier one", async () => {
    const { workspace } = await createWorkspace([{}]);
    for (const planner of [addTagPlanner, removeTagPlanner]) await runOperation(workspace, planner);
    expect((await findOverwrittenEdits(workspace)).size).toBe(0);
  });
});

describe("history", () => {
  test("lists operations newest first, with an undo as a state", async () => {
    const { workspace } = await createWorkspace([{}]);
    await runOperation(workspace, stopwatchPlanner);
    await undoOperation(workspace, await runOperation(workspace, addTagPlanner));
    expect(await readHistory(workspace)).toMatchObject([
      { label: expect.stringContaining("blue"), undoableCount: 0, undoneCount: 1 },
      { label: "Add stopwatch hands", undoableCount: 1, undoneCount: 0 },
    ]);
  });

  test("leaves out an operation that changed nothing", async () => {
    const { workspace } = await createWorkspace([{ root: PROTECTED_ROOT }]);
    await runOperation(workspace, stopwatchPlanner);
    expect(await readHistory(workspace)).toEqual([]);
  });

  test.each([
    [29, 1],
    [31, 0],
  ])("after %i days keeps %i operations", async (dayCount, entryCount) => {
    const { workspace } = await createWorkspace([{}]);
    await runOperation(workspace, stopwatchPlanner);
    await expireUndoData(workspace, Date.now() + dayCount * DAY_MS);
    expect(await readHistory(workspace)).toHaveLength(entryCount);
  });

  test("keeps deleted images past 30 days while a protected face is installed", async () => {
    const { workspace } = await createWorkspace([{ root: PROTECTED_ROOT }]);
    await undoOperation(workspace, await installArchives(workspace, await createDialArchive("A")));
    await expireUndoData(workspace, Date.now() + 31 * DAY_MS);
    expect(await workspace.journal.getDeletionsAfter(0)).toContainEqual(
      expect.objectContaining({ path: "images/dial.png" }),
    );
  });

  test("reports the size of the originals until they are cleared", async () => {
    const { workspace, host } = await createWorkspace([{}]);
    const { sizeBytes } = await host.stat("watches/u1.xml");
    await runOperation(workspace, stopwatchPlanner);
    const sizeBeforeClearing = await readUndoDataSize(workspace);
    await clearUndoData(workspace);
    expect([sizeBeforeClearing, await readUndoDataSize(workspace)]).toEqual([sizeBytes, 0]);
  });
});
