import { backUpCollection, createBackupZip, restoreBackup } from "../../../test/support/backups";
import { createImageLayer, PROTECTED_ROOT, type FaceSpec } from "../../../test/support/faces";
import { readFaceStates } from "../../../test/support/faceStates";
import { createWorkspace, readTree, runOperation, undoOperation } from "../../../test/support/workspace";
import type { Workspace } from "../Workspace";
import { openBackup } from "./openBackup";
import { createBackupInstallPlanner } from "./planBackupInstall";

const FACES = [{ title: "Diver [blue] [sport]" }, { title: "Pilot" }, { title: "Field [daily]" }];
const TITLES = FACES.map((face) => face.title);

async function createRealBackup(faces: FaceSpec[]): Promise<Uint8Array> {
  const { workspace } = await createWorkspace(faces);
  return workspace.documents.read(await backUpCollection(workspace));
}

function getTitles({ index }: Workspace): string[] {
  return index.getFaces().map((face) => face.title);
}

test("restores the tags and the order of the collection", async () => {
  const { workspace } = await createWorkspace();
  await restoreBackup(workspace, await createRealBackup(FACES));
  expect(getTitles(workspace)).toEqual(TITLES);
});

test("keeps the order of the backup whatever the selection order", async () => {
  const { workspace } = await createWorkspace();
  await workspace.cache.write("backup.zip", await createBackupZip(FACES));
  const { files } = await openBackup(workspace.cache, "backup.zip");
  await runOperation(workspace, createBackupInstallPlanner(files), files.map((file) => file.id).reverse());
  expect(getTitles(workspace)).toEqual(TITLES);
});

test("skips a protected watch", async () => {
  const { workspace } = await createWorkspace();
  const result = await restoreBackup(workspace, await createRealBackup([{ root: PROTECTED_ROOT }, {}]));
  expect(result).toMatchObject({ action: "installBackup", updated: 1, skipped: [{ reason: "protected" }] });
});

test("skips the watches that are still installed", async () => {
  const { workspace } = await createWorkspace(FACES);
  const { skipped } = await restoreBackup(workspace, await createRealBackup(FACES));
  expect(skipped.map((item) => item.cause)).toEqual(Array(3).fill("Already installed"));
});

test("can be undone", async () => {
  const { workspace, host } = await createWorkspace();
  await undoOperation(workspace, await restoreBackup(workspace, await createRealBackup(FACES)));
  expect(await readTree(host)).toEqual({});
});

test("installs a watch intact or not at all, wherever a bit of the backup is flipped", async () => {
  const face = { layers: [createImageLayer("dial.png")], resources: { "images/dial.png": "pixels".repeat(200) } };
  const content = await createRealBackup([face]);
  const { workspace, host } = await createWorkspace();
  const intactResult = await restoreBackup(workspace, content);
  const intactStates = [...(await readFaceStates(host)).values()];
  await undoOperation(workspace, intactResult);

  for (let offset = 0; offset < content.length; offset += 7) {
    const damagedContent = content.map((byte, index) => (index === offset ? byte ^ 4 : byte));
    const result = await restoreBackup(workspace, damagedContent).catch((error: Error) => {
      expect(error.message).toBe("Not a valid backup");
    });
    const states = [...(await readFaceStates(host)).values()];
    expect({ offset, states }).toEqual({ offset, states: result?.updated ? intactStates : [] });
    if (result?.updated) await undoOperation(workspace, result);
  }
});
