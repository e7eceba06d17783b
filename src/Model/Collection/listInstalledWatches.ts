import type { FileEntry, FileStorage } from "../../Services/FileStorage";
import { listFiles } from "../../Services/storageQueries";
import { WATCH_PART_NAMES, WATCH_PARTS, WATCHES_DIRECTORY, type WatchPart } from "../Format/hostLayout";
import { getOriginalPath, TEMPORARY_EXTENSION } from "../temporaryPaths";

/** The files that share one stem, such as "u1". */
export interface ListedWatch {
  stem: string;
  parts: Partial<Record<WatchPart, FileEntry>>;
}

export interface WatchListing {
  /** Every stem in the per-face directories, including leftover previews and scripts that have no definition. */
  watches: ListedWatch[];
  /** The definitions that have a temporary file beside them. */
  interruptedPaths: string[];
}

export async function listInstalledWatches(host: FileStorage): Promise<WatchListing> {
  const directories = [...new Set(WATCH_PART_NAMES.map((part) => WATCH_PARTS[part].directory))];
  const listings = await Promise.all(directories.map((directory) => listFiles(host, directory)));
  const watchesByStem = new Map<string, ListedWatch>();
  for (const part of WATCH_PART_NAMES) {
    const { directory, extension } = WATCH_PARTS[part];
    for (const entry of listings[directories.indexOf(directory)] ?? []) {
      if (!entry.name.toLowerCase().endsWith(extension) || entry.name.startsWith("._")) continue;
      const stem = entry.name.slice(0, -extension.length);
      const watch = watchesByStem.get(stem) ?? { stem, parts: {} };
      watch.parts[part] = entry;
      watchesByStem.set(stem, watch);
    }
  }
  // A host directory without per-face directories is an empty collection. A missing host directory is an error.
  if (watchesByStem.size === 0) await host.list("");
  const interruptedPaths = (listings[directories.indexOf(WATCHES_DIRECTORY)] ?? [])
    .filter(({ name }) => name.endsWith(TEMPORARY_EXTENSION))
    .flatMap(({ name }) => getOriginalPath(`${WATCHES_DIRECTORY}/${name}`) ?? []);
  return { watches: [...watchesByStem.values()], interruptedPaths };
}

/** The file that identifies the face, if any. */
export function getDefinitionEntry({ parts }: ListedWatch): FileEntry | undefined {
  return parts.definition ?? parts.protectedDefinition;
}
