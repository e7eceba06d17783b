import { StorageError } from "../StorageError";
import { FtpDisconnectError } from "./FtpClient";
import type { OpenSocket, SocketAddress } from "./FtpSocket";
import { isPositiveReply, ReplyParser, type FtpReply } from "./ReplyParser";
import { SocketChannel } from "./SocketChannel";

/** Each chunk restarts the inactivity timeout, and is small enough to encode for the native side within a frame. */
const UPLOAD_CHUNK_BYTES = 64 * 1024;

const encoder = new TextEncoder();
const decoder = new TextDecoder();

export interface FtpTransfer {
  reply: FtpReply;
  /** The received bytes, or null if the transfer was refused or failed. */
  content: Uint8Array | null;
}

function parsePassivePort({ code, text }: FtpReply): number | null {
  const [, extendedPort] = /\(\D{3}(\d+)\D\)/.exec(text) ?? [];
  const [, highByte, lowByte] = /(?:\d+,\s*){4}(\d+),\s*(\d+)/.exec(text) ?? [];
  const port = code === 229 ? Number(extendedPort) : code === 227 ? Number(highByte) * 256 + Number(lowByte) : 0;
  return port >= 1 && port <= 65535 ? port : null;
}

/** The wire protocol of one FTP session: commands, replies and passive transfers, under an inactivity timeout. */
export class FtpConnection {
  private control: SocketChannel | null = null;
  private host = "";
  private readonly parser = new ReplyParser();
  private readonly replies: FtpReply[] = [];
  private passiveCommand: "EPSV" | "PASV" = "EPSV";
  /** Why the connection is unusable. */
  private failure: StorageError | null = null;
  private onActivity: (() => void) | null = null;

  constructor(
    private readonly openSocket: OpenSocket,
    private readonly timeoutMs: number,
  ) {}

  /** Resolves to the server's greeting. */
  async open(address: SocketAddress): Promise<FtpReply> {
    const control: SocketChannel = new SocketChannel(this.openSocket(address), () => this.handleControlChange(control));
    this.control = control;
    this.host = address.host;
    await this.waitUntil(() => control.state !== "connecting");
    if (control.error) throw new StorageError("unreachable", "", control.error.message);
    return this.readFinalReply();
  }

  async sendCommand(command: string): Promise<FtpReply> {
    this.writeCommand(command);
    return this.readFinalReply();
  }

  /** Runs a command that uses a data connection. It uploads `upload` if given, and otherwise downloads. */
  async transfer(command: string, upload?: Uint8Array): Promise<FtpTransfer> {
    const data = await this.openDataChannel();
    const transfer = await this.runTransfer(data, command, upload).finally(() => data.close());
    if (!transfer.content) await this.discardExtraReplies();
    return transfer;
  }

  close(): void {
    this.fail(new StorageError("unreachable", "", "the client closed the connection"));
  }

  private async openDataChannel(): Promise<SocketChannel> {
    let port = parsePassivePort(await this.sendCommand(this.passiveCommand));
    if (port === null) {
      this.passiveCommand = "PASV";
      port = parsePassivePort(await this.sendCommand("PASV"));
    }
    if (port === null) throw this.fail(new FtpDisconnectError("the server offers no passive port"));

    // The address in a PASV reply is ignored: it can be that of another interface, or of another host.
    const data = new SocketChannel(this.openSocket({ host: this.host, port }), () => this.onActivity?.());
    try {
      await this.waitUntil(() => data.state !== "connecting");
      if (data.error) throw this.fail(new FtpDisconnectError(`no data connection: ${data.error.message}`));
      return data;
    } catch (error) {
      data.close();
      throw error;
    }
  }

  private async runTransfer(data: SocketChannel, command: string, upload?: Uint8Array): Promise<FtpTransfer> {
    this.writeCommand(command);
    const firstReply = await this.readReply();
    if (firstReply.code >= 300) return { reply: firstReply, content: null };

    const isSent = upload === undefined || (await this.sendContent(data, upload));
    const reply = firstReply.code < 200 ? await this.readFinalReply() : firstReply;
    if (!isSent || !isPositiveReply(reply)) return { reply, content: null };
    // The reply can overtake the last bytes.
    await this.waitUntil(() => data.state === "closed");
    return { reply, content: data.error ? null : data.takeBytes() };
  }

  /** Resolves to false if the server ended the transfer before the last chunk. */
  private async sendContent(data: SocketChannel, content: Uint8Array): Promise<boolean> {
    const isRefused = (): boolean => this.replies.some((reply) => reply.code >= 400);
    let offset = 0;
    while (offset < content.length && data.state === "open" && !isRefused()) {
      data.write(content.subarray(offset, offset + UPLOAD_CHUNK_BYTES));
      await this.waitUntil(() => !data.isWriting || isRefused());
      offset += UPLOAD_CHUNK_BYTES;
    }
    data.close();
    return offset >= content.length;
  }

  /**
   * Apache FtpServer can follow a failed transfer with an extra 226, which would shift every later reply by one. The
   * round trip also lets pyftpdlib close the unused data connection, or it may close the next one instead.
   */
  private async discardExtraReplies(): Promise<void> {
    this.replies.length = 0;
    let reply = await this.sendCommand("TYPE I");
    while (reply.code !== 200) reply = await this.readReply();
  }

  private writeCommand(command: string): void {
    if (this.failure) throw this.failure;
    if (this.replies.length > 0) throw this.fail(new FtpDisconnectError("the server sent an unsolicited reply"));
    this.control?.write(encoder.encode(`${command}\r\n`));
  }

  private async readReply(): Promise<FtpReply> {
    for (;;) {
      const reply = this.replies.shift();
      if (reply) return reply;
      await this.waitUntil(() => this.replies.length > 0);
    }
  }

  private async readFinalReply(): Promise<FtpReply> {
    let reply = await this.readReply();
    while (reply.code < 200) reply = await this.readReply();
    return reply;
  }

  private handleControlChange(control: SocketChannel): void {
    for (const reply of this.parser.parse(decoder.decode(control.takeBytes()))) {
      if (reply.code === 421) this.fail(new FtpDisconnectError("the server replied 421"));
      else this.replies.push(reply);
    }
    if (control.state === "closed") this.failure ??= new FtpDisconnectError("the server closed the connection");
    this.onActivity?.();
  }

  /** Rejects when the connection fails, or when neither socket shows activity for `timeoutMs`. */
  private async waitUntil(isReady: () => boolean): Promise<void> {
    while (!isReady()) {
      if (this.failure) throw this.failure;
      const timer = setTimeout(
        () => this.fail(new StorageError("unreachable", "", `no activity for ${this.timeoutMs} ms`)),
        this.timeoutMs,
      );
      await new Promise<void>((resolve) => (this.onActivity = resolve));
      clearTimeout(timer);
    }
  }

  /** Closes the connection, and returns the first failure. */
  private fail(error: StorageError): StorageError {
    this.failure ??= error;
    this.control?.close();
    return this.failure;
  }
}
