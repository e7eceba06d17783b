import { MemoryStorage } from "../../../dev/standIns/MemoryStorage";
import { backUpCollection, listBackupNames, readZipEntries } from "../../../test/support/backups";
import {
  createDefinitionSource,
  createImageLayer,
  PROTECTED_ROOT,
  toBytes,
  type FaceSpec,
} from "../../../test/support/faces";
import { createWorkspace, readTree, runOperation } from "../../../test/support/workspace";
import type { FileEntry } from "../../Services/FileStorage";
import { StorageError } from "../../Services/StorageError";
import { decodeText } from "../Format/text";
import { executePlan } from "../Operations/executePlan";
import { planOperation, refreshCollection } from "../Operations/planOperation";
import type { Workspace } from "../Workspace";
import { STAGING_PATH } from "./backupDirectory";
import { planBackup, planCollectionBackup } from "./planBackup";

const DIVER: FaceSpec = {
  title: "Diver [blue] [sport]",
  layers: [createImageLayer(".img200.jpg")],
  resources: { "images/.img200.jpg": "dial" },
};
const THREE_FACES = [DIVER, { title: "Pilot" }, { title: "Field" }];
const WRITE_FAILURE = "Can't save the backup. Check that the phone has enough free space.";

class DotFileHidingStorage extends MemoryStorage {
  override async list(directory: string): Promise<FileEntry[]> {
    return (await super.list(directory)).filter((entry) => !entry.name.startsWith("."));
  }

  override async verifyListing(): Promise<void> {
    throw new StorageError("failed", "images", "the probe file is not listed");
  }
}

async function readBackupEntries(workspace: Workspace): Promise<Record<string, Uint8Array>> {
  const [fileName] = await listBackupNames(workspace.documents);
  return readZipEntries(await workspace.documents.read(`Backups/${fileName}`));
}

/** The text of each file in the backup's first watch. */
async function readFirstWatch(workspace: Workspace): Promise<Record<string, string>> {
  const entries = await readZipEntries(Object.values(await readBackupEntries(workspace))[0]!);
  return Object.fromEntries(Object.entries(entries).map(([name, content]) => [name, decodeText(content)]));
}

function freezeClock(now: Date): void {
  jest.useFakeTimers({ now, doNotFake: ["setTimeout", "setImmediate", "nextTick", "performance", "queueMicrotask"] });
}

afterEach(() => jest.useRealTimers());

describe("the file", () => {
  test("is named after the local date and time", async () => {
    const { workspace } = await createWorkspace([DIVER]);
    freezeClock(new Date(2025, 0, 2, 3, 4));
    expect(await backUpCollection(workspace)).toBe("Backups/backup-20250102-0304.zip");
  });

  test("does not replace a backup of the same minute", async () => {
    const { workspace } = await createWorkspace([DIVER]);
    freezeClock(new Date(2025, 0, 2, 3, 4));
    await backUpCollection(workspace);
    await backUpCollection(workspace);
    expect(await listBackupNames(workspace.documents)).toEqual([
      "backup-20250102-0304 (2).zip",
      "backup-20250102-0304.zip",
    ]);
  });

  test("has a version 1 manifest that lists the watches in order", async () => {
    const { workspace } = await createWorkspace([DIVER, { title: "Diver" }, { title: "../Café/表" }]);
    freezeClock(new Date("2025-01-02T03:04:05Z"));
    await backUpCollection(workspace);
    expect(JSON.parse(decodeText((await readBackupEntries(workspace))["manifest.json"]!))).toEqual({
      version: 1,
      createdAt: "2025-01-02T03:04:05.000Z",
      watches: [
        { file: "0001 Diver.watch", title: "Diver [blue] [sport]", tags: ["blue", "sport"] },
        { file: "0002 Diver.watch", title: "Diver", tags: [] },
        { file: "0003 Café 表.watch", title: "../Café/表", tags: [] },
      ],
    });
  });

  test("holds each face with its script, preview and images", async () => {
    const { workspace } = await createWorkspace([{ ...DIVER, script: "var_x = 1" }]);
    await backUpCollection(workspace);
    expect(await readFirstWatch(workspace)).toEqual({
      "watch.xml": createDefinitionSource(DIVER),
      "scripts/script.txt": "var_x = 1",
      "preview.jpg": "preview bytes",
      "images/.img200.jpg": "dial",
    });
  });

  test("is not created for an empty collection", async () => {
    const { workspace } = await createWorkspace();
    await runOperation(workspace, planBackup);
    expect(await listBackupNames(workspace.documents)).toEqual([]);
  });

  test("is written and read back one face at a time", async () => {
    const faces = Array.from({ length: 20 }, (): FaceSpec => ({ preview: new Uint8Array(100_000) }));
    const { workspace } = await createWorkspace(faces);
    const append = jest.spyOn(workspace.documents, "append");
    const readRange = jest.spyOn(workspace.documents, "readRange");
    await backUpCollection(workspace);
    const byteCounts = [
      ...append.mock.calls.map(([, bytes]) => bytes.length),
      ...readRange.mock.calls.map(([, , count]) => count),
    ];
    expect(Math.max(...byteCounts)).toBeLessThan(102_000);
  });
});

