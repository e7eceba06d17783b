import type { FtpBehavior } from "../../dev/node/ftpServer/FtpBehavior";
import type { FileStorage } from "../../src/Services/FileStorage";
import { failCommand, getTextsByPath, startScriptedServer } from "./scriptedServer";

const IMAGES = { "images/.img200.jpg": "hidden", "images/dial.png": "dial" };
const FAILED = { code: "failed" };

async function listNames(storage: FileStorage, directory: string): Promise<string[]> {
  return (await storage.list(directory)).map((entry) => entry.name).sort();
}

describe("dot-files", () => {
  it.each<[string, Partial<FtpBehavior>]>([
    ["needs -a", {}],
    ["refuses MLSD -a", { commandsWithoutOptions: ["MLSD"], missingPathListing: "refused" }],
    ["lists nothing for MLSD -a", { commandsWithoutOptions: ["MLSD"], missingPathListing: "empty" }],
    ["follows a failed MLSD -a with 226", { commandsWithoutOptions: ["MLSD"], missingPathListing: "extraReply" }],
    ["has no MLSD", { unsupportedCommands: ["MLSD"] }],
    ["has plain LIST only", { unsupportedCommands: ["MLSD"], commandsWithoutOptions: ["LIST"], dotFiles: "listed" }],
  ])("are listed on a server that %s", async (_, behavior) => {
    const { storage } = await startScriptedServer(behavior, IMAGES);
    expect(await listNames(storage, "images")).toEqual([".img200.jpg", "dial.png"]);
  });

  it.each([[[]], [["SIZE"]]])("are found by name when hidden, with unsupported commands %j", async (commands) => {
    const { storage } = await startScriptedServer({ dotFiles: "hidden", unsupportedCommands: commands }, IMAGES);
    expect(await storage.stat("images/.img200.jpg")).toMatchObject({ sizeBytes: 6 });
  });
});

describe("verifyListing", () => {
  it.each(["images", "missing"])("rejects for %s if dot-files are hidden, and leaves no probe", async (directory) => {
    const { storage, files } = await startScriptedServer({ dotFiles: "hidden" }, IMAGES);
    await expect(storage.verifyListing(directory)).rejects.toMatchObject(FAILED);
    expect(getTextsByPath(files)).toEqual(IMAGES);
  });

  it("rejects if it cannot write the probe", async () => {
    const { storage } = await startScriptedServer(failCommand("STOR", { reply: "550 Read-only" }), IMAGES);
    await expect(storage.verifyListing("images")).rejects.toMatchObject(FAILED);
  });

  it("deletes the hidden probe that an interrupted call left", async () => {
    const behavior = { dotFiles: "hidden" as const, ...failCommand("DELE", "drop", 2) };
    const { storage, files } = await startScriptedServer(behavior, IMAGES);
    await expect(storage.verifyListing("images")).rejects.toMatchObject({ code: "unreachable" });
    expect(files.getSnapshot().size).toBe(3);

    await expect(storage.verifyListing("images")).rejects.toMatchObject(FAILED);
    expect(getTextsByPath(files)).toEqual(IMAGES);
  });

  it("is not disturbed by concurrent listings of the directory", async () => {
    const { storage, files } = await startScriptedServer();
    files.createDirectory("images");
    const calls = [1, 2, 3].flatMap(() => [storage.verifyListing("images"), storage.list("images")]);
    expect(await Promise.all(calls)).toEqual([undefined, [], undefined, [], undefined, []]);
  });
});

describe("list", () => {
  it("hides and deletes leftover probes", async () => {
    const probes = { "images/wr-probe.tmp": "", "images/.wr-probe.tmp": "" };
    const { storage, files } = await startScriptedServer({}, { ...IMAGES, ...probes });
    expect(await listNames(storage, "images")).toEqual([".img200.jpg", "dial.png"]);
    expect(getTextsByPath(files)).toEqual(IMAGES);
  });

  it.each(["face [1]", "face [1]/sub", "-dash", "a*"])("reads %s as a name, not as a glob or option", async (name) => {
    const { storage } = await startScriptedServer({}, { [`${name}/a.png`]: "a" });
    expect(await listNames(storage, name)).toEqual(["a.png"]);
  });

  it.each(["images", ""])("rejects for the unreadable directory %j, which lists as empty", async (directory) => {
    const { storage } = await startScriptedServer({ unreadableDirectories: [directory] }, IMAGES);
    await expect(storage.list(directory)).rejects.toMatchObject(FAILED);
  });

  it("rejects if a directory stays empty after a file is written into it", async () => {
    const { storage } = await startScriptedServer({ ignoredCommands: ["STOR"] }, {});
    await expect(storage.list("")).rejects.toMatchObject(FAILED);
  });

  it("accepts an empty directory on a server that refuses writes", async () => {
    const { storage, files } = await startScriptedServer(failCommand("STOR", { reply: "552 Disk full" }));
    files.createDirectory("scripts");
    expect(await storage.list("scripts")).toEqual([]);
  });

  it("does not report a forbidden directory as missing", async () => {
    const { storage } = await startScriptedServer(failCommand("CWD /images", { reply: "550 No access" }), IMAGES);
    await expect(storage.list("images")).rejects.toMatchObject(FAILED);
  });

  it("rejects if the server refuses every listing command", async () => {
    const { storage } = await startScriptedServer({ unsupportedCommands: ["MLSD", "LIST"] }, IMAGES);
    await expect(storage.list("images")).rejects.toMatchObject(FAILED);
  });

  it("rejects a listing with an unparsable line", async () => {
    const { storage } = await startScriptedServer({ extraListingLine: "?? lost.png" }, IMAGES);
    await expect(storage.list("images")).rejects.toMatchObject(FAILED);
  });

  it("rejects a listing that ends within a line", async () => {
    const { storage } = await startScriptedServer(failCommand("MLSD", "truncate"), { ["long".repeat(20)]: "a" });
    await expect(storage.list("")).rejects.toMatchObject(FAILED);
  });

  it("lists thousands of files", async () => {
    const names = Array.from({ length: 3000 }, (_, index) => `é${index}.png`);
    const { storage } = await startScriptedServer({}, Object.fromEntries(names.map((name) => [name, ""])));
    expect(await listNames(storage, "")).toEqual(names.sort());
  });
});
