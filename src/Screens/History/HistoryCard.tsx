import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { AppButton } from "../../Components/AppButton";
import { AppIcon, type IconName } from "../../Components/AppIcon";
import { Card } from "../../Components/Card";
import { useAppTheme } from "../../Components/theme";
import { SecondaryText } from "../../Components/Typography";
import { formatDayAndTime } from "../../Model/formatText";
import { formatResult } from "../../Model/Operations/formatResult";
import { type HistoryEntry } from "../../Model/Operations/history";
import { createUndoPlanner } from "../../Model/Operations/planUndo";
import type { OperationRequest } from "../../State/OperationRequest";
import { useAppStores, useHasHostAccess } from "../../State/storeHooks";

const ICONS_BY_ACTION: Record<string, IconName> = {
  install: "download",
  createPhotoWatch: "image-plus-outline",
  addWidget: "widgets-outline",
  addTag: "tag-outline",
  removeTag: "tag-outline",
  editTags: "tag-outline",
  moveToTop: "format-vertical-align-top",
  export: "micro-sd",
  delete: "trash-can-outline",
  deleteFiles: "trash-can-outline",
  deleteDuplicates: "content-duplicate",
  deleteUnusedImages: "image-off-outline",
  mergeImages: "merge",
};

function createUndoRequest({ operationId, label }: HistoryEntry): OperationRequest {
  return {
    planner: createUndoPlanner(operationId),
    ids: [],
    confirmation: {
      getTitle: () => `Undo “${label}”?`,
      emptyTitle: "This can't be undone now",
      verb: "Undo",
      getMessage: () => "Each file goes back to exactly what it was. Anything that changed since then is left alone.",
      changesInstalledWatches: true,
    },
  };
}

function describeItems({ sampleTitles, undoableCount, undoneCount }: HistoryEntry): string {
  const otherCount = undoableCount + undoneCount - sampleTitles.length;
  return sampleTitles.join(", ") + (otherCount > 0 ? ` and ${otherCount} more` : "");
}

export function HistoryCard({ entry }: { entry: HistoryEntry }): ReactElement {
  const { palette } = useAppTheme();
  const { operation, services } = useAppStores();
  const hasHostAccess = useHasHostAccess();
  const { start, showDetails } = operation.getState();
  const { result, label, undoableCount, undoneCount } = entry;
  const hasDetails = result !== null && result.skipped.length + result.notes.length > 0;
  const undoState = undoableCount === 0 ? "Undone" : undoneCount > 0 ? "Partly undone" : "";
  return (
    <Card containerStyle={styles.cardContainer} style={styles.card}>
      <View style={styles.row}>
        <View style={[styles.iconCircle, { backgroundColor: palette.primaryContainer }]}>
          <AppIcon name={ICONS_BY_ACTION[entry.action] ?? "pencil-outline"} size={22} color={palette.primary} />
        </View>
        <View style={styles.fill}>
          <Text variant="titleMedium">{label}</Text>
          <Text variant="bodyMedium">
            {result ? formatResult(result) : `Interrupted after ${undoableCount + undoneCount}`}
          </Text>
          <SecondaryText numberOfLines={2}>{describeItems(entry)}</SecondaryText>
        </View>
      </View>
      <View style={styles.footer}>
        <SecondaryText variant="bodySmall" style={styles.fill}>
          {[formatDayAndTime(entry.startedAt, services.uses24HourClock()), undoState].filter(Boolean).join(" · ")}
        </SecondaryText>
        {hasDetails && <AppButton mode="text" isCompact label="Details" onPress={() => showDetails(result, [])} />}
        {undoableCount > 0 && (
          <AppButton
            mode="text"
            isCompact
            label="Undo"
            accessibilityLabel={`Undo ${label}`}
            isDisabled={!hasHostAccess}
            onPress={() => start(createUndoRequest(entry))}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cardContainer: { marginTop: 8 },
  card: { paddingTop: 14, paddingLeft: 14, paddingRight: 6 },
  row: { flexDirection: "row", gap: 12, paddingRight: 8 },
  iconCircle: { width: 40, height: 40, borderRadius: 20, alignItems: "center", justifyContent: "center" },
  footer: { flexDirection: "row", alignItems: "center", minHeight: 48, paddingLeft: 52 },
});
