import type { FileEntry } from "../FileStorage";
import { getFileName } from "../paths";
import { StorageError } from "../StorageError";
import { DirectoryLister, findEntry } from "./DirectoryLister";
import { FTP_TIMEOUT_MS, type FtpClient, type FtpLogin } from "./FtpClient";
import { FtpConnection } from "./FtpConnection";
import { assertSafePath, getFtpDirectory, PROBE_FILE_NAME, resolveFtpPath } from "./ftpPaths";
import type { OpenSocket } from "./FtpSocket";
import { formatFtpTime, parseFtpTime } from "./ftpTime";
import type { ListedEntry } from "./listingFormats";
import { isPositiveReply } from "./ReplyParser";
import { SizeReader } from "./SizeReader";

/** FAT stores times in steps of two seconds. */
const FILE_TIME_TOLERANCE_MS = 2000;

export interface SocketFtpClientOptions {
  /** The longest silence of the server before a call rejects with `unreachable`. */
  timeoutMs?: number;
}

/**
 * An FTP client for the servers of Android file managers. These can report a success that did not happen, so each
 * effect is confirmed by a second command.
 */
export class SocketFtpClient implements FtpClient {
  private readonly connection: FtpConnection;
  private readonly lister: DirectoryLister;
  private readonly sizeReader: SizeReader;
  private readonly knownDirectories = new Set<string>();

  constructor(openSocket: OpenSocket, { timeoutMs = FTP_TIMEOUT_MS }: SocketFtpClientOptions = {}) {
    this.connection = new FtpConnection(openSocket, timeoutMs);
    this.lister = new DirectoryLister(this.connection);
    this.sizeReader = new SizeReader(this.connection, this.lister);
  }

  async connect({ host, port, user, password }: FtpLogin): Promise<void> {
    if (/\p{Cc}/u.test(user + password))
      throw new StorageError("loginRefused", "", "the login has a control character");
    const greeting = await this.connection.open({ host, port });
    if (greeting.code !== 220) throw new StorageError("unreachable", "", `the greeting is ${greeting.code}`);

    let reply = await this.connection.sendCommand(`USER ${user || "anonymous"}`);
    if (reply.code === 331) reply = await this.connection.sendCommand(`PASS ${password}`);
    if (!isPositiveReply(reply)) throw new StorageError("loginRefused", "", `the reply to the login is ${reply.code}`);

    // A server that refuses this option uses UTF-8 anyway.
    await this.connection.sendCommand("OPTS UTF8 ON");
    // The default, ASCII mode, rewrites line feeds.
    const typeReply = await this.connection.sendCommand("TYPE I");
    if (typeReply.code !== 200) throw new StorageError("unreachable", "", `the reply to TYPE I is ${typeReply.code}`);
  }

  async list(directory: string): Promise<FileEntry[]> {
    assertSafePath(directory);
    let entries = await this.lister.list(directory);
    if (entries.length === 0) entries = await this.confirmEmptyListing(directory);
    return entries.map(({ name, isDirectory, sizeBytes, modifiedAt }) => ({
      name,
      isDirectory,
      sizeBytes,
      modifiedAt,
    }));
  }

  async stat(path: string): Promise<FileEntry | null> {
    assertSafePath(path);
    const sizeBytes = await this.sizeReader.readSize(path);
    if (sizeBytes === null || (await this.isDirectory(path))) return null;
    return { name: getFileName(path), isDirectory: false, sizeBytes, modifiedAt: await this.readModifiedTime(path) };
  }

  async get(path: string): Promise<Uint8Array> {
    assertSafePath(path);
    const size = await this.sizeReader.requestSize(path);
    if (size === "missing") throw new StorageError("notFound", path, "the reply to SIZE is 550");
    const content = await this.download(path);
    // A server can end a download early and still reply 226. Without SIZE, a second download is the check.
    const expectedSize = size === "unknown" ? (await this.download(path)).length : size;
    if (content.length === expectedSize) return content;
    throw new StorageError("failed", path, `received ${content.length} bytes, expected ${expectedSize}`);
  }

  async put(path: string, content: Uint8Array): Promise<void> {
    assertSafePath(path);
    const directory = getFtpDirectory(path);
    if (!this.knownDirectories.has(directory)) await this.assertDirectoryExists(directory);
    let storedSize = await this.upload(path, content);
    // A server on top of a folder grant may not truncate, and so keep the tail of a longer file.
    if (storedSize !== null && storedSize > content.length) {
      await this.delete(path);
      storedSize = await this.upload(path, content);
    }
    if (storedSize === content.length) return;
    throw new StorageError("failed", path, `stored ${storedSize ?? "no"} bytes, expected ${content.length}`);
  }

