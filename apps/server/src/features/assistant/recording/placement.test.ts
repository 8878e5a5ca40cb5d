import { DAY_MS } from '@foiquanto/domain/time';
import { chatsOnOneServer, HOUSEHOLD } from '@foiquanto/test/support/chat';
import { expect, test } from 'vitest';

const startChat = chatsOnOneServer();

test.each([
  ['almoço 30', 'Corrente'],
  ['almoço 30 no itaú', 'Corrente'],
  ['almoço 30 no nubank', 'Nubank'],
  ['almoço 30 no débito do nubank', 'Nubank'],
  ['almoço 30 no crédito do nubank', 'Cartão Nubank'],
  ['almoço 30 no cartão', 'Inter'],
  ['almoço 30 em dinheiro', 'Carteira'],
  ['tv 1000 em 10x', 'Inter'],
  ['sofá 900 em 3x no carnê', 'Corrente'],
  ['estorno de 50 no cartão', 'Inter'],
])('"%s" goes to %s, and the reply names it', (text, account) => {
  const { say, records } = startChat({ accounts: HOUSEHOLD });

  expect(say(text)).toContain(account);
  expect(records()[0]).toMatchObject({ account });
});

test.each([
  ['guardei 200 na poupança', 'Corrente', 'Poupança'],
  ['tirei 200 da poupança', 'Poupança', 'Corrente'],
  ['saquei 200', 'Corrente', 'Carteira'],
  ['transferi 200 pro nubank', 'Corrente', 'Nubank'],
  ['transferi 200 do nubank pra poupança', 'Nubank', 'Poupança'],
  ['paguei a fatura do nubank, 200', 'Corrente', 'Cartão Nubank'],
  ['paguei 200 da fatura do inter com o nubank', 'Nubank', 'Inter'],
])('"%s" is a transfer from %s to %s', (text, account, toAccount) => {
  const { say, records } = startChat({ accounts: HOUSEHOLD });

  expect(say(text)).toContain(`de ${account} para ${toAccount}`);
  expect(records()).toMatchObject([{ type: 'transfer', amountCents: 20000, account, toAccount }]);
});

test('with several cards it asks whose bill was paid', () => {
  const { write, tap, records } = startChat({ accounts: HOUSEHOLD });

  const question = write('paguei a fatura, 1200');
  expect(records()).toEqual([]);
  tap(question, 'Cartão Nubank');

  expect(records()).toMatchObject([{ type: 'transfer', toAccount: 'Cartão Nubank' }]);
});

test('with no card a bill is an expense in debts', () => {
  const { say, records } = startChat();

  say('paguei a fatura, 1200');

  expect(records()).toMatchObject([{ type: 'expense', categoryId: 'debts', account: 'Corrente' }]);
});

test('a first card purchase creates a card, so that its bill is not spend again', () => {
  const { say } = startChat();

  expect(say('tênis 300 no crédito')).toContain('Criei "Cartão"');
  say('paguei a fatura, 300');
  expect(say('quanto gastei hoje?')).toBe('Você gastou R$ 300,00 hoje.');
});

test('with no savings account it offers to create one', () => {
  const { say, records } = startChat();

  expect(say('guardei 200')).toContain('Crio uma');
  say('pode criar');
  expect(records()).toMatchObject([{ type: 'transfer', toAccount: 'Poupança' }]);
});

test('turning the offer down creates nothing', async () => {
  const { say, user } = startChat();
  say('guardei 200');

  expect(say('não quero')).toContain('não anotei nada');
  expect((await user.get('/accounts')).items).toHaveLength(1);
});

test('a locked account is never used, and the reply says why', () => {
  const accounts = [...HOUSEHOLD, { name: 'Bradesco', type: 'checking' as const }];
  const { say, server } = startChat({ accounts });
  server.clock.advance(31 * DAY_MS);

  expect(say('almoço 30 no bradesco')).toMatch(/na conta Corrente.*plano grátis, Bradesco/s);
});
