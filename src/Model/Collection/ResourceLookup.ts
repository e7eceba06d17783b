import { getDirectory, getPathKey, getStem } from "../../Services/paths";
import { groupItems } from "../collections";
import { FONTS_DIRECTORY, IMAGES_DIRECTORY, RESOURCE_DIRECTORIES } from "../Format/hostLayout";
import { buildsImageNames, isNamedByScript } from "../Format/references";
import type { WatchFace } from "./WatchFace";

export type FaceReferences = Pick<WatchFace, "imageRefs" | "fontRefs" | "scriptRefs">;

function getStemKey(path: string): string {
  return getPathKey(`${getDirectory(path)}/${getStem(path)}`);
}

/** Resolves a face's references against a set of files: the host's resources, or those in an archive. */
export class ResourceLookup<File extends { path: string }> {
  private readonly filesByPathKey: Map<string, File[]>;
  private readonly filesByStemKey: Map<string, File[]>;

  constructor(readonly files: readonly File[]) {
    this.filesByPathKey = groupItems(files, (file) => getPathKey(file.path));
    this.filesByStemKey = groupItems(files, (file) => getStemKey(file.path));
  }

  /** Prefers the exact name, and accepts one that differs in case, as Android's shared storage does. */
  find(path: string): File | undefined {
    const candidates = this.filesByPathKey.get(getPathKey(path));
    return candidates?.find((file) => file.path === path) ?? candidates?.[0];
  }

  /** `font="X"` names fonts/X.ttf, or a bitmap font's X.fnt with its X.png. */
  findFontFiles(fontName: string): File[] {
    return this.filesByStemKey.get(getPathKey(`${FONTS_DIRECTORY}/${fontName}`)) ?? [];
  }

  findScriptFiles(scriptRefs: readonly string[]): File[] {
    if (buildsImageNames(scriptRefs)) return this.files.filter((file) => isNamedByScript(scriptRefs, file.path));
    const keys = scriptRefs.flatMap((name) => RESOURCE_DIRECTORIES.map((directory) => `${directory}/${name}`));
    return keys.flatMap((key) => this.filesByPathKey.get(key) ?? this.filesByStemKey.get(key) ?? []);
  }

  /** Every file that the face may use, once each. */
  findUsedFiles({ imageRefs, fontRefs, scriptRefs }: FaceReferences): File[] {
    const images = imageRefs.flatMap((name) => this.filesByPathKey.get(getPathKey(getImagePath(name))) ?? []);
    const fonts = fontRefs.flatMap((name) => this.findFontFiles(name));
    return [...new Set([...images, ...fonts, ...this.findScriptFiles(scriptRefs)])];
  }
}

export function getImagePath(imageName: string): string {
  return `${IMAGES_DIRECTORY}/${imageName}`;
}
