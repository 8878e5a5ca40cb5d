import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer } from './smtp.ts';

const MAIL = { to: 'pessoa@example.com', subject: 'Seu link', text: 'Abra no celular.' };

async function mailerFor(handlers, timeoutMs?: number) {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    ...handlers,
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)));
  const url = `smtp://127.0.0.1:${smtp.server.address().port}`;
  return createSmtpMailer({ url, from: 'Foi Quanto <oi@foiquanto.example>' }, timeoutMs);
}

test('a mail reaches the SMTP server whole', async () => {
  let received;
  const mailer = await mailerFor({
    async onData(stream, _session, done) {
      received = await text(stream);
      done();
    },
  });

  await mailer.send(MAIL);

  expect(received).toContain('From: Foi Quanto <oi@foiquanto.example>');
  expect(received).toContain('To: pessoa@example.com');
  expect(received).toContain('Abra no celular.');
});

test('a mail that the server refuses is an error', async () => {
  const mailer = await mailerFor({ onRcptTo: (_to, _session, done) => done(new Error('Full')) });

  await expect(mailer.send(MAIL)).rejects.toThrow('Full');
});

test('a server that stalls is given up on', async () => {
  const mailer = await mailerFor({ onConnect: () => {} }, 20);

  await expect(mailer.send(MAIL)).rejects.toThrow();
});
