import { chatsOnOneServer } from '@foiquanto/test/support/chat';
import { expect, test } from 'vitest';

const startChat = chatsOnOneServer();

test('a limit set by chat becomes a budget and no expense', async () => {
  const { say, user, records } = startChat();

  expect(say('limite de 500 pra mercado')).toContain('até R$ 500,00 por mês em Mercado');
  expect((await user.get('/budgets')).items).toMatchObject([
    { categoryId: 'groceries', limitCents: 50000 },
  ]);
  expect(records()).toEqual([]);
});

test('it tells what can still be spent', () => {
  const { say } = startChat();
  say('limite de 300 pra delivery');
  say('ifood 52');

  expect(say('quanto ainda posso gastar com delivery?')).toBe(
    'Orçamento de Delivery: restam R$ 248,00 (R$ 52,00 de R$ 300,00).',
  );
});

test('with no budget it says how to set one', () => {
  const { say } = startChat();

  expect(say('quanto ainda posso gastar com delivery?')).toContain('ainda não tem orçamento');
});

test('undoing a limit brings back the one before it and touches no transaction', () => {
  const { say, records } = startChat();
  say('limite de 500 pra mercado');
  say('mercado 85');
  say('muda o limite de mercado pra 900');
  say('era 950');

  expect(say('desfazer')).toBe('Desfeito. O limite de Mercado voltou a R$ 500,00.');
  expect(records()).toMatchObject([{ amountCents: 8500 }]);
});
