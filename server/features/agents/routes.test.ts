import { eq } from "drizzle-orm";

import { DAY_MS, HOUR_MS, MINUTE_MS } from "@shared/rules/time";
import { listAgentsEndpoint, listLiveAgentsEndpoint } from "@shared/schemas/agents";
import { buildFix, buildFixes, insertShift } from "@test/factories/activity";
import { getTimestampFromNow } from "@test/factories/entities";
import { createOperatorOnDuty, postFixes, postShiftEvent } from "@test/factories/locations";
import { createTestOperator, OTHER_ZONE_CENTRE } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

import { activityEvents, users } from "../../db/schema";

const server = setUpTestServer();

async function listLiveAgents(supervisor) {
  return (await supervisor.callEndpoint(listLiveAgentsEndpoint)).body.items;
}

it.each([listAgentsEndpoint, listLiveAgentsEndpoint])(
  "returns 403 to an officer for $path",
  async (endpoint) => {
    const { officer } = await createTestOperator(server);

    expect((await officer.callEndpoint(endpoint)).status).toBe(403);
  },
);

describe("GET /agents", () => {
  it("lists the operator's own officers and supervisors by name", async () => {
    const { officer, supervisor } = await createTestOperator(server);
    await createTestOperator(server);

    const response = await supervisor.callEndpoint(listAgentsEndpoint);

    expect(response.body.items.map((agent) => agent.id)).toEqual([officer.id, supervisor.id]);
  });

  it("keeps a former agent who has activity", async () => {
    const { officer, supervisor, db } = await createOperatorOnDuty(server);
    await db.update(users, { role: null }, eq(users.id, officer.id));

    const response = await supervisor.callEndpoint(listAgentsEndpoint);

    expect(response.body.items[0]).toMatchObject({ id: officer.id, role: null });
  });
});

describe("GET /agents/live", () => {
  it("lists an agent on duty with the newest fix and its zone", async () => {
    const { officer, supervisor } = await createOperatorOnDuty(server);
    const newestFix = buildFix(getTimestampFromNow(0), OTHER_ZONE_CENTRE);
    await postFixes(officer, [buildFix(getTimestampFromNow(-MINUTE_MS)), newestFix]);

    expect(await listLiveAgents(supervisor)).toMatchObject([
      { ...newestFix, agentId: officer.id, zoneName: "Station Road" },
    ]);
  });

  it("ignores a fix that is dated tomorrow", async () => {
    const { officer, supervisor } = await createOperatorOnDuty(server);
    const currentFix = buildFix(getTimestampFromNow(0));

    await postFixes(officer, [currentFix, buildFix(getTimestampFromNow(DAY_MS))]);

    expect(await listLiveAgents(supervisor)).toMatchObject([currentFix]);
  });

  it("keeps the newest fix's own time when an hour of older fixes arrives late", async () => {
    const { officer, supervisor } = await createOperatorOnDuty(server);
    const newestFix = buildFix(getTimestampFromNow(-20 * MINUTE_MS));
    await postFixes(officer, [newestFix]);

    await postFixes(
      officer,
      buildFixes(getTimestampFromNow(-90 * MINUTE_MS), getTimestampFromNow(-30 * MINUTE_MS), 70),
    );

    expect(await listLiveAgents(supervisor)).toMatchObject([newestFix]);
  });

  it("does not show a position from the previous shift", async () => {
    const { officer, supervisor, db } = await createOperatorOnDuty(server);
    await postFixes(officer, [buildFix(getTimestampFromNow(-HOUR_MS))]);

    await insertShift(db, officer.id, getTimestampFromNow(-MINUTE_MS));

    expect(await listLiveAgents(supervisor)).toMatchObject([{ lat: null, at: null }]);
  });

  it("gives the last activity and counts only today's events", async () => {
    const { officer, supervisor, db } = await createOperatorOnDuty(server);
    await db.insert(activityEvents, [
      { agentId: officer.id, type: "charge", at: getTimestampFromNow(-DAY_MS) },
      { agentId: officer.id, type: "charge", at: getTimestampFromNow(-HOUR_MS) },
      { agentId: officer.id, type: "pin", at: getTimestampFromNow(-MINUTE_MS) },
    ]);

    expect(await listLiveAgents(supervisor)).toMatchObject([
      { lastActivityType: "pin", today: { chargeCount: 1, resolutionCount: 0, pinCount: 1 } },
    ]);
  });

  it("gives the start of a running break", async () => {
    const { officer, supervisor } = await createOperatorOnDuty(server);
    const breakStartedAt = getTimestampFromNow(-MINUTE_MS);

    await postShiftEvent(officer, "break_start", breakStartedAt);

    expect(await listLiveAgents(supervisor)).toMatchObject([{ breakStartedAt }]);
  });

  it("omits an agent whose shift has ended", async () => {
    const { officer, supervisor, db } = await createTestOperator(server);
    await insertShift(db, officer.id, getTimestampFromNow(-HOUR_MS), getTimestampFromNow(0));

    expect(await listLiveAgents(supervisor)).toEqual([]);
  });

  it("omits a deactivated agent", async () => {
    const { officer, supervisor, db } = await createOperatorOnDuty(server);
    await db.update(users, { active: false }, eq(users.id, officer.id));

    expect(await listLiveAgents(supervisor)).toEqual([]);
  });

  it("omits an open shift after 12 hours without a record", async () => {
    const { supervisor } = await createOperatorOnDuty(server, 13 * HOUR_MS);

    expect(await listLiveAgents(supervisor)).toEqual([]);
  });

  it("keeps a shift longer than 12 hours that has a recent fix", async () => {
    const { officer, supervisor } = await createOperatorOnDuty(server, 13 * HOUR_MS);
    await postFixes(officer, [buildFix(getTimestampFromNow(-2 * HOUR_MS))]);

    expect(await listLiveAgents(supervisor)).toHaveLength(1);
  });
});
