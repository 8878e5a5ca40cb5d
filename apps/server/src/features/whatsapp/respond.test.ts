import { HOUR_MS } from '@foiquanto/domain/time';
import { notify } from '@foiquanto/test/fakes/whatsapp-webhook';
import { createPhone, OTHER_PHONE, seedLinkedNumber } from '@foiquanto/test/support/whatsapp';
import { startWithLinkedPhone } from '@foiquanto/test/support/whatsapp-server';
import { expect, test, vi } from 'vitest';
import { ownReader } from '../../adapters/own-reader.ts';

test('the Desfazer button removes its own record, not the last one', async () => {
  const { phone, saved } = await startWithLinkedPhone();

  const confirmation = await phone.say('uber 20');
  await phone.say('café 8');
  await phone.tap(confirmation, 'Desfazer');

  expect(await saved()).toMatchObject([{ amountCents: 800 }]);
});

test('a record that went to Outros gets its category from one tap', async () => {
  const { phone, saved } = await startWithLinkedPhone();

  const confirmation = await phone.say('paguei 30 no zunzum');
  await phone.tap(confirmation, 'Compras');

  expect(await saved()).toMatchObject([{ amountCents: 3000, categoryId: 'shopping' }]);
});

test("another user's button does nothing", async () => {
  const { server, phone, saved } = await startWithLinkedPhone();
  seedLinkedNumber(server.ctx, server.addUser().id, OTHER_PHONE);

  await createPhone(server, OTHER_PHONE).tap(await phone.say('uber 20'), 'Desfazer');

  expect(await saved()).toHaveLength(1);
});

test('quoting a confirmation corrects that record, even hours later', async () => {
  const { server, phone, saved } = await startWithLinkedPhone();
  const confirmation = await phone.say('uber 20');
  server.clock.advance(3 * HOUR_MS);

  await phone.say('café 8');
  await phone.say('era 25', { context: { id: confirmation.id } });

  expect(await saved()).toMatchObject([{ amountCents: 800 }, { amountCents: 2500 }]);
});

test("quoting one's own message targets its record too", async () => {
  const { phone, saved } = await startWithLinkedPhone();

  await phone.say('uber 20', { id: 'wamid.uber' });
  await phone.say('café 8');
  await phone.say('desfazer', { context: { id: 'wamid.uber' } });

  expect(await saved()).toMatchObject([{ amountCents: 800 }]);
});

test('editing a message adds no second expense, and the reply says how to correct', async () => {
  const { phone, saved } = await startWithLinkedPhone();
  await phone.say('uber 20', { id: 'wamid.uber' });

  const message = { type: 'text', text: { body: 'uber 25' } };
  const reply = await phone.send({
    type: 'edit',
    edit: { original_message_id: 'wamid.uber', message },
  });

  expect(reply.text).toContain('era 45');
  expect(await saved()).toMatchObject([{ amountCents: 2000 }]);
});

test('a sticker gets a hint and leaves the open question open', async () => {
  const { phone, saved } = await startWithLinkedPhone();

  await phone.say('paguei a luz');
  const hint = await phone.send({ type: 'sticker', sticker: { id: '801' } });
  await phone.say('150');

  expect(hint.text).toContain('texto, áudio e foto');
  expect(await saved()).toMatchObject([{ amountCents: 15000, categoryId: 'utilities' }]);
});

test('reactions and delivery statuses get no reply', async () => {
  const { server, phone } = await startWithLinkedPhone();
  const { id } = await phone.say('uber 20');
  const reaction = { type: 'reaction', reaction: { message_id: id, emoji: '👍' } };

  await notify(server.url, {
    messages: [phone.compose(reaction)],
    statuses: [{ id, status: 'read' }],
  });

  expect((await phone.say('café 8')).text).toContain('8,00');
});

test('a message that breaks the assistant is owned up to, and the next one is saved', async () => {
  const readEntries = vi.fn(ownReader.readEntries).mockImplementation(() => {
    throw new Error('uber 20');
  });
  const reader = { ...ownReader, readEntries };
  const { server, phone, saved } = await startWithLinkedPhone({ services: { reader } });

  const reply = await phone.say('uber 20');
  readEntries.mockReset();
  await phone.say('café 8');

  expect(reply.text).toContain('não anotei');
  expect(await saved()).toMatchObject([{ amountCents: 800 }]);
  expect(server.logLines.join()).not.toContain('uber');
});

test('a message that was acknowledged and not yet answered is answered after a restart', async () => {
  const readEntries = vi.fn(ownReader.readEntries).mockImplementation(() => {
    throw Object.assign(new Error(), { code: 'SQLITE_FULL' });
  });
  const reader = { ...ownReader, readEntries };
  const { server, phone } = await startWithLinkedPhone({ services: { reader } });
  await phone.deliver(phone.write('uber 20'));

  await server.restart();
  readEntries.mockReset();

  expect((await phone.read()).text).toContain('20,00');
});
