import { violationCodeEndpoints } from "@shared/schemas/console/violationCodes";
import { zoneEndpoints } from "@shared/schemas/console/zones";
import { createTestOperator, type TestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

import { requireRow } from "../../db/requireRow";
import { zones } from "../../db/schema";

const server = setUpTestServer();
const NEW_CODE = { code: "40", description: "Disabled bay", amountMinor: 10_000 };

async function createZone({ administrator, zone }: TestOperator, values = {}) {
  const body = { name: "Quay Garage", polygon: zone.polygon, ...values };
  return administrator.callEndpoint(zoneEndpoints.create, { body });
}

function updateZone({ administrator }: TestOperator, id: string, body: object) {
  return administrator.callEndpoint(zoneEndpoints.update, { params: { id }, body });
}

describe("the provider codes of a zone", () => {
  it("are refused when another zone has one of them", async () => {
    const operator = await createTestOperator(server);
    await updateZone(operator, operator.zone.id, { providerCodes: ["4101"] });

    const response = await createZone(operator, { providerCodes: ["4100", "4101"] });

    expect(response.error?.fields).toEqual({
      providerCodes: "Market Square already has the code 4101",
    });
  });

  it("are kept by a change of another field", async () => {
    const operator = await createTestOperator(server);
    const { body: zone } = await createZone(operator, { providerCodes: ["4101"] });

    const response = await updateZone(operator, zone.id, { name: "Quay" });

    expect(response.body.providerCodes).toEqual(["4101"]);
  });
});

describe("the violation codes of a zone", () => {
  it("are all codes, without a list of ids, when a new zone names none", async () => {
    const response = await createZone(await createTestOperator(server));

    expect(response.body).toMatchObject({ allowsAllCodes: true, violationCodeIds: [] });
  });

  it("remain all codes after a change of another field", async () => {
    const operator = await createTestOperator(server);
    const { body: zone } = await createZone(operator);

    const response = await updateZone(operator, zone.id, { name: "Quay" });

    expect(response.body.allowsAllCodes).toBe(true);
  });

  it("become limited once violationCodeIds is given", async () => {
    const operator = await createTestOperator(server);
    const { body: zone } = await createZone(operator);
    const violationCodeIds = [operator.violationCode.id];

    const response = await updateZone(operator, zone.id, { violationCodeIds });

    expect(response.body).toMatchObject({ allowsAllCodes: false, violationCodeIds });
  });

  it("lose their list when allowsAllCodes is set", async () => {
    const operator = await createTestOperator(server);

    const response = await updateZone(operator, operator.zone.id, { allowsAllCodes: true });

    expect(response.body).toMatchObject({ allowsAllCodes: true, violationCodeIds: [] });
  });

  it("do not gain a new code when they are limited to every current code", async () => {
    const { administrator, zone, db } = await createTestOperator(server);

    await administrator.callEndpoint(violationCodeEndpoints.create, { body: NEW_CODE });

    expect(await requireRow(db, zones, zone.id)).toMatchObject(zone);
  });

  it("lose a code that is archived", async () => {
    const { administrator, zone, violationCode, db } = await createTestOperator(server);

    await administrator.callEndpoint(violationCodeEndpoints.archive, {
      params: { id: violationCode.id },
    });

    expect((await requireRow(db, zones, zone.id)).violationCodeIds).toEqual([]);
  });
});
