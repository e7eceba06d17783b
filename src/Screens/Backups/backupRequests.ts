import { planCollectionBackup, type BackupPlan } from "../../Model/Backup/planBackup";
import { createBackupInstallPlanner } from "../../Model/Backup/planBackupInstall";
import { formatCount, formatSize, formatWatchCount } from "../../Model/formatText";
import type { DescribedFile } from "../../Model/Install/planFileOperations";
import type { OperationRequest } from "../../State/OperationRequest";
import { createInstallRequest } from "../Files/fileRequests";

function describeBackupPlan({ items, estimatedSizeBytes, protectedCount }: BackupPlan): string {
  if (items.length === 0) return "There are no watches in the host app folder.";
  const summary = `They go into one file of about ${formatSize(estimatedSizeBytes)}, with their images, tags and order.`;
  if (protectedCount === 0) return summary;
  const protectedWatches = formatCount(protectedCount, "protected watch is", "protected watches are");
  return `${summary} ${protectedWatches} included, but can't be installed from a backup.`;
}

export const CREATE_BACKUP_REQUEST: OperationRequest<BackupPlan> = {
  planner: planCollectionBackup,
  ids: [],
  confirmation: {
    getTitle: (plan) => `Back up ${formatWatchCount(plan.items.length)}?`,
    emptyTitle: "Nothing to back up",
    verb: "Back up",
    getMessage: describeBackupPlan,
  },
};

export function createBackupInstallRequest(files: DescribedFile[], ids: string[]): OperationRequest {
  return { ...createInstallRequest(files, ids), planner: createBackupInstallPlanner(files) };
}
