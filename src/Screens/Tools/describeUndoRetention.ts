import { UNDO_RETENTION_DAYS } from "../../Model/Operations/history";

/** Deleted files live on as undo data, so every delete dialog says when their space comes back. */
export function describeUndoRetention({ keepsDeletedImages }: { keepsDeletedImages: boolean }): string {
  return keepsDeletedImages
    ? "A protected watch may use an image without naming it, so you can undo this until you clear undo data in History. That frees the space."
    : `You can undo this for ${UNDO_RETENTION_DAYS} days. The space is freed after that, or when you clear undo data in History.`;
}
