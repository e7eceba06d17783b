import type { ReactElement } from "react";
import type { HeaderAction } from "../../Components/AppHeader";
import { Page } from "../../Components/Page";
import { useConnection, useServices } from "../../State/storeHooks";
import { useOpenUrl } from "../../State/useOpenUrl";
import { HostMissing } from "./HostMissing";
import { SetupForm } from "./SetupForm";

export function SetupScreen(): ReactElement {
  const { helpUrl } = useServices();
  const openUrl = useOpenUrl();
  const isHostMissing = useConnection((state) => state.status === "hostMissing");
  const helpAction: HeaderAction = { icon: "help-circle-outline", label: "FTP help", onPress: () => openUrl(helpUrl) };
  return (
    <Page title="Setup" actions={isHostMissing ? [] : [helpAction]}>
      {isHostMissing ? <HostMissing /> : <SetupForm />}
    </Page>
  );
}
