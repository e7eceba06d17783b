import { ResourceCatalog, type Resource } from "../Collection/ResourceCatalog";
import { getDisplayName } from "../Collection/WatchFace";
import { sumBy } from "../collections";
import { forEachConcurrently } from "../forEachConcurrently";
import { hasProtectedExtension } from "../Format/hostLayout";
import { keepsDeletedImages } from "../Operations/history";
import type { OperationPlan, Planner } from "../Operations/OperationPlan";
import { assertNotProtected, planFaces } from "../Operations/planOperation";
import { findUsedImages, prepareFaceDeletion, readSourceHashes } from "./faceDeletion";

export interface DeletePlan extends OperationPlan {
  /** The number of images that only the deleted faces use. */
  imageCount: number;
  /** The faces' own files and those images. */
  sizeBytes: number;
  /** An unreadable face that stays installed. It may use any image, so none is deleted. */
  blockingTitle: string | null;
  keepsDeletedImages: boolean;
}

/** Deletes faces, and then the images that `executePlan` proves unused among those that only they used. */
export const planDelete: Planner<DeletePlan> = async (workspace, ids, control) => {
  const { items, skipped } = await planFaces(workspace, ids, control, async (face) => {
    assertNotProtected(face);
    const hashes = await readSourceHashes(workspace, face);
    return { prepareChanges: () => prepareFaceDeletion(workspace, face, hashes) };
  });

  const catalog = await ResourceCatalog.load(workspace);
  const faces = workspace.index.getFaces();
  const imagesByDeletedId = new Map(items.map((item): [string, Resource[]] => [item.id, []]));
  const retainedImages = new Set(catalog.files.filter(({ path }) => hasProtectedExtension(path)));
  await forEachConcurrently(faces, 1, (face) => {
    const images = findUsedImages(catalog, face);
    if (imagesByDeletedId.has(face.id)) imagesByDeletedId.set(face.id, images);
    else for (const image of images) retainedImages.add(image);
  });
  const getReleasedImages = (id: string): Resource[] =>
    (imagesByDeletedId.get(id) ?? []).filter((image) => !retainedImages.has(image));

  const releasedImages = [...new Set(items.flatMap((item) => getReleasedImages(item.id)))];
  const blockingFace = faces.find(
    (face) => face.unreadableCause !== null && !face.protected && !imagesByDeletedId.has(face.id),
  );
  const deletedImages = blockingFace ? [] : releasedImages;
  const deletedFaces = faces.filter((face) => imagesByDeletedId.has(face.id));
  return {
    action: "delete",
    label: "Delete watches",
    items: items.map((item) => ({ ...item, releasedResources: getReleasedImages(item.id) })),
    skipped,
    imageCount: deletedImages.length,
    sizeBytes: sumBy([...deletedFaces, ...deletedImages], ({ sizeBytes }) => sizeBytes),
    blockingTitle: blockingFace && releasedImages.length > 0 ? getDisplayName(blockingFace) : null,
    keepsDeletedImages: deletedImages.length > 0 && keepsDeletedImages(workspace),
  };
};
