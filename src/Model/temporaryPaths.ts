/** The names of files in transit. They have no leading dot, because some FTP servers hide dot-files. */
import { getDirectory, getFileName, joinPath } from "../Services/paths";

export const TEMPORARY_EXTENSION = ".tmp";
const TEMPORARY_NAME = /^wr-(new|old)-(.+)\.tmp$/;

/** Holds the new content of `path` until it is verified. */
export function getStagingPath(path: string): string {
  return joinPath(getDirectory(path), `wr-new-${getFileName(path)}${TEMPORARY_EXTENSION}`);
}

/** Holds the original of `path` during the swap, where a rename cannot replace a file. */
export function getAsidePath(path: string): string {
  return joinPath(getDirectory(path), `wr-old-${getFileName(path)}${TEMPORARY_EXTENSION}`);
}

/** The path that `temporaryPath` stands in for, or null if it is not a temporary path. */
export function getOriginalPath(temporaryPath: string): string | null {
  const fileName = TEMPORARY_NAME.exec(getFileName(temporaryPath))?.[2];
  return fileName ? joinPath(getDirectory(temporaryPath), fileName) : null;
}

export function isTemporaryPath(path: string): boolean {
  return getOriginalPath(path) !== null;
}
