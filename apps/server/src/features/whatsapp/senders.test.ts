import { DAY_MS } from '@foiquanto/domain/time';
import { createPhone, OTHER_PHONE, seedLinkedNumber } from '@foiquanto/test/support/whatsapp';
import { startWithLinkedPhone } from '@foiquanto/test/support/whatsapp-server';
import { expect, test } from 'vitest';

test('a sender without the ninth digit is recognised, and answered at the number as it came', async () => {
  const { server, saved } = await startWithLinkedPhone();

  const reply = await createPhone(server, '+553188880001').say('uber 20');

  expect(reply.address).toBe('+553188880001');
  expect(await saved()).toHaveLength(1);
});

test('a sender who has hidden their number is recognised by their user id', async () => {
  const { phone, whatsapp, saved } = await startWithLinkedPhone();
  await phone.say('uber 20', { from_user_id: 'BR.7001' });

  await phone.deliver(phone.write('café 8', { from: undefined, from_user_id: 'BR.7001' }));

  expect((await whatsapp.messageTo('BR.7001', 0)).text).toContain('8,00');
  expect(await saved()).toHaveLength(2);
});

test('an unlinked sender is told how to link, and nothing is saved', async () => {
  const { server, saved } = await startWithLinkedPhone();

  const reply = await createPhone(server, OTHER_PHONE).say('uber 20');

  expect(reply.text).toContain('Mais > WhatsApp');
  expect(await saved()).toEqual([]);
});

test('an unlinked sender is told once a day, however much they write', async () => {
  const { server, phone, whatsapp } = await startWithLinkedPhone();
  const stranger = createPhone(server, OTHER_PHONE);

  await stranger.deliver(stranger.write('oi'), stranger.write('oi?'));
  await stranger.read();
  await phone.say('ajuda');
  expect(whatsapp.sentTo(OTHER_PHONE)).toHaveLength(1);

  server.clock.advance(DAY_MS);
  expect((await stranger.say('oi')).text).toContain('Mais > WhatsApp');
});

test('a number that was removed records nothing', async () => {
  const { user, numberPath, phone, saved } = await startWithLinkedPhone();

  await user.delete(numberPath);

  expect((await phone.say('uber 20')).text).toContain('não está conectado');
  expect(await saved()).toEqual([]);
});

test('a number that its owner gave up must be verified again', async () => {
  const { user, numberPath, phone } = await startWithLinkedPhone();
  const system = { type: 'user_changed_number', wa_id: '5531977770009' };

  await phone.deliver(phone.compose({ type: 'system', system }));

  expect(await user.get(numberPath)).toMatchObject({ verified: false });
  expect((await phone.say('saldo')).text).toContain('não está conectado');
});

test('a number that writes under another user id is told nothing of its former owner', async () => {
  const { user, numberPath, phone } = await startWithLinkedPhone();
  await phone.say('uber 20', { from_user_id: 'BR.7001' });

  const reply = await phone.say('saldo', { from_user_id: 'BR.9009' });

  expect(reply.text).toContain('não está conectado');
  expect(await user.get(numberPath)).toMatchObject({ verified: false });
});

test('when Premium ends, only the oldest number keeps recording', async () => {
  const { server, user, phone, saved } = await startWithLinkedPhone({ plan: 'trial' });
  seedLinkedNumber(server.ctx, user.id, OTHER_PHONE);
  server.clock.advance(31 * DAY_MS);

  await phone.say('uber 20');
  const reply = await createPhone(server, OTHER_PHONE).say('café 8');

  expect(reply.text).toContain('pausado');
  expect(await saved()).toMatchObject([{ amountCents: 2000 }]);
  expect((await user.get('/whatsapp-numbers')).items).toMatchObject([
    { locked: false },
    { locked: true },
  ]);
});

test("one partner's undo never removes the other's entry", async () => {
  const { server, user, phone, saved } = await startWithLinkedPhone({ plan: 'trial' });
  seedLinkedNumber(server.ctx, user.id, OTHER_PHONE);

  await phone.say('uber 20');
  await createPhone(server, OTHER_PHONE).say('café 8');
  await phone.say('desfazer');

  expect(await saved()).toMatchObject([{ amountCents: 800 }]);
});
