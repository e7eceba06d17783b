import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { AccessBanner } from "../../Components/AccessNotice";
import { FloatingButton } from "../../Components/FloatingButton";
import { Notice } from "../../Components/Notice";
import { SelectionBar } from "../../Components/Selection/SelectionBar";
import { PAGE_PADDING } from "../../Components/theme";
import { SecondaryText, SectionTitle } from "../../Components/Typography";
import { WatchFileGrid } from "../../Components/WatchFileGrid";
import type { BackupWatchFile, OpenedBackup } from "../../Model/Backup/openBackup";
import { formatDayAndTime, formatSize, formatWatchCount } from "../../Model/formatText";
import { getSelectedIds, type SelectionStore } from "../../State/selectionStore";
import { useHasHostAccess, useOperation, useServices } from "../../State/storeHooks";
import { useDescribedFiles, type GridFile } from "../../State/useDescribedFiles";
import { createBackupInstallRequest } from "./backupRequests";

/** Until its archive has been read, a watch shows the title from the manifest. */
function applyManifestTitle(file: GridFile<BackupWatchFile>): GridFile {
  const placeholder = { protected: false, isSquare: false, thumbnailPath: null, invalidCause: null };
  return { ...file, details: { ...placeholder, ...file.details, title: file.title } };
}

function InstallControls({ files, selection }: { files: GridFile[]; selection: SelectionStore }): ReactElement | null {
  const { isActive, orderById, exit } = useStore(selection);
  const startOperation = useOperation((state) => state.start);
  const hasHostAccess = useHasHostAccess();
  const install = (ids: string[]): void =>
    startOperation({ ...createBackupInstallRequest(files, ids), onFinished: exit });
  if (!isActive) {
    const installAll = (): void => install(files.map((file) => file.id));
    return hasHostAccess ? <FloatingButton icon="download" label="Install all" onPress={installAll} /> : null;
  }
  const installableCount = files.filter((file) => orderById.has(file.id) && !file.details?.protected).length;
  return (
    <>
      {installableCount < orderById.size && (
        <View style={styles.notice}>
          <Notice icon="lock" text="A backup can't install protected watches" />
        </View>
      )}
      <SelectionBar
        actions={[]}
        primaryAction={{
          icon: "download",
          label: installableCount > 0 ? `Install ${installableCount}` : "Install",
          isDisabled: !hasHostAccess || installableCount === 0,
          onPress: () => install(getSelectedIds({ orderById })),
        }}
      />
    </>
  );
}

export function BackupGrid({ backup, selection }: { backup: OpenedBackup; selection: SelectionStore }): ReactElement {
  const { uses24HourClock } = useServices();
  const files = useDescribedFiles(backup.files).map(applyManifestTitle);
  return (
    <View style={styles.fill}>
      <View style={styles.summary}>
        <AccessBanner />
        <View accessible style={styles.facts}>
          <SectionTitle>{formatDayAndTime(backup.createdAt, uses24HourClock())}</SectionTitle>
          <SecondaryText>{`${formatWatchCount(files.length)} · ${formatSize(backup.sizeBytes)}`}</SecondaryText>
        </View>
      </View>
      <WatchFileGrid files={files} selection={selection} />
      <InstallControls files={files} selection={selection} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  summary: { gap: 12, paddingHorizontal: PAGE_PADDING, paddingTop: PAGE_PADDING, paddingBottom: 4 },
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: 12,
    paddingHorizontal: 4,
  },
  notice: { padding: PAGE_PADDING },
});
