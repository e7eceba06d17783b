import type { ReactElement } from "react";
import { AppDialog } from "../../Components/AppDialog";
import { SecondaryText } from "../../Components/Typography";
import { describeError } from "../../Model/errors";
import { HOST_APP_NAME, HOST_PACKAGE_NAME } from "../../Model/Format/hostLayout";
import { getFileDisplayName, type DescribedFile } from "../../Model/Install/planFileOperations";
import { getFileName } from "../../Services/paths";
import { useAppStores } from "../../State/storeHooks";

/** A protected archive cannot be unpacked here, so the host app's own importer installs it. */
export function OpenInHostDialog({ file }: { file: DescribedFile }): ReactElement {
  const { services, overlay, selection } = useAppStores();
  const { hideDialog, showToast } = overlay.getState();
  const openFile = async (): Promise<void> => {
    // The file may be behind FTP, where the host app cannot open it, so it gets a local copy.
    const cachePath = `import/${getFileName(file.path)}`;
    await services.cache.write(cachePath, await file.readContent());
    await services.hostAccess.openFileInApp(services.cache.getUri(cachePath), HOST_PACKAGE_NAME);
    selection.getState().exit();
  };
  const handleOpen = (): void => {
    hideDialog();
    openFile().catch((error: unknown) => showToast(describeError(error)));
  };
  return (
    <AppDialog
      title={`Install “${getFileDisplayName(file)}” in ${HOST_APP_NAME}?`}
      actions={[{ label: "Cancel", onPress: hideDialog }]}
      primaryAction={{ label: "Open", icon: "open-in-new", onPress: handleOpen }}
      onDismiss={hideDialog}
    >
      <SecondaryText variant="bodyLarge">
        This watch is protected, so only the host app can install it. It shows in My Watches when you come back.
      </SecondaryText>
    </AppDialog>
  );
}
