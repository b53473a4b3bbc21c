import { getProfileEndpoint } from "@shared/schemas/auth";
import { permitEndpoints } from "@shared/schemas/console/authorisations";
import { flagEndpoints } from "@shared/schemas/console/flags";
import { updateOperatorEndpoint } from "@shared/schemas/console/operator";
import { userEndpoints } from "@shared/schemas/console/users";
import { violationCodeEndpoints } from "@shared/schemas/console/violationCodes";
import { countZoneDependentsEndpoint, zoneEndpoints } from "@shared/schemas/console/zones";
import { listFlagsEndpoint } from "@shared/schemas/queue";
import { buildPermitValues } from "@test/factories/console";
import { createTestOperator, type TestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

const server = setUpTestServer();

let operator: TestOperator;
beforeEach(async () => {
  operator = await createTestOperator(server);
});

function sendBody(endpoint, body: object) {
  return operator.administrator.callEndpoint(endpoint, { body });
}

function createFlag(zoneId: string) {
  return sendBody(flagEndpoints.create, { plate: "AB12CDE", zoneId, reason: "Overstay" });
}

const archiveZone = () => sendBody(zoneEndpoints.bulkArchive, { ids: [operator.zone.id] });
const restoreZone = () => sendBody(zoneEndpoints.restore, { ids: [operator.zone.id] });
const archiveCode = () =>
  sendBody(violationCodeEndpoints.bulkArchive, { ids: [operator.violationCode.id] });
const restoreCode = () =>
  sendBody(violationCodeEndpoints.restore, { ids: [operator.violationCode.id] });

async function listOfficerZoneIds() {
  return (await operator.officer.callEndpoint(getProfileEndpoint)).body.user.zoneIds;
}

it("counts what depends on a zone", async () => {
  const { zone, otherZone } = operator;
  await sendBody(permitEndpoints.create, buildPermitValues(zone));
  await sendBody(permitEndpoints.create, buildPermitValues(otherZone));
  await createFlag(zone.id);

  const response = await sendBody(countZoneDependentsEndpoint, { ids: [zone.id] });

  expect(response.body).toEqual({
    permitCount: 1,
    whitelistEntryCount: 0,
    paymentSessionCount: 0,
    openFlagCount: 1,
    officerCount: 1,
  });
});

describe("archiving a zone", () => {
  it("ends its assignments", async () => {
    await archiveZone();

    expect(await listOfficerZoneIds()).toEqual([]);
  });

  it("withdraws the open flags of that zone only", async () => {
    await createFlag(operator.zone.id);
    const otherFlag = (await createFlag(operator.otherZone.id)).body;

    await archiveZone();

    const { items } = (await operator.supervisor.callEndpoint(listFlagsEndpoint)).body;
    expect(items).toEqual([otherFlag]);
  });
});

describe("restoring a zone", () => {
  it("returns its permits to its officer", async () => {
    const { id } = (await sendBody(permitEndpoints.create, buildPermitValues(operator.zone))).body;
    await archiveZone();

    await restoreZone();

    expect((await operator.officer.http.get("/permits")).data.items).toMatchObject([{ id }]);
  });

  it("does not restart an assignment that had ended earlier", async () => {
    await operator.administrator.callEndpoint(userEndpoints.update, {
      params: { id: operator.officer.id },
      body: { zoneIds: [] },
    });
    await archiveZone();

    await restoreZone();

    expect(await listOfficerZoneIds()).toEqual([]);
  });

  it("removes the codes that were archived in between", async () => {
    await archiveZone();
    await archiveCode();

    await restoreZone();

    const { items } = (await operator.officer.http.get("/zones")).data;
    expect(items).toMatchObject([{ violationCodeIds: [] }]);
  });

  it("returns 409 when a current zone has its name", async () => {
    const { name, polygon } = operator.zone;
    await archiveZone();
    await sendBody(zoneEndpoints.create, { name, polygon });

    expect(await restoreZone()).toMatchObject({ status: 409, error: { code: "duplicate_value" } });
  });
});

describe("restoring a violation code", () => {
  beforeEach(async () => {
    await archiveCode();
  });

  it("returns it to phones", async () => {
    await restoreCode();

    const { items } = (await operator.officer.http.get("/violation-codes")).data;
    expect(items).toMatchObject([{ id: operator.violationCode.id }]);
  });

  it("returns 409 after the operator's currency has changed", async () => {
    await sendBody(updateOperatorEndpoint, { currency: "JPY" });

    expect(await restoreCode()).toMatchObject({
      status: 409,
      error: { code: "currency_mismatch" },
    });
  });
});
