import { createTransport } from 'nodemailer';
import type { Mailer } from '../features/auth/mailer.ts';

export interface SmtpSettings {
  url: string;
  from: string;
}

// The defaults run to minutes, and the app waits 15 seconds for an answer.
const STEP_TIMEOUT_MS = 7000;

export function createSmtpMailer({ url, from }: SmtpSettings): Mailer {
  const transport = createTransport({
    url,
    dnsTimeout: STEP_TIMEOUT_MS,
    connectionTimeout: STEP_TIMEOUT_MS,
    greetingTimeout: STEP_TIMEOUT_MS,
    socketTimeout: STEP_TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
