import type { FileEntry } from "../../Services/FileStorage";
import { rethrowIfAccessLost } from "../../Services/StorageError";
import { getFingerprint } from "../../Services/storageQueries";
import { sumBy } from "../collections";
import { describeError, UserError } from "../errors";
import { forEachConcurrently } from "../forEachConcurrently";
import { assertDefinitionSize, decodeDefinition, DefinitionError } from "../Format/definition";
import { getPartPath, WATCH_PART_NAMES, WATCHES_DIRECTORY } from "../Format/hostLayout";
import { readDefinitionHeader } from "../Format/protection";
import { decodeText } from "../Format/text";
import type { Workspace } from "../Workspace";
import { describeUnreadableWatch, describeWatch, type WatchDescription } from "./describeWatch";
import { getDefinitionEntry, listInstalledWatches, type ListedWatch, type WatchListing } from "./listInstalledWatches";
import type { IndexEntry } from "./WatchIndex";

/** Rows reach the index, and so the screen, in batches of this many faces. */
const BATCH_SIZE = 100;
const FIRST_BATCH_SIZE = 10;
/** The coarsest file time is a minute, in FTP's LIST. A file can change within it and keep its fingerprint. */
const FILE_TIME_RESOLUTION_MS = 60_000;

export interface ScanOptions {
  /** Also reads faces whose fingerprint cannot prove that they are unchanged. */
  isStrict?: boolean;
}

interface ListedFace extends ListedWatch {
  definitionEntry: FileEntry;
  fingerprint: string;
}

function getWatchFingerprint({ parts }: ListedWatch): string {
  let fingerprint = "";
  for (const part of WATCH_PART_NAMES) {
    const entry = parts[part];
    fingerprint += entry ? `${getFingerprint(entry)}|` : "|";
  }
  return fingerprint;
}

function isFingerprintAmbiguous({ parts, definitionEntry }: ListedFace, readAt: number): boolean {
  const modifiedAt = Math.max(definitionEntry.modifiedAt, parts.script?.modifiedAt ?? 0);
  return definitionEntry.modifiedAt === 0 || readAt - modifiedAt < FILE_TIME_RESOLUTION_MS;
}

async function readDescription(
  { host, computeSha1 }: Workspace,
  { parts, stem, definitionEntry }: ListedFace,
): Promise<WatchDescription & { definitionHash: string }> {
  if (!parts.definition) {
    return { ...describeUnreadableWatch(stem, true, "The definition is encrypted"), definitionHash: "" };
  }
  assertDefinitionSize(definitionEntry.sizeBytes);
  const content = await host.read(getPartPath(definitionEntry.name, "definition"));
  const script = parts.script ? decodeText(await host.read(getPartPath(definitionEntry.name, "script"))) : "";
  const definitionHash = await computeSha1(content);
  try {
    return { ...describeWatch({ definition: decodeDefinition(content), script }), definitionHash };
  } catch (error) {
    if (!(error instanceof DefinitionError)) throw error;
    const header = readDefinitionHeader(content);
    return { ...describeUnreadableWatch(header.title ?? stem, header.isProtected, error.message), definitionHash };
  }
}

async function readEntry(workspace: Workspace, listedFace: ListedFace): Promise<IndexEntry> {
  const { definitionEntry, parts, stem } = listedFace;
  const id = definitionEntry.name;
  const previous = workspace.index.getEntry(id);
  const readAt = Date.now();
  let { fingerprint } = listedFace;
  const description = await readDescription(workspace, listedFace).catch((error: unknown) => {
    rethrowIfAccessLost(error);
    // The failure may be temporary, so the next scan reads the face again.
    fingerprint = "";
    const title = previous?.face?.title ?? stem;
    return { ...describeUnreadableWatch(title, false, describeError(error)), definitionHash: "" };
  });
  const installedAt = previous?.installedAt ?? definitionEntry.modifiedAt;
  const face = {
    id,
    path: `${WATCHES_DIRECTORY}/${id}`,
    ...description,
    protected: description.protected || parts.protectedDefinition !== undefined,
    modifiedAt: definitionEntry.modifiedAt,
    installedAt,
    sizeBytes: sumBy(Object.values(parts), (entry) => entry.sizeBytes),
    parts: WATCH_PART_NAMES.filter((part) => parts[part]),
  };
  return { id, installedAt, fingerprint, readAt, face };
}

/** A failed listing can look like a short one, so each file that should have been listed is looked up by name. */
async function confirmAbsent({ host }: Workspace, paths: string[]): Promise<void> {
  await forEachConcurrently(paths, host.concurrency, async (path) => {
    if (await host.stat(path)) throw new UserError(`The folder listing is incomplete: it leaves out ${path}`);
  });
}

/** Brings the index up to date. It reads only the definitions and scripts that changed, and no image. */
export async function scanCollection(
  workspace: Workspace,
  { isStrict = false }: ScanOptions = {},
): Promise<Pick<WatchListing, "interruptedPaths">> {
  const { host, index } = workspace;
  const unlistedIds = new Set(index.getIds());
  const changedFaces: ListedFace[] = [];
  const expectedPaths: string[] = [];
  const { watches, interruptedPaths } = await listInstalledWatches(host);
  await forEachConcurrently(watches, 1, (watch) => {
    const definitionEntry = getDefinitionEntry(watch);
    if (!definitionEntry) {
      if (isStrict) expectedPaths.push(getPartPath(`${watch.stem}.xml`, "definition"));
      return;
    }
    unlistedIds.delete(definitionEntry.name);
    const listedFace = {
      stem: watch.stem,
      parts: watch.parts,
      definitionEntry,
      fingerprint: getWatchFingerprint(watch),
    };
    const entry = index.getEntry(definitionEntry.name);
    if (!watch.parts.script && entry?.face?.parts.includes("script")) {
      expectedPaths.push(getPartPath(definitionEntry.name, "script"));
    }
    const isUnchanged = entry?.fingerprint === listedFace.fingerprint;
    if (!isUnchanged || (isStrict && isFingerprintAmbiguous(listedFace, entry.readAt))) changedFaces.push(listedFace);
  });
  await confirmAbsent(workspace, [...expectedPaths, ...[...unlistedIds].map((id) => `${WATCHES_DIRECTORY}/${id}`)]);
  await index.update([], [...unlistedIds]);

  changedFaces.sort((left, right) => right.definitionEntry.modifiedAt - left.definitionEntry.modifiedAt);
  const batch: IndexEntry[] = [];
  await forEachConcurrently(changedFaces, host.concurrency, async (listedFace, position) => {
    batch.push(await readEntry(workspace, listedFace));
    if (batch.length >= BATCH_SIZE || position === FIRST_BATCH_SIZE) await index.update(batch.splice(0), []);
  });
  await index.update(batch, []);
  return { interruptedPaths };
}
