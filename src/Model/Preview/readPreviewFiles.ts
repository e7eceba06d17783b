import { isSafeFileName } from "../../Services/paths";
import { readIfPresent } from "../../Services/storageQueries";
import { getImagePath } from "../Collection/ResourceLookup";
import type { WatchFace } from "../Collection/WatchFace";
import { forEachConcurrently } from "../forEachConcurrently";
import { decodeUnprotected, type WatchFiles } from "../Format/archive";
import { getAttribute, type Definition } from "../Format/definition";
import { FONTS_DIRECTORY, getPartPath } from "../Format/hostLayout";
import { canShow } from "../Format/layers";
import { getImageNames } from "../Format/references";
import type { Workspace } from "../Workspace";

/** Only the first frame of an animation is drawn. */
function listDrawnPaths({ layers }: Definition): Set<string> {
  const paths = new Set<string>();
  for (const layer of layers.filter(canShow)) {
    const [imageName = ""] = getImageNames(layer);
    const fontName = getAttribute(layer, "font");
    if (isSafeFileName(imageName)) paths.add(getImagePath(imageName));
    if (isSafeFileName(fontName)) paths.add(`${FONTS_DIRECTORY}/${fontName}.ttf`);
  }
  return paths;
}

/**
 * Reads what it takes to draw an installed face. Unlike `readInstalledWatch` it lists no directory, so its cost does
 * not grow with the collection. Rejects with a DefinitionError if the face is unreadable.
 */
export async function readPreviewFiles({ host }: Workspace, face: WatchFace): Promise<WatchFiles> {
  const files: WatchFiles = { parts: {}, resources: new Map() };
  await forEachConcurrently(face.parts, host.concurrency, async (part) => {
    files.parts[part] = await host.read(getPartPath(face.id, part));
  });
  const definition = decodeUnprotected(files);
  await forEachConcurrently(definition ? [...listDrawnPaths(definition)] : [], host.concurrency, async (path) => {
    const content = await readIfPresent(host, path);
    if (content) files.resources.set(path, content);
  });
  return files;
}

/** For a face whose dim mode was removed, which leaves its stored dim preview out of date. */
export function replaceDimPreview(files: WatchFiles): WatchFiles {
  return { ...files, parts: { ...files.parts, dimPreview: files.parts.preview } };
}
