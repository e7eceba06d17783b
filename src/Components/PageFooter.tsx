import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PAGE_PADDING, useAppTheme } from "./theme";

/** Holds a page's main action in view below its scrolling content. */
export function PageFooter({ children }: { children: ReactNode }): ReactElement {
  const { palette } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.footer,
        { backgroundColor: palette.header, borderColor: palette.divider, paddingBottom: insets.bottom + PAGE_PADDING },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 8, padding: PAGE_PADDING, borderTopWidth: StyleSheet.hairlineWidth },
});
