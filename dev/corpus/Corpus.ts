import fs from "node:fs";
import path from "node:path";
import type { WatchFace } from "../../src/Model/Collection/WatchFace";
import { isArchiveName } from "../../src/Model/Format/archive";
import type { Workspace } from "../../src/Model/Workspace";
import { createWorkspace, installArchives } from "../../test/support/workspace";

export interface CorpusFile {
  fileName: string;
  content: Uint8Array;
  /** The file's row of labels.tsv by column name; empty if the directory has no labels. */
  labels: Record<string, string | undefined>;
}

export interface InstalledCorpus {
  workspace: Workspace;
  /** Each file with the face that it became. */
  faces: { file: CorpusFile; face: WatchFace }[];
}

/**
 * A file in checks/ exports `CHECKS: CorpusCheck[]`. A check rejects when it fails, and may resolve to a figure to print.
 */
export interface CorpusCheck {
  name: string;
  run(files: CorpusFile[]): Promise<string | void>;
}

function readLabels(directory: string): CorpusFile["labels"][] {
  const labelsPath = path.join(directory, "labels.tsv");
  if (!fs.existsSync(labelsPath)) return [];
  const [columns = [], ...rows] = fs
    .readFileSync(labelsPath, "utf8")
    .split(/\r?\n/)
    .map((line) => line.split("\t"));
  return rows.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])));
}

export function readCorpus(directory: string): CorpusFile[] {
  const labelRows = readLabels(directory);
  return fs
    .readdirSync(directory)
    .filter(isArchiveName)
    .map((fileName) => ({
      fileName,
      content: fs.readFileSync(path.join(directory, fileName)),
      labels: labelRows.find((row) => row.file === fileName) ?? {},
    }));
}

/** Installs `files` into an empty host directory in memory, through the app's own install. */
export async function installCorpus(files: CorpusFile[]): Promise<InstalledCorpus> {
  const { workspace } = await createWorkspace();
  const { skipped } = await installArchives(workspace, ...files.map((file) => file.content));
  if (skipped.length > 0) throw new Error(`Install skipped ${JSON.stringify(skipped)}`);
  // The first file of an install is on top of the list.
  return {
    workspace,
    faces: workspace.index.getFaces().map((face, index) => ({ file: files[index] as CorpusFile, face })),
  };
}
