import { QueryObserver } from "@tanstack/react-query";

import { CASES_QUERY_KEY } from "@/lib/cases/caseRequests";
import { getLiveQueryKey } from "@/lib/checks/vehicleSources";
import { UNDO_INTERVAL_MS } from "@/lib/outbox/enqueueWithUndo";
import { REPORTS_QUERY_KEY } from "@/lib/reports/downloadReport";
import { HOUR_MS } from "@shared/rules/time";
import { createChargeEndpoint } from "@shared/schemas/charges";
import {
  paymentSessionEndpoints,
  permitEndpoints,
  whitelistEndpoints,
} from "@shared/schemas/console/authorisations";
import { updateOperatorEndpoint } from "@shared/schemas/console/operator";
import { userEndpoints } from "@shared/schemas/console/users";
import { violationCodeEndpoints } from "@shared/schemas/console/violationCodes";
import { zoneEndpoints } from "@shared/schemas/console/zones";
import { decideReviewEndpoint } from "@shared/schemas/reviews";
import { buildPermitValues, importContent } from "@test/factories/console";
import { buildDecision, openReview } from "@test/factories/decisions";
import { getTimestampFromNow, TEST_PLATE, ZONE_CENTRE } from "@test/factories/entities";
import { createTestOperator } from "@test/factories/testOperator";
import {
  checkPlate,
  createSocketDevice,
  startConnectedSession,
} from "@test/support/connectedPhone";
import { setUpTestServer } from "@test/support/setUpTestServer";
import { waitUntil } from "@test/support/waitUntil";

const server = setUpTestServer();

async function connectPhone(role: "officer" | "supervisor" = "officer") {
  const operator = await createTestOperator(server);
  const services = createSocketDevice(server, operator, operator[role]);
  const session = await startConnectedSession(services);
  const requestedPaths = [];
  services.httpClient.interceptors.request.use((config) => {
    requestedPaths.push(config.url);
    return config;
  });

  const query = { plate: TEST_PLATE, zoneId: operator.zone.id };
  const waitForVerdict = (verdict) =>
    waitUntil(async () => expect((await checkPlate(session, query)).verdict).toBe(verdict));
  return { ...operator, session, requestedPaths, waitForVerdict };
}

it("sends one request for a sync without changes", async () => {
  const { session, requestedPaths } = await connectPhone();

  await session.syncNow();

  expect(requestedPaths).toEqual(["/changes"]);
});

describe("a connected phone", () => {
  it.each([
    ["payment", paymentSessionEndpoints],
    ["permit", permitEndpoints],
    ["whitelist entry", whitelistEndpoints],
  ])("has a new %s without a request", async (_name, endpoints) => {
    const { administrator, zone, requestedPaths, waitForVerdict } = await connectPhone();
    const body = {
      ...buildPermitValues(zone, { plate: TEST_PLATE }),
      reason: "Ambulance",
      zoneId: zone.id,
      paidUntil: getTimestampFromNow(HOUR_MS),
    };

    await administrator.callEndpoint(endpoints.create, { body });

    await waitForVerdict("authorised");
    expect(requestedPaths).toEqual([]);
  });

  it("removes a permit that moved to another officer's zone", async () => {
    const { administrator, zone, otherZone, waitForVerdict } = await connectPhone();
    const body = buildPermitValues(zone, { plate: TEST_PLATE });
    const { body: permit } = await administrator.callEndpoint(permitEndpoints.create, { body });
    await waitForVerdict("authorised");

    await administrator.callEndpoint(permitEndpoints.update, {
      params: permit,
      body: { zoneIds: [otherZone.id] },
    });

    await expect(waitForVerdict("not_authorised")).resolves.toBeUndefined();
  });

  it("has a code's new price", async () => {
    const { administrator, violationCode, session } = await connectPhone();

    await administrator.callEndpoint(violationCodeEndpoints.update, {
      params: violationCode,
      body: { amountMinor: 1234 },
    });

    await waitUntil(() =>
      expect(session.referenceCache.getState().violationCodes).toMatchObject([
        { amountMinor: 1234 },
      ]),
    );
  });

  it("removes an archived code", async () => {
    const { administrator, violationCode, session } = await connectPhone();

    await administrator.callEndpoint(violationCodeEndpoints.archive, { params: violationCode });

    await waitUntil(() => expect(session.referenceCache.getState().violationCodes).toEqual([]));
  });

  it("pulls an imported list", async () => {
    const { administrator, session } = await connectPhone();

    await importContent(
      administrator,
      "violation-codes",
      "code,description,amount\n99,No permit,50.00\n",
    );

    await waitUntil(() => expect(session.referenceCache.getState().violationCodes).toHaveLength(2));
  });

  it("has a zone's new name", async () => {
    const { administrator, zone, session } = await connectPhone();

    await administrator.callEndpoint(zoneEndpoints.update, {
      params: zone,
      body: { name: "Corn Market" },
    });

    await waitUntil(() =>
      expect(session.referenceCache.getState().zones).toMatchObject([{ name: "Corn Market" }]),
    );
  });

  it("tells the officer about a zone that was unassigned", async () => {
    const { administrator, officer, session } = await connectPhone();

    await administrator.callEndpoint(userEndpoints.update, {
      params: officer,
      body: { zoneIds: [] },
    });

    await waitUntil(() =>
      expect(session.syncNotices.getState().notices).toMatchObject([
        { message: "Market Square is no longer one of your zones" },
      ]),
    );
  });

  it("has the operator's new settings", async () => {
    const { administrator, session } = await connectPhone();

    await administrator.callEndpoint(updateOperatorEndpoint, { body: { name: "Quay Parking" } });

    await waitUntil(() => expect(session.profile.getState().operator.name).toBe("Quay Parking"));
  });

  it("has a colleague's pin", async () => {
    const operator = await connectPhone();
    const colleague = await startConnectedSession(
      createSocketDevice(server, operator, operator.supervisor),
    );

    await colleague.pins.dropPin(operator.zone.id, ZONE_CENTRE);
    colleague.services.deviceClock.advanceTime(UNDO_INTERVAL_MS);

    await waitUntil(() =>
      expect(operator.session.pins.getState().items).toMatchObject([{ agentName: "Sam Okafor" }]),
    );
  });

  it("has the cancellation of the officer's charge", async () => {
    const { db, insertCharge, supervisor, session } = await connectPhone();
    const id = await openReview(db, (await insertCharge()).id);

    await supervisor.callEndpoint(decideReviewEndpoint, {
      params: { id },
      body: buildDecision("cancelled"),
    });

    await waitUntil(() =>
      expect(session.charges.getState().items).toMatchObject([{ status: "cancelled" }]),
    );
  });

  it.each([
    ["review list", [CASES_QUERY_KEY, "review", "list"]],
    ["report", [REPORTS_QUERY_KEY, "charges"]],
    ["vehicle", getLiveQueryKey({ plate: TEST_PLATE, zoneId: null })],
  ])(
    "refetches an open %s after a colleague's charge with an override",
    async (_name, queryKey) => {
      const { buildNotice, officer, session } = await connectPhone("supervisor");
      const queryFn = vi.fn(() => "current");
      const options = { queryKey, queryFn, initialData: "outdated", staleTime: Infinity };
      new QueryObserver(session.queryClient, options).subscribe(vi.fn());

      await officer.callEndpoint(createChargeEndpoint, {
        body: buildNotice({ overrideReason: "Parked across two bays" }),
      });

      await waitUntil(() => expect(queryFn).toHaveBeenCalled());
    },
  );
});
