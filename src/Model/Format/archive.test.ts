import fc from "fast-check";
import {
  createArchive,
  createArchiveEntries,
  createImageLayer,
  createZip,
  PROTECTED_ROOT,
} from "../../../test/support/faces";
import { UserError } from "../errors";
import { readArchive, readArchiveSummary, writeArchive } from "./archive";
import { encodeText } from "./text";

const SPEC = { layers: [createImageLayer("é.png")], script: "var_a = 1", resources: { "images/é.png": "image bytes" } };
const ENTRIES = createArchiveEntries(SPEC);

function renameEntries(rename) {
  return Object.fromEntries(Object.entries(ENTRIES).map(([name, content]) => [rename(name), content]));
}

/** Overwrites the declared expanded size of the first entry in the central directory. */
function declareFirstEntrySize(archive, sizeBytes) {
  const buffer = Buffer.from(archive);
  buffer.writeUInt32LE(sizeBytes, buffer.indexOf("PK\x01\x02", 0, "latin1") + 24);
  return buffer;
}

test.each([
  ["stored entries", () => createZip(ENTRIES, "STORE")],
  ["a wrapper directory", () => createZip(renameEntries((name) => `My face/${name}`))],
  ["backslash separators", () => createZip(renameEntries((name) => name.replaceAll("/", "\\")))],
  ["a leading ./", () => createZip(renameEntries((name) => `./${name}`))],
  ["capitalized names", () => createZip(renameEntries((name) => name[0].toUpperCase() + name.slice(1)))],
  ["macOS metadata", () => createZip({ ...ENTRIES, "__MACOSX/._watch.xml": "x", "images/.DS_Store": "x" })],
  ["an unrelated entry", () => createZip({ ...ENTRIES, "README.txt": "x" })],
])("reads an archive with %s like a clean one", async (_, createVariant) => {
  expect(await readArchive(await createVariant())).toEqual(await readArchive(await createZip(ENTRIES)));
});

test.each([
  ["a web page", async () => encodeText("<html>Not found</html>"), "not a zip archive"],
  ["an empty file", async () => new Uint8Array(), "not a zip archive"],
  ["an incomplete download", async () => (await createArchive()).subarray(0, 200), "damaged or incomplete"],
  ["a zip without a definition", () => createZip({ "photo.jpg": "x" }), "no watch.xml"],
  ["a zip of two faces", () => createZip({ "a/watch.xml": "x", "b/watch.xml": "x" }), "more than one watch"],
  ["an entry above the root", () => createZip({ ...ENTRIES, "images/../../x.png": "x" }), "outside its own folder"],
  ["an absolute entry", () => createZip({ ...ENTRIES, "/sdcard/x.png": "x" }), "outside its own folder"],
  ["more than 100 MB", async () => new Uint8Array(100 * 1024 * 1024 + 1), "larger than 100 MB"],
  ["more than 250 MB expanded", async () => declareFirstEntrySize(await createArchive(), 251 * 2 ** 20), "250 MB"],
  [
    "more than 5,000 entries",
    () => createZip(Object.fromEntries(Array.from({ length: 5001 }, (_, index) => [`${index}`, ""])), "STORE"),
    "5,000 entries",
  ],
  [
    "an entry that expands past its declared size",
    async () => declareFirstEntrySize(await createZip({ "watch.xml": new Uint8Array(2 ** 22) }), 10),
    "damaged",
  ],
])("refuses %s and names the cause", async (_, createContent, cause) => {
  await expect(readArchive(await createContent())).rejects.toThrow(cause);
});

test("refuses an image with a flipped bit", async () => {
  const archive = Buffer.from(await createZip(ENTRIES, "STORE"));
  archive[archive.indexOf("image bytes")] ^= 1;
  await expect(readArchive(archive)).rejects.toThrow("images/é.png fails its checksum");
});

test("never returns other bytes for an entry of a corrupted archive", async () => {
  const archive = await createZip(ENTRIES);
  const { parts, resources } = await readArchive(archive);
  const originalContents = [...Object.values(parts), ...resources.values()];
  const property = fc.asyncProperty(fc.nat(archive.length - 1), fc.nat(7), async (offset, bit) => {
    const corrupted = archive.slice();
    corrupted[offset] ^= 1 << bit;
    const outcome = await readArchive(corrupted).catch((error) => error);
    if (outcome instanceof Error) return expect(outcome).toBeInstanceOf(UserError);
    expect([...Object.values(outcome.parts), ...outcome.resources.values()]).toEqual(originalContents);
  });
  await fc.assert(property, { seed: 1, numRuns: 400 });
});

test("reads back what it writes", async () => {
  const files = await readArchive(await createArchive(SPEC));
  expect(await readArchive(await writeArchive(files))).toEqual(files);
});

test.each([
  ["the root attribute", () => createArchive({ root: PROTECTED_ROOT })],
  ["an encrypted definition", () => createZip({ "watch.pxml": "\x01\x02" })],
  ["an encrypted image", () => createArchive({ resources: { "images/.img1.ppng": "x" } })],
  ["the root attribute before scrambled content", () => createArchive({ definition: '<Watch protection="y">\x01<<' })],
])("recognizes protection by %s", async (_, createContent) => {
  expect((await readArchiveSummary(await createContent())).protected).toBe(true);
});

test("does not take a layer lock for protection", async () => {
  const archive = await createArchive({ layers: [createImageLayer("a.png", { protected: "y" })] });
  expect((await readArchiveSummary(archive)).protected).toBe(false);
});
