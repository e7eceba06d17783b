import { formatCount, formatWatchCount } from "../../Model/formatText";
import {
  createFileDeletePlanner,
  createFileInstallPlanner,
  type DescribedFile,
} from "../../Model/Install/planFileOperations";
import type { DirectoryFile } from "../../Model/Install/watchDirectories";
import { UNDO_RETENTION_DAYS } from "../../Model/Operations/history";
import type { OperationRequest } from "../../State/OperationRequest";

export function createInstallRequest(files: DescribedFile[], ids: string[]): OperationRequest {
  return {
    planner: createFileInstallPlanner(files),
    ids,
    confirmation: {
      getTitle: (plan) => `Install ${formatWatchCount(plan.items.length)}?`,
      emptyTitle: "Nothing to install",
      verb: "Install",
      getMessage: (plan) =>
        files[0]?.source !== "backup" && plan.skipped.some((item) => item.reason === "protected")
          ? "To install a protected watch, select it alone. It then opens in the host app."
          : "Nothing that is already installed is overwritten.",
    },
  };
}

export function createFileDeleteRequest(files: DescribedFile<DirectoryFile>[], ids: string[]): OperationRequest {
  return {
    planner: createFileDeletePlanner(files),
    ids,
    confirmation: {
      getTitle: (plan) => `Delete ${formatCount(plan.items.length, "file")}?`,
      emptyTitle: "Nothing to delete",
      verb: "Delete",
      isDestructive: true,
      getMessage: () => `Installed watches stay. You can undo this in History for ${UNDO_RETENTION_DAYS} days.`,
    },
  };
}
