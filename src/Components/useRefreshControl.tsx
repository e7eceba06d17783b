import { useState, type ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { refreshStoredData } from "../State/createAppStores";
import { useAppStores } from "../State/storeHooks";
import { useAppTheme } from "./theme";

/** Pull to refresh. By default it rescans the collection and reads every file list again. */
export function useRefreshControl(refresh?: () => Promise<unknown>): ReactElement<RefreshControlProps> {
  const stores = useAppStores();
  const { palette } = useAppTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const handleRefresh = (): void => {
    setIsRefreshing(true);
    void (refresh ? refresh() : refreshStoredData(stores)).finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      colors={[palette.primary]}
      progressBackgroundColor={palette.dialog}
    />
  );
}
