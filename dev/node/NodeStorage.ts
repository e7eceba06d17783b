import { statSync } from "node:fs";
import fs from "node:fs/promises";
import nodePath from "node:path";
import { pathToFileURL } from "node:url";
import { forEachConcurrently } from "../../src/Model/forEachConcurrently";
import type { FileEntry, LocalStorage } from "../../src/Services/FileStorage";
import { getFileName } from "../../src/Services/paths";
import { StorageError } from "../../src/Services/StorageError";

function isMissingFileError(error: unknown): boolean {
  return ["ENOENT", "ENOTDIR"].includes((error as NodeJS.ErrnoException).code ?? "");
}

function readEntry(absolutePath: string, name: string): FileEntry | null {
  const stats = statSync(absolutePath, { throwIfNoEntry: false });
  if (!stats) return null;
  return { name, isDirectory: stats.isDirectory(), sizeBytes: stats.size, modifiedAt: Math.round(stats.mtimeMs) };
}

/** Direct access to a directory on the development machine. */
export class NodeStorage implements LocalStorage {
  readonly concurrency = 4;
  readonly canReplaceByRename = true;
  readonly location: string;

  constructor(rootDirectory: string) {
    this.location = nodePath.resolve(rootDirectory);
  }

  list(directory: string): Promise<FileEntry[]> {
    return this.access(directory, async (absolutePath) => {
      const entries: FileEntry[] = [];
      await forEachConcurrently(await fs.readdir(absolutePath), 1, (name) => {
        const entry = readEntry(`${absolutePath}/${name}`, name);
        if (entry) entries.push(entry);
      });
      return entries;
    });
  }

  async verifyListing(): Promise<void> {
    // readdir either returns every name or fails.
  }

  stat(path: string): Promise<FileEntry | null> {
    return this.access(path, async (absolutePath) => {
      const entry = readEntry(absolutePath, getFileName(path));
      return entry?.isDirectory ? null : entry;
    });
  }

  read(path: string): Promise<Uint8Array> {
    return this.access(path, async (absolutePath) => {
      // The phone has no Buffer, and jszip would copy one byte by byte.
      const { buffer, byteOffset, length } = await fs.readFile(absolutePath);
      return new Uint8Array(buffer, byteOffset, length);
    });
  }

  readRange(path: string, offset: number, byteCount: number): Promise<Uint8Array> {
    return this.access(path, async (absolutePath) => {
      const handle = await fs.open(absolutePath);
      try {
        const { buffer, bytesRead } = await handle.read(new Uint8Array(byteCount), 0, byteCount, offset);
        return buffer.subarray(0, bytesRead);
      } finally {
        await handle.close();
      }
    });
  }

  write(path: string, content: Uint8Array): Promise<void> {
    return this.access(path, async (absolutePath) => {
      await fs.mkdir(nodePath.dirname(absolutePath), { recursive: true });
      await fs.writeFile(absolutePath, content, { flush: true });
    });
  }

  append(path: string, content: Uint8Array): Promise<void> {
    return this.access(path, async (absolutePath) => {
      await fs.mkdir(nodePath.dirname(absolutePath), { recursive: true });
      await fs.appendFile(absolutePath, content);
    });
  }

  rename(sourcePath: string, targetPath: string): Promise<void> {
    return this.access(sourcePath, (absolutePath) => fs.rename(absolutePath, this.resolve(targetPath)));
  }

  delete(path: string): Promise<void> {
    return this.access(path, (absolutePath) => fs.rm(absolutePath, { force: true }));
  }

  setModifiedTime(path: string, modifiedAt: number): Promise<boolean> {
    return this.access(path, async (absolutePath) => {
      await fs.utimes(absolutePath, new Date(), new Date(modifiedAt));
      return true;
    });
  }

  getUri(path: string): string {
    return pathToFileURL(this.resolve(path)).href;
  }

  private resolve(path: string): string {
    if (path.split("/").includes("..")) throw new StorageError("failed", path, "the path leaves the root directory");
    return `${this.location}/${path}`;
  }

  private async access<Result>(path: string, call: (absolutePath: string) => Promise<Result>): Promise<Result> {
    const absolutePath = this.resolve(path);
    try {
      return await call(absolutePath);
    } catch (error) {
      throw new StorageError(isMissingFileError(error) ? "notFound" : "failed", path, String(error));
    }
  }
}
