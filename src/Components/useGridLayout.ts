import { useWindowDimensions } from "react-native";
import { PAGE_PADDING } from "./theme";

/** Half the gap between two cards; each card has it on every side. */
export const CELL_PADDING = 4;
export const LIST_PADDING = PAGE_PADDING - CELL_PADDING;

/** As many columns of at least `minCellWidth` as fit the window. */
export function useGridLayout(minCellWidth: number): { columnCount: number; cellWidth: number } {
  const availableWidth = useWindowDimensions().width - 2 * LIST_PADDING;
  const columnCount = Math.max(1, Math.floor(availableWidth / minCellWidth));
  return { columnCount, cellWidth: availableWidth / columnCount };
}
