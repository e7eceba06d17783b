import { isRestrictedSystem } from "../../src/Model/Access/accessSettings";
import { getGrantedPath } from "../../src/Model/Access/describeAccess";
import { HOST_DIRECTORY_NAME } from "../../src/Model/Format/hostLayout";
import type { FileStorage } from "../../src/Services/FileStorage";
import type { FtpClient } from "../../src/Services/Ftp/FtpClient";
import type { HostAccess } from "../../src/Services/HostAccess";
import { StorageError } from "../../src/Services/StorageError";
import { SubdirectoryStorage } from "../../src/Services/SubdirectoryStorage";
import { FakeFtpClient, type FakeFtpServer } from "./FakeFtpClient";
import type { MemoryStorage } from "./MemoryStorage";

const TREE_URI_PREFIX = "content://com.android.externalstorage.documents/tree/";

/** `storage`, except that every call rejects with `accessDenied` while `isAllowed` returns false. */
function guardStorage(storage: FileStorage, isAllowed: () => boolean): FileStorage {
  const rejectCall = async (path: string): Promise<never> => {
    throw new StorageError("accessDenied", path, "the fake phone denies access");
  };
  return new Proxy(storage, {
    get(target, property: keyof FileStorage) {
      const member = target[property];
      if (typeof member !== "function") return member;
      return isAllowed() ? member.bind(target) : rejectCall;
    },
  });
}

/** A phone whose shared storage is in memory. By default it runs Android 10 and allows direct access. */
export class FakeHostAccess implements HostAccess {
  androidApiLevel = 29;
  isHostInstalled = true;
  hasStoragePermission = true;
  /** The user's answer to the permission prompt. */
  acceptsPermissionPrompt = true;
  /** What the user picks in the directory picker, relative to shared storage. Null cancels. */
  pickedDirectory: string | null = HOST_DIRECTORY_NAME;
  readonly grantedTreeUris = new Set<string>();
  readonly openedFileUris: string[] = [];

  constructor(
    private readonly sharedStorage: MemoryStorage,
    private readonly ftpServer: FakeFtpServer,
  ) {}

  async isPackageInstalled(): Promise<boolean> {
    return this.isHostInstalled;
  }

  async requestStoragePermission(): Promise<boolean> {
    this.hasStoragePermission ||= this.acceptsPermissionPrompt;
    return this.hasDirectAccess();
  }

  openSharedDirectory(directory: string): FileStorage {
    return guardStorage(new SubdirectoryStorage(this.sharedStorage, directory), () => this.hasDirectAccess());
  }

  async requestFolderGrant(): Promise<string | null> {
    if (this.pickedDirectory === null) return null;
    const treeUri = TREE_URI_PREFIX + encodeURIComponent(`primary:${this.pickedDirectory}`);
    this.grantedTreeUris.add(treeUri);
    return treeUri;
  }

  openGrantedFolder(treeUri: string): FileStorage {
    const storage = new SubdirectoryStorage(this.sharedStorage, getGrantedPath(treeUri));
    return guardStorage(storage, () => this.grantedTreeUris.has(treeUri));
  }

  createFtpClient(): FtpClient {
    return new FakeFtpClient(this.ftpServer);
  }

  async openFileInApp(fileUri: string): Promise<void> {
    this.openedFileUris.push(fileUri);
  }

  private hasDirectAccess(): boolean {
    return this.hasStoragePermission && !isRestrictedSystem(this.androidApiLevel);
  }
}
