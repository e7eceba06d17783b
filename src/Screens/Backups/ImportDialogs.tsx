import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "react-native-paper";
import { AppDialog } from "../../Components/AppDialog";
import { SecondaryText } from "../../Components/Typography";
import { InvalidBackupError } from "../../Model/Backup/openBackup";
import { describeError } from "../../Model/errors";
import { useOverlay } from "../../State/storeHooks";

export function ImportProgressDialog({ fraction, onCancel }: { fraction: number; onCancel(): void }): ReactElement {
  return (
    <AppDialog title="Import backup" actions={[{ label: "Cancel", onPress: onCancel }]}>
      <View style={styles.track}>
        <ProgressBar progress={fraction} style={styles.track} />
      </View>
      <SecondaryText>{Math.round(fraction * 100)}%</SecondaryText>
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

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3 },
});
