import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { AppIcon } from "./AppIcon";
import { useAppTheme } from "./theme";

export function PremiumBadge({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { palette } = useAppTheme();
  return (
    <View style={[styles.badge, { backgroundColor: palette.noticeContainer }, style]}>
      <AppIcon name="lock" size={13} color={palette.notice} label="Premium" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { width: 22, height: 22, borderRadius: 11, alignItems: "center", justifyContent: "center" },
});
