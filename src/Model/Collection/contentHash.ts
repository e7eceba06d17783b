/** What makes two faces the same face, whatever their titles and resource names. */
import { getPlaceholderName } from "../Format/hostLayout";
import { getImageNames } from "../Format/references";
import { encodeText } from "../Format/text";
import type { Workspace } from "../Workspace";
import { readWatchSource, type StoredSource } from "./readInstalledWatch";
import type { ResourceCatalog } from "./ResourceCatalog";
import { getImagePath } from "./ResourceLookup";
import type { WatchFace } from "./WatchFace";

/** A face's content with its resources still named, so that it can be hashed against an archive or the host. */
export interface ContentSignature {
  /** The SHA-1 of the script and of the definition without its title and resource names. */
  structureHash: string;
  /** Every image and font reference, in document order. */
  imageNames: string[];
  fontNames: string[];
}

export async function computeSignature(
  { computeSha1 }: Pick<Workspace, "computeSha1">,
  { definition, script, scriptContent }: StoredSource,
): Promise<ContentSignature> {
  const imageNames: string[] = [];
  const fontNames: string[] = [];
  const structure = definition.elements.map((element) => {
    const attributes = new Map(element.attributes);
    const frameNames = getImageNames(element);
    const fontName = attributes.get("font");
    imageNames.push(...frameNames);
    if (frameNames.length > 0) attributes.set("path", `${frameNames.length} frames`);
    if (fontName) fontNames.push(fontName);
    if (fontName) attributes.set("font", "font");
    if (element === definition.root) attributes.delete("name");
    return [element.depth, element.name, [...attributes]];
  });
  // Decoding loses the bytes of a script that is not UTF-8.
  const scriptKey = script.includes("\uFFFD") ? await computeSha1(scriptContent) : script;
  const text = JSON.stringify([structure, definition.textNodes, scriptKey]).replaceAll(
    String.raw`\r\n`,
    String.raw`\n`,
  );
  return { structureHash: await computeSha1(encodeText(text)), imageNames, fontNames };
}

/** Hashes of the resources behind a face's references. */
export interface ResourceHashes {
  /** Undefined for a missing image. */
  getImageHash(imageName: string): Promise<string | undefined>;
  getFontHashes(fontName: string): Promise<string[]>;
  getScriptFileHashes(): Promise<string[]>;
}

export async function computeContentHash(
  { computeSha1 }: Pick<Workspace, "computeSha1">,
  { structureHash, imageNames, fontNames }: ContentSignature,
  hashes: ResourceHashes,
): Promise<string> {
  const lines = [structureHash];
  for (const name of imageNames) lines.push((await hashes.getImageHash(name)) ?? `missing ${getPlaceholderName(name)}`);
  for (const name of fontNames) lines.push((await hashes.getFontHashes(name)).sort().join() || `missing ${name}`);
  lines.push(...new Set((await hashes.getScriptFileHashes()).sort()));
  return computeSha1(encodeText(lines.join("\n")));
}

export function getHostHashes(catalog: ResourceCatalog, scriptRefs: readonly string[]): ResourceHashes {
  return {
    async getImageHash(imageName) {
      const resource = await catalog.resolve(getImagePath(imageName));
      return resource && catalog.getHash(resource);
    },
    getFontHashes: (fontName) => Promise.all(catalog.findFontFiles(fontName).map((file) => catalog.getHash(file))),
    getScriptFileHashes: () => Promise.all(catalog.findScriptFiles(scriptRefs).map((file) => catalog.getHash(file))),
  };
}

/** Reads the definition, and the resources whose hash is not cached. Null for a protected or unreadable face. */
export async function computeInstalledContentHash(
  workspace: Workspace,
  catalog: ResourceCatalog,
  face: WatchFace,
): Promise<string | null> {
  if (face.protected || face.unreadableCause !== null) return null;
  const signature = await computeSignature(workspace, await readWatchSource(workspace, face));
  return computeContentHash(workspace, signature, getHostHashes(catalog, face.scriptRefs));
}
