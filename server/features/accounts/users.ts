import { and, eq, inArray, ne } from "drizzle-orm";

import { needsInvitation } from "@shared/rules/invitation";
import type { User } from "@shared/schemas/accounts";
import type { UserValues } from "@shared/schemas/console/users";

import { queueInvitation } from "./invitation";
import { canUseClient } from "./principals";
import { expireSignInCodes } from "./signInCodes";
import { userFields } from "./userFields";
import { assignZones, endSupervisorAccess } from "./zoneAssignments";
import { countRows } from "../../db/rows";
import { sessions, users } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { HttpError } from "../../http/HttpError";
import type { ConsoleContext } from "../changeLog/changes";
import { publishAccessChange } from "../sync/events/publish";

export async function inviteUser(
  context: ConsoleContext,
  values: UserValues & { id: string },
): Promise<void> {
  const { zoneIds, ...account } = values;
  await context.db.insert(users, account);
  await assignZones(context.db, { id: values.id, zoneIds: [] }, zoneIds);
  if (needsInvitation(values)) await queueInvitation(context, values.id, values);
}

async function revokeSessions(
  { db, principal }: ConsoleContext,
  user: User,
  { active, email }: UserValues,
): Promise<void> {
  const isUserSession = eq(sessions.userId, user.id);
  if (!active) {
    // A lost phone stays signed out after its user is reactivated.
    await db.delete(sessions, isUserSession);
  } else if (email !== user.email) {
    // An administrator who mistypes their own address needs the current session to correct it.
    await db.delete(sessions, and(isUserSession, ne(sessions.id, principal.sessionId)));
  }
}

/** An administrator counts only after a sign-in, because until then the email may be mistyped. */
async function requireSignedInAdministrator(
  db: ScopedDatabase,
  isNewEmail: boolean,
): Promise<void> {
  if ((await countRows(db, users, and(canUseClient("console"), users.hasSignedIn))) > 0) return;
  const email =
    "A typing mistake here would lock everyone out. " +
    "Invite the new address as an administrator and sign in with it, then deactivate this one.";
  throw new HttpError(
    409,
    "last_administrator",
    "The operator must keep one active administrator who has signed in with their current email",
    isNewEmail ? { fields: { email } } : {},
  );
}

/** The caller holds the collection's lock, so two administrators cannot remove each other. */
export async function updateUser(
  context: ConsoleContext,
  user: User,
  values: UserValues,
): Promise<void> {
  const { db } = context;
  const { zoneIds, ...account } = values;
  const isNewEmail = account.email !== user.email;
  await db.update(
    users,
    { ...account, ...(isNewEmail && { hasSignedIn: false }) },
    eq(users.id, user.id),
  );
  await requireSignedInAdministrator(db, isNewEmail);
  if (isNewEmail) await expireSignInCodes(db, user.id);

  await assignZones(db, user, zoneIds);
  const isDemoted = user.role === "supervisor" && account.role !== "supervisor";
  if (isDemoted) await endSupervisorAccess(db, user.id);
  await revokeSessions(context, user, values);
  await publishAccessChange(db, user.id);

  if (needsInvitation(values, user)) await queueInvitation(context, user.id, values);
}

export async function setUsersActive(
  context: ConsoleContext,
  ids: string[],
  active: boolean,
): Promise<void> {
  for (const user of await context.db.select(userFields, users, inArray(users.id, ids))) {
    await updateUser(context, user, { ...user, active });
  }
}
