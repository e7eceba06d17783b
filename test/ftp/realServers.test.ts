import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { NodeStorage } from "../../dev/node/NodeStorage";
import { openNodeFtpStorage } from "../../dev/node/openNodeFtpStorage";
import { TEST_FTP_LOGIN } from "../../dev/standIns/FakeFtpClient";
import { createEditPlanner } from "../../src/Model/Operations/planEdit";
import type { FileStorage } from "../../src/Services/FileStorage";
import type { FtpStorage } from "../../src/Services/Ftp/FtpStorage";
import { createArchive, createImageLayer, HAND_LAYERS } from "../support/faces";
import { describeStorageContract } from "../support/storageContract";
import { createWorkspace, installArchives, readTree, runOperation, undoOperation } from "../support/workspace";
import { REAL_SERVERS, type RunningServer } from "./realServers";

const rootDirectory = fs.mkdtempSync(path.join(tmpdir(), "ftp-root-"));
afterAll(() => fs.rmSync(rootDirectory, { recursive: true }));
afterEach(() => jest.restoreAllMocks());

function createDirectory(): string {
  return fs.mkdtempSync(path.join(rootDirectory, "host [1] "));
}

/** The files of `directory` after each step. */
async function runCoreJob(host: FileStorage, directory: string): Promise<Record<string, string>[]> {
  const archives = await Promise.all(
    ["Café", "Diver", "表"].map((title) =>
      createArchive({
        title,
        layers: [createImageLayer(".img1.png"), ...HAND_LAYERS],
        script: "-- one\n-- two\r\n",
        resources: { "images/.img1.png": `\r\n\n${title}` },
      }),
    ),
  );
  const { workspace } = await createWorkspace([], host);
  const trees: Record<string, string>[] = [];
  const recordTree = async () => trees.push(await readTree(new NodeStorage(directory)));

  const install = await installArchives(workspace, ...archives);
  await recordTree();
  const edit = await runOperation(workspace, createEditPlanner({ name: "addWidget", widget: "stopwatch" }));
  await recordTree();
  const undoEdit = await undoOperation(workspace, edit);
  await recordTree();
  const undoInstall = await undoOperation(workspace, install);
  await recordTree();
  expect([install, edit, undoEdit, undoInstall].map((result) => result.updated)).toEqual([3, 3, 3, 3]);
  return trees;
}

describe.each(Object.entries(REAL_SERVERS))("%s", (_, startServer) => {
  const storages: FtpStorage[] = [];
  let server: RunningServer;

  function openStorage(directory: string, password = TEST_FTP_LOGIN.password): FtpStorage {
    const login = { ...TEST_FTP_LOGIN, port: server.port, password };
    const storage = openNodeFtpStorage({ login, basePath: path.basename(directory) });
    storages.push(storage);
    return storage;
  }

  beforeAll(async () => {
    server = await startServer(rootDirectory);
  });
  afterEach(() => storages.splice(0).forEach((storage) => storage.close()));
  afterAll(() => server.stop());

  describeStorageContract("FtpStorage", () => openStorage(createDirectory()));

  it("rejects a wrong password with loginRefused", async () => {
    await expect(openStorage(createDirectory(), "wrong").list("")).rejects.toMatchObject({ code: "loginRefused" });
  });

  it("gives the same bytes as direct access after install, stopwatch and undo", async () => {
    // The ids of installed faces come from the clock.
    jest.spyOn(Date, "now").mockReturnValue(Date.now());
    const [directDirectory, ftpDirectory] = [createDirectory(), createDirectory()];
    const expectedTrees = await runCoreJob(new NodeStorage(directDirectory), directDirectory);
    expect(await runCoreJob(openStorage(ftpDirectory), ftpDirectory)).toEqual(expectedTrees);
  });
});
