import { useEffect } from "react";
import { useStore } from "zustand";
import type { SelectionStore } from "../../State/selectionStore";

interface Selectable {
  /** The 1-based selection order, if the item is selected. */
  order: number | undefined;
  cardProps: { isSelected: boolean | undefined; accessibilityHint: string; onPress(): void; onLongPress(): void };
}

/** A long press starts the selection or extends it by a range. A tap toggles, or calls `onOpen` outside a selection. */
export function useSelectable(selection: SelectionStore, id: string, onOpen?: () => void): Selectable {
  const order = useStore(selection, (state) => state.orderById.get(id));
  const togglesOnTap = useStore(selection, (state) => state.isActive) || !onOpen;
  return {
    order,
    cardProps: {
      isSelected: togglesOnTap ? order !== undefined : undefined,
      accessibilityHint: togglesOnTap ? "Long press to select a range" : "Long press to select",
      onPress: () => (togglesOnTap ? selection.getState().toggle(id) : onOpen()),
      onLongPress: () => selection.getState().selectRange(id),
    },
  };
}

/** Tells `selection` which items "Select all" and a range cover. */
export function useVisibleItems(selection: SelectionStore, items: { id: string }[]): void {
  useEffect(() => selection.getState().setVisibleIds(items.map((item) => item.id)), [selection, items]);
}