describe("faces that need care", () => {
  test.each<[string, FaceSpec]>([
    ["a protected face", { root: PROTECTED_ROOT, title: "Locked" }],
    ["an unreadable face", { definition: '<Watch name="Cut"><Layer ' }],
  ])("copies %s as it is", async (_, face) => {
    const { workspace } = await createWorkspace([face]);
    await backUpCollection(workspace);
    expect((await readFirstWatch(workspace))["watch.xml"]).toBe(face.definition ?? createDefinitionSource(face));
  });

  test("copies an encrypted definition as it is", async () => {
    const { workspace, host } = await createWorkspace();
    await host.write("watches/u1.pxml", toBytes("cipher text"));
    await runOperation(workspace, planCollectionBackup);
    expect(await readFirstWatch(workspace)).toEqual({ "watch.pxml": "cipher text" });
  });

  test("names an unreadable face, whose images are unknown", async () => {
    const { workspace } = await createWorkspace([{ definition: '<Watch name="Cut"><Layer ' }]);
    const { notes } = await runOperation(workspace, planBackup);
    expect(notes).toMatchObject([{ title: "Cut", note: expect.stringContaining("without its images") }]);
  });

  test("names a face whose image disappears after the plan", async () => {
    const { workspace, host, ids } = await createWorkspace([DIVER]);
    const plan = await planOperation(workspace, planBackup, ids);
    await host.delete("images/.img200.jpg");
    const { notes } = await executePlan(workspace, plan);
    expect(notes).toMatchObject([{ title: "Diver", note: expect.stringContaining(".img200.jpg") }]);
  });

  test("skips a face that changes after the plan, and backs up the others", async () => {
    const { workspace, host, ids } = await createWorkspace(THREE_FACES);
    const plan = await planOperation(workspace, planBackup, ids);
    await host.write("watches/u2.xml", toBytes(createDefinitionSource({ title: "Edited" })));
    expect(await executePlan(workspace, plan)).toMatchObject({
      updated: 2,
      skipped: [{ title: "Pilot", reason: "failed" }],
    });
    expect(Object.keys(await readBackupEntries(workspace))).toEqual([
      "0001 Diver.watch",
      "0002 Field.watch",
      "manifest.json",
    ]);
  });

  test("includes an image that the storage hides from listings", async () => {
    const { workspace } = await createWorkspace([DIVER], new DotFileHidingStorage());
    await backUpCollection(workspace);
    expect(await readFirstWatch(workspace)).toMatchObject({ "images/.img200.jpg": "dial" });
  });

  test("names a face whose script builds image names when the listing hides files", async () => {
    const face = {
      title: "Frames",
      script: 'name = ".img" .. index .. ".png"',
      resources: { "images/.img1.png": "a" },
    };
    const { workspace } = await createWorkspace([face], new DotFileHidingStorage());
    expect((await runOperation(workspace, planBackup)).notes).toMatchObject([{ title: "Frames" }]);
  });

  test("refuses the backup when a failed listing leaves out a script", async () => {
    const { workspace, host } = await createWorkspace([{ title: "Scripted", script: "var_x = 1" }]);
    const list = host.list.bind(host);
    jest.spyOn(host, "list").mockImplementation(async (directory) => (directory === "scripts" ? [] : list(directory)));
    await expect(runOperation(workspace, planBackup)).rejects.toThrow("The folder listing is incomplete");
  });
});

