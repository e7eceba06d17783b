import fs from "node:fs/promises";
import { UserError } from "../../src/Model/errors";
import type { HostConnection } from "../../src/Model/Workspace";
import type { FtpLogin } from "../../src/Services/Ftp/FtpClient";
import { resolveFtpPath } from "../../src/Services/Ftp/ftpPaths";
import { NodeStorage } from "../node/NodeStorage";
import { openNodeFtpStorage } from "../node/openNodeFtpStorage";

const DEFAULT_FTP_PORT = 21;

export function parseFtpUrl(text: string): { login: FtpLogin; basePath: string } {
  try {
    const url = new URL(text);
    // An unescaped "#" or "?" would cut the path short, and so select another directory.
    if (url.protocol !== "ftp:" || /[#?]/.test(text)) throw new URIError();
    const login = {
      host: url.hostname.replace(/^\[|\]$/g, ""),
      port: url.port === "" ? DEFAULT_FTP_PORT : Number(url.port),
      user: decodeURIComponent(url.username),
      password: decodeURIComponent(url.password),
    };
    return { login, basePath: resolveFtpPath(decodeURIComponent(url.pathname)) };
  } catch {
    // The original error holds the URL, and with it the password.
    throw new UserError("The FTP address must be ftp://user:password@host:port/path, with % # ? / percent-encoded");
  }
}

/** `hostArgument` is the value of --host: a directory or an ftp:// URL. */
export async function openHost(hostArgument: string): Promise<HostConnection> {
  if (/^[a-z]+:\/\//i.test(hostArgument)) {
    const { login, basePath } = parseFtpUrl(hostArgument);
    const directoryId = `ftp:${login.user}@${login.host}:${login.port}${basePath}`;
    return { directoryId, host: openNodeFtpStorage({ login, basePath }), downloads: null };
  }
  const directory = await fs.realpath(hostArgument);
  return { directoryId: `direct:${directory}`, host: new NodeStorage(directory), downloads: null };
}
