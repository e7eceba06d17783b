import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { BACKUP_EXTENSION } from "../../Model/Backup/backupDirectory";
import { detectZipKind } from "../../Model/Backup/openBackup";
import { describeError } from "../../Model/errors";
import type { ReceivedFile } from "../../Services/FileExchange";
import { getExtension } from "../../Services/paths";
import type { AppStores } from "../../State/createAppStores";
import { useAppStores, useWorkspace } from "../../State/storeHooks";
import { receiveBackup, type ReceiveContext } from "../Backups/receiveBackup";
import { receiveWatchFiles } from "./useAddFiles";

/** When a file launches the app, the first entitlement check may still be under way. */
async function checkPremium({ entitlement }: AppStores): Promise<boolean> {
  if (!entitlement.getState().premium) await entitlement.getState().refresh();
  return entitlement.getState().premium;
}

async function receiveOpenedFile(context: ReceiveContext, file: ReceivedFile): Promise<void> {
  const { stores, navigation, workspace } = context;
  const kind = await detectZipKind(workspace.cache, file.cachePath);
  // A file that is neither is refused on both paths. Its name only selects the message that fits.
  if (kind === "watch" || (kind === "unknown" && getExtension(file.name) !== BACKUP_EXTENSION)) {
    navigation.navigate("Home", { tab: "downloaded" }, { pop: true });
    return receiveWatchFiles(stores, "downloaded", [file]);
  }
  if (kind === "backup" && !(await checkPremium(stores))) {
    navigation.navigate("Purchase", { feature: "backups" });
    return workspace.cache.delete(file.cachePath);
  }
  if (kind === "backup") navigation.navigate("Home", { tab: "backups" }, { pop: true });
  return receiveBackup(context, file);
}

/** Takes in the .watch files and backups that the user opens with this app. */
export function useOpenedFiles(): void {
  const stores = useAppStores();
  const workspace = useWorkspace();
  const navigation = useNavigation();
  useEffect(() => {
    const showError = (error: unknown): void => stores.overlay.getState().showToast(describeError(error));
    return stores.services.fileExchange.subscribeToOpenedFiles((file) => {
      receiveOpenedFile({ stores, navigation, workspace }, file).catch(showError);
    }, showError);
  }, [stores, navigation, workspace]);
}
