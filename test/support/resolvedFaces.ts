import { decodeText } from "../../src/Model/Format/text";
import type { FileStorage } from "../../src/Services/FileStorage";
import { getFileName, getStem } from "../../src/Services/paths";
import { readTree } from "./workspace";

/**
 * For each face id, its definition and script with every resource name replaced by the SHA-1 of that file, and without
 * the title. It shares no code with the app's reference finder, so that it can judge the cleanup tools.
 */
export async function readResolvedFaces(host: FileStorage): Promise<Record<string, string>> {
  const tree = await readTree(host);
  const resolve = (path: string): string => tree[path] ?? `missing ${path}`;
  const resolveFrames = (names: string): string[] => names.split("`").map((name) => resolve(`images/${name}`));
  const faces: Record<string, string> = {};
  for (const path of Object.keys(tree).filter((filePath) => filePath.startsWith("watches/"))) {
    const scriptPath = `scripts/${getStem(path)}.txt`;
    const script = tree[scriptPath] ? decodeText(await host.read(scriptPath)) : "";
    const definition = decodeText(await host.read(path))
      .replace(/(<Watch) name="[^"]*"/, "$1")
      .replace(/ path="([^"]+)"/g, (_, names: string) => ` path="${resolveFrames(names)}"`)
      .replace(/ font="([^"]+)"/g, (_, name: string) => ` font="${resolve(`fonts/${name}.ttf`)}"`);
    const scriptFiles = [...script.matchAll(/["']([\w.-]+)["']/g)].flatMap(
      ([, name]) => tree[`images/${name}`] ?? tree[`sfx/${name}.mp3`] ?? [],
    );
    faces[getFileName(path)] = [definition, script, ...scriptFiles].join("\n");
  }
  return faces;
}
