import {
  createDefinitionSource,
  createImageLayer,
  FIRST_FILE_TIME,
  PROTECTED_ROOT,
  writeInstalledFace,
  writeInstalledFaces,
} from "../../../test/support/faces";
import { createModelServices, createWorkspace, openTestWorkspace } from "../../../test/support/workspace";
import { MemoryStorage } from "../../../dev/standIns/MemoryStorage";
import { StorageError } from "../../Services/StorageError";
import { encodeText } from "../Format/text";
import { openWorkspace } from "../Workspace";
import { scanCollection } from "./scanCollection";

function getTitles({ index }) {
  return index.getFaces().map((face) => face.title);
}

function spyOnReads(host) {
  const spy = jest.spyOn(host, "read");
  return () => spy.mock.calls.map(([path]) => path);
}

test("lists faces newest first", async () => {
  const { workspace } = await createWorkspace([
    { title: "Old", modifiedAt: 1000 },
    { title: "New", modifiedAt: 2000 },
  ]);
  expect(getTitles(workspace)).toEqual(["New", "Old"]);
});

test("lists a definition whose extension is in upper case", async () => {
  const { workspace, host } = await createWorkspace([{}]);
  await host.rename("watches/u1.xml", "watches/u1.XML");
  await scanCollection(workspace);
  expect(workspace.index.getFaces()).toMatchObject([{ id: "u1.XML", title: "Face 1", unreadableCause: null }]);
});

test("reads no image and no preview", async () => {
  const host = new MemoryStorage();
  const getReadPaths = spyOnReads(host);
  await createWorkspace(
    [{ layers: [createImageLayer("a.png")], resources: { "images/a.png": "a" }, script: "" }],
    host,
  );
  expect(getReadPaths()).toEqual(["watches/u1.xml", "scripts/u1.txt"]);
});

test("publishes rows before the scan is complete", async () => {
  const host = new MemoryStorage();
  await writeInstalledFaces(host, Array(150).fill({}));
  const workspace = await openTestWorkspace(createModelServices(), host);
  const rowCounts = [];
  workspace.index.subscribe(() => rowCounts.push(workspace.index.getFaces().length));
  await scanCollection(workspace);
  expect(rowCounts[0]).toBeLessThan(20);
});

test("lists the stored faces after a restart, before any scan", async () => {
  const { services, host } = await createWorkspace([{ title: "Diver" }]);
  expect(getTitles(await openTestWorkspace(services, host))).toEqual(["Diver"]);
});

test("reads only the changed face after a restart", async () => {
  const { services, host } = await createWorkspace([{}, {}]);
  await writeInstalledFace(host, "u2.xml", { title: "Changed" });
  const getReadPaths = spyOnReads(host);
  await scanCollection(await openTestWorkspace(services, host));
  expect(getReadPaths()).toEqual(["watches/u2.xml"]);
});

test("notices a change to the script alone", async () => {
  const { workspace, host } = await createWorkspace([{ script: "var_a = 1" }]);
  await host.write("scripts/u1.txt", encodeText("var_a = {swsst}"));
  await scanCollection(workspace);
  expect(workspace.index.getFace("u1.xml").hasStopwatch).toBe(true);
});

test("keeps a face's position when the host app changes it", async () => {
  const { workspace, host } = await createWorkspace([{}]);
  await writeInstalledFace(host, "u1.xml", { modifiedAt: FIRST_FILE_TIME + 5000 });
  await scanCollection(workspace);
  expect(workspace.index.getFace("u1.xml")).toMatchObject({
    installedAt: FIRST_FILE_TIME,
    modifiedAt: FIRST_FILE_TIME + 5000,
  });
});

test("drops a face that the host app deleted", async () => {
  const { workspace, host } = await createWorkspace([{}, {}]);
  await host.delete("watches/u1.xml");
  await scanCollection(workspace);
  expect(getTitles(workspace)).toEqual(["Face 2"]);
});

test.each(["watches", "scripts"])("refuses a listing of %s that leaves out a known file", async (directory) => {
  const { workspace, host } = await createWorkspace([{ script: "" }]);
  const list = host.list.bind(host);
  jest.spyOn(host, "list").mockImplementation(async (path) => (path === directory ? [] : list(path)));
  await expect(scanCollection(workspace)).rejects.toThrow("listing is incomplete");
});

test("reports a missing host directory instead of an empty collection", async () => {
  const { workspace, host } = await createWorkspace([{}]);
  jest.spyOn(host, "list").mockRejectedValue(new StorageError("notFound", "", "gone"));
  await expect(scanCollection(workspace)).rejects.toThrow("notFound");
});

test("lists a truncated definition with its title and the cause", async () => {
  const { workspace } = await createWorkspace([
    { definition: createDefinitionSource({ title: "Diver" }).slice(0, -30) },
  ]);
  expect(workspace.index.getFace("u1.xml")).toMatchObject({
    title: "Diver",
    unreadableCause: "The definition is cut off",
  });
});

test("reads a face again after a failed read", async () => {
  const host = new MemoryStorage();
  jest.spyOn(host, "read").mockRejectedValueOnce(new StorageError("failed", "watches/u1.xml", "busy"));
  const { workspace } = await createWorkspace([{}], host);
  await scanCollection(workspace);
  expect(workspace.index.getFace("u1.xml").unreadableCause).toBeNull();
});

test.each([
  ["the root attribute", { root: PROTECTED_ROOT }],
  ["an encrypted image", { layers: [createImageLayer(".img1.ppng")] }],
  ["an encrypted definition beside it", { resources: { "watches/u1.pxml": "x" } }],
])("marks a face as protected by %s", async (_, spec) => {
  const { workspace } = await createWorkspace([spec]);
  expect(workspace.index.getFaces().map((face) => face.protected)).toEqual([true]);
});

test("keeps the index of one host directory away from another", async () => {
  const { services, host } = await createWorkspace([{}]);
  expect(getTitles(await openWorkspace(services, { directoryId: "other", host, downloads: null }))).toEqual([]);
});

test("refuses a database from a newer release", async () => {
  const { workspace, services, host } = await createWorkspace();
  await workspace.database.query("PRAGMA user_version = 99");
  await expect(openTestWorkspace(services, host)).rejects.toThrow("newer Watchroll");
});
