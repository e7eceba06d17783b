import { Roboto_400Regular } from "@expo-google-fonts/roboto/400Regular";
import { sha1 } from "@noble/hashes/legacy.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import { Asset } from "expo-asset";
import initSqlJs from "sql.js";
import { getFileName } from "../../src/Services/paths";
import { createStandIns, type StandIns } from "../standIns/createStandIns";
import type { NamedFile } from "../standIns/FakeFileExchange";
import { createDatabaseOpener } from "../standIns/SqlJsDatabase";
import { browserPhotos } from "./browserPhotos";

const fileNamesByUri = new Map<string, string>();

function createBlobUri(path: string, content: Uint8Array): string {
  const uri = URL.createObjectURL(new Blob([content as Uint8Array<ArrayBuffer>]));
  fileNamesByUri.set(uri, getFileName(path));
  return uri;
}

function chooseFiles(allowsMultiple: boolean): Promise<NamedFile[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file", multiple: allowsMultiple });
    const readFile = async (file: File): Promise<NamedFile> => ({
      name: file.name,
      content: new Uint8Array(await file.arrayBuffer()),
    });
    input.onchange = () => resolve(Promise.all([...(input.files ?? [])].map(readFile)));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

function downloadFile(fileUri: string, fileName: string | undefined = fileNamesByUri.get(fileUri)): void {
  Object.assign(document.createElement("a"), { href: fileUri, download: fileName }).click();
}

export async function createBrowserStandIns(): Promise<StandIns> {
  const sqlJs = await initSqlJs({ locateFile: (fileName) => `/${fileName}` });
  const standIns = createStandIns({
    openDatabase: createDatabaseOpener(async () => new sqlJs.Database()),
    computeSha1: async (content) => bytesToHex(sha1(content)),
    readWidgetFont: async () =>
      new Uint8Array(await (await fetch(Asset.fromModule(Roboto_400Regular).uri)).arrayBuffer()),
    photos: browserPhotos,
    openUrl: async (url) => void window.open(url, "_blank", "noopener"),
    copyToClipboard: (text) => navigator.clipboard.writeText(text),
    createUri: createBlobUri,
  });
  standIns.fileExchange.chooseFiles = chooseFiles;
  standIns.fileExchange.onFileSent = downloadFile;
  return standIns;
}
