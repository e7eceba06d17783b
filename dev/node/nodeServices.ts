import { createHash } from "node:crypto";
import fs from "node:fs/promises";
import path from "node:path";
import type { ModelServices } from "../../src/Services/AppServices";
import { NodeDatabase } from "./NodeDatabase";
import { NodeStorage } from "./NodeStorage";

export async function computeSha1(content: Uint8Array): Promise<string> {
  return createHash("sha1").update(content).digest("hex");
}

export function readWidgetFont(): Promise<Uint8Array> {
  return fs.readFile(require.resolve("@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf"));
}

/** The model's services on Node, with all of the app's own data in `dataDirectory`. */
export function createNodeServices(dataDirectory: string): ModelServices {
  return {
    async openDatabase(fileName) {
      await fs.mkdir(dataDirectory, { recursive: true });
      return new NodeDatabase(path.join(dataDirectory, fileName));
    },
    documents: new NodeStorage(dataDirectory),
    cache: new NodeStorage(path.join(dataDirectory, "cache")),
    computeSha1,
    readWidgetFont,
  };
}
