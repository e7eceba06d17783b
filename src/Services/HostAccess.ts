import type { FileStorage } from "./FileStorage";
import type { FtpClient } from "./Ftp/FtpClient";

/** The ways in which this phone can reach the host app and its files. */
export interface HostAccess {
  readonly androidApiLevel: number;
  isPackageInstalled(packageName: string): Promise<boolean>;
  /** Shows the storage permission prompt if needed, and resolves to whether the permission is granted. */
  requestStoragePermission(): Promise<boolean>;
  /** `directory` is relative to the root of shared storage. */
  openSharedDirectory(directory: string): FileStorage;
  /** Shows the system's directory picker. Resolves to the granted tree URI, or null if the user cancels. */
  requestFolderGrant(): Promise<string | null>;
  openGrantedFolder(treeUri: string): FileStorage;
  createFtpClient(): FtpClient;
  /** Opens a file from a LocalStorage URI in the app with `packageName`. */
  openFileInApp(fileUri: string, packageName: string): Promise<void>;
}
