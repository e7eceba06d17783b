import type { FileEntry } from "../FileStorage";

export interface FtpLogin {
  host: string;
  port: number;
  user: string;
  password: string;
}

/** One FTP control connection. Paths are absolute. Methods reject with a StorageError and must not overlap. */
export interface FtpClient {
  connect(login: FtpLogin): Promise<void>;
  list(directory: string): Promise<FileEntry[]>;
  stat(path: string): Promise<FileEntry | null>;
  get(path: string): Promise<Uint8Array>;
  put(path: string, content: Uint8Array): Promise<void>;
  delete(path: string): Promise<void>;
  rename(sourcePath: string, targetPath: string): Promise<void>;
  makeDirectory(directory: string): Promise<void>;
  setModifiedTime(path: string, modifiedAt: number): Promise<boolean>;
  close(): void;
}