describe("a run that does not finish", () => {
  test.each<[string, (content: Uint8Array) => Uint8Array]>([
    ["discards writes", () => new Uint8Array()],
    ["cuts writes short", (content) => content.subarray(0, -1)],
    ["flips bits", (content) => content.map((byte, index) => (index === 50 ? byte ^ 1 : byte))],
  ])("fails and keeps older backups when the destination %s", async (_, corrupt) => {
    const { workspace } = await createWorkspace(THREE_FACES);
    const { documents } = workspace;
    await backUpCollection(workspace);
    const treeBefore = await readTree(documents);
    const append = documents.append.bind(documents);
    jest.spyOn(documents, "append").mockImplementation((path, content) => append(path, corrupt(content)));
    const { updated, skipped } = await runOperation(workspace, planBackup);
    expect({ updated, causes: skipped.map((item) => item.cause) }).toEqual({
      updated: 0,
      causes: Array(3).fill(WRITE_FAILURE),
    });
    expect(await readTree(documents)).toEqual(treeBefore);
  });

  test("fails when the destination keeps the tail of a longer leftover", async () => {
    const { workspace, ids } = await createWorkspace([DIVER]);
    const plan = await planOperation(workspace, planBackup, ids);
    const write = workspace.documents.write.bind(workspace.documents);
    jest
      .spyOn(workspace.documents, "write")
      .mockImplementation((path, content) => write(path, Uint8Array.of(...content, 1, 2, 3)));
    expect((await executePlan(workspace, plan)).updated).toBe(0);
  });

  test("leaves no file and reports no success after Cancel", async () => {
    const { workspace, ids } = await createWorkspace(THREE_FACES);
    const abortController = new AbortController();
    const control = { signal: abortController.signal, onProgress: () => abortController.abort() };
    const { updated } = await executePlan(workspace, await planOperation(workspace, planBackup, ids), control);
    expect({ updated, fileNames: await listBackupNames(workspace.documents) }).toEqual({ updated: 0, fileNames: [] });
  });

  test("stops at the first timeout and leaves no file", async () => {
    const { workspace, host, ids } = await createWorkspace([{ preview: null }, { preview: null }, { preview: null }]);
    const plan = await planOperation(workspace, planBackup, ids);
    const content = await host.read("watches/u1.xml");
    const read = jest.spyOn(host, "read").mockRejectedValue(new StorageError("unreachable", "", "timeout"));
    read.mockResolvedValueOnce(content);
    await executePlan(workspace, plan);
    expect({ readCount: read.mock.calls.length, fileNames: await listBackupNames(workspace.documents) }).toEqual({
      readCount: 2,
      fileNames: [],
    });
  });

  test("backs up the whole collection on Retry, not only the remaining faces", async () => {
    const { workspace } = await createWorkspace(THREE_FACES);
    expect((await runOperation(workspace, planCollectionBackup, ["u3.xml"])).updated).toBe(3);
  });

  test("has its partial file deleted at the next start", async () => {
    const { workspace } = await createWorkspace();
    await workspace.documents.write(STAGING_PATH, toBytes("partial"));
    await refreshCollection(workspace);
    expect(await listBackupNames(workspace.documents)).toEqual([]);
  });
});
