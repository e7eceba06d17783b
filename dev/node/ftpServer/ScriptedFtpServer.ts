import { once } from "node:events";
import { createServer, type AddressInfo, type Socket } from "node:net";
import type { FtpLogin } from "../../../src/Services/Ftp/FtpClient";
import { TEST_FTP_LOGIN } from "../../standIns/FakeFtpClient";
import type { MemoryStorage } from "../../standIns/MemoryStorage";
import { DEFAULT_BEHAVIOR, type FtpBehavior } from "./FtpBehavior";
import { ScriptedSession } from "./ScriptedSession";

/**
 * A loopback FTP server over a MemoryStorage, for tests and the benchmark. By default it imitates Apache FtpServer,
 * which most Android file managers embed.
 */
export class ScriptedFtpServer {
  /** A change applies from the next command on. */
  readonly behavior: FtpBehavior;
  readonly commandLines: string[] = [];
  peakConnectionCount = 0;
  private port = 0;
  private readonly sockets = new Set<Socket>();
  private readonly listener = createServer({ noDelay: true }, (socket) => this.accept(socket));

  constructor(
    readonly storage: MemoryStorage,
    behavior: Partial<FtpBehavior> = {},
  ) {
    this.behavior = { ...DEFAULT_BEHAVIOR, ...behavior };
  }

  get login(): FtpLogin {
    return { ...TEST_FTP_LOGIN, port: this.port };
  }

  /** After `stop`, it listens on the same port again. */
  async start(): Promise<void> {
    await once(this.listener.listen(this.port, TEST_FTP_LOGIN.host), "listening");
    this.port = (this.listener.address() as AddressInfo).port;
  }

  async stop(): Promise<void> {
    for (const socket of this.sockets) socket.destroy();
    await new Promise((resolve) => this.listener.close(resolve));
  }

  /** Ends every session, as an idle timeout does. */
  disconnectClients(): void {
    for (const socket of this.sockets) socket.end("421 Idle timeout\r\n");
  }

  private accept(socket: Socket): void {
    const isOverLimit = this.sockets.size >= this.behavior.maxConnectionCount;
    this.sockets.add(socket);
    this.peakConnectionCount = Math.max(this.peakConnectionCount, this.sockets.size);
    socket.on("close", () => this.sockets.delete(socket));
    // A reset by the client is an ordinary end of a session.
    socket.on("error", () => socket.destroy());
    void new ScriptedSession(socket, this.storage, this.behavior, this.commandLines).run(isOverLimit);
  }
}
