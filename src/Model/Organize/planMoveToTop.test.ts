import fc from "fast-check";
import { MemoryStorage, type MemoryStorageOptions } from "../../../dev/standIns/MemoryStorage";
import { PROTECTED_ROOT } from "../../../test/support/faces";
import { describeFaultSweep } from "../../../test/support/faultSweep";
import { TRUNCATED_DEFINITION } from "../../../test/support/imageFaces";
import { createWorkspace, readTree, runOperation, undoOperation } from "../../../test/support/workspace";
import type { FileEntry } from "../../Services/FileStorage";
import type { Workspace } from "../Workspace";
import { planMoveToTop } from "./planMoveToTop";

const FOUR_FACES = [{}, {}, {}, {}];

function truncateTime(entry: FileEntry): FileEntry {
  return { ...entry, modifiedAt: entry.modifiedAt - (entry.modifiedAt % 1000) };
}

class WholeSecondStorage extends MemoryStorage {
  override async list(directory: string): Promise<FileEntry[]> {
    return (await super.list(directory)).map(truncateTime);
  }

  override async stat(path: string): Promise<FileEntry | null> {
    const entry = await super.stat(path);
    return entry && truncateTime(entry);
  }
}

function listIds({ index }: Workspace): string[] {
  return index.getFaces().map((face) => face.id);
}

/** The order that the host app sees, with ties broken against the expected result. */
async function listIdsByFileTime({ host }: Workspace): Promise<string[]> {
  const entries = await host.list("watches");
  entries.sort((left, right) => right.modifiedAt - left.modifiedAt || left.name.localeCompare(right.name));
  return entries.map((entry) => entry.name);
}

test.each([
  ["exact file times", MemoryStorage, true],
  ["whole-second file times", WholeSecondStorage, true],
  ["file times that cannot be set", MemoryStorage, false],
  ["whole-second file times that cannot be set", WholeSecondStorage, false],
])("orders the list and the file times by the selection, with %s", async (_, Storage, canSetModifiedTime) => {
  const options: MemoryStorageOptions = { canSetModifiedTime: true };
  const { workspace } = await createWorkspace(FOUR_FACES, new Storage(options));
  options.canSetModifiedTime = canSetModifiedTime;
  await runOperation(workspace, planMoveToTop, ["u4.xml", "u3.xml", "u2.xml"]);
  const expectedIds = ["u4.xml", "u3.xml", "u2.xml", "u1.xml"];
  expect([listIds(workspace), await listIdsByFileTime(workspace)]).toEqual([expectedIds, expectedIds]);
});

test("sets both times to now", async () => {
  const { workspace } = await createWorkspace(FOUR_FACES);
  const startedAt = Date.now();
  await runOperation(workspace, planMoveToTop, ["u4.xml"]);
  const { installedAt, modifiedAt } = workspace.index.getFace("u4.xml")!;
  expect(modifiedAt).toBe(installedAt);
  expect(installedAt).toBeGreaterThanOrEqual(startedAt);
  expect(installedAt).toBeLessThanOrEqual(Date.now() + 1000);
});

test("any quick series of moves leaves the latest selection on top", async () => {
  const arbitrarySelection = fc.shuffledSubarray(["u1.xml", "u2.xml", "u3.xml", "u4.xml"], { minLength: 1 });
  const property = fc.asyncProperty(fc.array(arbitrarySelection, { maxLength: 4 }), async (selections) => {
    const { workspace } = await createWorkspace(FOUR_FACES, new WholeSecondStorage());
    for (const ids of selections) {
      const expectedIds = [...new Set([...ids, ...listIds(workspace)])];
      await runOperation(workspace, planMoveToTop, ids);
      expect([listIds(workspace), await listIdsByFileTime(workspace)]).toEqual([expectedIds, expectedIds]);
    }
  });
  await fc.assert(property, { seed: 10, numRuns: 30 });
});

test("moves protected faces and changes none of their bytes", async () => {
  const { workspace, host } = await createWorkspace([{}, { root: PROTECTED_ROOT }]);
  await host.write("watches/u3.pxml", Uint8Array.of(200, 1, 2));
  await host.setModifiedTime("watches/u3.pxml", 1000);
  const expectedTree = await readTree(host);
  await runOperation(workspace, planMoveToTop, ["u3.pxml", "u2.xml"]);
  expect([listIds(workspace), await readTree(host)]).toEqual([["u3.pxml", "u2.xml", "u1.xml"], expectedTree]);
});

test("never rewrites an unreadable definition", async () => {
  const { workspace } = await createWorkspace([{ definition: TRUNCATED_DEFINITION }]);
  expect((await runOperation(workspace, planMoveToTop)).skipped).toMatchObject([{ reason: "failed" }]);
});

test("undo restores the order of the list and of the file times", async () => {
  const { workspace, ids } = await createWorkspace(FOUR_FACES);
  await undoOperation(workspace, await runOperation(workspace, planMoveToTop, ["u4.xml", "u2.xml"]));
  expect([listIds(workspace), await listIdsByFileTime(workspace)]).toEqual([ids, ids]);
});

describeFaultSweep("move to top", {
  faces: [{}, {}],
  operate: (workspace) => runOperation(workspace, planMoveToTop, ["u2.xml"]),
});
