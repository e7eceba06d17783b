import type { FileEntry, FileStorage } from "../FileStorage";
import { Mutex } from "../Mutex";
import { getDirectory } from "../paths";
import { isNotFound, rethrowIfAccessLost, StorageError } from "../StorageError";
import type { FtpClient, FtpLogin } from "./FtpClient";
import { FtpConnectionPool } from "./FtpConnectionPool";
import { DOT_PROBE_FILE_NAME, getFtpDirectory, PROBE_FILE_NAME, resolveFtpPath } from "./ftpPaths";

const MAX_CONNECTION_COUNT = 3;

export interface FtpStorageOptions {
  createClient: () => FtpClient;
  login: FtpLogin;
  /** The storage's root on the server. For several directories on one pool, use "/" and SubdirectoryStorage. */
  basePath: string;
  maxConnectionCount?: number;
}

function isProbe({ name }: FileEntry): boolean {
  return name === PROBE_FILE_NAME || name === DOT_PROBE_FILE_NAME;
}

async function putWithParents(client: FtpClient, path: string, content: Uint8Array): Promise<void> {
  try {
    await client.put(path, content);
  } catch (error) {
    if (!isNotFound(error)) throw error;
    await client.makeDirectory(getFtpDirectory(path));
    await client.put(path, content);
  }
}

/** A directory on an FTP server. It connects on first use, and again after a lost connection. */
export class FtpStorage implements FileStorage {
  readonly concurrency: number;
  readonly canReplaceByRename = false;
  private readonly basePath: string;
  private readonly pool: FtpConnectionPool;
  private readonly mutexesByDirectory = new Map<string, Mutex>();

  constructor({ createClient, login, basePath, maxConnectionCount = MAX_CONNECTION_COUNT }: FtpStorageOptions) {
    this.concurrency = maxConnectionCount;
    this.basePath = basePath;
    this.pool = new FtpConnectionPool(createClient, login, maxConnectionCount);
  }

  list(directory: string): Promise<FileEntry[]> {
    return this.runInDirectory(directory, async (client) => {
      const entries = await client.list(this.resolve(directory));
      for (const { name } of entries.filter(isProbe)) {
        await client.delete(this.resolve(directory, name)).catch(rethrowIfAccessLost);
      }
      return entries.filter((entry) => !isProbe(entry));
    });
  }

  async verifyListing(directory: string): Promise<void> {
    try {
      await this.probeDotFiles(directory);
    } catch (error) {
      // A missing directory has no files, but the server may still hide those of its siblings.
      if (!isNotFound(error)) throw error;
      await this.probeDotFiles(getDirectory(directory));
    }
  }

  stat(path: string): Promise<FileEntry | null> {
    return this.pool.run((client) => client.stat(this.resolve(path)));
  }

  read(path: string): Promise<Uint8Array> {
    return this.pool.run((client) => client.get(this.resolve(path)));
  }

  write(path: string, content: Uint8Array): Promise<void> {
    return this.pool.run((client) => putWithParents(client, this.resolve(path), content));
  }

  async rename(sourcePath: string, targetPath: string): Promise<void> {
    // A server on top of a folder grant would rename the file within the source directory, and report success.
    if (getDirectory(sourcePath) !== getDirectory(targetPath)) {
      throw new StorageError("failed", targetPath, `the rename source "${sourcePath}" is in another directory`);
    }
    let wasRequested = false;
    await this.pool.run(async (client) => {
      if (await client.stat(this.resolve(targetPath))) {
        // The first attempt took effect, and the connection closed before its reply.
        if (wasRequested && !(await client.stat(this.resolve(sourcePath)))) return;
        throw new StorageError("failed", targetPath, "the rename target exists");
      }
      wasRequested = true;
      await client.rename(this.resolve(sourcePath), this.resolve(targetPath));
    });
  }

  delete(path: string): Promise<void> {
    return this.pool.run((client) => client.delete(this.resolve(path)));
  }

  setModifiedTime(path: string, modifiedAt: number): Promise<boolean> {
    return this.pool.run((client) => client.setModifiedTime(this.resolve(path), modifiedAt));
  }

  /** Closes every connection. Running, queued and later calls reject with `unreachable`. */
  close(): void {
    this.pool.close();
  }

  private probeDotFiles(directory: string): Promise<void> {
    const probePath = this.resolve(directory, DOT_PROBE_FILE_NAME);
    return this.runInDirectory(directory, async (client) => {
      try {
        await client.put(probePath, new Uint8Array());
        const entries = await client.list(this.resolve(directory));
        if (entries.some((entry) => entry.name === DOT_PROBE_FILE_NAME)) return;
        throw new StorageError("failed", directory, "the server leaves dot-files out of its listings");
      } finally {
        await client.delete(probePath);
      }
    });
  }

  /** Listings of one directory take turns, so that none deletes the probe file of another. */
  private runInDirectory<Result>(directory: string, task: (client: FtpClient) => Promise<Result>): Promise<Result> {
    const mutex = this.mutexesByDirectory.get(directory) ?? new Mutex();
    this.mutexesByDirectory.set(directory, mutex);
    return this.pool.run((client) => mutex.run(() => task(client)));
  }

  private resolve(...paths: string[]): string {
    return resolveFtpPath(this.basePath, ...paths);
  }
}
