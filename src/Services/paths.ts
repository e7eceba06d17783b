import { foldText } from "./foldText";

export function joinPath(...segments: string[]): string {
  return segments.filter((segment) => segment !== "").join("/");
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf("/") + 1);
}

export function getDirectory(path: string): string {
  return path.slice(0, Math.max(0, path.lastIndexOf("/")));
}

/** The lower-case extension with its dot, or "". A leading dot does not start an extension. */
export function getExtension(path: string): string {
  const fileName = getFileName(path);
  const dotIndex = fileName.lastIndexOf(".");
  return dotIndex > 0 ? fileName.slice(dotIndex).toLowerCase() : "";
}

/** The file name without its extension. */
export function getStem(path: string): string {
  const fileName = getFileName(path);
  return fileName.slice(0, fileName.length - getExtension(fileName).length);
}

/** The comparison key of a path. Android's shared storage ignores case, and macOS archives decompose accents. */
export function getPathKey(path: string): string {
  return foldText(path);
}

/** Short enough that a temporary name derived from it stays under the 255-byte limit, at 3 bytes per character. */
export const MAX_FILE_NAME_LENGTH = 80;

/** Whether FAT, Android's document providers and FTP servers all keep `fileName` as it is. */
export function isSafeFileName(fileName: string): boolean {
  return (
    fileName !== "" && fileName.length <= MAX_FILE_NAME_LENGTH && !/["*/:<>?\\|\p{Cc}]|^[\s-]|[\s.]$/u.test(fileName)
  );
}
