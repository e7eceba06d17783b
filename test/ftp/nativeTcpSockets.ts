/** Imitates TcpSocketModule.java of react-native-tcp-socket 6.4 over node:net. */
import { createConnection, type Socket } from "node:net";
import { DeviceEventEmitter } from "react-native";

const READ_BUFFER_BYTES = 16_384;

const socketsById = new Map<number, Socket>();

function closeSocket(id: number): void {
  const socket = socketsById.get(id);
  if (!socket) return;
  socketsById.delete(id);
  socket.destroy();
  setImmediate(() => DeviceEventEmitter.emit("close", { id }));
}

export const nativeTcpSockets = {
  connect(id: number, host: string, port: number): void {
    const emit = (name: string, fields = {}) => DeviceEventEmitter.emit(name, { id, ...fields });
    const socket = createConnection({ host, port, allowHalfOpen: true });
    socketsById.set(id, socket);
    let isConnected = false;
    socket.on("connect", () => {
      isConnected = true;
      emit("connect", { connection: {} });
    });
    socket.on("data", (bytes) => {
      for (let offset = 0; offset < bytes.length; offset += READ_BUFFER_BYTES) {
        emit("data", { data: bytes.toString("base64", offset, offset + READ_BUFFER_BYTES) });
      }
    });
    socket.on("end", () => emit("end"));
    // The module never reports a read error.
    socket.on("error", (error) => {
      if (!isConnected) emit("error", { error: error.message });
    });
  },

  write(id: number, base64: string, msgId: number): void {
    const socket = socketsById.get(id);
    // On Android this exception ends the app.
    if (!socket) throw new Error(`No socket with id ${id}`);
    socket.write(Buffer.from(base64, "base64"), (error) => {
      DeviceEventEmitter.emit("written", { id, msgId, err: error?.message });
    });
  },

  end: closeSocket,
  destroy: closeSocket,
  addListener: () => undefined,
  removeListeners: () => undefined,
};
