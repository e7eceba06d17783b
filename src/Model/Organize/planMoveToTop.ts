import type { FileStorage } from "../../Services/FileStorage";
import type { WatchFace } from "../Collection/WatchFace";
import type { FileChange, Planner } from "../Operations/OperationPlan";
import { assertReadable, planFaces } from "../Operations/planOperation";
import type { Workspace } from "../Workspace";

/** FTP sets file times in whole seconds, and some storages keep no more. */
const SECOND_MS = 1000;
/** Finer file times still advance only with the kernel's timer tick. */
const TIMER_TICK_MS = 10;

/** Now, or as much later as it takes to give each moved face its own second above all other faces. */
function computeTopTime({ index }: Workspace, ids: string[]): number {
  const movedIds = new Set(ids);
  const newestTime = index
    .getFaces()
    .filter((face) => !movedIds.has(face.id))
    .reduce((time, face) => Math.max(time, face.installedAt, face.modifiedAt), 0);
  const floorToSecond = (time: number): number => time - (time % SECOND_MS);
  return Math.max(floorToSecond(Date.now()) + SECOND_MS, floorToSecond(newestTime) + ids.length * SECOND_MS);
}

/** Where file times cannot be set, waits until the next write gets a later time than the file at `previousPath`. */
async function waitForLaterFileTime(host: FileStorage, previousPath: string): Promise<void> {
  const modifiedAt = (await host.stat(previousPath))?.modifiedAt;
  // Setting the time that the file already has shows whether the storage can set one.
  if (!modifiedAt || (await host.setModifiedTime(previousPath, modifiedAt))) return;
  const resolutionMs = modifiedAt % SECOND_MS === 0 ? SECOND_MS : 0;
  await new Promise((resolve) => setTimeout(resolve, resolutionMs + TIMER_TICK_MS));
}

/** The same bytes with a new time. They are not decoded, so this suits a protected face too. */
async function createMoveChange({ host, computeSha1 }: Workspace, face: WatchFace, time: number): Promise<FileChange> {
  const content = await host.read(face.path);
  const expectedHash = await computeSha1(content);
  return { area: "host", path: face.path, expectedHash, content, modifiedAt: time, installedAt: time };
}

/** The first id ends up on top. The plan's items are in the opposite order, because the last write is the newest. */
export const planMoveToTop: Planner = async (workspace, ids, control) => {
  const topTime = computeTopTime(workspace, ids);
  let previousPath: string | null = null;
  const { items, skipped } = await planFaces(workspace, ids, control, (face, index) => {
    if (!face.protected) assertReadable(face);
    return {
      async prepareChanges() {
        if (previousPath) await waitForLaterFileTime(workspace.host, previousPath);
        previousPath = face.path;
        return [await createMoveChange(workspace, face, topTime - index * SECOND_MS)];
      },
    };
  });
  return { action: "moveToTop", label: "Move to top", items: items.reverse(), skipped, isSequential: true };
};
