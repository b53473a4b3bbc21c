import { omit } from "es-toolkit";

import {
  apiKeys,
  type Audience,
  charges,
  operators,
  sessions,
  users,
  violationCodes,
  zoneAssignments,
  zones,
} from "@server/db/schema";
import { type NewRow, type ScopedDatabase, scopeToOperator } from "@server/db/ScopedDatabase";
import { generateToken, hashSecret } from "@server/features/accounts/secrets";
import { SESSION_TTL_MS } from "@server/features/accounts/signIn";
import { CONSOLE_COOKIE_NAME } from "@server/http/authentication";
import { getOverdueTime } from "@shared/rules/balance";
import { getChargeReference } from "@shared/rules/chargeReference";
import { DAY_MS } from "@shared/rules/time";
import type { Operator, User } from "@shared/schemas/accounts";
import type { ChargeNotice } from "@shared/schemas/charges";
import type { ApiKeyScope } from "@shared/schemas/endpoint";
import type { ViolationCode } from "@shared/schemas/violationCodes";
import type { Zone } from "@shared/schemas/zones";

import {
  buildChargeNotice,
  buildOperator,
  buildUser,
  buildViolationCode,
  buildZone,
  getTimestampFromNow,
} from "./entities";
import { createTestClient, type TestClient } from "../support/testClient";
import type { TestServer } from "../support/testServer";

export const OTHER_ZONE_CENTRE = { lat: 50.73, lng: -1.97 };

/** A signed-in user. An administrator's client sends the console cookie. */
export interface TestUser extends User, TestClient {
  token: string;
}

export interface TestOperator extends Operator {
  slug: string;
  /** Every row of this operator. */
  db: ScopedDatabase;
  violationCode: ViolationCode;
  zone: Zone;
  /** A zone that is not assigned to `officer`. */
  otherZone: Zone;
  officer: TestUser;
  supervisor: TestUser;
  administrator: TestUser;
  createUser: (overrides?: Partial<User>) => Promise<TestUser>;
  createIngestClient: (scopes?: ApiKeyScope[]) => Promise<TestClient>;
  /** Builds a notice for `violationCode` in `zone`. */
  buildNotice: (overrides?: Partial<ChargeNotice>) => ChargeNotice;
  /** Inserts a charge of `officer` directly, without its activity event or reviews. */
  insertCharge: (overrides?: Partial<NewRow<typeof charges>>) => Promise<ChargeNotice>;
}

function buildTestUser(url: string, user: User): TestUser {
  const token = generateToken();
  const headers: Record<string, string> = user.isAdministrator
    ? { Cookie: `${CONSOLE_COOKIE_NAME}=${token}` }
    : { Authorization: `Bearer ${token}` };
  return { ...user, token, ...createTestClient(url, headers) };
}

async function insertSignedInUsers(db: ScopedDatabase, testUsers: TestUser[]): Promise<void> {
  const assignedAt = getTimestampFromNow(-365 * DAY_MS);
  const assignments = testUsers.flatMap(({ id, zoneIds }) =>
    zoneIds.map((zoneId) => ({ userId: id, zoneId, assignedAt })),
  );
  const userSessions = testUsers.map(({ id, isAdministrator, token }) => {
    const audience: Audience = isAdministrator ? "console" : "phone";
    const expiresAt = getTimestampFromNow(SESSION_TTL_MS[audience]);
    return { userId: id, audience, tokenHash: hashSecret(token), expiresAt };
  });

  await db.insert(
    users,
    testUsers.map((user) => ({ ...user, hasSignedIn: true })),
  );
  await db.insert(sessions, userSessions);
  if (assignments.length > 0) await db.insert(zoneAssignments, assignments);
}

/** With the `id` of an existing operator, it adds the zones, code and users to that operator. */
export async function createTestOperator(
  { database, url }: Pick<TestServer, "database" | "url">,
  overrides: Partial<Operator> = {},
): Promise<TestOperator> {
  const operator = buildOperator(overrides);
  // Test operators share one name, and the database would number their slugs in quadratic time.
  const slug = `operator-${operator.id}`;
  const db = scopeToOperator(database, operator.id);
  const violationCode = buildViolationCode({ currency: operator.currency });
  const zoneFields = { operatorId: operator.id, violationCodeIds: [violationCode.id] };
  const zone = buildZone(zoneFields);
  const otherZone = buildZone({ ...zoneFields, name: "Station Road" }, OTHER_ZONE_CENTRE);

  await database
    .insert(operators)
    .values({ ...omit(operator, ["portalUrl"]), ...overrides, slug })
    .onConflictDoUpdate({ target: operators.id, set: { slug } });
  await db.insert(violationCodes, violationCode);
  await db.insert(zones, [zone, otherZone]);

  const buildOwnUser = (userOverrides: Partial<User> = {}): TestUser =>
    buildTestUser(
      url,
      buildUser({ operatorId: operator.id, zoneIds: [zone.id], ...userOverrides }),
    );
  const officer = buildOwnUser();
  const supervisor = buildOwnUser({ name: "Sam Okafor", role: "supervisor", zoneIds: [] });
  const administrator = buildOwnUser({
    name: "Helen Marsh",
    role: null,
    isAdministrator: true,
    zoneIds: [],
  });
  await insertSignedInUsers(db, [officer, supervisor, administrator]);

  function buildNotice(noticeOverrides: Partial<ChargeNotice> = {}): ChargeNotice {
    return buildChargeNotice({
      zoneId: zone.id,
      violationCodeId: violationCode.id,
      currency: operator.currency,
      ...noticeOverrides,
    });
  }

  return {
    ...operator,
    slug,
    db,
    violationCode,
    zone,
    otherZone,
    officer,
    supervisor,
    administrator,
    buildNotice,

    createUser: async (userOverrides) => {
      const user = buildOwnUser(userOverrides);
      await insertSignedInUsers(db, [user]);
      return user;
    },

    createIngestClient: async (scopes) => {
      const apiKey = generateToken();
      await db.insert(apiKeys, {
        name: "Payment provider",
        scopes,
        keyPrefix: apiKey.slice(0, 8),
        keyHash: hashSecret(apiKey),
        createdBy: administrator.id,
      });
      return createTestClient(url, { Authorization: `Bearer ${apiKey}` });
    },

    insertCharge: async (chargeOverrides = {}) => {
      const notice = buildNotice(chargeOverrides);
      const reference = getChargeReference(notice.id);
      const overdueAt = getOverdueTime({ ...notice, dispute: null }, operator.timeZone);
      await db.insert(charges, { agentId: officer.id, reference, overdueAt, ...notice });
      return notice;
    },
  };
}
