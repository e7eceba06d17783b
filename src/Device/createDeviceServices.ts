import AsyncStorage from "@react-native-async-storage/async-storage";
import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";
import { openDatabaseAsync } from "expo-sqlite";
import { nativeFiles } from "../../modules/watchroll-files";
import type { AppServices } from "../Services/AppServices";
import { createHttpPostsApi } from "../Services/HttpPostsApi";
import { buildSettings } from "./buildSettings";
import { computeSha1 } from "./computeSha1";
import { createExchangePlatform } from "./createExchangePlatform";
import { createHostAccess } from "./createHostAccess";
import { DeviceFileExchange } from "./DeviceFileExchange";
import { devicePhotos } from "./devicePhotos";
import { createDatabaseOpener } from "./ExpoDatabase";
import { readWidgetFont } from "./readAsset";
import { chooseDocumentsDirectory } from "./Storage/chooseDocumentsDirectory";
import { DirectStorage } from "./Storage/DirectStorage";
import { systemServices } from "./systemServices";
import { unavailableBilling } from "./unavailableBilling";

/** The directory picker starts at `hostDirectory`, which is relative to the root of shared storage. */
export function createDeviceServices(hostDirectory: string): AppServices {
  const directories = nativeFiles.getDirectories();
  const cache = new DirectStorage(nativeFiles, directories.cache);
  return {
    ...systemServices,
    openDatabase: createDatabaseOpener((fileName) => openDatabaseAsync(fileName)),
    documents: new DirectStorage(nativeFiles, chooseDocumentsDirectory(directories)),
    cache,
    computeSha1,
    readWidgetFont,
    settingsStore: AsyncStorage,
    secureStore: { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync },
    hostAccess: createHostAccess(directories.sharedStorage, hostDirectory),
    fileExchange: new DeviceFileExchange(createExchangePlatform(directories), cache),
    photos: devicePhotos,
    billing: unavailableBilling,
    postsApi: createHttpPostsApi(buildSettings.feedUrl),
    appVersion: buildSettings.appVersion,
    helpUrl: `${buildSettings.siteUrl}/ftp-help.html`,
    privacyUrl: `${buildSettings.siteUrl}/privacy.html`,
  };
}
