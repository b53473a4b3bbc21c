import { eq } from "drizzle-orm";

import type { User } from "@shared/schemas/accounts";
import type { UserValues } from "@shared/schemas/console/users";

import { assignZones, endSupervisorAccess } from "./assignments";
import { sendInvitation } from "./invitation";
import { sessions, users } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { HttpError } from "../../http/HttpError";
import { canUseClient } from "../auth/principals";
import type { ConsoleContext } from "../console/changes";
import { insertRow } from "../console/rows";
import { countRows } from "../console/tables";
import { publishAccessChange } from "../events/publish";

/** Creates the user and returns their id. If the email fails, the transaction creates nobody. */
export async function inviteUser(context: ConsoleContext, values: UserValues): Promise<string> {
  const { zoneIds, ...account } = values;
  const id = await insertRow(context.db, users, account);
  await assignZones(context.db, { id, zoneIds: [] }, zoneIds);

  const canSignIn = account.active !== false && (account.role !== null || account.isAdministrator);
  if (canSignIn) await sendInvitation(context, values);
  return id;
}

/** The caller holds the collection's lock, so two administrators cannot remove each other. */
export async function updateUser(
  db: ScopedDatabase,
  user: User,
  { zoneIds, ...account }: UserValues,
): Promise<void> {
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
  // A lost phone stays signed out after its user is reactivated.
  if (!account.active) await db.delete(sessions, eq(sessions.userId, user.id));
  await publishAccessChange(db, user.id);
}
