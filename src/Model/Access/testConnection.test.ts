import { FakeFtpServer } from "../../../dev/standIns/FakeFtpClient";
import { FakeHostAccess } from "../../../dev/standIns/FakeHostAccess";
import { MemoryStorage } from "../../../dev/standIns/MemoryStorage";
import { createAccessRequest } from "../../../test/support/access";
import { toBytes } from "../../../test/support/faces";
import { describeError } from "../errors";
import type { AccessFormValues } from "./accessRequest";
import { testConnection, type TestStep } from "./testConnection";

function createPhone(directories = ["BeautifulWatches", "Download", "DCIM"]) {
  const storage = new MemoryStorage();
  for (const directory of directories) storage.createDirectory(directory);
  const server = new FakeFtpServer(storage);
  const hostAccess = new FakeHostAccess(storage, server);
  const steps: TestStep[] = [];
  const runTest = (fields: Partial<AccessFormValues> = {}) =>
    testConnection(hostAccess, createAccessRequest(fields), "ftpPassword.1", { onStep: (step) => steps.push(step) });
  const getFailure = (fields: Partial<AccessFormValues> = {}) =>
    runTest(fields).then(
      () => null,
      (error: unknown) => ({ step: steps.at(-1), message: describeError(error) }),
    );
  return { storage, server, hostAccess, steps, runTest, getFailure };
}

describe("finding the host directory", () => {
  test.each([
    ["below the base path", "/"],
    ["at the base path", "/BeautifulWatches"],
    ["above the base path", "/BeautifulWatches/watches"],
    ["beside the base path", "/DCIM"],
    ["when the base path repeats the server's own root", "/storage/emulated/0/BeautifulWatches"],
  ])("finds it %s", async (_, basePath) => {
    expect(await createPhone().runTest({ basePath })).toMatchObject({ basePath: "/BeautifulWatches" });
  });

  test("finds it and the downloads on a server that serves the whole file system", async () => {
    const phone = createPhone(["storage/emulated/0/BeautifulWatches", "storage/emulated/0/Download"]);
    expect(await phone.runTest()).toMatchObject({
      basePath: "/storage/emulated/0/BeautifulWatches",
      downloadsPath: "/storage/emulated/0/Download",
    });
  });

  test("knows it by its content when it is the server's root", async () => {
    expect(await createPhone(["watches", "preview"]).runTest()).toMatchObject({ basePath: "/", downloadsPath: null });
  });

  test("knows an empty granted directory by its name", async () => {
    const { hostAccess, runTest } = createPhone();
    const treeUri = (await hostAccess.requestFolderGrant())!;
    expect(await runTest({ mode: "folderGrant", treeUri })).toEqual({ mode: "folderGrant", treeUri, directory: "" });
  });

  test("refuses a directory that is not the host's, before any write", async () => {
    const phone = createPhone(["Pictures/watches", "Pictures/images"]);
    const failure = await phone.getFailure({ basePath: "/Pictures" });
    expect(failure).toEqual({ step: "find", message: "Can't find the WatchMaker folder" });
  });
});

test("reports its steps in order", async () => {
  const { steps, runTest } = createPhone();
  await runTest();
  expect(steps).toEqual(["connect", "find", "write", "rename"]);
});

test.each(["ftp", "direct"] as const)("leaves no file behind in %s mode", async (mode) => {
  const { storage, runTest } = createPhone();
  await runTest({ mode });
  expect(await storage.list("BeautifulWatches")).toEqual([]);
});

test("leaves no file behind when the write fails halfway", async () => {
  const { storage, server, getFailure } = createPhone();
  server.failsWrites = true;
  expect(await getFailure()).toEqual({ step: "write", message: "Can't write to the WatchMaker folder" });
  expect(await storage.list("BeautifulWatches")).toEqual([]);
});

test("removes the file that a dropped connection left from an earlier test", async () => {
  const { storage, runTest } = createPhone();
  await storage.write("BeautifulWatches/wr-test-renamed.tmp", toBytes("left over"));
  await runTest();
  expect(await storage.list("BeautifulWatches")).toEqual([]);
});

test("fails when a rename reports success and has no effect", async () => {
  const { storage, getFailure } = createPhone();
  jest.spyOn(storage, "rename").mockResolvedValue();
  expect(await getFailure()).toMatchObject({ step: "rename" });
});

test("says that a stopped server is not reachable", async () => {
  const { server, getFailure } = createPhone();
  server.status = "stopped";
  expect(await getFailure()).toEqual({ step: "connect", message: "File manager not reachable" });
});

test("asks to check a refused login", async () => {
  const failure = await createPhone().getFailure({ password: "wrong" });
  expect(failure).toEqual({ step: "connect", message: "Check FTP user/password" });
});

test("fails when the user denies the storage permission", async () => {
  const { hostAccess, getFailure } = createPhone();
  hostAccess.hasStoragePermission = hostAccess.acceptsPermissionPrompt = false;
  expect(await getFailure({ mode: "direct" })).toEqual({
    step: "connect",
    message: "No permission to open your files",
  });
});
