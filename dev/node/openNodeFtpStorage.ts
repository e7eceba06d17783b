import { createConnection } from "node:net";
import { FtpStorage, type FtpStorageOptions } from "../../src/Services/Ftp/FtpStorage";
import { SocketFtpClient, type SocketFtpClientOptions } from "../../src/Services/Ftp/SocketFtpClient";

export type NodeFtpOptions = Omit<FtpStorageOptions, "createClient"> & SocketFtpClientOptions;

/** The app's FTP storage over node:net. */
export function openNodeFtpStorage({ timeoutMs, ...options }: NodeFtpOptions): FtpStorage {
  return new FtpStorage({ ...options, createClient: () => new SocketFtpClient(createConnection, { timeoutMs }) });
}
