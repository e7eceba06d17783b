import assert from "node:assert/strict";
import { readWatchSource } from "../../../src/Model/Collection/readInstalledWatch";
import { applyEdit } from "../../../src/Model/Edits/applyEdit";
import type { WatchSource } from "../../../src/Model/Format/layers";
import { createEditPlanner } from "../../../src/Model/Operations/planEdit";
import {
  applyEdits,
  assertNothingElseChanged,
  assertWellFormed,
  assertWidgetsAreClear,
  EDIT_REQUESTS,
  HIDE_SECONDS,
  listValues,
  READOUT_REQUESTS,
  requestWidget,
} from "../../../test/support/edits";
import { readTree, runOperation, undoOperation } from "../../../test/support/workspace";
import { installCorpus, type CorpusCheck, type CorpusFile } from "../Corpus";

const ADD_STOPWATCH = requestWidget("stopwatch");
const ALL_REQUESTS = [...EDIT_REQUESTS, ADD_STOPWATCH];

async function checkEachFace(files: CorpusFile[], checkFace: (watch: WatchSource) => void): Promise<void> {
  const { workspace, faces } = await installCorpus(files);
  for (const { file, face } of faces) {
    const watch = await readWatchSource(workspace, face);
    try {
      checkFace(watch);
    } catch (error) {
      throw new Error(`${file.fileName}: ${String(error)}`, { cause: error });
    }
  }
}

export const CHECKS: CorpusCheck[] = [
  {
    name: "each widget and display tool gives well-formed XML, changes nothing else, and nothing in a second run",
    run: (files) =>
      checkEachFace(files, (watch) => {
        for (const request of EDIT_REQUESTS) {
          const edited = applyEdits(watch, request);
          assertWellFormed(edited);
          assertNothingElseChanged(watch, edited, request);
          assert.equal(applyEdit(edited, request).status, "skipped");
        }
      }),
  },
  {
    name: "all widgets together cover no text and no other widget, in either order",
    async run(files) {
      let crowdedCount = 0;
      await checkEachFace(files, (watch) => {
        const edited = applyEdits(watch, ...ALL_REQUESTS);
        assertWidgetsAreClear(edited);
        assertWidgetsAreClear(applyEdits(watch, ...[...ALL_REQUESTS].reverse()));
        const outcomes = READOUT_REQUESTS.map((request) => applyEdit(edited, request));
        if (outcomes.some((outcome) => outcome.status === "skipped" && outcome.reason !== "hasSimilar")) crowdedCount++;
      });
      return `${crowdedCount} of ${files.length} faces lack room for a widget`;
    },
  },
  {
    name: "Hide seconds hides the same layers before and after the stopwatch edit",
    run: (files) =>
      checkEachFace(files, (watch) => {
        assert.deepEqual(
          listValues(applyEdits(watch, ADD_STOPWATCH, HIDE_SECONDS), "display"),
          listValues(applyEdits(watch, HIDE_SECONDS, ADD_STOPWATCH), "display"),
        );
      }),
  },
  {
    name: "undoing every widget and display tool restores every byte",
    async run(files) {
      const { workspace } = await installCorpus(files);
      const originalTree = await readTree(workspace.host);
      const results = [];
      for (const request of ALL_REQUESTS) results.unshift(await runOperation(workspace, createEditPlanner(request)));
      for (const result of results.filter(({ updated }) => updated > 0)) await undoOperation(workspace, result);
      assert.deepEqual(await readTree(workspace.host), originalTree);
    },
  },
];
