import initSqlJs from "sql.js";
import { computeSha1, readWidgetFont } from "../../dev/node/nodeRuntime";
import { MemoryStorage } from "../../dev/standIns/MemoryStorage";
import { createDatabaseOpener } from "../../dev/standIns/SqlJsDatabase";
import { decodeExactly } from "../../src/Model/Format/text";
import { createFileInstallPlanner } from "../../src/Model/Install/planFileOperations";
import { listDirectoryFiles } from "../../src/Model/Install/watchDirectories";
import { executePlan } from "../../src/Model/Operations/executePlan";
import type { OperationResult, Planner } from "../../src/Model/Operations/OperationPlan";
import { planOperation, refreshCollection } from "../../src/Model/Operations/planOperation";
import { createUndoPlanner } from "../../src/Model/Operations/planUndo";
import { openWorkspace, type Workspace } from "../../src/Model/Workspace";
import type { ModelServices } from "../../src/Services/AppServices";
import type { FileStorage } from "../../src/Services/FileStorage";
import { joinPath } from "../../src/Services/paths";
import { writeInstalledFaces, type FaceSpec } from "./faces";

export function createTestDatabaseOpener() {
  return createDatabaseOpener(async () => new (await initSqlJs()).Database());
}

export function createModelServices(): ModelServices {
  const storages = { documents: new MemoryStorage(), cache: new MemoryStorage() };
  return { openDatabase: createTestDatabaseOpener(), ...storages, computeSha1, readWidgetFont };
}

/** Opening the same `services` again is a restart of the app. */
export function openTestWorkspace(services: ModelServices, host: FileStorage): Promise<Workspace> {
  return openWorkspace(services, { directoryId: "test", host, downloads: null });
}

/** A scanned workspace with `faces` installed as u1.xml, u2.xml and so on. */
export async function createWorkspace(faces: FaceSpec[] = [], host: FileStorage = new MemoryStorage()) {
  const services = createModelServices();
  const ids = await writeInstalledFaces(host, faces);
  const workspace = await openTestWorkspace(services, host);
  await refreshCollection(workspace);
  return { workspace, services, host, ids };
}

/** Plans and runs, on all faces unless `ids` is given. */
export async function runOperation(workspace: Workspace, planner: Planner, ids?: string[]): Promise<OperationResult> {
  const selectedIds = ids ?? workspace.index.getFaces().map((face) => face.id);
  return executePlan(workspace, await planOperation(workspace, planner, selectedIds));
}

export function undoOperation(workspace: Workspace, result: OperationResult): Promise<OperationResult> {
  return runOperation(workspace, createUndoPlanner(result.operationId ?? -1), []);
}

/** Puts `archives` into SD Watches and installs them in the given order. */
export async function installArchives(workspace: Workspace, ...archives: Uint8Array[]): Promise<OperationResult> {
  const paths = archives.map((_, index) => `SD watches/file-${index + 1}.watch`);
  for (const [index, path] of paths.entries()) await workspace.documents.write(path, archives[index]!);
  const files = await listDirectoryFiles(workspace, "sd", true);
  const ids = paths.map((path) => `documents:${path}`);
  return runOperation(workspace, createFileInstallPlanner(files), ids);
}

export async function readText(storage: FileStorage, path: string): Promise<string> {
  return decodeExactly(await storage.read(path));
}

/** The SHA-1 of every file below `directory`, by path. */
export async function readTree(storage: FileStorage, directory = ""): Promise<Record<string, string>> {
  const tree: Record<string, string> = {};
  for (const entry of await storage.list(directory)) {
    const path = joinPath(directory, entry.name);
    if (entry.isDirectory) Object.assign(tree, await readTree(storage, path));
    else tree[path] = await computeSha1(await storage.read(path));
  }
  return tree;
}
