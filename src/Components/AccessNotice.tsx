import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import { isRestrictedSystem } from "../Model/Access/accessSettings";
import { useConnection, useHasHostAccess, useServices } from "../State/storeHooks";
import { useOpenUrl } from "../State/useOpenUrl";
import { Notice } from "./Notice";

/** An older phone that has lost its permission or its folder needs no FTP server. */
function useIsFtpRequired(): boolean {
  const usesFtp = useConnection((state) => state.settings?.mode === "ftp");
  const { androidApiLevel } = useServices().hostAccess;
  return usesFtp || isRestrictedSystem(androidApiLevel);
}

/** Shown under the tabs while the host directory is out of reach. It opens Setup. */
export function AccessBanner(): ReactElement | null {
  const navigation = useNavigation();
  const text = useIsFtpRequired() ? "FTP required – not connected" : "Host app folder not reachable";
  if (useHasHostAccess()) return null;
  const action = { label: "Set up", onPress: () => navigation.navigate("Setup") };
  return (
    <Pressable accessible={false} onPress={action.onPress} style={({ pressed }) => pressed && styles.pressed}>
      <Notice icon="lan-disconnect" text={text} action={action} />
    </Pressable>
  );
}

/** Shown beside tools that are disabled while the host directory is out of reach. It links to the help page. */
export function AccessNotice(): ReactElement | null {
  const { helpUrl } = useServices();
  const openUrl = useOpenUrl();
  const text = useIsFtpRequired() ? "FTP required" : "Folder access required";
  if (useHasHostAccess()) return null;
  return <Notice icon="lan-disconnect" text={text} action={{ label: "Help", onPress: () => openUrl(helpUrl) }} />;
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
