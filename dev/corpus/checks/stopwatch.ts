import assert from "node:assert/strict";
import { getAttribute, parseDefinition } from "../../../src/Model/Format/definition";
import { getPartPath } from "../../../src/Model/Format/hostLayout";
import { createEditPlanner } from "../../../src/Model/Operations/planEdit";
import { createRealLua, getClockTags } from "../../../test/support/realLua";
import { readText, readTree, runOperation, undoOperation } from "../../../test/support/workspace";
import { installCorpus, type CorpusCheck, type CorpusFile } from "../Corpus";

const stopwatchPlanner = createEditPlanner({ name: "addWidget", widget: "stopwatch" });
const TAP_ZONE_LINE = /\n *<Layer name="Stopwatch [^>]*tap_action="sw_(start_stop|reset)"\/>/g;
/** The text that the edit puts around a clock tag; group 1 or 2 is the tag. */
const CHOICE =
  /(?<=")\{swsst\}&gt;0 and (?:(?! or \{)[^"])* or (\{\w+\})(?= *")|\(\{swsst\}&gt;0 and [^"]*? or (\{\w+\})\)/g;
const TIMES_MS = Array.from({ length: 40 }, (_, index) => 1 + ((index * 7_654_321) % 86_399_999));

/** The host's easing functions are outside Lua. Any function of the same arguments shows whether those are equal. */
const EASING_SUBSTITUTES = `setmetatable(_G, { __index = function(_, name)
  if name:match("^in%u") or name:match("^out%u") then return function(t, b, c, d) return b + c * (t / d) ^ 2 end end
end })`;

interface EditedFace {
  file: CorpusFile;
  before: string;
  after: string;
  script: string;
}

async function editCorpus(files: CorpusFile[]): Promise<EditedFace[]> {
  const { workspace, faces } = await installCorpus(files);
  const sources = await Promise.all(faces.map(({ face }) => readText(workspace.host, face.path)));
  await runOperation(workspace, stopwatchPlanner);
  return Promise.all(
    faces.map(async ({ file, face }, index) => ({
      file,
      before: sources[index] ?? "",
      after: await readText(workspace.host, face.path),
      script: face.parts.includes("script") ? await readText(workspace.host, getPartPath(face.id, "script")) : "",
    })),
  );
}

function listChangedValues({ before, after }: EditedFace): [original: string, converted: string][] {
  const editedLayers = parseDefinition(after.replace(TAP_ZONE_LINE, "")).layers;
  const pairs = parseDefinition(before).layers.flatMap((layer, index) =>
    [...layer.attributes].map(([name, value]): [string, string] => {
      const editedLayer = editedLayers[index];
      return [value, editedLayer ? getAttribute(editedLayer, name) : ""];
    }),
  );
  return pairs.filter(([original, converted]) => original !== converted);
}

export const CHECKS: CorpusCheck[] = [
  {
    name: "the stopwatch applies to the faces that have hands and no stopwatch",
    async run(files) {
      const faces = await editCorpus(files);
      for (const { file, before, after } of faces.filter(({ file }) => /^(yes|no)$/.test(file.labels.hands ?? ""))) {
        assert.equal(after !== before, file.labels.hands === "yes" && file.labels.stopwatch === "no", file.fileName);
      }
      return `${faces.filter(({ before, after }) => after !== before).length} edited`;
    },
  },
  {
    name: "the stopwatch changes no byte but the clock tags of hands and two added layers",
    async run(files) {
      for (const { file, before, after } of (await editCorpus(files)).filter((face) => face.after !== face.before)) {
        assert.equal(after.match(TAP_ZONE_LINE)?.length, 2, file.fileName);
        assert.equal(after.replace(TAP_ZONE_LINE, "").replace(CHOICE, "$1$2"), before, file.fileName);
      }
    },
  },
  {
    name: "real Lua gives each converted attribute its old value at 0, and the elapsed time's value after a start",
    async run(files) {
      let attributeCount = 0;
      for (const face of (await editCorpus(files)).filter(({ before, after }) => after !== before)) {
        const lua = await createRealLua();
        lua.run(`var_screen = 0\n${EASING_SUBSTITUTES}\n${face.script}`);
        for (const [original, converted] of listChangedValues(face)) {
          attributeCount++;
          const evaluate = (source: string, timeMs: number, swsst: number): unknown =>
            lua.evaluate(`pcall(function() return ${source}\nend) and (${source}\n) or "error"`, {
              ...getClockTags(timeMs),
              swsst,
            });
          for (const [index, timeMs] of TIMES_MS.entries()) {
            const message = `${face.file.fileName}: ${original} at ${timeMs} ms`;
            const expected = evaluate(original, timeMs, 0);
            const running = evaluate(converted, TIMES_MS.at(index - 1) ?? 0, timeMs);
            assert.equal(evaluate(converted, timeMs, 0), expected, message);
            assert.ok(running === expected || Math.abs(Number(running) - Number(expected)) < 1e-6, message);
          }
        }
      }
      return `${attributeCount} attributes at ${TIMES_MS.length} times`;
    },
  },
  {
    name: "undoing the stopwatch restores every byte",
    async run(files) {
      const { workspace } = await installCorpus(files);
      const treeBefore = await readTree(workspace.host);
      await undoOperation(workspace, await runOperation(workspace, stopwatchPlanner));
      assert.deepEqual(await readTree(workspace.host), treeBefore);
    },
  },
];
