import type { ReactElement } from "react";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { ButtonAction } from "../../Components/AppButton";
import { LoadingMessage, StateMessage } from "../../Components/StateMessage";
import { useRefreshControl } from "../../Components/useRefreshControl";
import { listBackups } from "../../Model/Backup/backupDirectory";
import { describeError } from "../../Model/errors";
import { useStoredData } from "../../State/collectionHooks";
import { useHasHostAccess, useOperation } from "../../State/storeHooks";
import { BackupList } from "./BackupList";
import { CREATE_BACKUP_REQUEST } from "./backupRequests";
import { BackupsGate } from "./BackupsGate";
import { useImportAction } from "./receiveBackup";

function BackupsContent(): ReactElement {
  const { data, error, refetch } = useStoredData(["backups"], ({ documents }) => listBackups(documents));
  const startOperation = useOperation((state) => state.start);
  const hasHostAccess = useHasHostAccess();
  const importAction = useImportAction();
  const createAction: ButtonAction = {
    icon: "plus",
    label: "Create backup",
    isDisabled: !hasHostAccess,
    onPress: () => startOperation(CREATE_BACKUP_REQUEST),
  };
  if (error) {
    return (
      <StateMessage
        icon="folder-alert-outline"
        title="Can't read your backups"
        description={describeError(error)}
        action={{ label: "Try again", onPress: () => void refetch() }}
      />
    );
  }
  if (!data) return <LoadingMessage text="Looking for backups…" />;
  if (data.length > 0) return <BackupList backups={data} createAction={createAction} importAction={importAction} />;
  return (
    <StateMessage
      icon="archive-outline"
      title="No backups yet"
      description={
        hasHostAccess
          ? "Keep your whole collection safe in one file, or import a backup from your old phone."
          : "Connect to the host app folder to create a backup. You can import one now."
      }
      action={createAction}
      secondaryAction={importAction}
    />
  );
}

export function BackupsTab(): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl();
  return (
    <BackupsGate>
      <ScrollView refreshControl={refreshControl} contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}>
        <BackupsContent />
      </ScrollView>
    </BackupsGate>
  );
}
