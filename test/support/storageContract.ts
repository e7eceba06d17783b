import { encodeText } from "../../src/Model/Format/text";
import type { FileStorage } from "../../src/Services/FileStorage";

const AWKWARD_NAMES = [".img200.jpg", "two  spaces.png", "é 表 😀.png", "face [1].png", "100% #1 & a+b;c=d.png"];
/** FTP's LIST has minutes only. */
const TIME_TOLERANCE_MS = 120_000;

function createBytes(byteCount: number): Uint8Array {
  return new Uint8Array(byteCount).map((_, index) => index + (index >> 8));
}

/** The behaviour that the model expects of every FileStorage. `createStorage` gives an existing, empty directory. */
export function describeStorageContract(name: string, createStorage: () => FileStorage | Promise<FileStorage>): void {
  describe(`${name} as a FileStorage`, () => {
    let storage: FileStorage;
    const writeText = (path: string, text: string) => storage.write(path, encodeText(text));
    const readText = async (path: string) => Buffer.from(await storage.read(path)).toString();
    const listNames = async (directory: string) => (await storage.list(directory)).map((entry) => entry.name).sort();

    beforeEach(async () => {
      storage = await createStorage();
    });

    it.each([0, 1, 300_000])("reads back %i written bytes unchanged", async (byteCount) => {
      const content = createBytes(byteCount);
      await storage.write("a.bin", content);
      expect(Buffer.compare(await storage.read("a.bin"), content)).toBe(0);
    });

    it("writes only the bytes of a view into a larger buffer", async () => {
      await storage.write("a.txt", encodeText("0123456789").subarray(2, 5));
      expect(await readText("a.txt")).toBe("234");
    });

    it("keeps no tail when a shorter content replaces a longer one", async () => {
      await storage.write("a.txt", createBytes(1000));
      await writeText("a.txt", "short");
      expect(await readText("a.txt")).toBe("short");
    });

    it("creates the parent directories of a file, and nothing else", async () => {
      await writeText("a/b/c/d.txt", "text");
      const listings = await Promise.all(["", "a", "a/b", "a/b/c"].map(listNames));
      expect(listings).toEqual([["a"], ["b"], ["c"], ["d.txt"]]);
    });

    it("creates one directory for concurrent writes into it", async () => {
      const names = ["1", "2", "3", "4", "5", "6"];
      await Promise.all(names.map((fileName) => writeText(`a/${fileName}`, fileName)));
      expect(await listNames("")).toEqual(["a"]);
      expect(await Promise.all(names.map((fileName) => readText(`a/${fileName}`)))).toEqual(names);
    });

    it.each(AWKWARD_NAMES)("keeps the name %s through write, rename, list, stat and delete", async (fileName) => {
      await writeText(`set [2]/new-${fileName}`, "text");
      await storage.rename(`set [2]/new-${fileName}`, `set [2]/${fileName}`);
      expect(await listNames("set [2]")).toEqual([fileName]);
      expect(await storage.stat(`set [2]/${fileName}`)).toMatchObject({ name: fileName, sizeBytes: 4 });
      await storage.delete(`set [2]/${fileName}`);
      expect(await listNames("set [2]")).toEqual([]);
    });

    it("lists files with their sizes, and marks directories", async () => {
      await writeText("a.txt", "12345");
      await writeText("b/c.txt", "text");
      const entries = (await storage.list("")).sort((left, right) => left.name.localeCompare(right.name));
      expect(entries).toMatchObject([
        { name: "a.txt", isDirectory: false, sizeBytes: 5 },
        { name: "b", isDirectory: true },
      ]);
    });

    it("lists the time of the last write", async () => {
      await writeText("a.txt", "text");
      const [entry] = await storage.list("");
      expect(Math.abs(Date.now() - (entry?.modifiedAt ?? 0))).toBeLessThan(TIME_TOLERANCE_MS);
    });

    it("lists an empty directory as empty", async () => {
      expect(await storage.list("")).toEqual([]);
    });

    it.each(["missing", "missing/nested"])("rejects the listing of %s with notFound", async (directory) => {
      await expect(storage.list(directory)).rejects.toMatchObject({ code: "notFound" });
    });

    it("verifies a listing without leaving a file", async () => {
      await writeText("a/b.txt", "text");
      await storage.verifyListing("a");
      expect(await listNames("a")).toEqual(["b.txt"]);
    });

    it("verifies the listing of a missing directory without creating it", async () => {
      await storage.verifyListing("missing");
      expect(await listNames("")).toEqual([]);
    });

    it.each(["missing.txt", ".missing.txt", "missing/a.txt"])("treats %s as absent", async (path) => {
      await writeText("other.txt", "text");
      expect(await storage.stat(path)).toBeNull();
      await expect(storage.read(path)).rejects.toMatchObject({ code: "notFound" });
      await expect(storage.delete(path)).resolves.toBeUndefined();
    });

    it("finds no file at the path of a directory", async () => {
      await writeText("a/b.txt", "text");
      expect(await storage.stat("a")).toBeNull();
    });

    it("deletes only the named file", async () => {
      await writeText("a.txt", "text");
      await writeText("a.txt.bak", "text");
      await storage.delete("a.txt");
      expect(await listNames("")).toEqual(["a.txt.bak"]);
    });

    it("rejects the rename of a missing file with notFound", async () => {
      await expect(storage.rename("missing.txt", "b.txt")).rejects.toMatchObject({ code: "notFound" });
    });

    it("renames onto an existing file only if canReplaceByRename", async () => {
      await writeText("a.txt", "new");
      await writeText("b.txt", "old");
      const isRenamed = await storage.rename("a.txt", "b.txt").then(
        () => true,
        () => false,
      );
      expect(isRenamed).toBe(storage.canReplaceByRename);
      expect(await listNames("")).toEqual(isRenamed ? ["b.txt"] : ["a.txt", "b.txt"]);
      expect(await readText("b.txt")).toBe(isRenamed ? "new" : "old");
    });

    it("reports whether it set the file time", async () => {
      const modifiedAt = Date.UTC(2021, 4, 6, 7, 8, 10);
      await writeText("a.txt", "text");
      const isSet = await storage.setModifiedTime("a.txt", modifiedAt);
      expect((await storage.stat("a.txt"))?.modifiedAt === modifiedAt).toBe(isSet);
    });
  });
}
