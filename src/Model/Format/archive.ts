/** The .watch archive. */
import JSZip from "jszip";
import { getDirectory, getExtension, getFileName, getPathKey } from "../../Services/paths";
import { UserError } from "../errors";
import { forEachConcurrently } from "../forEachConcurrently";
import { collectZipStream } from "./collectZipStream";
import { decodeDefinition, getTitle, type Definition } from "./definition";
import {
  hasProtectedExtension,
  RESOURCE_DIRECTORIES,
  WATCH_PART_NAMES,
  WATCH_PARTS,
  type WatchPart,
} from "./hostLayout";
import { isSquareFace } from "./layers";
import { isProtectedDefinition, readDefinitionHeader } from "./protection";
import { ZipReader } from "./ZipReader";

export const ARCHIVE_EXTENSION = ".watch";

/** One face with everything that it needs, in memory. */
export interface WatchFiles {
  parts: Partial<Record<WatchPart, Uint8Array>>;
  /** Content by path, such as "images/.img1.png". */
  resources: Map<string, Uint8Array>;
}

export interface ArchiveSummary {
  /** Null if the face has no readable title. */
  title: string | null;
  protected: boolean;
  isSquare: boolean;
  preview: Uint8Array | null;
}

interface ArchiveLayout {
  partEntries: Partial<Record<WatchPart, string>>;
  /** Entry names by resource path. */
  resourceEntries: Map<string, string>;
}

const DEFINITION_FILE_NAMES: string[] = [
  WATCH_PARTS.definition.archivePath,
  WATCH_PARTS.protectedDefinition.archivePath,
];
const TEXT_PARTS: WatchPart[] = ["definition", "script"];

export function isArchiveName(fileName: string): boolean {
  return getExtension(fileName) === ARCHIVE_EXTENSION && !isSystemFile(fileName);
}

/** Metadata that macOS and Windows add to directories and archives. */
export function isSystemFile(path: string): boolean {
  return /(^|\/)(__MACOSX\/|\._|\.DS_Store$|Thumbs\.db$|desktop\.ini$)/i.test(path);
}

/** The prefix of the entry names: "" or a wrapper directory with its "/". */
function findRootPrefix(entryNames: string[]): string {
  const definitionNames = entryNames.filter((name) => DEFINITION_FILE_NAMES.includes(getFileName(name).toLowerCase()));
  const directories = new Set(definitionNames.map(getDirectory));
  if (directories.has("")) return "";
  if (directories.size === 0) throw new UserError("Not a watch file: it has no watch.xml");
  if (directories.size > 1) throw new UserError("The file holds more than one watch");
  return `${[...directories][0]}/`;
}

function findLayout(zip: ZipReader): ArchiveLayout {
  const entryNames = zip.getEntryNames().filter((name) => !isSystemFile(name));
  const rootPrefix = findRootPrefix(entryNames);
  const layout: ArchiveLayout = { partEntries: {}, resourceEntries: new Map() };
  for (const entryName of entryNames.filter((name) => name.startsWith(rootPrefix))) {
    const path = entryName.slice(rootPrefix.length);
    const part = WATCH_PART_NAMES.find((name) => WATCH_PARTS[name].archivePath === getPathKey(path));
    const directory = RESOURCE_DIRECTORIES.find((name) => getPathKey(path).startsWith(`${name}/`));
    if (part) layout.partEntries[part] = entryName;
    if (directory) layout.resourceEntries.set(directory + path.slice(directory.length), entryName);
  }
  return layout;
}

/** The definition, or null if the face is protected. Throws a DefinitionError if it is unreadable for another cause. */
function decodeIfUnprotected(definitionContent: Uint8Array | undefined, paths: string[]): Definition | null {
  if (!definitionContent || paths.some(hasProtectedExtension)) return null;
  if (readDefinitionHeader(definitionContent).isProtected) return null;
  const definition = decodeDefinition(definitionContent);
  return isProtectedDefinition(definition) ? null : definition;
}

export function decodeUnprotected({ parts, resources }: WatchFiles): Definition | null {
  return parts.protectedDefinition ? null : decodeIfUnprotected(parts.definition, [...resources.keys()]);
}

/** Extracts the definition and the preview only. Rejects with a UserError that names the cause. */
export async function readArchiveSummary(content: Uint8Array): Promise<ArchiveSummary> {
  const zip = await ZipReader.open(content);
  const { partEntries, resourceEntries } = findLayout(zip);
  const definitionContent = partEntries.definition ? await zip.extract(partEntries.definition) : undefined;
  const definition = decodeIfUnprotected(definitionContent, [...Object.values(partEntries), ...resourceEntries.keys()]);
  return {
    title:
      (definition ? getTitle(definition) : readDefinitionHeader(definitionContent ?? new Uint8Array()).title) || null,
    protected: definition === null,
    isSquare: definition !== null && isSquareFace(definition),
    preview: partEntries.preview ? await zip.extract(partEntries.preview) : null,
  };
}

/**
 * Extracts and checks the whole face. Rejects with a UserError that names the cause. `isVerified` skips the checksums,
 * for bytes that have passed them before.
 */
export async function readArchive(content: Uint8Array, isVerified: boolean = false): Promise<WatchFiles> {
  const zip = await ZipReader.open(content);
  const { partEntries, resourceEntries } = findLayout(zip);
  const files: WatchFiles = { parts: {}, resources: new Map() };
  for (const part of WATCH_PART_NAMES) {
    const entryName = partEntries[part];
    if (entryName) files.parts[part] = await zip.extract(entryName, isVerified);
  }
  await forEachConcurrently([...resourceEntries], 1, async ([path, entryName]) => {
    files.resources.set(path, await zip.extract(entryName, isVerified));
  });
  return files;
}

/** Deflates text only: images, sounds and previews are already compressed, and deflating on the phone is slow. */
export function writeArchive({ parts, resources }: WatchFiles): Promise<Uint8Array> {
  const zip = new JSZip();
  for (const part of [...WATCH_PART_NAMES].reverse()) {
    const content = parts[part];
    const compression = TEXT_PARTS.includes(part) ? "DEFLATE" : "STORE";
    if (content) zip.file(WATCH_PARTS[part].archivePath, content, { compression, createFolders: false });
  }
  for (const [path, content] of resources) zip.file(path, content, { createFolders: false });
  return collectZipStream(zip.generateInternalStream({ type: "uint8array" }));
}
