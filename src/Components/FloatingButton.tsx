import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { FAB } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useOverlay } from "../State/storeHooks";
import type { IconName } from "./AppIcon";
import { useAppTheme } from "./theme";

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;
const TOAST_CLEARANCE = 64;

interface FloatingButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  isLoading?: boolean;
}

export function FloatingButton({ icon, label, onPress, isLoading }: FloatingButtonProps): ReactElement {
  const { palette } = useAppTheme();
  const insets = useSafeAreaInsets();
  const hasToast = useOverlay((state) => state.toast !== null);
  const bottom = insets.bottom + 16 + (hasToast ? TOAST_CLEARANCE : 0);
  return (
    <FAB
      icon={icon}
      label={label}
      loading={isLoading}
      color={palette.onPrimary}
      onPress={onPress}
      style={[styles.button, { bottom, backgroundColor: palette.primary }]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: "absolute", right: 16 },
});
