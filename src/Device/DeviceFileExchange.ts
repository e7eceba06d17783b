import type { NativeDocuments, NativeFileIntents } from "../../modules/watchroll-files/NativeFiles";
import type { FileExchange, ReceivedFile } from "../Services/FileExchange";
import type { LocalStorage } from "../Services/FileStorage";
import { getExtension, getFileName } from "../Services/paths";
import { StorageError } from "../Services/StorageError";
import { listFiles } from "../Services/storageQueries";

const RECEIVED_DIRECTORY = "received";
const OUTGOING_DIRECTORY = "outgoing";

export interface PickedDocument {
  uri: string;
  name: string;
}

/** The calls into Android. */
export interface ExchangePlatform {
  documents: Pick<NativeDocuments, "copyContent" | "deleteDocument" | "readDisplayName">;
  intents: Pick<NativeFileIntents, "addListener" | "showSaveDialog" | "takeOpenedUris">;
  pickDocuments(allowsMultiple: boolean): Promise<PickedDocument[]>;
  /** Whether the FileProvider of `shareFile` covers `fileUri`. */
  canShareInPlace(fileUri: string): boolean;
  shareFile(fileUri: string, mimeType: string): Promise<void>;
  /** The files must be in the cache. */
  shareCachedFiles(fileUris: string[]): Promise<void>;
}

/** A .watch file has no registered type, and a provider appends ".zip" to a name whose type says so. */
function getMimeType(fileName: string): string {
  return getExtension(fileName) === ".zip" ? "application/zip" : "application/octet-stream";
}

function getUriName(uri: string): string {
  return getFileName(decodeURIComponent(uri));
}

/** Files to and from other apps. Content is streamed natively and never held in JavaScript memory. */
export class DeviceFileExchange implements FileExchange {
  private receivedCount = 0;

  constructor(
    private readonly platform: ExchangePlatform,
    private readonly cache: LocalStorage,
  ) {}

  async pickFiles({ allowsMultiple }: { allowsMultiple: boolean }): Promise<ReceivedFile[]> {
    const files: ReceivedFile[] = [];
    try {
      for (const document of await this.platform.pickDocuments(allowsMultiple))
        files.push(await this.receive(document));
      return files;
    } catch (error) {
      for (const file of files) await this.cache.delete(file.cachePath);
      throw error;
    }
  }

  subscribeToOpenedFiles(onFile: (file: ReceivedFile) => void, onError: (error: unknown) => void): () => void {
    const { documents, intents } = this.platform;
    const receiveUri = async (uri: string): Promise<void> => {
      // Not every provider answers a query for the name.
      const name = (await documents.readDisplayName(uri).catch(() => null)) ?? getUriName(uri);
      onFile(await this.receive({ uri, name }));
    };
    const receiveOpenedFiles = async (): Promise<void> => {
      for (const uri of await intents.takeOpenedUris()) await receiveUri(uri).catch(onError);
    };
    const handleFileOpened = (): void => void receiveOpenedFiles().catch(onError);

    const subscription = intents.addListener("fileOpened", handleFileOpened);
    handleFileOpened();
    return () => subscription.remove();
  }

  async shareFiles(fileUris: string[]): Promise<void> {
    const [fileUri] = fileUris;
    if (fileUri === undefined) return;
    if (fileUris.length > 1) return this.platform.shareCachedFiles(fileUris);
    const sharedUri = this.platform.canShareInPlace(fileUri) ? fileUri : await this.copyForSharing(fileUri);
    await this.platform.shareFile(sharedUri, getMimeType(getUriName(fileUri)));
  }

  async saveCopy(fileUri: string, fileName: string): Promise<boolean> {
    const { documents, intents } = this.platform;
    const targetUri = await intents.showSaveDialog(fileName, getMimeType(fileName));
    if (targetUri === null) return false;
    try {
      await documents.copyContent(fileUri, targetUri);
      return true;
    } catch (error) {
      // A partial file would look like a good copy.
      await documents.deleteDocument(targetUri).catch(() => undefined);
      throw new StorageError("failed", fileName, String(error));
    }
  }

  private async receive({ uri, name }: PickedDocument): Promise<ReceivedFile> {
    // `name` comes from another app, so it is no part of the path.
    const cachePath = `${RECEIVED_DIRECTORY}/${++this.receivedCount}`;
    await this.copyToCache(uri, cachePath, name);
    return { name, cachePath };
  }

  /** The receiver may read a copy long after the share sheet closes, so each copy stays until the next one. */
  private async copyForSharing(fileUri: string): Promise<string> {
    for (const { name } of await listFiles(this.cache, OUTGOING_DIRECTORY)) {
      await this.cache.delete(`${OUTGOING_DIRECTORY}/${name}`);
    }
    const name = getUriName(fileUri);
    const cachePath = `${OUTGOING_DIRECTORY}/${name}`;
    await this.copyToCache(fileUri, cachePath, name);
    return this.cache.getUri(cachePath);
  }

  private async copyToCache(sourceUri: string, cachePath: string, displayName: string): Promise<void> {
    try {
      // The empty write creates the directory.
      await this.cache.write(cachePath, new Uint8Array());
      await this.platform.documents.copyContent(sourceUri, this.cache.getUri(cachePath));
    } catch (error) {
      await this.cache.delete(cachePath);
      throw new StorageError("failed", displayName, String(error));
    }
  }
}
