import type { Billing } from "./Billing";
import type { Database } from "./Database";
import type { FileExchange } from "./FileExchange";
import type { LocalStorage } from "./FileStorage";
import type { HostAccess } from "./HostAccess";
import type { PhotoService } from "./PhotoService";
import type { PostsApi } from "./PostsApi";

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The services that the model needs. They also exist on Node. */
export interface ModelServices {
  openDatabase(fileName: string): Promise<Database>;
  /** The app's files directory, on the SD card if one exists. */
  documents: LocalStorage;
  cache: LocalStorage;
  /** Resolves to 40 lower-case hexadecimal digits. */
  computeSha1(content: Uint8Array): Promise<string>;
  /** The bytes of Roboto-Regular.ttf. */
  readWidgetFont(): Promise<Uint8Array>;
}

/** Everything that the app needs from the device or the network. The entry point hands it to `App`. */
export interface AppServices extends ModelServices {
  settingsStore: KeyValueStore;
  secureStore: KeyValueStore;
  hostAccess: HostAccess;
  fileExchange: FileExchange;
  photos: PhotoService;
  billing: Billing;
  postsApi: PostsApi;
  appVersion: string;
  /** The address of the FTP help page. */
  helpUrl: string;
  privacyUrl: string;
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
  copyToClipboard(text: string): Promise<void>;
  setKeepAwake(isEnabled: boolean): Promise<void>;
  uses24HourClock(): boolean;
}
