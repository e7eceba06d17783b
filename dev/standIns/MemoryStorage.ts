import type { FileEntry, LocalStorage } from "../../src/Services/FileStorage";
import { getDirectory, getFileName } from "../../src/Services/paths";
import { StorageError } from "../../src/Services/StorageError";

interface MemoryFile {
  content: Uint8Array;
  modifiedAt: number;
  uri?: string;
}

export interface MemoryStorageOptions {
  location?: string;
  canReplaceByRename?: boolean;
  canSetModifiedTime?: boolean;
  createUri?: (path: string, content: Uint8Array) => string;
}

/** A directory tree in memory, in place of the phone's storage. */
export class MemoryStorage implements LocalStorage {
  readonly concurrency = 4;
  readonly location: string;
  readonly canReplaceByRename: boolean;
  private readonly filesByDirectory = new Map<string, Map<string, MemoryFile>>([["", new Map()]]);

  constructor(private readonly options: MemoryStorageOptions = {}) {
    this.location = options.location ?? "/memory";
    this.canReplaceByRename = options.canReplaceByRename ?? true;
  }

  /** Every file by path, for assertions. */
  getSnapshot(): Map<string, Uint8Array> {
    const entries = [...this.filesByDirectory].flatMap(([directory, files]) =>
      [...files].map(([name, file]): [string, Uint8Array] => [directory ? `${directory}/${name}` : name, file.content]),
    );
    return new Map(entries.sort(([left], [right]) => (left < right ? -1 : 1)));
  }

  createDirectory(directory: string): Map<string, MemoryFile> {
    const files = this.filesByDirectory.get(directory) ?? new Map<string, MemoryFile>();
    if (!this.filesByDirectory.has(directory)) this.createDirectory(getDirectory(directory));
    this.filesByDirectory.set(directory, files);
    return files;
  }

  async list(directory: string): Promise<FileEntry[]> {
    const files = this.filesByDirectory.get(directory);
    if (!files) throw new StorageError("notFound", directory, "no such directory");
    const subdirectories = [...this.filesByDirectory.keys()]
      .filter((path) => path !== "" && getDirectory(path) === directory)
      .map((path) => ({ name: getFileName(path), isDirectory: true, sizeBytes: 0, modifiedAt: 0 }));
    return [...subdirectories, ...[...files].map(([name, file]) => describeFile(name, file))];
  }

  async verifyListing(): Promise<void> {
    // A listing of memory is always complete.
  }

  async stat(path: string): Promise<FileEntry | null> {
    const file = this.findFile(path);
    return file ? describeFile(getFileName(path), file) : null;
  }

  async read(path: string): Promise<Uint8Array> {
    return this.getFile(path).content;
  }

  async readRange(path: string, offset: number, byteCount: number): Promise<Uint8Array> {
    return this.getFile(path).content.slice(offset, offset + byteCount);
  }

  async write(path: string, content: Uint8Array): Promise<void> {
    this.putFile(path, { content: new Uint8Array(content), modifiedAt: Date.now() });
  }

  async append(path: string, addedContent: Uint8Array): Promise<void> {
    const previous = this.findFile(path)?.content ?? new Uint8Array();
    const length = previous.length + addedContent.length;
    // The buffer doubles when it is full, so that many appends take linear time.
    const hasRoom = previous.buffer.byteLength >= length;
    const content = new Uint8Array(hasRoom ? previous.buffer : new ArrayBuffer(length * 2), 0, length);
    if (!hasRoom) content.set(previous);
    content.set(addedContent, previous.length);
    this.putFile(path, { content, modifiedAt: Date.now() });
  }

  async rename(sourcePath: string, targetPath: string): Promise<void> {
    const file = this.getFile(sourcePath);
    if (!this.canReplaceByRename && this.findFile(targetPath)) {
      throw new StorageError("failed", targetPath, "the rename target exists");
    }
    this.removeFile(sourcePath);
    this.putFile(targetPath, file);
  }

  async delete(path: string): Promise<void> {
    this.removeFile(path);
  }

  async setModifiedTime(path: string, modifiedAt: number): Promise<boolean> {
    if (this.options.canSetModifiedTime === false) return false;
    this.getFile(path).modifiedAt = modifiedAt;
    return true;
  }

  getUri(path: string): string {
    const file = this.findFile(path);
    if (!file || !this.options.createUri) return `memory://${this.location}/${path}`;
    return (file.uri ??= this.options.createUri(path, file.content));
  }

  private findFile(path: string): MemoryFile | undefined {
    return this.filesByDirectory.get(getDirectory(path))?.get(getFileName(path));
  }

  private getFile(path: string): MemoryFile {
    const file = this.findFile(path);
    if (!file) throw new StorageError("notFound", path, "no such file");
    return file;
  }

  private putFile(path: string, file: MemoryFile): void {
    this.createDirectory(getDirectory(path)).set(getFileName(path), file);
  }

  private removeFile(path: string): void {
    this.filesByDirectory.get(getDirectory(path))?.delete(getFileName(path));
  }
}

function describeFile(name: string, { content, modifiedAt }: MemoryFile): FileEntry {
  return { name, isDirectory: false, sizeBytes: content.length, modifiedAt };
}
