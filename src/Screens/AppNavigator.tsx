import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useConnection } from "../State/storeHooks";
import { BackupBrowserScreen } from "./Backups/BackupBrowserScreen";
import { HistoryScreen } from "./History/HistoryScreen";
import { HomeScreen } from "./Home/HomeScreen";
import { PhotoWatchScreen } from "./PhotoWatch/PhotoWatchScreen";
import { PurchaseScreen } from "./Purchase/PurchaseScreen";
import type { RouteParameters } from "./routes";
import { AboutScreen } from "./Settings/AboutScreen";
import { SettingsScreen } from "./Settings/SettingsScreen";
import { SetupScreen } from "./Setup/SetupScreen";
import { WatchDetailScreen } from "./WatchDetail/WatchDetailScreen";

const Stack = createNativeStackNavigator<RouteParameters>();

/** Until a host directory is configured and the host app is installed, Setup is the only screen. */
export function AppNavigator(): ReactElement {
  const { left, right } = useSafeAreaInsets();
  const isReady = useConnection((state) => state.workspace !== null && state.status !== "hostMissing");
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, contentStyle: { paddingLeft: left, paddingRight: right } }}>
      {isReady && (
        <>
          <Stack.Screen name="Home" component={HomeScreen} />
          <Stack.Screen name="WatchDetail" component={WatchDetailScreen} />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen name="BackupBrowser" component={BackupBrowserScreen} />
          <Stack.Screen name="PhotoWatch" component={PhotoWatchScreen} />
          <Stack.Screen name="Purchase" component={PurchaseScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </>
      )}
      <Stack.Screen name="Setup" component={SetupScreen} navigationKey={isReady ? "ready" : "firstRun"} />
    </Stack.Navigator>
  );
}
