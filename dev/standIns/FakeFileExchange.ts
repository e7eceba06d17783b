import type { FileExchange, ReceivedFile } from "../../src/Services/FileExchange";
import type { LocalStorage } from "../../src/Services/FileStorage";

export interface NamedFile {
  name: string;
  content: Uint8Array;
}

/** The system's file picker, share sheet and "Open with". It records what leaves the app. */
export class FakeFileExchange implements FileExchange {
  /** Answers the file picker. */
  chooseFiles: (allowsMultiple: boolean) => Promise<NamedFile[]> = async () => [];
  /** Receives each shared or saved file. */
  onFileSent: (fileUri: string, fileName?: string) => void = () => undefined;
  readonly sharedUris: string[] = [];
  readonly savedNames: string[] = [];
  private readonly listeners = new Set<(file: ReceivedFile) => void>();
  private receivedCount = 0;

  constructor(private readonly cache: LocalStorage) {}

  async pickFiles({ allowsMultiple }: { allowsMultiple: boolean }): Promise<ReceivedFile[]> {
    return Promise.all((await this.chooseFiles(allowsMultiple)).map((file) => this.receive(file)));
  }

  subscribeToOpenedFiles(onFile: (file: ReceivedFile) => void): () => void {
    this.listeners.add(onFile);
    return () => this.listeners.delete(onFile);
  }

  /** Acts as another app's "Open with". */
  async openWithApp(file: NamedFile): Promise<void> {
    const receivedFile = await this.receive(file);
    for (const listener of this.listeners) listener(receivedFile);
  }

  async shareFiles(fileUris: string[]): Promise<void> {
    this.sharedUris.push(...fileUris);
    for (const fileUri of fileUris) this.onFileSent(fileUri);
  }

  async saveCopy(fileUri: string, fileName: string): Promise<boolean> {
    this.savedNames.push(fileName);
    this.onFileSent(fileUri, fileName);
    return true;
  }

  private async receive({ name, content }: NamedFile): Promise<ReceivedFile> {
    const cachePath = `received/${++this.receivedCount}`;
    await this.cache.write(cachePath, content);
    return { name, cachePath };
  }
}
