import { desc, getTableColumns } from "drizzle-orm";
import { omit } from "es-toolkit";

import { listImportsEndpoint } from "@shared/schemas/console/imports";

import { imports, users } from "../../db/schema";
import { selectUserName } from "../../features/accounts/userFields";
import { defineRoute } from "../../http/defineRoute";
import { createTableReader, matchReferencedName, matchText } from "../tables";

const reader = createTableReader({
  table: imports,
  fields: {
    ...omit(getTableColumns(imports), [
      "operatorId",
      "userId",
      "payloadHash",
      "invalidCount",
      "undoCounts",
    ]),
    userName: selectUserName(imports.userId),
  },
  matchSearch: async (search, db) => [
    matchText(imports.fileName, search),
    matchText(imports.entity, search),
    await matchReferencedName(db, imports.userId, users, search),
  ],
  order: [desc(imports.importedAt)],
});

export const importHistoryRoutes = [
  defineRoute(listImportsEndpoint, ({ db, query }) => reader.listItems(db, query)),
];
