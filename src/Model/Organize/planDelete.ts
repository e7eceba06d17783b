import { resolveResources } from "../Collection/readInstalledWatch";
import { ResourceCatalog, type Resource } from "../Collection/ResourceCatalog";
import { getDisplayName, type WatchFace } from "../Collection/WatchFace";
import { sumBy } from "../collections";
import { forEachConcurrently } from "../forEachConcurrently";
import { hasProtectedExtension } from "../Format/hostLayout";
import { keepsDeletedImages } from "../Operations/history";
import type { OperationPlan, Planner } from "../Operations/OperationPlan";
import { assertNotProtected, planFaces } from "../Operations/planOperation";
import { isImageFile, prepareFaceDeletion, readSourceHashes } from "./faceDeletion";

export interface DeletePlan extends OperationPlan {
  /** The number of images that only the deleted faces use. */
  imageCount: number;
  /** The faces' own files and those images. */
  sizeBytes: number;
  /** An unreadable face that stays installed. It may use any image, so none is deleted. */
  blockingTitle: string | null;
  keepsDeletedImages: boolean;
}

async function findRetainedFiles(catalog: ResourceCatalog, remainingFaces: WatchFace[]): Promise<Set<Resource>> {
  const files = new Set(catalog.files.filter(({ path }) => hasProtectedExtension(path)));
  await forEachConcurrently(remainingFaces, 1, (face) => {
    for (const file of catalog.findUsedFiles(face)) files.add(file);
  });
  return files;
}

/** Deletes faces, and then the images that `executePlan` proves unused among those that only they used. */
export const planDelete: Planner<DeletePlan> = async (workspace, ids, control) => {
  const catalog = await ResourceCatalog.load(workspace);
  const imagesByDeletedId = new Map<string, Resource[]>();
  const { items, skipped } = await planFaces(workspace, ids, control, async (face) => {
    assertNotProtected(face);
    const hashes = await readSourceHashes(workspace, face);
    imagesByDeletedId.set(face.id, (await resolveResources(catalog, face)).resources.filter(isImageFile));
    return { prepareChanges: () => prepareFaceDeletion(workspace, face, hashes) };
  });

  const deletedFaces = items.flatMap((item) => workspace.index.getFace(item.id) ?? []);
  const remainingFaces = workspace.index.getFaces().filter((face) => !imagesByDeletedId.has(face.id));
  const retainedFiles = await findRetainedFiles(catalog, remainingFaces);
  const getReleasedImages = (id: string): Resource[] =>
    (imagesByDeletedId.get(id) ?? []).filter((image) => !retainedFiles.has(image));

  // An image that the listing hides is released too, so that the result says why it was kept. It is not counted.
  const listedImages = [...new Set(items.flatMap(({ id }) => getReleasedImages(id)))].filter(({ path }) =>
    catalog.find(path),
  );
  const blockingFace = remainingFaces.find((face) => face.unreadableCause !== null && !face.protected);
  const deletedImages = blockingFace ? [] : listedImages;
  return {
    action: "delete",
    label: "Delete watches",
    items: items.map((item) => ({ ...item, releasedResources: getReleasedImages(item.id) })),
    skipped,
    imageCount: deletedImages.length,
    sizeBytes: sumBy([...deletedFaces, ...deletedImages], ({ sizeBytes }) => sizeBytes),
    blockingTitle: blockingFace && listedImages.length > 0 ? getDisplayName(blockingFace) : null,
    keepsDeletedImages: deletedImages.length > 0 && keepsDeletedImages(workspace),
  };
};
