/**
 * Every assumption about where the host app keeps its files. They rest on public evidence, not on a run against the
 * host app; docs/formats.md lists them with a checklist.
 */
import { getDirectory, getExtension, getStem } from "../../Services/paths";

export const HOST_APP_NAME = "WatchMaker";
export const HOST_PACKAGE_NAME = "slide.watchFrenzy";
export const HOST_PREMIUM_PACKAGE_NAME = "slide.watchFrenzy.premium";
/** The host directory, relative to the root of shared storage. */
export const HOST_DIRECTORY_NAME = "BeautifulWatches";

export const WATCHES_DIRECTORY = "watches";
export const IMAGES_DIRECTORY = "images";
export const FONTS_DIRECTORY = "fonts";
const SOUNDS_DIRECTORY = "sfx";
/** Shared by all faces. An archive has directories of the same names. */
export const RESOURCE_DIRECTORIES = [IMAGES_DIRECTORY, FONTS_DIRECTORY, SOUNDS_DIRECTORY];

/** The files that belong to one face alone, in write order: the definition, which makes the face appear, is last. */
export const WATCH_PARTS = {
  preview: { directory: "preview", extension: ".jpg", archivePath: "preview.jpg" },
  dimPreview: { directory: "preview_dim", extension: ".jpg", archivePath: "preview_dim.jpg" },
  script: { directory: "scripts", extension: ".txt", archivePath: "scripts/script.txt" },
  protectedDefinition: { directory: WATCHES_DIRECTORY, extension: ".pxml", archivePath: "watch.pxml" },
  definition: { directory: WATCHES_DIRECTORY, extension: ".xml", archivePath: "watch.xml" },
} as const;

export type WatchPart = keyof typeof WATCH_PARTS;
export const WATCH_PART_NAMES = Object.keys(WATCH_PARTS) as WatchPart[];

const DEFINITION_EXTENSIONS: string[] = [WATCH_PARTS.definition.extension, WATCH_PARTS.protectedDefinition.extension];
const PROTECTED_EXTENSIONS = [".pxml", ".ppng", ".pjpg"];

/** `watchId` is the file name of the definition, such as "u1.xml". */
export function getPartPath(watchId: string, part: WatchPart): string {
  const { directory, extension } = WATCH_PARTS[part];
  const fileName = getExtension(watchId) === extension ? watchId : getStem(watchId) + extension;
  return `${directory}/${fileName}`;
}

export function isDefinitionPath(path: string): boolean {
  return getDirectory(path) === WATCHES_DIRECTORY && DEFINITION_EXTENSIONS.includes(getExtension(path));
}

export function isResourcePath(path: string): boolean {
  return RESOURCE_DIRECTORIES.includes(getDirectory(path));
}

export function hasProtectedExtension(path: string): boolean {
  return PROTECTED_EXTENSIONS.includes(getExtension(path));
}

/** The host counts its own ids up from 1, so a `serialNumber` in epoch seconds is out of its reach. */
export function createWatchId(serialNumber: number): string {
  return `u${serialNumber}${WATCH_PARTS.definition.extension}`;
}

/** Whether the host allocated `fileName` from its image counter, and may allocate it again on this phone. */
export function isCounterName(fileName: string): boolean {
  return /^\.img\d+\./i.test(fileName);
}

/** An image name that the host never allocates. */
export function createImageName(identifier: string, extension: string): string {
  return `.wr-${identifier}${extension}`;
}

/** The name under which a reference to a missing image is installed, so that it never shows another face's image. */
export function getPlaceholderName(missingImageName: string): string {
  return isCounterName(missingImageName) ? createImageName("missing", missingImageName) : missingImageName;
}
