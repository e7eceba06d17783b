import type { EditRequest } from "../Edits/applyEdit";
import type { SkipReason } from "../errors";
import type { StorageArea, Workspace } from "../Workspace";

/** One file to create, replace or delete. */
export interface FileChange {
  area: StorageArea;
  path: string;
  /** The SHA-1 that the file must have, or null if it must not exist. Otherwise the item is skipped as stale. */
  expectedHash: string | null;
  /** Null deletes the file. */
  content: Uint8Array | null;
  /** A resource that other faces may use too. If it already exists with `content`, there is nothing to do. */
  isShared?: boolean;
  /** The file time to set, where the storage can. */
  modifiedAt?: number;
  /** For a definition: the face's new position in the list. */
  installedAt?: number;
}

/** A resource that an item stops using. It is deleted after the run, if no face uses it then. */
export interface ReleasedResource {
  path: string;
  /** If given, the resource is kept unless it has this SHA-1. */
  expectedHash?: string;
}

/** How an item is shown. */
export interface ItemLabel {
  id: string;
  title: string;
  /** A picture in the cache, for an item that is not an installed face. */
  thumbnailPath?: string;
}

/** One face or file. Its changes take effect together or not at all. */
export interface PlannedItem extends ItemLabel {
  /**
   * Called when the item's turn comes, so that large content is in memory one item at a time. Changes are applied in
   * order: resources before the definition that needs them. May reject with a SkipError. `replaceNote` reports what has
   * become known since the plan.
   */
  prepareChanges(replaceNote: (note: string | undefined) => void): Promise<FileChange[]>;
  releasedResources?: ReleasedResource[];
  /** A limit of the change that the user should know. */
  note?: string;
  /** For an edit: what was applied, and the definition source before and after. */
  edit?: { requests: EditRequest[]; before: string; after: string };
  /** For an undo: the journal step that this item reverts. */
  revertedStepId?: number;
}

export interface SkippedItem extends ItemLabel {
  reason: SkipReason;
  /** For the user: "Already shows the date". */
  cause: string;
}

export interface OperationPlan {
  /** The operation's name in results, such as "addWidget". */
  action: string;
  /** Its name in History, such as "Add stopwatch hands". */
  label: string;
  items: PlannedItem[];
  skipped: SkippedItem[];
  /** Runs the items strictly one after another. */
  isSequential?: boolean;
  /** Called once after the last item. If it rejects, the completed items count as failed. */
  complete?(completedItems: PlannedItem[], run: { wasInterrupted: boolean }): Promise<void>;
}

export interface OperationResult {
  action: string;
  updated: number;
  skipped: SkippedItem[];
  /** Remarks on updated items, and on the operation as a whole where `id` is "". */
  notes: (ItemLabel & { note: string })[];
  /** Items that a lost connection or Cancel left undone. They are in `skipped` too. */
  remainingIds: string[];
  /** Whether the user cancelled the run. */
  wasCancelled?: boolean;
  /** The journal entry that `planUndo` takes, or null if no file changed. */
  operationId: number | null;
}

/** Progress and cancellation of a plan or a run. */
export interface OperationControl {
  signal?: AbortSignal;
  onProgress?(completedCount: number, totalCount: number): void;
}

/** Reads what it needs for the faces or files with `ids`, and changes nothing. */
export type Planner<Plan extends OperationPlan = OperationPlan> = (
  workspace: Workspace,
  ids: string[],
  control: OperationControl,
) => Promise<Plan>;
