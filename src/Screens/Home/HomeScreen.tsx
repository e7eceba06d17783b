import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { AccessBanner } from "../../Components/AccessNotice";
import { AppHeader, type HeaderAction } from "../../Components/AppHeader";
import { SelectionHeader } from "../../Components/Selection/SelectionHeader";
import { TabStrip } from "../../Components/TabStrip";
import { PAGE_PADDING } from "../../Components/theme";
import { useBackButton } from "../../Components/useBackButton";
import { describeError } from "../../Model/errors";
import { useAppStores, useHasHostAccess, useSettings } from "../../State/storeHooks";
import { BackupsTab } from "../Backups/BackupsTab";
import { DirectoryTab } from "../Files/DirectoryTab";
import { useOpenedFiles } from "../Files/useOpenedFiles";
import { MyWatchesTab } from "../MyWatches/MyWatchesTab";
import { PopularTab } from "../Popular/PopularTab";
import type { HomeTab, ScreenProps } from "../routes";

const TABS: { key: HomeTab; label: string; title: string; content: ReactElement }[] = [
  { key: "installed", label: "Installed", title: "My Watches", content: <MyWatchesTab /> },
  { key: "sd", label: "SD Watches", title: "SD Watches", content: <DirectoryTab key="sd" source="sd" /> },
  {
    key: "downloaded",
    label: "Downloaded",
    title: "Downloaded",
    content: <DirectoryTab key="downloaded" source="downloaded" />,
  },
  { key: "backups", label: "Backups", title: "Backups", content: <BackupsTab /> },
  { key: "popular", label: "Popular", title: "Popular posts", content: <PopularTab /> },
];

function useLayoutAction(): HeaderAction {
  const { settings, overlay } = useAppStores();
  const isList = useSettings((state) => state.layout === "list");
  return {
    icon: isList ? "view-grid-outline" : "view-agenda-outline",
    label: isList ? "Show as tiles" : "Show as list",
    onPress: () =>
      settings
        .getState()
        .update({ layout: isList ? "tiles" : "list" })
        .catch((error: unknown) => overlay.getState().showToast(describeError(error))),
  };
}

export function HomeScreen({ navigation, route }: ScreenProps<"Home">): ReactElement {
  const { selection } = useAppStores();
  const isSelecting = useStore(selection, (state) => state.isActive);
  const hasHostAccess = useHasHostAccess();
  const layoutAction = useLayoutAction();
  const currentKey = route.params?.tab ?? "installed";
  const currentTab = TABS.find((tab) => tab.key === currentKey);
  const openTab = (tab: HomeTab): void => navigation.setParams({ tab });
  useOpenedFiles();
  useEffect(() => selection.getState().exit(), [selection, currentKey]);
  useBackButton(currentKey !== "installed" && !isSelecting, () => openTab("installed"));

  const actions: HeaderAction[] = [
    ...(currentKey === "installed" ? [layoutAction] : []),
    { icon: "history", label: "History", onPress: () => navigation.navigate("History") },
    { icon: "cog-outline", label: "Settings", onPress: () => navigation.navigate("Settings") },
  ];
  return (
    <View style={styles.screen}>
      {isSelecting ? (
        <SelectionHeader selection={selection} />
      ) : (
        <AppHeader title={currentTab?.title ?? ""} actions={actions} />
      )}
      <TabStrip tabs={TABS} currentKey={currentKey} onSelect={openTab} />
      {!hasHostAccess && (
        <View style={styles.banner}>
          <AccessBanner />
        </View>
      )}
      {currentTab?.content}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  banner: { paddingHorizontal: PAGE_PADDING, paddingTop: PAGE_PADDING },
});
