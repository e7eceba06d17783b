import { createConnection } from "node:net";
import { inspect } from "node:util";
import { openNodeFtpStorage } from "../../dev/node/openNodeFtpStorage";
import { describeError } from "../../src/Model/errors";
import type { FileStorage } from "../../src/Services/FileStorage";
import type { FtpSocket } from "../../src/Services/Ftp/FtpSocket";
import { FtpStorage } from "../../src/Services/Ftp/FtpStorage";
import { SocketFtpClient } from "../../src/Services/Ftp/SocketFtpClient";
import { failCommand, startScriptedServer } from "./scriptedServer";

const FILES = { "a.txt": "text" };
const UNREACHABLE = { code: "unreachable" };

function readConcurrently(storage: FileStorage, callCount: number): Promise<Uint8Array>[] {
  return Array.from({ length: callCount }, () => storage.read("a.txt"));
}

function countCommands(commandLines: string[], command: string): number {
  return commandLines.filter((line) => line.startsWith(command)).length;
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe("the connection pool", () => {
  it("opens one connection for sequential calls", async () => {
    const { storage, server } = await startScriptedServer({}, FILES);
    await storage.read("a.txt");
    await storage.list("");
    expect(countCommands(server.commandLines, "USER")).toBe(1);
  });

  it("opens three connections for many concurrent calls", async () => {
    const { storage, server } = await startScriptedServer({}, FILES);
    await Promise.all(readConcurrently(storage, 50));
    expect(server.peakConnectionCount).toBe(3);
  });

  it.each([421, 530, "silence"] as const)("uses one connection if the second gets %s", async (excessConnection) => {
    const { storage } = await startScriptedServer({ maxConnectionCount: 1, excessConnection }, FILES);
    expect(await Promise.all(readConcurrently(storage, 20))).toHaveLength(20);
  });

  it("waits for a server at its limit to release the previous connection", async () => {
    const { storage, server } = await startScriptedServer({ maxConnectionCount: 0 }, FILES);
    setTimeout(() => (server.behavior.maxConnectionCount = 1), 50);
    expect(await storage.read("a.txt")).toHaveLength(4);
  });

  it("reconnects after an idle disconnect", async () => {
    const { storage, server } = await startScriptedServer({}, FILES);
    await Promise.all(readConcurrently(storage, 20));
    server.disconnectClients();
    expect(await Promise.all(readConcurrently(storage, 20))).toHaveLength(20);
  });

  it("replaces a connection that was idle for minutes", async () => {
    const { storage, server } = await startScriptedServer({}, FILES);
    await storage.read("a.txt");
    jest.spyOn(Date, "now").mockReturnValue(Date.now() + 300_000);
    await storage.read("a.txt");
    expect(countCommands(server.commandLines, "USER")).toBe(2);
  });

  it("fails queued calls together with the first timeout", async () => {
    const { storage, server } = await startScriptedServer(failCommand("RETR", "stall"), FILES, { timeoutMs: 300 });
    const results = await Promise.allSettled(readConcurrently(storage, 30));
    expect(results).toMatchObject(results.map(() => ({ reason: UNREACHABLE })));
    expect(countCommands(server.commandLines, "RETR")).toBeLessThanOrEqual(3);
  });

  it("connects again once a stopped server is back", async () => {
    const { storage, server } = await startScriptedServer({}, FILES);
    await storage.read("a.txt");
    await server.stop();
    await expect(storage.read("a.txt")).rejects.toMatchObject(UNREACHABLE);
    await server.start();
    expect(await storage.read("a.txt")).toHaveLength(4);
  });

  it("repeats a call only once if the server keeps dropping the connection", async () => {
    const { storage, server } = await startScriptedServer(failCommand("RETR", "drop"), FILES);
    await expect(storage.read("a.txt")).rejects.toMatchObject(UNREACHABLE);
    expect(countCommands(server.commandLines, "RETR")).toBe(2);
  });

  it("rejects running, queued and later calls once closed", async () => {
    const { storage, server } = await startScriptedServer({}, FILES);
    await storage.read("a.txt");
    server.behavior.getFault = () => "stall";
    const calls = readConcurrently(storage, 5);
    storage.close();
    const results = await Promise.allSettled([...calls, storage.read("a.txt")]);
    expect(results).toMatchObject(results.map(() => ({ reason: UNREACHABLE })));
  });
});

describe("the timeout", () => {
  it("shows “File manager not reachable” after 10 s on a socket that emits no event", async () => {
    jest.useFakeTimers();
    const silentSocket: FtpSocket = { on: jest.fn(), write: jest.fn(), destroy: jest.fn() };
    const login = { host: "127.0.0.1", port: 2121, user: "", password: "" };
    const storage = new FtpStorage({
      createClient: () => new SocketFtpClient(() => silentSocket),
      login,
      basePath: "/",
    });
    const onError = jest.fn(describeError);
    void storage.list("").catch(onError);

    await jest.advanceTimersByTimeAsync(9_999);
    expect(onError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onError).toHaveReturnedWith("File manager not reachable");
  });

  it("measures inactivity, not the duration of a call", async () => {
    const { storage } = await startScriptedServer({ replyDelayMs: 60 }, FILES, { timeoutMs: 450 });
    expect(await storage.read("a.txt")).toHaveLength(4);
  });

  it("ends a download whose data stops", async () => {
    const behavior = failCommand("RETR", { reply: "150 Opening\r\n226 Transfer complete" });
    const { storage } = await startScriptedServer(behavior, FILES, { timeoutMs: 200 });
    await expect(storage.read("a.txt")).rejects.toMatchObject(UNREACHABLE);
  });
});

describe("a refused login", () => {
  async function readWithPassword(password: string) {
    const { server } = await startScriptedServer({}, FILES);
    const storage = openNodeFtpStorage({ login: { ...server.login, password }, basePath: "/" });
    const errors = await Promise.all(readConcurrently(storage, 5).map((call) => call.catch((error: unknown) => error)));
    return { errors, commandLines: server.commandLines };
  }

  it("shows “Check FTP user/password”", async () => {
    const { errors } = await readWithPassword("wrong");
    expect(new Set(errors.map(describeError))).toEqual(new Set(["Check FTP user/password"]));
  });

  it("is sent once for all queued calls", async () => {
    expect(countCommands((await readWithPassword("wrong")).commandLines, "PASS")).toBe(1);
  });

  it("keeps the password out of the error, although the server echoes it", async () => {
    expect(inspect((await readWithPassword("hunter2")).errors)).not.toContain("hunter2");
  });

  it("is not sent if the password has a line break", async () => {
    expect((await readWithPassword("x\r\nDELE /a.txt")).commandLines).toEqual([]);
  });
});

it("leaves no socket open after failed and successful transfers", async () => {
  const { server } = await startScriptedServer(failCommand("RETR", { reply: "550 Failed" }, 1), FILES);
  const openSocket = jest.fn((address: { host: string; port: number }) => createConnection(address));
  const client = new SocketFtpClient(openSocket);
  await client.connect(server.login);
  await expect(client.get("/a.txt")).rejects.toMatchObject({ code: "failed" });
  await client.put("/b.txt", await client.get("/a.txt"));
  client.close();
  expect(openSocket.mock.results.map(({ value }) => value.destroyed)).toEqual([true, true, true, true]);
});
