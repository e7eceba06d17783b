import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Card } from "../../Components/Card";
import { IconCircle } from "../../Components/IconCircle";
import { SecondaryText } from "../../Components/Typography";
import { describeAccess } from "../../Model/Access/describeAccess";
import { HOST_APP_NAME } from "../../Model/Format/hostLayout";
import { formatDayAndTime } from "../../Model/formatText";
import { useConnection, useServices } from "../../State/storeHooks";

const DIRECTORY_LABEL = `${HOST_APP_NAME} folder`;
const NOT_CONNECTED = {
  icon: "folder-search-outline",
  tone: "notice",
  title: `${DIRECTORY_LABEL} not connected`,
} as const;

const APPEARANCES = {
  connected: { icon: "check", tone: "primary", title: `${DIRECTORY_LABEL} is reachable` },
  connecting: { icon: "sync", tone: "primary", title: `Checking the ${DIRECTORY_LABEL}…` },
  lost: { icon: "lan-disconnect", tone: "notice", title: `${DIRECTORY_LABEL} not reachable` },
  needsSetup: NOT_CONNECTED,
  hostMissing: NOT_CONNECTED,
} as const;

/** Whether the host directory is reachable with the saved settings. */
export function StatusCard(): ReactElement {
  const { status, settings, errorMessage } = useConnection((state) => state);
  const { uses24HourClock } = useServices();
  const { icon, tone, title } = APPEARANCES[status];
  const lastOkAt = status === "lost" && settings?.mode === "ftp" ? settings.lastOkAt : null;
  return (
    <Card style={styles.card}>
      <IconCircle icon={icon} tone={tone} />
      <View accessible aria-live="polite" style={styles.text}>
        <Text variant="titleMedium">{title}</Text>
        {errorMessage && <Text variant="bodyMedium">{errorMessage}</Text>}
        {settings && <SecondaryText>{describeAccess(settings)}</SecondaryText>}
        {lastOkAt && <SecondaryText>Last connected: {formatDayAndTime(lastOkAt, uses24HourClock())}</SecondaryText>}
        {status === "needsSetup" && (
          <SecondaryText>{settings ? "Enter the FTP password again" : "Choose how to reach it"}</SecondaryText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 12, padding: 12 },
  text: { flex: 1 },
});
