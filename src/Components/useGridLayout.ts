import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PAGE_PADDING } from "./theme";

/** Half the gap between two cards; each card has it on every side. */
export const CELL_PADDING = 4;
export const LIST_PADDING = PAGE_PADDING - CELL_PADDING;

/** As many columns of at least `minCellWidth` as fit the window. */
export function useGridLayout(minCellWidth: number): { columnCount: number; cellWidth: number } {
  const insets = useSafeAreaInsets();
  const availableWidth = useWindowDimensions().width - insets.left - insets.right - 2 * LIST_PADDING;
  const columnCount = Math.max(1, Math.floor(availableWidth / minCellWidth));
  return { columnCount, cellWidth: availableWidth / columnCount };
}
