import { MemoryStorage } from "../../../dev/standIns/MemoryStorage";
import {
  createDefinitionSource,
  createTextLayer,
  FIRST_FILE_TIME,
  PROTECTED_ROOT,
  writeInstalledFace,
} from "../../../test/support/faces";
import {
  createModelServices,
  createWorkspace,
  openTestWorkspace,
  readText,
  readTree,
  runOperation,
} from "../../../test/support/workspace";
import { StorageError } from "../../Services/StorageError";
import { getAsidePath } from "../temporaryPaths";
import { executePlan } from "./executePlan";
import { formatResult } from "./formatResult";
import { createEditPlanner } from "./planEdit";
import { planOperation, refreshCollection } from "./planOperation";

const stopwatchPlanner = createEditPlanner({ name: "addWidget", widget: "stopwatch" });

/** Runs `interfere` in place of each write whose path contains `name`. */
function interceptWrites(host, name, interfere) {
  const write = host.write.bind(host);
  return jest
    .spyOn(host, "write")
    .mockImplementation((path, content) =>
      path.includes(name) ? interfere(path, content, write) : write(path, content),
    );
}

function failWith(code) {
  return (path) => Promise.reject(new StorageError(code, path, "injected"));
}

test("planning changes no file", async () => {
  const { workspace, host, ids } = await createWorkspace([{}]);
  const treeBefore = await readTree(host);
  await planOperation(workspace, stopwatchPlanner, ids);
  expect(await readTree(host)).toEqual(treeBefore);
});

test("accounts for every selected face, with a reason and a cause for each skip", async () => {
  const { workspace, ids } = await createWorkspace([
    {},
    { root: PROTECTED_ROOT },
    { layers: [createTextLayer("{sws}")] },
    { layers: [] },
    { definition: "<Watch name=" },
  ]);
  const { updated, skipped } = await runOperation(workspace, stopwatchPlanner, [...ids, "u9.xml"]);
  expect([updated, ...skipped.map(({ id, reason, cause }) => [id, reason, cause])]).toEqual([
    1,
    ["u2.xml", "protected", "Protected"],
    ["u3.xml", "hasSimilar", "Already has a stopwatch"],
    ["u4.xml", "notApplicable", "Has no hands"],
    ["u5.xml", "failed", "The definition is cut off"],
    ["u9.xml", "failed", "No longer in the host app folder"],
  ]);
});

test("keeps a byte order mark, comments, unknown elements and raw line feeds", async () => {
  const source = createDefinitionSource().replace("\n", '\n<!-- note --><Future a="1\n2">text</Future>\n');
  const { workspace, host } = await createWorkspace([{ definition: `\uFEFF${source}` }]);
  await runOperation(workspace, stopwatchPlanner);
  expect(await readText(host, "watches/u1.xml")).toContain(`\uFEFF${source.slice(0, source.indexOf("<Layer"))}`);
});

test("updates the index and keeps the face's position", async () => {
  const { workspace } = await createWorkspace([{}]);
  await runOperation(workspace, stopwatchPlanner);
  expect(workspace.index.getFace("u1.xml")).toMatchObject({ hasStopwatch: true, installedAt: FIRST_FILE_TIME });
});

test("does not overwrite a face that changed after it was planned", async () => {
  const { workspace, host, ids } = await createWorkspace([{}]);
  const plan = await planOperation(workspace, stopwatchPlanner, ids);
  await writeInstalledFace(host, "u1.xml", { title: "Saved by the host" });
  const { skipped } = await executePlan(workspace, plan);
  expect(skipped[0].cause).toBe("The watch has changed in the meantime");
  expect(await readText(host, "watches/u1.xml")).toBe(createDefinitionSource({ title: "Saved by the host" }));
});

test("keeps the original when the storage silently stores other bytes", async () => {
  const { workspace, host } = await createWorkspace([{}]);
  const treeBefore = await readTree(host);
  interceptWrites(host, "u1", (path, content, write) => write(path, content.subarray(1)));
  const { skipped } = await runOperation(workspace, stopwatchPlanner);
  expect([skipped[0].reason, await readTree(host)]).toEqual(["failed", treeBefore]);
});

