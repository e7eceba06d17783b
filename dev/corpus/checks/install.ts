import assert from "node:assert/strict";
import JSZip from "jszip";
import { WIDGET_KINDS } from "../../../src/Model/Collection/WatchFace";
import { decodeDefinition, type Definition } from "../../../src/Model/Format/definition";
import { getPartPath, WATCH_PART_NAMES, WATCH_PARTS } from "../../../src/Model/Format/hostLayout";
import { getImageNames } from "../../../src/Model/Format/references";
import { installArchives, readTree } from "../../../test/support/workspace";
import { installCorpus, type CorpusCheck } from "../Corpus";

/** Read with jszip alone, so that the expected values do not depend on the app's archive reader. */
async function readEntries(content: Uint8Array): Promise<Map<string, Uint8Array>> {
  const objects = Object.values((await JSZip.loadAsync(content)).files).filter((object) => !object.dir);
  const prefixLength = objects.find((object) => object.name.endsWith("watch.xml"))?.name.indexOf("watch.xml");
  const readEntry = async (object: JSZip.JSZipObject): Promise<[string, Uint8Array]> => [
    object.name.slice(prefixLength),
    await object.async("uint8array"),
  ];
  return new Map(await Promise.all(objects.map(readEntry)));
}

function listReferencedPaths({ elements }: Definition): string[] {
  return elements.flatMap((element) => {
    const font = element.attributes.get("font");
    return [...getImageNames(element).map((name) => `images/${name}`), ...(font ? [`fonts/${font}.ttf`] : [])];
  });
}

function maskReferences({ source }: Definition): string {
  return source.replace(/ (path|font)="[^"]*"/g, ' $1=""');
}

export const CHECKS: CorpusCheck[] = [
  {
    name: "every face installs with every resource intact",
    async run(files) {
      const { workspace, faces } = await installCorpus(files);
      const tree = await readTree(workspace.host);
      let referenceCount = 0;
      for (const { file, face } of faces) {
        const entries = await readEntries(file.content);
        const hashEntry = async (path = ""): Promise<string | undefined> => {
          const content = entries.get(path);
          return content && workspace.computeSha1(content);
        };
        const original = decodeDefinition(entries.get("watch.xml") ?? new Uint8Array());
        const installed = decodeDefinition(await workspace.host.read(face.path));
        assert.equal(maskReferences(installed), maskReferences(original), file.fileName);

        const originalPaths = listReferencedPaths(original);
        for (const [index, path] of listReferencedPaths(installed).entries()) {
          assert.equal(tree[path], await hashEntry(originalPaths[index]), `${file.fileName}: ${path}`);
          referenceCount++;
        }
        for (const part of WATCH_PART_NAMES.filter((name) => name !== "definition")) {
          assert.equal(tree[getPartPath(face.id, part)], await hashEntry(WATCH_PARTS[part].archivePath), file.fileName);
        }
        for (const path of [...entries.keys()].filter((name) => name.startsWith("sfx/"))) {
          assert.equal(tree[path], await hashEntry(path), `${file.fileName}: ${path}`);
        }
      }
      return `${faces.length} faces, ${referenceCount} references`;
    },
  },
  {
    name: "a second install skips every face as already installed",
    async run(files) {
      const { workspace } = await installCorpus(files);
      const { skipped } = await installArchives(workspace, ...files.map((file) => file.content));
      assert.deepEqual(
        skipped.map((item) => item.cause),
        files.map(() => "Already installed"),
      );
    },
  },
  {
    name: "widget detection agrees with labels.tsv",
    async run(files) {
      let labelCount = 0;
      for (const { file, face } of (await installCorpus(files)).faces) {
        for (const kind of WIDGET_KINDS.filter((name) => ["yes", "no"].includes(file.labels[name] ?? ""))) {
          assert.equal(face.widgets.includes(kind) ? "yes" : "no", file.labels[kind], `${file.fileName}: ${kind}`);
          labelCount++;
        }
      }
      return `${labelCount} labels`;
    },
  },
];
