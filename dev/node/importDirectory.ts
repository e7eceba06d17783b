import fs from "node:fs";
import path from "node:path";

/** Imports the modules of `directory` whose names are in `names`, or all of them if `names` is empty. */
export async function importDirectory<Module>(directory: string, names: string[]): Promise<Map<string, Module>> {
  const availableNames = fs.readdirSync(directory).map((fileName) => path.parse(fileName).name);
  const unknownName = names.find((name) => !availableNames.includes(name));
  if (unknownName) throw new Error(`Unknown name "${unknownName}". Choose from: ${availableNames.join(", ")}`);
  const modulesByName = new Map<string, Module>();
  for (const name of names.length > 0 ? names : availableNames) {
    modulesByName.set(name, (await import(path.join(directory, `${name}.ts`))) as Module);
  }
  return modulesByName;
}
