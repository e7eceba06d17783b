/** Maps each command name to the model's planner. */
import path from "node:path";
import { computeInstalledContentHash } from "../../src/Model/Collection/contentHash";
import { ResourceCatalog } from "../../src/Model/Collection/ResourceCatalog";
import { UserError } from "../../src/Model/errors";
import { createFileInstallPlanner } from "../../src/Model/Install/planFileOperations";
import { createFolderFile, FOLDER_DIRECTORIES, type FolderFile } from "../../src/Model/Install/watchFolders";
import { executePlan } from "../../src/Model/Operations/executePlan";
import { readHistory } from "../../src/Model/Operations/history";
import type { OperationResult, Planner } from "../../src/Model/Operations/OperationPlan";
import { createEditPlanner } from "../../src/Model/Operations/planEdit";
import { planOperation } from "../../src/Model/Operations/planOperation";
import { createUndoPlanner } from "../../src/Model/Operations/planUndo";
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

/** `fileArgument` is a path, or the name of a file in SD watches. */
async function openWatchFile({ documents }: Workspace, fileArgument: string): Promise<FolderFile> {
  const name = path.basename(fileArgument);
  const givenDirectory = new NodeStorage(path.dirname(fileArgument));
  const sdDirectory = new NodeStorage(path.join(documents.location, FOLDER_DIRECTORIES.sd));
  const storage = name === fileArgument && (await sdDirectory.stat(name)) ? sdDirectory : givenDirectory;
  const entry = (await storage.stat(name)) ?? { name, isDirectory: false, sizeBytes: 0, modifiedAt: 0 };
  return { ...createFolderFile(storage, { source: "sd", area: "documents", path: name }, entry), id: fileArgument };
}

async function installFiles({ workspace, commandArguments }: Invocation): Promise<OperationResult> {
  if (commandArguments.length === 0) throw new UserError("install needs at least one file");
  const files = await Promise.all(commandArguments.map((file) => openWatchFile(workspace, file)));
  return runPlanner(workspace, createFileInstallPlanner(files), commandArguments);
}

async function undoLastOperation({ workspace }: Invocation): Promise<OperationResult> {
  const entry = (await readHistory(workspace)).find(({ undoableCount }) => undoableCount > 0);
  if (!entry) throw new UserError("There is nothing to undo");
  return runPlanner(workspace, createUndoPlanner(entry.operationId), []);
}

export const COMMANDS: Record<string, Command> = {
  list: listFaces,
  install: installFiles,
  undo: undoLastOperation,
  addWidget: ({ workspace, ids }) =>
    runPlanner(workspace, createEditPlanner({ name: "addWidget", widget: "stopwatch" }), ids),
};
