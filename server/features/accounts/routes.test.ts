import { eq } from "drizzle-orm";
import { range } from "es-toolkit";

import {
  getProfileEndpoint,
  signOutEndpoint,
  startSignInEndpoint,
  verifySignInEndpoint,
} from "@shared/schemas/auth";
import { buildUser, getTimestampFromNow } from "@test/factories/entities";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";
import { createTestClient } from "@test/support/testClient";

import { MAX_ACCOUNT_EMAIL_COUNT, MAX_CODE_ATTEMPT_COUNT } from "./signInLimits";
import { sessions, signInCodes, users } from "../../db/schema";

const server = setUpTestServer();

function startSignIn(email, client = createTestClient(server.url)) {
  return client.callEndpoint(startSignInEndpoint, { body: { email } });
}

function verifyCode(email, code, client = createTestClient(server.url)) {
  return client.callEndpoint(verifySignInEndpoint, { body: { email, code } });
}

async function requestCode(email, client) {
  await startSignIn(email, client);
  return server.mailer.findLastEmail(email).highlight;
}

function getIncorrectCode(code) {
  return code === "000000" ? "000001" : "000000";
}

describe("POST /auth/start", () => {
  it("emails a six-digit code, ignoring the address's case and surrounding spaces", async () => {
    const { officer } = await createTestOperator(server);

    await startSignIn(` ${officer.email.toUpperCase()} `);

    expect(server.mailer.findLastEmail(officer.email).highlight).toMatch(/^\d{6}$/);
  });

  it.each([
    ["a deactivated user", { active: false }],
    ["an administrator without a role", { role: null, isAdministrator: true }],
  ])("returns account_not_set_up for %s", async (_description, overrides) => {
    const user = await (await createTestOperator(server)).createUser(overrides);

    expect(await startSignIn(user.email)).toMatchObject({
      status: 403,
      error: { code: "account_not_set_up" },
    });
  });

  it("returns 429 with Retry-After once an account has requested too many codes", async () => {
    const { officer } = await createTestOperator(server);
    await Promise.all(range(MAX_ACCOUNT_EMAIL_COUNT).map(() => startSignIn(officer.email)));

    const response = await startSignIn(officer.email);

    expect(response.status).toBe(429);
    expect(Number(response.headers["retry-after"])).toBeGreaterThan(0);
  });

  it("returns 503 when the email cannot be sent", async () => {
    const { officer } = await createTestOperator(server);
    vi.spyOn(server.mailer, "sendEmail").mockRejectedValueOnce(new Error("ECONNREFUSED"));
    vi.spyOn(server.logger, "error").mockReturnValueOnce();

    expect(await startSignIn(officer.email)).toMatchObject({
      status: 503,
      error: { code: "email_unavailable" },
    });
  });
});

describe("POST /auth/verify", () => {
  it("returns a token that authenticates the user", async () => {
    const { officer, zone } = await createTestOperator(server);

    const { token } = (await verifyCode(officer.email, await requestCode(officer.email))).body;

    const client = createTestClient(server.url, { Authorization: `Bearer ${token}` });
    const { user } = (await client.callEndpoint(getProfileEndpoint)).body;
    expect(user).toMatchObject({ id: officer.id, role: "officer", zoneIds: [zone.id] });
  });

  it("accepts a code only once", async () => {
    const { officer } = await createTestOperator(server);
    const code = await requestCode(officer.email);

    const responses = await Promise.all(range(3).map(() => verifyCode(officer.email, code)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  });

  it("refuses the correct code after five incorrect attempts", async () => {
    const { officer } = await createTestOperator(server);
    const code = await requestCode(officer.email);
    await Promise.all(
      range(MAX_CODE_ATTEMPT_COUNT).map(() => verifyCode(officer.email, getIncorrectCode(code))),
    );

    expect((await verifyCode(officer.email, code)).error.code).toBe("code_expired");
  });

  it("refuses an expired code", async () => {
    const { officer } = await createTestOperator(server);
    const code = await requestCode(officer.email);
    await server.database
      .update(signInCodes)
      .set({ expiresAt: getTimestampFromNow(-1000) })
      .where(eq(signInCodes.userId, officer.id));

    expect((await verifyCode(officer.email, code)).error.code).toBe("code_expired");
  });

  it("does not store the token", async () => {
    const { officer, db } = await createTestOperator(server);

    const { token } = (await verifyCode(officer.email, await requestCode(officer.email))).body;

    expect(await db.select({ tokenHash: sessions.tokenHash }, sessions)).not.toContainEqual({
      tokenHash: token,
    });
  });

  it("deletes the user's expired sessions", async () => {
    const { officer, db } = await createTestOperator(server);
    const isOfficerSession = eq(sessions.userId, officer.id);
    await db.update(sessions, { expiresAt: getTimestampFromNow(-1000) }, isOfficerSession);

    await verifyCode(officer.email, await requestCode(officer.email));

    expect(await db.select({ id: sessions.id }, sessions, isOfficerSession)).toHaveLength(1);
  });

  it("signs in 200 officers behind one address at once", async () => {
    const { db } = await createTestOperator(server);
    const officers = range(200).map(() => buildUser());
    await db.insert(users, officers);
    const client = createTestClient(server.url);

    const responses = await Promise.all(
      officers.map(async ({ email }) =>
        verifyCode(email, await requestCode(email, client), client),
      ),
    );

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(200);
  });
});

describe("a session token", () => {
  it("is refused after sign-out", async () => {
    const { officer } = await createTestOperator(server);

    await officer.callEndpoint(signOutEndpoint);

    expect((await officer.callEndpoint(getProfileEndpoint)).status).toBe(401);
  });

  it("is refused after its user is deactivated", async () => {
    const { officer, db } = await createTestOperator(server);

    await db.update(users, { active: false }, eq(users.id, officer.id));

    expect((await officer.callEndpoint(getProfileEndpoint)).status).toBe(401);
  });

  it("is refused after it expires", async () => {
    const { officer, db } = await createTestOperator(server);

    await db.update(
      sessions,
      { expiresAt: getTimestampFromNow(-1000) },
      eq(sessions.userId, officer.id),
    );

    expect((await officer.callEndpoint(getProfileEndpoint)).status).toBe(401);
  });

  it("is refused by the phone's routes when it was issued to the console", async () => {
    const { createUser } = await createTestOperator(server);
    const { token } = await createUser({ role: "supervisor", isAdministrator: true });

    const client = createTestClient(server.url, { Authorization: `Bearer ${token}` });

    expect((await client.callEndpoint(getProfileEndpoint)).status).toBe(401);
  });
});
