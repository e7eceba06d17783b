import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppIcon, type IconName } from "./AppIcon";
import { useAppTheme } from "./theme";

interface IconCircleProps {
  icon: IconName;
  size?: number;
  /** `notice` is the colour of premium and of warnings. */
  tone?: "primary" | "notice";
}

/** A decorative icon on a tinted circle. */
export function IconCircle({ icon, size = 40, tone = "primary" }: IconCircleProps): ReactElement {
  const { palette } = useAppTheme();
  const backgroundColor = tone === "primary" ? palette.primaryContainer : palette.noticeContainer;
  return (
    <View style={[styles.circle, { width: size, height: size, borderRadius: size / 2, backgroundColor }]}>
      <AppIcon name={icon} size={Math.round(size * 0.55)} color={palette[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center" },
});
