import { useNavigation } from "@react-navigation/native";
import { useEffect, useState, type ReactElement } from "react";
import { useStore } from "zustand";
import { Page } from "../../Components/Page";
import { SelectionHeader } from "../../Components/Selection/SelectionHeader";
import { LoadingMessage, StateMessage } from "../../Components/StateMessage";
import { getBackupPath } from "../../Model/Backup/backupDirectory";
import { openBackup } from "../../Model/Backup/openBackup";
import { describeError } from "../../Model/errors";
import { useStoredData } from "../../State/collectionHooks";
import { createSelectionStore, type SelectionStore } from "../../State/selectionStore";
import { useOverlay } from "../../State/storeHooks";
import type { ScreenProps } from "../routes";
import { BackupGrid } from "./BackupGrid";
import { BackupsGate } from "./BackupsGate";

function BackupContent({ fileName, selection }: { fileName: string; selection: SelectionStore }): ReactElement {
  const navigation = useNavigation();
  const { data, error, refetch } = useStoredData(["backup", fileName], ({ documents }) =>
    openBackup(documents, getBackupPath(fileName)),
  );
  if (error) {
    return (
      <StateMessage
        icon="file-alert-outline"
        title="Can't open this backup"
        description={describeError(error)}
        action={{ label: "Try again", onPress: () => void refetch() }}
        secondaryAction={{ label: "Back to Backups", onPress: () => navigation.goBack() }}
      />
    );
  }
  return data ? <BackupGrid backup={data} selection={selection} /> : <LoadingMessage text="Opening the backup…" />;
}

export function BackupBrowserScreen({ route }: ScreenProps<"BackupBrowser">): ReactElement {
  const [selection] = useState(createSelectionStore);
  const isSelecting = useStore(selection, (state) => state.isActive);
  const hideToast = useOverlay((state) => state.hideToast);
  // A toast moves up only for the home screen's selection. Here it would cover the Install button.
  useEffect(() => {
    if (isSelecting) hideToast();
  }, [isSelecting, hideToast]);
  return (
    <Page title="Backup" header={isSelecting ? <SelectionHeader selection={selection} /> : undefined}>
      <BackupsGate>
        <BackupContent fileName={route.params.fileName} selection={selection} />
      </BackupsGate>
    </Page>
  );
}
