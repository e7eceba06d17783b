import { getDirectory, getExtension, getFileName, getPathKey, getStem, isSafeFileName } from "../../Services/paths";
import type { ResourceCatalog } from "../Collection/ResourceCatalog";
import { getImagePath, ResourceLookup } from "../Collection/ResourceLookup";
import { SkipError } from "../errors";
import {
  createImageName,
  FONTS_DIRECTORY,
  getPlaceholderName,
  IMAGES_DIRECTORY,
  isCounterName,
  isResourcePath,
} from "../Format/hostLayout";
import type { ResourceRenames } from "../Format/references";
import type { BundledResource, InstallCandidate } from "./InstallCandidate";

export interface ResourceAllocation {
  /** The host path of each bundled resource, by its path in the archive. */
  targetPaths: Map<string, string>;
  renames: ResourceRenames;
  /** Images that the definition names and that neither the archive nor the host has. */
  missingImageNames: string[];
}

const HASH_PREFIX_LENGTHS = [12, 40] as const;

function isUsablePath(path: string): boolean {
  return isResourcePath(path) && isSafeFileName(getFileName(path));
}

function createHashedPath({ path, hash }: BundledResource, prefixLength: number): string {
  const [directory = ""] = path.split("/");
  const extension = /^\.\w{1,8}$/.test(getExtension(path)) ? getExtension(path) : "";
  const prefix = hash.slice(0, prefixLength);
  return `${directory}/${directory === IMAGES_DIRECTORY ? createImageName(prefix, extension) : `wr-${prefix}${extension}`}`;
}

function canKeepName(path: string): boolean {
  return isUsablePath(path) && !isCounterName(getFileName(path));
}

function getPreferredPath(resource: BundledResource): string {
  return canKeepName(resource.path) ? resource.path : createHashedPath(resource, HASH_PREFIX_LENGTHS[0]);
}

function getContentKey({ path, hash }: BundledResource): string {
  return `${path.split("/")[0]}:${getExtension(path)}:${hash}`;
}

/** Chooses the host path of each bundled resource, for the faces of one install in turn. It never picks a taken name. */
export class ResourceAllocator {
  /** What earlier faces of this install will write. */
  private readonly reservedByPathKey = new Map<string, { path: string; hash: string }>();
  private readonly reservedPathsByContent = new Map<string, string>();

  constructor(private readonly catalog: ResourceCatalog) {}

  async allocate({ resources, references }: InstallCandidate): Promise<ResourceAllocation> {
    // Names are chosen one after another, but over FTP it pays to look up the first choices together.
    await Promise.all(resources.map((resource) => this.findOccupant(getPreferredPath(resource))));
    const bundle = new ResourceLookup(resources);
    const scriptFiles = new Set(bundle.findScriptFiles(references.scriptNames));
    const targetPaths = new Map<string, string>();
    for (const resource of resources) {
      // A bitmap font's files name each other, so they cannot be renamed either.
      const isFont = getDirectory(resource.path) === FONTS_DIRECTORY;
      const hasFixedName =
        scriptFiles.has(resource) || (isFont && bundle.findFontFiles(getStem(resource.path)).length > 1);
      const targetPath = hasFixedName ? await this.claimOwnPath(resource) : await this.choosePath(resource);
      this.reservedByPathKey.set(getPathKey(targetPath), { path: targetPath, hash: resource.hash });
      if (!hasFixedName) this.reservedPathsByContent.set(getContentKey(resource), targetPath);
      targetPaths.set(resource.path, targetPath);
    }

    const images = new Map<string, string>();
    const missingImageNames: string[] = [];
    for (const name of references.images) {
      const targetPath = targetPaths.get(bundle.find(getImagePath(name))?.path ?? "");
      const installedName = targetPath ? getFileName(targetPath) : getPlaceholderName(name);
      if (!targetPath && !this.catalog.find(getImagePath(installedName))) missingImageNames.push(name);
      images.set(name, installedName);
    }
    const fonts = new Map<string, string>();
    for (const name of references.fonts) {
      const targetPath = targetPaths.get(bundle.findFontFiles(name)[0]?.path ?? "");
      if (targetPath) fonts.set(name, getStem(targetPath));
    }
    return { targetPaths, renames: { images, fonts }, missingImageNames };
  }

  private async findOccupant(path: string): Promise<{ path: string; hash: string } | undefined> {
    const reservation = this.reservedByPathKey.get(getPathKey(path));
    const resource = reservation ? undefined : await this.catalog.resolve(path);
    return reservation ?? (resource && { path: resource.path, hash: await this.catalog.getHash(resource) });
  }

  private async claimOwnPath({ path, hash }: BundledResource): Promise<string> {
    const fileName = getFileName(path);
    if (!isUsablePath(path))
      throw new SkipError("failed", `It needs the file name “${fileName}”, which can't be stored`);
    const occupant = await this.findOccupant(path);
    if (occupant && occupant.hash !== hash) {
      throw new SkipError("failed", `Its script or font needs ${fileName}, and a different file has that name`);
    }
    return occupant?.path ?? path;
  }

  private async choosePath(resource: BundledResource): Promise<string> {
    const { path, hash, sizeBytes } = resource;
    const occupant = canKeepName(path) ? await this.findOccupant(path) : undefined;
    if (occupant?.hash === hash) return occupant.path;

    const reusablePath =
      this.reservedPathsByContent.get(getContentKey(resource)) ??
      (await this.catalog.findByContent(path, sizeBytes, hash))?.path;
    if (reusablePath && isUsablePath(reusablePath)) return reusablePath;
    // `font="X"` takes every fonts/X.*, so a font of another format takes the name too.
    const isFontNameTaken = path.startsWith(FONTS_DIRECTORY) && this.catalog.findFontFiles(getStem(path)).length > 0;
    if (canKeepName(path) && !occupant && !isFontNameTaken) return path;

    for (const hashedPath of HASH_PREFIX_LENGTHS.map((length) => createHashedPath(resource, length))) {
      const hashedOccupant = await this.findOccupant(hashedPath);
      if (!hashedOccupant || hashedOccupant.hash === hash) return hashedOccupant?.path ?? hashedPath;
    }
    throw new SkipError("failed", `There is no free name for ${getFileName(path)}`);
  }
}
