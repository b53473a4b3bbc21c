import { randomUUID } from "node:crypto";
import { once } from "node:events";

import { eq, sql } from "drizzle-orm";
import { range } from "es-toolkit";
import { WebSocket } from "ws";

import { signOutEndpoint } from "@shared/schemas/auth";
import { CLOSE_CODES } from "@shared/schemas/events";
import { resolveFlagEndpoint } from "@shared/schemas/queue";
import { buildResolution, createFlag } from "@test/factories/queue";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";
import { startTestServer } from "@test/support/testServer";
import { connectTestSocket, openTestSocket } from "@test/support/testSocket";
import { waitUntil } from "@test/support/waitUntil";

import { MAX_CLIENT_MESSAGE_BYTES } from "./eventServer";
import { publishAccessChange } from "./publish";
import { users } from "../../../db/schema";
import { createFlags } from "../../queue/service";

const MESSAGE_TOO_BIG_CODE = 1009;

const server = setUpTestServer();
const otherServer = setUpTestServer();

describe("delivery", () => {
  it("sends a flag that one server saved to a socket of another", async () => {
    const operator = await createTestOperator(server);
    const { items } = await connectTestSocket(otherServer, operator.officer);

    const item = await createFlag(operator);

    await waitUntil(() => expect(items).toEqual([item]));
  });

  it("sends an officer only the flags of their zones", async () => {
    const operator = await createTestOperator(server);
    const { items } = await connectTestSocket(server, operator.officer);

    await createFlag(operator, { zoneId: operator.otherZone.id });
    const item = await createFlag(operator);

    await waitUntil(() => expect(items).toEqual([item]));
  });

  it("sends a supervisor only the flags of their operator", async () => {
    const operator = await createTestOperator(server);
    const { items } = await connectTestSocket(server, operator.supervisor);

    await createFlag(await createTestOperator(server));
    const item = await createFlag(operator, { zoneId: operator.otherZone.id });

    await waitUntil(() => expect(items).toEqual([item]));
  });

  it("sends another user's resolution", async () => {
    const operator = await createTestOperator(server);
    const { items } = await connectTestSocket(server, operator.officer);
    const item = await createFlag(operator);

    const { body: resolvedItem } = await operator.supervisor.callEndpoint(resolveFlagEndpoint, {
      params: item,
      body: buildResolution(),
    });

    await waitUntil(() => expect(items).toEqual([item, resolvedItem]));
  });

  it("sends every flag of a batch of 1,000 with reasons of the maximum length", async () => {
    const { db, zone, officer } = await createTestOperator(server);
    const { items } = await connectTestSocket(server, officer);
    const reason = "駐".repeat(200);

    await createFlags(
      db,
      range(1000).map((index) => ({ plate: `AB${index}`, zoneId: zone.id, reason })),
    );

    await waitUntil(() => expect(items.length).toBe(1000));
  });
});

describe("access", () => {
  it("refuses a token of the console", async () => {
    const { administrator } = await createTestOperator(server);

    const { closeCode } = await connectTestSocket(server, administrator);

    expect(await closeCode).toBe(CLOSE_CODES.unauthenticated);
  });

  it("refuses a first message that is not JSON", async () => {
    const { socket, closeCode } = await openTestSocket(server);

    socket.send("hello");

    expect(await closeCode).toBe(CLOSE_CODES.unauthenticated);
  });

  it("refuses an oversized message", async () => {
    const { socket, closeCode } = await openTestSocket(server);

    socket.send("x".repeat(MAX_CLIENT_MESSAGE_BYTES + 1));

    expect(await closeCode).toBe(MESSAGE_TOO_BIG_CODE);
  });

  it("refuses an upgrade on another path", async () => {
    await expect(once(new WebSocket(`${server.url}/queue`), "open")).rejects.toThrow("400");
  });

  it("closes the socket when the user signs out through another server", async () => {
    const { officer } = await createTestOperator(server);
    const { closeCode } = await connectTestSocket(otherServer, officer);

    await officer.callEndpoint(signOutEndpoint);

    expect(await closeCode).toBe(CLOSE_CODES.accessChanged);
  });

  it("keeps the socket open when another user's access changes", async () => {
    const operator = await createTestOperator(server);
    const { items } = await connectTestSocket(server, operator.officer);

    await publishAccessChange(operator.db, operator.supervisor.id);
    const item = await createFlag(operator);

    await waitUntil(() => expect(items).toEqual([item]));
  });

  it.each([{ active: false }, { zoneIds: [] }, { role: "supervisor" }])(
    "closes the socket when an administrator sets %j",
    async (changes) => {
      const { officer, administrator } = await createTestOperator(server);
      const { closeCode } = await connectTestSocket(otherServer, officer);

      const response = await administrator.http.patch(`/admin/api/users/${officer.id}`, changes);

      expect(response.status).toBe(200);
      expect(await closeCode).toBe(CLOSE_CODES.accessChanged);
    },
  );

  it("refuses a deactivated user", async () => {
    const { db, officer } = await createTestOperator(server);
    await db.update(users, { active: false }, eq(users.id, officer.id));

    const { closeCode } = await connectTestSocket(server, officer);

    expect(await closeCode).toBe(CLOSE_CODES.unauthenticated);
  });
});

describe("after the LISTEN connection is lost", () => {
  // The name identifies this server's connection among those of other test files.
  const applicationName = randomUUID();
  let namedServer;

  beforeAll(async () => {
    const databaseUrl = new URL(server.config.DATABASE_URL);
    databaseUrl.searchParams.set("application_name", applicationName);
    namedServer = await startTestServer({
      config: { ...server.config, DATABASE_URL: databaseUrl.href },
    });
  });
  afterAll(() => namedServer.stopServer());

  /** Resolves to the code with which the server then closes a socket of `user`. */
  async function terminateListenConnection(user) {
    const { closeCode } = await connectTestSocket(namedServer, user);
    await server.database.execute(sql`select pg_terminate_backend(pid) from pg_stat_activity
      where application_name = ${applicationName}`);
    return closeCode;
  }

  it("makes phones reconnect, so that they refresh their queues", async () => {
    const { officer } = await createTestOperator(server);

    expect(await terminateListenConnection(officer)).toBe(CLOSE_CODES.reconnectRequired);
  });

  it("sends flags again", async () => {
    const operator = await createTestOperator(server);
    await terminateListenConnection(operator.officer);
    const { items } = await connectTestSocket(namedServer, operator.officer);

    const item = await createFlag(operator);

    await waitUntil(() => expect(items).toEqual([item]));
  });
});
