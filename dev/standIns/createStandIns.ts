import { HOST_DIRECTORY_NAME } from "../../src/Model/Format/hostLayout";
import type { AppServices } from "../../src/Services/AppServices";
import type { FileStorage } from "../../src/Services/FileStorage";
import { SubdirectoryStorage } from "../../src/Services/SubdirectoryStorage";
import { FakeBilling } from "../../test/FakeBilling";
import { FakeFileExchange } from "./FakeFileExchange";
import { FakeFtpServer } from "./FakeFtpClient";
import { FakeHostAccess } from "./FakeHostAccess";
import { FakePostsApi } from "./FakePostsApi";
import { MemoryKeyValueStore } from "./MemoryKeyValueStore";
import { MemoryStorage, type MemoryStorageOptions } from "./MemoryStorage";

/** The services that differ between the browser, Jest and a phone that runs on stand-ins. */
export type Runtime = Pick<
  AppServices,
  "openDatabase" | "computeSha1" | "readWidgetFont" | "photos" | "openUrl" | "copyToClipboard"
> &
  Pick<MemoryStorageOptions, "createUri">;

/** The services, and handles on the stand-ins behind them. */
export interface StandIns {
  services: AppServices;
  /** The root of the phone's shared storage. `host` and `downloads` are directories in it. */
  sharedStorage: MemoryStorage;
  host: FileStorage;
  downloads: FileStorage;
  documents: MemoryStorage;
  cache: MemoryStorage;
  /** The files of the sample posts. */
  postFiles: MemoryStorage;
  /** A file manager that serves `sharedStorage`. */
  ftpServer: FakeFtpServer;
  hostAccess: FakeHostAccess;
  fileExchange: FakeFileExchange;
  billing: FakeBilling;
  postsApi: FakePostsApi;
}

export function createStandIns({ createUri, ...runtimeServices }: Runtime): StandIns {
  const sharedStorage = new MemoryStorage({ location: "/storage/emulated/0" });
  sharedStorage.createDirectory(HOST_DIRECTORY_NAME);
  const documents = new MemoryStorage({ location: "/storage/1A2B-3C4D/Android/data/app.watchroll/files", createUri });
  const cache = new MemoryStorage({ location: "/data/user/0/app.watchroll/cache", createUri });
  const postFiles = new MemoryStorage({ location: "/posts", createUri });
  const ftpServer = new FakeFtpServer(sharedStorage);
  const fakes = {
    documents,
    cache,
    hostAccess: new FakeHostAccess(sharedStorage, ftpServer),
    fileExchange: new FakeFileExchange(cache),
    billing: new FakeBilling(),
    postsApi: new FakePostsApi(postFiles),
  };
  const services: AppServices = {
    ...runtimeServices,
    ...fakes,
    settingsStore: new MemoryKeyValueStore(),
    secureStore: new MemoryKeyValueStore(),
    appVersion: "1.0.0",
    helpUrl: "/web/ftp-help.html",
    privacyUrl: "/web/privacy.html",
    openSystemSettings: async () => undefined,
    setKeepAwake: async () => undefined,
    uses24HourClock: () => true,
  };
  return {
    ...fakes,
    services,
    sharedStorage,
    ftpServer,
    postFiles,
    host: new SubdirectoryStorage(sharedStorage, HOST_DIRECTORY_NAME),
    downloads: new SubdirectoryStorage(sharedStorage, "Download"),
  };
}
