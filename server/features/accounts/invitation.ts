import type { Role } from "@shared/schemas/accounts";
import { CONSOLE_PATH } from "@shared/schemas/console/collection";
import type { UserValues } from "@shared/schemas/console/users";

import { sendRequiredEmail } from "../../mail/sendRequiredEmail";
import type { ConsoleContext } from "../changeLog/changes";
import { getOperator } from "../operators/queries";

const ROLE_PHRASES: Record<Role, string> = { officer: "an officer", supervisor: "a supervisor" };

export async function sendInvitation(
  context: ConsoleContext,
  { email, role, isAdministrator }: UserValues,
): Promise<void> {
  const { db, config, principal } = context;
  const operator = await getOperator(db, config.PUBLIC_URL);
  const rolePhrase = role ? ROLE_PHRASES[role] : "an administrator";
  const clientName = role ? "the Kerbline app on your phone" : "the console";
  const consoleLink = { label: "Open the console", url: config.PUBLIC_URL + CONSOLE_PATH };

  await sendRequiredEmail(context, {
    to: email,
    subject: `You have been invited to ${operator.name} on Kerbline`,
    paragraphs: [
      `${principal.userName} has added you to ${operator.name} as ${rolePhrase}.`,
      `Open ${clientName} and enter ${email}. We will email you a code to sign in.`,
    ],
    link: isAdministrator ? consoleLink : undefined,
  });
}
