import { randomUUID } from "node:crypto";

import { isNotNull } from "drizzle-orm";

import { getProfileEndpoint } from "@shared/schemas/auth";
import { userEndpoints } from "@shared/schemas/console/users";
import { createTestOperator } from "@test/factories/testOperator";
import { listQueuedEmails } from "@test/support/jobs";
import { setUpTestServer } from "@test/support/setUpTestServer";

import { users, zoneAssignments } from "../../db/schema";
import { canUseClient } from "../../features/accounts/principals";

const server = setUpTestServer();

function buildUserValues(overrides = {}) {
  const email = `${randomUUID()}@operator.test`;
  return { name: "Tom Reed", email, role: "officer", zoneIds: [], ...overrides };
}

describe("inviting a user", () => {
  it("emails the invitation", async () => {
    const { administrator, name, db } = await createTestOperator(server);
    const body = buildUserValues();

    await administrator.callEndpoint(userEndpoints.create, { body });

    expect(await listQueuedEmails(db)).toMatchObject([
      { recipient: body.email, subject: expect.stringContaining(name) },
    ]);
  });

  it("emails the console's link to an officer who becomes an administrator", async () => {
    const { db, administrator, officer } = await createTestOperator(server);

    await administrator.callEndpoint(userEndpoints.update, {
      params: { id: officer.id },
      body: { isAdministrator: true },
    });

    const [email] = await listQueuedEmails(db);
    expect(email.body.link.url).toMatch(/\/admin$/);
  });

  it("returns 409 for an email that has an account", async () => {
    const { administrator, officer } = await createTestOperator(server);
    const body = buildUserValues({ email: officer.email.toUpperCase() });

    const response = await administrator.callEndpoint(userEndpoints.create, { body });

    expect(response).toMatchObject({
      status: 409,
      error: { fields: { email: expect.any(String) } },
    });
  });
});

describe("changing a user's zones", () => {
  async function moveOfficerToOtherZone() {
    const operator = await createTestOperator(server);
    await operator.administrator.callEndpoint(userEndpoints.update, {
      params: { id: operator.officer.id },
      body: { zoneIds: [operator.otherZone.id] },
    });
    return operator;
  }

  it("applies on the officer's next request", async () => {
    const { officer, otherZone } = await moveOfficerToOtherZone();

    expect((await officer.callEndpoint(getProfileEndpoint)).body.user.zoneIds).toEqual([
      otherZone.id,
    ]);
  });

  it("keeps the ended assignment", async () => {
    const { db, zone } = await moveOfficerToOtherZone();

    const hasEnded = isNotNull(zoneAssignments.unassignedAt);
    expect(await db.select({ zoneId: zoneAssignments.zoneId }, zoneAssignments, hasEnded)).toEqual([
      { zoneId: zone.id },
    ]);
  });
});

describe("deactivating a user", () => {
  it("signs the user out, also after reactivation", async () => {
    const { administrator, officer } = await createTestOperator(server);
    const params = { id: officer.id };
    await administrator.callEndpoint(userEndpoints.archive, { params });

    await administrator.callEndpoint(userEndpoints.update, { params, body: { active: true } });

    expect((await officer.callEndpoint(getProfileEndpoint)).status).toBe(401);
  });

  it.each([{ active: false }, { isAdministrator: false }])(
    "refuses %j for the last administrator",
    async (body) => {
      const { administrator } = await createTestOperator(server);

      const response = await administrator.callEndpoint(userEndpoints.update, {
        params: { id: administrator.id },
        body,
      });

      expect(response).toMatchObject({ status: 409, error: { code: "last_administrator" } });
    },
  );

  it("leaves one administrator when all deactivate themselves at once", async () => {
    const { administrator, createUser, db } = await createTestOperator(server);
    const others = await Promise.all([1, 2, 3].map(() => createUser({ isAdministrator: true })));

    await Promise.all(
      [administrator, ...others].map(({ id, callEndpoint }) =>
        callEndpoint(userEndpoints.archive, { params: { id } }),
      ),
    );

    expect(await db.select({ id: users.id }, users, canUseClient("console"))).toHaveLength(1);
  });
});

describe("the only administrator who has signed in", () => {
  it("cannot change their email", async () => {
    const { administrator } = await createTestOperator(server);

    const response = await administrator.callEndpoint(userEndpoints.update, {
      params: { id: administrator.id },
      body: { email: `mistyped.${administrator.email}` },
    });

    expect(response.error).toMatchObject({
      code: "last_administrator",
      fields: { email: expect.any(String) },
    });
  });

  it("cannot hand over to an administrator who has only been invited", async () => {
    const { administrator } = await createTestOperator(server);
    const body = buildUserValues({ isAdministrator: true });
    await administrator.callEndpoint(userEndpoints.create, { body });

    const response = await administrator.callEndpoint(userEndpoints.archive, {
      params: { id: administrator.id },
    });

    expect(response.error.code).toBe("last_administrator");
  });
});
