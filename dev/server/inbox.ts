import { once } from "node:events";
import type { AddressInfo } from "node:net";

import { simpleParser } from "mailparser";
import { SMTPServer, type SMTPServerOptions } from "smtp-server";

export interface ReceivedEmail {
  to: string;
  subject: string;
  text: string;
  signInCode: string | undefined;
}

export interface Inbox {
  smtpUrl: string;
  /** Newest first. */
  emails: ReceivedEmail[];
  /** While it is unavailable, the server refuses each connection with a temporary error. */
  setAvailable: (isAvailable: boolean) => void;
  closeInbox: () => Promise<void>;
}

/** Starts an SMTP server on a free loopback port. It keeps every email and delivers none. */
export async function startInbox(
  onEmail?: (email: ReceivedEmail) => void,
  options?: SMTPServerOptions,
): Promise<Inbox> {
  const emails: ReceivedEmail[] = [];
  let connectionError: Error | undefined;
  const smtpServer = new SMTPServer({
    onConnect: (_session, callback) => callback(connectionError),
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    ...options,
    onData: (stream, { envelope }, callback) => {
      simpleParser(stream).then(({ subject = "", text = "" }) => {
        const to = envelope.rcptTo.map(({ address }) => address).join(", ");
        const email = { to, subject, text, signInCode: /^\d{6}$/m.exec(text)?.[0] };
        emails.unshift(email);
        onEmail?.(email);
        callback();
      }, callback);
    },
  });

  const listener = smtpServer.listen(0, "127.0.0.1");
  await once(listener, "listening");
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    emails,
    setAvailable: (isAvailable) => {
      connectionError = isAvailable
        ? undefined
        : Object.assign(new Error("Unavailable"), { responseCode: 421 });
    },
    closeInbox: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
