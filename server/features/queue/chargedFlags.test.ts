import { eq } from "drizzle-orm";
import { range } from "es-toolkit";

import { HOUR_MS } from "@shared/rules/time";
import { type ChargeNotice, createChargeEndpoint } from "@shared/schemas/charges";
import { type Flag, resolveFlagEndpoint } from "@shared/schemas/queue";
import { getTimestampFromNow } from "@test/factories/entities";
import { buildResolution, createFlag } from "@test/factories/queue";
import { createTestOperator, type TestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

import { getFlag } from "./queries";
import { activityEvents } from "../../db/schema";

const server = setUpTestServer();

let operator: TestOperator;
beforeEach(async () => {
  operator = await createTestOperator(server);
});

async function submitCharge(overrides: Partial<ChargeNotice> = {}) {
  const body = operator.buildNotice(overrides);
  return (await operator.officer.callEndpoint(createChargeEndpoint, { body })).body;
}

function submitResolution(flag: Flag, overrides) {
  const body = buildResolution(overrides);
  return operator.supervisor.callEndpoint(resolveFlagEndpoint, { params: flag, body });
}

function listResolveEvents() {
  const isResolveEvent = eq(activityEvents.type, "resolve");
  return operator.db.select({ refId: activityEvents.refId }, activityEvents, isResolveEvent);
}

describe("a new charge", () => {
  it("resolves every earlier open flag of its plate and zone", async () => {
    const flags = [await createFlag(operator), await createFlag(operator)];

    const charge = await submitCharge();

    const expectedFlag = {
      outcome: "charged",
      chargeId: charge.id,
      resolvedBy: operator.officer.id,
    };
    const storedFlags = await Promise.all(flags.map(({ id }) => getFlag(operator.db, id)));
    expect(storedFlags).toMatchObject([expectedFlag, expectedFlag]);
  });

  it("resolves its source flag after a confusable character was corrected", async () => {
    const flag = await createFlag(operator, { plate: "KL6BXRT" });

    await submitCharge({ queueItemId: flag.id });

    expect((await getFlag(operator.db, flag.id)).outcome).toBe("charged");
  });

  it("leaves open a flag that was raised after the time of issue", async () => {
    const flag = await createFlag(operator);

    await submitCharge({ issuedAt: getTimestampFromNow(-HOUR_MS) });

    expect((await getFlag(operator.db, flag.id)).status).toBe("open");
  });

  it("leaves open a source flag in another zone", async () => {
    const flag = await createFlag(operator, { zoneId: operator.otherZone.id });

    await submitCharge({ queueItemId: flag.id });

    expect((await getFlag(operator.db, flag.id)).status).toBe("open");
  });

  it("leaves open a source flag of another plate", async () => {
    const flag = await createFlag(operator, { plate: "AB12CDE" });

    await submitCharge({ queueItemId: flag.id });

    expect((await getFlag(operator.db, flag.id)).status).toBe("open");
  });

  it("gets a review exactly when a concurrent resolution wins its source flag", async () => {
    for (const plate of range(10).map((index) => `AB${index}`)) {
      const flag = await createFlag(operator, { plate });

      const [charge, { status }] = await Promise.all([
        submitCharge({ plate, queueItemId: flag.id }),
        submitResolution(flag, { outcome: "authorised" }),
      ]);

      expect(charge.reviews).toHaveLength(status === 200 ? 1 : 0);
    }
  });
});

describe("a separate resolution with the outcome charged", () => {
  it("succeeds after its charge resolved the flag, without a second activity event", async () => {
    const flag = await createFlag(operator);
    const { id: chargeId } = await submitCharge();

    const response = await submitResolution(flag, { outcome: "charged", chargeId });

    expect(response).toMatchObject({ status: 200, body: { chargeId } });
    expect(await listResolveEvents()).toEqual([{ refId: flag.id }]);
  });

  it("is refused for a charge in another zone", async () => {
    const flag = await createFlag(operator, { zoneId: operator.otherZone.id });
    const { id: chargeId } = await submitCharge();

    const response = await submitResolution(flag, { outcome: "charged", chargeId });

    expect(response).toMatchObject({ status: 409, error: { code: "zone_mismatch" } });
  });
});
