import assert from "node:assert/strict";
import { readArchive } from "../../../src/Model/Format/archive";
import { FACE_SIZE } from "../../../src/Model/Format/layers";
import { SHOWCASE_STATE } from "../../../src/Model/Preview/WatchState";
import { FaceRenderer } from "../../../src/Rendering/FaceRenderer";
import { runInScope } from "../../../src/Rendering/skiaApi";
import { loadSkia } from "../../node/loadSkia";
import { readWidgetFont } from "../../node/nodeRuntime";
import type { CorpusCheck, CorpusFile } from "../Corpus";

const MIN_EXACT_FRACTION = 0.75;
const HOUR_MS = 3_600_000;
/** Bright and dim, with and without the stopwatch, at times spread over a day. */
const STATES = Array.from({ length: 8 }, (_, index) => ({
  time: SHOWCASE_STATE.time + index * 3.13 * HOUR_MS,
  isDim: index % 2 === 1,
  stopwatchMs: index < 4 ? 0 : index * 61_500,
}));

async function findIssues({ content }: CorpusFile): Promise<string[]> {
  const [skia, defaultFont, files] = await Promise.all([loadSkia(), readWidgetFont(), readArchive(content)]);
  return runInScope((scope) => {
    const renderer = scope.add(new FaceRenderer(skia, files, defaultFont));
    const canvas = scope.add(skia.PictureRecorder()).beginRecording(skia.XYWHRect(0, 0, FACE_SIZE, FACE_SIZE));
    return [...new Set(STATES.flatMap((state) => renderer.draw(canvas, FACE_SIZE, state).issues))];
  });
}

export const CHECKS: CorpusCheck[] = [
  {
    name: "most faces draw live, without issues, in every state",
    async run(files) {
      const approximateFaces: string[] = [];
      for (const file of files) {
        const issues = await findIssues(file);
        if (issues.length > 0) approximateFaces.push(`${file.fileName}: ${issues.join(", ")}`);
      }
      const exactCount = files.length - approximateFaces.length;
      const figure = [`${exactCount} of ${files.length}`, ...approximateFaces].join("; ");
      assert.ok(exactCount >= files.length * MIN_EXACT_FRACTION, figure);
      return figure;
    },
  },
];
