import assert from "node:assert/strict";
import { getTitle, parseDefinition } from "../../../src/Model/Format/definition";
import { SOURCE_DIRECTORIES } from "../../../src/Model/Install/watchDirectories";
import type { Planner } from "../../../src/Model/Operations/OperationPlan";
import { planDelete } from "../../../src/Model/Organize/planDelete";
import { planExport } from "../../../src/Model/Organize/planExport";
import { planMoveToTop } from "../../../src/Model/Organize/planMoveToTop";
import { createTagPlanner } from "../../../src/Model/Organize/planTags";
import type { Workspace } from "../../../src/Model/Workspace";
import { listFileNames } from "../../../test/support/imageFaces";
import { readResolvedFaces } from "../../../test/support/resolvedFaces";
import {
  createWorkspace,
  installArchives,
  readText,
  readTree,
  runOperation,
  undoOperation,
} from "../../../test/support/workspace";
import { installCorpus, type CorpusCheck } from "../Corpus";

const TAG = `R&D <"🙂">`;
const UNDOABLE_PLANNERS: Record<string, Planner> = {
  tags: createTagPlanner({ addedTags: [TAG] }),
  "move to top": planMoveToTop,
  delete: planDelete,
};

/** Each face's title and resolved content, independent of ids and resource names. */
async function describeFaces({ host, index }: Workspace): Promise<string[]> {
  const faces = Object.entries(await readResolvedFaces(host));
  return faces.map(([id, content]) => `${index.getFace(id)?.title}\n${content}`).sort();
}

export const CHECKS: CorpusCheck[] = [
  {
    name: "a tag changes the title and nothing else, and a second run changes nothing",
    async run(files) {
      const { workspace, faces } = await installCorpus(files);
      const expectedFaces = await readResolvedFaces(workspace.host);
      const planner = createTagPlanner({ addedTags: [TAG] });
      assert.equal((await runOperation(workspace, planner)).updated, faces.length);
      assert.deepEqual(await readResolvedFaces(workspace.host), expectedFaces);
      for (const { face } of faces) {
        const title = getTitle(parseDefinition(await readText(workspace.host, face.path)));
        assert.equal(title, `${face.title.trimEnd()} [${TAG}]`);
      }
      assert.equal((await runOperation(workspace, planner)).updated, 0);
      return `${faces.length} faces`;
    },
  },
  ...Object.entries(UNDOABLE_PLANNERS).map(([toolName, planner]): CorpusCheck => ({
    name: `undo of ${toolName} restores every byte`,
    async run(files) {
      const { workspace } = await installCorpus(files);
      const expectedTree = await readTree(workspace.host);
      await undoOperation(workspace, await runOperation(workspace, planner));
      assert.deepEqual(await readTree(workspace.host), expectedTree);
    },
  })),
  {
    name: "deleting the faces one by one never changes a remaining face, and leaves no image",
    async run(files) {
      const { workspace, faces } = await installCorpus(files);
      const expectedFaces = await readResolvedFaces(workspace.host);
      for (const { face } of faces) {
        await runOperation(workspace, planDelete, [face.id]);
        delete expectedFaces[face.id];
        assert.deepEqual(await readResolvedFaces(workspace.host), expectedFaces);
      }
      assert.deepEqual(await listFileNames(workspace.host, "images"), []);
    },
  },
  {
    name: "export followed by install gives the same faces",
    async run(files) {
      const { workspace } = await installCorpus(files);
      const { updated, notes } = await runOperation(workspace, planExport);
      const fileNames = await listFileNames(workspace.documents, SOURCE_DIRECTORIES.sd);
      const archives = fileNames.map((name) => workspace.documents.read(`${SOURCE_DIRECTORIES.sd}/${name}`));
      const target = (await createWorkspace()).workspace;
      await installArchives(target, ...(await Promise.all(archives)));
      assert.deepEqual(await describeFaces(target), await describeFaces(workspace));
      return `${updated} faces, ${notes.length} with missing resources`;
    },
  },
];
