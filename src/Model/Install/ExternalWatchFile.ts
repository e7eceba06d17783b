import { getFileName, getStem } from "../../Services/paths";
import { rethrowIfAccessLost } from "../../Services/StorageError";
import { FileFactCache } from "../Collection/FileFactCache";
import { ResourceCatalog } from "../Collection/ResourceCatalog";
import { describeError, UserError } from "../errors";
import { forEachConcurrently } from "../forEachConcurrently";
import { readArchive, readArchiveSummary } from "../Format/archive";
import { encodeText } from "../Format/text";
import type { Workspace } from "../Workspace";
import { computeCandidateHash, describeCandidate, type InstallCandidate } from "./InstallCandidate";
import { InstalledMatcher } from "./InstalledMatcher";

/** A .watch archive that is not installed: a file in SD Watches or Downloaded, or an entry of a backup. */
export interface ExternalWatchFile {
  source: "sd" | "downloaded" | "backup";
  /** Unique across all sources. */
  id: string;
  path: string;
  sizeBytes: number;
  /** Changes when the archive does. */
  fingerprint: string;
  readContent(): Promise<Uint8Array>;
}

/** What the grid shows of an archive. */
export interface ExternalWatchDetails {
  title: string;
  protected: boolean;
  isSquare: boolean;
  /** The stored preview, copied into the cache. */
  thumbnailPath: string | null;
  /** Why the archive cannot be installed, or null. */
  invalidCause: string | null;
}

export function getFallbackTitle(file: Pick<ExternalWatchFile, "path">): string {
  return getStem(getFileName(file.path));
}

function describeInvalidFile(file: ExternalWatchFile, error: unknown): ExternalWatchDetails {
  const invalidCause = describeError(error);
  return { title: getFallbackTitle(file), protected: false, isSquare: false, thumbnailPath: null, invalidCause };
}

async function extractDetails(workspace: Workspace, file: ExternalWatchFile): Promise<ExternalWatchDetails> {
  try {
    const { title, preview, ...summary } = await readArchiveSummary(await file.readContent());
    const nameHash = await workspace.computeSha1(encodeText(`${file.id}:${file.fingerprint}`));
    const thumbnailPath = `archive-previews/${nameHash}.jpg`;
    if (preview) await workspace.cache.write(thumbnailPath, preview);
    return {
      ...summary,
      title: title ?? getFallbackTitle(file),
      thumbnailPath: preview && thumbnailPath,
      invalidCause: null,
    };
  } catch (error) {
    if (error instanceof UserError) return describeInvalidFile(file, error);
    throw error;
  }
}

/** Reports the details of each file as they become known. An archive is opened only if it changed since last time. */
export async function readExternalDetails(
  workspace: Workspace,
  files: ExternalWatchFile[],
  onDetails: (file: ExternalWatchFile, details: ExternalWatchDetails) => void,
  signal?: AbortSignal,
): Promise<void> {
  const detailsCache = await FileFactCache.load<ExternalWatchDetails>(workspace.database, "archiveDetails");
  await forEachConcurrently(files, 1, async (file) => {
    if (signal?.aborted) return;
    try {
      const details = await detailsCache.get(file.id, file.fingerprint, () => extractDetails(workspace, file));
      // Android clears the cache directory when space runs low.
      const isPreviewLost = details.thumbnailPath !== null && !(await workspace.cache.stat(details.thumbnailPath));
      onDetails(file, isPreviewLost ? await extractDetails(workspace, file) : details);
    } catch (error) {
      rethrowIfAccessLost(error);
      onDetails(file, describeInvalidFile(file, error));
    }
  });
}

/** The ids of the files whose title and content are installed. Only archives with an installed title are unpacked. */
export async function findInstalledFileIds(
  workspace: Workspace,
  files: (ExternalWatchFile & Pick<ExternalWatchDetails, "title">)[],
  signal?: AbortSignal,
): Promise<Set<string>> {
  const catalog = await ResourceCatalog.load(workspace);
  const matcher = new InstalledMatcher(workspace, catalog);
  const candidateCache = await FileFactCache.load<InstallCandidate | null>(workspace.database, "archiveContent");
  const installedIds = new Set<string>();
  await forEachConcurrently(files, 1, async (file) => {
    if (signal?.aborted || !matcher.hasTitle(file.title)) return;
    const candidate = await candidateCache.get(file.id, file.fingerprint, async () => {
      try {
        return await describeCandidate(workspace, await readArchive(await file.readContent()));
      } catch (error) {
        if (error instanceof UserError) return null;
        throw error;
      }
    });
    if (!candidate) return;
    const contentHash = await computeCandidateHash(workspace, catalog, candidate);
    const isInstalled = await workspace.mutex.run(() => matcher.isInstalled(candidate.title, contentHash));
    if (isInstalled) installedIds.add(file.id);
  });
  return installedIds;
}
