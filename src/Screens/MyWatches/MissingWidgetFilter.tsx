import { useState, type ReactElement } from "react";
import { Menu } from "react-native-paper";
import { FilterChip } from "../../Components/FilterChip";
import { EMPTY_FILTER, filterWatches, type MissingWidget } from "../../Model/Collection/filterWatches";
import type { WatchFace } from "../../Model/Collection/WatchFace";
import { TOOLS_BY_WIDGET } from "../Tools/editTools";

const OPTIONS: { widget: MissingWidget; label: string }[] = [
  { widget: "date", label: "No date" },
  { widget: "stopwatch", label: "No stopwatch" },
  { widget: "digitalTime", label: "No digital time" },
  { widget: "batteries", label: "No battery" },
  { widget: "temperature", label: "No temperature" },
  { widget: "light", label: "No light" },
];

interface MissingWidgetFilterProps {
  faces: WatchFace[];
  value: MissingWidget | null;
  onChange(widget: MissingWidget | null): void;
}

/** A chip that opens the list of widgets, and keeps the watches that lack the chosen one. */
export function MissingWidgetFilter({ faces, value, onChange }: MissingWidgetFilterProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = OPTIONS.find((option) => option.widget === value);
  if (selectedOption) {
    return <FilterChip icon="close" label={selectedOption.label} isSelected onPress={() => onChange(null)} />;
  }
  const anchor = (
    <FilterChip
      icon="filter-variant"
      label="Missing"
      accessibilityLabel="Filter by missing widget"
      isSelected={false}
      onPress={() => setIsOpen(true)}
    />
  );
  if (!isOpen) return anchor;
  return (
    <Menu visible onDismiss={() => setIsOpen(false)} anchor={anchor} anchorPosition="bottom">
      {OPTIONS.map(({ widget, label }) => (
        <Menu.Item
          key={widget}
          leadingIcon={TOOLS_BY_WIDGET[widget].icon}
          title={`${label} · ${filterWatches(faces, { ...EMPTY_FILTER, missingWidget: widget }).length}`}
          onPress={() => {
            setIsOpen(false);
            onChange(widget);
          }}
        />
      ))}
    </Menu>
  );
}
