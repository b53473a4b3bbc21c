import { bigint, index, pgTable, text } from "drizzle-orm/pg-core";

import type { ListName } from "@shared/schemas/sync";

import { CURRENT_TIME, CURRENT_XID, isoTimestamp } from "./columns";
import { operatorRowColumns } from "./operators";

/** The recently published changes. It is append-only, so that writers never wait for one another. */
export const listChanges = pgTable(
  "list_changes",
  {
    ...operatorRowColumns,
    list: text().$type<ListName>().notNull(),
    topics: text().array().notNull(),
    changeXid: bigint({ mode: "number" }).notNull().default(CURRENT_XID),
    createdAt: isoTimestamp().notNull().default(CURRENT_TIME),
  },
  (table) => [index("list_changes_change_index").on(table.operatorId, table.list, table.changeXid)],
);
