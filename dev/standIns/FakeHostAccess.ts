import { HOST_DIRECTORY_NAME } from "../../src/Model/Format/hostLayout";
import type { FileStorage } from "../../src/Services/FileStorage";
import type { FtpClient } from "../../src/Services/Ftp/FtpClient";
import type { HostAccess } from "../../src/Services/HostAccess";
import { SubdirectoryStorage } from "../../src/Services/SubdirectoryStorage";
import type { MemoryStorage } from "./MemoryStorage";

/** A phone whose shared storage is in memory. */
export class FakeHostAccess implements HostAccess {
  androidApiLevel = 29;
  isHostInstalled = true;
  readonly openedFileUris: string[] = [];

  constructor(private readonly sharedStorage: MemoryStorage) {}

  async isPackageInstalled(): Promise<boolean> {
    return this.isHostInstalled;
  }

  async requestStoragePermission(): Promise<boolean> {
    return true;
  }

  openSharedDirectory(directory: string): FileStorage {
    return new SubdirectoryStorage(this.sharedStorage, directory);
  }

  async requestFolderGrant(): Promise<string | null> {
    return HOST_DIRECTORY_NAME;
  }

  openGrantedFolder(treeUri: string): FileStorage {
    return this.openSharedDirectory(treeUri);
  }

  createFtpClient(): FtpClient {
    throw new Error("FakeHostAccess has no FTP server");
  }

  async openFileInApp(fileUri: string): Promise<void> {
    this.openedFileUris.push(fileUri);
  }
}
