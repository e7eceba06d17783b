import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppHeader, type HeaderAction } from "./AppHeader";
import { PAGE_PADDING } from "./theme";

interface PageProps {
  title: string;
  actions?: HeaderAction[];
  /** Replaces the standard header, as a selection does. */
  header?: ReactNode;
  children: ReactNode;
}

/** A screen with a header, which has a Back arrow unless the screen is the first. */
export function Page({ title, actions, header, children }: PageProps): ReactElement {
  const navigation = useNavigation();
  const backAction: HeaderAction = { icon: "arrow-left", label: "Back", onPress: () => navigation.goBack() };
  return (
    <View style={styles.fill}>
      {header ?? (
        <AppHeader title={title} leadingAction={navigation.canGoBack() ? backAction : undefined} actions={actions} />
      )}
      {children}
    </View>
  );
}

/** Scrolling page content that stays clear of the keyboard and the navigation bar. */
export function PageScrollView({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    // Edge-to-edge windows are not resized for the keyboard, so Android needs the padding behaviour too.
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 24 }]}
      >
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: 12, padding: PAGE_PADDING },
});
