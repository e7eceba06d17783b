import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { Button } from "react-native-paper";
import type { IconName } from "./AppIcon";
import { MIN_TOUCH_SIZE, useAppTheme } from "./theme";

export interface ButtonAction {
  label: string;
  onPress(): void;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  isDestructive?: boolean;
}

interface AppButtonProps extends ButtonAction {
  mode?: "contained" | "contained-tonal" | "outlined" | "text";
  textColor?: string;
  isCompact?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Paper's button at the full 48 dp touch height. */
export function AppButton({ label, mode = "contained", ...props }: AppButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const isFilled = mode === "contained";
  const destructiveTextColor = isFilled ? colors.onError : colors.error;
  return (
    <Button
      mode={mode}
      icon={props.icon}
      onPress={props.onPress}
      disabled={props.isDisabled}
      loading={props.isLoading}
      compact={props.isCompact}
      buttonColor={props.isDestructive && isFilled ? colors.error : undefined}
      textColor={props.isDestructive ? destructiveTextColor : props.textColor}
      accessibilityLabel={props.accessibilityLabel ?? label}
      style={[styles.button, props.style]}
      contentStyle={styles.content}
      labelStyle={styles.label}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: MIN_TOUCH_SIZE / 2 },
  content: { minHeight: MIN_TOUCH_SIZE },
  label: { fontSize: 15 },
});
