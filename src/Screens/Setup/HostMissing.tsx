import type { ReactElement } from "react";
import { PageScrollView } from "../../Components/Page";
import { StateMessage } from "../../Components/StateMessage";
import { HOST_APP_NAME, HOST_PACKAGE_NAME } from "../../Model/Format/hostLayout";
import { useAppStores } from "../../State/storeHooks";
import { useOpenUrl } from "../../State/useOpenUrl";

const STORE_PAGE_URL = `https://play.google.com/store/apps/details?id=${HOST_PACKAGE_NAME}`;

export function HostMissing(): ReactElement {
  const { connection, overlay } = useAppStores();
  const openUrl = useOpenUrl();
  const checkAgain = async (): Promise<void> => {
    await connection.getState().refresh();
    if (connection.getState().status === "hostMissing")
      overlay.getState().showToast(`${HOST_APP_NAME} isn't installed yet`);
  };
  return (
    <PageScrollView>
      <StateMessage
        icon="watch-import"
        title="Install the host app (premium) to use this app"
        description={`Watchroll manages the watch faces of ${HOST_APP_NAME}, which isn't on this phone.`}
        action={{ label: `Get ${HOST_APP_NAME}`, icon: "google-play", onPress: () => openUrl(STORE_PAGE_URL) }}
        secondaryAction={{ label: "Check again", onPress: checkAgain }}
      />
    </PageScrollView>
  );
}
