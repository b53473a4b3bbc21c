import { withTimeout } from "es-toolkit";
import { createTransport } from "nodemailer";

import { SECOND_MS } from "@shared/rules/time";

import type { Config } from "../config";
import { renderTemplate } from "../renderTemplate";

export interface Email {
  to: string;
  subject: string;
  paragraphs: string[];
  /** A short value that the email displays prominently, such as a sign-in code. */
  highlight?: string;
  link?: { label: string; url: string };
}

export interface Mailer {
  sendEmail: (email: Email) => Promise<void>;
  close: () => void;
}

/** Shorter than the phone's request timeout, so that the phone receives the failure. */
const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

function renderPlainText({ highlight, paragraphs, link }: Email): string {
  return [highlight, ...paragraphs, link && `${link.label}: ${link.url}`]
    .filter(Boolean)
    .join("\n\n");
}

export function createSmtpMailer(config: Config): Mailer {
  const transport = createTransport({
    url: config.SMTP_URL,
    pool: true,
    maxConnections: 10,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    sendEmail: async (email) => {
      const message = {
        from: config.MAIL_FROM,
        to: email.to,
        subject: email.subject,
        text: renderPlainText(email),
        html: renderTemplate("email", email),
      };
      // The transport's timeouts apply to each step, and not to the wait for a free connection.
      await withTimeout(() => transport.sendMail(message), SMTP_TIMEOUT_MS);
    },
    close: () => transport.close(),
  };
}
