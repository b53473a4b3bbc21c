import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";

import axios from "axios";

import { waitUntil } from "./waitUntil";

export interface ApiProcessOptions {
  databaseUrl: string;
  mediaDirectory: string;
  smtpUrl?: string;
  /** By default, a free port. */
  port?: number;
  /** Further variables. */
  environment?: Record<string, string>;
}

export interface ApiProcess {
  url: string;
  port: number;
  child: ChildProcess;
  /** Sends `signal`, and resolves when the process has exited. */
  stopProcess: (signal?: NodeJS.Signals) => Promise<void>;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

/** Runs the production build on loopback with its default settings. Requires `npm run build`. */
export async function startApiProcess(options: ApiProcessOptions): Promise<ApiProcess> {
  const port = options.port ?? (await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, ["dist/server.js"], {
    stdio: ["ignore", "ignore", "inherit"],
    env: {
      NODE_ENV: "production",
      DATABASE_URL: options.databaseUrl,
      SMTP_URL: options.smtpUrl ?? "smtp://127.0.0.1",
      MAIL_FROM: "kerbline@operator.test",
      PUBLIC_URL: url,
      MEDIA_DIRECTORY: options.mediaDirectory,
      HOST: "127.0.0.1",
      PORT: String(port),
      ...options.environment,
    },
  });
  const exit = once(child, "exit");
  await waitUntil(() => axios.get(`${url}/health`, { proxy: false }));

  return {
    url,
    port,
    child,
    stopProcess: async (signal = "SIGTERM") => {
      child.kill(signal);
      await exit;
    },
  };
}
