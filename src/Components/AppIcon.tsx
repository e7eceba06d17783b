import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";
import { useAppTheme } from "./theme";

export type IconName = ComponentProps<typeof MaterialCommunityIcons>["name"];

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: string;
  /** Without a label the icon is decoration, and screen readers skip it. */
  label?: string;
}

export function AppIcon({ name, size = 24, color, label }: AppIconProps): ReactElement {
  const { palette } = useAppTheme();
  const icon = <MaterialCommunityIcons name={name} size={size} color={color ?? palette.secondaryText} aria-hidden />;
  return label ? (
    <View accessible role="img" aria-label={label}>
      {icon}
    </View>
  ) : (
    icon
  );
}
