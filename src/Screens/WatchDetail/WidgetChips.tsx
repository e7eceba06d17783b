import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { AppIcon } from "../../Components/AppIcon";
import { FilterChip } from "../../Components/FilterChip";
import { useAppTheme } from "../../Components/theme";
import { getListedWidgets, WIDGET_PRESENTATIONS } from "../../Components/widgetPresentation";
import type { WatchFace, WidgetKind } from "../../Model/Collection/WatchFace";
import { ToolsSheet } from "../Tools/ToolsSheet";
import { WIDGET_GROUP } from "../Tools/toolTable";

function WidgetChip({ kind, evidence }: { kind: WidgetKind; evidence: string | undefined }): ReactElement {
  const { palette } = useAppTheme();
  const { icon, label } = WIDGET_PRESENTATIONS[kind];
  const color = palette.onPrimaryContainer;
  return (
    <View accessible style={[styles.chip, { backgroundColor: palette.primaryContainer }]}>
      <AppIcon name={icon} size={18} color={color} />
      <Text variant="labelLarge" style={{ color }}>
        {label}
      </Text>
      <Text variant="bodySmall" numberOfLines={1} style={[styles.evidence, { color }]}>
        {evidence}
      </Text>
    </View>
  );
}

/** The face's widgets, each with the data tag or tap action that shows it, and a chip that adds more. */
export function WidgetChips({ face }: { face: WatchFace }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={styles.row}>
      {getListedWidgets(face).map((kind) => (
        <WidgetChip key={kind} kind={kind} evidence={face.widgetEvidence[kind]} />
      ))}
      <FilterChip
        icon="plus"
        label="Add"
        accessibilityLabel="Add a widget"
        isSelected={false}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ToolsSheet watchIds={[face.id]} groups={[WIDGET_GROUP]} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: 34,
    maxWidth: "100%",
    marginVertical: 4,
    paddingHorizontal: 12,
    borderRadius: 8,
  },
  evidence: { flexShrink: 1, maxWidth: 120 },
});
