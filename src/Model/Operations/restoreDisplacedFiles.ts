import type { FileStorage } from "../../Services/FileStorage";
import { rethrowIfAccessLost } from "../../Services/StorageError";
import { listFiles } from "../../Services/storageQueries";
import { WATCHES_DIRECTORY } from "../Format/hostLayout";
import { getOriginalPath } from "../temporaryPaths";
import { abortWrite } from "./fileTransaction";

/**
 * Moves back definitions that an interrupted swap left aside, without the journal that recorded it: the app was
 * reinstalled, or the directory was last reached through another server or access mode.
 */
export async function restoreDisplacedFiles(host: FileStorage): Promise<void> {
  for (const { name } of await listFiles(host, WATCHES_DIRECTORY)) {
    const path = getOriginalPath(`${WATCHES_DIRECTORY}/${name}`);
    if (path) await abortWrite(host, path).catch(rethrowIfAccessLost);
  }
}
