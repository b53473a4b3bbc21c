import { randomUUID } from "node:crypto";

import { range } from "es-toolkit";

import { createApiKeyEndpoint } from "@shared/schemas/console/apiKeys";
import { listAuditEntriesEndpoint } from "@shared/schemas/console/auditEntries";
import {
  paymentSessionEndpoints,
  permitEndpoints,
  whitelistEndpoints,
} from "@shared/schemas/console/authorisations";
import { flagEndpoints } from "@shared/schemas/console/flags";
import { userEndpoints } from "@shared/schemas/console/users";
import { violationCodeEndpoints } from "@shared/schemas/console/violationCodes";
import { zoneEndpoints } from "@shared/schemas/console/zones";
import * as entities from "@test/factories/entities";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

const server = setUpTestServer();

describe.each([
  ["user", userEndpoints.create, () => entities.buildUser({ zoneIds: [] })],
  ["zone", zoneEndpoints.create, () => entities.buildZone({ name: "Quay", violationCodeIds: [] })],
  [
    "violation code",
    violationCodeEndpoints.create,
    () => entities.buildViolationCode({ code: "99" }),
  ],
  ["permit", permitEndpoints.create, (zoneId) => entities.buildPermit({ zoneIds: [zoneId] })],
  [
    "whitelist entry",
    whitelistEndpoints.create,
    (zoneId) => entities.buildWhitelistEntry({ zoneIds: [zoneId] }),
  ],
  [
    "parking session",
    paymentSessionEndpoints.create,
    (zoneId) => entities.buildPaymentSession({ zoneId }),
  ],
  ["flag", flagEndpoints.create, (zoneId) => entities.buildFlag({ zoneId })],
  ["API key", createApiKeyEndpoint, () => ({ id: randomUUID(), name: "Payment provider" })],
])("creating a %s with a client id", (_name, endpoint, buildBody) => {
  let administrator, body, responses;
  beforeAll(async () => {
    const operator = await createTestOperator(server);
    ({ administrator } = operator);
    body = buildBody(operator.zone.id);
    responses = await Promise.all(
      range(2).map(() => administrator.callEndpoint(endpoint, { body })),
    );
  });

  it("returns 201 to one of two simultaneous requests, and 200 to the other", () => {
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 201]);
  });

  it("returns the same record to both", () => {
    expect(responses[1].body).toEqual({ ...responses[0].body, id: body.id });
  });

  it("logs one change", async () => {
    expect((await administrator.callEndpoint(listAuditEntriesEndpoint)).body.totalCount).toBe(1);
  });

  it("returns 409 for that id with other values", async () => {
    const otherBody = { ...body, name: "Other", code: "98", plate: "ZZ99ZZZ" };

    const response = await administrator.callEndpoint(endpoint, { body: otherBody });

    expect(response).toMatchObject({ status: 409, error: { code: "id_conflict" } });
  });
});

it("returns 409 for the id of a record that the console did not create", async () => {
  const { administrator, zone } = await createTestOperator(server);

  const response = await administrator.callEndpoint(zoneEndpoints.create, {
    body: { ...zone, name: "Quay" },
  });

  expect(response).toMatchObject({ status: 409, error: { code: "id_conflict" } });
});

it("returns 200 for a replay after the record was archived", async () => {
  const { administrator, zone } = await createTestOperator(server);
  const body = entities.buildPermit({ zoneIds: [zone.id] });
  await administrator.callEndpoint(permitEndpoints.create, { body });
  await administrator.callEndpoint(permitEndpoints.archive, { params: { id: body.id } });

  expect((await administrator.callEndpoint(permitEndpoints.create, { body })).status).toBe(200);
});

it("does not return an API key to a replay from another session", async () => {
  const { administrator, createUser } = await createTestOperator(server);
  const body = { id: randomUUID(), name: "Payment provider" };
  await administrator.callEndpoint(createApiKeyEndpoint, { body });
  const otherAdministrator = await createUser({ isAdministrator: true });

  expect((await otherAdministrator.callEndpoint(createApiKeyEndpoint, { body })).status).toBe(409);
});
