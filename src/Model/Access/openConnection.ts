import type { FileStorage } from "../../Services/FileStorage";
import type { FtpLogin } from "../../Services/Ftp/FtpClient";
import { FtpStorage } from "../../Services/Ftp/FtpStorage";
import type { HostAccess } from "../../Services/HostAccess";
import { getPathKey } from "../../Services/paths";
import { SubdirectoryStorage } from "../../Services/SubdirectoryStorage";
import type { HostConnection } from "../Workspace";
import type { Access, AccessSettings } from "./accessSettings";
import { DOWNLOADS_DIRECTORY_NAME } from "./findHostDirectory";

interface Closable {
  /** Closes the FTP connections for good. */
  close(): void;
}

type RootAddress = { mode: "direct" } | { mode: "folderGrant"; treeUri: string } | ({ mode: "ftp" } & FtpLogin);

/** The top of what an access mode reaches: shared storage, the granted tree or the server's root. */
export function openRoot(hostAccess: HostAccess, address: RootAddress): Closable & { root: FileStorage } {
  if (address.mode === "ftp") {
    const { host, port, user, password } = address;
    const root = new FtpStorage({
      createClient: () => hostAccess.createFtpClient(),
      login: { host, port, user, password },
      basePath: "/",
    });
    return { root, close: () => root.close() };
  }
  const root =
    address.mode === "direct" ? hostAccess.openSharedDirectory("") : hostAccess.openGrantedFolder(address.treeUri);
  return { root, close: () => undefined };
}

/** Two servers, or two users of one, can serve different directories under one path. Only the password is left out. */
function getDirectoryId(settings: AccessSettings): string {
  switch (settings.mode) {
    case "direct":
      return `direct:${getPathKey(settings.directory)}`;
    case "folderGrant":
      return `folderGrant:${JSON.stringify([settings.treeUri, settings.directory])}`;
    case "ftp":
      return `ftp:${JSON.stringify([settings.host, settings.port, settings.user, settings.basePath])}`;
  }
}

/** Relative to the root. A grant does not reach the downloads directory: Android 11 refuses it and its parent. */
function getDirectories(settings: AccessSettings): { host: string; downloads: string | undefined } {
  if (settings.mode === "ftp") return { host: settings.basePath.slice(1), downloads: settings.downloadsPath?.slice(1) };
  return { host: settings.directory, downloads: settings.mode === "direct" ? DOWNLOADS_DIRECTORY_NAME : undefined };
}

export type OpenConnection = Closable & { connection: HostConnection };

/** It performs no I/O. The host and downloads directories share one root, and so one pool of FTP connections. */
export function openConnection(hostAccess: HostAccess, { settings, password }: Access): OpenConnection {
  const { root, close } = openRoot(hostAccess, settings.mode === "ftp" ? { ...settings, password } : settings);
  const { host, downloads } = getDirectories(settings);
  const connection = {
    directoryId: getDirectoryId(settings),
    host: new SubdirectoryStorage(root, host),
    downloads: downloads === undefined ? null : new SubdirectoryStorage(root, downloads),
  };
  return { connection, close };
}
