import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Text } from "react-native-paper";
import { useAppTheme } from "../theme";

/** The position of an item in the selection order. */
export function OrderBadge({ order, style }: { order: number; style: StyleProp<ViewStyle> }): ReactElement {
  const { palette } = useAppTheme();
  return (
    <View style={[styles.badge, { backgroundColor: palette.primary, borderColor: palette.card }, style]}>
      <Text variant="labelLarge" maxFontSizeMultiplier={1.1} style={{ color: palette.onPrimary }}>
        {order}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    minWidth: 28,
    height: 28,
    paddingHorizontal: 4,
    borderRadius: 14,
    borderWidth: 2,
    alignItems: "center",
    justifyContent: "center",
  },
});
