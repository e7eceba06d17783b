import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { AppIcon } from "./AppIcon";
import { useAppTheme } from "./theme";

/** A one-line title, followed by the lock if the watch is protected. */
export function WatchTitle({ title, isProtected }: { title: string; isProtected: boolean }): ReactElement {
  const { palette } = useAppTheme();
  return (
    <View style={styles.row}>
      <Text variant="titleMedium" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {isProtected && <AppIcon name="lock" size={16} color={palette.text} label="Protected" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 4, maxWidth: "100%" },
  title: { flexShrink: 1 },
});
