import type { FileStorage } from "../../Services/FileStorage";
import { joinPath } from "../../Services/paths";
import { listFiles } from "../../Services/storageQueries";
import { WATCH_PARTS } from "../Format/hostLayout";
import { abortWrite } from "../Operations/fileTransaction";
import { getAsidePath, getOriginalPath } from "../temporaryPaths";

/**
 * Moves back each file that an interrupted swap left aside. The journal does this, but a user whose server failed may
 * come back to the same directory through another server or mode, which has another journal.
 */
export async function restoreDisplacedFiles(host: FileStorage): Promise<void> {
  for (const directory of new Set(Object.values(WATCH_PARTS).map((part) => part.directory))) {
    const paths = new Set((await listFiles(host, directory)).map((entry) => joinPath(directory, entry.name)));
    for (const path of paths) {
      const originalPath = getOriginalPath(path);
      if (originalPath && path === getAsidePath(originalPath) && !paths.has(originalPath)) {
        await abortWrite(host, originalPath);
      }
    }
  }
}
