import { createStore, type StoreApi } from "zustand";
import { describeError } from "../Model/errors";
import { executePlan } from "../Model/Operations/executePlan";
import { formatResult } from "../Model/Operations/formatResult";
import { UNDO_ACTION } from "../Model/Operations/history";
import type { OperationControl, OperationPlan, OperationResult } from "../Model/Operations/OperationPlan";
import { planOperation } from "../Model/Operations/planOperation";
import { createUndoPlanner } from "../Model/Operations/planUndo";
import type { Workspace } from "../Model/Workspace";
import { isAccessLost } from "../Services/StorageError";
import type { AppStores } from "./createAppStores";
import type { OperationRequest } from "./OperationRequest";
import type { ToastAction } from "./overlayStore";
import { invalidateStoredData } from "./queryClient";

export type OperationPhase =
  | { name: "idle" }
  | { name: "planning" }
  | { name: "confirming"; request: OperationRequest; workspace: Workspace; plan: OperationPlan }
  | { name: "running"; label: string }
  | { name: "refused"; request: OperationRequest; message: string }
  | { name: "showingDetails"; result: OperationResult; actions: ToastAction[] };

export interface OperationState {
  phase: OperationPhase;
  progress: { completedCount: number; totalCount: number } | null;
  isCancelling: boolean;
  /** Items of the plan under confirmation that the user left out. */
  excludedIds: ReadonlySet<string>;
  /** Plans `request` and opens the Confirm dialog. It does nothing while another operation is under way. */
  start<Plan extends OperationPlan>(request: OperationRequest<Plan>): void;
  toggleItem(id: string): void;
  confirm(): void;
  /** Closes the dialog, or stops a run between two items. */
  cancel(): void;
  showDetails(result: OperationResult, actions: ToastAction[]): void;
}

const IDLE: OperationPhase = { name: "idle" };
const PROGRESS_INTERVAL_MS = 100;

export function excludeItems<Plan extends OperationPlan>(plan: Plan, excludedIds: ReadonlySet<string>): Plan {
  return { ...plan, items: plan.items.filter((item) => !excludedIds.has(item.id)) };
}

export function createOperationStore(stores: Omit<AppStores, "operation">): StoreApi<OperationState> {
  const { services, connection, overlay, selection, queryClient } = stores;
  let abortController = new AbortController();

  const store = createStore<OperationState>((set, get) => ({
    phase: IDLE,
    progress: null,
    isCancelling: false,
    excludedIds: new Set(),
    start(request) {
      const { workspace } = connection.getState();
      if (!workspace || ["planning", "confirming", "running"].includes(get().phase.name)) return;
      // The request's callbacks only ever receive the plan that its own planner returned.
      void planRequest(workspace, request as unknown as OperationRequest);
    },
    toggleItem(id) {
      const excludedIds = new Set(get().excludedIds);
      if (!excludedIds.delete(id)) excludedIds.add(id);
      set({ excludedIds });
    },
    confirm() {
      const { phase, excludedIds } = get();
      if (phase.name === "confirming")
        void runPlan(phase.workspace, phase.request, excludeItems(phase.plan, excludedIds));
    },
    cancel() {
      abortController.abort();
      set(get().phase.name === "running" ? { isCancelling: true } : { phase: IDLE });
    },
    showDetails: (result, actions) => set({ phase: { name: "showingDetails", result, actions } }),
  }));

  function enterPhase(phase: OperationPhase): Required<OperationControl> {
    abortController = new AbortController();
    store.setState({ phase, progress: null, isCancelling: false, excludedIds: new Set() });
    let reportedAt = 0;
    return {
      signal: abortController.signal,
      onProgress(completedCount, totalCount) {
        if (Date.now() - reportedAt < PROGRESS_INTERVAL_MS) return;
        reportedAt = Date.now();
        store.setState({ progress: { completedCount, totalCount } });
      },
    };
  }

  function refuse(request: OperationRequest, error: unknown): void {
    store.setState({ phase: { name: "refused", request, message: describeError(error) } });
    if (isAccessLost(error)) void connection.getState().refresh();
  }

  async function keepAwakeDuring<Result>(task: () => Promise<Result>): Promise<Result> {
    await services.setKeepAwake(true);
    try {
      return await task();
    } finally {
      await services.setKeepAwake(false);
    }
  }

  async function planRequest(workspace: Workspace, request: OperationRequest): Promise<void> {
    const control = enterPhase({ name: "planning" });
    overlay.getState().hideToast();
    try {
      const { planner, ids, readsIndexOnly } = request;
      const plan = await keepAwakeDuring(() =>
        readsIndexOnly ? planner(workspace, ids, control) : planOperation(workspace, planner, ids, control),
      );
      if (control.signal.aborted) return;
      if (request.confirmation) enterPhase({ name: "confirming", request, workspace, plan });
      else await runPlan(workspace, request, plan);
    } catch (error) {
      if (!control.signal.aborted) refuse(request, error);
    }
  }

  async function runPlan(workspace: Workspace, request: OperationRequest, plan: OperationPlan): Promise<void> {
    const control = enterPhase({ name: "running", label: plan.label });
    try {
      const result = await keepAwakeDuring(() => executePlan(workspace, plan, control));
      store.setState({ phase: IDLE });
      selection.getState().exit();
      reportResult(request, result);
      request.onFinished?.(result);
      if (result.remainingIds.length > 0) void connection.getState().refresh();
    } catch (error) {
      refuse(request, error);
    }
    await invalidateStoredData(queryClient);
  }

  function reportResult(request: OperationRequest, result: OperationResult): void {
    const { start, showDetails } = store.getState();
    const { operationId, remainingIds } = result;
    const actions: ToastAction[] = [];
    if (remainingIds.length > 0)
      actions.push({ label: "Retry", onPress: () => start({ ...request, ids: remainingIds }) });
    if (operationId !== null && result.action !== UNDO_ACTION) {
      const undoRequest = { planner: createUndoPlanner(operationId), ids: [], confirmation: null };
      actions.push({ label: "Undo", onPress: () => start(undoRequest) });
    }
    const hasDetails = result.skipped.length + result.notes.length > 0;
    const detailsActions = hasDetails ? [{ label: "Details", onPress: () => showDetails(result, actions) }] : [];
    overlay.getState().showToast(formatResult(result), [...detailsActions, ...actions.slice(0, 1)]);
  }

  return store;
}
