import { getFileName, getPathKey } from "../paths";
import { StorageError } from "../StorageError";
import { isTimeSliceOver, yieldThread } from "../timeSlice";
import type { FtpConnection } from "./FtpConnection";
import { getFtpDirectory, isSafePath, resolveFtpPath } from "./ftpPaths";
import { parseListLine, parseMlsdLine, type ListedEntry } from "./listingFormats";
import { isPositiveReply } from "./ReplyParser";

type ListCommand = "MLSD -a" | "MLSD" | "LIST -a" | "LIST";

/** A long listing can yield the JavaScript thread after this many lines. */
const LINES_PER_SLICE = 500;
const LINE_FEED = 0x0a;

const decoder = new TextDecoder();

/** Ignores case, as Android's shared storage does, but prefers the exact name. */
export function findEntry(entries: ListedEntry[], path: string): ListedEntry | undefined {
  const name = getFileName(path);
  const key = getPathKey(name);
  return entries.find((entry) => entry.name === name) ?? entries.find((entry) => getPathKey(entry.name) === key);
}

async function parseListing(directory: string, command: ListCommand, content: Uint8Array): Promise<ListedEntry[]> {
  const lines = decoder.decode(content).split(/\r?\n/);
  const entries: ListedEntry[] = [];
  for (const [index, line] of lines.entries()) {
    if (index > 0 && index % LINES_PER_SLICE === 0 && isTimeSliceOver()) await yieldThread();
    if (/^(total \d+)?\s*$/.test(line)) continue;
    const entry = command.startsWith("MLSD") ? parseMlsdLine(line) : parseListLine(line);
    // Skipping the line would make a file look absent.
    if (!entry || !/^[^/]+$/.test(entry.name)) {
      throw new StorageError("failed", directory, `line ${index + 1} of the ${command} listing is unparsable`);
    }
    if (entry.name !== "." && entry.name !== "..") entries.push(entry);
  }
  return entries;
}

/**
 * Lists directories with the commands that the server understands. It enters the directory and passes no path, because
 * Apache FtpServer reads a path argument as a glob or as options.
 */
export class DirectoryLister {
  private readonly unsupportedCommands = new Set<ListCommand>();
  private acceptsMlsdOption = false;

  constructor(private readonly connection: FtpConnection) {}

  /** Resolves to false if the server refuses permanently, as it does for a missing directory. */
  async tryEnter(directory: string): Promise<boolean> {
    const reply = await this.connection.sendCommand(`CWD ${directory}`);
    if (isPositiveReply(reply) || reply.code >= 500) return isPositiveReply(reply);
    throw new StorageError("failed", directory, `the reply to CWD is ${reply.code}`);
  }

  /** Rejects with `notFound` for a missing directory. An unreadable directory can list as empty. */
  async list(directory: string): Promise<ListedEntry[]> {
    if (await this.tryEnter(directory)) return this.listWorkingDirectory(directory);
    // A missing and a forbidden directory get the same reply. The parent's listing tells them apart.
    const exists = directory === "/" || findEntry(await this.list(getFtpDirectory(directory)), directory)?.isDirectory;
    throw new StorageError(exists ? "failed" : "notFound", directory, "the server refused CWD");
  }

  /** Whether the parent's LIST shows `directory` with read permission. */
  async isMarkedReadable(directory: string): Promise<boolean> {
    const parent = getFtpDirectory(directory);
    if (directory === "/" || !(await this.tryEnter(parent))) return false;
    return findEntry((await this.requestListing(parent, "LIST")) ?? [], directory)?.isReadable ?? false;
  }

  private async listWorkingDirectory(directory: string): Promise<ListedEntry[]> {
    // Without -a many servers hide dot-files. Others take it for a path, and refuse or list nothing.
    const allEntries = await this.requestListing(directory, "MLSD -a");
    if (allEntries?.length) this.acceptsMlsdOption = true;
    if (allEntries && this.acceptsMlsdOption) return allEntries;
    const mlsdEntries = await this.requestListing(directory, "MLSD");
    let listEntries = await this.requestListing(directory, "LIST -a");
    if (!mlsdEntries && !listEntries?.length) listEntries = await this.requestListing(directory, "LIST");
    if (!allEntries && !mlsdEntries && !listEntries) {
      throw new StorageError("failed", directory, "the server refused MLSD and LIST");
    }

    // MLSD comes last and so takes precedence: its times are exact.
    const entriesByName = new Map([...(listEntries ?? []), ...(mlsdEntries ?? [])].map((entry) => [entry.name, entry]));
    // A refusal proves a command unsupported only where another command could list the directory.
    if (entriesByName.size > 0 && !allEntries) this.unsupportedCommands.add("MLSD -a");
    if (entriesByName.size > 0 && !mlsdEntries) this.unsupportedCommands.add("MLSD");
    return [...entriesByName.values()];
  }

  /** Resolves to null if the server refuses `command`. */
  private async requestListing(directory: string, command: ListCommand): Promise<ListedEntry[] | null> {
    if (this.unsupportedCommands.has(command)) return null;
    const { reply, content } = await this.connection.transfer(command);
    if (content) {
      const entries = await parseListing(directory, command, content);
      if (content.at(-1) !== LINE_FEED) await this.assertNameComplete(directory, entries.at(-1));
      return entries;
    }
    // 450 is how some servers report that the path "-a" does not exist.
    if (reply.code >= 500 || reply.code === 450) return null;
    throw new StorageError("failed", directory, `the ${command} transfer ended with reply ${reply.code}`);
  }

  /** A listing without a final line break is either truncated, or from a server that omits the break. */
  private async assertNameComplete(directory: string, lastEntry: ListedEntry | undefined): Promise<void> {
    if (!lastEntry || lastEntry.isDirectory || !isSafePath(lastEntry.name)) return;
    const reply = await this.connection.sendCommand(`SIZE ${resolveFtpPath(directory, lastEntry.name)}`);
    if (reply.code === 550) throw new StorageError("failed", directory, "the listing ends within a name");
  }
}
