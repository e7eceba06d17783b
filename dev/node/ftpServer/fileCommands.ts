/** The commands of ScriptedFtpServer that act on files. Each resolves to its final reply. */
import { posix } from "node:path";
import dayjs from "dayjs";
import type { FileEntry } from "../../../src/Services/FileStorage";
import { formatFtpTime, parseFtpTime } from "../../../src/Services/Ftp/ftpTime";
import { getDirectory, joinPath } from "../../../src/Services/paths";
import { readIfPresent } from "../../../src/Services/storageQueries";
import type { MemoryStorage } from "../../standIns/MemoryStorage";
import type { FtpBehavior } from "./FtpBehavior";

export interface CommandContext {
  readonly storage: MemoryStorage;
  readonly behavior: FtpBehavior;
  workingDirectory: string;
  renameSource: string;
  isBinary: boolean;
  sendData(content: Uint8Array): Promise<void>;
  receiveData(): Promise<Uint8Array>;
}

const NOT_FOUND = "550 No such file or directory";
const TRANSFER_COMPLETE = "226 Transfer complete";

function resolvePath({ workingDirectory }: CommandContext, argument: string): string {
  return posix.resolve("/", workingDirectory, argument).slice(1);
}

function isReadable({ behavior }: CommandContext, directory: string): boolean {
  return !behavior.unreadableDirectories.includes(directory);
}

async function findFile(context: CommandContext, path: string): Promise<FileEntry | null> {
  return isReadable(context, getDirectory(path)) ? context.storage.stat(path) : null;
}

function readDirectory({ storage }: CommandContext, directory: string): Promise<FileEntry[] | null> {
  return storage.list(directory).catch(() => null);
}

function formatMlsdLine({ name, isDirectory, sizeBytes, modifiedAt }: FileEntry): string {
  const milliseconds = String(modifiedAt % 1000).padStart(3, "0");
  return `Size=${sizeBytes};Modify=${formatFtpTime(modifiedAt)}.${milliseconds};Type=${isDirectory ? "dir" : "file"}; ${name}`;
}

function formatListLine({ name, isDirectory, sizeBytes, modifiedAt }: FileEntry, canRead: boolean): string {
  const isRecent = dayjs().diff(modifiedAt, "day") < 183;
  const time = dayjs(modifiedAt).format(isRecent ? "MMM DD HH:mm" : "MMM DD  YYYY");
  return `${isDirectory ? "d" : "-"}${canRead ? "rw" : "--"}-------   1 user group ${sizeBytes} ${time} ${name}`;
}

async function sendListing(context: CommandContext, command: string, argument: string): Promise<string> {
  const { dotFiles, commandsWithoutOptions, missingPathListing, extraListingLine } = context.behavior;
  const hasOption = argument.startsWith("-") && !commandsWithoutOptions.includes(command);
  const pathArgument = hasOption ? "" : argument;
  const directory = resolvePath(context, pathArgument);
  // A path argument is read as a glob, so one with brackets matches nothing.
  const entries = /[[*?]/.test(pathArgument) ? null : await readDirectory(context, directory);
  if (!entries && missingPathListing === "refused") return NOT_FOUND;

  const showsDotFiles = dotFiles === "listed" || (dotFiles === "listedWithOption" && hasOption);
  const lines = (entries && isReadable(context, directory) ? entries : [])
    .filter((entry) => showsDotFiles || !entry.name.startsWith("."))
    .map((entry) =>
      command === "MLSD"
        ? formatMlsdLine(entry)
        : formatListLine(entry, isReadable(context, joinPath(directory, entry.name))),
    );
  if (extraListingLine !== null) lines.push(extraListingLine);
  await context.sendData(Buffer.from(lines.map((line) => `${line}\r\n`).join("")));
  return !entries && missingPathListing === "extraReply" ? `501 Bad path\r\n${TRANSFER_COMPLETE}` : TRANSFER_COMPLETE;
}

export const FILE_COMMANDS: Record<string, (context: CommandContext, argument: string) => Promise<string>> = {
  MLSD: (context, argument) => sendListing(context, "MLSD", argument),
  LIST: (context, argument) => sendListing(context, "LIST", argument),

  async TYPE(context, argument) {
    context.isBinary = argument === "I";
    return "200 Type set";
  },

  async CWD(context, argument) {
    const directory = resolvePath(context, argument);
    if (!(await readDirectory(context, directory))) return NOT_FOUND;
    context.workingDirectory = directory;
    return "250 Directory changed";
  },

  async MKD(context, argument) {
    const directory = resolvePath(context, argument);
    if (await readDirectory(context, directory)) return "550 Already exists";
    if (!(await readDirectory(context, getDirectory(directory)))) return NOT_FOUND;
    context.storage.createDirectory(directory);
    return "257 Created";
  },

  async SIZE(context, argument) {
    const file = await findFile(context, resolvePath(context, argument));
    return file ? `213 ${file.sizeBytes}` : NOT_FOUND;
  },

  async MDTM(context, argument) {
    const file = await findFile(context, resolvePath(context, argument));
    return file ? `213 ${formatFtpTime(file.modifiedAt)}` : NOT_FOUND;
  },

  async MFMT(context, argument) {
    const [time = ""] = argument.split(" ", 1);
    const path = resolvePath(context, argument.slice(time.length + 1));
    if (!(await findFile(context, path))) return NOT_FOUND;
    await context.storage.setModifiedTime(path, parseFtpTime(time));
    return `213 Modify=${time}`;
  },

  async RETR(context, argument) {
    const path = resolvePath(context, argument);
    if (!(await findFile(context, path))) return NOT_FOUND;
    const content = await context.storage.read(path);
    await context.sendData(
      context.isBinary ? content : Buffer.from(Buffer.from(content).toString().replaceAll("\n", "\r\n")),
    );
    return TRANSFER_COMPLETE;
  },

  async STOR(context, argument) {
    const { storage, behavior } = context;
    const path = resolvePath(context, argument);
    const directory = getDirectory(path);
    if (!isReadable(context, directory) || !(await readDirectory(context, directory))) return "550 Cannot create file";
    const previous = (behavior.keepsOldTail && (await readIfPresent(storage, path))) || new Uint8Array();
    // The file is truncated before any data arrives.
    await storage.write(path, previous);
    const content = await context.receiveData();
    await storage.write(path, Buffer.concat([content, previous.subarray(content.length)]));
    return TRANSFER_COMPLETE;
  },

  async DELE(context, argument) {
    const path = resolvePath(context, argument);
    if (!(await findFile(context, path))) return NOT_FOUND;
    await context.storage.delete(path);
    return "250 Deleted";
  },

  /** Does not test whether the file exists. */
  async RNFR(context, argument) {
    context.renameSource = resolvePath(context, argument);
    return "350 Ready for RNTO";
  },

  async RNTO(context, argument) {
    const { storage, behavior, renameSource } = context;
    const path = resolvePath(context, argument);
    const conflict = (await findFile(context, path)) && behavior.renameOntoExisting;
    if (conflict === "refused" || !(await findFile(context, renameSource))) return "553 Cannot rename";
    await storage.rename(renameSource, conflict === "addsNumber" ? `${path} (1)` : path);
    return "250 Renamed";
  },
};
