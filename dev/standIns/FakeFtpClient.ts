import type { FileEntry } from "../../src/Services/FileStorage";
import { FTP_TIMEOUT_MS, type FtpClient, type FtpLogin } from "../../src/Services/Ftp/FtpClient";
import { getDirectory } from "../../src/Services/paths";
import { StorageError } from "../../src/Services/StorageError";
import type { MemoryStorage } from "./MemoryStorage";

/** The only login that the fake server accepts. */
export const TEST_FTP_LOGIN: FtpLogin = { host: "127.0.0.1", port: 2121, user: "watch", password: "open-sesame" };

/** The state that all fake clients of one server share. A change applies from the next call on. */
export class FakeFtpServer {
  /** `stopped` rejects each call at once, and `stalled` after `timeoutMs`. */
  status: "running" | "stopped" | "stalled" = "running";
  timeoutMs = FTP_TIMEOUT_MS;
  isLoginRefused = false;
  /** Whether `put` fails, leaving half of the content in the file. */
  failsWrites = false;

  /** `storage` is served as "/". */
  constructor(readonly storage: MemoryStorage) {}
}

/** An FtpClient that serves a directory in memory, in place of a file manager's server. */
export class FakeFtpClient implements FtpClient {
  private isConnected = false;

  constructor(private readonly server: FakeFtpServer) {}

  async connect({ host, port, user, password }: FtpLogin): Promise<void> {
    if (![TEST_FTP_LOGIN.host, "localhost"].includes(host) || port !== TEST_FTP_LOGIN.port) {
      throw new StorageError("unreachable", "", `no fake server listens on ${host}:${port}`);
    }
    await this.assertServerRunning();
    if (this.server.isLoginRefused || user !== TEST_FTP_LOGIN.user || password !== TEST_FTP_LOGIN.password) {
      throw new StorageError("loginRefused", "", "the fake server refused the login");
    }
    this.isConnected = true;
  }

  async list(directory: string): Promise<FileEntry[]> {
    return (await this.getStorage()).list(toStoragePath(directory));
  }

  async stat(path: string): Promise<FileEntry | null> {
    return (await this.getStorage()).stat(toStoragePath(path));
  }

  async get(path: string): Promise<Uint8Array> {
    return (await this.getStorage()).read(toStoragePath(path));
  }

  async put(path: string, content: Uint8Array): Promise<void> {
    const storage = await this.getStorage();
    // Rejects with `notFound` for a missing parent directory, which MemoryStorage.write would create.
    await storage.list(getDirectory(toStoragePath(path)));
    if (!this.server.failsWrites) return storage.write(toStoragePath(path), content);
    await storage.write(toStoragePath(path), content.subarray(0, Math.floor(content.length / 2)));
    throw new StorageError("failed", path, "the fake server failed the write");
  }

  async delete(path: string): Promise<void> {
    return (await this.getStorage()).delete(toStoragePath(path));
  }

  async rename(sourcePath: string, targetPath: string): Promise<void> {
    return (await this.getStorage()).rename(toStoragePath(sourcePath), toStoragePath(targetPath));
  }

  async makeDirectory(directory: string): Promise<void> {
    (await this.getStorage()).createDirectory(toStoragePath(directory));
  }

  async setModifiedTime(path: string, modifiedAt: number): Promise<boolean> {
    return (await this.getStorage()).setModifiedTime(toStoragePath(path), modifiedAt);
  }

  close(): void {
    this.isConnected = false;
  }

  private async getStorage(): Promise<MemoryStorage> {
    if (!this.isConnected) throw new StorageError("unreachable", "", "the fake client is not connected");
    await this.assertServerRunning();
    return this.server.storage;
  }

  private async assertServerRunning(): Promise<void> {
    const { status, timeoutMs } = this.server;
    if (status === "running") return;
    this.close();
    if (status === "stalled") await new Promise((resolve) => setTimeout(resolve, timeoutMs));
    throw new StorageError("unreachable", "", `the fake server is ${status}`);
  }
}

function toStoragePath(absolutePath: string): string {
  return absolutePath.slice(1);
}
