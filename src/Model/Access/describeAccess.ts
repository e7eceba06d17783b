/** Access settings in the user's words. */
import { getFileName, joinPath } from "../../Services/paths";
import type { AccessMode, AccessSettings } from "./accessSettings";

export const ACCESS_MODE_NAMES: Record<AccessMode, string> = {
  direct: "Direct",
  folderGrant: "Folder grant",
  ftp: "FTP",
};

/** The path in a tree URI such as `content://…/tree/primary%3ABeautifulWatches`, without its volume. */
export function getGrantedPath(treeUri: string): string {
  const documentId = decodeURIComponent(getFileName(treeUri));
  return documentId.slice(documentId.indexOf(":") + 1);
}

function describeLocation(settings: AccessSettings): string {
  switch (settings.mode) {
    case "direct":
      return joinPath("Internal storage", settings.directory);
    case "folderGrant":
      return joinPath(getGrantedPath(settings.treeUri), settings.directory);
    case "ftp":
      return `${settings.host}:${settings.port}${settings.basePath}`;
  }
}

/** "FTP · 127.0.0.1:2121/BeautifulWatches". */
export function describeAccess(settings: AccessSettings): string {
  return `${ACCESS_MODE_NAMES[settings.mode]} · ${describeLocation(settings)}`;
}
