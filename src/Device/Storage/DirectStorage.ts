import type { NativePathFiles } from "../../../modules/watchroll-files/NativeFiles";
import type { FileEntry, LocalStorage } from "../../Services/FileStorage";
import { joinPath } from "../../Services/paths";
import { StorageError } from "../../Services/StorageError";
import { assertInsideRoot, runNativeCall } from "./runNativeCall";

export function toFileUri(absolutePath: string): string {
  return `file://${absolutePath.split("/").map(encodeURIComponent).join("/")}`;
}

/** A directory that is reached by path: one of this app's own, or one in shared storage. */
export class DirectStorage implements LocalStorage {
  readonly concurrency = 4;
  readonly canReplaceByRename = true;

  /**
   * `hasPermission` is checked before every call. From API 30, shared storage does not refuse an app without
   * permission: it lists only the files that the app created, which would look like an empty collection.
   */
  constructor(
    private readonly native: NativePathFiles,
    readonly location: string,
    private readonly hasPermission: () => Promise<boolean> = async () => true,
  ) {}

  list(directory: string): Promise<FileEntry[]> {
    return this.accessExisting(directory, (absolutePath) => this.native.listFiles(absolutePath));
  }

  async verifyListing(directory: string): Promise<void> {
    // With permission, a listing either has every name or fails.
    await this.access(directory, async () => undefined);
  }

  async stat(path: string): Promise<FileEntry | null> {
    const entry = await this.access(path, (absolutePath) => this.native.statFile(absolutePath));
    return entry?.isDirectory ? null : entry;
  }

  read(path: string): Promise<Uint8Array> {
    return this.accessExisting(path, (absolutePath) => this.native.readFile(absolutePath));
  }

  readRange(path: string, offset: number, byteCount: number): Promise<Uint8Array> {
    return this.accessExisting(path, (absolutePath) => this.native.readFileRange(absolutePath, offset, byteCount));
  }

  async write(path: string, content: Uint8Array): Promise<void> {
    await this.access(path, (absolutePath) => this.native.writeFile(absolutePath, content, false));
  }

  async append(path: string, content: Uint8Array): Promise<void> {
    await this.access(path, (absolutePath) => this.native.writeFile(absolutePath, content, true));
  }

  async rename(sourcePath: string, targetPath: string): Promise<void> {
    const absoluteTarget = this.resolve(targetPath);
    await this.accessExisting(sourcePath, (absoluteSource) => this.native.renameFile(absoluteSource, absoluteTarget));
  }

  async delete(path: string): Promise<void> {
    if (await this.stat(path)) await this.access(path, (absolutePath) => this.native.deleteFile(absolutePath));
  }

  async setModifiedTime(path: string, modifiedAt: number): Promise<boolean> {
    if (await this.access(path, (absolutePath) => this.native.setFileTime(absolutePath, modifiedAt))) return true;
    if (!(await this.stat(path))) throw new StorageError("notFound", path, "no such file");
    // Shared storage refuses to set times before API 26.
    return false;
  }

  getUri(path: string): string {
    return toFileUri(this.resolve(path));
  }

  private resolve(path: string): string {
    assertInsideRoot(path);
    return joinPath(this.location, path);
  }

  private access<Result>(path: string, call: (absolutePath: string) => Promise<Result>): Promise<Result> {
    return runNativeCall(path, async () => {
      if (!(await this.hasPermission())) throw new StorageError("accessDenied", path, "no storage permission");
      return call(this.resolve(path));
    });
  }

  /** Java throws FileNotFoundException for every failed open, so only a stat shows that `path` is missing. */
  private accessExisting<Result>(path: string, call: (absolutePath: string) => Promise<Result>): Promise<Result> {
    return this.access(path, async (absolutePath) => {
      try {
        return await call(absolutePath);
      } catch (error) {
        if (await this.native.statFile(absolutePath)) throw error;
        throw new StorageError("notFound", path, "no such file or directory");
      }
    });
  }
}
