import { randomUUID } from "node:crypto";

import { countBy, mapAsync, range } from "es-toolkit";

import { CLAIM_DURATION_MS } from "@shared/rules/flagClaim";
import { MINUTE_MS, SECOND_MS } from "@shared/rules/time";
import { createChargeEndpoint } from "@shared/schemas/charges";
import { createChecksEndpoint } from "@shared/schemas/checks";
import {
  assignFlagEndpoint,
  type Assignment,
  type Flag,
  getFlagEndpoint,
  resolveFlagEndpoint,
} from "@shared/schemas/queue";
import { getTimestampFromNow } from "@test/factories/entities";
import { createOperatorOnDuty, postShiftEvent } from "@test/factories/locations";
import { buildResolution, createFlag } from "@test/factories/queue";
import type { TestOperator, TestUser } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";
import { createRealApiDevice } from "@test/support/testDevice";
import { startTestSession } from "@test/support/testRuntime";

const server = setUpTestServer();

let operator: TestOperator;
let flag: Flag;

beforeEach(async () => {
  operator = await createOperatorOnDuty(server);
  flag = await createFlag(operator);
});

function assignFlag(user: TestUser, fields: Partial<Assignment> = {}) {
  return user.callEndpoint(assignFlagEndpoint, {
    params: flag,
    body: { id: randomUUID(), agentId: user.id, ...fields },
  });
}

async function fetchFlag() {
  return (await operator.supervisor.callEndpoint(getFlagEndpoint, { params: flag })).body;
}

describe("a claim", () => {
  it("has one winner among 20 simultaneous ones", async () => {
    const officers = await mapAsync(range(20), () => operator.createUser());
    const responses = await Promise.all(officers.map((officer) => assignFlag(officer)));

    expect(countBy(responses, ({ error }) => error?.code ?? "won")).toEqual({
      won: 1,
      already_assigned: 19,
    });
  });

  it("lapses after 20 minutes", async () => {
    await assignFlag(operator.officer, { at: getTimestampFromNow(-CLAIM_DURATION_MS) });

    expect((await assignFlag(await operator.createUser())).status).toBe(200);
  });

  it.each(["break_start", "shift_end"] as const)("is released by a %s", async (type) => {
    await assignFlag(operator.officer);
    await postShiftEvent(operator.officer, type, getTimestampFromNow(0));

    expect((await fetchFlag()).assignedTo).toBeNull();
  });

  it("is not restored by a replay after its release", async () => {
    const id = randomUUID();
    await assignFlag(operator.officer, { id });
    await assignFlag(operator.officer, { agentId: null });

    expect((await assignFlag(operator.officer, { id })).body.assignedTo).toBeNull();
  });

  it("cannot be released by a colleague", async () => {
    await assignFlag(operator.officer);

    expect((await assignFlag(await operator.createUser(), { agentId: null })).body.assignedTo).toBe(
      operator.officer.id,
    );
  });

  it("does not block a colleague's resolution", async () => {
    await assignFlag(operator.supervisor);

    expect(
      (
        await operator.officer.callEndpoint(resolveFlagEndpoint, {
          params: flag,
          body: buildResolution(),
        })
      ).status,
    ).toBe(200);
  });

  it("that was made offline loses, and tells its officer", async () => {
    const services = createRealApiDevice(server, operator, operator.officer);
    const session = await startTestSession(services);
    await session.queue.downloadItems();
    services.connectivity.setOnline(false);
    await session.queue.assignItem(flag, operator.officer);
    await assignFlag(operator.supervisor);

    services.connectivity.setOnline(true);
    await session.outbox.flushOutbox();

    expect(session.queue.getState().openItems).toMatchObject([
      { assignedTo: operator.supervisor.id },
    ]);
    expect(JSON.stringify(session.syncNotices.getState())).toContain("Sam Okafor is already going");
  });
});

describe("an assignment", () => {
  it("overrides a claim", async () => {
    await assignFlag(await operator.createUser());

    expect(
      (await assignFlag(operator.supervisor, { agentId: operator.officer.id })).body,
    ).toMatchObject({ assignedTo: operator.officer.id, assignedByName: "Sam Okafor" });
  });

  it("is refused for an officer of another zone", async () => {
    const { id: agentId } = await operator.createUser({ zoneIds: [operator.otherZone.id] });

    expect((await assignFlag(operator.supervisor, { agentId })).status).toBe(400);
  });

  it("that was made offline keeps a later claim", async () => {
    await assignFlag(operator.officer);
    await assignFlag(operator.supervisor, { agentId: null, at: getTimestampFromNow(-MINUTE_MS) });

    expect((await fetchFlag()).assignedTo).toBe(operator.officer.id);
  });

  it("is forbidden to an officer", async () => {
    expect((await assignFlag(operator.officer, { agentId: operator.supervisor.id })).status).toBe(
      403,
    );
  });
});

describe("an open flag", () => {
  it("records a later check of its vehicle", async () => {
    const check = {
      id: randomUUID(),
      plate: flag.plate,
      zoneId: flag.zoneId,
      verdict: "authorised",
      source: "scan",
      at: getTimestampFromNow(SECOND_MS),
    };
    await operator.officer.callEndpoint(createChecksEndpoint, { body: { checks: [check] } });

    expect((await fetchFlag()).checkedAt).toBe(check.at);
  });

  it("records a later charge in another zone", async () => {
    const body = operator.buildNotice({
      plate: flag.plate,
      zoneId: operator.otherZone.id,
      issuedAt: getTimestampFromNow(SECOND_MS),
    });
    await operator.supervisor.callEndpoint(createChargeEndpoint, { body });

    expect(await fetchFlag()).toMatchObject({ status: "open", chargedAt: body.issuedAt });
  });
});
