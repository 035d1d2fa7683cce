// Sends mail over SMTP.
import { setTimeout as pause } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import nodemailer from 'nodemailer';
import type { Settings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Whether the first try worked. A failure that may pass is tried again in the background. */
  send(mail: Mail): Promise<boolean>;
  /** Waits for mail on its way; whatever is waiting for a retry gets one last try. */
  close(): Promise<void>;
}

const RETRY_PAUSES_MS = [2000, 30_000, 300_000];
const SMTP_TIMEOUT_MS = 5000;

export function createMailer(
  settings: NonNullable<Settings['mail']>,
  log: FastifyBaseLogger
): Mailer {
  const transport = nodemailer.createTransport({
    url: settings.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: 6 * SMTP_TIMEOUT_MS,
  });
  const sending = new Set<Promise<void>>();
  const closing = new AbortController();

  async function deliver(mail: Mail, report: (sent: boolean) => void, attempt = 0): Promise<void> {
    const { to, subject, text } = mail;
    try {
      await transport.sendMail({
        from: settings.from,
        to: { name: '', address: to },
        subject,
        text,
      });
      report(true);
    } catch (error) {
      report(false);
      // Only codes are logged: a mail server's reply may quote the message.
      const { code, responseCode = 0 } = error as { code?: string; responseCode?: number };
      const wait = RETRY_PAUSES_MS[attempt];
      if (wait === undefined || responseCode >= 500 || closing.signal.aborted) {
        log.error(
          { code, responseCode },
          'A mail could not be sent. Check SMTP_URL and MAIL_FROM.'
        );
        return;
      }
      await pause(wait, undefined, { signal: closing.signal }).catch(() => {});
      await deliver(mail, report, attempt + 1);
    }
  }

  return {
    send: mail =>
      new Promise(report => {
        const delivery = deliver(mail, report).finally(() => sending.delete(delivery));
        sending.add(delivery);
      }),
    async close() {
      closing.abort();
      await Promise.all(sending);
      transport.close();
    },
  };
}
