import fs from "node:fs/promises";
import path from "node:path";
import type { ModelServices } from "../../src/Services/AppServices";
import { NodeDatabase } from "./NodeDatabase";
import { computeSha1, readWidgetFont } from "./nodeRuntime";
import { NodeStorage } from "./NodeStorage";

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
