import { useMutation } from "@tanstack/react-query";
import type { ButtonAction } from "../../Components/AppButton";
import { describeError } from "../../Model/errors";
import { formatCount } from "../../Model/formatText";
import { addReceivedFiles } from "../../Model/Install/addWatchFile";
import type { DirectorySource } from "../../Model/Install/watchDirectories";
import type { ReceivedFile } from "../../Services/FileExchange";
import type { AppStores } from "../../State/createAppStores";
import { invalidateStoredData } from "../../State/queryClient";
import { useAppStores } from "../../State/storeHooks";

/** Saves `files` into SD Watches or Downloaded, and reports each refused one with its cause. */
export async function receiveWatchFiles(
  stores: AppStores,
  source: DirectorySource,
  files: ReceivedFile[],
): Promise<void> {
  const skipped = await addReceivedFiles(stores.services, source, files);
  await invalidateStoredData(stores.queryClient);
  const updated = files.length - skipped.length;
  if (skipped.length === 0) return stores.overlay.getState().showToast(`${formatCount(updated, "file")} added`);
  const result = { action: "addFiles", updated, skipped, notes: [], remainingIds: [], operationId: null };
  stores.operation.getState().showDetails(result, []);
}

export function useAddFiles(source: DirectorySource): ButtonAction & { icon: "plus" } {
  const stores = useAppStores();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const files = await stores.services.fileExchange.pickFiles({ allowsMultiple: true });
      if (files.length > 0) await receiveWatchFiles(stores, source, files);
    },
    onError: (error) => stores.overlay.getState().showToast(describeError(error)),
  });
  return { icon: "plus", label: "Add files", isLoading: isPending, onPress: () => !isPending && mutate() };
}
