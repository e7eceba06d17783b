import { createConnection } from "node:net";
import type { FtpBehavior } from "../../dev/node/ftpServer/FtpBehavior";
import { FakeFtpServer } from "../../dev/standIns/FakeFtpClient";
import { FakeHostAccess } from "../../dev/standIns/FakeHostAccess";
import { testConnection } from "../../src/Model/Access/testConnection";
import { SocketFtpClient } from "../../src/Services/Ftp/SocketFtpClient";
import { createAccessRequest } from "../support/access";
import { failCommand, getTextsByPath, startScriptedServer } from "./scriptedServer";

const SERVED_FILES = { "BeautifulWatches/watches/u1.xml": "face", "Download/face.watch": "archive" };

/** Setup's connection test over real sockets. */
async function startServer(behavior: Partial<FtpBehavior>) {
  const { server, files } = await startScriptedServer(behavior, SERVED_FILES);
  const hostAccess = new FakeHostAccess(files, new FakeFtpServer(files));
  hostAccess.createFtpClient = () => new SocketFtpClient(createConnection);
  const request = createAccessRequest({ ...server.login, port: String(server.login.port), basePath: "/sdcard" });
  return { files, runTest: () => testConnection(hostAccess, request, "ftpPassword.1") };
}

test.each<[string, Partial<FtpBehavior>]>([
  ["lists a missing directory as empty", {}],
  [
    "accepts one connection and no extensions",
    { maxConnectionCount: 1, unsupportedCommands: ["EPSV", "MLSD", "SIZE"] },
  ],
])("finds the host directory on a server that %s", async (_, behavior) => {
  const { runTest } = await startServer(behavior);
  expect(await runTest()).toMatchObject({ basePath: "/BeautifulWatches", downloadsPath: "/Download" });
});

test("fails at the write on a read-only server", async () => {
  const { runTest } = await startServer(failCommand("STOR", { reply: "550 Permission denied" }));
  await expect(runTest()).rejects.toThrow("Can't write to the WatchMaker folder");
});

test("leaves no file behind on a server that only claims to rename", async () => {
  const { files, runTest } = await startServer(failCommand("RNTO", { reply: "250 Renamed" }));
  await expect(runTest()).rejects.toThrow("Can't rename");
  expect(getTextsByPath(files)).toEqual(SERVED_FILES);
});
