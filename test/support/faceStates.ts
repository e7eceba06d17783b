import { decodeDefinition } from "../../src/Model/Format/definition";
import { getPartPath, isDefinitionPath, WATCH_PART_NAMES } from "../../src/Model/Format/hostLayout";
import { findReferences } from "../../src/Model/Format/references";
import { decodeText } from "../../src/Model/Format/text";
import type { FileStorage } from "../../src/Services/FileStorage";
import { getDirectory, getStem } from "../../src/Services/paths";
import { readTree } from "./workspace";

const PER_FACE_DIRECTORIES = ["watches", "scripts", "preview", "preview_dim"];

async function findResourcePaths(host: FileStorage, tree: Record<string, string>, id: string): Promise<string[]> {
  const definitionPath = getPartPath(id, "definition");
  const scriptPath = getPartPath(id, "script");
  if (!tree[definitionPath]) return [];
  const definition = decodeDefinition(await host.read(definitionPath));
  const script = tree[scriptPath] ? decodeText(await host.read(scriptPath)) : "";
  const { images, fonts } = findReferences({ definition, script });
  return [...images.map((name) => `images/${name}`), ...fonts.map((name) => `fonts/${name}.ttf`)];
}

/** For each face id, a text that is equal only if its own files and the resources that it names are. */
export async function readFaceStates(host: FileStorage): Promise<Map<string, string>> {
  const tree = await readTree(host);
  const ownPaths = Object.keys(tree).filter((path) => PER_FACE_DIRECTORIES.includes(getDirectory(path)));
  const states = new Map<string, string>();
  for (const id of new Set(ownPaths.map((path) => `${getStem(path)}.xml`))) {
    const partPaths = WATCH_PART_NAMES.map((part) => getPartPath(id, part));
    const hasDefinition = partPaths.some((path) => isDefinitionPath(path) && tree[path]);
    const hashes = [...partPaths, ...(await findResourcePaths(host, tree, id))].map((path) => tree[path] ?? "none");
    states.set(id, `${hasDefinition ? "face" : "leftovers"} ${hashes.join(" ")}`);
  }
  return states;
}
