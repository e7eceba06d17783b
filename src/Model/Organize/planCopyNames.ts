import type { OperationPlan, Planner } from "../Operations/OperationPlan";
import { planFaces } from "../Operations/planOperation";

export interface CopyNamesPlan extends OperationPlan {
  /** Each face's full title, on one line. */
  titlesById: ReadonlyMap<string, string>;
}

/** Passes the titles to `copyText`, one per line, in selection order. */
export function createCopyNamesPlanner(copyText: (text: string) => Promise<void>): Planner<CopyNamesPlan> {
  return async (workspace, ids, control) => {
    const titlesById = new Map<string, string>();
    const plans = await planFaces(workspace, ids, control, (face) => {
      titlesById.set(face.id, face.title.replace(/[\r\n]+/g, " ") || face.id);
      return { prepareChanges: async () => [] };
    });
    return {
      action: "copyNames",
      label: "Copy names",
      ...plans,
      titlesById,
      async complete(items) {
        if (items.length > 0) await copyText(items.map((item) => titlesById.get(item.id)).join("\n"));
      },
    };
  };
}
