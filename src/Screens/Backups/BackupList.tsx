import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppButton, type ButtonAction } from "../../Components/AppButton";
import { AppIcon } from "../../Components/AppIcon";
import { PAGE_PADDING } from "../../Components/theme";
import { SecondaryText } from "../../Components/Typography";
import type { Backup } from "../../Model/Backup/backupDirectory";
import { readExternalDetails, type ExternalWatchDetails } from "../../Model/Install/ExternalWatchFile";
import { useStoredData } from "../../State/collectionHooks";
import { BackupCard } from "./BackupCard";

function useSampleDetails(backups: Backup[]): ReadonlyMap<string, ExternalWatchDetails> | undefined {
  const files = backups.flatMap((backup) => backup.sampleFiles);
  return useStoredData(["backupSamples", files.map((file) => [file.id, file.fingerprint])], async (workspace) => {
    const detailsById = new Map<string, ExternalWatchDetails>();
    await readExternalDetails(workspace, files, (file, details) => detailsById.set(file.id, details));
    return detailsById;
  }).data;
}

interface BackupListProps {
  backups: Backup[];
  createAction: ButtonAction;
  importAction: ButtonAction;
}

export function BackupList({ backups, createAction, importAction }: BackupListProps): ReactElement {
  const detailsById = useSampleDetails(backups);
  return (
    <View style={styles.list}>
      <View style={styles.actions}>
        <AppButton isCompact {...createAction} style={styles.action} />
        <AppButton isCompact mode="outlined" {...importAction} style={styles.action} />
      </View>
      <View style={styles.hint}>
        <AppIcon name="information-outline" size={20} />
        <SecondaryText style={styles.hintText}>
          Uninstalling Watchroll deletes its folder and these backups. Use “Save a copy” to keep one elsewhere.
        </SecondaryText>
      </View>
      {backups.map((backup) => (
        <BackupCard key={backup.fileName} backup={backup} detailsById={detailsById} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8, padding: PAGE_PADDING },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  action: { flexGrow: 1 },
  hint: { flexDirection: "row", gap: 8, padding: 8 },
  hintText: { flex: 1 },
});
