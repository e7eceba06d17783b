import type { ComponentType } from "react";
import type { OperationPlan, OperationResult, Planner } from "../Model/Operations/OperationPlan";

export interface ConfirmBodyProps<Plan extends OperationPlan = OperationPlan> {
  /** The whole plan, items that the user left out included. */
  plan: Plan;
  excludedIds: ReadonlySet<string>;
  toggleItem(id: string): void;
}

/** The wording and content of the Confirm dialog. Its functions receive the plan without the left-out items. */
export interface Confirmation<Plan extends OperationPlan = OperationPlan> {
  /** "Add stopwatch hands to 2 watches?" */
  getTitle(plan: Plan): string;
  /** The title when no item applies: "0 duplicates". */
  emptyTitle: string;
  /** The confirm button shows it with the count: "Update 2". */
  verb: string;
  getMessage?(plan: Plan): string | null;
  isDestructive?: boolean;
  /** Shows "Close this watch in the host app first". */
  changesInstalledWatches?: boolean;
  /** Replaces the row of pictures of the applicable items. */
  Body?: ComponentType<ConfirmBodyProps<Plan>>;
}

export interface OperationRequest<Plan extends OperationPlan = OperationPlan> {
  planner: Planner<Plan>;
  ids: string[];
  /** Null runs the plan without asking, as Undo in the toast does. */
  confirmation: Confirmation<Plan> | null;
  /** Plans from the index as it is, without a scan, so that it works while the host directory is out of reach. */
  readsIndexOnly?: boolean;
  onFinished?(result: OperationResult): void;
}
