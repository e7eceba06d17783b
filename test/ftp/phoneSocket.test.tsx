/** The client on react-native-tcp-socket's own JavaScript, with its Android module imitated over node:net. */
import { openTcpSocket } from "../../src/Device/openTcpSocket";
import { FtpStorage } from "../../src/Services/Ftp/FtpStorage";
import { SocketFtpClient } from "../../src/Services/Ftp/SocketFtpClient";
import { toBytes } from "../support/faces";
import { describeStorageContract } from "../support/storageContract";
import { failCommand, startScriptedServer } from "./scriptedServer";

jest.mock("react-native-tcp-socket", () => {
  jest.requireActual("react-native").NativeModules.TcpSockets =
    jest.requireActual("./nativeTcpSockets").nativeTcpSockets;
  return jest.requireActual("react-native-tcp-socket");
});

const storages: FtpStorage[] = [];
afterEach(() => storages.splice(0).forEach((storage) => storage.close()));

async function openPhoneStorage(...serverArguments: Parameters<typeof startScriptedServer>) {
  const { server, files } = await startScriptedServer(...serverArguments);
  files.createDirectory("base");
  const createClient = () => new SocketFtpClient(openTcpSocket);
  const storage = new FtpStorage({ createClient, login: server.login, basePath: "/base" });
  storages.push(storage);
  return { server, storage };
}

describeStorageContract("FtpStorage on the phone's socket", async () => (await openPhoneStorage()).storage);

it("reconnects after an idle disconnect", async () => {
  const { server, storage } = await openPhoneStorage();
  await storage.write("a.txt", toBytes("text"));
  server.disconnectClients();
  expect(await storage.read("a.txt")).toHaveLength(4);
});

it("repeats an upload whose connection was dropped", async () => {
  const { storage } = await openPhoneStorage(failCommand("STOR", "drop", 1));
  await expect(storage.write("a.txt", toBytes("text"))).resolves.toBeUndefined();
});

it("rejects with unreachable when the server is stopped", async () => {
  const { server, storage } = await openPhoneStorage();
  await server.stop();
  await expect(storage.list("")).rejects.toMatchObject({ code: "unreachable" });
});
