import { desc, getTableColumns } from "drizzle-orm";
import { omit } from "es-toolkit";

import { listAuditEntriesEndpoint } from "@shared/schemas/console/auditEntries";

import { auditEntries } from "../../../db/schema";
import { defineRoute } from "../../../http/defineRoute";
import { selectUserName } from "../../users/fields";
import { createTableReader, matchPlate, matchText } from "../tables";

const userName = selectUserName(auditEntries.userId);

const reader = createTableReader({
  table: auditEntries,
  fields: { ...omit(getTableColumns(auditEntries), ["operatorId"]), userName },
  matchSearch: (search) => [
    matchText(auditEntries.summary, search),
    matchPlate(auditEntries.summary, search),
    matchText(userName, search),
  ],
  order: [desc(auditEntries.at)],
});

export const auditEntryRoutes = [
  defineRoute(listAuditEntriesEndpoint, ({ db, query }) => reader.listItems(db, query)),
];
