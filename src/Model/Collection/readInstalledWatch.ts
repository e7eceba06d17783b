import { readIfPresent } from "../../Services/storageQueries";
import { forEachConcurrently } from "../forEachConcurrently";
import type { WatchFiles } from "../Format/archive";
import { decodeDefinition } from "../Format/definition";
import { getPartPath } from "../Format/hostLayout";
import type { WatchSource } from "../Format/layers";
import { decodeText } from "../Format/text";
import type { Workspace } from "../Workspace";
import type { Resource, ResourceCatalog } from "./ResourceCatalog";
import { getImagePath } from "./ResourceLookup";
import type { WatchFace } from "./WatchFace";

export interface StoredSource extends WatchSource {
  /** The bytes that `script` was decoded from. */
  scriptContent: Uint8Array;
}

export interface InstalledSource extends StoredSource {
  /** The bytes that `definition` was parsed from. */
  content: Uint8Array;
}

export async function readWatchSource({ host }: Workspace, face: WatchFace): Promise<InstalledSource> {
  const content = await host.read(face.path);
  const hasScript = face.parts.includes("script");
  const scriptContent = hasScript ? await host.read(getPartPath(face.id, "script")) : new Uint8Array();
  return { content, definition: decodeDefinition(content), script: decodeText(scriptContent), scriptContent };
}

export interface ResolvedResources {
  resources: Resource[];
  /** Images and fonts that the face names and the host directory lacks. */
  missingNames: string[];
}

export async function resolveResources(catalog: ResourceCatalog, face: WatchFace): Promise<ResolvedResources> {
  const resources = catalog.findUsedFiles(face);
  const missingNames = face.fontRefs.filter((name) => catalog.findFontFiles(name).length === 0);
  const unlistedImageNames = face.imageRefs.filter((name) => !catalog.find(getImagePath(name)));
  const dotNames = face.scriptRefs.filter((name) => /^\..+\./.test(name) && !catalog.find(getImagePath(name)));
  for (const name of new Set([...unlistedImageNames, ...dotNames])) {
    const resource = await catalog.resolve(getImagePath(name));
    if (resource) resources.push(resource);
    else if (unlistedImageNames.includes(name)) missingNames.push(name);
  }
  return { resources, missingNames };
}

/** Reads the face's own files and every resource that it uses, without decoding any of them. */
export async function readInstalledWatch(
  { host }: Workspace,
  catalog: ResourceCatalog,
  face: WatchFace,
): Promise<WatchFiles & Pick<ResolvedResources, "missingNames">> {
  const { resources, missingNames } = await resolveResources(catalog, face);
  const files: WatchFiles = { parts: {}, resources: new Map() };
  await forEachConcurrently(face.parts, host.concurrency, async (part) => {
    files.parts[part] = await host.read(getPartPath(face.id, part));
  });
  await forEachConcurrently(resources, host.concurrency, async ({ path, name }) => {
    const content = await readIfPresent(host, path);
    if (content) files.resources.set(path, content);
    else missingNames.push(name);
  });
  return { ...files, missingNames };
}
