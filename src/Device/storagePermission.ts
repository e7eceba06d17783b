import { platformApiLevel } from "expo-device";
import { PermissionsAndroid } from "react-native";

/** From API 30 these permissions open media files only, and the manifest does not request them. */
const LAST_DIRECT_ACCESS_API_LEVEL = 29;
const { READ_EXTERNAL_STORAGE, WRITE_EXTERNAL_STORAGE } = PermissionsAndroid.PERMISSIONS;

/** `platformApiLevel` is null on other platforms only. */
export const androidApiLevel = platformApiLevel ?? 0;

export async function hasStoragePermission(): Promise<boolean> {
  return androidApiLevel <= LAST_DIRECT_ACCESS_API_LEVEL && PermissionsAndroid.check(WRITE_EXTERNAL_STORAGE);
}

export async function requestStoragePermission(): Promise<boolean> {
  if (androidApiLevel > LAST_DIRECT_ACCESS_API_LEVEL) return false;
  await PermissionsAndroid.requestMultiple([READ_EXTERNAL_STORAGE, WRITE_EXTERNAL_STORAGE]);
  return hasStoragePermission();
}
