import assert from "node:assert/strict";
import { planDuplicates } from "../../../src/Model/Cleanup/planDuplicates";
import { planMergeImages } from "../../../src/Model/Cleanup/planMergeImages";
import { planUnusedImages } from "../../../src/Model/Cleanup/planUnusedImages";
import { readArchive, type WatchFiles } from "../../../src/Model/Format/archive";
import { getPartPath, IMAGES_DIRECTORY, WATCH_PART_NAMES } from "../../../src/Model/Format/hostLayout";
import { decodeExactly, encodeText } from "../../../src/Model/Format/text";
import type { OperationResult, Planner } from "../../../src/Model/Operations/OperationPlan";
import { planOperation } from "../../../src/Model/Operations/planOperation";
import type { Workspace } from "../../../src/Model/Workspace";
import { getDirectory, getFileName } from "../../../src/Services/paths";
import { readResolvedFaces } from "../../../test/support/resolvedFaces";
import { createWorkspace, readTree, runOperation, undoOperation } from "../../../test/support/workspace";
import type { CorpusCheck, CorpusFile } from "../Corpus";

const PLANNERS: Planner[] = [planDuplicates, planMergeImages, planUnusedImages];
const SEQUENCES = PLANNERS.flatMap((first) =>
  PLANNERS.filter((second) => second !== first).map((second) => [
    first,
    second,
    ...PLANNERS.filter((third) => third !== first && third !== second),
  ]),
);

type Variation = (files: WatchFiles) => WatchFiles | null;

const copyUnchanged: Variation = (files) => files;

const changeScript: Variation = ({ parts, resources }) => {
  const script = `${decodeExactly(parts.script ?? new Uint8Array())}\nvar_changed = 1`;
  return { parts: { ...parts, script: encodeText(script) }, resources };
};

/** Flips one byte, so that the size does not give the change away. */
const changeImage: Variation = ({ parts, resources }) => {
  const [path, content] = [...resources].find(([name]) => getDirectory(name) === IMAGES_DIRECTORY) ?? [];
  if (!path || !content) return null;
  const changedContent = content.map((byte, index) => (index === content.length - 1 ? byte ^ 1 : byte));
  return { parts, resources: new Map(resources).set(path, changedContent) };
};

/** Writes a face as the host app's import does: with image names of its own, whatever is installed already. */
async function importLikeHost({ host }: Workspace, serialNumber: number, files: WatchFiles): Promise<void> {
  const rename = (name: string): string => `.img${serialNumber}-${name}`;
  for (const [path, content] of files.resources) {
    const isImage = getDirectory(path) === IMAGES_DIRECTORY;
    await host.write(isImage ? `${IMAGES_DIRECTORY}/${rename(getFileName(path))}` : path, content);
  }
  const source = decodeExactly(files.parts.definition ?? new Uint8Array())
    .replace('<Watch name="', `<Watch name="${serialNumber} `)
    .replace(/ path="([^"]+)"/g, (_, names: string) => ` path="${names.split("`").map(rename).join("`")}"`);
  const parts = { ...files.parts, definition: encodeText(source) };
  for (const part of WATCH_PART_NAMES) {
    const content = parts[part];
    if (content) await host.write(getPartPath(`u${serialNumber}.xml`, part), content);
  }
}

/** Imports each file as it is, and once more for each variation that applies to it. */
async function importCorpus(corpusFiles: CorpusFile[], variations: Variation[]): Promise<Workspace> {
  const { workspace } = await createWorkspace();
  let serialNumber = 0;
  for (const { content } of corpusFiles) {
    const files = await readArchive(content);
    for (const variant of [files, ...variations.map((vary) => vary(files))]) {
      if (variant) await importLikeHost(workspace, ++serialNumber, variant);
    }
  }
  return workspace;
}

export const CHECKS: CorpusCheck[] = [
  {
    name: "the same face under other image names and another title is found",
    async run(files) {
      const workspace = await importCorpus(files, [copyUnchanged]);
      const { groups } = await planOperation(workspace, planDuplicates, []);
      assert.equal(groups.length, files.length);
      return `${groups.length} pairs`;
    },
  },
  {
    name: "faces that differ only in script or image content survive",
    async run(files) {
      const workspace = await importCorpus(files, [changeScript, changeImage]);
      assert.equal((await runOperation(workspace, planDuplicates)).updated, 0);
      return `${workspace.index.getFaces().length} faces`;
    },
  },
  {
    name: "after the cleanup tools in any order, every face resolves to the same bytes, and undo restores all",
    async run(files) {
      let figure = "";
      for (const sequence of SEQUENCES) {
        const workspace = await importCorpus(files, [copyUnchanged, changeImage]);
        await workspace.host.write(`${IMAGES_DIRECTORY}/orphan.png`, encodeText("orphan"));
        const treeBefore = await readTree(workspace.host);
        const facesBefore = await readResolvedFaces(workspace.host);
        const results: OperationResult[] = [];
        for (const planner of sequence) {
          results.unshift(await runOperation(workspace, planner));
          const facesAfter = await readResolvedFaces(workspace.host);
          for (const [id, face] of Object.entries(facesAfter)) assert.equal(face, facesBefore[id], id);
          assert.deepEqual(new Set(Object.values(facesAfter)), new Set(Object.values(facesBefore)));
        }
        figure = `${Object.keys(treeBefore).length} files to ${Object.keys(await readTree(workspace.host)).length}`;
        for (const result of results) await undoOperation(workspace, result);
        assert.deepEqual(await readTree(workspace.host), treeBefore);
      }
      return `${SEQUENCES.length} orders, ${figure}`;
    },
  },
];
