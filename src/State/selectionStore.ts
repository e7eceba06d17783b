import { createStore, type StoreApi } from "zustand";

export interface SelectionState {
  /** Whether taps select. It stays true after "Clear". */
  isActive: boolean;
  /** The selected ids with their 1-based selection order, in that order. */
  orderById: ReadonlyMap<string, number>;
  /** The ids that the list shows, in its order. */
  visibleIds: string[];
  setVisibleIds(ids: string[]): void;
  toggle(id: string): void;
  /** Selects everything between the last selected id and `id`. */
  selectRange(id: string): void;
  selectAll(): void;
  clear(): void;
  exit(): void;
}

export type SelectionStore = StoreApi<SelectionState>;

function createSelection(ids: string[]): Pick<SelectionState, "isActive" | "orderById"> {
  return { isActive: true, orderById: new Map([...new Set(ids)].map((id, index) => [id, index + 1])) };
}

export function getSelectedIds(state: Pick<SelectionState, "orderById">): string[] {
  return [...state.orderById.keys()];
}

function getRange(ids: string[], firstId: string | undefined, lastId: string): string[] {
  const firstIndex = firstId === undefined ? -1 : ids.indexOf(firstId);
  const lastIndex = ids.indexOf(lastId);
  if (firstIndex < 0 || lastIndex < 0) return [lastId];
  return firstIndex <= lastIndex
    ? ids.slice(firstIndex, lastIndex + 1)
    : ids.slice(lastIndex, firstIndex + 1).reverse();
}

export function createSelectionStore(): SelectionStore {
  return createStore<SelectionState>((set, get) => ({
    isActive: false,
    orderById: new Map(),
    visibleIds: [],
    setVisibleIds: (visibleIds) => set({ visibleIds }),
    toggle(id) {
      const selectedIds = getSelectedIds(get());
      const ids = selectedIds.includes(id)
        ? selectedIds.filter((selectedId) => selectedId !== id)
        : [...selectedIds, id];
      set({ ...createSelection(ids), isActive: ids.length > 0 });
    },
    selectRange(id) {
      const selectedIds = getSelectedIds(get());
      set(createSelection([...selectedIds, ...getRange(get().visibleIds, selectedIds.at(-1), id)]));
    },
    selectAll: () => set(createSelection([...getSelectedIds(get()), ...get().visibleIds])),
    clear: () => set({ orderById: new Map() }),
    exit: () => set({ isActive: false, orderById: new Map() }),
  }));
}
