import type { ReactElement } from "react";
import { AppDialog } from "../../Components/AppDialog";
import { SecondaryText } from "../../Components/Typography";
import { getBackupPath, type Backup } from "../../Model/Backup/backupDirectory";
import { describeError } from "../../Model/errors";
import { formatSize } from "../../Model/formatText";
import { invalidateStoredData } from "../../State/queryClient";
import { useAppStores } from "../../State/storeHooks";

/** A backup is too large to keep as undo data, so it is deleted outside the operation path. */
export function DeleteBackupDialog({ backup }: { backup: Backup }): ReactElement {
  const { services, overlay, queryClient } = useAppStores();
  const { hideDialog, showToast } = overlay.getState();
  const deleteBackup = (): void => {
    hideDialog();
    services.documents.delete(getBackupPath(backup.fileName)).then(
      () => {
        showToast("Backup deleted");
        void invalidateStoredData(queryClient);
      },
      (error: unknown) => showToast(describeError(error)),
    );
  };
  return (
    <AppDialog
      title="Delete this backup?"
      actions={[{ label: "Cancel", onPress: hideDialog }]}
      primaryAction={{ label: "Delete", isDestructive: true, onPress: deleteBackup }}
      onDismiss={hideDialog}
    >
      <SecondaryText variant="bodyLarge">
        Deleting {backup.fileName} frees {formatSize(backup.sizeBytes)}. Your installed watches stay. This cannot be
        undone.
      </SecondaryText>
    </AppDialog>
  );
}
