import type { FileExchange } from "../../Services/FileExchange";
import type { FileStorage } from "../../Services/FileStorage";
import { joinPath } from "../../Services/paths";
import { listFiles } from "../../Services/storageQueries";
import { UserError } from "../errors";
import type { Planner } from "../Operations/OperationPlan";
import { planArchives } from "./planArchives";

/** The receiving app may still be reading the files of the previous shares, so each share takes the oldest of these. */
const SHARE_DIRECTORIES = ["shared/1", "shared/2", "shared/3"];
export const SHARE_RETENTION_MS = 60 * 60 * 1000;

/** Empties the expired directories and the least recently used one, and resolves to the latter. */
async function claimShareDirectory(cache: FileStorage): Promise<string> {
  const shares = await Promise.all(
    SHARE_DIRECTORIES.map(async (directory) => {
      const files = await listFiles(cache, directory);
      return { directory, files, usedAt: files.reduce((time, file) => Math.max(time, file.modifiedAt), 0) };
    }),
  );
  const oldestShare = shares.reduce((oldest, share) => (share.usedAt < oldest.usedAt ? share : oldest));
  for (const share of shares) {
    if (share !== oldestShare && Date.now() - share.usedAt < SHARE_RETENTION_MS) continue;
    for (const { name } of share.files) await cache.delete(joinPath(share.directory, name));
  }
  return oldestShare.directory;
}

/** Writes one .watch file per face to the cache, and opens one share sheet for all of them. */
export function createSharePlanner(fileExchange: Pick<FileExchange, "shareFiles">): Planner {
  return async (workspace, ids, control) => {
    const { cache } = workspace;
    const pathsById = new Map<string, string>();
    let directory: Promise<string> | undefined;
    const plans = await planArchives(workspace, ids, control, {
      existingNames: [],
      async storeArchive({ watchId, fileName, content }) {
        const path = joinPath(await (directory ??= claimShareDirectory(cache)), fileName);
        await cache.write(path, content);
        pathsById.set(watchId, path);
        return [];
      },
    });
    return {
      action: "share",
      label: "Share watches",
      ...plans,
      async complete(items, { wasInterrupted }) {
        if (wasInterrupted) throw new UserError("Sharing stopped before all watches were packed");
        const uris = items.flatMap((item) => pathsById.get(item.id) ?? []).map((path) => cache.getUri(path));
        if (uris.length > 0) await fileExchange.shareFiles(uris);
      },
    };
  };
}
