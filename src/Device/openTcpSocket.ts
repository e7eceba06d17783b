import TcpSocket from "react-native-tcp-socket";
import { FTP_TIMEOUT_MS } from "../Services/Ftp/FtpClient";
import type { OpenSocket } from "../Services/Ftp/FtpSocket";

/** A connect blocks one of the library's two threads, and has no time limit unless `connectTimeout` sets one. */
export const openTcpSocket: OpenSocket = ({ host, port }) =>
  new TcpSocket.Socket().connect({ host, port, connectTimeout: FTP_TIMEOUT_MS });
