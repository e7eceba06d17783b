import { FakeNativeFiles, SHARED_STORAGE } from "../../../test/support/FakeNativeFiles";
import { describeStorageContract } from "../../../test/support/storageContract";
import { DirectStorage } from "./DirectStorage";

const CONTENT = Uint8Array.of(1, 2, 3);

let native: FakeNativeFiles;
let storage: DirectStorage;
let hasPermission: boolean;

beforeEach(() => {
  native = new FakeNativeFiles();
  hasPermission = true;
  storage = new DirectStorage(native, SHARED_STORAGE, async () => hasPermission);
});

describeStorageContract("A directory by path", () => storage);

it.each([
  ["list", () => storage.list("")],
  ["verifyListing", () => storage.verifyListing("")],
  ["stat", () => storage.stat("a.txt")],
  ["read", () => storage.read("a.txt")],
  ["write", () => storage.write("a.txt", CONTENT)],
  ["delete", () => storage.delete("a.txt")],
])("rejects %s with accessDenied without the storage permission", async (_method, call) => {
  hasPermission = false;
  await expect(call()).rejects.toMatchObject({ code: "accessDenied" });
});

it("rejects a listing that fails", async () => {
  native.listingFailure = "error";
  await expect(storage.list("")).rejects.toMatchObject({ code: "failed" });
});

it("does not report an unreadable file as missing", async () => {
  await storage.write("a.txt", CONTENT);
  jest.spyOn(native, "readFile").mockRejectedValue(new Error("FileNotFoundException: EACCES"));
  await expect(storage.read("a.txt")).rejects.toMatchObject({ code: "failed" });
});

it("resolves to false when the volume refuses to set a file time", async () => {
  await storage.write("a.txt", CONTENT);
  native.canSetFileTime = false;
  expect(await storage.setModifiedTime("a.txt", 1000)).toBe(false);
});

it("reads a range across appended content", async () => {
  await storage.append("a.zip", CONTENT);
  await storage.append("a.zip", CONTENT);
  expect(await storage.readRange("a.zip", 2, 2)).toEqual(Uint8Array.of(3, 1));
});

it("encodes the characters of a name that have a meaning in a URI", () => {
  expect(storage.getUri("SD watches/100% #1?.watch")).toBe(
    "file:///storage/emulated/0/SD%20watches/100%25%20%231%3F.watch",
  );
});

it("refuses a rename target that leaves the root directory", async () => {
  await storage.write("a.txt", CONTENT);
  await expect(storage.rename("a.txt", "../a.txt")).rejects.toMatchObject({ code: "failed" });
});
