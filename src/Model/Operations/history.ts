/** The journal as the user sees it: past operations and the undo data that they hold. */
import type { Statement } from "../../Services/Database";
import { IMAGES_DIRECTORY } from "../Format/hostLayout";
import type { Workspace } from "../Workspace";
import type { OperationResult } from "./OperationPlan";

export const UNDO_ACTION = "undo";
export const UNDO_RETENTION_DAYS = 30;
const DAY_MS = 24 * 60 * 60 * 1000;

export interface HistoryEntry {
  operationId: number;
  action: string;
  label: string;
  startedAt: number;
  /** Null if the app was closed during the run. */
  result: OperationResult | null;
  /** The number of items that are in effect and can be undone. */
  undoableCount: number;
  undoneCount: number;
  /** The first few item titles. */
  sampleTitles: string[];
}

type HistoryRow = Omit<HistoryEntry, "result" | "sampleTitles"> & { resultJson: string | null; titlesJson: string };

/** Operations that changed a file, newest first. An undo shows as the state of the operation that it reverted. */
export async function readHistory({ database }: Workspace): Promise<HistoryEntry[]> {
  const rows = await database.query<HistoryRow>(
    `SELECT operations.id AS operationId, action, label, started_at AS startedAt, result_json AS resultJson,
            SUM(state = 'done') AS undoableCount, SUM(state = 'undone') AS undoneCount,
            (SELECT json_group_array(title) FROM (
               SELECT title FROM steps WHERE operation_id = operations.id AND item_id IS NOT NULL ORDER BY id LIMIT 3
            )) AS titlesJson
     FROM operations JOIN steps ON operation_id = operations.id
     WHERE action != ? AND item_id IS NOT NULL AND state IN ('done', 'undone')
     GROUP BY operations.id ORDER BY operations.id DESC`,
    [UNDO_ACTION],
  );
  return rows.map(({ resultJson, titlesJson, ...entry }) => ({
    ...entry,
    result: resultJson === null ? null : (JSON.parse(resultJson) as OperationResult),
    sampleTitles: JSON.parse(titlesJson) as string[],
  }));
}

export async function readUndoDataSize({ database }: Workspace): Promise<number> {
  const [row] = await database.query<{ sizeBytes: number }>(
    "SELECT TOTAL(LENGTH(original_content)) AS sizeBytes FROM step_files",
  );
  return row?.sizeBytes ?? 0;
}

/** Steps that recovery still needs always stay. */
function createDeleteStatements(startedBefore: number, keepsImages: boolean): Statement[] {
  return [
    {
      sql: `DELETE FROM steps WHERE state IN ('done', 'undone')
              AND operation_id IN (SELECT id FROM operations WHERE started_at < ?)
              AND NOT (? AND operation_id IN (
                SELECT operation_id FROM steps JOIN step_files ON step_id = steps.id
                WHERE area = 'host' AND new_hash IS NULL AND path GLOB ?))`,
      parameters: [startedBefore, Number(keepsImages), `${IMAGES_DIRECTORY}/*`],
    },
    { sql: "DELETE FROM step_files WHERE step_id NOT IN (SELECT id FROM steps)" },
    { sql: "DELETE FROM operations WHERE id NOT IN (SELECT operation_id FROM steps)" },
  ];
}

/** A protected face may use an image without naming it anywhere readable, so deleted images stay recoverable. */
export function keepsDeletedImages({ index }: Workspace): boolean {
  return index.getFaces().some((face) => face.protected);
}

export function expireUndoData(workspace: Workspace, now: number = Date.now()): Promise<void> {
  const startedBefore = now - UNDO_RETENTION_DAYS * DAY_MS;
  return workspace.mutex.run(() =>
    workspace.database.execute(createDeleteStatements(startedBefore, keepsDeletedImages(workspace))),
  );
}

export function clearUndoData({ mutex, database }: Workspace): Promise<void> {
  return mutex.run(async () => {
    await database.execute(createDeleteStatements(Number.MAX_SAFE_INTEGER, false));
    await database.query("PRAGMA wal_checkpoint(TRUNCATE)");
  });
}
