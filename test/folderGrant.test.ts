import { MemoryStorage } from "../dev/standIns/MemoryStorage";
import { createTreeUri } from "../src/Device/Storage/documentUris";
import { GrantedFolderStorage } from "../src/Device/Storage/GrantedFolderStorage";
import { createEditPlanner } from "../src/Model/Operations/planEdit";
import type { FileStorage } from "../src/Services/FileStorage";
import { createArchive, createImageLayer, HAND_LAYERS } from "./support/faces";
import { FakeNativeFiles } from "./support/FakeNativeFiles";
import { FAULT_MODES } from "./support/FaultInjector";
import { sweepFaults } from "./support/faultSweep";
import { createWorkspace, installArchives, readTree, runOperation, undoOperation } from "./support/workspace";

const stopwatchPlanner = createEditPlanner({ name: "addWidget", widget: "stopwatch" });

function createGrantedHost(): FileStorage {
  return new GrantedFolderStorage(new FakeNativeFiles(), createTreeUri("primary:"));
}

/** The hashes of the host's files after each step. Paths are left out, because new ids come from the clock. */
async function runCoreJob(host: FileStorage): Promise<string[][]> {
  const { workspace } = await createWorkspace([], host);
  const readHashes = async (): Promise<string[]> => Object.values(await readTree(host)).sort();
  const layers = [createImageLayer(".img1.png"), ...HAND_LAYERS];
  const createFace = (title: string) => createArchive({ title, layers, resources: { "images/.img1.png": "shared" } });

  await installArchives(workspace, await createFace("Diver"), await createFace("Pilot"));
  const installedHashes = await readHashes();
  const result = await runOperation(workspace, stopwatchPlanner);
  expect(result.updated).toBe(2);
  const editedHashes = await readHashes();
  await undoOperation(workspace, result);
  return [installedHashes, editedHashes, await readHashes()];
}

it("installs, edits and undoes to the same bytes through a folder grant as directly", async () => {
  expect(await runCoreJob(createGrantedHost())).toEqual(await runCoreJob(new MemoryStorage()));
});

it.each(FAULT_MODES)("leaves each face in a granted directory wholly old or wholly new in fault mode %s", (mode) =>
  sweepFaults(
    {
      faces: [{ title: "Diver" }, { title: "Pilot" }],
      operate: (workspace) => runOperation(workspace, stopwatchPlanner),
    },
    mode,
    createGrantedHost,
  ),
);
