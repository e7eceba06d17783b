import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { ItemStrip } from "../../Components/Operation/ItemList";
import { CARD_RADIUS, useAppTheme } from "../../Components/theme";
import { SecondaryText } from "../../Components/Typography";
import { formatCount, formatSize, formatWatchCount } from "../../Model/formatText";
import { createCopyNamesPlanner, type CopyNamesPlan } from "../../Model/Organize/planCopyNames";
import { planDelete, type DeletePlan } from "../../Model/Organize/planDelete";
import { planExport } from "../../Model/Organize/planExport";
import { planMoveToTop } from "../../Model/Organize/planMoveToTop";
import { createSharePlanner } from "../../Model/Organize/planShare";
import type { AppServices } from "../../Services/AppServices";
import type { ConfirmBodyProps, OperationRequest } from "../../State/OperationRequest";
import { describeUndoRetention } from "./describeUndoRetention";

const PREVIEWED_TITLE_COUNT = 6;

function describeDeletion({ items, imageCount, sizeBytes, blockingTitle }: DeletePlan): string {
  const [watches, users] = items.length === 1 ? [`“${items[0]?.title}”`, "it uses"] : ["the watches", "they use"];
  const images = imageCount > 0 ? ` and ${formatCount(imageCount, "image")} that only ${users}` : "";
  const summary = `This deletes ${watches}${images} (${formatSize(sizeBytes)}).`;
  return blockingTitle ? `${summary} Images stay, because “${blockingTitle}” can't be read and may use them.` : summary;
}

export function createDeleteRequest(ids: string[]): OperationRequest<DeletePlan> {
  return {
    planner: planDelete,
    ids,
    confirmation: {
      getTitle: (plan) => `Delete ${formatWatchCount(plan.items.length)}?`,
      emptyTitle: "Nothing to delete",
      verb: "Delete",
      isDestructive: true,
      changesInstalledWatches: true,
      getMessage: (plan) => `${describeDeletion(plan)}\n\n${describeUndoRetention(plan)}`,
    },
  };
}

function MoveOrder({ plan }: ConfirmBodyProps): ReactElement {
  return <ItemStrip items={[...plan.items].reverse()} />;
}

export function createMoveToTopRequest(selectedIds: string[]): OperationRequest {
  return {
    // Retry passes the remaining ids in run order, which is the reverse of the selection order.
    planner(workspace, ids, control) {
      const remainingIds = new Set(ids);
      const orderedIds = selectedIds.filter((id) => remainingIds.has(id));
      return planMoveToTop(workspace, orderedIds, control);
    },
    ids: selectedIds,
    confirmation: {
      getTitle: (plan) => `Move ${formatWatchCount(plan.items.length)} to the top?`,
      emptyTitle: "Nothing to move",
      verb: "Move",
      changesInstalledWatches: true,
      getMessage: ({ items }) =>
        `“${items.at(-1)?.title}” comes first${items.length > 1 ? ", then the others in the order you selected them" : ""}.`,
      Body: MoveOrder,
    },
  };
}

function ClipboardPreview({ plan }: ConfirmBodyProps<CopyNamesPlan>): ReactElement {
  const { palette } = useAppTheme();
  const hiddenCount = plan.items.length - PREVIEWED_TITLE_COUNT;
  return (
    <View style={[styles.clipboard, { backgroundColor: palette.page }]}>
      {plan.items.slice(0, PREVIEWED_TITLE_COUNT).map(({ id }) => (
        <Text key={id} variant="bodyMedium" numberOfLines={1}>
          {plan.titlesById.get(id)}
        </Text>
      ))}
      {hiddenCount > 0 && <SecondaryText>and {hiddenCount} more</SecondaryText>}
    </View>
  );
}

export function createCopyNamesRequest(services: AppServices, ids: string[]): OperationRequest<CopyNamesPlan> {
  return {
    planner: createCopyNamesPlanner((text) => services.copyToClipboard(text)),
    ids,
    readsIndexOnly: true,
    confirmation: {
      getTitle: (plan) => `Copy ${formatCount(plan.items.length, "name")}?`,
      emptyTitle: "Nothing to copy",
      verb: "Copy",
      Body: ClipboardPreview,
    },
  };
}

export function createShareRequest(services: AppServices, selectedIds: string[]): OperationRequest {
  const planShare = createSharePlanner(services.fileExchange);
  return {
    // An interrupted run shares nothing, so Retry takes the whole selection again.
    planner: (workspace, _ids, control) => planShare(workspace, selectedIds, control),
    ids: selectedIds,
    confirmation: {
      getTitle: (plan) => `Share ${formatWatchCount(plan.items.length)}?`,
      emptyTitle: "Nothing to share",
      verb: "Share",
      getMessage: () => "Each watch goes as a .watch file with its images and fonts. You choose the app next.",
    },
  };
}

export function createExportRequest(ids: string[]): OperationRequest {
  return {
    planner: planExport,
    ids,
    confirmation: {
      getTitle: (plan) => `Export ${formatWatchCount(plan.items.length)}?`,
      emptyTitle: "Nothing to export",
      verb: "Export",
      getMessage: () => "Each watch becomes a .watch file in SD Watches. No file there is overwritten.",
    },
  };
}

const styles = StyleSheet.create({
  clipboard: { gap: 4, padding: 16, borderRadius: CARD_RADIUS },
});
