import type { FileEntry } from "../FileStorage";
import { StorageError } from "../StorageError";

export const FTP_TIMEOUT_MS = 10_000;

export interface FtpLogin {
  host: string;
  port: number;
  user: string;
  password: string;
}

/** The server closed an established connection. Unlike after a timeout, a new connection may work at once. */
export class FtpDisconnectError extends StorageError {
  constructor(detail: string) {
    super("unreachable", "", detail);
  }
}

/**
 * One FTP control connection. Paths are absolute. Methods must not overlap. They resolve only once their effect is
 * confirmed, and reject with a StorageError. After `unreachable` the client is closed.
 */
export interface FtpClient {
  connect(login: FtpLogin): Promise<void>;
  /** Rejects with `notFound` for a missing directory. Some servers leave out dot-files. */
  list(directory: string): Promise<FileEntry[]>;
  /** Resolves to null only when the server clearly has no file at `path`. */
  stat(path: string): Promise<FileEntry | null>;
  get(path: string): Promise<Uint8Array>;
  /** Rejects with `notFound` when the parent directory is missing. */
  put(path: string, content: Uint8Array): Promise<void>;
  /** A missing file is not an error. */
  delete(path: string): Promise<void>;
  /** `targetPath` must not exist: servers differ in whether they refuse, overwrite or choose another name. */
  rename(sourcePath: string, targetPath: string): Promise<void>;
  /** Also creates the parent directories. An existing directory is not an error. */
  makeDirectory(directory: string): Promise<void>;
  setModifiedTime(path: string, modifiedAt: number): Promise<boolean>;
  close(): void;
}
