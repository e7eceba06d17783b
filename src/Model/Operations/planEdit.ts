import { readWatchSource } from "../Collection/readInstalledWatch";
import type { WatchFace } from "../Collection/WatchFace";
import { applyEdit, getEditLabel, isAllowedOnProtected, type EditRequest } from "../Edits/applyEdit";
import { SkipError } from "../errors";
import { assertDefinitionSize, parseDefinition } from "../Format/definition";
import { isProtectedDefinition } from "../Format/protection";
import { encodeText } from "../Format/text";
import type { Workspace } from "../Workspace";
import { findOverwrittenEdits } from "./findOverwrittenEdits";
import type { Planner } from "./OperationPlan";
import { assertNotProtected, assertReadable, planFaces, type ItemPlan } from "./planOperation";

/** Applies `requests` in order. The face is skipped, with the first cause, if none of them changes it. */
async function planFaceEdits(workspace: Workspace, face: WatchFace, requests: EditRequest[]): Promise<ItemPlan> {
  const requiresUnprotected = !requests.every(isAllowedOnProtected);
  if (requiresUnprotected) assertNotProtected(face);
  assertReadable(face);
  const original = await readWatchSource(workspace, face);
  if (requiresUnprotected) assertNotProtected({ protected: isProtectedDefinition(original.definition) });

  let { definition } = original;
  let note: string | undefined;
  let skip: SkipError | undefined;
  for (const request of requests) {
    const outcome = applyEdit({ definition, script: original.script }, request);
    if (outcome.status === "skipped") {
      skip ??= new SkipError(outcome.reason, outcome.cause);
    } else {
      // Parsing the result proves it well-formed before anything is written.
      definition = parseDefinition(outcome.source);
      note ??= outcome.note;
    }
  }
  const before = original.definition.source;
  const after = definition.source;
  if (after === before) throw skip ?? new SkipError("notApplicable", "Nothing to change");

  const expectedHash = await workspace.computeSha1(original.content);
  return {
    note,
    edit: { requests, before, after },
    async prepareChanges() {
      const content = encodeText(after);
      assertDefinitionSize(content.length);
      return [{ area: "host", path: face.path, expectedHash, content }];
    },
  };
}

export function createEditPlanner(request: EditRequest): Planner {
  return async (workspace, ids, control) => ({
    action: request.name,
    label: getEditLabel(request),
    ...(await planFaces(workspace, ids, control, (face) => planFaceEdits(workspace, face, [request]))),
  });
}

/** Applies again the edits that the host app overwrote. */
export const planReapply: Planner = async (workspace, ids, control) => {
  const editsById = await findOverwrittenEdits(workspace);
  const plans = await planFaces(workspace, ids, control, (face) =>
    planFaceEdits(workspace, face, editsById.get(face.id) ?? []),
  );
  return { action: "reapply", label: "Apply edits again", ...plans };
};
