import { getPathKey, getStem } from "../../Services/paths";
import { listFiles } from "../../Services/storageQueries";
import { readWatchSource } from "../Collection/readInstalledWatch";
import type { WatchFace } from "../Collection/WatchFace";
import { getEditRow, type EditRequest } from "../Edits/applyEdit";
import { WIDGET_FONT_NAME } from "../Edits/Widgets/widgetLayers";
import { SkipError } from "../errors";
import { assertDefinitionSize, parseDefinition } from "../Format/definition";
import { FONTS_DIRECTORY } from "../Format/hostLayout";
import { isProtectedDefinition } from "../Format/protection";
import { encodeText } from "../Format/text";
import type { Workspace } from "../Workspace";
import { findOverwrittenEdits } from "./findOverwrittenEdits";
import type { FileChange, Planner } from "./OperationPlan";
import { assertNotProtected, assertReadable, planFaces, type ItemPlan } from "./planOperation";

/** The change that installs the widgets' font, if `requests` use it and the host directory has none of that name. */
async function planFontChanges(workspace: Workspace, requests: EditRequest[]): Promise<FileChange[]> {
  if (!requests.some((request) => getEditRow(request).usesWidgetFont)) return [];
  const fontFiles = await listFiles(workspace.host, FONTS_DIRECTORY);
  if (fontFiles.some(({ name }) => getPathKey(getStem(name)) === getPathKey(WIDGET_FONT_NAME))) return [];
  const path = `${FONTS_DIRECTORY}/${WIDGET_FONT_NAME}.ttf`;
  return [{ area: "host", path, expectedHash: null, content: await workspace.readWidgetFont(), isShared: true }];
}

/** Applies `requests` in order. The face is skipped, with the first cause, if none of them changes it. */
async function planFaceEdits(
  workspace: Workspace,
  face: WatchFace,
  requests: EditRequest[],
  fontChanges: FileChange[],
): Promise<ItemPlan> {
  const edits = requests.map(getEditRow);
  const requiresUnprotected = !edits.every((edit) => edit.isAllowedOnProtected);
  if (requiresUnprotected) assertNotProtected(face);
  assertReadable(face);
  const original = await readWatchSource(workspace, face);
  if (requiresUnprotected) assertNotProtected({ protected: isProtectedDefinition(original.definition) });

  let { definition } = original;
  let note: string | undefined;
  let skip: SkipError | undefined;
  for (const edit of edits) {
    const outcome = edit.apply({ definition, script: original.script });
    if (outcome.status === "skipped") {
      skip ??= new SkipError(outcome.reason, outcome.cause);
    } else {
      // Parsing the result proves it well-formed before anything is written.
      definition = parseDefinition(outcome.source, definition);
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
      const resourceChanges = edits.some((edit) => edit.usesWidgetFont) ? fontChanges : [];
      return [...resourceChanges, { area: "host", path: face.path, expectedHash, content }];
    },
  };
}

export function createEditPlanner(request: EditRequest): Planner {
  return async (workspace, ids, control) => {
    const fontChanges = await planFontChanges(workspace, [request]);
    const plans = await planFaces(workspace, ids, control, (face) =>
      planFaceEdits(workspace, face, [request], fontChanges),
    );
    return { action: request.name, label: getEditRow(request).label, ...plans };
  };
}

/** Applies again the edits that the host app overwrote. */
export const planReapply: Planner = async (workspace, ids, control) => {
  const editsById = await findOverwrittenEdits(workspace);
  const fontChanges = await planFontChanges(workspace, [...editsById.values()].flat());
  const plans = await planFaces(workspace, ids, control, (face) =>
    planFaceEdits(workspace, face, editsById.get(face.id) ?? [], fontChanges),
  );
  return { action: "reapply", label: "Apply edits again", ...plans };
};
