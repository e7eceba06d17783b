import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { Surface, Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import type { Toast } from "../State/overlayStore";
import { useAppStores, useOverlay } from "../State/storeHooks";
import { AppButton } from "./AppButton";
import { OperationDialogs } from "./Operation/OperationDialogs";
import { ACTION_BAR_HEIGHT } from "./Selection/SelectionBar";
import { PAGE_PADDING, useAppTheme } from "./theme";

const SHORT_TOAST_MS = 4000;
const ACTION_TOAST_MS = 10_000;

/** Paper's Snackbar takes one action; a result needs two. */
function ToastView({ toast }: { toast: Toast }): ReactElement {
  const { palette } = useAppTheme();
  const insets = useSafeAreaInsets();
  const hideToast = useOverlay((state) => state.hideToast);
  const hasActionBar = useStore(useAppStores().selection, (state) => state.isActive);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.actions.length > 0 ? ACTION_TOAST_MS : SHORT_TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  const bottom = insets.bottom + PAGE_PADDING + (hasActionBar ? ACTION_BAR_HEIGHT : 0);
  return (
    <Surface
      elevation={2}
      style={[styles.toast, { bottom, left: insets.left, right: insets.right, backgroundColor: palette.toast }]}
    >
      <Text variant="bodyMedium" style={[styles.message, { color: palette.onToast }]}>
        {toast.message}
      </Text>
      <View style={styles.actions}>
        {toast.actions.map(({ label, onPress }) => (
          <AppButton
            key={label}
            mode="text"
            isCompact
            label={label}
            textColor={palette.toastAction}
            onPress={() => {
              hideToast();
              onPress();
            }}
          />
        ))}
      </View>
    </Surface>
  );
}

/** The toast and the dialogs that lie above every screen. */
export function Overlays(): ReactElement {
  const toast = useOverlay((state) => state.toast);
  const dialog = useOverlay((state) => state.dialog);
  return (
    <>
      {toast && <ToastView toast={toast} />}
      {dialog}
      <OperationDialogs />
    </>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    marginHorizontal: PAGE_PADDING,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 16,
    paddingRight: 8,
    borderRadius: 8,
  },
  message: { flex: 1, paddingVertical: 14 },
  actions: { flexDirection: "row" },
});
