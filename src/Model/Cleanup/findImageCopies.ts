import { getExtension, getFileName } from "../../Services/paths";
import type { ResourceUsage } from "../Collection/readResourceUsage";
import type { Resource } from "../Collection/ResourceCatalog";
import { groupItems } from "../collections";
import { SkipError } from "../errors";
import { forEachConcurrently } from "../forEachConcurrently";
import type { OperationControl, SkippedItem } from "../Operations/OperationPlan";
import { createSkippedItem } from "../Operations/planOperation";
import type { Workspace } from "../Workspace";
import { excludeCaseVariants } from "./excludeCaseVariants";
import { describeImage, type ImageAsset } from "./ImageAsset";
import { inspectItems } from "./inspectItems";

/** An image that can give way to an identical one. */
export interface ImageCopy extends ImageAsset {
  keptPath: string;
}

/** The host app may choose its decoder by the extension, so only images that agree in it are merged. */
function getSizeKey({ path, sizeBytes }: Pick<Resource, "path" | "sizeBytes">): string {
  return `${getExtension(path)}:${sizeBytes}`;
}

/** Only images that share their size with another need a hash. A backtick in a name would split a frame list. */
function findCandidates(images: Resource[]): Resource[] {
  const usableImages = excludeCaseVariants(images).filter(({ name }) => !name.includes("`"));
  return [...groupItems(usableImages, getSizeKey).values()].filter((group) => group.length > 1).flat();
}

/** Why an image must keep its name, by path: these references cannot be rewritten. */
async function findFixedImages({ index }: Workspace, { catalog }: ResourceUsage): Promise<Map<string, SkipError>> {
  const protectedSkip = new SkipError("protected", "A protected watch uses it");
  const scriptSkip = new SkipError("notApplicable", "A watch's script uses it by name");
  const skipsByPath = new Map<string, SkipError>();
  await forEachConcurrently(index.getFaces(), 1, (face) => {
    const files = face.protected ? catalog.findUsedFiles(face) : catalog.findScriptFiles(face.scriptRefs);
    for (const { path } of files) skipsByPath.set(path, face.protected ? protectedSkip : scriptSkip);
  });
  return skipsByPath;
}

/** Of each group of identical images, the first of `images` is kept. Copies that must stay are in `skipped`. */
export async function findImageCopies(
  workspace: Workspace,
  usage: ResourceUsage,
  images: Resource[],
  control: OperationControl,
): Promise<{ copies: ImageCopy[]; skipped: SkippedItem[] }> {
  const labels = findCandidates(images).map((image) => ({ id: image.path, title: image.name, image }));
  const { values, skipped } = await inspectItems(workspace, labels, control, ({ image }) =>
    describeImage(usage, image),
  );
  const skipsByPath = await findFixedImages(workspace, usage);
  const copies: ImageCopy[] = [];
  for (const [kept, ...others] of groupItems(values, (asset) => `${getSizeKey(asset)}:${asset.hash}`).values()) {
    for (const asset of others) {
      const skip = skipsByPath.get(asset.path);
      if (skip) skipped.push(createSkippedItem({ id: asset.path, title: getFileName(asset.path) }, skip));
      else if (kept) copies.push({ ...asset, keptPath: kept.path });
    }
  }
  return { copies, skipped };
}
