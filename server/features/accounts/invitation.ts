import type { Role } from "@shared/schemas/accounts";
import { CONSOLE_PATH } from "@shared/schemas/console/collection";
import type { UserValues } from "@shared/schemas/console/users";

import { discardUnsentEmails, queueEmail } from "../../mail/emailQueue";
import type { ConsoleContext } from "../changeLog/changes";
import { getOperator } from "../operators/queries";

const ROLE_PHRASES: Record<Role, string> = { officer: "an officer", supervisor: "a supervisor" };

/** Replaces any invitation of the user that has not been sent. */
export async function queueInvitation(
  { db, config, principal }: ConsoleContext,
  userId: string,
  { email, role, isAdministrator }: UserValues,
): Promise<void> {
  const operator = await getOperator(db, config.PUBLIC_URL);
  const rolePhrase = role ? ROLE_PHRASES[role] : "an administrator";
  const clientName = role ? "the Kerbline app on your phone" : "the console";
  const consoleLink = { label: "Open the console", url: config.PUBLIC_URL + CONSOLE_PATH };

  const topic = { kind: "invitation", userId } as const;
  await discardUnsentEmails(db, topic);
  await queueEmail(db, topic, {
    to: email,
    subject: `You have been invited to ${operator.name} on Kerbline`,
    paragraphs: [
      `${principal.userName} has added you to ${operator.name} as ${rolePhrase}.`,
      `Open ${clientName} and enter ${email}. We will email you a code to sign in.`,
    ],
    link: isAdministrator ? consoleLink : undefined,
  });
}
