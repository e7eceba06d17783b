export interface FileEntry {
  name: string;
  isDirectory: boolean;
  sizeBytes: number;
  /** Epoch milliseconds; 0 when the storage does not report a time. */
  modifiedAt: number;
}

/**
 * A directory tree. Paths are relative to its root and separated by "/"; "" is the root. Every method rejects with a
 * StorageError, and resolves only once its effect is confirmed.
 */
export interface FileStorage {
  /** The number of calls that may usefully be in flight at once. */
  readonly concurrency: number;
  /** Whether `rename` atomically replaces an existing file. Otherwise it rejects when `targetPath` exists. */
  readonly canReplaceByRename: boolean;
  /** Rejects with `notFound` for a missing directory. A failed listing is an error, never an empty array. */
  list(directory: string): Promise<FileEntry[]>;
  /** Rejects unless `list(directory)` is shown to return every file, dot-files included. May write a probe file. */
  verifyListing(directory: string): Promise<void>;
  /** Resolves to null when no file exists at `path`. */
  stat(path: string): Promise<FileEntry | null>;
  /** Rejects with `notFound` when no file exists at `path`. */
  read(path: string): Promise<Uint8Array>;
  /** Creates or truncates the file, and creates its parent directories. Not atomic. */
  write(path: string, content: Uint8Array): Promise<void>;
  /** Both paths are in the same directory. */
  rename(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes one file. A missing file is not an error. */
  delete(path: string): Promise<void>;
  /** Resolves to false when the storage cannot set file times. */
  setModifiedTime(path: string, modifiedAt: number): Promise<boolean>;
}

/** A directory that this app owns. It adds partial access, for files that do not fit in memory. */
export interface LocalStorage extends FileStorage {
  /** The absolute location, for display. */
  readonly location: string;
  append(path: string, content: Uint8Array): Promise<void>;
  readRange(path: string, offset: number, byteCount: number): Promise<Uint8Array>;
  /** A URI of an existing file that an image view or the share sheet accepts. */
  getUri(path: string): string;
}
