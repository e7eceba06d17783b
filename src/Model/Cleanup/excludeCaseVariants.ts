import { getPathKey } from "../../Services/paths";
import { groupItems } from "../collections";

/** Paths that differ only in case may be one file listed twice. Deleting such a "copy" would delete the original. */
export function excludeCaseVariants<File extends { path: string }>(files: File[]): File[] {
  const filesByKey = groupItems(files, (file) => getPathKey(file.path));
  return [...filesByKey.values()].filter((variants) => variants.length === 1).flat();
}
