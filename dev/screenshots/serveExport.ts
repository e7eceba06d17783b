import { once } from "node:events";
import http from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";
import serveStatic from "serve-static";

const EXPORT_DIRECTORY = path.join(__dirname, "../dist");

/** Serves the output of `npm run export:browser` on a free loopback port. */
export async function serveExport(): Promise<{ url: string; close(): void }> {
  const serve = serveStatic(EXPORT_DIRECTORY);
  const server = http.createServer((request, response) =>
    serve(request, response, () => response.writeHead(404).end()),
  );
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => void server.close().closeAllConnections(),
  };
}
