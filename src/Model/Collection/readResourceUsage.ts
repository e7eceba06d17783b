import { getPathKey } from "../../Services/paths";
import { rethrowIfAccessLost } from "../../Services/StorageError";
import { UserError } from "../errors";
import { forEachConcurrently } from "../forEachConcurrently";
import { hasProtectedExtension, WATCH_PARTS, WATCHES_DIRECTORY } from "../Format/hostLayout";
import type { Workspace } from "../Workspace";
import { ResourceCatalog, type Resource } from "./ResourceCatalog";
import { scanCollection } from "./scanCollection";
import { getDisplayName } from "./WatchFace";

export interface ResourceUsage {
  catalog: ResourceCatalog;
  /** The ids of the faces that use each listed resource, by its path. */
  usedBy: ReadonlyMap<string, string[]>;
}

export async function assertListingComplete({ host }: Workspace, directory: string): Promise<void> {
  await host.verifyListing(directory).catch((error: unknown) => {
    rethrowIfAccessLost(error);
    const name = directory || "host app";
    throw new UserError(`The ${name} folder can't be listed in full. The file manager may be hiding some files.`);
  });
}

/**
 * Finds which faces use which resources, for a caller that deletes the unused ones. Rejects with a UserError unless
 * every definition and script is accounted for: absence needs proof.
 */
export async function readResourceUsage(workspace: Workspace): Promise<ResourceUsage> {
  const rootEntries = await workspace.host.list("");
  for (const directory of [WATCHES_DIRECTORY, WATCH_PARTS.script.directory]) {
    if (rootEntries.some((entry) => getPathKey(entry.name) === directory))
      await assertListingComplete(workspace, directory);
  }
  if (rootEntries.length === 0) await assertListingComplete(workspace, "");
  const { interruptedPaths } = await scanCollection(workspace, { isStrict: true });
  // A definition that is set aside or half restored is missing from the scan, but still needs its images.
  if (interruptedPaths.length > 0 || (await workspace.journal.getSteps({ state: "pending" })).length > 0) {
    throw new UserError("An interrupted change is not repaired yet, so no image is deleted");
  }
  const faces = workspace.index.getFaces();
  const unreadableFace = faces.find((face) => face.unreadableCause !== null && !face.protected);
  if (unreadableFace) {
    const name = `“${getDisplayName(unreadableFace)}” (${unreadableFace.id})`;
    throw new UserError(`${name} can't be read, so there is no telling which images it uses`);
  }

  const catalog = await ResourceCatalog.load(workspace);
  const usedBy = new Map(catalog.files.map((resource): [string, string[]] => [resource.path, []]));
  await forEachConcurrently(faces, 1, (face) => {
    for (const resource of catalog.findUsedFiles(face)) usedBy.get(resource.path)?.push(face.id);
  });
  return { catalog, usedBy };
}

/** A protected face can use a file with a protected extension without naming it anywhere readable. */
export function isUnused({ usedBy }: ResourceUsage, resource: Resource): boolean {
  return usedBy.get(resource.path)?.length === 0 && !hasProtectedExtension(resource.path);
}
