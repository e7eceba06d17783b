import { fromByteArray } from "base64-js";
import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";
import { ToastAndroid } from "react-native";
import { computeSha1 } from "../../src/Device/computeSha1";
import { devicePhotos } from "../../src/Device/devicePhotos";
import { createDatabaseOpener } from "../../src/Device/ExpoDatabase";
import { readAsset, readWidgetFont } from "../../src/Device/readAsset";
import { systemServices } from "../../src/Device/systemServices";
import { applyScenarios } from "../scenarios";
import { createStandIns, type StandIns } from "../standIns/createStandIns";
import type { NamedFile } from "../standIns/FakeFileExchange";

/** The development server serves dev/public to browsers only, so the phone gets the bundle as an asset. */
const SAMPLE_BUNDLE_ASSET: number = require("../public/samples.zip");

function showToast(message: string): void {
  ToastAndroid.show(message, ToastAndroid.SHORT);
}

async function chooseFiles(allowsMultiple: boolean): Promise<NamedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: allowsMultiple });
  return Promise.all((assets ?? []).map(async ({ name, uri }) => ({ name, content: await new File(uri).bytes() })));
}

export async function createPhoneStandIns(scenarioNames: string[]): Promise<StandIns> {
  const standIns = createStandIns({
    // The files are in memory, so a stored index and journal would describe files that a reload has reset.
    openDatabase: createDatabaseOpener(() => openDatabaseAsync(":memory:", { useNewConnection: true })),
    computeSha1,
    readWidgetFont,
    photos: devicePhotos,
    openUrl: async (url) => showToast(`Stand-in: opened ${url}`),
    copyToClipboard: systemServices.copyToClipboard,
    // The image decoder detects the format from the content.
    createUri: (_path, content) => `data:image/jpeg;base64,${fromByteArray(content)}`,
  });
  standIns.fileExchange.chooseFiles = chooseFiles;
  standIns.fileExchange.onFileSent = () => showToast("Stand-in: file sent");
  await applyScenarios(standIns, scenarioNames, await readAsset(SAMPLE_BUNDLE_ASSET));
  return standIns;
}
