import { once } from "node:events";
import type { Server, ServerResponse } from "node:http";

import { SECOND_MS } from "@shared/rules/time";

const CLOSE_TIMEOUT_MS = 10 * SECOND_MS;

function disableKeepAlive(response: ServerResponse): void {
  if (!response.headersSent) response.setHeader("Connection", "close");
}

/**
 * Returns a function that closes `server` once its requests in progress have finished.
 * `server.close` alone lets a busy keep-alive connection go on sending requests.
 */
export function createGracefulClose(server: Server): () => Promise<void> {
  const pendingResponses = new Set<ServerResponse>();

  server.prependListener("request", (_request, response) => {
    if (!server.listening) disableKeepAlive(response);
    pendingResponses.add(response);
    response.on("close", () => pendingResponses.delete(response));
  });

  return async () => {
    pendingResponses.forEach(disableKeepAlive);
    const timer = setTimeout(() => server.closeAllConnections(), CLOSE_TIMEOUT_MS);
    await once(server.close(), "close");
    clearTimeout(timer);
  };
}
