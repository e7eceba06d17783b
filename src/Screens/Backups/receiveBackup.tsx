import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { ButtonAction } from "../../Components/AppButton";
import { importBackup } from "../../Model/Backup/importBackup";
import { describeError } from "../../Model/errors";
import { formatWatchCount } from "../../Model/formatText";
import type { Workspace } from "../../Model/Workspace";
import type { ReceivedFile } from "../../Services/FileExchange";
import { invalidateStoredData } from "../../State/queryClient";
import { useAppStores, useWorkspace } from "../../State/storeHooks";
import type { ToolContext } from "../Tools/Tool";
import { ImportFailedDialog, ImportProgressDialog } from "./ImportDialogs";

export type ReceiveContext = Pick<ToolContext, "stores" | "navigation"> & { workspace: Workspace };

/** Imports a file from the picker or from "Open with", and shows the progress and the outcome. */
export async function receiveBackup(
  { stores, navigation, workspace }: ReceiveContext,
  file: ReceivedFile,
): Promise<void> {
  const { showDialog, hideDialog, showToast } = stores.overlay.getState();
  const abortController = new AbortController();
  const onProgress = (completedCount: number, totalCount: number): void => {
    // A file of one chunk shows no dialog, which would only flash.
    if (completedCount === totalCount) return;
    showDialog(
      <ImportProgressDialog fraction={completedCount / totalCount} onCancel={() => abortController.abort()} />,
    );
  };
  await stores.services.setKeepAwake(true);
  try {
    const control = { signal: abortController.signal, onProgress };
    const { fileName, watchCount, wasPresent } = await importBackup(workspace, file.cachePath, control);
    hideDialog();
    showToast(wasPresent ? "You already have this backup" : `Backup of ${formatWatchCount(watchCount)} imported`, [
      { label: "Browse", onPress: () => navigation.navigate("BackupBrowser", { fileName }) },
    ]);
  } catch (error) {
    if (abortController.signal.aborted) hideDialog();
    else showDialog(<ImportFailedDialog fileName={file.name} error={error} />);
  }
  await stores.services.setKeepAwake(false);
  await invalidateStoredData(stores.queryClient);
}

export function useImportAction(): ButtonAction {
  const stores = useAppStores();
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const [file] = await stores.services.fileExchange.pickFiles({ allowsMultiple: false });
      if (file) await receiveBackup({ stores, navigation, workspace }, file);
    },
    onError: (error) => stores.overlay.getState().showToast(describeError(error)),
  });
  return { icon: "tray-arrow-down", label: "Import file", isLoading: isPending, onPress: () => !isPending && mutate() };
}
