import { randomUUID } from "node:crypto";

import { range } from "es-toolkit";

import { buildPaymentSession, buildPermit } from "@test/factories/entities";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";
import { connectTestSocket } from "@test/support/testSocket";
import { waitUntil } from "@test/support/waitUntil";

import { MAX_PUSHED_RECORD_COUNT, publishListChange, publishRecords } from "./publish";

const server = setUpTestServer();

/** `readMessages` returns all that was published before its call, because a marker follows it. */
async function connectUser(role: "officer" | "supervisor") {
  const operator = await createTestOperator(server);
  const { messages } = await connectTestSocket(server, operator[role]);

  async function readMessages() {
    await publishListChange(operator.db, "user", "everyone");
    await waitUntil(() => expect(messages.at(-1)).toMatchObject({ list: "user" }));
    return messages.slice(1, -1);
  }
  return { ...operator, readMessages };
}

describe("publishRecords", () => {
  it("sends an officer only the records of their zones", async () => {
    const { db, zone, otherZone, readMessages } = await connectUser("officer");
    const payment = buildPaymentSession({ zoneId: zone.id });

    await publishRecords(db, "paymentSessions", [
      payment,
      buildPaymentSession({ zoneId: otherZone.id }),
    ]);

    expect(await readMessages()).toEqual([
      { type: "records", list: "paymentSessions", items: [payment], deletedIds: [] },
    ]);
  });

  it("sends only the id of a record that left the officer's zones", async () => {
    const { db, zone, otherZone, readMessages } = await connectUser("officer");
    const permit = buildPermit({ zoneIds: [zone.id] });

    await publishRecords(db, "permits", [{ ...permit, zoneIds: [otherZone.id] }], [permit]);

    expect(await readMessages()).toMatchObject([{ items: [], deletedIds: [permit.id] }]);
  });

  it("sends a supervisor a record that moved to another zone", async () => {
    const { db, zone, otherZone, readMessages } = await connectUser("supervisor");
    const permit = buildPermit({ zoneIds: [otherZone.id] });

    await publishRecords(db, "permits", [permit], [{ ...permit, zoneIds: [zone.id] }]);

    expect(await readMessages()).toMatchObject([{ items: [permit], deletedIds: [] }]);
  });

  it("sends the deletion of a record that has no new state", async () => {
    const { db, zone, readMessages } = await connectUser("supervisor");
    const permit = buildPermit({ zoneIds: [zone.id] });

    await publishRecords(db, "permits", [], [permit]);

    expect(await readMessages()).toMatchObject([{ items: [], deletedIds: [permit.id] }]);
  });

  it("sends the list's name for a record that exceeds a NOTIFY payload", async () => {
    const { db, zone, readMessages } = await connectUser("officer");
    const zoneIds = [zone.id, ...range(500).map(() => randomUUID())];

    await publishRecords(db, "permits", [buildPermit({ zoneIds })]);

    expect(await readMessages()).toMatchObject([{ type: "listChange", list: "permits" }]);
  });

  it("sends the list's name for a bulk change", async () => {
    const { db, zone, readMessages } = await connectUser("officer");
    const permits = range(MAX_PUSHED_RECORD_COUNT + 1).map(() =>
      buildPermit({ zoneIds: [zone.id] }),
    );

    await publishRecords(db, "permits", permits);

    expect(await readMessages()).toMatchObject([{ type: "listChange", list: "permits" }]);
  });

  it("sends nothing from a transaction that rolls back", async () => {
    const { db, zone, readMessages } = await connectUser("officer");

    const result = db.runTransaction(async (transaction) => {
      await publishRecords(transaction, "permits", [buildPermit({ zoneIds: [zone.id] })]);
      throw new Error("rollback");
    });

    await expect(result).rejects.toThrow("rollback");
    expect(await readMessages()).toEqual([]);
  });
});

describe("publishListChange", () => {
  it("sends nothing to an officer outside the audience", async () => {
    const { db, readMessages } = await connectUser("officer");

    await publishListChange(db, "cases", "supervisors");

    expect(await readMessages()).toEqual([]);
  });

  it("sends nothing to another operator", async () => {
    const { readMessages } = await connectUser("supervisor");

    await publishListChange((await createTestOperator(server)).db, "zones", "everyone");

    expect(await readMessages()).toEqual([]);
  });
});
