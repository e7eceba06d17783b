import { FakeFtpClient, FakeFtpServer, TEST_FTP_LOGIN } from "../../dev/standIns/FakeFtpClient";
import { MemoryStorage } from "../../dev/standIns/MemoryStorage";
import { describeError } from "../../src/Model/errors";
import { FtpStorage } from "../../src/Services/Ftp/FtpStorage";
import { toBytes } from "../support/faces";

it.each<[Partial<FakeFtpServer>, string]>([
  [{ status: "stopped" }, "File manager not reachable"],
  [{ status: "stalled", timeoutMs: 10 }, "File manager not reachable"],
  [{ isLoginRefused: true }, "Check FTP user/password"],
  [{ failsWrites: true }, "Can't read or write a.txt"],
])("fails a write in the state %j with %j", async (state, expectedMessage) => {
  const server = Object.assign(new FakeFtpServer(new MemoryStorage()), state);
  const storage = new FtpStorage({
    createClient: () => new FakeFtpClient(server),
    login: TEST_FTP_LOGIN,
    basePath: "/",
  });
  expect(await storage.write("a.txt", toBytes("text")).catch(describeError)).toBe(expectedMessage);
});
