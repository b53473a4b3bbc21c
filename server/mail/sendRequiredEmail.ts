import type { Email } from "./mailer";
import type { Dependencies } from "../dependencies";
import { HttpError } from "../http/HttpError";

/** Sends an email without which the request cannot succeed, or throws 503. */
export async function sendRequiredEmail(
  { logger, mailer }: Pick<Dependencies, "logger" | "mailer">,
  email: Email,
): Promise<void> {
  try {
    await mailer.sendEmail(email);
  } catch (error) {
    logger.error({ err: error }, "Sending an email failed");
    throw new HttpError(503, "email_unavailable", "The SMTP server did not accept the email");
  }
}
