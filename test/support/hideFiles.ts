import type { FileStorage } from "../../src/Services/FileStorage";

/** Makes the listing of `hiddenDirectory` leave out the names that match, without an error, as some FTP servers do. */
export function hideFiles(storage: FileStorage, hiddenDirectory: string, pattern: RegExp): void {
  const listAll = storage.list.bind(storage);
  storage.list = async (directory) =>
    (await listAll(directory)).filter(({ name }) => directory !== hiddenDirectory || !pattern.test(name));
}