test("goes on after one face fails", async () => {
  const { workspace, host } = await createWorkspace(Array(12).fill({}));
  interceptWrites(host, "u2.", failWith("failed"));
  expect(await runOperation(workspace, stopwatchPlanner)).toMatchObject({ updated: 11, remainingIds: [] });
});

describe("a lost connection", () => {
  test("stops the run without a call for each remaining face", async () => {
    const { workspace, host } = await createWorkspace(Array(40).fill({}));
    const write = interceptWrites(host, "", failWith("unreachable"));
    await runOperation(workspace, stopwatchPlanner);
    expect(write.mock.calls.length).toBeLessThanOrEqual(host.concurrency);
  });

  test("leaves the rest for Retry", async () => {
    const { workspace, host } = await createWorkspace(Array(20).fill({}));
    const write = interceptWrites(host, "u9.", failWith("unreachable"));
    const { remainingIds } = await runOperation(workspace, stopwatchPlanner);
    write.mockRestore();
    await runOperation(workspace, stopwatchPlanner, remainingIds);
    expect(workspace.index.getFaces().filter((face) => !face.hasStopwatch)).toEqual([]);
  });
});

test("Cancel stops between faces and reports the rest", async () => {
  const { workspace, ids } = await createWorkspace(Array(20).fill({}));
  const abortController = new AbortController();
  const plan = await planOperation(workspace, stopwatchPlanner, ids);
  const result = await executePlan(workspace, plan, {
    signal: abortController.signal,
    onProgress: () => abortController.abort(),
  });
  const unchangedIds = ids.filter((id) => !workspace.index.getFace(id).hasStopwatch);
  expect(unchangedIds.length).toBeGreaterThan(10);
  expect(result.remainingIds).toEqual(unchangedIds);
});

test("runs two operations one after the other", async () => {
  const { workspace, ids } = await createWorkspace([{}]);
  const plan = await planOperation(workspace, stopwatchPlanner, ids);
  const results = await Promise.all([executePlan(workspace, plan), executePlan(workspace, plan)]);
  expect(results.map((result) => result.updated)).toEqual([1, 0]);
});

describe("recovery", () => {
  async function interruptAfterSettingAside() {
    const host = new MemoryStorage({ canReplaceByRename: false });
    const { workspace, services } = await createWorkspace([{}], host);
    const treeBefore = await readTree(host);
    const rename = host.rename.bind(host);
    const spy = jest.spyOn(host, "rename").mockImplementationOnce(rename).mockImplementation(failWith("unreachable"));
    await runOperation(workspace, stopwatchPlanner);
    spy.mockRestore();
    expect(await host.stat(getAsidePath("watches/u1.xml"))).not.toBeNull();
    return { host, services, treeBefore };
  }

  test("keeps what the host app has written since the interruption", async () => {
    const { host, services } = await interruptAfterSettingAside();
    await writeInstalledFace(host, "u1.xml", { title: "Saved by the host" });
    await refreshCollection(await openTestWorkspace(services, host));
    expect(await readText(host, "watches/u1.xml")).toContain("Saved by the host");
  });

  test("brings a face back even when the journal is gone", async () => {
    const { host, treeBefore } = await interruptAfterSettingAside();
    await refreshCollection(await openTestWorkspace(createModelServices(), host));
    expect(await readTree(host)).toEqual(treeBefore);
  });
});

test.each([
  [[], "2 updated"],
  [["protected"], "2 updated, 1 skipped (protected)"],
  [["protected", "hasSimilar"], "2 updated, 2 skipped"],
])("formats skips for the reasons %j as %j", (reasons, text) => {
  expect(formatResult({ action: "addWidget", updated: 2, skipped: reasons.map((reason) => ({ reason })) })).toBe(text);
});

test("does not call a cancelled run a failure", () => {
  const result = { action: "addWidget", updated: 2, skipped: [{ reason: "failed" }], wasCancelled: true };
  expect(formatResult(result)).toBe("Cancelled: 2 updated, 1 skipped");
});
