/** "Test connection": proves that a request reaches the host directory and can list, write and rename in it. */
import type { FileStorage } from "../../Services/FileStorage";
import type { HostAccess } from "../../Services/HostAccess";
import { getFileName } from "../../Services/paths";
import { rethrowIfAccessLost } from "../../Services/StorageError";
import { SubdirectoryStorage } from "../../Services/SubdirectoryStorage";
import { UserError } from "../errors";
import { HOST_APP_NAME } from "../Format/hostLayout";
import { decodeText, encodeText } from "../Format/text";
import type { AccessRequest } from "./accessRequest";
import type { AccessSettings, FtpSettings } from "./accessSettings";
import { getGrantedPath } from "./describeAccess";
import { findDownloadsDirectory, findHostDirectory } from "./findHostDirectory";
import { openRoot } from "./openConnection";

export const TEST_STEPS = ["connect", "find", "write", "rename"] as const;
export type TestStep = (typeof TEST_STEPS)[number];

export interface TestControl {
  /** Called as each step starts. After a rejection, the last step reported is the one that failed. */
  onStep?(step: TestStep): void;
  signal?: AbortSignal;
}

/** Fixed names, so that the next test removes what a dropped connection left. */
const WRITTEN_NAME = "wr-test-written.tmp";
const RENAMED_NAME = "wr-test-renamed.tmp";
/** The line feed shows a transfer in text mode. */
const PROBE_TEXT = "Watchroll connection test\n";

async function listProbeNames(host: FileStorage): Promise<string[]> {
  return (await host.list("")).map((entry) => entry.name).filter((name) => [WRITTEN_NAME, RENAMED_NAME].includes(name));
}

async function deleteProbes(host: FileStorage): Promise<void> {
  await host.delete(WRITTEN_NAME);
  await host.delete(RENAMED_NAME);
}

async function writeProbe(host: FileStorage): Promise<boolean> {
  await deleteProbes(host);
  await host.write(WRITTEN_NAME, encodeText(PROBE_TEXT));
  const isListed = (await listProbeNames(host)).includes(WRITTEN_NAME);
  return isListed && decodeText(await host.read(WRITTEN_NAME)) === PROBE_TEXT;
}

async function renameProbe(host: FileStorage): Promise<boolean> {
  await host.rename(WRITTEN_NAME, RENAMED_NAME);
  const names = await listProbeNames(host);
  await deleteProbes(host);
  return names.includes(RENAMED_NAME) && !names.includes(WRITTEN_NAME);
}

async function proveWritable(host: FileStorage, { onStep }: TestControl): Promise<void> {
  try {
    onStep?.("write");
    const canWrite = await writeProbe(host).catch(rethrowIfAccessLost);
    if (!canWrite) throw new UserError(`Can't write to the ${HOST_APP_NAME} folder`);
    onStep?.("rename");
    const canRename = await renameProbe(host).catch(rethrowIfAccessLost);
    if (!canRename) throw new UserError(`Can't rename or delete files in the ${HOST_APP_NAME} folder`);
  } catch (error) {
    await deleteProbes(host).catch(() => undefined);
    throw error;
  }
}

function findRequestedDirectory(root: FileStorage, request: AccessRequest): Promise<string | null> {
  if (request.mode === "folderGrant") return findHostDirectory(root, "", getFileName(getGrantedPath(request.treeUri)));
  return findHostDirectory(root, request.mode === "ftp" ? request.basePath : request.directory);
}

/** Resolves to settings that point at the host directory that was found. It stores no setting. */
export async function testConnection(
  hostAccess: HostAccess,
  request: AccessRequest,
  passwordRef: FtpSettings["passwordRef"],
  control: TestControl = {},
): Promise<AccessSettings> {
  control.onStep?.("connect");
  if (request.mode === "direct" && !(await hostAccess.requestStoragePermission())) {
    throw new UserError("No permission to open your files");
  }
  const { root, close } = openRoot(hostAccess, request);
  try {
    // Some servers cannot list their root but serve what lies below it.
    await root.list("").catch(rethrowIfAccessLost);
    control.onStep?.("find");
    const directory = await findRequestedDirectory(root, request);
    if (directory === null) throw new UserError(`Can't find the ${HOST_APP_NAME} folder`);
    await proveWritable(new SubdirectoryStorage(root, directory), control);

    if (request.mode === "direct") return { mode: "direct", directory };
    if (request.mode === "folderGrant") return { mode: "folderGrant", treeUri: request.treeUri, directory };
    const { host, port, user } = request;
    const downloadsDirectory = await findDownloadsDirectory(root, directory);
    const downloadsPath = downloadsDirectory === null ? null : `/${downloadsDirectory}`;
    return {
      mode: "ftp",
      host,
      port,
      user,
      passwordRef,
      basePath: `/${directory}`,
      downloadsPath,
      lastOkAt: Date.now(),
    };
  } finally {
    close();
  }
}
