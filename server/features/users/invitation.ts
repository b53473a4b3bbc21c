import type { Role } from "@shared/schemas/accounts";
import { CONSOLE_PATH } from "@shared/schemas/console/collection";
import type { UserValues } from "@shared/schemas/console/users";

import { HttpError } from "../../http/HttpError";
import type { ConsoleContext } from "../console/changes";
import { getOperator } from "../operators/queries";

const ROLE_PHRASES: Record<Role, string> = { officer: "an officer", supervisor: "a supervisor" };

export async function sendInvitation(
  { db, config, logger, mailer, principal }: ConsoleContext,
  { email, role, isAdministrator }: UserValues,
): Promise<void> {
  const operator = await getOperator(db, config.PUBLIC_URL);
  const rolePhrase = role ? ROLE_PHRASES[role] : "an administrator";
  const clientName = role ? "the Kerbline app on your phone" : "the console";
  const consoleLink = { label: "Open the console", url: config.PUBLIC_URL + CONSOLE_PATH };

  try {
    await mailer.sendEmail({
      to: email,
      subject: `You have been invited to ${operator.name} on Kerbline`,
      paragraphs: [
        `${principal.userName} has added you to ${operator.name} as ${rolePhrase}.`,
        `Open ${clientName} and enter ${email}. We will email you a code to sign in.`,
      ],
      link: isAdministrator ? consoleLink : undefined,
    });
  } catch (error) {
    logger.error({ err: error }, "Sending an invitation failed");
    throw new HttpError(503, "email_unavailable", "The SMTP server did not accept the email");
  }
}
