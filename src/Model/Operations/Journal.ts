import type { Database, Statement } from "../../Services/Database";
import { groupItems } from "../collections";
import type { EditRequest } from "../Edits/applyEdit";
import type { StorageArea } from "../Workspace";
import type { OperationPlan, OperationResult } from "./OperationPlan";

/**
 * pending: its files may be in any state. rolledBack: its own files are restored, and the shared resources that it
 * created await deletion. done: it took effect. undone: an undo reverted it.
 */
export type StepState = "pending" | "rolledBack" | "done" | "undone";

export interface StepFile {
  area: StorageArea;
  path: string;
  isShared: boolean;
  /** Null if the step created the file. */
  originalHash: string | null;
  /** Null if the step deleted the file. */
  newHash: string | null;
  /** For a definition: its times in the index before the step. */
  originalModifiedAt: number | null;
  originalInstalledAt: number | null;
}

/** The changes of one planned item. */
export interface Step {
  id: number;
  operationId: number;
  /** Null for the deletion of a released resource, which belongs to no single item. */
  itemId: string | null;
  title: string;
  files: StepFile[];
}

export interface NewStep extends Omit<Step, "id" | "files"> {
  edits: EditRequest[] | null;
  files: (StepFile & { originalContent: Uint8Array | null })[];
}

interface StepFilter {
  state: StepState;
  operationId?: number;
}

type StepFileRow = Omit<Step, "files"> & Omit<StepFile, "isShared"> & { isShared: number };

function createStateStatement(stepId: number, state: StepState): Statement {
  return { sql: "UPDATE steps SET state = ? WHERE id = ?", parameters: [state, stepId] };
}

/** The write-ahead record of every change. The originals that it holds are also the undo data. */
export class Journal {
  private constructor(
    private readonly database: Database,
    private lastOperationId: number,
    private lastStepId: number,
  ) {}

  static async load(database: Database): Promise<Journal> {
    const [row] = await database.query<{ operationId: number | null; stepId: number | null }>(
      "SELECT (SELECT MAX(id) FROM operations) AS operationId, (SELECT MAX(id) FROM steps) AS stepId",
    );
    return new Journal(database, row?.operationId ?? 0, row?.stepId ?? 0);
  }

  async beginOperation({ action, label }: OperationPlan): Promise<number> {
    const id = ++this.lastOperationId;
    await this.database.execute([
      {
        sql: "INSERT INTO operations (id, action, label, started_at) VALUES (?, ?, ?, ?)",
        parameters: [id, action, label, Date.now()],
      },
    ]);
    return id;
  }

  async finishOperation(operationId: number, result: OperationResult): Promise<void> {
    await this.database.execute([
      { sql: "UPDATE operations SET result_json = ? WHERE id = ?", parameters: [JSON.stringify(result), operationId] },
    ]);
  }

  /** Stores the step and its originals in one transaction, before any file changes. */
  async beginStep({ operationId, itemId, title, edits, files }: NewStep): Promise<number> {
    const id = ++this.lastStepId;
    await this.database.execute([
      {
        sql: "INSERT INTO steps (id, operation_id, item_id, title, state, edits_json) VALUES (?, ?, ?, ?, 'pending', ?)",
        parameters: [id, operationId, itemId, title, edits && JSON.stringify(edits)],
      },
      ...files.map((file, position) => ({
        sql: `INSERT INTO step_files (step_id, position, area, path, is_shared, original_hash, new_hash,
                original_modified_at, original_installed_at, original_content) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
        parameters: [
          id,
          position,
          file.area,
          file.path,
          Number(file.isShared),
          file.originalHash,
          file.newHash,
          file.originalModifiedAt,
          file.originalInstalledAt,
          file.originalContent,
        ],
      })),
    ]);
    return id;
  }

  async completeStep(stepId: number, revertedStepId: number | undefined, indexUpdates: Statement[]): Promise<void> {
    const reverted = revertedStepId === undefined ? [] : [createStateStatement(revertedStepId, "undone")];
    await this.database.execute([createStateStatement(stepId, "done"), ...reverted, ...indexUpdates]);
  }

  async setStepState(stepId: number, state: StepState): Promise<void> {
    await this.database.execute([createStateStatement(stepId, state)]);
  }

  async deleteStep(stepId: number): Promise<void> {
    await this.database.execute([
      { sql: "DELETE FROM step_files WHERE step_id = ?", parameters: [stepId] },
      { sql: "DELETE FROM steps WHERE id = ?", parameters: [stepId] },
    ]);
  }

  /** Oldest first. */
  async getSteps({ state, operationId }: StepFilter): Promise<Step[]> {
    const rows = await this.database.query<StepFileRow>(
      `SELECT steps.id, operation_id AS operationId, item_id AS itemId, title, area, path, is_shared AS isShared,
              original_hash AS originalHash, new_hash AS newHash,
              original_modified_at AS originalModifiedAt, original_installed_at AS originalInstalledAt
       FROM steps JOIN step_files ON step_id = steps.id
       WHERE state = ? AND operation_id = COALESCE(?, operation_id)
       ORDER BY steps.id, position`,
      [state, operationId ?? null],
    );
    return [...groupItems(rows, (row) => row.id).values()].map((stepRows) => {
      const { id, operationId: stepOperationId, itemId, title } = stepRows[0] as StepFileRow;
      const files = stepRows.map((row) => ({ ...row, isShared: row.isShared === 1 }));
      return { id, operationId: stepOperationId, itemId, title, files };
    });
  }

  /** The content of `path` before the step, or null if the step created the file. */
  async readOriginal(stepId: number, path: string): Promise<Uint8Array | null> {
    const [row] = await this.database.query<{ hash: string | null; content: Uint8Array | null }>(
      "SELECT original_hash AS hash, original_content AS content FROM step_files WHERE step_id = ? AND path = ?",
      [stepId, path],
    );
    if (!row) throw new Error(`Journal step ${stepId} has no file with path "${path}"`);
    // Some SQLite bindings return an empty BLOB as null.
    return row.hash === null ? null : (row.content ?? new Uint8Array());
  }

  /** Host files that steps after `stepId` deleted, oldest deletion first. */
  getDeletionsAfter(stepId: number): Promise<{ stepId: number; path: string }[]> {
    return this.database.query(
      `SELECT step_id AS stepId, path FROM step_files JOIN steps ON step_id = steps.id
       WHERE step_id > ? AND state IN ('done', 'undone') AND area = 'host' AND new_hash IS NULL ORDER BY step_id`,
      [stepId],
    );
  }

  /** Every host path that an undo may write to. */
  async getHostPaths(): Promise<string[]> {
    const rows = await this.database.query<{ path: string }>(
      "SELECT DISTINCT path FROM step_files WHERE area = 'host'",
    );
    return rows.map((row) => row.path);
  }
}
