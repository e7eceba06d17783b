/** Maps each command name to the model's planner. */
import path from "node:path";
import { BACKUPS_DIRECTORY } from "../../src/Model/Backup/backupDirectory";
import { openBackup } from "../../src/Model/Backup/openBackup";
import { planBackup } from "../../src/Model/Backup/planBackup";
import { createBackupInstallPlanner } from "../../src/Model/Backup/planBackupInstall";
import { planDuplicates } from "../../src/Model/Cleanup/planDuplicates";
import { planMergeImages } from "../../src/Model/Cleanup/planMergeImages";
import { planUnusedImages } from "../../src/Model/Cleanup/planUnusedImages";
import { computeInstalledContentHash } from "../../src/Model/Collection/contentHash";
import { ResourceCatalog } from "../../src/Model/Collection/ResourceCatalog";
import { WIDGET_TOOLS } from "../../src/Model/Collection/similarWidgets";
import { UserError } from "../../src/Model/errors";
import { createFileInstallPlanner } from "../../src/Model/Install/planFileOperations";
import { createDirectoryFile, SOURCE_DIRECTORIES, type DirectoryFile } from "../../src/Model/Install/watchDirectories";
import { executePlan } from "../../src/Model/Operations/executePlan";
import { readHistory } from "../../src/Model/Operations/history";
import type { OperationResult, Planner } from "../../src/Model/Operations/OperationPlan";
import { createEditPlanner } from "../../src/Model/Operations/planEdit";
import { planOperation } from "../../src/Model/Operations/planOperation";
import { createUndoPlanner } from "../../src/Model/Operations/planUndo";
import { planDelete } from "../../src/Model/Organize/planDelete";
import { planExport } from "../../src/Model/Organize/planExport";
import { planMoveToTop } from "../../src/Model/Organize/planMoveToTop";
import { createTagPlanner } from "../../src/Model/Organize/planTags";
import type { Workspace } from "../../src/Model/Workspace";
import { NodeStorage } from "../node/NodeStorage";

export interface Invocation {
  workspace: Workspace;
  /** The faces given with --id, or all faces. */
  ids: string[];
  commandArguments: string[];
}

type Command = (invocation: Invocation) => Promise<unknown>;

async function runPlanner(workspace: Workspace, planner: Planner, ids: string[]): Promise<OperationResult> {
  return executePlan(workspace, await planOperation(workspace, planner, ids));
}

async function listFaces({ workspace, ids }: Invocation): Promise<unknown[]> {
  const catalog = await ResourceCatalog.load(workspace);
  const selectedIds = new Set(ids);
  const faces = [];
  for (const face of workspace.index.getFaces().filter(({ id }) => selectedIds.has(id))) {
    const contentHash = await computeInstalledContentHash(workspace, catalog, face);
    faces.push({ ...face, contentHash: contentHash ?? face.definitionHash });
  }
  return faces;
}

/** `fileArgument` is a path, or the name of a file in `appDirectory` of the data directory. */
async function findParentStorage(
  { documents }: Workspace,
  appDirectory: string,
  fileArgument: string,
): Promise<NodeStorage> {
  const appStorage = new NodeStorage(path.join(documents.location, appDirectory));
  const isInAppDirectory = path.basename(fileArgument) === fileArgument && (await appStorage.stat(fileArgument));
  return isInAppDirectory ? appStorage : new NodeStorage(path.dirname(fileArgument));
}

async function openWatchFile(workspace: Workspace, fileArgument: string): Promise<DirectoryFile> {
  const name = path.basename(fileArgument);
  const storage = await findParentStorage(workspace, SOURCE_DIRECTORIES.sd, fileArgument);
  // A missing file fails when it is read, and is then reported like any other file that fails.
  const entry = (await storage.stat(name)) ?? { name, isDirectory: false, sizeBytes: 0, modifiedAt: 0 };
  return { ...createDirectoryFile(storage, { source: "sd", area: "documents", path: name }, entry), id: fileArgument };
}

async function installFiles({ workspace, commandArguments }: Invocation): Promise<OperationResult> {
  if (commandArguments.length === 0) throw new UserError("install needs at least one file");
  const files = await Promise.all(commandArguments.map((file) => openWatchFile(workspace, file)));
  return runPlanner(workspace, createFileInstallPlanner(files), commandArguments);
}

async function installBackup({ workspace, commandArguments: [fileArgument] }: Invocation): Promise<OperationResult> {
  if (!fileArgument) throw new UserError("installBackup needs a file");
  const storage = await findParentStorage(workspace, BACKUPS_DIRECTORY, fileArgument);
  const { files } = await openBackup(storage, path.basename(fileArgument));
  return runPlanner(
    workspace,
    createBackupInstallPlanner(files),
    files.map((file) => file.id),
  );
}

async function undoLastOperation({ workspace }: Invocation): Promise<OperationResult> {
  const entry = (await readHistory(workspace)).find(({ undoableCount }) => undoableCount > 0);
  if (!entry) throw new UserError("There is nothing to undo");
  return runPlanner(workspace, createUndoPlanner(entry.operationId), []);
}

function createWidgetPlanner([name]: string[]): Planner {
  const widget = WIDGET_TOOLS.find((tool) => tool === name);
  if (!widget) throw new UserError(`addWidget needs one of: ${WIDGET_TOOLS.join(", ")}`);
  return createEditPlanner({ name: "addWidget", widget, temperatureUnit: "celsius", uses24HourClock: true });
}

function createCommand(createPlanner: (commandArguments: string[]) => Planner): Command {
  return ({ workspace, ids, commandArguments }) => runPlanner(workspace, createPlanner(commandArguments), ids);
}

export const COMMANDS: Record<string, Command> = {
  list: listFaces,
  install: installFiles,
  undo: undoLastOperation,
  addWidget: createCommand(createWidgetPlanner),
  removeDim: createCommand(() => createEditPlanner({ name: "removeDim" })),
  hideSeconds: createCommand(() => createEditPlanner({ name: "hideSeconds" })),
  addTag: createCommand(([tag = ""]) => createTagPlanner({ addedTags: [tag] })),
  removeTag: createCommand(([tag = ""]) => createTagPlanner({ removedTags: [tag] })),
  moveToTop: createCommand(() => planMoveToTop),
  delete: createCommand(() => planDelete),
  export: createCommand(() => planExport),
  deleteDuplicates: createCommand(() => planDuplicates),
  deleteUnusedImages: createCommand(() => planUnusedImages),
  mergeImages: createCommand(() => planMergeImages),
  createBackup: createCommand(() => planBackup),
  installBackup,
};
