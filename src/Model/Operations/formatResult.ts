import type { SkipReason } from "../errors";
import type { OperationResult } from "./OperationPlan";

const REASON_LABELS: Record<SkipReason, string> = {
  protected: "protected",
  hasSimilar: "similar widget",
  notApplicable: "not applicable",
  failed: "failed",
};

/** What happened to the completed items, by action. Any other action has "updated" them. */
const PAST_PARTICIPLES: Record<string, string> = {
  addFiles: "added",
  install: "installed",
  installBackup: "installed",
  createPhotoWatch: "installed",
  delete: "deleted",
  deleteFiles: "deleted",
  deleteDuplicates: "deleted",
  deleteUnusedImages: "deleted",
  moveToTop: "moved",
  copyNames: "copied",
  share: "shared",
  export: "exported",
  createBackup: "backed up",
  undo: "undone",
};

/** "2 updated, 1 skipped (protected)" when all skips share a reason; otherwise "5 updated, 2 skipped". */
export function formatResult({ action, updated, skipped, wasCancelled }: OperationResult): string {
  const summary = `${updated} ${PAST_PARTICIPLES[action] ?? "updated"}`;
  const reason = skipped[0]?.reason;
  if (!reason) return summary;
  if (wasCancelled) return `Cancelled: ${summary}, ${skipped.length} skipped`;
  const suffix = skipped.every((item) => item.reason === reason) ? ` (${REASON_LABELS[reason]})` : "";
  return `${summary}, ${skipped.length} skipped${suffix}`;
}
