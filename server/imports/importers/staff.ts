import { inArray, not } from "drizzle-orm";
import { capitalize, compact, keyBy, pick } from "es-toolkit";
import { DatabaseError } from "pg";

import { formatCount } from "@shared/format/text";
import { nameSchema, type Role } from "@shared/schemas/accounts";
import { emailSchema } from "@shared/schemas/common";

import type { Importer, RecordChange } from "./importer";
import { buildRemark } from "./remarks";
import { users } from "../../db/schema";
import { userFields } from "../../features/accounts/userFields";
import { inviteUser, updateUser } from "../../features/accounts/users";
import type { ConsoleContext } from "../../features/changeLog/changes";
import { createFileError } from "../files/sourceTable";
import { createConflictCheck, parseRows } from "../parseRows";
import { CellError, createSchemaParser } from "../values/cells";
import { createZoneListFormatter, createZoneListParser, meansAllZones } from "../values/zoneNames";

/** Each row is saved and invited separately. */
const MAX_STAFF_COUNT = 2000;

interface ImportedUser {
  name: string;
  email: string;
  role: Role | null;
  zoneIds?: string[];
}

/** Accepts job titles such as Civil Enforcement Officer. Only the exact word makes a supervisor. */
function parseRole(text: string): Role {
  if (/^supervisor$/i.test(text)) return "supervisor";
  if (/^((civil|parking|traffic|enforcement) )*(officer|warden|attendant)$/i.test(text)) {
    return "officer";
  }
  throw new CellError("Enter Officer or Supervisor. Administrators are invited on the Staff page");
}

/** Emails are unique across operators, so only saving shows that another one has this email. */
async function inviteImportedUser(
  context: ConsoleContext,
  { id, values }: RecordChange<ImportedUser>,
): Promise<void> {
  try {
    await inviteUser(context, { ...values, id, zoneIds: values.zoneIds ?? [] });
  } catch (error) {
    const cause = error instanceof Error ? error.cause : undefined;
    if (!(cause instanceof DatabaseError && cause.constraint === "users_email_unique")) throw error;
    throw createFileError(
      `An account with the email ${values.email} already exists. Correct or remove its row`,
    );
  }
}

/** An archived staff member is a deactivated one. */
export const staffImporter: Importer<ImportedUser> = {
  entity: "user",

  parseRows: (source) => {
    const { table, zones } = source;
    if (table.source.rows.length > MAX_STAFF_COUNT) {
      throw createFileError(`Import at most ${formatCount(MAX_STAFF_COUNT, "staff member")}`);
    }
    const parseZoneList = createZoneListParser(zones);
    const parseZones = (text: string): string[] =>
      meansAllZones(text, zones) ? zones.map(({ id }) => id) : parseZoneList(text);
    const cellParsers = {
      name: createSchemaParser(nameSchema),
      email: createSchemaParser(emailSchema),
      role: parseRole,
      zoneIds: table.hasField("zoneIds") ? parseZones : () => undefined,
    };
    return parseRows<ImportedUser>(
      source,
      cellParsers,
      createConflictCheck(staffImporter, "email"),
    );
  },

  serializeValues: ({ name, email, role, zoneIds = [] }) =>
    JSON.stringify([name, email, role, zoneIds.toSorted()]),

  createFormatter: ({ zones }) => {
    const formatZoneList = createZoneListFormatter(zones);
    return ({ name, email, role, zoneIds = [] }) => ({
      values: { name, email, role: capitalize(role ?? "none"), zoneIds: formatZoneList(zoneIds) },
    });
  },

  getIdentity: ({ email }) => email,

  idColumn: users.id,
  selectRecords: (db, condition) =>
    db.select(
      {
        id: users.id,
        isArchived: not(users.active).mapWith(Boolean),
        isReadOnly: users.isAdministrator,
        values: pick(userFields, ["name", "email", "role", "zoneIds"]),
      },
      users,
      condition,
    ),
  matchRelatedRecords: (rows) => inArray(users.email, compact(rows.map(({ email }) => email))),

  listQuestions: async ({ restored }) =>
    compact([
      await buildRemark(
        restored,
        ({ values }) => values.name,
        "deactivated earlier. Should they be able to sign in again?",
      ),
    ]),

  listWarnings: async (_db, { added, changed }) =>
    compact([
      added.length > 0 &&
        `${formatCount(added.length, "person", "people")} will be invited by email.`,
      await buildRemark(
        added.concat(changed),
        ({ values: { name, role, zoneIds = [] } }) =>
          role === "officer" && zoneIds.length === 0 && name,
        "an officer without a zone cannot check vehicles until you assign one.",
      ),
    ]),

  saveChanges: async (context, { added, restored, changed, archived }) => {
    for (const change of added) await inviteImportedUser(context, change);
    const updates = keyBy(
      [
        ...restored.concat(changed).map(({ id, values }) => ({ ...values, id, active: true })),
        ...archived.map(({ id }) => ({ id, active: false })),
      ],
      ({ id }) => id,
    );
    for (const user of await context.db.select(
      userFields,
      users,
      inArray(users.id, Object.keys(updates)),
    )) {
      await updateUser(context, user, { ...user, ...updates[user.id] });
    }
  },
};
