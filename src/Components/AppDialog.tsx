import { useEffect, type ReactElement, type ReactNode } from "react";
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { Modal, Portal, Text } from "react-native-paper";
import { AppButton, type ButtonAction } from "./AppButton";
import { DIALOG_RADIUS, useAppTheme } from "./theme";

interface AppDialogProps {
  title: string;
  children?: ReactNode;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  /** Text buttons, before the primary one. */
  actions?: ButtonAction[];
  primaryAction?: ButtonAction;
  /** Called for Back and for a tap outside. Without it, only the buttons close the dialog. */
  onDismiss?(): void;
}

/** A dialog that is open while it is mounted. Its content scrolls; its title and buttons stay above the keyboard. */
export function AppDialog({
  title,
  children,
  footer,
  actions = [],
  primaryAction,
  onDismiss,
}: AppDialogProps): ReactElement {
  const { palette } = useAppTheme();
  // KeyboardAvoidingView does not notice a keyboard that was open before it mounted.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={StyleSheet.absoluteFill}>
        <View pointerEvents="box-none" style={styles.viewport}>
          <Modal
            visible
            dismissable={onDismiss !== undefined}
            onDismiss={onDismiss}
            overlayAccessibilityLabel="Close dialog"
            contentContainerStyle={[styles.dialog, { backgroundColor: palette.dialog }]}
          >
            <View role="dialog" aria-label={title} style={styles.layout}>
              <Text variant="titleLarge" role="heading" style={styles.section}>
                {title}
              </Text>
              <ScrollView
                persistentScrollbar
                keyboardShouldPersistTaps="handled"
                style={styles.scroll}
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
              {footer && <View style={styles.section}>{footer}</View>}
              <View style={[styles.section, styles.actions]}>
                {actions.map((action) => (
                  <AppButton key={action.label} mode="text" {...action} />
                ))}
                {primaryAction && <AppButton {...primaryAction} />}
              </View>
            </View>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  dialog: { alignSelf: "center", width: "90%", maxWidth: 480, maxHeight: "92%", borderRadius: DIALOG_RADIUS },
  layout: { flexShrink: 1, gap: 16, paddingTop: 24, paddingBottom: 20 },
  section: { paddingHorizontal: 24 },
  scroll: { flexGrow: 0, flexShrink: 1 },
  content: { gap: 16, paddingHorizontal: 24 },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: 8 },
});
