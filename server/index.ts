import { once } from "node:events";

import { createApp } from "./app";
import { checkDeployment } from "./checkDeployment";
import { runCommand } from "./cli/runCommand";
import { configSchema, parseEnvironment } from "./config";
import { createDependencies } from "./dependencies";
import { startServer } from "./startServer";

runCommand(async () => {
  const dependencies = createDependencies(parseEnvironment(configSchema, process.env));
  await checkDeployment(dependencies);
  const { port, stopServer } = await startServer(createApp(dependencies), dependencies);
  const stopSignal = Promise.race([once(process, "SIGINT"), once(process, "SIGTERM")]);
  dependencies.logger.info({ port }, "Server started");

  await stopSignal;
  await stopServer();
  dependencies.logger.info("Server stopped");
});
