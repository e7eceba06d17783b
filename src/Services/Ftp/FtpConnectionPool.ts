import { isAccessLost, StorageError } from "../StorageError";
import { FtpDisconnectError, type FtpClient, type FtpLogin } from "./FtpClient";

/** A connection can die without any event while the phone sleeps, so one idle for longer is not reused. */
const MAX_IDLE_MS = 60_000;
/** A server at its connection limit needs a moment to notice that the previous connection has closed. */
const RECONNECT_DELAYS_MS = [100, 400];

interface Waiter {
  resolve(client: FtpClient): void;
  reject(error: unknown): void;
}

/** Lends logged-in clients to tasks, and opens them on demand. */
export class FtpConnectionPool {
  private readonly waiters: Waiter[] = [];
  private readonly connectingClients = new Set<FtpClient>();
  private readonly busyClients = new Set<FtpClient>();
  private readonly idleClients: { client: FtpClient; idleSince: number }[] = [];
  /** The most connections that the server has turned out to accept. */
  private serverLimit = Infinity;
  private isClosed = false;

  constructor(
    private readonly createClient: () => FtpClient,
    private readonly login: FtpLogin,
    private readonly maxConnectionCount: number,
  ) {}

  /** Runs `task` a second time if the server closes the connection under it, so `task` must be safe to repeat. */
  async run<Result>(task: (client: FtpClient) => Promise<Result>): Promise<Result> {
    for (let isRetry = false; ; isRetry = true) {
      const client = await this.acquire();
      try {
        const result = await task(client);
        this.release(client);
        return result;
      } catch (error) {
        if (!isAccessLost(error)) {
          this.release(client);
          throw error;
        }
        const canRetry = error instanceof FtpDisconnectError && !isRetry;
        this.discard(client);
        if (canRetry) continue;
        this.rejectWaiters(error);
        throw error;
      }
    }
  }

  /** Rejects every running, queued and later task. */
  close(): void {
    this.isClosed = true;
    this.rejectWaiters(createClosedError());
    for (const client of [...this.busyClients]) this.discard(client);
    this.closeIdleClients();
  }

  private acquire(): Promise<FtpClient> {
    if (this.isClosed) return Promise.reject(createClosedError());
    return new Promise((resolve, reject) => {
      this.waiters.push({ resolve, reject });
      this.dispatch();
    });
  }

  private release(client: FtpClient): void {
    if (!this.busyClients.delete(client)) return;
    this.idleClients.push({ client, idleSince: Date.now() });
    this.dispatch();
  }

  /** What ended one connection has probably ended the idle ones too. */
  private discard(client: FtpClient): void {
    this.busyClients.delete(client);
    client.close();
    this.closeIdleClients();
  }

  private closeIdleClients(): void {
    for (const { client } of this.idleClients.splice(0)) client.close();
  }

  /** Spares each queued task a timeout of its own. The next task connects again. */
  private rejectWaiters(error: unknown): void {
    for (const client of this.connectingClients) client.close();
    this.connectingClients.clear();
    for (const waiter of this.waiters.splice(0)) waiter.reject(error);
  }

  private dispatch(): void {
    while (this.waiters.length > 0) {
      const idle = this.idleClients.pop();
      if (!idle) break;
      if (Date.now() - idle.idleSince > MAX_IDLE_MS) {
        idle.client.close();
      } else {
        this.busyClients.add(idle.client);
        this.waiters.shift()?.resolve(idle.client);
      }
    }
    // The first connection opens alone, so that a wrong password is sent once.
    const limit = this.busyClients.size === 0 ? 1 : Math.min(this.maxConnectionCount, this.serverLimit);
    while (this.connectingClients.size < Math.min(this.waiters.length, limit - this.busyClients.size)) {
      void this.openClient();
    }
  }

  /** A waiter takes whichever client is free first, so a server that never greets a second connection delays none. */
  private async openClient(attemptIndex = 0): Promise<void> {
    const client = this.createClient();
    const isFirst = this.getOpenCount() === 0;
    this.connectingClients.add(client);
    try {
      await client.connect(this.login);
    } catch (error) {
      client.close();
      const delayMs = isFirst && error instanceof FtpDisconnectError ? RECONNECT_DELAYS_MS[attemptIndex] : undefined;
      if (delayMs !== undefined) await new Promise((resolve) => setTimeout(resolve, delayMs));
      if (!this.connectingClients.delete(client)) return;
      if (delayMs !== undefined) return this.openClient(attemptIndex + 1);
      if (isFirst) return this.rejectWaiters(error);
      this.serverLimit = this.getOpenCount() + this.connectingClients.size;
      return this.dispatch();
    }
    if (!this.connectingClients.delete(client)) return;
    if (isFirst) this.serverLimit = Infinity;
    this.idleClients.push({ client, idleSince: Date.now() });
    this.dispatch();
  }

  private getOpenCount(): number {
    return this.busyClients.size + this.idleClients.length;
  }
}

function createClosedError(): StorageError {
  return new StorageError("unreachable", "", "the connection pool is closed");
}
