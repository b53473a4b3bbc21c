import { startInbox } from "@dev/server/inbox";

import { createSmtpMailer } from "./mailer";
import { renderTemplate } from "../renderTemplate";

const email = {
  to: "officer@operator.test",
  subject: "Your code",
  highlight: "123456",
  paragraphs: ["<b>Text</b>"],
};

it("delivers an email over SMTP", async () => {
  const inbox = await startInbox();
  const mailer = createSmtpMailer({ SMTP_URL: inbox.smtpUrl, MAIL_FROM: "kerbline@operator.test" });

  await mailer.sendEmail(email);
  mailer.close();
  await inbox.closeInbox();

  expect(inbox.emails).toMatchObject([
    { to: email.to, subject: email.subject, signInCode: "123456" },
  ]);
});

it("escapes HTML in an email's text", () => {
  expect(renderTemplate("email", email)).toContain("&lt;b&gt;Text&lt;/b&gt;");
});
