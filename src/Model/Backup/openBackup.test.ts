import { randomBytes } from "node:crypto";
import { Zip, type ZipInputFile } from "fflate";
import { MemoryStorage } from "../../../dev/standIns/MemoryStorage";
import { BACKUP_TIME, createBackupEntries, createBackupZip } from "../../../test/support/backups";
import { createArchive, createZip, toBytes, type Content } from "../../../test/support/faces";
import { MAX_ARCHIVE_BYTES } from "../Format/ZipReader";
import { listBackups } from "./backupDirectory";
import { detectZipKind, openBackup, type OpenedBackup } from "./openBackup";
import { ZipFileReader } from "./ZipFileReader";

const FACES = [{ title: "Diver [blue]" }, { title: "Pilot" }];
const INVALID = "Not a valid backup";

async function storeFile(content: Uint8Array): Promise<MemoryStorage> {
  const storage = new MemoryStorage();
  await storage.write("file", content);
  return storage;
}

async function openContent(content: Uint8Array): Promise<OpenedBackup> {
  return openBackup(await storeFile(content), "file");
}

/** Overwrites the expanded size that the central directory declares for the first entry. */
function declareFirstSize(zip: Uint8Array, expandedSize: number): Uint8Array {
  const view = new DataView(zip.buffer, zip.byteOffset);
  view.setUint32(view.getUint32(zip.length - 6, true) + 24, expandedSize, true);
  return zip;
}

async function renameEntries(rename: (name: string) => string): Promise<Record<string, Content>> {
  return Object.fromEntries(
    Object.entries(await createBackupEntries(FACES)).map(([name, content]) => [rename(name), content]),
  );
}

describe("a valid backup", () => {
  test("gives its date, and its titles in order", async () => {
    expect(await openContent(await createBackupZip(FACES))).toMatchObject({
      createdAt: BACKUP_TIME.getTime(),
      files: FACES,
    });
  });

  test("opens without reading its watches", async () => {
    const storage = await storeFile(await createBackupZip([{ preview: randomBytes(1_000_000) }]));
    const readRange = jest.spyOn(storage, "readRange");
    await openBackup(storage, "file");
    expect(readRange.mock.calls.reduce((total, [, , byteCount]) => total + byteCount, 0)).toBeLessThan(70_000);
  });

  test.each<[string, (name: string) => string]>([
    ["deflated entries", (name) => name],
    ["a wrapper directory", (name) => `My backup/${name}`],
    ["backslashes", (name) => `My backup\\${name}`],
  ])("is read after it was zipped again with %s", async (_, rename) => {
    const entries = await renameEntries(rename);
    const { files } = await openContent(await createZip({ "__MACOSX/manifest.json": "metadata", ...entries }));
    expect(await files[1]?.readContent()).toEqual(entries[rename("2.watch")]);
  });

  test("reports a watch that is missing from the zip, and keeps the others readable", async () => {
    const { files } = await openContent(await createZip(await renameEntries((name) => name.replace("1", "other"))));
    await expect(files[0]?.readContent()).rejects.toThrow("missing from the backup");
    await expect(files[1]?.readContent()).resolves.toBeDefined();
  });

  test("stops inflating an entry at its declared size", async () => {
    const oversizedZip = await createZip({
      ...(await createBackupEntries(FACES)),
      "1.watch": new Uint8Array(5_000_000),
    });
    const { files } = await openContent(declareFirstSize(oversizedZip, 100));
    await expect(files[0]?.readContent()).rejects.toThrow("damaged in the backup");
  });
});

describe("any other file", () => {
  test.each<[string, () => Promise<Uint8Array>]>([
    ["an empty file", async () => new Uint8Array()],
    ["a text file", async () => toBytes("not a zip")],
    ["a .watch file", () => createArchive()],
    ["a zip without a manifest", () => createZip({ "photo.jpg": "bytes" })],
    ["a zip with a foreign manifest", () => createZip({ "manifest.json": '{"version":1,"name":"An extension"}' })],
    ["a manifest that is not JSON", () => createZip({ "manifest.json": "{" })],
    ["manifest version 2", () => createBackupZip(FACES, { version: 2 })],
    ["a manifest without a date", () => createBackupZip(FACES, { createdAt: "soon" })],
    [
      "a manifest that names no entry",
      () => createBackupZip(FACES, { watches: [{ file: "../x", title: "", tags: [] }] }),
    ],
    [
      "a manifest that names one entry twice",
      () => createBackupZip(FACES, { watches: Array(2).fill({ file: "1.watch", title: "", tags: [] }) }),
    ],
    ["an oversized manifest", async () => declareFirstSize(await createZip({ "manifest.json": "{}" }), 2 ** 31)],
    ["an oversized watch", async () => declareFirstSize(await createBackupZip(FACES), MAX_ARCHIVE_BYTES + 1)],
  ])("is refused: %s", async (_, createContent) => {
    await expect(openContent(await createContent())).rejects.toThrow(INVALID);
  });

  test("is refused: a backup truncated at any length, also right after a nested zip", async () => {
    const content = await createBackupZip(FACES);
    for (let length = 0; length < content.length; length++) {
      await expect(openContent(content.subarray(0, length))).rejects.toThrow(INVALID);
    }
  });

  test("is listed as damaged", async () => {
    const documents = new MemoryStorage();
    await documents.write("Backups/cut.zip", (await createBackupZip(FACES)).subarray(0, 500));
    expect(await listBackups(documents)).toMatchObject([{ fileName: "cut.zip", damageCause: expect.any(String) }]);
  });
});

test("reads an entry that lies past 4 GB", async () => {
  // The filler's chunks are all one array, so the file takes no memory.
  const chunks: Uint8Array[] = [];
  const zip = new Zip((_, chunk) => chunks.push(chunk));
  const filler: ZipInputFile = { filename: "filler", size: 2 ** 32, crc: 0, compression: 0 };
  const fillerChunk = new Uint8Array(2 ** 20);
  zip.add(filler);
  for (let index = 1; index <= 2 ** 12; index++) filler.ondata?.(null, fillerChunk, index === 2 ** 12);
  const lastFile: ZipInputFile = { filename: "last", size: 1, crc: 0xe8b7be43 | 0, compression: 0 };
  zip.add(lastFile);
  lastFile.ondata?.(null, Uint8Array.of(0x61), true);
  zip.end();

  const sizeBytes = chunks.reduce((total, chunk) => total + chunk.length, 0);
  const tail = Buffer.concat(chunks.slice(-8));
  const storage = new MemoryStorage();
  jest.spyOn(storage, "stat").mockResolvedValue({ name: "file", isDirectory: false, sizeBytes, modifiedAt: 0 });
  jest
    .spyOn(storage, "readRange")
    .mockImplementation(async (_, offset, byteCount) =>
      Uint8Array.from(tail.subarray(offset - sizeBytes).subarray(0, byteCount)),
    );
  const reader = await ZipFileReader.open(storage, "file");
  expect(await reader?.readEntry(reader.entries[1]!)).toEqual(Uint8Array.of(0x61));
});

test.each<[string, () => Promise<Uint8Array>]>([
  ["backup", () => createBackupZip(FACES)],
  ["watch", () => createArchive({ resources: { "manifest.json": "{}" } })],
  ["unknown", () => createZip({ "photo.jpg": "bytes" })],
])("detects the kind %s by content", async (expectedKind, createContent) => {
  expect(await detectZipKind(await storeFile(await createContent()), "file")).toBe(expectedKind);
});
