/** The ways in which the FTP servers of Android file managers differ, and can fail. */
export interface FtpBehavior {
  dotFiles: "listed" | "listedWithOption" | "hidden";
  /** The listing commands that take "-a" for a path. */
  commandsWithoutOptions: string[];
  /** What a listing of a missing path gets: 550, 226 with no lines, or 150, 501 and then an extra 226. */
  missingPathListing: "refused" | "empty" | "extraReply";
  /** These accept CWD, list as empty with 226, and refuse access to their files. */
  unreadableDirectories: string[];
  /** Appended to every listing. */
  extraListingLine: string | null;
  /** These get 502. */
  unsupportedCommands: string[];
  /** These get a positive reply and have no effect. */
  ignoredCommands: string[];
  renameOntoExisting: "refused" | "overwrites" | "addsNumber";
  /** Whether STOR leaves the tail of a longer existing file. */
  keepsOldTail: boolean;
  maxConnectionCount: number;
  /** What a connection over the limit gets: 421 as its greeting, 530 at login, or no greeting. */
  excessConnection: 421 | 530 | "silence";
  replyDelayMs: number;
  /** Called with each command line. */
  getFault(commandLine: string): FtpFault | null;
}

export type FtpFault =
  /** Closes the connection before the command takes effect. */
  | "drop"
  /** Closes the connection after the command takes effect, in place of the final reply. */
  | "loseReply"
  /** Stops replying, and keeps the connection open. */
  | "stall"
  /** Transfers half of the bytes, and replies 226. */
  | "truncate"
  /** Sends this reply in place of running the command. */
  | { reply: string };

export const DEFAULT_BEHAVIOR: FtpBehavior = {
  dotFiles: "listedWithOption",
  commandsWithoutOptions: [],
  missingPathListing: "empty",
  unreadableDirectories: [],
  extraListingLine: null,
  unsupportedCommands: [],
  ignoredCommands: [],
  renameOntoExisting: "refused",
  keepsOldTail: false,
  maxConnectionCount: 10,
  excessConnection: 421,
  replyDelayMs: 0,
  getFault: () => null,
};
