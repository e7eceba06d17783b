import { planDuplicates } from "../../Model/Cleanup/planDuplicates";
import { planMergeImages } from "../../Model/Cleanup/planMergeImages";
import { planUnusedImages } from "../../Model/Cleanup/planUnusedImages";
import { formatCount } from "../../Model/formatText";
import type { OperationPlan, Planner } from "../../Model/Operations/OperationPlan";
import type { Confirmation } from "../../State/OperationRequest";
import { DuplicatesReview } from "../Cleanup/DuplicatesReview";
import { MergeReview } from "../Cleanup/MergeReview";
import { UnusedImagesReview } from "../Cleanup/UnusedImagesReview";
import { describeUndoRetention } from "./describeUndoRetention";
import type { Tool } from "./Tool";

/**
 * The first run has no ids and takes the whole collection. Retry passes the ids that remain, and takes only those, so
 * that an item which the user left out does not come back.
 */
function createCleanupStart<Plan extends OperationPlan>(
  planCleanup: Planner<Plan>,
  confirmation: Confirmation<Plan>,
): Tool["start"] {
  const planner: Planner<Plan> = async (workspace, ids, control) => {
    const plan = await planCleanup(workspace, [], control);
    const retriedIds = new Set(ids);
    return ids.length === 0 ? plan : { ...plan, items: plan.items.filter((item) => retriedIds.has(item.id)) };
  };
  return ({ stores }) => stores.operation.getState().start({ planner, ids: [], confirmation });
}

export const CLEANUP_TOOLS: Tool[] = [
  {
    label: "Unused images",
    icon: "image-off-outline",
    isCollectionWide: true,
    paidFeature: "unusedImages",
    start: createCleanupStart(planUnusedImages, {
      getTitle: (plan) => `Delete ${formatCount(plan.items.length, "unused image")}?`,
      emptyTitle: "0 unused images",
      verb: "Delete",
      isDestructive: true,
      changesInstalledWatches: true,
      getMessage: (plan) =>
        plan.imagesByPath.size === 0 ? "Every image belongs to a watch." : describeUndoRetention(plan),
      Body: UnusedImagesReview,
    }),
  },
  {
    label: "Duplicates",
    icon: "content-duplicate",
    isCollectionWide: true,
    paidFeature: "duplicates",
    start: createCleanupStart(planDuplicates, {
      getTitle: (plan) => `Delete ${formatCount(plan.items.length, "duplicate")}?`,
      emptyTitle: "0 duplicates",
      verb: "Delete",
      isDestructive: true,
      changesInstalledWatches: true,
      getMessage: (plan) =>
        plan.groups.length === 0
          ? "No watch is installed twice. Protected watches can't be compared."
          : describeUndoRetention(plan),
      Body: DuplicatesReview,
    }),
  },
  {
    label: "Merge images",
    icon: "set-merge",
    isCollectionWide: true,
    start: createCleanupStart(planMergeImages, {
      getTitle: () => "Merge identical images?",
      emptyTitle: "Nothing to merge",
      verb: "Update",
      changesInstalledWatches: true,
      getMessage: (plan) =>
        plan.copiesByItemId.size === 0
          ? "No image is stored twice."
          : `Every watch looks the same afterwards. ${describeUndoRetention(plan)}`,
      Body: MergeReview,
    }),
  },
];
