import { and, desc, eq, getTableColumns } from "drizzle-orm";
import { pick } from "es-toolkit";

import {
  discardEmailEndpoint,
  listEmailsEndpoint,
  resendEmailEndpoint,
} from "@shared/schemas/console/emails";

import { requireRow } from "../../db/requireRow";
import { emails } from "../../db/schema";
import { defineRoute } from "../../http/defineRoute";
import { isUnsentEmail, resendEmail } from "../../mail/emailQueue";
import { createTableReader, matchText } from "../tables";

const emailFields = pick(getTableColumns(emails), [
  "id",
  "recipient",
  "subject",
  "status",
  "lastError",
  "createdAt",
]);

const reader = createTableReader({
  table: emails,
  fields: emailFields,
  matchSearch: (search) => [matchText(emails.recipient, search), matchText(emails.subject, search)],
  order: [emails.status, desc(emails.createdAt)],
});

export const emailRoutes = [
  defineRoute(listEmailsEndpoint, ({ db, query }) => reader.listItems(db, query)),

  defineRoute(resendEmailEndpoint, async ({ db, params }) => {
    await requireRow(db, emails, params.id);
    await resendEmail(db, params.id);
  }),

  defineRoute(discardEmailEndpoint, async ({ db, params }) => {
    await requireRow(db, emails, params.id);
    await db.delete(emails, and(eq(emails.id, params.id), isUnsentEmail));
  }),
];
