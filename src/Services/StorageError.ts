export type StorageErrorCode =
  /** The file or directory does not exist. */
  | "notFound"
  /** The FTP server refused the connection, closed it or timed out. */
  | "unreachable"
  | "loginRefused"
  /** The storage permission or the folder grant is missing. */
  | "accessDenied"
  /** One call failed; other paths may still work. */
  | "failed";

export class StorageError extends Error {
  constructor(
    readonly code: StorageErrorCode,
    readonly path: string,
    detail: string,
  ) {
    super(`${code} at path "${path}": ${detail}`);
    this.name = "StorageError";
  }
}

export function isNotFound(error: unknown): boolean {
  return error instanceof StorageError && error.code === "notFound";
}

/** Whether every further call to the same storage is expected to fail too. */
export function isAccessLost(error: unknown): boolean {
  return error instanceof StorageError && ["unreachable", "loginRefused", "accessDenied"].includes(error.code);
}

/** For a `catch` that may absorb the failure of one file, but not the loss of the whole storage. */
export function rethrowIfAccessLost(error: unknown): void {
  if (isAccessLost(error)) throw error;
}
