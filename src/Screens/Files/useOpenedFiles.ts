import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { describeError } from "../../Model/errors";
import { useAppStores } from "../../State/storeHooks";
import { receiveWatchFiles } from "./useAddFiles";

/** Takes in the files that the user opens with this app. */
export function useOpenedFiles(): void {
  const stores = useAppStores();
  const navigation = useNavigation();
  useEffect(() => {
    const showError = (error: unknown): void => stores.overlay.getState().showToast(describeError(error));
    return stores.services.fileExchange.subscribeToOpenedFiles((file) => {
      navigation.navigate("Home", { tab: "downloaded" }, { pop: true });
      receiveWatchFiles(stores, "downloaded", [file]).catch(showError);
    }, showError);
  }, [stores, navigation]);
}
