import { once } from "node:events";
import { createServer, type AddressInfo, type Server, type Socket } from "node:net";
import { createInterface } from "node:readline";
import { setTimeout as delay } from "node:timers/promises";
import { TEST_FTP_LOGIN } from "../../standIns/FakeFtpClient";
import type { MemoryStorage } from "../../standIns/MemoryStorage";
import { FILE_COMMANDS, type CommandContext } from "./fileCommands";
import type { FtpBehavior, FtpFault } from "./FtpBehavior";

interface DataConnection {
  socket: Socket;
  /** Everything that the client sent, once the connection has closed. */
  received: Promise<Buffer>;
}

function acceptDataConnection(socket: Socket): DataConnection {
  const chunks: Buffer[] = [];
  socket.on("data", (chunk: Buffer) => chunks.push(chunk));
  socket.on("error", () => socket.destroy());
  return { socket, received: new Promise((resolve) => socket.on("close", () => resolve(Buffer.concat(chunks)))) };
}

/** One control connection of ScriptedFtpServer: login, faults and data connections. */
export class ScriptedSession implements CommandContext {
  workingDirectory = "";
  renameSource = "";
  isBinary = false;
  private user = "";
  private isLoggedIn = false;
  private fault: FtpFault | null = null;
  private dataListener: Server | null = null;
  private dataConnection: Promise<DataConnection> | null = null;

  constructor(
    private readonly socket: Socket,
    readonly storage: MemoryStorage,
    readonly behavior: FtpBehavior,
    private readonly commandLines: string[],
  ) {
    socket.on("close", () => this.dataListener?.close());
  }

  async run(isOverLimit: boolean): Promise<void> {
    const excessConnection = isOverLimit ? this.behavior.excessConnection : null;
    if (excessConnection === "silence") return void this.socket.resume();
    if (excessConnection === 421) return void this.socket.resume().end("421 Too many connections\r\n");

    await this.sendReply("220-Scripted server\n200 is no code inside a reply\r\n220 Ready");
    let lastCommand = Promise.resolve();
    const lines = createInterface({ input: this.socket, crlfDelay: Infinity });
    lines.on("error", () => this.socket.destroy());
    lines.on("line", (line) => {
      lastCommand = lastCommand.then(() => (isOverLimit ? this.sendReply("530 Too many users") : this.handle(line)));
    });
  }

  async sendData(content: Uint8Array): Promise<void> {
    const { socket } = await this.beginTransfer();
    socket.end(this.applyTruncation(content));
  }

  async receiveData(): Promise<Uint8Array> {
    const { received } = await this.beginTransfer();
    return this.applyTruncation(await received);
  }

  private applyTruncation(content: Uint8Array): Uint8Array {
    return this.fault === "truncate" ? content.subarray(0, Math.floor(content.length / 2)) : content;
  }

  private async beginTransfer(): Promise<DataConnection> {
    if (!this.dataConnection) throw new Error("A transfer command came before EPSV or PASV");
    await this.sendReply("150 Opening data connection");
    return this.dataConnection;
  }

  private async handle(line: string): Promise<void> {
    if (this.fault === "stall" || this.socket.destroyed) return;
    this.commandLines.push(line);
    this.fault = this.behavior.getFault(line);
    if (this.fault === "stall") return;
    if (this.fault === "drop") return void this.socket.destroy();
    const reply = this.fault && typeof this.fault === "object" ? this.fault.reply : await this.execute(line);
    if (this.fault === "loseReply") this.socket.destroy();
    else await this.sendReply(reply);
  }

  private async execute(line: string): Promise<string> {
    const [command = ""] = line.split(" ", 1);
    // Real servers strip quotes and outer whitespace too.
    const argument = line.slice(command.length).replaceAll('"', "").trim();
    if (this.behavior.unsupportedCommands.includes(command)) return "502 Not implemented";
    if (this.behavior.ignoredCommands.includes(command)) return "250 Done";
    if (command === "USER") {
      this.user = argument;
      return "331 Password required";
    }
    if (command === "PASS") {
      this.isLoggedIn = this.user === TEST_FTP_LOGIN.user && argument === TEST_FTP_LOGIN.password;
      return this.isLoggedIn ? "230 Logged in" : `530 Wrong password ${argument}`;
    }
    if (!this.isLoggedIn) return "530 Not logged in";
    if (command === "EPSV") return `229 Entering Extended Passive Mode (|||${await this.listenForData()}|)`;
    if (command === "PASV") {
      const port = await this.listenForData();
      // Nothing listens on the address in this reply, as with a server that reports another interface.
      return `227 Entering Passive Mode (127,0,0,2,${port >> 8},${port & 255})`;
    }
    return FILE_COMMANDS[command]?.(this, argument) ?? "502 Not implemented";
  }

  private async listenForData(): Promise<number> {
    if (!this.dataListener) {
      this.dataListener = createServer({ noDelay: true }).listen(0, TEST_FTP_LOGIN.host).unref();
      await once(this.dataListener, "listening");
    }
    const listener = this.dataListener;
    this.dataConnection = new Promise((resolve) => {
      listener.once("connection", (socket) => resolve(acceptDataConnection(socket)));
    });
    return (listener.address() as AddressInfo | null)?.port ?? 0;
  }

  private async sendReply(reply: string): Promise<void> {
    if (this.behavior.replyDelayMs > 0) await delay(this.behavior.replyDelayMs);
    if (this.socket.writable) this.socket.write(`${reply}\r\n`);
  }
}
