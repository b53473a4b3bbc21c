import { getProfileEndpoint } from "@shared/schemas/auth";
import { violationCodeEndpoints } from "@shared/schemas/console/violationCodes";
import { zoneEndpoints } from "@shared/schemas/console/zones";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

import { requireRow } from "../../db/requireRow";
import { zones } from "../../db/schema";

const server = setUpTestServer();
const NEW_CODE = { code: "40", description: "Disabled bay", amountMinor: 10_000 };

describe("the codes of a zone", () => {
  it("are all codes when a new zone names none", async () => {
    const { administrator, zone, violationCode } = await createTestOperator(server);
    const body = { name: "Quay Garage", polygon: zone.polygon };

    const response = await administrator.callEndpoint(zoneEndpoints.create, { body });

    expect(response.body.violationCodeIds).toEqual([violationCode.id]);
  });

  it("gain a new code when the zone has all other codes", async () => {
    const { administrator, zone, db } = await createTestOperator(server);

    const response = await administrator.callEndpoint(violationCodeEndpoints.create, {
      body: NEW_CODE,
    });

    expect((await requireRow(db, zones, zone.id)).violationCodeIds).toContain(response.body.id);
  });

  it("do not gain a new code when the zone is limited", async () => {
    const { administrator, zone, db } = await createTestOperator(server);
    await administrator.callEndpoint(zoneEndpoints.update, {
      params: { id: zone.id },
      body: { violationCodeIds: [] },
    });

    await administrator.callEndpoint(violationCodeEndpoints.create, { body: NEW_CODE });

    expect((await requireRow(db, zones, zone.id)).violationCodeIds).toEqual([]);
  });

  it("lose a code that is archived", async () => {
    const { administrator, zone, violationCode, db } = await createTestOperator(server);

    await administrator.callEndpoint(violationCodeEndpoints.archive, {
      params: { id: violationCode.id },
    });

    expect((await requireRow(db, zones, zone.id)).violationCodeIds).toEqual([]);
  });
});

describe("archiving a zone", () => {
  it("takes it from its officers", async () => {
    const { administrator, officer, zone } = await createTestOperator(server);

    await administrator.callEndpoint(zoneEndpoints.archive, { params: { id: zone.id } });

    expect((await officer.callEndpoint(getProfileEndpoint)).body.user.zoneIds).toEqual([]);
  });
});
