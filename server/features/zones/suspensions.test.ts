import { DAY_MS, MINUTE_MS } from "@shared/rules/time";
import { createChargeEndpoint } from "@shared/schemas/charges";
import { createSuspensionEndpoint, endSuspensionEndpoint } from "@shared/schemas/suspensions";
import { buildSuspension, getTimestampFromNow } from "@test/factories/entities";
import { createTestOperator, type TestOperator } from "@test/factories/testOperator";
import { createSocketDevice, startConnectedSession } from "@test/support/connectedPhone";
import { setUpTestServer } from "@test/support/setUpTestServer";
import { waitUntil } from "@test/support/waitUntil";

import { violationCodes } from "../../db/schema";

const server = setUpTestServer();
let operator: TestOperator;

beforeEach(async () => {
  operator = await createTestOperator(server);
});

async function suspendZones(overrides = {}) {
  return operator.supervisor.callEndpoint(createSuspensionEndpoint, {
    body: buildSuspension(overrides),
  });
}

async function listReviewReasons(overrides = {}) {
  const { body } = await operator.officer.callEndpoint(createChargeEndpoint, {
    body: operator.buildNotice(overrides),
  });
  return body.reviews.map(({ reason }) => reason);
}

describe("a suspension", () => {
  it("reaches an officer's open phone", async () => {
    const session = await startConnectedSession(
      createSocketDevice(server, operator, operator.officer),
    );

    const { body } = await suspendZones();

    await waitUntil(() => expect(session.suspensions.getState().items).toEqual([body]));
  });

  it("is refused with an end before its start", async () => {
    const { error } = await suspendZones({ endsAt: getTimestampFromNow(-DAY_MS) });

    expect(error.fields).toEqual({ endsAt: "Choose an end after the start" });
  });
});

describe("a charge during a suspension", () => {
  it("opens a review", async () => {
    await suspendZones();

    expect(await listReviewReasons()).toEqual(["free_parking"]);
  });

  it("opens a review if it arrives after the suspension was ended", async () => {
    await operator.supervisor.callEndpoint(endSuspensionEndpoint, {
      params: (await suspendZones()).body,
    });

    expect(await listReviewReasons({ issuedAt: getTimestampFromNow(-MINUTE_MS) })).toEqual([
      "free_parking",
    ]);
  });

  it("opens none if the officer acknowledged it", async () => {
    await suspendZones();

    expect(await listReviewReasons({ advisories: ["free_parking"] })).toEqual([]);
  });

  it("opens none for a code that applies at all times", async () => {
    await suspendZones();
    await operator.db.update(violationCodes, { appliesAtAllTimes: true }, undefined);

    expect(await listReviewReasons()).toEqual([]);
  });
});
