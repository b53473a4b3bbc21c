import { and, eq, ne } from "drizzle-orm";

import type { User } from "@shared/schemas/accounts";
import type { UserValues } from "@shared/schemas/console/users";

import { sendInvitation } from "./invitation";
import { canUseClient } from "./principals";
import { assignZones, endSupervisorAccess } from "./zoneAssignments";
import { countRows, insertRow } from "../../db/rows";
import { sessions, users } from "../../db/schema";
import { HttpError } from "../../http/HttpError";
import type { ConsoleContext } from "../changeLog/changes";
import { publishAccessChange } from "../sync/events/publish";

function canSignIn({ active = true, role, isAdministrator = false }: UserValues): boolean {
  return active && (role !== null || isAdministrator);
}

/** Creates the user and returns their id. If the email fails, the transaction creates nobody. */
export async function inviteUser(context: ConsoleContext, values: UserValues): Promise<string> {
  const { zoneIds, ...account } = values;
  const id = await insertRow(context.db, users, account);
  await assignZones(context.db, { id, zoneIds: [] }, zoneIds);
  if (canSignIn(values)) await sendInvitation(context, values);
  return id;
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

/** The caller holds the collection's lock, so two administrators cannot remove each other. */
export async function updateUser(
  context: ConsoleContext,
  user: User,
  values: UserValues,
): Promise<void> {
  const { db } = context;
  const { zoneIds, ...account } = values;
  await db.update(users, account, eq(users.id, user.id));
  if ((await countRows(db, users, canUseClient("console"))) === 0) {
    throw new HttpError(
      409,
      "last_administrator",
      "The operator must keep one active administrator",
    );
  }

  await assignZones(db, user, zoneIds);
  const isDemoted = user.role === "supervisor" && account.role !== "supervisor";
  if (isDemoted) await endSupervisorAccess(db, user.id);
  await revokeSessions(context, user, values);
  await publishAccessChange(db, user.id);

  const needsInvitation =
    account.email !== user.email || (user.role === null && account.role !== null);
  if (needsInvitation && canSignIn(values)) await sendInvitation(context, values);
}
