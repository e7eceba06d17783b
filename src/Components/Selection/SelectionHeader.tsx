import type { ReactElement } from "react";
import { useStore } from "zustand";
import type { SelectionStore } from "../../State/selectionStore";
import { AppButton } from "../AppButton";
import { AppHeader } from "../AppHeader";
import { useAppTheme } from "../theme";
import { useBackButton } from "../useBackButton";

/** The header while `selection` is active. Back leaves the selection. */
export function SelectionHeader({ selection }: { selection: SelectionStore }): ReactElement {
  const { palette } = useAppTheme();
  const { orderById, selectAll, clear, exit } = useStore(selection);
  useBackButton(true, exit);
  return (
    <AppHeader
      isSelecting
      title={`${orderById.size} selected`}
      leadingAction={{ icon: "close", label: "Leave selection", onPress: exit }}
    >
      <AppButton mode="text" isCompact label="Select all" textColor={palette.onSelectionHeader} onPress={selectAll} />
      <AppButton mode="text" isCompact label="Clear" textColor={palette.onSelectionHeader} onPress={clear} />
    </AppHeader>
  );
}
