import fs from "node:fs/promises";
import type { HostConnection } from "../../src/Model/Workspace";
import { NodeStorage } from "../node/NodeStorage";

/** `hostArgument` is the value of --host. */
export async function openHost(hostArgument: string): Promise<HostConnection> {
  const directory = await fs.realpath(hostArgument);
  return { directoryId: `direct:${directory}`, host: new NodeStorage(directory), downloads: null };
}
