import type { Mail, Mailer } from '@foiquanto/server/features/auth/mailer';

export interface FakeMailer extends Mailer {
  /** Oldest first. */
  sent(): Mail[];
  /** The token in the last link mailed to an address. */
  lastLinkToken(to: string): string | undefined;
}

export function createFakeMailer(): FakeMailer {
  const outbox: Mail[] = [];
  return {
    send(mail) {
      outbox.push(mail);
      return Promise.resolve();
    },
    sent: () => [...outbox],
    lastLinkToken(to) {
      const text = outbox.findLast((mail) => mail.to === to)?.text ?? '';
      return /token=([\w-]+)/.exec(text)?.[1];
    },
  };
}
