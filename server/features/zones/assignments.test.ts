import { randomUUID } from "node:crypto";

import { MAX_CLOCK_ERROR_MS } from "@shared/rules/clock";
import { HOUR_MS } from "@shared/rules/time";
import { createPrintEndpoint } from "@shared/schemas/chargePrints";
import { createChargeEndpoint } from "@shared/schemas/charges";
import { userEndpoints } from "@shared/schemas/console/users";
import { endObservationEndpoint } from "@shared/schemas/observations";
import { getTimestampFromNow } from "@test/factories/entities";
import { buildObservation } from "@test/factories/issuing";
import { createTestOperator, type TestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

import { observations } from "../../db/schema";

const BEFORE_CHANGE = getTimestampFromNow(-HOUR_MS);
const AFTER_CHANGE = getTimestampFromNow(MAX_CLOCK_ERROR_MS);

const server = setUpTestServer();
let operator: TestOperator;

beforeEach(async () => {
  operator = await createTestOperator(server);
});

async function updateUser({ id }: { id: string }, body: object): Promise<void> {
  await operator.administrator.callEndpoint(userEndpoints.update, { params: { id }, body });
}

describe("after a supervisor becomes an officer without zones", () => {
  const demoteSupervisor = () => updateUser(operator.supervisor, { role: "officer" });

  it.each([
    ["before", BEFORE_CHANGE, []],
    ["after", AFTER_CHANGE, [{ reason: "zone_unassigned" }]],
  ])("stores a charge that was issued %s the change", async (_when, issuedAt, reviews) => {
    await demoteSupervisor();

    const response = await operator.supervisor.callEndpoint(createChargeEndpoint, {
      body: operator.buildNotice({ issuedAt }),
    });

    expect(response).toMatchObject({ status: 201, body: { reviews } });
  });

  it("returns 200 for the replay of an earlier charge", async () => {
    const body = operator.buildNotice();
    await operator.supervisor.callEndpoint(createChargeEndpoint, { body });
    await demoteSupervisor();

    const response = await operator.supervisor.callEndpoint(createChargeEndpoint, { body });

    expect(response.status).toBe(200);
  });
});

describe("after a zone is unassigned from an officer", () => {
  beforeEach(() => updateUser(operator.officer, { zoneIds: [] }));

  it.each([
    [201, "before", BEFORE_CHANGE],
    [403, "after", AFTER_CHANGE],
  ])(
    "returns %i for a colleague's charge printed %s the change",
    async (status, _when, printedAt) => {
      const { officer, supervisor, insertCharge } = operator;
      const { id } = await insertCharge({ agentId: supervisor.id, issuedAt: BEFORE_CHANGE });

      const response = await officer.callEndpoint(createPrintEndpoint, {
        params: { id },
        body: { id: randomUUID(), printedAt },
      });

      expect(response.status).toBe(status);
    },
  );

  it.each([
    [200, "before", BEFORE_CHANGE],
    [403, "after", AFTER_CHANGE],
  ])(
    "returns %i for a colleague's observation ended %s the change",
    async (status, _when, endedAt) => {
      const { officer, supervisor, zone, violationCode, db } = operator;
      const observation = buildObservation({
        agentId: supervisor.id,
        zoneId: zone.id,
        violationCodeId: violationCode.id,
        startedAt: BEFORE_CHANGE,
      });
      await db.insert(observations, observation);

      const response = await officer.callEndpoint(endObservationEndpoint, {
        params: { id: observation.id },
        body: { endedAt },
      });

      expect(response.status).toBe(status);
    },
  );
});
