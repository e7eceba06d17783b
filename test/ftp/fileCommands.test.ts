import fc from "fast-check";
import { toBytes } from "../support/faces";
import { failCommand, getTextsByPath, startScriptedServer } from "./scriptedServer";

const FILES = { "a.txt": "first", "b.txt": "second" };
const FAILED = { code: "failed" };

describe("a positive reply without an effect", () => {
  it("fails a rename", async () => {
    const { storage } = await startScriptedServer({ ignoredCommands: ["RNTO"] }, FILES);
    await expect(storage.rename("a.txt", "c.txt")).rejects.toMatchObject(FAILED);
  });

  it("fails a delete", async () => {
    const { storage } = await startScriptedServer({ ignoredCommands: ["DELE"] }, FILES);
    await expect(storage.delete("a.txt")).rejects.toMatchObject(FAILED);
  });

  it("fails a write into a new directory", async () => {
    const { storage } = await startScriptedServer({ ignoredCommands: ["MKD"] }, FILES);
    await expect(storage.write("new/c.txt", toBytes("c"))).rejects.toMatchObject(FAILED);
  });

  it("does not count as a set file time", async () => {
    const { storage } = await startScriptedServer({ ignoredCommands: ["MFMT"] }, FILES);
    expect(await storage.setModifiedTime("a.txt", Date.UTC(2020, 0, 1))).toBe(false);
  });
});

describe("a transfer", () => {
  it("fails if the upload is truncated and the reply is 226", async () => {
    const { storage } = await startScriptedServer(failCommand("STOR", "truncate"), FILES);
    await expect(storage.write("c.txt", toBytes("0123456789"))).rejects.toMatchObject(FAILED);
  });

  it.each([[[]], [["SIZE"]]])("fails if the download is truncated, with unsupported commands %j", async (commands) => {
    const behavior = { unsupportedCommands: commands, ...failCommand("RETR", "truncate", 1) };
    const { storage } = await startScriptedServer(behavior, FILES);
    await expect(storage.read("a.txt")).rejects.toMatchObject(FAILED);
  });

  it("fails only its own call when the server aborts it and then sends an extra 226", async () => {
    const fault = { reply: "150 Opening\r\n552 Disk full\r\n226 Closing" };
    const { storage } = await startScriptedServer(failCommand("STOR", fault), FILES, { maxConnectionCount: 1 });
    await expect(storage.write("c.txt", new Uint8Array(1_000_000))).rejects.toMatchObject(FAILED);
    expect(await storage.stat("b.txt")).toMatchObject({ sizeBytes: 6 });
  });

  it("does not report an existing file as missing when RETR is refused", async () => {
    const { storage } = await startScriptedServer(failCommand("RETR", { reply: "550 Failed to open file" }), FILES);
    await expect(storage.read("a.txt")).rejects.toMatchObject(FAILED);
  });

  it("creates a directory again that was deleted during the session", async () => {
    const { storage, server, files } = await startScriptedServer({}, FILES);
    await storage.write("new/c.txt", toBytes("c"));
    let isDirectoryMissing = true;
    server.behavior.getFault = (commandLine) => {
      isDirectoryMissing &&= commandLine !== "MKD /new";
      return isDirectoryMissing && /^(STOR|CWD) \/new/.test(commandLine) ? { reply: "550 No such directory" } : null;
    };
    await storage.write("new/d.txt", toBytes("d"));
    expect(getTextsByPath(files)["new/d.txt"]).toBe("d");
  });
});

describe("stat", () => {
  it.each(["450 Busy", "451 Local error", "501 Syntax error", "530 Not logged in", "550 Permission denied", "213 ?"])(
    "does not take the reply %j for a missing file",
    async (reply) => {
      const { storage } = await startScriptedServer(failCommand("SIZE /b.txt", { reply }), FILES);
      await storage.stat("a.txt");
      await expect(storage.stat("b.txt")).rejects.toMatchObject(FAILED);
    },
  );

  it("finds a file on a server that accepts CWD for files", async () => {
    const { storage } = await startScriptedServer(failCommand("CWD /a.txt", { reply: "250 OK" }), FILES);
    expect(await storage.stat("a.txt")).toMatchObject({ sizeBytes: 5 });
  });
});

describe("rename", () => {
  it("refuses another directory, where a server may rename within the source directory", async () => {
    const { storage, server } = await startScriptedServer({}, FILES);
    await expect(storage.rename("a.txt", "other/a.txt")).rejects.toMatchObject(FAILED);
    expect(server.commandLines).toEqual([]);
  });

  it.each(["drop", "loseReply"] as const)("takes effect once after the fault %s on RNTO", async (fault) => {
    const { storage, files } = await startScriptedServer(failCommand("RNTO", fault, 1), FILES);
    await storage.rename("a.txt", "c.txt");
    expect(getTextsByPath(files)).toEqual({ "b.txt": "second", "c.txt": "first" });
  });
});

describe("a name", () => {
  const UNSAFE_NAMES = ["x\r\nDELE /a.txt", "x\nDELE /a.txt", "a.txt\0", "a.txt ", '"a.txt"', "x/../a.txt", "x\\a.txt"];

  it.each(UNSAFE_NAMES)("like %j is refused by every method before it is sent", async (name) => {
    const { storage, server } = await startScriptedServer({}, FILES);
    const results = await Promise.allSettled([
      storage.list(name),
      storage.verifyListing(name),
      storage.stat(name),
      storage.read(name),
      storage.write(name, toBytes("text")),
      storage.rename("b.txt", name),
      storage.delete(name),
      storage.setModifiedTime(name, 0),
    ]);
    expect(results).toMatchObject(results.map(() => ({ status: "rejected", reason: FAILED })));
    expect(server.commandLines.filter((line) => !/^(USER|PASS|OPTS|TYPE) /.test(line))).toEqual([]);
  });

  it("never makes a write and a delete change another file", async () => {
    const { storage, files } = await startScriptedServer({}, FILES);
    const affix = fc.string({ unit: fc.constantFrom(..." \t\r\n\"'\\.;*[\u00a0\u2028"), maxLength: 3 });
    const property = fc.asyncProperty(affix, affix, async (prefix, suffix) => {
      fc.pre(prefix + suffix !== "");
      await Promise.allSettled([storage.write(`${prefix}a.txt${suffix}`, toBytes("other"))]);
      await Promise.allSettled([storage.delete(`${prefix}a.txt${suffix}`)]);
      expect(getTextsByPath(files)).toEqual(FILES);
    });
    await fc.assert(property, { seed: 1 });
  });
});
