import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { AccessNotice } from "../../Components/AccessNotice";
import { AppButton } from "../../Components/AppButton";
import { AppDialog } from "../../Components/AppDialog";
import { Card } from "../../Components/Card";
import { useAppTheme } from "../../Components/theme";
import { SecondaryText } from "../../Components/Typography";
import { describeError } from "../../Model/errors";
import { formatSize } from "../../Model/formatText";
import { clearUndoData, UNDO_RETENTION_DAYS } from "../../Model/Operations/history";
import { invalidateStoredData } from "../../State/queryClient";
import { useAppStores, useWorkspace } from "../../State/storeHooks";

export function UndoDataCard({ sizeBytes }: { sizeBytes: number }): ReactElement {
  const { palette } = useAppTheme();
  const { overlay, queryClient } = useAppStores();
  const workspace = useWorkspace();
  const { showDialog, hideDialog, showToast } = overlay.getState();
  const { mutate: clear } = useMutation({
    mutationFn: () => clearUndoData(workspace),
    onMutate: hideDialog,
    onError: (error) => showToast(describeError(error)),
    onSettled: () => invalidateStoredData(queryClient),
  });
  const clearDialog = (
    <AppDialog
      title="Clear undo data?"
      actions={[{ label: "Cancel", onPress: hideDialog }]}
      primaryAction={{ label: "Clear undo data", isDestructive: true, onPress: () => clear() }}
      onDismiss={hideDialog}
    >
      <SecondaryText variant="bodyLarge">
        This frees {formatSize(sizeBytes)}. Your watches stay as they are, but nothing in History can be undone any
        more, and deleted watches and images are gone for good.
      </SecondaryText>
    </AppDialog>
  );
  return (
    <View style={styles.summary}>
      <AccessNotice />
      <Card style={styles.undoData}>
        <View style={styles.fill}>
          <Text variant="headlineSmall" style={{ color: palette.primary }}>
            {formatSize(sizeBytes)}
          </Text>
          <SecondaryText>Undo data, kept for {UNDO_RETENTION_DAYS} days</SecondaryText>
        </View>
        <AppButton mode="outlined" label="Clear" onPress={() => showDialog(clearDialog)} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  summary: { gap: 8, marginBottom: 8 },
  undoData: { flexDirection: "row", alignItems: "center", gap: 12, padding: 14 },
});
