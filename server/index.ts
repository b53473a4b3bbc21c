import { once } from "node:events";

import { createApp } from "./app";
import { runCommand } from "./cli/runCommand";
import { configSchema, parseEnvironment } from "./config";
import { createDependencies } from "./dependencies";
import { startServer } from "./startServer";

runCommand(async () => {
  const dependencies = createDependencies(parseEnvironment(configSchema, process.env));
  const { port, stopServer } = await startServer(createApp(dependencies), dependencies);
  dependencies.logger.info({ port }, "Server started");

  await Promise.race([once(process, "SIGINT"), once(process, "SIGTERM")]);
  await stopServer();
  dependencies.logger.info("Server stopped");
});
