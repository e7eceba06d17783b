/** A file that another app handed over, copied into `AppServices.cache`. The receiver deletes the copy. */
export interface ReceivedFile {
  /** The name that the user knows it by. */
  name: string;
  cachePath: string;
}

/** Files to and from other apps. */
export interface FileExchange {
  /** Shows the system's file picker. Resolves to an empty array if the user cancels. */
  pickFiles(options: { allowsMultiple: boolean }): Promise<ReceivedFile[]>;
  /** Reports each file opened with this app, the one that launched it included. Returns the unsubscribe function. */
  subscribeToOpenedFiles(onFile: (file: ReceivedFile) => void, onError: (error: unknown) => void): () => void;
  /** `fileUris` come from a LocalStorage. Several files at once must all be in the cache. */
  shareFiles(fileUris: string[]): Promise<void>;
  /** Copies a LocalStorage file to a directory that the user picks. Resolves to false if the user cancels. */
  saveCopy(fileUri: string, fileName: string): Promise<boolean>;
}