  async delete(path: string): Promise<void> {
    assertSafePath(path);
    const reply = await this.connection.sendCommand(`DELE ${path}`);
    if ((await this.sizeReader.readSize(path)) === null) return;
    throw new StorageError("failed", path, `the file exists after DELE with reply ${reply.code}`);
  }

  async rename(sourcePath: string, targetPath: string): Promise<void> {
    assertSafePath(sourcePath);
    assertSafePath(targetPath);
    let reply = await this.connection.sendCommand(`RNFR ${sourcePath}`);
    if (reply.code === 350) reply = await this.connection.sendCommand(`RNTO ${targetPath}`);
    if (isPositiveReply(reply) && (await this.sizeReader.readSize(targetPath)) !== null) return;
    throw await this.createFileError(sourcePath, `the rename with reply ${reply.code} had no effect`);
  }

  async makeDirectory(directory: string): Promise<void> {
    assertSafePath(directory);
    if (await this.lister.tryEnter(directory)) return;
    if (directory !== "/") await this.makeDirectory(getFtpDirectory(directory));
    // The reply does not decide: another connection may have created the directory first.
    const reply = await this.connection.sendCommand(`MKD ${directory}`);
    if (await this.lister.tryEnter(directory)) return;
    throw new StorageError("failed", directory, `the directory is missing after MKD with reply ${reply.code}`);
  }

  async setModifiedTime(path: string, modifiedAt: number): Promise<boolean> {
    assertSafePath(path);
    const reply = await this.connection.sendCommand(`MFMT ${formatFtpTime(modifiedAt)} ${path}`);
    if (!isPositiveReply(reply)) return false;
    return Math.abs((await this.readModifiedTime(path)) - modifiedAt) <= FILE_TIME_TOLERANCE_MS;
  }

  close(): void {
    this.connection.close();
  }

  /**
   * Apache FtpServer reports a listing that failed as an empty one. A listing that shows a probe file is genuine. Where
   * no probe can be written, the directory's read permission has to do.
   */
  private async confirmEmptyListing(directory: string): Promise<ListedEntry[]> {
    const probePath = resolveFtpPath(directory, PROBE_FILE_NAME);
    const probe = await this.connection.transfer(`STOR ${probePath}`, new Uint8Array());
    const entries = await this.lister.list(directory);
    await this.connection.sendCommand(`DELE ${probePath}`);
    if (entries.length > 0) return entries.filter((entry) => entry.name !== PROBE_FILE_NAME);
    if (!probe.content && (await this.lister.isMarkedReadable(directory))) return [];
    throw new StorageError("failed", directory, "the server cannot read the directory and lists it as empty");
  }

  /** Some servers answer SIZE for a directory, and others accept CWD for a file, so the listing decides. */
  private async isDirectory(path: string): Promise<boolean> {
    if (!(await this.lister.tryEnter(path))) return false;
    return findEntry(await this.lister.list(getFtpDirectory(path)), path)?.isDirectory ?? false;
  }

  private async assertDirectoryExists(directory: string): Promise<void> {
    if (!(await this.lister.tryEnter(directory)))
      throw new StorageError("notFound", directory, "the server refused CWD");
    this.knownDirectories.add(directory);
  }

  private async readModifiedTime(path: string): Promise<number> {
    const reply = await this.connection.sendCommand(`MDTM ${path}`);
    return reply.code === 213 ? parseFtpTime(reply.text) : 0;
  }

  private async download(path: string): Promise<Uint8Array> {
    const { reply, content } = await this.connection.transfer(`RETR ${path}`);
    if (content) return content;
    throw await this.createFileError(path, `the RETR transfer ended with reply ${reply.code}`);
  }

  /** Resolves to the size of the file afterwards. */
  private async upload(path: string, content: Uint8Array): Promise<number | null> {
    const transfer = await this.connection.transfer(`STOR ${path}`, content);
    if (transfer.content) return this.sizeReader.readSize(path);
    await this.assertDirectoryExists(getFtpDirectory(path));
    throw new StorageError("failed", path, `the STOR transfer ended with reply ${transfer.reply.code}`);
  }

  private async createFileError(path: string, detail: string): Promise<StorageError> {
    return new StorageError((await this.sizeReader.readSize(path)) === null ? "notFound" : "failed", path, detail);
  }
}
