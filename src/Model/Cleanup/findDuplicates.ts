import { computeInstalledContentHash } from "../Collection/contentHash";
import { resolveResources } from "../Collection/readInstalledWatch";
import { ResourceCatalog } from "../Collection/ResourceCatalog";
import { getDisplayName, type WatchFace } from "../Collection/WatchFace";
import { groupItems } from "../collections";
import { forEachConcurrently } from "../forEachConcurrently";
import { getPartPath } from "../Format/hostLayout";
import type { OperationControl, SkippedItem } from "../Operations/OperationPlan";
import { readSourceHashes, type SourceHashes } from "../Organize/faceDeletion";
import type { Workspace } from "../Workspace";
import { excludeCaseVariants } from "./excludeCaseVariants";
import { inspectItems } from "./inspectItems";
import type { HashedFile } from "./RunVerifier";

/** A face with the evidence for its comparison. */
export interface ComparedFace {
  face: WatchFace;
  contentHash: string;
  sourceHashes: SourceHashes;
  /** The definition, the script and every resource. */
  files: HashedFile[];
}

export interface DuplicateGroup {
  kept: ComparedFace;
  copies: ComparedFace[];
}

export function getLatestTime(face: WatchFace): number {
  return Math.max(face.modifiedAt, face.installedAt);
}

/** Equal for faces with equal content, and known without reading a file. Most faces have a key of their own. */
async function computePrefilterKey(catalog: ResourceCatalog, face: WatchFace): Promise<string> {
  const { resources } = await resolveResources(catalog, face);
  const resourceSizes = [...new Set(resources.map((resource) => resource.sizeBytes))].sort();
  return JSON.stringify([face.layerCount, face.isSquare, face.widgetEvidence, face.scriptRefs, resourceSizes]);
}

async function findCandidates(workspace: Workspace, catalog: ResourceCatalog): Promise<WatchFace[]> {
  const faces = excludeCaseVariants(workspace.index.getFaces()).filter(
    (face) => !face.protected && face.unreadableCause === null,
  );
  const keysByFace = new Map<WatchFace, string>();
  await forEachConcurrently(faces, workspace.host.concurrency, async (face) => {
    keysByFace.set(face, await computePrefilterKey(catalog, face));
  });
  const groups = [...groupItems(faces, (face) => keysByFace.get(face)).values()];
  return groups.filter((group) => group.length > 1).flat();
}

async function compareFace(workspace: Workspace, catalog: ResourceCatalog, face: WatchFace): Promise<ComparedFace> {
  const sourceHashes = await readSourceHashes(workspace, face);
  const contentHash = await computeInstalledContentHash(workspace, catalog, face);
  if (contentHash === null) throw new Error(`Face "${face.id}" is protected or unreadable and has no content hash`);
  const files: HashedFile[] = [
    { path: face.path, hash: sourceHashes.definition },
    // A failed listing of the scripts can look like an empty one, so a script's absence is verified by name too.
    { path: getPartPath(face.id, "script"), hash: sourceHashes.script ?? null },
  ];
  for (const resource of (await resolveResources(catalog, face)).resources) {
    files.push({ path: resource.path, hash: await catalog.getHash(resource) });
  }
  return { face, contentHash, sourceHashes, files };
}

/** Groups the faces with equal content. `skipped` holds the candidates that could not be read. */
export async function findDuplicates(
  workspace: Workspace,
  control: OperationControl,
): Promise<{ groups: DuplicateGroup[]; skipped: SkippedItem[] }> {
  const catalog = await ResourceCatalog.load(workspace);
  const candidates = await findCandidates(workspace, catalog);
  const labels = candidates.map((face) => ({ id: face.id, title: getDisplayName(face), face }));
  const { values, skipped } = await inspectItems(workspace, labels, control, ({ face }) =>
    compareFace(workspace, catalog, face),
  );
  // The sort is stable, so of two faces with the same time the one higher in the list is kept.
  const newestFirst = values.sort((left, right) => getLatestTime(right.face) - getLatestTime(left.face));
  const groups = [...groupItems(newestFirst, (comparison) => comparison.contentHash).values()].flatMap(
    ([kept, ...copies]) => (kept && copies.length > 0 ? [{ kept, copies }] : []),
  );
  return { groups, skipped };
}
