import type { Directories } from "../../../modules/watchroll-files/NativeFiles";

/**
 * Prefers the SD card, but stays with a directory that holds files already: inserting a card must not hide the
 * backups and watches that were saved without one.
 */
export function chooseDocumentsDirectory({
  externalFiles,
  internalFiles,
}: Pick<Directories, "externalFiles" | "internalFiles">): string {
  const candidates = [
    ...externalFiles.filter((directory) => directory.isRemovable),
    ...externalFiles.filter((directory) => !directory.isRemovable),
  ];
  return (candidates.find((directory) => !directory.isEmpty) ?? candidates[0])?.path ?? internalFiles;
}
