import { joinPath } from "../../Services/paths";
import { listFiles } from "../../Services/storageQueries";
import { SOURCE_DIRECTORIES } from "../Install/watchDirectories";
import type { Planner } from "../Operations/OperationPlan";
import { planArchives } from "./planArchives";

/** Writes one new .watch file per face to SD Watches. */
export const planExport: Planner = async (workspace, ids, control) => {
  const existingFiles = await listFiles(workspace.documents, SOURCE_DIRECTORIES.sd);
  const plans = await planArchives(workspace, ids, control, {
    existingNames: existingFiles.map((entry) => entry.name),
    storeArchive: async ({ fileName, content }) => [
      { area: "documents", path: joinPath(SOURCE_DIRECTORIES.sd, fileName), expectedHash: null, content },
    ],
  });
  return { action: "export", label: "Export to SD", ...plans };
};
