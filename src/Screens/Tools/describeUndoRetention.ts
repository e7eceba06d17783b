import { UNDO_RETENTION_DAYS } from "../../Model/Operations/history";

/** Deleted files live on as undo data, so every delete dialog says when their space comes back. */
export function describeUndoRetention({ keepsDeletedImages }: { keepsDeletedImages: boolean }): string {
  return keepsDeletedImages
    ? "You can undo this. The space is freed only when you clear undo data in History, in case a protected watch needs an image."
    : `You can undo this for ${UNDO_RETENTION_DAYS} days. The space is freed after that, or when you clear undo data in History.`;
}
