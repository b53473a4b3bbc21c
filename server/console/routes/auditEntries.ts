import { desc, getTableColumns } from "drizzle-orm";
import { omit } from "es-toolkit";

import { listAuditEntriesEndpoint } from "@shared/schemas/console/auditEntries";

import { auditEntries, users } from "../../db/schema";
import { selectUserName } from "../../features/accounts/userFields";
import { defineRoute } from "../../http/defineRoute";
import { createTableReader, matchPlate, matchReferencedName, matchText } from "../tables";

const reader = createTableReader({
  table: auditEntries,
  fields: {
    ...omit(getTableColumns(auditEntries), ["operatorId"]),
    userName: selectUserName(auditEntries.userId),
  },
  matchSearch: async (search, db) => [
    matchText(auditEntries.summary, search),
    matchPlate(auditEntries.summary, search),
    await matchReferencedName(db, auditEntries.userId, users, search),
  ],
  order: [desc(auditEntries.at)],
});

export const auditEntryRoutes = [
  defineRoute(listAuditEntriesEndpoint, ({ db, query }) => reader.listItems(db, query)),
];
