import { FakeNativeFiles, SHARED_STORAGE } from "../../../test/support/FakeNativeFiles";
import { describeStorageContract } from "../../../test/support/storageContract";
import { createTreeUri } from "./documentUris";
import { GrantedFolderStorage } from "./GrantedFolderStorage";

const CONTENT = Uint8Array.of(1, 2, 3);
const GRANTED_DIRECTORY = `${SHARED_STORAGE}/My faces`;

let native: FakeNativeFiles;
let storage: GrantedFolderStorage;

beforeEach(() => {
  native = new FakeNativeFiles();
  native.createDirectories(GRANTED_DIRECTORY);
  storage = new GrantedFolderStorage(native, createTreeUri("primary:My faces"));
});

describeStorageContract("A granted directory", () => storage);

describeStorageContract(
  "A granted volume root",
  () => new GrantedFolderStorage(new FakeNativeFiles(), `${createTreeUri("primary:")}/`),
);

async function listNames(directory: string): Promise<string[]> {
  return (await storage.list(directory)).map((entry) => entry.name).sort();
}

it("replaces a file without listing any directory", async () => {
  await storage.write("images/a.png", CONTENT);
  await storage.write("images/new.tmp", CONTENT);
  await storage.delete("images/a.png");
  await storage.rename("images/new.tmp", "images/a.png");
  await storage.stat("images/missing.png");
  expect(native.listingCount).toBe(0);
});

it("rejects a listing that fails", async () => {
  native.listingFailure = "error";
  await expect(storage.list("")).rejects.toMatchObject({ code: "failed" });
});

it("does not report an existing directory as missing when its query fails", async () => {
  await storage.write("watches/u1.xml", CONTENT);
  jest.spyOn(native, "statDocument").mockResolvedValueOnce(null);
  await expect(storage.list("watches")).rejects.toMatchObject({ code: "failed" });
});

it("does not verify a failed listing that the provider reports as empty", async () => {
  await storage.write("watches/u1.xml", CONTENT);
  native.listingFailure = "empty";
  await expect(storage.verifyListing("watches")).rejects.toMatchObject({ code: "failed" });
});

it("verifies one directory for two callers at once", async () => {
  await expect(Promise.all([storage.verifyListing(""), storage.verifyListing("")])).resolves.toHaveLength(2);
});

describe.each([
  ["the grant is revoked", () => (native.isGrantRevoked = true)],
  ["the granted directory is gone", () => native.removeTree(GRANTED_DIRECTORY)],
  ["another provider gave the grant", () => (storage = new GrantedFolderStorage(native, "content://cloud/tree/7"))],
])("when %s", (_condition, loseAccess) => {
  it.each([
    ["list", () => storage.list("watches")],
    ["stat", () => storage.stat("watches/u1.xml")],
    ["read", () => storage.read("watches/u1.xml")],
    ["write", () => storage.write("watches/u1.xml", CONTENT)],
    ["delete", () => storage.delete("watches/u1.xml")],
  ])("rejects %s with accessDenied", async (_method, call) => {
    await storage.write("watches/u1.xml", CONTENT);
    loseAccess();
    await expect(call()).rejects.toMatchObject({ code: "accessDenied" });
  });
});

it("leaves no file when the provider changes the name of a new one", async () => {
  await expect(storage.write("a?.png", CONTENT)).rejects.toMatchObject({ code: "failed" });
  expect(await listNames("")).toEqual([]);
});

it("restores the source name when another app takes the target name during a rename", async () => {
  await storage.write("a.tmp", CONTENT);
  const renameDocument = native.renameDocument.bind(native);
  jest.spyOn(native, "renameDocument").mockImplementationOnce(async (uri, name) => {
    await native.writeFile(`${GRANTED_DIRECTORY}/b.xml`, CONTENT, false);
    return renameDocument(uri, name);
  });
  await expect(storage.rename("a.tmp", "b.xml")).rejects.toMatchObject({ code: "failed" });
  expect(await listNames("")).toEqual(["a.tmp", "b.xml"]);
});

it("accepts a rename that took effect although the provider threw", async () => {
  await storage.write("a.tmp", CONTENT);
  native.throwsAfterRename = true;
  await storage.rename("a.tmp", "b.xml");
  expect(await listNames("")).toEqual(["b.xml"]);
});

it("never deletes a directory", async () => {
  await storage.write("watches/u1.xml", CONTENT);
  await storage.delete("watches");
  expect(await listNames("watches")).toEqual(["u1.xml"]);
});

it("refuses a path that leaves the granted directory", async () => {
  await expect(storage.write("../a.txt", CONTENT)).rejects.toMatchObject({ code: "failed" });
});
