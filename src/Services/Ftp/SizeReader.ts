import { getFileName } from "../paths";
import { isNotFound, StorageError } from "../StorageError";
import { findEntry, type DirectoryLister } from "./DirectoryLister";
import type { FtpConnection } from "./FtpConnection";
import { getFtpDirectory, isSafePath, resolveFtpPath } from "./ftpPaths";
import type { FtpReply } from "./ReplyParser";

const UNKNOWN_COMMAND_CODES = [202, 500, 502, 504];
const MISSING_FILE_TEXT = /no such|not found|not exist|nonexistent/i;

/** 550 means "missing" or "forbidden". It counts as missing unless its text names only the permission. */
function isMissingFileReply({ code, text }: FtpReply): boolean {
  return code === 550 && (MISSING_FILE_TEXT.test(text) || !/permission|denied/i.test(text));
}

/**
 * Finds whether a file exists, and its size. It uses SIZE and never MLST, which Apache FtpServer answers with the facts
 * of the parent directory when the name has brackets.
 */
export class SizeReader {
  /** Some servers answer every SIZE with 550, so a 550 without a reason counts only once another SIZE has succeeded. */
  private support: "unproven" | "proven" | "unsupported" = "unproven";

  constructor(
    private readonly connection: FtpConnection,
    private readonly lister: DirectoryLister,
  ) {}

  /** Resolves to null only when the file clearly does not exist. */
  async readSize(path: string): Promise<number | null> {
    const size = await this.requestSize(path);
    return size === "missing" ? null : size === "unknown" ? this.findSizeByListing(path) : size;
  }

  /** Asks with SIZE alone. */
  async requestSize(path: string): Promise<number | "missing" | "unknown"> {
    if (this.support === "unsupported") return "unknown";
    const reply = await this.connection.sendCommand(`SIZE ${path}`);
    if (reply.code === 213 && /^\d+$/.test(reply.text)) {
      this.support = "proven";
      return Number(reply.text);
    }
    const isProven = this.support === "proven";
    if (isMissingFileReply(reply) && (isProven || MISSING_FILE_TEXT.test(reply.text))) return "missing";
    if (isProven || (reply.code !== 550 && !UNKNOWN_COMMAND_CODES.includes(reply.code))) {
      throw new StorageError("failed", path, `the reply to SIZE is ${reply.code}`);
    }
    if (reply.code !== 550) this.support = "unsupported";
    return "unknown";
  }

  private async findSizeByListing(path: string): Promise<number | null> {
    const directory = getFtpDirectory(path);
    const entries = await this.lister.list(directory).catch((error: unknown) => {
      if (isNotFound(error)) return null;
      throw error;
    });
    if (entries === null) return null;

    // Proving SIZE on a listed file spares later calls this listing.
    const sample = entries.find((entry) => !entry.isDirectory && isSafePath(entry.name));
    if (sample) await this.requestSize(resolveFtpPath(directory, sample.name));

    const entry = findEntry(entries, path);
    if (entry) return entry.isDirectory ? null : entry.sizeBytes;
    return getFileName(path).startsWith(".") ? this.findSizeByDownload(path) : null;
  }

  /** A listing can hide a dot-file. A download cannot. */
  private async findSizeByDownload(path: string): Promise<number | null> {
    const { reply, content } = await this.connection.transfer(`RETR ${path}`);
    if (content) return content.length;
    if (isMissingFileReply(reply)) return null;
    throw new StorageError("failed", path, `the RETR transfer ended with reply ${reply.code}`);
  }
}
