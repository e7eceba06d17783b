import { Roboto_400Regular } from "@expo-google-fonts/roboto/400Regular";
import { Asset } from "expo-asset";
import { File } from "expo-file-system";

export async function readAsset(moduleId: number): Promise<Uint8Array> {
  // In a release build an asset is an Android resource, which `downloadAsync` copies to the cache.
  const { localUri, uri } = await Asset.fromModule(moduleId).downloadAsync();
  return new File(localUri ?? uri).bytes();
}

export function readWidgetFont(): Promise<Uint8Array> {
  return readAsset(Roboto_400Regular);
}
