import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import Share from "react-native-share";
import { nativeFileIntents, nativeFiles } from "../../modules/watchroll-files";
import type { Directories } from "../../modules/watchroll-files/NativeFiles";
import type { ExchangePlatform } from "./DeviceFileExchange";
import { toFileUri } from "./Storage/DirectStorage";

export function createExchangePlatform({ cache, internalFiles, sharedStorage }: Directories): ExchangePlatform {
  // The roots in expo-sharing's sharing_provider_paths.xml. An SD card is not among them.
  const shareablePrefixes = [cache, internalFiles, sharedStorage].map((directory) => `${toFileUri(directory)}/`);
  return {
    documents: nativeFiles,
    intents: nativeFileIntents,
    async pickDocuments(allowsMultiple) {
      // The library copies on the main thread, where a large backup would freeze the app.
      const result = await getDocumentAsync({ multiple: allowsMultiple, copyToCacheDirectory: false });
      return result.assets ?? [];
    },
    canShareInPlace: (fileUri) => shareablePrefixes.some((prefix) => fileUri.startsWith(prefix)),
    shareFile: (fileUri, mimeType) => shareAsync(fileUri, { mimeType }),
    async shareCachedFiles(fileUris) {
      await Share.open({ urls: fileUris, failOnCancel: false });
    },
  };
}
