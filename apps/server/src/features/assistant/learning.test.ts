import { chatOf, chatsOnOneServer } from '@foiquanto/test/support/chat';
import { expect, test } from 'vitest';

const startChat = chatsOnOneServer();

test('a category corrected by chat is used the next time', () => {
  const { say } = startChat();
  say('padaria 18');
  say('muda pra mercado');

  expect(say('gastei 22 na padaria')).toContain('em Mercado');
});

test('a category corrected in the form is used the next time', async () => {
  const { say, records, user } = startChat();
  say('Zuzuca 30');

  await user.patch(`/transactions/${records()[0].id}`, { categoryId: 'pets' });

  expect(say('paguei 45 na zuzuca')).toContain('em Pets');
});

test('an unknown purpose is saved in Outros, and one tap sorts it for good', () => {
  const { write, say, tap } = startChat();

  const confirmation = write('Zuzuca 30');
  expect(confirmation.text).toContain('em Outros');
  expect(tap(confirmation, 'Compras')).toContain('em Compras');
  expect(say('Zuzuca 12')).toContain('em Compras');
});

test('what one user teaches stays with that user', () => {
  const { say, server } = startChat();
  say('padaria 18');
  say('muda pra lazer');

  expect(chatOf(server, server.addUser()).say('padaria 18')).not.toContain('Lazer');
});

test('sorting a record with no purpose teaches nothing', () => {
  const { say } = startChat();
  say('gastei 50');
  say('muda pra lazer');

  expect(say('gastei 20')).toContain('em Outros');
});

test("the user's own category is understood in entries, corrections and questions", async () => {
  const { say, user } = startChat();
  await user.post('/categories', { name: 'Casamento' });

  expect(say('flores do casamento 300')).toContain('em Casamento');
  say('bolo 200');
  expect(say('muda pra casamento')).toContain('em Casamento');
  expect(say('quanto gastei com casamento?')).toContain('R$ 500,00');
});
