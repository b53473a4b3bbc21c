import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { type ClientRequest, get, type IncomingMessage, type Server } from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";

import { type SQL, sql } from "drizzle-orm";
import { noop, range } from "es-toolkit";
import express from "express";

import { setUpTestServer } from "@test/support/setUpTestServer";
import { waitUntil } from "@test/support/waitUntil";

import { MAX_CONCURRENT_EXPORT_COUNT, sendCsv } from "./sendCsv";
import { scopeToOperator } from "../../db/ScopedDatabase";

/** A terabyte of rows, each of which starts with the id of the PostgreSQL process. */
const ENDLESS_QUERY = sql`select pg_backend_pid(), generate_series(1, 1e9), repeat('x', 1000)`;

const server = setUpTestServer();
let csvServer: Server;

/** Serves `query` as CSV. `results` has the error of each `sendCsv` call, or undefined. */
async function serveQuery(query: SQL) {
  const db = scopeToOperator(server.database, randomUUID());
  const results: Promise<unknown>[] = [];
  csvServer = express()
    .get("/", (_request, response) => {
      results.push(sendCsv(db, query, response, "rows.csv").catch((error: unknown) => error));
    })
    .listen(0, "127.0.0.1");
  await once(csvServer, "listening");
  return { results };
}

function sendRequest(): ClientRequest {
  const { port } = csvServer.address() as AddressInfo;
  return get({ host: "127.0.0.1", port }).on("error", noop).on("response", noop);
}

async function startDownload(): Promise<IncomingMessage> {
  const [response] = await once(sendRequest(), "response");
  return response as IncomingMessage;
}

/** Reads as far as the first row of `ENDLESS_QUERY`, and leaves the rest unread. */
async function readProcessId(download: IncomingMessage): Promise<string> {
  let content = "";
  for await (const chunk of download.iterator({ destroyOnReturn: false })) {
    content += String(chunk);
    const processId = /\n(\d+),/.exec(content)?.[1];
    if (processId) return processId;
  }
  throw new Error("The download ended before its first row");
}

async function getProcessActivity(processId: string) {
  const query = sql`select wait_event from pg_stat_activity where pid = ${processId}`;
  return (await server.database.execute(query)).rows;
}

function countBusyConnections(): number {
  const { totalCount, idleCount } = server.database.$client;
  return totalCount - idleCount;
}

describe("sendCsv", () => {
  afterEach(async () => {
    csvServer.closeAllConnections();
    await once(csvServer.close(), "close");
    await waitUntil(() => expect(countBusyConnections()).toBe(0));
  });

  it("escapes the parameters of the query", async () => {
    const value = "O'Neill \\ $1";
    await serveQuery(sql`select ${value} as name`);

    expect(await text(await startDownload())).toBe(`name\n${value}\n`);
  });

  it("pauses the query while the client does not read", async () => {
    await serveQuery(ENDLESS_QUERY);

    const processId = await readProcessId(await startDownload());

    await waitUntil(async () =>
      expect(await getProcessActivity(processId)).toEqual([{ wait_event: "ClientWrite" }]),
    );
  });

  it("ends the query without an error when the client disconnects", async () => {
    const { results } = await serveQuery(ENDLESS_QUERY);
    const download = await startDownload();
    const processId = await readProcessId(download);

    download.destroy();

    expect(await Promise.all(results)).toEqual([undefined]);
    await waitUntil(async () => expect(await getProcessActivity(processId)).toEqual([]));
  });

  it("aborts the response when the query fails after its first rows", async () => {
    const { results } = await serveQuery(
      sql`select repeat('x', 1000), 1 / (1000 - generate_series(1, 1000))`,
    );

    await expect(startDownload().then(text)).rejects.toMatchObject({ code: "ECONNRESET" });
    expect(await Promise.all(results)).toMatchObject([{ message: "division by zero" }]);
  });

  it("limits the connections that stalled exports hold", async () => {
    const { results } = await serveQuery(ENDLESS_QUERY);

    const requests = range(12).map(sendRequest);

    await waitUntil(() => expect(results).toHaveLength(requests.length));
    expect(countBusyConnections()).toBe(MAX_CONCURRENT_EXPORT_COUNT);
  });
});
