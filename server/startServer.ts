import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

import { SECOND_MS } from "@shared/rules/time";

import { closeDependencies, type Dependencies } from "./dependencies";
import { startEventServer } from "./features/events/eventServer";

const SHUTDOWN_TIMEOUT_MS = 10 * SECOND_MS;

export interface RunningServer {
  port: number;
  /** Lets requests in progress finish, then closes the server and its dependencies. */
  stopServer: () => Promise<void>;
}

export async function startServer(
  app: RequestListener,
  dependencies: Dependencies,
): Promise<RunningServer> {
  const server = createServer(app);
  server.listen(dependencies.config.PORT, dependencies.config.HOST);
  await once(server, "listening");
  const { stopEventServer } = await startEventServer(server, dependencies);

  async function stopServer(): Promise<void> {
    const shutdownTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await Promise.all([stopEventServer(), once(server.close(), "close")]);
    clearTimeout(shutdownTimer);
    await closeDependencies(dependencies);
  }

  return { port: (server.address() as AddressInfo).port, stopServer };
}
