import { PROTECTED_ROOT, type FaceSpec } from "../../../test/support/faces";
import { createWorkspace, readTree, runOperation } from "../../../test/support/workspace";
import { getFileName } from "../../Services/paths";
import { executePlan } from "../Operations/executePlan";
import { planOperation } from "../Operations/planOperation";
import { createSharePlanner, SHARE_RETENTION_MS } from "./planShare";

async function createShare(faces: FaceSpec[]) {
  const shareFiles = jest.fn<Promise<void>, [string[]]>(async () => undefined);
  return { ...(await createWorkspace(faces)), shareFiles, planner: createSharePlanner({ shareFiles }) };
}

test("opens one share sheet with a file of its own for each face", async () => {
  const { workspace, shareFiles, planner } = await createShare([{ title: "Diver" }, { title: "Diver [blue]" }]);
  await runOperation(workspace, planner);
  expect(shareFiles.mock.calls.map(([uris]) => uris.map(getFileName))).toEqual([["Diver.watch", "Diver (2).watch"]]);
});

test("opens no share sheet when every face is protected", async () => {
  const { workspace, shareFiles, planner } = await createShare([{ root: PROTECTED_ROOT }]);
  await runOperation(workspace, planner);
  expect(shareFiles).not.toHaveBeenCalled();
});

test("opens no share sheet after Cancel", async () => {
  const { workspace, ids, shareFiles, planner } = await createShare(Array.from({ length: 8 }, () => ({})));
  const controller = new AbortController();
  const plan = await planOperation(workspace, planner, ids);
  await executePlan(workspace, plan, { signal: controller.signal, onProgress: () => controller.abort() });
  expect(shareFiles).not.toHaveBeenCalled();
});

test("keeps the files of the previous share, which the receiving app may still be reading", async () => {
  const { workspace, planner } = await createShare([{ title: "Diver" }]);
  await runOperation(workspace, planner);
  await runOperation(workspace, planner);
  expect(Object.keys(await readTree(workspace.cache)).map(getFileName)).toEqual(["Diver.watch", "Diver.watch"]);
});

test("clears the files of an expired share", async () => {
  const { workspace, planner } = await createShare([{ title: "Old" }, { title: "New" }]);
  await runOperation(workspace, planner, ["u1.xml"]);
  const [oldPath] = Object.keys(await readTree(workspace.cache));
  await workspace.cache.setModifiedTime(oldPath!, Date.now() - SHARE_RETENTION_MS);
  await runOperation(workspace, planner, ["u2.xml"]);
  expect(Object.keys(await readTree(workspace.cache)).map(getFileName)).toEqual(["New.watch"]);
});

test("holds the files of at most three shares", async () => {
  const { workspace, ids, planner } = await createShare([{}, {}, {}, {}, {}]);
  for (const id of ids) await runOperation(workspace, planner, [id]);
  expect(Object.keys(await readTree(workspace.cache))).toHaveLength(3);
});
