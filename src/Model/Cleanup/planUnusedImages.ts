import { isUnused } from "../Collection/readResourceUsage";
import { keepsDeletedImages } from "../Operations/history";
import type { OperationPlan, Planner } from "../Operations/OperationPlan";
import { planItems } from "../Operations/planOperation";
import { describeImage, readImageUsage, type ImageAsset } from "./ImageAsset";
import { RunVerifier } from "./RunVerifier";

export interface UnusedImagesPlan extends OperationPlan {
  /** An item's id is the path of its image. */
  imagesByPath: ReadonlyMap<string, ImageAsset>;
  keepsDeletedImages: boolean;
}

/** Deletes every image that no face names, largest first. It acts on the whole collection and ignores the ids. */
export const planUnusedImages: Planner<UnusedImagesPlan> = async (workspace, _ids, control) => {
  const { usage, images } = await readImageUsage(workspace);
  const labels = images
    .filter((image) => isUnused(usage, image))
    .sort((left, right) => right.sizeBytes - left.sizeBytes)
    .map((image) => ({ id: image.path, title: image.name, image }));

  const verifier = new RunVerifier(workspace);
  const imagesByPath = new Map<string, ImageAsset>();
  const plans = await planItems(labels, workspace.host.concurrency, control, async ({ image }) => {
    const asset = await describeImage(usage, image);
    imagesByPath.set(asset.path, asset);
    return { prepareChanges: async () => [await verifier.prepareImageDeletion(asset)] };
  });
  return {
    action: "deleteUnusedImages",
    label: "Delete unused images",
    ...plans,
    imagesByPath,
    keepsDeletedImages: keepsDeletedImages(workspace),
  };
};
