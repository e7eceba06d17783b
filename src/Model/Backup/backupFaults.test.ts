import { backUpCollection, createBackupZip, listBackupNames, readZipEntries } from "../../../test/support/backups";
import { createImageLayer, type FaceSpec } from "../../../test/support/faces";
import { describeFaultSweep } from "../../../test/support/faultSweep";
import { runOperation } from "../../../test/support/workspace";
import type { OperationResult } from "../Operations/OperationPlan";
import { getBackupPath } from "./backupDirectory";
import { importBackup } from "./importBackup";
import { openBackup } from "./openBackup";
import { planBackup } from "./planBackup";
import { createBackupInstallPlanner } from "./planBackupInstall";

const DIAL = { layers: [createImageLayer(".img1.png")], resources: { "images/.img1.png": "dial" } };
const FACES: FaceSpec[] = [
  { title: "Diver", ...DIAL, script: "var_x = 1" },
  { title: "Pilot", ...DIAL },
];

interface BackupRun {
  olderPath: string;
  olderContent: Uint8Array;
  result?: OperationResult;
}

describeFaultSweep<BackupRun>("Create backup", {
  faces: FACES,
  async prepare(workspace) {
    const olderPath = await backUpCollection(workspace);
    return { olderPath, olderContent: (await workspace.documents.read(olderPath)).slice() };
  },
  async operate(workspace, run) {
    run.result = await runOperation(workspace, planBackup);
  },
  async verify({ documents }, { olderPath, olderContent, result }) {
    expect(await documents.read(olderPath)).toEqual(olderContent);
    const newPath = (await listBackupNames(documents)).map(getBackupPath).find((path) => path !== olderPath);
    if (!newPath) return expect(result?.updated ?? 0).toBe(0);

    // A new file is whole even if the reply to its rename was lost. It lacks only what the result names.
    const namedTitles = [...(result?.skipped ?? []), ...(result?.notes ?? [])].map((item) => item.title);
    const { files } = await openBackup(documents, newPath);
    for (const olderFile of (await openBackup(documents, olderPath)).files) {
      if (namedTitles.includes(olderFile.title)) continue;
      const archive = await files.find((file) => file.title === olderFile.title)!.readContent();
      expect(await readZipEntries(archive)).toEqual(await readZipEntries(await olderFile.readContent()));
    }
  },
});

describeFaultSweep("Install from backup", {
  faces: [{ title: "Installed", ...DIAL, resources: { "images/.img1.png": "another dial" } }],
  prepare: async ({ documents }) => documents.write("Backups/backup.zip", await createBackupZip(FACES)),
  async operate(workspace) {
    const { files } = await openBackup(workspace.documents, "Backups/backup.zip");
    await runOperation(
      workspace,
      createBackupInstallPlanner(files),
      files.map((file) => file.id),
    );
  },
});

describeFaultSweep("Import backup", {
  async prepare({ cache }) {
    const content = await createBackupZip(FACES);
    await cache.write("received", content);
    return content;
  },
  operate: (workspace) => importBackup(workspace, "received"),
  async verify({ documents }, content) {
    for (const name of await listBackupNames(documents))
      expect(await documents.read(getBackupPath(name))).toEqual(content);
  },
});
