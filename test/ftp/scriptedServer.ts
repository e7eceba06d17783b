import type { FtpBehavior, FtpFault } from "../../dev/node/ftpServer/FtpBehavior";
import { ScriptedFtpServer } from "../../dev/node/ftpServer/ScriptedFtpServer";
import { openNodeFtpStorage, type NodeFtpOptions } from "../../dev/node/openNodeFtpStorage";
import { MemoryStorage } from "../../dev/standIns/MemoryStorage";
import { toBytes, type Content } from "../support/faces";

const cleanups: (() => Promise<void>)[] = [];

async function stopScriptedServers(): Promise<void> {
  await Promise.all(cleanups.splice(0).map((cleanUp) => cleanUp()));
}

afterEach(stopScriptedServers);

/** A server over `files`, and the app's FTP storage on its root. Both close after the test. */
export async function startScriptedServer(
  behavior: Partial<FtpBehavior> = {},
  contentsByPath: Record<string, Content> = {},
  options: Partial<NodeFtpOptions> = {},
) {
  const files = new MemoryStorage();
  for (const [path, content] of Object.entries(contentsByPath)) await files.write(path, toBytes(content));
  const server = new ScriptedFtpServer(files, behavior);
  await server.start();
  const storage = openNodeFtpStorage({ login: server.login, basePath: "/", ...options });
  cleanups.push(() => {
    storage.close();
    return server.stop();
  });
  return { server, files, storage };
}

/** A behavior with `fault` on the first `faultCount` command lines that start with `prefix`. */
export function failCommand(prefix: string, fault: FtpFault, faultCount = Infinity): Pick<FtpBehavior, "getFault"> {
  let remainingCount = faultCount;
  return { getFault: (commandLine) => (commandLine.startsWith(prefix) && remainingCount-- > 0 ? fault : null) };
}

export function getTextsByPath(files: MemoryStorage): Record<string, string> {
  return Object.fromEntries([...files.getSnapshot()].map(([path, content]) => [path, Buffer.from(content).toString()]));
}
