import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { request } from "node:http";
import { Agent, createServer } from "node:https";
import { type AddressInfo, connect } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";

import axios from "axios";
import { memoize, noop, range } from "es-toolkit";
import { generate } from "selfsigned";
import { WebSocket } from "ws";

import { createTemporaryDatabase, dropDatabase } from "@dev/databaseServer";
import { startInbox } from "@dev/server/inbox";
import { connectDatabase, type Database } from "@server/db/database";
import { applyMigrations } from "@server/db/migrate";
import { lockAllPlates } from "@server/features/cases/reviews/locks";
import { getPortalPath } from "@server/features/operators/portalPaths";
import { createLogger } from "@server/logger";
import { LOOKUP_LIMIT } from "@server/portal/rateLimits";
import { startSignInEndpoint } from "@shared/schemas/auth";
import { createChargeEndpoint } from "@shared/schemas/charges";
import { startConsoleSignInEndpoint } from "@shared/schemas/console/auth";
import { EVENTS_PATH } from "@shared/schemas/events";

import { createTestOperator } from "../factories/testOperator";
import { type ApiProcess, startApiProcess } from "../support/apiProcess";
import { createTestClient, wrapHttpClient } from "../support/testClient";
import { waitUntil } from "../support/waitUntil";

const DATABASE_NAME = `kerbline_test_tls_${process.pid}`;

let credentials: { key: string; cert: string };
let directory: string;
let database: Database;
let databaseUrl: string;
const cleanUps: (() => unknown)[] = [];

beforeAll(async () => {
  const certificate = await generate([{ name: "commonName", value: "127.0.0.1" }], {
    algorithm: "sha256",
    extensions: [{ name: "subjectAltName", altNames: [{ type: 7, ip: "127.0.0.1" }] }],
  });
  credentials = { key: certificate.private, cert: certificate.cert };
  directory = await mkdtemp(path.join(tmpdir(), "kerbline-tls-"));
  await writeFile(path.join(directory, "ca.pem"), certificate.cert);
  databaseUrl = await createTemporaryDatabase(DATABASE_NAME);
  database = connectDatabase(databaseUrl, createLogger("error"));
  await applyMigrations(database);
});

afterAll(async () => {
  for (const cleanUp of cleanUps.reverse()) await cleanUp();
  await database.$client.end();
  await dropDatabase(DATABASE_NAME);
  await rm(directory, { recursive: true });
});

/** Starts the production build with an SMTP server that uses TLS at once, or after STARTTLS. */
async function startApi(isImplicitTls: boolean) {
  const inbox = await startInbox(undefined, {
    ...credentials,
    secure: isImplicitTls,
    disabledCommands: ["AUTH"],
    onMailFrom: (_address, session, callback) =>
      callback(session.secure ? null : new Error("TLS is required")),
  });
  const api = await startApiProcess({
    databaseUrl,
    mediaDirectory: directory,
    smtpUrl: isImplicitTls
      ? inbox.smtpUrl.replace("smtp:", "smtps:")
      : `${inbox.smtpUrl}?requireTLS=true`,
    environment: {
      NODE_EXTRA_CA_CERTS: path.join(directory, "ca.pem"),
      PUBLIC_URL: "https://kerbline.test",
      TRUSTED_PROXIES: "127.0.0.1",
    },
  });
  cleanUps.push(inbox.closeInbox, api.stopProcess);
  return { api, inbox };
}

const getSharedApi = memoize(startApi);

/** Adds an operator to a process that the tests share. */
async function setUpOperator({ isImplicitTls = true } = {}) {
  const { api, inbox } = await getSharedApi(isImplicitTls);
  return { api, inbox, operator: await createTestOperator({ database, url: api.url }) };
}

/** Forwards as the nginx configuration in the deployment guide does, and returns its URL. */
async function startProxy({ port }: ApiProcess): Promise<string> {
  const proxy = createServer(credentials, (incoming, outgoing) => {
    const headers = { ...incoming.headers, "x-forwarded-for": incoming.socket.remoteAddress };
    incoming.pipe(
      request(
        { host: "127.0.0.1", port, path: incoming.url, method: incoming.method, headers },
        (response) => response.pipe(outgoing.writeHead(response.statusCode, response.headers)),
      ),
    );
  });
  proxy.on("upgrade", ({ url, headers }, socket) => {
    const upstream = connect(port, "127.0.0.1").on("error", noop);
    const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    upstream.write(`GET ${url} HTTP/1.1\r\n${headerLines.join("")}\r\n`);
    socket.on("error", noop).pipe(upstream).pipe(socket);
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  cleanUps.push(() => proxy.close());
  return `https://127.0.0.1:${(proxy.address() as AddressInfo).port}`;
}

function createProxyClient(baseURL: string, localAddress = "127.0.0.1") {
  return wrapHttpClient(
    axios.create({
      baseURL,
      proxy: false,
      httpsAgent: new Agent({ ca: credentials.cert, localAddress }),
    }),
  );
}

it.each([
  ["TLS", true],
  ["STARTTLS", false],
])("a sign-in code is emailed over %s", async (_name, isImplicitTls) => {
  const { api, inbox, operator } = await setUpOperator({ isImplicitTls });

  await createTestClient(api.url).callEndpoint(startSignInEndpoint, {
    body: { email: operator.officer.email },
  });

  expect(inbox.emails[0]).toMatchObject({ to: operator.officer.email });
});

it("the console's cookie is Secure behind a TLS proxy", async () => {
  const { api, inbox, operator } = await setUpOperator();
  const client = createProxyClient(await startProxy(api));
  const { email } = operator.administrator;

  await client.callEndpoint(startConsoleSignInEndpoint, { body: { email } });
  const { headers } = await client.http.post("/admin/api/auth/verify", {
    email,
    code: inbox.emails[0].signInCode,
  });

  expect(String(headers["set-cookie"])).toMatch(/; Secure/);
});

it("the event socket connects through a TLS proxy", async () => {
  const { api, operator } = await setUpOperator();
  const socket = new WebSocket((await startProxy(api)) + EVENTS_PATH, { ca: credentials.cert });
  await once(socket, "open");

  socket.send(JSON.stringify({ type: "authenticate", token: operator.officer.token }));

  expect(String((await once(socket, "message"))[0])).toContain("ready");
});

it("a rate limit counts each client's address behind a TLS proxy", async ({ skip }) => {
  skip(process.platform !== "linux", "Other systems have only one loopback address");
  const { api, operator } = await setUpOperator();
  const proxyUrl = await startProxy(api);
  const lookUp = async (address: string) =>
    (
      await createProxyClient(proxyUrl, address).http.post(
        getPortalPath(operator.slug),
        "reference=7QK4M-2XD9B&plate=AB12CDE",
      )
    ).status;

  await Promise.all(range(LOOKUP_LIMIT.maxRequestCount).map(() => lookUp("127.0.0.2")));

  expect([await lookUp("127.0.0.2"), await lookUp("127.0.0.3")]).toEqual([429, 404]);
});

it("SIGTERM ends a process whose request waits for a lock", async () => {
  const { api } = await startApi(true);
  const operator = await createTestOperator({ database, url: api.url });

  await operator.db.runTransaction(async (transaction) => {
    await lockAllPlates(transaction);
    operator.officer
      .callEndpoint(createChargeEndpoint, { body: operator.buildNotice() })
      .catch(noop);
    await waitUntil(async () => {
      const { rowCount } = await database.$client.query(
        "select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'",
      );
      expect(rowCount).toBe(1);
    });
    await api.stopProcess();
  });

  expect(api.child.exitCode).toBe(1);
});
