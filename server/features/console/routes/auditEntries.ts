import { and, desc, eq, getTableColumns, type SQL, sql } from "drizzle-orm";
import { omit } from "es-toolkit";

import { listAuditEntriesEndpoint } from "@shared/schemas/console/auditEntries";

import { auditEntries, users } from "../../../db/schema";
import { defineRoute } from "../../../http/defineRoute";
import { selectUserName } from "../../users/fields";
import { createTableReader, matchPlate, matchText } from "../tables";

function matchUser(search: string, operatorId: string): SQL {
  const isMatch = and(eq(users.operatorId, operatorId), matchText(users.name, search));
  return sql`${auditEntries.userId} in (select ${users.id} from ${users} where ${isMatch})`;
}

const reader = createTableReader({
  table: auditEntries,
  fields: {
    ...omit(getTableColumns(auditEntries), ["operatorId"]),
    userName: selectUserName(auditEntries.userId),
  },
  matchSearch: (search, operatorId) => [
    matchText(auditEntries.summary, search),
    matchPlate(auditEntries.summary, search),
    matchUser(search, operatorId),
  ],
  order: [desc(auditEntries.at)],
});

export const auditEntryRoutes = [
  defineRoute(listAuditEntriesEndpoint, ({ db, query }) => reader.listItems(db, query)),
];
