import { Roboto_400Regular } from "@expo-google-fonts/roboto/400Regular";
import { Roboto_500Medium } from "@expo-google-fonts/roboto/500Medium";
import { Roboto_700Bold } from "@expo-google-fonts/roboto/700Bold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { useEffect, useState, type ReactElement } from "react";
import { Appearance, AppState, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ErrorBoundary, FatalError } from "./Components/ErrorBoundary";
import { Overlays } from "./Components/Overlays";
import { useChosenTheme } from "./Components/theme";
import { AppNavigator } from "./Screens/AppNavigator";
import type { AppServices } from "./Services/AppServices";
import { createAppStores, refreshStoredData, type AppStores } from "./State/createAppStores";
import { AppStoresContext, useOperation, useOverlay, useSettings } from "./State/storeHooks";

const FONT_ASSETS = { Roboto_400Regular, Roboto_500Medium, Roboto_700Bold, ...MaterialCommunityIcons.font };

function useRefreshInForeground(stores: AppStores): void {
  useEffect(() => {
    const refresh = (): void => {
      void refreshStoredData(stores);
      void stores.entitlement.getState().refresh();
    };
    refresh();
    const subscription = AppState.addEventListener("change", (state) => state === "active" && refresh());
    return () => subscription.remove();
  }, [stores]);
}

function ThemedApp(): ReactElement {
  const theme = useChosenTheme();
  const themeChoice = useSettings((settings) => settings.theme);
  const hasDialog = useOverlay((state) => state.dialog !== null);
  const hasOperationDialog = useOperation((state) => state.phase.name !== "idle");
  // The navigation bar and the system's dialogs follow this, not the theme.
  useEffect(() => Appearance.setColorScheme?.(themeChoice === "system" ? "unspecified" : themeChoice), [themeChoice]);
  const baseTheme = theme.dark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: theme.palette.page } }}>
      <PaperProvider theme={theme}>
        {/* Paper's dialogs hide the screen behind them from screen readers on iOS only. */}
        <View
          importantForAccessibility={hasDialog || hasOperationDialog ? "no-hide-descendants" : "auto"}
          style={styles.root}
        >
          <AppNavigator />
        </View>
        <Overlays />
      </PaperProvider>
    </NavigationContainer>
  );
}

function LoadedApp({ stores }: { stores: AppStores }): ReactElement {
  useRefreshInForeground(stores);
  const closeOverlays = (): void => {
    stores.overlay.getState().hideDialog();
    stores.operation.getState().cancel();
    stores.selection.getState().exit();
  };
  return (
    <AppStoresContext value={stores}>
      <QueryClientProvider client={stores.queryClient}>
        <ErrorBoundary onReset={closeOverlays}>
          <ThemedApp />
        </ErrorBoundary>
      </QueryClientProvider>
    </AppStoresContext>
  );
}

type Startup = { status: "loading" } | { status: "ready"; stores: AppStores } | { status: "failed"; error: unknown };

interface AppProps {
  services: AppServices;
  /** Called when the first screen can show. */
  onReady?(): void;
}

export function App({ services, onReady }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [startup, setStartup] = useState<Startup>({ status: "loading" });
  useEffect(() => {
    if (startup.status !== "loading") return;
    createAppStores(services).then(
      (stores) => setStartup({ status: "ready", stores }),
      (error: unknown) => setStartup({ status: "failed", error }),
    );
  }, [services, startup.status]);

  if (startup.status === "loading" || !(areFontsLoaded || fontError)) return null;
  return (
    <GestureHandlerRootView onLayout={onReady} style={styles.root}>
      <SafeAreaProvider>
        {startup.status === "ready" ? (
          <LoadedApp stores={startup.stores} />
        ) : (
          <FatalError error={startup.error} onRestart={() => setStartup({ status: "loading" })} />
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
