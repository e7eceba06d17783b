/** How a definition and its script name images, fonts and sounds. */
import { getExtension, getFileName, getPathKey, getStem } from "../../Services/paths";
import { getTapScript, type WatchSource } from "./layers";
import { getAttribute, type Definition, type XmlElement } from "./definition";
import { applySplices, setAttribute, type Splice } from "./splices";

export interface ResourceReferences {
  /** File names in `path` attributes. */
  images: string[];
  /** Values of `font` attributes: file names without the extension. */
  fonts: string[];
  /** Path keys of anything else that may name a resource, such as a Lua string. These cannot be rewritten. */
  scriptNames: string[];
}

const FRAME_SEPARATOR = "`";
const IMAGE_EXTENSION = /\.(png|jpe?g|gif|webp)/i;
const IMAGE_FILE_NAME = /[\w.+-]{0,120}\.(?:png|jpe?g|gif|webp)\b/gi;
const LUA_STRING = /"([^"\n]{1,200})"|'([^'\n]{1,200})'|\[\[([^\]\n]{1,200})\]\]/g;
const BARE_IMAGE_EXTENSION = new RegExp(`^${IMAGE_EXTENSION.source}$`);

/** One name for an image layer; one name per frame for an animation. */
export function getImageNames(element: XmlElement): string[] {
  const path = element.attributes.get("path");
  return path ? path.split(FRAME_SEPARATOR).filter((name) => name !== "") : [];
}

function findImageFileNames(text: string): string[] {
  return IMAGE_EXTENSION.test(text) ? (text.match(IMAGE_FILE_NAME) ?? []) : [];
}

function findLuaNames(luaSource: string): string[] {
  const strings = [...luaSource.matchAll(LUA_STRING)].map((match) => match[1] ?? match[2] ?? match[3] ?? "");
  return [...strings.flatMap((text) => text.split(FRAME_SEPARATOR)), ...findImageFileNames(luaSource)];
}

/** Names in the element's tap script, and image names in attributes of layer types that this app does not know. */
function findIndirectNames(element: XmlElement): string[] {
  const names = findLuaNames(getTapScript(getAttribute(element, "tap_action")) ?? "");
  if (element.depth > 0 && IMAGE_EXTENSION.test(element.startTag)) {
    for (const [name, value] of element.attributes) {
      if (name !== "path" && IMAGE_EXTENSION.test(value)) names.push(...findLuaNames(value), ...value.split(/[`,]/));
    }
  }
  return names;
}

export function findReferences({ definition, script }: WatchSource): ResourceReferences {
  const images = new Set<string>();
  const fonts = new Set<string>();
  const scriptNames = new Set([script, ...definition.textNodes].flatMap(findLuaNames));
  for (const element of definition.elements) {
    const font = element.attributes.get("font");
    if (font) fonts.add(font);
    for (const name of getImageNames(element)) images.add(name);
    if (element.attributes.has("tap_action") || IMAGE_EXTENSION.test(element.startTag)) {
      for (const name of findIndirectNames(element)) scriptNames.add(name);
    }
  }
  const scriptNameKeys = [...scriptNames].map((name) => getPathKey(getFileName(name))).filter((key) => key !== "");
  return { images: [...images], fonts: [...fonts], scriptNames: [...new Set(scriptNameKeys)] };
}

/** Whether the script assembles image names, as in `"frame" .. index .. ".png"`. */
export function buildsImageNames(scriptNames: readonly string[]): boolean {
  return scriptNames.some((name) => BARE_IMAGE_EXTENSION.test(name));
}

export function isNamedByScript(scriptNames: readonly string[], path: string): boolean {
  const key = getPathKey(getFileName(path));
  if (scriptNames.includes(key) || scriptNames.includes(getStem(key))) return true;
  const extension = getExtension(key);
  return scriptNames.includes(extension) && scriptNames.some((name) => name !== extension && key.startsWith(name));
}

export interface ResourceRenames {
  /** New names by the name in the definition. */
  images?: ReadonlyMap<string, string>;
  fonts?: ReadonlyMap<string, string>;
}

/** The source of `definition` with its `path` and `font` attributes pointing at the new names. */
export function rewriteReferences(definition: Definition, renames: ResourceRenames): string {
  const splices: Splice[] = [];
  for (const element of definition.elements) {
    const path = getAttribute(element, "path");
    const frameNames = path.split(FRAME_SEPARATOR).map((name) => renames.images?.get(name) ?? name);
    const newPath = frameNames.join(FRAME_SEPARATOR);
    if (newPath !== path) splices.push(setAttribute(element, "path", newPath));

    const font = getAttribute(element, "font");
    const newFont = renames.fonts?.get(font) ?? font;
    if (newFont !== font) splices.push(setAttribute(element, "font", newFont));
  }
  return applySplices(definition.source, splices);
}
