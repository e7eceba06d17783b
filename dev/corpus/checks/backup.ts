import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import type { Workspace } from "../../../src/Model/Workspace";
import { formatSize } from "../../../src/Model/formatText";
import { backUpCollection, restoreBackup } from "../../../test/support/backups";
import { readFaceStates } from "../../../test/support/faceStates";
import { createWorkspace } from "../../../test/support/workspace";
import { installCorpus, type CorpusCheck, type CorpusFile } from "../Corpus";

async function backUpCorpus(files: CorpusFile[]): Promise<{ workspace: Workspace; content: Uint8Array }> {
  const { workspace } = await installCorpus(files);
  return { workspace, content: await workspace.documents.read(await backUpCollection(workspace)) };
}

/** Runs `task` in a temporary directory that holds `content` as backup.zip. */
function withBackupFile<Result>(content: Uint8Array, task: (directory: string) => Result): Result {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "watchroll-backup-"));
  try {
    fs.writeFileSync(path.join(directory, "backup.zip"), content);
    return task(directory);
  } finally {
    fs.rmSync(directory, { recursive: true, force: true });
  }
}

/** The hashes of each face's own files and resources, in list order. */
async function listFaceStates({ host, index }: Workspace): Promise<(string | undefined)[]> {
  const states = await readFaceStates(host);
  return index.getFaces().map((face) => states.get(face.id));
}

async function assertRestores(content: Uint8Array, original: Workspace): Promise<void> {
  const { workspace } = await createWorkspace();
  assert.deepEqual((await restoreBackup(workspace, content)).skipped, []);
  assert.deepEqual(await listFaceStates(workspace), await listFaceStates(original));
}

export const CHECKS: CorpusCheck[] = [
  {
    name: "a backup and each watch in it pass unzip -t",
    async run(files) {
      const { content } = await backUpCorpus(files);
      withBackupFile(content, (cwd) => {
        for (const unzipArguments of [
          ["-tq", "backup.zip"],
          ["-q", "backup.zip"],
          ["-tq", "*.watch"],
        ]) {
          execFileSync("unzip", unzipArguments, { cwd, stdio: "pipe" });
        }
      });
      return `${files.length} faces, ${formatSize(content.length)}`;
    },
  },
  {
    name: "a backup restores every byte of every face, in the same order",
    async run(files) {
      const { workspace, content } = await backUpCorpus(files);
      await assertRestores(content, workspace);
    },
  },
  {
    name: "a backup that was unpacked and zipped again as ZIP64, in a wrapper directory, restores the same",
    async run(files) {
      const { workspace, content } = await backUpCorpus(files);
      const rezippedContent = withBackupFile(content, (cwd) => {
        execFileSync("unzip", ["-q", "backup.zip", "-d", "My backup"], { cwd });
        execFileSync("zip", ["-qr", "-fz", "again.zip", "My backup"], { cwd });
        return fs.readFileSync(path.join(cwd, "again.zip"));
      });
      await assertRestores(rezippedContent, workspace);
    },
  },
];
