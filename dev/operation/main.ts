/** Runs one operation of the app's model on a host directory, and prints the result as JSON. */
import { parseArgs } from "node:util";
import { describeError, UserError } from "../../src/Model/errors";
import { refreshCollection } from "../../src/Model/Operations/planOperation";
import { openWorkspace } from "../../src/Model/Workspace";
import { createNodeServices } from "../node/nodeServices";
import { COMMANDS } from "./commands";
import { openHost } from "./openHost";

const USAGE = `Usage: npm run -s operation -- --host <hostDirectory|ftpUrl> --data <dataDirectory> [--id <id>]... <name> [argument]...
Names: ${Object.keys(COMMANDS).join(", ")}`;

async function runCommand(): Promise<unknown> {
  const { values, positionals } = parseArgs({
    options: { host: { type: "string" }, data: { type: "string" }, id: { type: "string", multiple: true } },
    allowPositionals: true,
  });
  const [name = "", ...commandArguments] = positionals;
  const command = Object.hasOwn(COMMANDS, name) ? COMMANDS[name] : undefined;
  if (!values.host || !values.data || !command) throw new UserError(USAGE);

  const workspace = await openWorkspace(createNodeServices(values.data), await openHost(values.host));
  await refreshCollection(workspace);
  const ids = values.id ?? workspace.index.getFaces().map((face) => face.id);
  return command({ workspace, ids, commandArguments });
}

// An idle FTP connection would keep the process alive, so it exits once the output is written.
runCommand().then(
  (output) => process.stdout.write(`${JSON.stringify(output, null, 2)}\n`, () => process.exit(0)),
  (error: unknown) => process.stderr.write(`${describeError(error)}\n`, () => process.exit(1)),
);
