import { getDefinitionEntry, listInstalledWatches } from "../src/Model/Collection/listInstalledWatches";
import { decodeDefinition, getTitle } from "../src/Model/Format/definition";
import { createWatchId, getPartPath, type WatchPart } from "../src/Model/Format/hostLayout";
import { applySplices, setAttribute } from "../src/Model/Format/splices";
import { encodeText } from "../src/Model/Format/text";
import { parseTitle } from "../src/Model/Format/title";
import type { FileStorage } from "../src/Services/FileStorage";

const FIRST_COPY_SERIAL_NUMBER = 100_000;
const HOUR_MS = 60 * 60 * 1000;

/** Numbers the title, and changes the background colour so that the copy is no duplicate of its original. */
function createCopyDefinition(content: Uint8Array, copyNumber: number): Uint8Array {
  const definition = decodeDefinition(content);
  const { name, tags } = parseTitle(getTitle(definition));
  const title = [name, copyNumber, ...tags.map((tag) => `[${tag}]`)].join(" ");
  const splices = [
    setAttribute(definition.root, "name", title),
    setAttribute(definition.root, "bg_color", copyNumber.toString(16).padStart(6, "0")),
  ];
  return encodeText(applySplices(definition.source, splices));
}

/** Adds older copies of the readable faces in `host`, sharing their images, until it holds `faceCount` faces. */
export async function enlargeCollection(host: FileStorage, faceCount: number): Promise<void> {
  const watches = (await listInstalledWatches(host)).watches.filter(getDefinitionEntry);
  const originals = watches.filter(({ parts }) => parts.definition && !parts.protectedDefinition);
  const oldestTime = Math.min(...watches.map((watch) => getDefinitionEntry(watch)?.modifiedAt ?? Date.now()));
  for (let index = 0; index < faceCount - watches.length; index++) {
    const original = originals[index % originals.length];
    if (!original) return;
    const copyId = createWatchId(FIRST_COPY_SERIAL_NUMBER + index);
    const copyNumber = Math.floor(index / originals.length) + 2;
    for (const part of Object.keys(original.parts) as WatchPart[]) {
      const content = await host.read(getPartPath(`${original.stem}.xml`, part));
      await host.write(
        getPartPath(copyId, part),
        part === "definition" ? createCopyDefinition(content, copyNumber) : content,
      );
    }
    await host.setModifiedTime(getPartPath(copyId, "definition"), oldestTime - (index + 1) * HOUR_MS);
  }
}
