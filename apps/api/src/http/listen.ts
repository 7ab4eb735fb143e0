import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { getRequestListener } from "@hono/node-server";

export interface Listening {
  url: string;
  /** Stops listening, and waits for the requests under way. */
  close(): Promise<void>;
}

const LAST_REQUESTS_MS = 20_000;

export async function listen(
  app: { fetch: Parameters<typeof getRequestListener>[0] },
  port = 0,
  host = "127.0.0.1",
): Promise<Listening> {
  // Longer than proxies and clients keep a connection, so that none is closed under them.
  const server = createServer({ keepAliveTimeout: 120_000 }, getRequestListener(app.fetch));
  await once(server.listen(port, host), "listening");
  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    async close() {
      const closed = once(server.close(), "close");
      const sweep = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), LAST_REQUESTS_MS);
      await closed;
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
