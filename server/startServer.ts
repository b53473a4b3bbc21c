import { once } from "node:events";
import type { AddressInfo } from "node:net";

import type { Express } from "express";

import { closeDependencies, type Dependencies } from "./dependencies";
import { startEventServer } from "./features/sync/events/eventServer";
import { createHttpServer } from "./http/createHttpServer";
import { createGracefulClose } from "./http/gracefulClose";

export interface RunningServer {
  port: number;
  /** Lets requests in progress finish, then closes the server and its dependencies. */
  stopServer: () => Promise<void>;
}

export async function startServer(
  app: Express,
  dependencies: Dependencies,
): Promise<RunningServer> {
  const server = createHttpServer(app);
  const closeServer = createGracefulClose(server);
  server.listen(dependencies.config.PORT, dependencies.config.HOST);
  await once(server, "listening");
  const { stopEventServer } = await startEventServer(server, dependencies);

  async function stopServer(): Promise<void> {
    await Promise.all([stopEventServer(), closeServer()]);
    await closeDependencies(dependencies);
  }

  return { port: (server.address() as AddressInfo).port, stopServer };
}
