import type { Email, Mailer } from "@server/mail/mailer";

export class FakeMailer implements Mailer {
  readonly emails: Email[] = [];

  async sendEmail(email: Email): Promise<void> {
    this.emails.push(email);
  }

  close(): void {
    this.emails.length = 0;
  }

  findLastEmail(recipient: string): Email | undefined {
    return this.emails.findLast((email) => email.to === recipient);
  }
}
