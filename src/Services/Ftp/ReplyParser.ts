export interface FtpReply {
  code: number;
  /** The last line, without the code. It can echo a command, so it never goes into an error message. */
  text: string;
}

export function isPositiveReply({ code }: FtpReply): boolean {
  return code >= 200 && code < 300;
}

/** Splits the text of a control connection into replies (RFC 959, section 4.2). */
export class ReplyParser {
  private partialLine = "";
  /** The code of the multi-line reply in progress. */
  private openCode: string | null = null;

  /** Returns the replies that `text` completes. */
  parse(text: string): FtpReply[] {
    // Some servers end the inner lines of a reply with a bare line feed.
    const lines = (this.partialLine + text).split("\n");
    this.partialLine = lines.pop() ?? "";
    const replies: FtpReply[] = [];
    for (const line of lines) {
      const [, code, separator] = /^(\d{3})([- ]|\r?$)/.exec(line) ?? [];
      if (code === undefined || code !== (this.openCode ?? code)) continue;
      this.openCode = separator === "-" ? code : null;
      if (this.openCode === null) replies.push({ code: Number(code), text: line.slice(4).trim() });
    }
    return replies;
  }
}
