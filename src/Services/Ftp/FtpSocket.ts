export interface SocketAddress {
  host: string;
  port: number;
}

/**
 * The part of a TCP socket that node:net and react-native-tcp-socket share, so both fit without an adapter. On Android
 * a connection reset emits no event, so the caller enforces every timeout itself.
 */
export interface FtpSocket {
  on(event: "connect" | "end" | "close", listener: () => void): unknown;
  on(event: "data", listener: (chunk: Uint8Array | string) => void): unknown;
  on(event: "error", listener: (error: Error) => void): unknown;
  /** On Android this throws before "connect", after "end" and after `destroy`. */
  write(chunk: Uint8Array, encoding: undefined, onWritten: (error?: Error | null) => void): unknown;
  /** Discards queued writes. Chunks whose `onWritten` has run are still delivered. */
  destroy(): unknown;
}

/** Starts to connect. The socket then emits "connect" or "error". */
export type OpenSocket = (address: SocketAddress) => FtpSocket;
