import { createBackupEntries, createBackupZip, listBackupNames } from "../../../test/support/backups";
import { createZip } from "../../../test/support/faces";
import { createWorkspace } from "../../../test/support/workspace";
import type { OperationControl } from "../Operations/OperationPlan";
import type { Workspace } from "../Workspace";
import { IMPORT_CHUNK_BYTES, importBackup, type ImportedBackup } from "./importBackup";

const FACES = [{ title: "Diver" }, { title: "Pilot" }];
const FILE_NAME = "backup-20240309-1405.zip";

async function importContent(
  workspace: Workspace,
  content: Uint8Array,
  control?: OperationControl,
): Promise<ImportedBackup> {
  await workspace.cache.write("received", content);
  return importBackup(workspace, "received", control);
}

async function createLargeBackup(): Promise<Uint8Array> {
  return createZip({ ...(await createBackupEntries(FACES)), padding: new Uint8Array(IMPORT_CHUNK_BYTES * 2) }, "STORE");
}

test("saves the same bytes under the backup's own date", async () => {
  const { workspace } = await createWorkspace();
  const content = await createLargeBackup();
  await importContent(workspace, content);
  expect(Buffer.compare(await workspace.documents.read(`Backups/${FILE_NAME}`), content)).toBe(0);
});

test("copies in bounded chunks", async () => {
  const { workspace } = await createWorkspace();
  const readRange = jest.spyOn(workspace.cache, "readRange");
  await importContent(workspace, await createLargeBackup());
  expect(Math.max(...readRange.mock.calls.map(([, , byteCount]) => byteCount))).toBe(IMPORT_CHUNK_BYTES);
});

test("keeps one copy of a backup that is imported twice", async () => {
  const { workspace } = await createWorkspace();
  const content = await createBackupZip(FACES);
  await importContent(workspace, content);
  expect(await importContent(workspace, content)).toEqual({ fileName: FILE_NAME, watchCount: 2, wasPresent: true });
});

test("imports a good copy next to a damaged one of the same date and size", async () => {
  const { workspace } = await createWorkspace();
  const content = await createBackupZip(FACES);
  await workspace.documents.write(
    `Backups/${FILE_NAME}`,
    content.map((byte, index) => (index === 100 ? ~byte : byte)),
  );
  expect((await importContent(workspace, content)).fileName).toBe("backup-20240309-1405 (2).zip");
});

test("writes nothing for a file that is not a backup", async () => {
  const { workspace } = await createWorkspace();
  const write = jest.spyOn(workspace.documents, "write");
  await expect(importContent(workspace, await createZip({ "notes.txt": "text" }))).rejects.toThrow(
    "Not a valid backup",
  );
  expect(write).not.toHaveBeenCalled();
});

test.each<[string, () => Promise<Uint8Array>]>([
  ["an imported", () => createBackupZip(FACES)],
  ["a refused", async () => new Uint8Array(10)],
])("deletes the received copy of %s file", async (_, createContent) => {
  const { workspace } = await createWorkspace();
  await importContent(workspace, await createContent()).catch(() => undefined);
  expect(await workspace.cache.stat("received")).toBeNull();
});

test("leaves no file after Cancel", async () => {
  const { workspace } = await createWorkspace();
  const abortController = new AbortController();
  const control = { signal: abortController.signal, onProgress: () => abortController.abort() };
  await expect(importContent(workspace, await createLargeBackup(), control)).rejects.toThrow("cancelled");
  expect(await listBackupNames(workspace.documents)).toEqual([]);
});

test("fails and leaves no file when the destination discards writes", async () => {
  const { workspace } = await createWorkspace();
  jest.spyOn(workspace.documents, "append").mockResolvedValue();
  await expect(importContent(workspace, await createLargeBackup())).rejects.toThrow("Can't save the backup");
  expect(await listBackupNames(workspace.documents)).toEqual([]);
});
