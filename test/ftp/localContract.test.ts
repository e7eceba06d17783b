import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { NodeStorage } from "../../dev/node/NodeStorage";
import { FakeFtpClient, FakeFtpServer, TEST_FTP_LOGIN } from "../../dev/standIns/FakeFtpClient";
import { MemoryStorage } from "../../dev/standIns/MemoryStorage";
import { FtpStorage } from "../../src/Services/Ftp/FtpStorage";
import { describeStorageContract } from "../support/storageContract";

const rootDirectory = fs.mkdtempSync(path.join(tmpdir(), "storage-contract-"));
afterAll(() => fs.rmSync(rootDirectory, { recursive: true }));

describeStorageContract("MemoryStorage", () => new MemoryStorage());

describeStorageContract("NodeStorage", () => new NodeStorage(fs.mkdtempSync(path.join(rootDirectory, "root-"))));

describeStorageContract("FtpStorage over the fake client", () => {
  const server = new FakeFtpServer(new MemoryStorage());
  server.storage.createDirectory("base/path");
  return new FtpStorage({
    createClient: () => new FakeFtpClient(server),
    login: TEST_FTP_LOGIN,
    basePath: "/base/path",
  });
});
