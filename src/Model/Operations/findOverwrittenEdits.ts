import { getFileName } from "../../Services/paths";
import { groupItems } from "../collections";
import type { EditRequest } from "../Edits/applyEdit";
import { WATCHES_DIRECTORY } from "../Format/hostLayout";
import type { Workspace } from "../Workspace";

interface DefinitionChangeRow {
  path: string;
  state: string;
  originalHash: string | null;
  newHash: string | null;
  editsJson: string | null;
}

/**
 * Finds the faces that are back at their content from before an edit, without this app having put them there. Resolves
 * to the lost edits, oldest first, by face id.
 */
export async function findOverwrittenEdits({ database, index }: Workspace): Promise<Map<string, EditRequest[]>> {
  const rows = await database.query<DefinitionChangeRow>(
    `SELECT path, state, original_hash AS originalHash, new_hash AS newHash, edits_json AS editsJson
     FROM step_files JOIN steps ON step_id = steps.id
     WHERE state IN ('done', 'undone') AND area = 'host' AND path GLOB ? AND original_hash IS NOT new_hash
     ORDER BY step_id`,
    [`${WATCHES_DIRECTORY}/*`],
  );
  const editsById = new Map<string, EditRequest[]>();
  for (const [path, changes] of groupItems(rows, (row) => row.path)) {
    const id = getFileName(path);
    const entry = index.getEntry(id);
    const currentHash = entry?.face?.definitionHash;
    if (!entry?.fingerprint || currentHash === changes.at(-1)?.newHash) continue;
    const edits = changes.filter((change) => change.state === "done" && change.editsJson !== null);
    const firstLostIndex = edits.findLastIndex((change) => change.originalHash === currentHash);
    if (firstLostIndex < 0) continue;
    const lostEdits = edits
      .slice(firstLostIndex)
      .flatMap((edit) => JSON.parse(String(edit.editsJson)) as EditRequest[]);
    editsById.set(id, lostEdits);
  }
  return editsById;
}
