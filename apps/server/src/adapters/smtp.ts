import { createTransport } from 'nodemailer';
import type { Mailer } from '../features/auth/mailer.ts';
import { withinTime } from './time-limit.ts';

interface SmtpSettings {
  url: string;
  from: string;
}

// The defaults run to minutes, and the app waits 15 seconds for an answer.
const TIMEOUT_MS = 10_000;

export function createSmtpMailer(
  { url, from }: SmtpSettings,
  timeoutMs: number = TIMEOUT_MS,
): Mailer {
  const transport = createTransport({
    url,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async send(mail) {
      // Nodemailer times each step alone, and a slow server can stay just inside every one.
      await withinTime(timeoutMs, transport.sendMail({ ...mail, from }));
    },
  };
}
