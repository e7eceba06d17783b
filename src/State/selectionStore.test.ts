import { createSelectionStore, getSelectedIds } from "./selectionStore";

function applySelection(act) {
  const store = createSelectionStore();
  store.getState().setVisibleIds(["a", "b", "c", "d"]);
  act(store.getState());
  return { ids: getSelectedIds(store.getState()), isActive: store.getState().isActive };
}

test("keeps the order of selection", () => {
  expect(applySelection(({ toggle }) => ["c", "a"].forEach(toggle)).ids).toEqual(["c", "a"]);
});

test("selects a range in the direction of the gesture", () => {
  expect(applySelection(({ selectRange }) => ["d", "b"].forEach(selectRange)).ids).toEqual(["d", "c", "b"]);
});

test("adds the rest after the selected items on Select all", () => {
  const { ids } = applySelection(({ toggle, selectAll }) => {
    toggle("c");
    selectAll();
  });
  expect(ids).toEqual(["c", "a", "b", "d"]);
});

test("stays active after Clear", () => {
  const selection = applySelection(({ selectAll, clear }) => {
    selectAll();
    clear();
  });
  expect(selection).toEqual({ ids: [], isActive: true });
});

test("ends when the last item is deselected", () => {
  expect(applySelection(({ toggle }) => ["a", "a"].forEach(toggle)).isActive).toBe(false);
});
