import { Roboto_400Regular } from "@expo-google-fonts/roboto/400Regular";
import { Asset } from "expo-asset";
import { File } from "expo-file-system";

export async function readWidgetFont(): Promise<Uint8Array> {
  // In a release build the font is an Android resource, which `downloadAsync` copies to the cache.
  const { localUri, uri } = await Asset.fromModule(Roboto_400Regular).downloadAsync();
  return new File(localUri ?? uri).bytes();
}
