import type { ReactElement } from "react";
import { AppDialog } from "../../Components/AppDialog";
import { ProgressMeter } from "../../Components/ProgressMeter";
import { SecondaryText } from "../../Components/Typography";
import { InvalidBackupError } from "../../Model/Backup/openBackup";
import { describeError } from "../../Model/errors";
import { useOverlay } from "../../State/storeHooks";

export function ImportProgressDialog({ fraction, onCancel }: { fraction: number; onCancel(): void }): ReactElement {
  return (
    <AppDialog title="Import backup" actions={[{ label: "Cancel", onPress: onCancel }]}>
      <ProgressMeter fraction={fraction} caption={`${Math.round(fraction * 100)}%`} />
    </AppDialog>
  );
}

export function ImportFailedDialog({ fileName, error }: { fileName: string; error: unknown }): ReactElement {
  const hideDialog = useOverlay((state) => state.hideDialog);
  const isInvalid = error instanceof InvalidBackupError;
  return (
    <AppDialog
      title={isInvalid ? error.message : "Can't import the backup"}
      actions={[{ label: "Close", onPress: hideDialog }]}
      onDismiss={hideDialog}
    >
      <SecondaryText variant="bodyLarge">
        {isInvalid
          ? `“${fileName}” is damaged, incomplete or not a backup that this version of Watchroll can read. Nothing was changed.`
          : describeError(error)}
      </SecondaryText>
    </AppDialog>
  );
}
