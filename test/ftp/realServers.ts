/** FTP servers by other authors, on loopback. */
import { spawn } from "node:child_process";
import { once } from "node:events";
import type { AddressInfo } from "node:net";
import path from "node:path";
import FtpSrvServer from "@electerm/ftp-srv";
import { TEST_FTP_LOGIN } from "../../dev/standIns/FakeFtpClient";

export interface RunningServer {
  port: number;
  stop(): Promise<void>;
}

async function startFtpSrv(rootDirectory: string): Promise<RunningServer> {
  const discard = () => undefined;
  const levels = { trace: discard, debug: discard, info: discard, warn: discard, error: discard, fatal: discard };
  const log = { ...levels, child: () => log };
  const server = new FtpSrvServer({ url: `ftp://${TEST_FTP_LOGIN.host}:0`, endOnProcessSignal: false, log });
  server.on("login", ({ username, password }, resolve, reject) => {
    if (username === TEST_FTP_LOGIN.user && password === TEST_FTP_LOGIN.password) resolve({ root: rootDirectory });
    else reject(new Error("Wrong login"));
  });
  // Otherwise each transfer waits 40 ms for the client's delayed acknowledgement.
  server.server.on("connection", (socket) => socket.setNoDelay(true));
  await server.listen();
  return { port: (server.server.address() as AddressInfo).port, stop: () => server.close() };
}

async function startPyftpdlib(pythonPath: string, rootDirectory: string): Promise<RunningServer> {
  const { user, password } = TEST_FTP_LOGIN;
  const child = spawn(pythonPath, [path.join(__dirname, "serve_pyftpdlib.py"), rootDirectory, user, password], {
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exit = once(child, "exit");
  const [output] = await Promise.race([once(child.stdout, "data"), exit]);
  if (child.exitCode !== null) throw new Error(`pyftpdlib exited with status ${child.exitCode}`);
  return {
    port: Number(String(output)),
    async stop() {
      child.kill();
      await exit;
    },
  };
}

/** The path of a Python interpreter that has pyftpdlib. */
const pythonPath: string | undefined = process.env.PYFTPDLIB_PYTHON;

export const REAL_SERVERS: Record<string, (rootDirectory: string) => Promise<RunningServer>> = {
  "ftp-srv": startFtpSrv,
  ...(pythonPath ? { pyftpdlib: (rootDirectory: string) => startPyftpdlib(pythonPath, rootDirectory) } : {}),
};
