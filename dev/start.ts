import { type ChildProcess, fork } from "node:child_process";
import { once } from "node:events";
import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";

import { Router } from "express";

import { runCommand } from "@server/cli/runCommand";
import { getDefaultPortalUrl } from "@server/features/operators/queries";

import { OPERATOR_SLUG } from "./seed/operators";
import { TEST_LOGINS } from "./seed/staff";
import { startDevServer } from "./server";

const DEFAULT_API_PORT = "3000";
const DEFAULT_METRO_PORT = "8081";

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === "IPv4" && !candidate.internal);
  if (!lanInterface) throw new Error("--device needs a network interface with an IPv4 address");
  return lanInterface.address;
}

function startMetro(isForDevice: boolean, port: string, apiUrl: string): ChildProcess {
  const projectArguments = isForDevice ? [".", "--dev-client"] : ["dev", "--localhost"];
  const metro = fork(
    require.resolve("expo/bin/cli"),
    ["start", ...projectArguments, "--port", port],
    {
      execArgv: [],
      // On a terminal Expo prints a QR code for phones, which cannot run the browser's stand-ins.
      silent: !isForDevice,
      env: {
        ...process.env,
        EXPO_PUBLIC_API_URL: apiUrl,
        EXPO_NO_METRO_LAZY: "1",
        EXPO_NO_TYPESCRIPT_SETUP: "1",
      },
    },
  );
  metro.stdout?.pipe(process.stdout);
  metro.stderr?.pipe(process.stderr);
  return metro;
}

function printTable(title: string, rows: Record<string, string>): void {
  const lines = Object.entries(rows).map(([label, value]) => `  ${label.padEnd(28)}${value}`);
  console.log(["", title, ...lines].join("\n"));
}

runCommand(async () => {
  const { values } = parseArgs({ options: { device: { type: "boolean", default: false } } });
  const host = values.device ? findLanAddress() : "localhost";
  const url = `http://${host}:${process.env.PORT ?? DEFAULT_API_PORT}`;
  const metroPort = process.env.RCT_METRO_PORT ?? DEFAULT_METRO_PORT;

  console.log("Preparing the development database…");
  const pageRouter = Router();
  const server = await startDevServer({
    databaseName: "kerbline_dev",
    mediaDirectory: ".data/media",
    historyDayCount: 14,
    url,
    pageRouter,
    onEmail: ({ to, subject, signInCode }) =>
      console.log(`Email to ${to}: ${signInCode ?? subject}`),
  });

  const { createServer: createViteServer } = await import("vite");
  const vite = await createViteServer({ root: "admin", server: { middlewareMode: true } });
  pageRouter.get("/admin", (request, response, next) =>
    request.path.endsWith("/") ? next() : response.redirect("/admin/"),
  );
  pageRouter.get(/^\/admin\/(?!api\/)/, vite.middlewares);

  printTable("Addresses", {
    "Phone app": `http://${host}:${metroPort}`,
    Console: `${url}/admin/`,
    "Motorist portal": getDefaultPortalUrl(url, OPERATOR_SLUG),
    "Inbox with sign-in codes": `${url}/dev/inbox`,
  });
  printTable("Test logins", TEST_LOGINS);
  console.log("\nThe app's first load takes about a minute. Press Ctrl-C to stop.\n");

  const metro = startMetro(values.device, metroPort, url);
  await Promise.race([once(metro, "exit"), once(process, "SIGINT"), once(process, "SIGTERM")]);
  metro.kill();
  await Promise.all([vite.close(), server.stopServer()]);
  process.exit();
});
