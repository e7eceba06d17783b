import { getStem } from "../../Services/paths";
import { listInstalledWatches } from "../Collection/listInstalledWatches";
import { ResourceCatalog } from "../Collection/ResourceCatalog";
import { sumBy } from "../collections";
import { SkipError } from "../errors";
import type { WatchFiles } from "../Format/archive";
import { parseDefinition } from "../Format/definition";
import { createWatchId, getPartPath, WATCH_PART_NAMES } from "../Format/hostLayout";
import { rewriteReferences } from "../Format/references";
import { encodeText } from "../Format/text";
import { parseTitle } from "../Format/title";
import type { FileChange, ItemLabel, OperationControl, OperationPlan } from "../Operations/OperationPlan";
import { planItems, type ItemPlan } from "../Operations/planOperation";
import type { Workspace } from "../Workspace";
import { computeCandidateHash, describeCandidate, parseArchiveDefinition } from "./InstallCandidate";
import { InstalledMatcher } from "./InstalledMatcher";
import { ResourceAllocator, type ResourceAllocation } from "./ResourceAllocator";

/** A face to install, from a file, a backup or a photo. */
export interface InstallSource extends ItemLabel {
  /** Rejects with a UserError that names the cause. A second call gives the same files, or rejects. */
  readFiles(): Promise<WatchFiles>;
}

/** Unpacked faces are kept between plan and run up to this total. The others are unpacked a second time. */
const RETAINED_BYTES_LIMIT = 32 * 1024 * 1024;

/** Returns a function that gives ids which no installed, leftover or undoable face has. */
async function createIdAllocator(workspace: Workspace): Promise<() => string> {
  const listedStems = (await listInstalledWatches(workspace.host)).watches.map((watch) => watch.stem);
  const takenStems = new Set([...listedStems, ...(await workspace.journal.getHostPaths()).map(getStem)]);
  let serialNumber = Math.floor(Date.now() / 1000);
  return () => {
    while (takenStems.has(getStem(createWatchId(serialNumber)))) serialNumber++;
    return createWatchId(serialNumber++);
  };
}

/** Everything that the plan decided for one face. */
interface PlannedInstall {
  source: InstallSource;
  title: string;
  /** Null if the face is unpacked again when its turn comes. */
  retainedFiles: WatchFiles | null;
  allocation: ResourceAllocation;
  watchId: string;
  installedAt: number;
}

async function prepareInstallChanges(install: PlannedInstall): Promise<FileChange[]> {
  const { allocation, watchId, installedAt } = install;
  const files = install.retainedFiles ?? (await install.source.readFiles());
  const definition = parseArchiveDefinition(files);
  const { source } = parseDefinition(rewriteReferences(definition, allocation.renames), definition);
  const parts = { ...files.parts, definition: encodeText(source) };

  const changesByPath = new Map<string, FileChange>();
  for (const [archivePath, content] of files.resources) {
    const path = allocation.targetPaths.get(archivePath) as string;
    changesByPath.set(path, { area: "host", path, expectedHash: null, content, isShared: true });
  }
  for (const part of WATCH_PART_NAMES) {
    const path = getPartPath(watchId, part);
    const content = parts[part];
    // The file time gives the same order to anything that sorts by it.
    const times = part === "definition" ? { installedAt, modifiedAt: installedAt } : {};
    if (content) changesByPath.set(path, { area: "host", path, expectedHash: null, content, ...times });
  }
  return [...changesByPath.values()];
}

/** Binds `install` outside the planning closure, which would keep every unpacked face in memory. */
function createItemPlan(install: PlannedInstall): ItemPlan {
  const [missingName] = install.allocation.missingImageNames;
  return {
    title: parseTitle(install.title).name || install.source.title,
    note: missingName && `The file lacks the image ${missingName}, so that layer stays empty`,
    prepareChanges: () => prepareInstallChanges(install),
  };
}

/** The first source ends up on top of the list. */
export async function planInstall(
  workspace: Workspace,
  sources: InstallSource[],
  control: OperationControl,
): Promise<OperationPlan> {
  const catalog = await ResourceCatalog.load(workspace);
  const matcher = new InstalledMatcher(workspace, catalog);
  const allocator = new ResourceAllocator(catalog);
  const allocateId = await createIdAllocator(workspace);
  const plannedFaceKeys = new Set<string>();
  const topPosition = Math.max(Date.now(), (workspace.index.getFaces()[0]?.installedAt ?? 0) + sources.length);
  let unpackedBytes = 0;

  const plans = await planItems(sources, 1, control, async (source, index) => {
    const files = await source.readFiles();
    const candidate = await describeCandidate(workspace, files);
    const contentHash = await computeCandidateHash(workspace, catalog, candidate);
    const faceKey = `${contentHash}:${candidate.title}`;
    if (await matcher.isInstalled(candidate.title, contentHash))
      throw new SkipError("notApplicable", "Already installed");
    if (plannedFaceKeys.has(faceKey)) throw new SkipError("notApplicable", "The same watch is selected twice");

    const allocation = await allocator.allocate(candidate);
    plannedFaceKeys.add(faceKey);
    unpackedBytes += sumBy([...Object.values(files.parts), ...files.resources.values()], (content) => content.length);
    return createItemPlan({
      source,
      title: candidate.title,
      retainedFiles: unpackedBytes <= RETAINED_BYTES_LIMIT ? files : null,
      allocation,
      watchId: allocateId(),
      installedAt: topPosition - index,
    });
  });
  return { action: "install", label: "Install watches", ...plans };
}
