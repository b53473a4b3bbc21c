import { once } from "node:events";

import { createApp } from "./app";
import { checkDeployment } from "./checkDeployment";
import { runCommand } from "./cli/runCommand";
import { configSchema, parseEnvironment } from "./config";
import { createDependencies } from "./dependencies";
import { startJobWorker } from "./jobs/worker";
import { startServer } from "./startServer";

runCommand(async () => {
  const dependencies = createDependencies(parseEnvironment(configSchema, process.env));
  await checkDeployment(dependencies);
  const jobWorker = await startJobWorker(dependencies);
  const { port, stopServer } = await startServer(createApp(dependencies), dependencies);
  const stopSignal = Promise.race([once(process, "SIGINT"), once(process, "SIGTERM")]);
  dependencies.logger.info({ port }, "Server started");

  // If the worker ends by itself, `stop` rejects and the process exits, so that it gets restarted.
  await Promise.race([stopSignal, jobWorker.promise]);
  await jobWorker.stop();
  await stopServer();
  dependencies.logger.info("Server stopped");
});
