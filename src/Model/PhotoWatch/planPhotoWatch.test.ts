import { describeFaultSweep } from "../../../test/support/faultSweep";
import { createWorkspace, readTree, runOperation, undoOperation } from "../../../test/support/workspace";
import { readArchiveSummary } from "../Format/archive";
import { encodeText } from "../Format/text";
import { createEditPlanner } from "../Operations/planEdit";
import type { Workspace } from "../Workspace";
import { createPhotoWatch, DEFAULT_DESIGN } from "./photoWatch";
import { createPhotoWatchPlanner } from "./planPhotoWatch";

function createWatch(workspace: Workspace, title: string, photo = "photo") {
  const files = createPhotoWatch(title, encodeText(photo), DEFAULT_DESIGN, () => encodeText("hand"));
  return runOperation(
    workspace,
    createPhotoWatchPlanner(title, async () => files),
    [],
  );
}

async function listDocuments({ documents }: Workspace): Promise<string[]> {
  return Object.keys(await readTree(documents)).sort();
}

it("installs the watch on top of the list", async () => {
  const { workspace } = await createWorkspace([{ title: "Diver" }]);
  await createWatch(workspace, "Lake");
  expect(workspace.index.getFaces().map((face) => face.title)).toEqual(["Lake", "Diver"]);
});

it("saves an archive whose title keeps the characters that a file name cannot", async () => {
  const { workspace } = await createWorkspace();
  await createWatch(workspace, '../Tom & "Rex" <3');
  const archive = await workspace.documents.read("SD watches/Tom & Rex 3.watch");
  expect((await readArchiveSummary(archive)).title).toBe('../Tom & "Rex" <3');
});

it("keeps an earlier archive with the same title", async () => {
  const { workspace } = await createWorkspace();
  await createWatch(workspace, "Lake", "summer");
  await createWatch(workspace, "Lake", "winter");
  expect(await listDocuments(workspace)).toEqual(["SD watches/Lake (2).watch", "SD watches/Lake.watch"]);
});

it("creates a watch that takes stopwatch hands", async () => {
  const { workspace } = await createWorkspace();
  await createWatch(workspace, "Lake");
  await runOperation(workspace, createEditPlanner({ name: "addWidget", widget: "stopwatch" }));
  expect(workspace.index.getFaces()[0]?.hasStopwatch).toBe(true);
});

it("removes the watch, its images and the archive on undo", async () => {
  const { workspace, host } = await createWorkspace([{ title: "Diver" }]);
  const originalTree = await readTree(host);
  await undoOperation(workspace, await createWatch(workspace, "Lake"));
  expect([await readTree(host), await listDocuments(workspace)]).toEqual([originalTree, []]);
});

describeFaultSweep("creating a photo watch", {
  operate: (workspace) => createWatch(workspace, "Lake"),
  async verify(workspace) {
    expect(await listDocuments(workspace)).toHaveLength(workspace.index.getFaces().length);
  },
});
