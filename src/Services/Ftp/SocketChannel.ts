import type { FtpSocket } from "./FtpSocket";

/** Records the events of one socket as state, and calls `onChange` after each. */
export class SocketChannel {
  state: "connecting" | "open" | "closed" = "connecting";
  error: Error | null = null;
  isWriting = false;
  private chunks: Uint8Array[] = [];

  constructor(
    private readonly socket: FtpSocket,
    private readonly onChange: () => void,
  ) {
    socket.on("connect", () => {
      if (this.state === "connecting") this.state = "open";
      onChange();
    });
    socket.on("data", (chunk) => {
      // A socket emits strings only after setEncoding, which is never called.
      if (typeof chunk !== "string") this.chunks.push(chunk);
      onChange();
    });
    socket.on("error", (error) => this.close(error));
    socket.on("end", () => this.close());
    socket.on("close", () => this.close());
  }

  /** Returns the bytes received since the previous call. */
  takeBytes(): Uint8Array {
    const bytes = new Uint8Array(this.chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
    let offset = 0;
    for (const chunk of this.chunks) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    this.chunks = [];
    return bytes;
  }

  /** Does nothing on a closed channel. A failed write closes the channel. */
  write(chunk: Uint8Array): void {
    if (this.state !== "open") return;
    this.isWriting = true;
    this.socket.write(chunk, undefined, (error) => {
      this.isWriting = false;
      if (error) this.close(error);
      else this.onChange();
    });
  }

  close(error: Error | null = null): void {
    if (this.state === "closed") return;
    this.state = "closed";
    this.error = error;
    this.isWriting = false;
    this.socket.destroy();
    this.onChange();
  }
}
