import { chatOf, chatsOnOneServer } from '@foiquanto/test/support/chat';
import { expect, test } from 'vitest';

const startChat = chatsOnOneServer();

test.each(['desfazer', 'undo', 'apaga o último'])('"%s" removes the last record', (text) => {
  const { say, records } = startChat();
  say('uber 20');
  say('paguei 150 de luz');

  expect(say(text)).toBe('Desfeito. Tirei Luz, R$ 150,00, do seu extrato.');
  expect(records()).toMatchObject([{ description: 'Uber' }]);
});

test('"desfazer" removes all that one message saved, every instalment included', () => {
  const { say, records } = startChat();
  say('uber 20\ntênis 360 em 3x');

  say('desfazer');

  expect(records()).toEqual([]);
});

test('one record of several can be removed by name', () => {
  const { say, records } = startChat();
  say('uber 23 e almoço 40');

  say('apaga o uber');

  expect(records()).toMatchObject([{ description: 'Almoço' }]);
});

test('it works for ten minutes and no longer', () => {
  const { say, records, waitMinutes } = startChat();
  say('uber 20');
  waitMinutes(1);
  say('almoço 30');
  waitMinutes(10);

  expect(say('desfazer')).toContain('Tirei Almoço');
  expect(say('desfazer')).toContain('Já passaram 10 minutos');
  expect(records()).toMatchObject([{ description: 'Uber' }]);
});

test("one partner's undo never removes the other's entry", () => {
  const mine = startChat();
  const theirs = chatOf(mine.server, mine.user, 'second number');
  theirs.say('mercado 85');

  expect(mine.say('desfazer')).toContain('Não achei o que desfazer');
  expect(mine.records()).toHaveLength(1);
});

test("a confirmation's button undoes its own record, once, at any time", () => {
  const { write, say, tap, records, waitMinutes } = startChat();
  const confirmation = write('uber 20');
  waitMinutes(180);
  say('almoço 30');

  tap(confirmation, 'Desfazer');

  expect(tap(confirmation, 'Desfazer')).toContain('Não há mais nada para desfazer');
  expect(records()).toMatchObject([{ description: 'Almoço' }]);
});

test.each(['Desfazer', 'Compras'])("another user's %s button does nothing", (title) => {
  const owner = startChat();
  const stranger = chatOf(owner.server, owner.server.addUser());

  stranger.tap(owner.write('gastei 20'), title);

  expect(owner.records()).toMatchObject([{ categoryId: 'other' }]);
});

test('quoting an unknown message does not fall on the last record', () => {
  const { write, say, records } = startChat();
  say('uber 20');

  write('desfazer', { quotedId: 'wamid.unknown' });

  expect(records()).toHaveLength(1);
});

test('an undo delivered late leaves alone what was sent after it', () => {
  const { write, say, records, server, waitMinutes } = startChat();
  say('uber 20');
  const sentAt = server.clock.now();
  waitMinutes(5);
  say('almoço 30');

  write('desfazer', { sentAt });

  expect(records()).toMatchObject([{ description: 'Almoço' }]);
});
