import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useHasHostAccess, useServices } from "../State/storeHooks";
import { Notice } from "./Notice";

/** Shown under the tabs while the host directory is out of reach. It opens Setup. */
export function AccessBanner(): ReactElement | null {
  const navigation = useNavigation();
  if (useHasHostAccess()) return null;
  const action = { label: "Set up", onPress: () => navigation.navigate("Setup") };
  return <Notice icon="lan-disconnect" text="FTP required – not connected" action={action} />;
}

/** Shown beside tools that are disabled while the host directory is out of reach. It links to the help page. */
export function AccessNotice(): ReactElement | null {
  const { openUrl, helpUrl } = useServices();
  if (useHasHostAccess()) return null;
  return (
    <Notice icon="lan-disconnect" text="FTP required" action={{ label: "Help", onPress: () => openUrl(helpUrl) }} />
  );
}
