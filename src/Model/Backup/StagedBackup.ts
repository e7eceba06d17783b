import dayjs from "dayjs";
import { UserError } from "../errors";
import { FileNameAllocator } from "../fileNames";
import type { Workspace } from "../Workspace";
import { BACKUP_EXTENSION, getBackupPath, STAGING_PATH } from "./backupDirectory";
import { openBackup } from "./openBackup";

/**
 * A backup file under a temporary name, which gets its real name only once all of it has been read back. Use it while
 * holding `Workspace.mutex`, and end with `deletePartialBackup`. `append` and `commit` reject with a UserError.
 */
export class StagedBackup {
  private sizeBytes = 0;
  private failure: UserError | null = null;

  constructor(private readonly services: Pick<Workspace, "documents" | "computeSha1">) {}

  /** After one failed write the content of the file is unknown, so every later write fails too. */
  assertWritable(): void {
    if (this.failure) throw this.failure;
  }

  /** Writes `bytes` and reads them back. They are compared by SHA-1, which runs natively. */
  append(bytes: Uint8Array): Promise<void> {
    const { documents, computeSha1 } = this.services;
    return this.runWrite(async () => {
      // The first write truncates whatever a killed run left.
      if (this.sizeBytes === 0) await documents.write(STAGING_PATH, bytes);
      else await documents.append(STAGING_PATH, bytes);
      const storedHash = await computeSha1(await documents.readRange(STAGING_PATH, this.sizeBytes, bytes.length));
      const expectedHash = await computeSha1(bytes);
      if (storedHash !== expectedHash) {
        throw new Error(`Read back SHA-1 ${storedHash} at offset ${this.sizeBytes}, expected ${expectedHash}`);
      }
      this.sizeBytes += bytes.length;
    });
  }

  /** Checks that the file opens as a backup, and names it after its date. Resolves to the file name. */
  commit(): Promise<string> {
    const { documents } = this.services;
    return this.runWrite(async () => {
      const { createdAt, sizeBytes } = await openBackup(documents, STAGING_PATH);
      if (sizeBytes !== this.sizeBytes) throw new Error(`The file has ${sizeBytes} bytes, expected ${this.sizeBytes}`);
      const fileName = await this.findFreeName(`backup-${dayjs(createdAt).format("YYYYMMDD-HHmm")}`);
      await documents.rename(STAGING_PATH, getBackupPath(fileName));
      return fileName;
    });
  }

  /** Asks for each name, because a failed listing can look empty and a rename would replace the older backup. */
  private async findFreeName(stem: string): Promise<string> {
    const allocator = new FileNameAllocator([]);
    for (;;) {
      const fileName = allocator.allocate(stem, BACKUP_EXTENSION);
      if (!(await this.services.documents.stat(getBackupPath(fileName)))) return fileName;
    }
  }

  private async runWrite<Result>(write: () => Promise<Result>): Promise<Result> {
    this.assertWritable();
    try {
      return await write();
    } catch (cause) {
      this.failure = new UserError("Can't save the backup. Check that the phone has enough free space.", { cause });
      throw this.failure;
    }
  }
}
