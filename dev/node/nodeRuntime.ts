import { createHash } from "node:crypto";
import fs from "node:fs/promises";

export async function computeSha1(content: Uint8Array): Promise<string> {
  return createHash("sha1").update(content).digest("hex");
}

export function readWidgetFont(): Promise<Uint8Array> {
  return fs.readFile(require.resolve("@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf"));
}
