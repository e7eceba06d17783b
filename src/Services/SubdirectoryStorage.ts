import type { FileEntry, FileStorage } from "./FileStorage";
import { joinPath } from "./paths";

/** One directory of another storage, as a storage of its own. */
export class SubdirectoryStorage implements FileStorage {
  readonly concurrency: number;
  readonly canReplaceByRename: boolean;

  constructor(
    private readonly parent: FileStorage,
    private readonly rootDirectory: string,
  ) {
    this.concurrency = parent.concurrency;
    this.canReplaceByRename = parent.canReplaceByRename;
  }

  list(directory: string): Promise<FileEntry[]> {
    return this.parent.list(this.resolve(directory));
  }

  verifyListing(directory: string): Promise<void> {
    return this.parent.verifyListing(this.resolve(directory));
  }

  stat(path: string): Promise<FileEntry | null> {
    return this.parent.stat(this.resolve(path));
  }

  read(path: string): Promise<Uint8Array> {
    return this.parent.read(this.resolve(path));
  }

  write(path: string, content: Uint8Array): Promise<void> {
    return this.parent.write(this.resolve(path), content);
  }

  rename(sourcePath: string, targetPath: string): Promise<void> {
    return this.parent.rename(this.resolve(sourcePath), this.resolve(targetPath));
  }

  delete(path: string): Promise<void> {
    return this.parent.delete(this.resolve(path));
  }

  setModifiedTime(path: string, modifiedAt: number): Promise<boolean> {
    return this.parent.setModifiedTime(this.resolve(path), modifiedAt);
  }

  private resolve(path: string): string {
    return joinPath(this.rootDirectory, path);
  }
}
