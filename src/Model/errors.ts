import { getFileName } from "../Services/paths";
import { StorageError } from "../Services/StorageError";
import { UserError } from "../Services/UserError";

export { UserError };

export type SkipReason = "protected" | "hasSimilar" | "notApplicable" | "failed";

/** Skips one item of an operation. `message` is the cause that the user reads. */
export class SkipError extends UserError {
  constructor(
    readonly reason: SkipReason,
    message: string,
  ) {
    super(message);
  }
}

function describeStorageError(error: StorageError): string {
  const fileName = getFileName(error.path) || "the folder";
  switch (error.code) {
    case "unreachable":
      return "File manager not reachable";
    case "loginRefused":
      return "Check FTP user/password";
    case "accessDenied":
      return "No access to the host app folder";
    case "notFound":
      return `Can't find ${fileName}`;
    case "failed":
      return `Can't read or write ${fileName}`;
  }
}

/** One sentence about `error` for the user. */
export function describeError(error: unknown): string {
  if (error instanceof UserError) return error.message;
  if (error instanceof StorageError) return describeStorageError(error);
  return `Unexpected error: ${error instanceof Error ? error.message : String(error)}`;
}
