import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FLOATING_BUTTON_CLEARANCE } from "../../Components/FloatingButton";
import { LIST_PADDING, useGridLayout } from "../../Components/useGridLayout";
import { useRefreshControl } from "../../Components/useRefreshControl";
import type { WatchFace } from "../../Model/Collection/WatchFace";
import { useOverwrittenIds } from "../../State/collectionHooks";
import { useSettings } from "../../State/storeHooks";
import { WatchRow, WatchTile } from "./WatchCards";

const MIN_TILE_WIDTH = 160;

export function WatchList({ faces }: { faces: WatchFace[] }): ReactElement {
  const insets = useSafeAreaInsets();
  const layout = useSettings((settings) => settings.layout);
  const { columnCount, cellWidth } = useGridLayout(MIN_TILE_WIDTH);
  const overwrittenIds = new Set(useOverwrittenIds());
  const refreshControl = useRefreshControl();
  const list = useRef<FlashListRef<WatchFace>>(null);
  // An install, Move to top or a new filter puts another watch first; show it.
  const topId = faces[0]?.id;
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [topId]);

  return (
    <FlashList
      key={layout}
      ref={list}
      data={faces}
      numColumns={layout === "tiles" ? columnCount : 1}
      keyExtractor={(face) => face.id}
      renderItem={({ item }) =>
        layout === "tiles" ? (
          <WatchTile
            face={item}
            isOverwritten={overwrittenIds.has(item.id)}
            pictureSize={Math.round(cellWidth * 0.68)}
          />
        ) : (
          <WatchRow face={item} isOverwritten={overwrittenIds.has(item.id)} />
        )
      }
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: LIST_PADDING,
        paddingBottom: insets.bottom + FLOATING_BUTTON_CLEARANCE,
      }}
    />
  );
}
