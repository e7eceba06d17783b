import { ACCESS_DENIED_CODE } from "../../../modules/watchroll-files/NativeFiles";
import { StorageError } from "../../Services/StorageError";

/** Whether `error` is a native module's exception with `code`. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && "code" in error && error.code === code;
}

function toStorageError(error: unknown, path: string): StorageError {
  if (error instanceof StorageError) return error;
  return new StorageError(hasErrorCode(error, ACCESS_DENIED_CODE) ? "accessDenied" : "failed", path, String(error));
}

/** Runs `call` for the storage path `path`, and turns whatever it throws into a StorageError. */
export async function runNativeCall<Result>(path: string, call: () => Promise<Result>): Promise<Result> {
  try {
    return await call();
  } catch (error) {
    throw toStorageError(error, path);
  }
}

export function assertInsideRoot(path: string): void {
  if (path.split("/").includes("..")) throw new StorageError("failed", path, "the path leaves the root directory");
}
