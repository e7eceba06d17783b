import { z } from "zod";
import { decodeText, encodeText } from "../Format/text";

export const MANIFEST_NAME = "manifest.json";
export const MAX_MANIFEST_BYTES = 16 * 1024 * 1024;
export const MAX_WATCH_COUNT = 20_000;

const manifestSchema = z.object({
  version: z.literal(1),
  /** Written as ISO 8601. Epoch milliseconds are read too. */
  createdAt: z.string().or(z.number()).pipe(z.coerce.date()),
  /** In the order of the collection, top first. `file` is relative to the manifest. */
  watches: z
    .array(z.object({ file: z.string().min(1), title: z.string(), tags: z.array(z.string()) }))
    .max(MAX_WATCH_COUNT)
    .refine((watches) => new Set(watches.map((watch) => watch.file)).size === watches.length),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type ManifestWatch = Manifest["watches"][number];

export function encodeManifest(createdAt: Date, watches: ManifestWatch[]): Uint8Array {
  const manifest: Manifest = { version: 1, createdAt, watches };
  return encodeText(JSON.stringify(manifest, null, 2));
}

/** Returns null unless `content` is a manifest of version 1. */
export function decodeManifest(content: Uint8Array): Manifest | null {
  try {
    return manifestSchema.parse(JSON.parse(decodeText(content)));
  } catch {
    return null;
  }
}
