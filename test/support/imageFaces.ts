import type { FileStorage } from "../../src/Services/FileStorage";
import { listFiles } from "../../src/Services/storageQueries";
import { createImageLayer, type Content, type FaceSpec } from "./faces";

/** A face with one layer for each image, and those images. */
export function createImageFace(contentsByName: Record<string, Content>, spec: FaceSpec = {}): FaceSpec {
  const images = Object.entries(contentsByName);
  const resources = Object.fromEntries(images.map(([name, content]) => [`images/${name}`, content]));
  return {
    layers: images.map(([name]) => createImageLayer(name)),
    ...spec,
    resources: { ...resources, ...spec.resources },
  };
}

export async function listFileNames(storage: FileStorage, directory: string): Promise<string[]> {
  return (await listFiles(storage, directory)).map((entry) => entry.name).sort();
}

export const TRUNCATED_DEFINITION = '<Watch name="Broken">\n    <Layer type="image" pa';
