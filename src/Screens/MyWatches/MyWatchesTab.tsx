import { useNavigation } from "@react-navigation/native";
import { useMemo, useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useDebounce } from "use-debounce";
import { useStore } from "zustand";
import { FloatingButton } from "../../Components/FloatingButton";
import { SelectionBar } from "../../Components/Selection/SelectionBar";
import { useVisibleItems } from "../../Components/Selection/useSelectable";
import { LoadingMessage, StateMessage } from "../../Components/StateMessage";
import { useRefreshControl } from "../../Components/useRefreshControl";
import { EMPTY_FILTER, filterWatches, type MissingWidget } from "../../Model/Collection/filterWatches";
import type { WatchFace } from "../../Model/Collection/WatchFace";
import { formatWatchCount } from "../../Model/formatText";
import { useFaces } from "../../State/collectionHooks";
import { getSelectedIds } from "../../State/selectionStore";
import { useAppStores, useConnection } from "../../State/storeHooks";
import { TOOLS_BY_WIDGET } from "../Tools/editTools";
import { ToolsSheet } from "../Tools/ToolsSheet";
import { QUICK_TOOLS } from "../Tools/toolTable";
import { useToolActions, type ToolAction } from "../Tools/useToolActions";
import { FilterBar } from "./FilterBar";
import { WatchList } from "./WatchList";

const SEARCH_DELAY_MS = 150;

function EmptyCollection(): ReactElement {
  const navigation = useNavigation();
  const { status, errorMessage, refresh } = useConnection((state) => state);
  const refreshControl = useRefreshControl();
  if (status === "connecting") return <LoadingMessage text="Reading your watches…" />;
  return (
    <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.fillScroll}>
      {status === "connected" ? (
        <StateMessage
          icon="watch"
          title="No watch faces found in the host app folder"
          description="Install some .watch files, or check that Watchroll looks in the right folder."
          action={{ label: "Open SD Watches", onPress: () => navigation.navigate("Home", { tab: "sd" }) }}
          secondaryAction={{ label: "Check the folder", onPress: () => navigation.navigate("Setup") }}
        />
      ) : (
        <StateMessage
          icon="folder-alert-outline"
          title="Can't reach your watches"
          description={errorMessage ?? undefined}
          action={{ label: "Try again", onPress: refresh }}
        />
      )}
    </ScrollView>
  );
}

/** While the list shows the watches that lack a widget, its main action adds that widget to all of them. */
function useAddMissingAction(widget: MissingWidget | null, faces: WatchFace[]): ToolAction | null {
  const getToolAction = useToolActions(faces.map((face) => face.id));
  const action = widget && getToolAction(TOOLS_BY_WIDGET[widget]);
  return action && !action.isDisabled ? { ...action, label: `Add to ${formatWatchCount(faces.length)}` } : null;
}

export function MyWatchesTab(): ReactElement {
  const { selection } = useAppStores();
  const isSelecting = useStore(selection, (state) => state.isActive);
  const selectedIds = getSelectedIds({ orderById: useStore(selection, (state) => state.orderById) });
  const getToolAction = useToolActions(selectedIds);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [query] = useDebounce(filter.query, SEARCH_DELAY_MS);
  const { tag, missingWidget } = filter;
  const faces = useFaces();
  const visibleFaces = useMemo(
    () => filterWatches(faces, { query, tag, missingWidget }),
    [faces, query, tag, missingWidget],
  );
  useVisibleItems(selection, visibleFaces);

  const addMissingAction = useAddMissingAction(missingWidget, visibleFaces);
  const toolsAction = { icon: "tools", label: "Tools", onPress: () => setIsSheetOpen(true) } as const;
  return (
    <View style={styles.fill}>
      {faces.length === 0 ? <EmptyCollection /> : <FilterBar faces={faces} filter={filter} onChange={setFilter} />}
      {visibleFaces.length > 0 && <WatchList faces={visibleFaces} />}
      {faces.length > 0 && visibleFaces.length === 0 && (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fillScroll}>
          <StateMessage
            icon="magnify-close"
            title="No watch matches"
            description="Try another word, tag or filter."
            action={{ label: "Show all watches", onPress: () => setFilter(EMPTY_FILTER) }}
          />
        </ScrollView>
      )}
      {isSelecting ? (
        <SelectionBar actions={QUICK_TOOLS.map(getToolAction)} primaryAction={toolsAction} />
      ) : (
        <FloatingButton {...(addMissingAction ?? toolsAction)} />
      )}
      {isSheetOpen && (
        <ToolsSheet
          watchIds={selectedIds}
          onSelectAll={visibleFaces.length > 0 ? selection.getState().selectAll : undefined}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fillScroll: { flexGrow: 1 },
});
