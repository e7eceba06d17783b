import { Directory, File } from "expo-file-system";
import Share from "react-native-share";
import { nativeFileIntents, nativeFiles } from "../../modules/watchroll-files";
import { SocketFtpClient } from "../Services/Ftp/SocketFtpClient";
import type { HostAccess } from "../Services/HostAccess";
import { joinPath } from "../Services/paths";
import { UserError } from "../Services/UserError";
import { openTcpSocket } from "./openTcpSocket";
import { DirectStorage } from "./Storage/DirectStorage";
import { createInitialUri, createTreeUri, parseTreeId } from "./Storage/documentUris";
import { GrantedFolderStorage } from "./Storage/GrantedFolderStorage";
import { hasErrorCode } from "./Storage/runNativeCall";
import { androidApiLevel, hasStoragePermission, requestStoragePermission } from "./storagePermission";

/** Resolves to null if the user cancels. expo-file-system makes the grant persistent. */
async function pickDirectoryUri(initialUri: string): Promise<string | null> {
  try {
    return (await Directory.pickDirectoryAsync(initialUri)).uri;
  } catch (error) {
    if (hasErrorCode(error, "ERR_PICKER_CANCELLED")) return null;
    throw error;
  }
}

/** `sharedStorageRoot` is an absolute path, and `hostDirectory` is relative to it. */
export function createHostAccess(sharedStorageRoot: string, hostDirectory: string): HostAccess {
  return {
    androidApiLevel,
    isPackageInstalled: async (packageName) => (await Share.isPackageInstalled(packageName)).isInstalled,

    requestStoragePermission,
    openSharedDirectory: (directory) =>
      new DirectStorage(nativeFiles, joinPath(sharedStorageRoot, directory), hasStoragePermission),

    async requestFolderGrant() {
      const directoryUri = await pickDirectoryUri(createInitialUri(hostDirectory));
      if (directoryUri === null) return null;
      const treeId = parseTreeId(directoryUri);
      if (treeId === null) throw new UserError("Choose a folder in the phone's own storage or on its SD card");
      return createTreeUri(treeId);
    },
    openGrantedFolder: (treeUri) => new GrantedFolderStorage(nativeFiles, treeUri),

    createFtpClient: () => new SocketFtpClient(openTcpSocket),

    async openFileInApp(fileUri, packageName) {
      // The FileProvider behind `contentUri` covers the cache and the internal files directory.
      const isOpened = await nativeFileIntents.openInPackage(new File(fileUri).contentUri, packageName);
      if (!isOpened) throw new UserError("The host app didn't accept the file. Import it from the host app's menu.");
    },
  };
}
