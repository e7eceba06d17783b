import type { NativeDocuments } from "../../../modules/watchroll-files/NativeFiles";
import type { FileEntry, FileStorage } from "../../Services/FileStorage";
import { Mutex } from "../../Services/Mutex";
import { getDirectory, getFileName, getPathKey, joinPath } from "../../Services/paths";
import { StorageError } from "../../Services/StorageError";
import { createDocumentUri, getDocumentName, parseTreeId } from "./documentUris";
import { assertInsideRoot, runNativeCall } from "./runNativeCall";

const PROBE_FILE_NAME = ".wr-probe.tmp";

/** A directory that the user granted through the Storage Access Framework. */
export class GrantedFolderStorage implements FileStorage {
  readonly concurrency = 4;
  readonly canReplaceByRename = false;
  /** Two calls that both find a name free would create "name" and "name (1)". */
  private readonly creationMutex = new Mutex();
  private readonly probeMutex = new Mutex();

  constructor(
    private readonly native: NativeDocuments,
    private readonly treeUri: string,
  ) {}

  async list(directory: string): Promise<FileEntry[]> {
    return (await this.listWithProbe(directory)).filter((entry) => entry.name !== PROBE_FILE_NAME);
  }

  /** Recent providers answer with an empty cursor when their own listing fails. */
  verifyListing(directory: string): Promise<void> {
    const probePath = joinPath(directory, PROBE_FILE_NAME);
    return this.probeMutex.run(async () => {
      // A missing directory has no files to omit.
      if (!(await runNativeCall(directory, () => this.findEntry(directory)))) return;
      await this.write(probePath, new Uint8Array());
      try {
        const isListed = (await this.listWithProbe(directory)).some((entry) => entry.name === PROBE_FILE_NAME);
        if (!isListed) throw new StorageError("failed", directory, `the listing omits the file ${PROBE_FILE_NAME}`);
      } finally {
        await this.delete(probePath);
      }
    });
  }

  async stat(path: string): Promise<FileEntry | null> {
    const entry = await runNativeCall(path, () => this.findEntry(path));
    return entry?.isDirectory ? null : entry;
  }

  async read(path: string): Promise<Uint8Array> {
    try {
      return await runNativeCall(path, () => this.native.readDocument(this.resolve(path)));
    } catch (error) {
      await this.assertFileExists(path);
      throw error;
    }
  }

  write(path: string, content: Uint8Array): Promise<void> {
    return runNativeCall(path, async () => {
      await this.creationMutex.run(() => this.createIfMissing(path, false));
      await this.native.writeDocument(this.resolve(path), content);
    });
  }

  rename(sourcePath: string, targetPath: string): Promise<void> {
    return runNativeCall(sourcePath, async () => {
      await this.assertFileExists(sourcePath);
      if (await this.findEntry(targetPath)) throw new StorageError("failed", targetPath, "the rename target exists");
      const renamedUri = await this.renameDocument(sourcePath, targetPath);
      const actualName = getDocumentName(renamedUri);
      if (actualName === getFileName(targetPath)) return;
      await this.native.renameDocument(renamedUri, getFileName(sourcePath));
      throw new StorageError("failed", targetPath, `the provider changed the name to "${actualName}"`);
    });
  }

  async delete(path: string): Promise<void> {
    // The stat also keeps a directory from being deleted with all of its content.
    if (await this.stat(path)) await runNativeCall(path, () => this.native.deleteDocument(this.resolve(path)));
  }

  async setModifiedTime(): Promise<boolean> {
    return false;
  }

  private listWithProbe(directory: string): Promise<FileEntry[]> {
    return runNativeCall(directory, async () => {
      if ((await this.findEntry(directory))?.isDirectory) return this.native.listDocuments(this.resolve(directory));
      // Callers treat a missing directory as an empty one, so the parent's listing must confirm the absence.
      const siblings = await this.list(getDirectory(directory));
      const nameKey = getPathKey(getFileName(directory));
      const isListed = siblings.some((entry) => entry.isDirectory && getPathKey(entry.name) === nameKey);
      throw new StorageError(isListed ? "failed" : "notFound", directory, "the provider did not resolve the directory");
    });
  }

  private resolve(path: string): string {
    assertInsideRoot(path);
    const treeId = parseTreeId(this.treeUri);
    if (treeId === null) throw new StorageError("accessDenied", path, `treeUri ${this.treeUri} is not local storage`);
    return createDocumentUri(treeId, path);
  }

  /** Resolves to null for a missing document, and rejects if the granted directory itself is gone. */
  private async findEntry(path: string): Promise<FileEntry | null> {
    const entry = await this.native.statDocument(this.resolve(path));
    if (entry || (path !== "" && (await this.findEntry("")))) return entry;
    throw new StorageError("accessDenied", path, "the granted directory no longer exists");
  }

  private async assertFileExists(path: string): Promise<void> {
    if (!(await this.stat(path))) throw new StorageError("notFound", path, "no such file");
  }

  private async createIfMissing(path: string, isDirectory: boolean): Promise<void> {
    if (await this.findEntry(path)) return;
    const directory = getDirectory(path);
    await this.createIfMissing(directory, true);
    const createdUri = await this.native.createDocument(this.resolve(directory), getFileName(path), isDirectory);
    const actualName = getDocumentName(createdUri);
    if (actualName === getFileName(path)) return;
    await this.native.deleteDocument(createdUri);
    throw new StorageError("failed", path, `the provider changed the name to "${actualName}"`);
  }

  /** Resolves to the new URI. The provider of API 28 renames the file, then looks up the old name and throws. */
  private async renameDocument(sourcePath: string, targetPath: string): Promise<string> {
    try {
      return await this.native.renameDocument(this.resolve(sourcePath), getFileName(targetPath));
    } catch (error) {
      const isRenamed = (await this.findEntry(targetPath)) && !(await this.findEntry(sourcePath));
      if (!isRenamed) throw error;
      return this.resolve(targetPath);
    }
  }
}
