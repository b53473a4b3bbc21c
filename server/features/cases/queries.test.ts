import { randomUUID } from "node:crypto";

import { range } from "es-toolkit";

import { MINUTE_MS } from "@shared/rules/time";
import { countOpenCasesEndpoint } from "@shared/schemas/decisions";
import {
  decideDisputeEndpoint,
  getDisputeEndpoint,
  listDisputesEndpoint,
} from "@shared/schemas/disputes";
import { listReviewsEndpoint } from "@shared/schemas/reviews";
import { buildDecision, openDispute, openReview, TEST_STATEMENT } from "@test/factories/decisions";
import { getTimestampFromNow } from "@test/factories/entities";
import { createTestOperator, type TestUser } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

import { submitDispute } from "./disputes/submitDispute";
import { CASE_PAGE_SIZE } from "./queries";
import { reviews } from "../../db/schema";

const server = setUpTestServer();

/** An operator with one open and one decided dispute. */
async function createDisputes() {
  const operator = await createTestOperator(server);
  const { db, supervisor, insertCharge } = operator;
  const charge = await insertCharge();
  const open = await openDispute(db, charge.id);
  const decided = await openDispute(db, (await insertCharge()).id);
  await supervisor.callEndpoint(decideDisputeEndpoint, {
    params: { id: decided },
    body: buildDecision("upheld"),
  });
  return { ...operator, charge, disputeIds: { open, decided } };
}

async function listReviewIdsOfTwoPages(supervisor: TestUser, status: string): Promise<string[]> {
  const firstPage = (await supervisor.callEndpoint(listReviewsEndpoint, { query: { status } }))
    .body;
  const query = { status, cursor: firstPage.cursor };
  const secondPage = (await supervisor.callEndpoint(listReviewsEndpoint, { query })).body;
  return [...firstPage.items, ...secondPage.items].map(({ id }) => id);
}

describe("GET /disputes", () => {
  it.each(["open", "decided"] as const)("lists only the operator's %s disputes", async (status) => {
    await createDisputes();
    const { supervisor, disputeIds } = await createDisputes();

    const { body } = await supervisor.callEndpoint(listDisputesEndpoint, { query: { status } });

    expect(body.items).toMatchObject([{ id: disputeIds[status] }]);
  });

  it("includes the statement and the charge", async () => {
    const { supervisor, officer, charge } = await createDisputes();

    const { body } = await supervisor.callEndpoint(listDisputesEndpoint, {
      query: { status: "open" },
    });

    expect(body.items).toMatchObject([
      { statement: TEST_STATEMENT, charge: { id: charge.id, agentName: officer.name } },
    ]);
  });
});

describe("GET /disputes/:id", () => {
  it("returns every statement, oldest first", async () => {
    const { supervisor, db, charge, disputeIds } = await createDisputes();
    await submitDispute(db, {
      chargeId: charge.id,
      statement: "I found the receipt.",
      email: null,
      submittedAt: getTimestampFromNow(MINUTE_MS),
    });

    const { body } = await supervisor.callEndpoint(getDisputeEndpoint, {
      params: { id: disputeIds.open },
    });

    expect(body.statements).toMatchObject([
      { statement: TEST_STATEMENT },
      { statement: "I found the receipt." },
    ]);
  });
});

describe("GET /reviews", () => {
  it("pages through open reviews, oldest first", async () => {
    const { supervisor, db, insertCharge } = await createTestOperator(server);
    const { id: chargeId } = await insertCharge();
    const rows = range(CASE_PAGE_SIZE + 1).map((index) => ({
      id: randomUUID(),
      chargeId,
      reason: "void_request" as const,
      openedAt: getTimestampFromNow(index * MINUTE_MS),
    }));
    await db.insert(reviews, rows);

    expect(await listReviewIdsOfTwoPages(supervisor, "open")).toEqual(rows.map(({ id }) => id));
  });

  it("pages through decided reviews, latest decision first", async () => {
    const { supervisor, db, insertCharge } = await createTestOperator(server);
    const { id: chargeId } = await insertCharge();
    const rows = range(CASE_PAGE_SIZE + 1).map((index) => ({
      id: randomUUID(),
      chargeId,
      reason: "void_request" as const,
      status: "confirmed" as const,
      decidedAt: getTimestampFromNow(-index * MINUTE_MS),
    }));
    await db.insert(reviews, rows);

    expect(await listReviewIdsOfTwoPages(supervisor, "decided")).toEqual(rows.map(({ id }) => id));
  });
});

describe("GET /reports/open-cases", () => {
  it("counts the open disputes and reviews", async () => {
    const { supervisor, db, charge } = await createDisputes();
    await Promise.all([openReview(db, charge.id), openReview(db, charge.id)]);

    const { body } = await supervisor.callEndpoint(countOpenCasesEndpoint);

    expect(body).toEqual({ disputeCount: 1, reviewCount: 2 });
  });
});
