import { EditComparison } from "../../Components/Preview/EditComparison";
import type { EditRequest } from "../../Model/Edits/applyEdit";
import { formatWatchCount } from "../../Model/formatText";
import { createEditPlanner, planReapply } from "../../Model/Operations/planEdit";
import type { Confirmation, OperationRequest } from "../../State/OperationRequest";

/** `question` is completed with the number of watches: "Add stopwatch hands to". */
function createEditConfirmation(question: string): Confirmation {
  return {
    getTitle: (plan) => `${question} ${formatWatchCount(plan.items.length)}?`,
    emptyTitle: "No watch to update",
    verb: "Update",
    changesInstalledWatches: true,
    Body: EditComparison,
  };
}

export function createEditRequest(edit: EditRequest, ids: string[], question: string): OperationRequest {
  return { planner: createEditPlanner(edit), ids, confirmation: createEditConfirmation(question) };
}

export function createReapplyRequest(ids: string[]): OperationRequest {
  return { planner: planReapply, ids, confirmation: createEditConfirmation("Apply your edits again to") };
}
