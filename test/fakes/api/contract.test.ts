import { randomUUID } from "node:crypto";

import { permits, flags } from "@server/db/schema";
import { getProfileEndpoint, startSignInEndpoint } from "@shared/schemas/auth";
import { listPermitsEndpoint, listZonesEndpoint } from "@shared/schemas/cachedLists";
import { createPrintEndpoint } from "@shared/schemas/chargePrints";
import { createVoidRequestEndpoint } from "@shared/schemas/chargeReviews";
import {
  createChargeEndpoint,
  getChargeEndpoint,
  listChargesEndpoint,
} from "@shared/schemas/charges";
import { listFlagsEndpoint, resolveFlagEndpoint } from "@shared/schemas/queue";
import { getVehicleEndpoint } from "@shared/schemas/vehicles";
import {
  buildChargeNotice,
  buildPermit,
  buildFlag,
  getTimestampFromNow,
} from "@test/factories/entities";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";
import { wrapHttpClient } from "@test/support/testClient";

import { FakeApi } from "./FakeApi";

const server = setUpTestServer();

async function setUpRealApi() {
  const { officer, zone, violationCode, db } = await createTestOperator(server);
  return {
    callEndpoint: officer.callEndpoint,
    zone,
    violationCode,
    addPermit: (permit) => db.insert(permits, permit),
    addFlag: (item) => db.insert(flags, item),
  };
}

function setUpFakeApi() {
  const { data, httpClient } = new FakeApi();
  return {
    callEndpoint: wrapHttpClient(httpClient).callEndpoint,
    zone: data.zone,
    violationCode: data.violationCode,
    addPermit: (permit) => data.permits.push(permit),
    addFlag: (item) => data.flags.push(item),
  };
}

describe.each([
  ["the real server", setUpRealApi],
  ["the fake API", setUpFakeApi],
])("%s", (_name, setUpApi) => {
  let api;
  beforeEach(async () => {
    api = await setUpApi();
  });

  async function createCharge(overrides = {}) {
    const body = buildChargeNotice({
      zoneId: api.zone.id,
      violationCodeId: api.violationCode.id,
      ...overrides,
    });
    return { notice: body, ...(await api.callEndpoint(createChargeEndpoint, { body })) };
  }

  function resolveItem({ id }) {
    const body = { id: randomUUID(), outcome: "gone", resolvedAt: getTimestampFromNow(0) };
    return api.callEndpoint(resolveFlagEndpoint, { params: { id }, body });
  }

  it("refuses sign-in for an unknown email", async () => {
    const response = await api.callEndpoint(startSignInEndpoint, {
      body: { email: "unknown@operator.test" },
    });

    expect(response).toMatchObject({ status: 403, error: { code: "account_not_set_up" } });
  });

  it("returns the officer's profile", async () => {
    const { body } = await api.callEndpoint(getProfileEndpoint);

    expect(body.user).toMatchObject({ name: "Priya Nair", zoneIds: [api.zone.id] });
  });

  it("answers a first list request with a complete download", async () => {
    const { body } = await api.callEndpoint(listZonesEndpoint);

    expect(body).toMatchObject({ items: [api.zone], isReset: true, hasMore: false });
  });

  it("lists a permit", async () => {
    const permit = buildPermit({ zoneIds: [api.zone.id] });
    await api.addPermit(permit);

    expect((await api.callEndpoint(listPermitsEndpoint)).body.items).toEqual([permit]);
  });

  it("returns a permit with a confusable character as a near match", async () => {
    const permit = buildPermit({ plate: "A012XYZ", zoneIds: [api.zone.id] });
    await api.addPermit(permit);

    const { body } = await api.callEndpoint(getVehicleEndpoint, { params: { plate: "ao12 xyz" } });

    expect(body).toMatchObject({ permits: [], nearMatches: { permits: [permit] } });
  });

  it("returns a stored charge with the status issued", async () => {
    const { notice, body } = await createCharge();

    expect(body).toMatchObject({ ...notice, status: "issued", printCount: 0, reviews: [] });
  });

  it("refuses a charge id that exists with a different payload", async () => {
    const { notice } = await createCharge();

    expect((await createCharge({ ...notice, make: "Ford" })).error.code).toBe("id_conflict");
  });

  it("names the invalid field of a charge", async () => {
    const { error } = await createCharge({ photoIds: [] });

    expect(error.fields).toEqual({ photoIds: "Take at least one photo" });
  });

  it("finds charges by part of a plate", async () => {
    const { notice } = await createCharge({ plate: "AB12CDE" });
    await createCharge({ plate: "XY99ZZZ" });

    const { body } = await api.callEndpoint(listChargesEndpoint, { query: { search: "b12 cde" } });

    expect(body.items).toMatchObject([{ id: notice.id }]);
  });

  it("counts a replayed print once", async () => {
    const params = { id: (await createCharge()).notice.id };
    const body = { id: randomUUID(), printedAt: getTimestampFromNow(0) };

    await api.callEndpoint(createPrintEndpoint, { params, body });
    await api.callEndpoint(createPrintEndpoint, { params, body });

    expect((await api.callEndpoint(getChargeEndpoint, { params })).body.printCount).toBe(1);
  });

  it("answers a void request with an open review", async () => {
    const params = { id: (await createCharge()).notice.id };
    const body = { id: randomUUID(), reason: "Wrong plate" };

    const response = await api.callEndpoint(createVoidRequestEndpoint, { params, body });

    expect(response.body).toMatchObject({ id: body.id, reason: "void_request", status: "open" });
  });

  it("omits a resolved item from the queue", async () => {
    const item = buildFlag({ zoneId: api.zone.id });
    await api.addFlag(item);

    await resolveItem(item);

    expect((await api.callEndpoint(listFlagsEndpoint)).body.items).toEqual([]);
  });

  it("answers a second resolution with the first resolver's name", async () => {
    const item = buildFlag({ zoneId: api.zone.id });
    await api.addFlag(item);
    await resolveItem(item);

    expect((await resolveItem(item)).error).toMatchObject({
      code: "already_resolved",
      resolvedByName: "Priya Nair",
    });
  });
});
