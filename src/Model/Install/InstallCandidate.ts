import { computeContentHash, computeSignature, getHostHashes, type ContentSignature } from "../Collection/contentHash";
import type { ResourceCatalog } from "../Collection/ResourceCatalog";
import { getImagePath, ResourceLookup } from "../Collection/ResourceLookup";
import { SkipError } from "../errors";
import { forEachConcurrently } from "../forEachConcurrently";
import { decodeUnprotected, type WatchFiles } from "../Format/archive";
import { getTitle, type Definition } from "../Format/definition";
import { getPlaceholderName } from "../Format/hostLayout";
import { findReferences, type ResourceReferences } from "../Format/references";
import { decodeText } from "../Format/text";
import type { Workspace } from "../Workspace";

export interface BundledResource {
  path: string;
  hash: string;
  sizeBytes: number;
}

/** What an install needs to know about a face that is not installed, without its bytes. It is plain JSON. */
export interface InstallCandidate {
  title: string;
  signature: ContentSignature;
  references: ResourceReferences;
  resources: BundledResource[];
}

/** Throws a SkipError for a protected face and a DefinitionError for an unreadable one. */
export function parseArchiveDefinition(files: WatchFiles): Definition {
  const definition = decodeUnprotected(files);
  if (!definition) throw new SkipError("protected", "Protected");
  return definition;
}

export async function describeCandidate(workspace: Workspace, files: WatchFiles): Promise<InstallCandidate> {
  const definition = parseArchiveDefinition(files);
  const scriptContent = files.parts.script ?? new Uint8Array();
  const watch = { definition, script: decodeText(scriptContent), scriptContent };
  const resources: BundledResource[] = [];
  await forEachConcurrently([...files.resources], 1, async ([path, content]) => {
    resources.push({ path, hash: await workspace.computeSha1(content), sizeBytes: content.length });
  });
  return {
    title: getTitle(definition),
    signature: await computeSignature(workspace, watch),
    references: findReferences(watch),
    resources,
  };
}

/** The content hash that the face would have once installed: a stock resource that it lacks comes from the host. */
export function computeCandidateHash(
  workspace: Workspace,
  catalog: ResourceCatalog,
  { signature, references, resources }: InstallCandidate,
): Promise<string> {
  const bundle = new ResourceLookup(resources);
  const hostHashes = getHostHashes(catalog, references.scriptNames);
  return computeContentHash(workspace, signature, {
    getImageHash: async (name) =>
      bundle.find(getImagePath(name))?.hash ?? hostHashes.getImageHash(getPlaceholderName(name)),
    getFontHashes: async (name) => {
      const fontFiles = bundle.findFontFiles(name);
      return fontFiles.length > 0 ? fontFiles.map((file) => file.hash) : hostHashes.getFontHashes(name);
    },
    getScriptFileHashes: async () => [
      ...bundle.findScriptFiles(references.scriptNames).map((file) => file.hash),
      ...(await hostHashes.getScriptFileHashes()),
    ],
  });
}
