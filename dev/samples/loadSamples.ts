import JSZip from "jszip";
import type { FileStorage } from "../../src/Services/FileStorage";
import type { StandIns } from "../standIns/createStandIns";

/** File times in the bundle are relative to this one, which stands for the moment of loading. */
export const BUNDLE_TIME = Date.UTC(2020, 0, 1);

/** Unpacks the sample bundle. Its top-level directories name the storage that each file goes to. */
export async function loadSamples(standIns: StandIns, bundle: Uint8Array): Promise<void> {
  const storagesByDirectory: Record<string, FileStorage> = {
    host: standIns.host,
    downloads: standIns.downloads,
    documents: standIns.documents,
    posts: standIns.postFiles,
  };
  const timeOffset = Date.now() - BUNDLE_TIME;
  for (const entry of Object.values((await JSZip.loadAsync(bundle)).files)) {
    const [directory = "", ...segments] = entry.name.split("/");
    const storage = storagesByDirectory[directory];
    if (entry.dir || !storage) continue;
    await storage.write(segments.join("/"), await entry.async("uint8array"));
    await storage.setModifiedTime(segments.join("/"), entry.date.getTime() + timeOffset);
  }
}
