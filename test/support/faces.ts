/** Builders of definitions, archives and installed faces. */
import JSZip from "jszip";
import { parseDefinition } from "../../src/Model/Format/definition";
import { getPartPath } from "../../src/Model/Format/hostLayout";
import { createBaseLayer, createShapeLayer } from "../../src/Model/Format/layers";
import { serializeDefinition, type Attributes } from "../../src/Model/Format/splices";
import { encodeText } from "../../src/Model/Format/text";
import type { FileStorage } from "../../src/Services/FileStorage";

export type Content = string | Uint8Array;

export interface FaceSpec {
  title?: string;
  /** Three hands by default. */
  layers?: Attributes[];
  root?: Attributes;
  /** Replaces the generated definition. */
  definition?: Content;
  script?: string;
  /** Null leaves the preview out. */
  preview?: Content | null;
  /** By path, such as "images/.img1.png". */
  resources?: Record<string, Content>;
  modifiedAt?: number;
}

export const PROTECTED_ROOT = { protection: "y" };

export function toBytes(content: Content): Uint8Array {
  return typeof content === "string" ? encodeText(content) : content;
}

export function createHandLayer(rotation: string, overrides: Attributes = {}): Attributes {
  return createShapeLayer({ rotation, alignment: "bc", width: 8, height: 200, ...overrides });
}

export function createTextLayer(text: string, overrides: Attributes = {}): Attributes {
  const style = { text_size: 30, font: "Roboto-Regular", transform: "n", color_dim: "ffffff", color: "ffffff" };
  return createBaseLayer("text", { alignment: "cc", text, ...style, display: "bd", ...overrides });
}

export function createImageLayer(path: string, overrides: Attributes = {}): Attributes {
  const size = { width: 512, height: 512 };
  return createBaseLayer("image", { alignment: "cc", path, ...size, color: "ffffff", display: "bd", ...overrides });
}

export const HAND_LAYERS = [createHandLayer("{drh}"), createHandLayer("{drm}"), createHandLayer("{drs}")];

export function createDefinitionSource({ title = "Face", layers = HAND_LAYERS, root }: FaceSpec = {}): string {
  return serializeDefinition({ name: title, description: "", bg_color: "000000", ...root }, layers);
}

export function createWatchSource(layers: Attributes[], script = "", root: Attributes = {}) {
  return { definition: parseDefinition(createDefinitionSource({ layers, root })), script };
}

export function createArchiveEntries(spec: FaceSpec = {}): Record<string, Content> {
  return {
    "watch.xml": spec.definition ?? createDefinitionSource(spec),
    ...(spec.preview === null ? {} : { "preview.jpg": spec.preview ?? "preview bytes" }),
    ...(spec.script === undefined ? {} : { "scripts/script.txt": spec.script }),
    ...spec.resources,
  };
}

export function createZip(entries: Record<string, Content>, compression: "DEFLATE" | "STORE" = "DEFLATE") {
  const zip = new JSZip();
  for (const [name, content] of Object.entries(entries)) zip.file(name, content, { createFolders: false });
  return zip.generateAsync({ type: "uint8array", compression });
}

export function createArchive(spec: FaceSpec = {}): Promise<Uint8Array> {
  return createZip(createArchiveEntries(spec));
}

/** Writes a face the way the host app stores it. */
export async function writeInstalledFace(host: FileStorage, watchId: string, spec: FaceSpec = {}): Promise<void> {
  for (const [path, content] of Object.entries(spec.resources ?? {})) await host.write(path, toBytes(content));
  if (spec.preview !== null)
    await host.write(getPartPath(watchId, "preview"), toBytes(spec.preview ?? "preview bytes"));
  if (spec.script !== undefined) await host.write(getPartPath(watchId, "script"), toBytes(spec.script));
  await host.write(getPartPath(watchId, "definition"), toBytes(spec.definition ?? createDefinitionSource(spec)));
  if (spec.modifiedAt) await host.setModifiedTime(getPartPath(watchId, "definition"), spec.modifiedAt);
}

export const FIRST_FILE_TIME = Date.UTC(2024, 0, 31);

/** Installs `specs` as u1.xml, u2.xml and so on. By default each is a day older than the one before. */
export async function writeInstalledFaces(host: FileStorage, specs: FaceSpec[]): Promise<string[]> {
  const ids = specs.map((_, index) => `u${index + 1}.xml`);
  for (const [index, spec] of specs.entries()) {
    const defaults = { title: `Face ${index + 1}`, modifiedAt: FIRST_FILE_TIME - index * 86_400_000 };
    await writeInstalledFace(host, `u${index + 1}.xml`, { ...defaults, ...spec });
  }
  return ids;
}
