import { getDirectory } from "../paths";
import { StorageError } from "../StorageError";

/** Probe names are constant, so that each probe replaces and then deletes what an interrupted one left. */
export const PROBE_FILE_NAME = "wr-probe.tmp";
export const DOT_PROBE_FILE_NAME = `.${PROBE_FILE_NAME}`;

/**
 * A line break would start a second command. Servers strip quotes and outer whitespace, read a backslash as a
 * separator and map ".." above the root to the root, and then act on a different file.
 */
const UNSAFE_SEGMENT = /[\p{Cc}"\\]|^\s|\s$|^\.\.?$/u;

export function isSafePath(path: string): boolean {
  return !path.split("/").some((segment) => UNSAFE_SEGMENT.test(segment));
}

export function assertSafePath(path: string): void {
  if (!isSafePath(path)) throw new StorageError("failed", path, "an FTP command cannot carry this path unchanged");
}

/** The absolute path, with no empty segment and no trailing slash. */
export function resolveFtpPath(...paths: string[]): string {
  const segments = paths.flatMap((path) => path.split("/")).filter((segment) => segment !== "");
  return `/${segments.join("/")}`;
}

export function getFtpDirectory(path: string): string {
  return getDirectory(path) || "/";
}
