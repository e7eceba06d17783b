import { useState, type ReactElement } from "react";
import { Menu } from "react-native-paper";
import { FilterChip } from "../../Components/FilterChip";
import { WIDGET_PRESENTATIONS } from "../../Components/widgetPresentation";
import { EMPTY_FILTER, filterWatches } from "../../Model/Collection/filterWatches";
import type { WidgetTool } from "../../Model/Collection/similarWidgets";
import type { WatchFace, WidgetKind } from "../../Model/Collection/WatchFace";

const OPTIONS: { widget: WidgetTool; kind: WidgetKind; label: string }[] = [
  { widget: "date", kind: "date", label: "No date" },
  { widget: "stopwatch", kind: "stopwatch", label: "No stopwatch" },
  { widget: "digitalTime", kind: "digitalTime", label: "No digital time" },
  { widget: "batteries", kind: "watchBattery", label: "No battery" },
  { widget: "temperature", kind: "temperature", label: "No temperature" },
  { widget: "light", kind: "light", label: "No light" },
];

interface MissingWidgetFilterProps {
  faces: WatchFace[];
  value: WidgetTool | null;
  onChange(widget: WidgetTool | null): void;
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
      {OPTIONS.map(({ widget, kind, label }) => (
        <Menu.Item
          key={widget}
          leadingIcon={WIDGET_PRESENTATIONS[kind].icon}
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
