import { joinPath } from "../../Services/paths";
import { listFiles } from "../../Services/storageQueries";
import { FOLDER_DIRECTORIES } from "../Install/watchFolders";
import type { Planner } from "../Operations/OperationPlan";
import { planArchives } from "./planArchives";

/** Writes one new .watch file per face to SD Watches. */
export const planExport: Planner = async (workspace, ids, control) => {
  const existingFiles = await listFiles(workspace.documents, FOLDER_DIRECTORIES.sd);
  const plans = await planArchives(workspace, ids, control, {
    existingNames: existingFiles.map((entry) => entry.name),
    storeArchive: async ({ fileName, content }) => [
      { area: "documents", path: joinPath(FOLDER_DIRECTORIES.sd, fileName), expectedHash: null, content },
    ],
  });
  return { action: "export", label: "Export to SD", ...plans };
};
