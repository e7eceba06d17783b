import { getPathKey, MAX_FILE_NAME_LENGTH } from "../Services/paths";

/** Leaves room for an extension and a " (2)" suffix. */
const MAX_STEM_LENGTH = MAX_FILE_NAME_LENGTH - 16;

/** `text` as a file name stem that every storage accepts. Letters of any script stay. */
export function toSafeStem(text: string, fallbackStem: string): string {
  const stem = text
    .replace(/["*/:<>?\\|\p{Cc}\s]+/gu, " ")
    .replace(/^[ .-]+/, "")
    .slice(0, MAX_STEM_LENGTH)
    .replace(/\p{Cs}/gu, "")
    .replace(/[ .]+$/, "");
  return stem || fallbackStem;
}

/** Gives out file names that differ from each other and from those in a directory, ignoring case. */
export class FileNameAllocator {
  private readonly takenKeys: Set<string>;

  constructor(existingNames: string[]) {
    this.takenKeys = new Set(existingNames.map(getPathKey));
  }

  /** "Diver.watch", then "Diver (2).watch". */
  allocate(stem: string, extension: string): string {
    let fileName = stem + extension;
    for (let copyNumber = 2; this.takenKeys.has(getPathKey(fileName)); copyNumber++) {
      fileName = `${stem} (${copyNumber})${extension}`;
    }
    this.takenKeys.add(getPathKey(fileName));
    return fileName;
  }
}
