import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import type { ButtonAction } from "../../Components/AppButton";
import { FloatingButton } from "../../Components/FloatingButton";
import { SelectionBar } from "../../Components/Selection/SelectionBar";
import { LoadingMessage, StateMessage } from "../../Components/StateMessage";
import { useRefreshControl } from "../../Components/useRefreshControl";
import { WatchFileGrid } from "../../Components/WatchFileGrid";
import { describeError } from "../../Model/errors";
import { listDirectoryFiles, type DirectoryFile, type DirectorySource } from "../../Model/Install/watchDirectories";
import { useStoredData } from "../../State/collectionHooks";
import { getSelectedIds } from "../../State/selectionStore";
import { useAppStores, useHasHostAccess } from "../../State/storeHooks";
import { useDescribedFiles, type GridFile } from "../../State/useDescribedFiles";
import { createFileDeleteRequest, createInstallRequest } from "./fileRequests";
import { OpenInHostDialog } from "./OpenInHostDialog";
import { useAddFiles } from "./useAddFiles";

const EMPTY_DESCRIPTIONS: Record<DirectorySource, string> = {
  sd: "Add the watch files you have collected, then install many at once. Exported watches land here too.",
  downloaded: "Faces you download from Popular land here. You can also add files from your phone.",
};

function DirectoryActions({ files }: { files: GridFile<DirectoryFile>[] }): ReactElement {
  const { selection, operation, overlay } = useAppStores();
  const ids = getSelectedIds({ orderById: useStore(selection, (state) => state.orderById) });
  const isDisabled = !useHasHostAccess() || ids.length === 0;
  const { start } = operation.getState();
  const onlyFile = ids.length === 1 ? files.find((file) => file.id === ids[0]) : undefined;
  const installAction: ButtonAction = onlyFile?.details?.protected
    ? {
        icon: "open-in-new",
        label: "Install in host app",
        onPress: () => overlay.getState().showDialog(<OpenInHostDialog file={onlyFile} />),
      }
    : {
        icon: "download",
        label: `Install ${ids.length}`,
        isDisabled,
        onPress: () => start(createInstallRequest(files, ids)),
      };
  const deleteFiles = (): void => start(createFileDeleteRequest(files, ids));
  return (
    <SelectionBar
      actions={[{ icon: "trash-can-outline", label: "Delete", isDisabled, onPress: deleteFiles }]}
      primaryAction={installAction}
    />
  );
}

function DirectoryGrid({
  source,
  directoryFiles,
}: {
  source: DirectorySource;
  directoryFiles: DirectoryFile[];
}): ReactElement {
  const { selection } = useAppStores();
  const isSelecting = useStore(selection, (state) => state.isActive);
  const files = useDescribedFiles(directoryFiles);
  const addFilesAction = useAddFiles(source);
  return (
    <View style={styles.fill}>
      <WatchFileGrid files={files} selection={selection} />
      {isSelecting ? <DirectoryActions files={files} /> : <FloatingButton {...addFilesAction} />}
    </View>
  );
}

/** SD Watches or Downloaded. */
export function DirectoryTab({ source }: { source: DirectorySource }): ReactElement {
  const hasHostAccess = useHasHostAccess();
  const { data, error, refetch } = useStoredData(["directory", source, hasHostAccess], (workspace) =>
    listDirectoryFiles(workspace, source, hasHostAccess),
  );
  const addFilesAction = useAddFiles(source);
  const refreshControl = useRefreshControl();
  if (!error && !data) return <LoadingMessage text="Looking for .watch files…" />;
  if (!error && data.length > 0) return <DirectoryGrid source={source} directoryFiles={data} />;
  return (
    <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.fillScroll}>
      {error ? (
        <StateMessage
          icon="folder-alert-outline"
          title="Can't read this folder"
          description={describeError(error)}
          action={{ label: "Try again", onPress: () => void refetch() }}
        />
      ) : (
        <StateMessage
          icon={source === "sd" ? "micro-sd" : "download-outline"}
          title="No .watch files here"
          description={EMPTY_DESCRIPTIONS[source]}
          action={addFilesAction}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fillScroll: { flexGrow: 1 },
});
