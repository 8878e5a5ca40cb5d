import { DAY_MS } from '@foiquanto/domain/time';
import type { Sandbox } from '@foiquanto/test/support/sandbox';
import { OTHER_PHONE, seedLinkedNumber } from '@foiquanto/test/support/whatsapp';
import { startWithLinkedPhone } from '@foiquanto/test/support/whatsapp-server';
import { expect, test } from 'vitest';
import { consents } from '../privacy/tables.ts';
import { getUser } from '../users/users.ts';
import { sendNotice } from './notices.ts';

const SUMMARY = 'Ontem você gastou R$ 32,00.';

function sendSummary({ ctx }: Sandbox, user: { id: string }) {
  sendNotice(ctx, getUser(ctx, user.id), { kind: 'summary', text: SUMMARY });
}

async function startWithConsent() {
  const linked = await startWithLinkedPhone({ plan: 'trial' });
  await linked.user.patch(linked.numberPath, { acceptsNotices: true });
  return linked;
}

test('a number that did not agree gets no summary', async () => {
  const { server, user, phone, whatsapp } = await startWithLinkedPhone();

  sendSummary(server, user);
  await phone.say('uber 20');

  expect(whatsapp.sent().map((message) => message.text)).not.toContain(SUMMARY);
});

test('a summary goes as free text for 24 hours after a message, and then in its template', async () => {
  const { server, user, phone } = await startWithConsent();
  await phone.say('uber 20');

  sendSummary(server, user);
  expect(await phone.read()).toMatchObject({ form: 'free', text: SUMMARY });

  server.clock.advance(DAY_MS);
  sendSummary(server, user);
  expect(await phone.read()).toMatchObject({ template: 'summary', text: SUMMARY });
});

test.each(['Parar', 'sair!'])('"%s" withdraws the consent, on the record', async (text) => {
  const { server, user, numberPath, phone } = await startWithConsent();

  const reply = await phone.say(text);

  expect(reply.text).toContain('não mando mais');
  expect(await user.get(numberPath)).toMatchObject({ acceptsNotices: false });
  expect(server.ctx.db.select().from(consents).all()).toMatchObject([
    { given: true },
    { given: false },
  ]);
});

test('"Sem Parar", the toll tag, is a purchase and withdraws nothing', async () => {
  const { user, numberPath, phone, saved } = await startWithConsent();

  await phone.say('paguei 90 de sem parar');

  expect(await saved()).toMatchObject([{ amountCents: 9000 }]);
  expect(await user.get(numberPath)).toMatchObject({ acceptsNotices: true });
});

test('an alert is part of the reply that caused it, and a message of its own only for the partner', async () => {
  const { server, user, phone, whatsapp } = await startWithConsent();
  const partnerId = seedLinkedNumber(server.ctx, user.id, OTHER_PHONE);
  await user.patch(`/whatsapp-numbers/${partnerId}`, { acceptsNotices: true });
  await user.post('/budgets', { categoryId: 'transport', limitCents: 10000 });

  const reply = await phone.say('uber 90');
  const alert = await whatsapp.messageTo(OTHER_PHONE, 0);

  expect(reply.text).toContain(alert.text);
  expect((await phone.say('café 8')).text).toContain('Café');
});
