import { createFileInstallPlanner, type DescribedFile } from "../Install/planFileOperations";
import type { Planner } from "../Operations/OperationPlan";

/** Installs those of a backup's `files` that the ids name, in the order of the backup whatever the selection order. */
export function createBackupInstallPlanner(files: DescribedFile[]): Planner {
  return async (workspace, ids, control) => {
    const selectedIds = new Set(ids);
    const orderedIds = files.map((file) => file.id).filter((id) => selectedIds.has(id));
    const plan = await createFileInstallPlanner(files)(workspace, orderedIds, control);
    return { ...plan, action: "installBackup", label: "Install from backup" };
  };
}
