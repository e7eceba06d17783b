import { getDirectory, getExtension } from "../../Services/paths";
import { assertListingComplete, readResourceUsage, type ResourceUsage } from "../Collection/readResourceUsage";
import type { Resource } from "../Collection/ResourceCatalog";
import { getImagePath } from "../Collection/ResourceLookup";
import { UserError } from "../errors";
import { forEachConcurrently } from "../forEachConcurrently";
import { IMAGES_DIRECTORY } from "../Format/hostLayout";
import type { Workspace } from "../Workspace";

export interface ImageAsset {
  path: string;
  /** SHA-1. */
  hash: string;
  sizeBytes: number;
  /** The ids of the faces that name the image. */
  usedBy: string[];
}

/** Cleanup leaves every other file alone, such as ".nomedia" and the protected ".ppng". */
const IMAGE_EXTENSIONS = [".png", ".jpg", ".jpeg", ".gif", ".webp"];

async function assertUsedImagesListed({ host, index }: Workspace, { catalog }: ResourceUsage): Promise<void> {
  const usedNames = new Set(index.getFaces().flatMap((face) => face.imageRefs));
  await forEachConcurrently([...usedNames], host.concurrency, async (name) => {
    const path = getImagePath(name);
    if (!catalog.find(path) && (await catalog.resolve(path))) {
      throw new UserError(`The folder listing is incomplete: it leaves out ${name}`);
    }
  });
}

/** The usage of all resources, and the images among them in path order. Rejects with a UserError without proof. */
export async function readImageUsage(workspace: Workspace): Promise<{ usage: ResourceUsage; images: Resource[] }> {
  // A listing that hides files would make cleanup report that there is nothing to clean.
  await assertListingComplete(workspace, IMAGES_DIRECTORY);
  const usage = await readResourceUsage(workspace);
  await assertUsedImagesListed(workspace, usage);
  const images = usage.catalog.files
    .filter(({ path }) => getDirectory(path) === IMAGES_DIRECTORY && IMAGE_EXTENSIONS.includes(getExtension(path)))
    .sort((left, right) => (left.path < right.path ? -1 : 1));
  return { usage, images };
}

export async function describeImage({ catalog, usedBy }: ResourceUsage, image: Resource): Promise<ImageAsset> {
  const { path, sizeBytes } = image;
  return { path, sizeBytes, hash: await catalog.getHash(image), usedBy: usedBy.get(path) ?? [] };
}
