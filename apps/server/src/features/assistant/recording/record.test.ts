import { createFakeReader } from '@foiquanto/test/fakes/reader';
import { chatOf, chatsOnOneServer } from '@foiquanto/test/support/chat';
import { startTestServer } from '@foiquanto/test/support/server';
import { expect, test } from 'vitest';

const startChat = chatsOnOneServer();

test('on WhatsApp the confirmation gives amount, description, category, day and account', () => {
  const { say, records } = startChat();

  expect(say('paguei 150 de luz')).toBe(
    'Anotado: Luz, R$ 150,00 em Contas da casa, hoje, na conta Corrente. Se errei, responda "desfazer".',
  );
  expect(records()).toMatchObject([
    { type: 'expense', amountCents: 15000, categoryId: 'utilities', source: 'whatsappText' },
  ]);
});

test('in the app the text adds only what the card does not show', () => {
  const { say } = startChat({ threadId: 'app' });
  say('internet 59,90');

  expect(say('paguei 150 de luz')).toBe(
    'Anotado! Em janeiro já foram R$ 209,90 em Contas da casa.',
  );
});

test('income is confirmed as income', () => {
  const { say } = startChat();

  expect(say('caiu o salário, 5200')).toContain('receita de R$ 5.200,00 em Salário');
});

test('a voice note is marked as audio', () => {
  const { send, records } = startChat();

  send({ content: { kind: 'transcript', text: 'gastei trinta reais no almoço' } });

  expect(records()).toMatchObject([{ amountCents: 3000, source: 'whatsappAudio' }]);
});

test('the confirmation says what is left of the budget', () => {
  const { say } = startChat();
  say('limite de 500 pra mercado');

  expect(say('mercado 120')).toContain('Orçamento de Mercado: restam R$ 380,00.');
});

test('an alert is part of the reply that caused it', () => {
  const { say } = startChat();
  say('limite de 500 pra mercado');

  expect(say('mercado 420')).toContain('84%');
});

test('instalments are a row a month, with the odd centavo on the first', () => {
  const { say, records } = startChat();

  expect(say('colchão 1000 em 3x')).toContain('1ª de R$ 333,34 + 2x de R$ 333,33, até março');
  expect(records()).toMatchObject([
    { date: '2027-01-14', amountCents: 33334 },
    { date: '2027-02-14', amountCents: 33333 },
    { date: '2027-03-14', amountCents: 33333 },
  ]);
});

test('several records share one confirmation', () => {
  const { say, records } = startChat();

  expect(say('uber 23 e almoço 40')).toMatch(
    /2 registros:\n• Uber, R\$ 23,00.*\n• Almoço, R\$ 40,00/,
  );
  expect(records()).toHaveLength(2);
});

test('"hoje" is the day the message was sent, where its sender lives', () => {
  const { write, records } = startChat({ timezone: 'America/Rio_Branco' });

  write('hoje gastei 30 no bar', { sentAt: new Date('2027-01-12T01:30:00-03:00') });

  expect(records()).toMatchObject([{ date: '2027-01-11' }]);
});

test('the same message delivered twice is saved once and answered the same', () => {
  const { write, records } = startChat();
  const first = write('café 5');

  expect(write('café 5', { id: first.id })).toEqual(first);
  expect(records()).toHaveLength(1);
});

test('the same words twice are two purchases, pointed out only within two minutes', () => {
  const { say, records, waitMinutes } = startChat();
  say('café 5');

  expect(say('Café 5')).toContain('a mesma mensagem');
  waitMinutes(3);
  expect(say('café 5')).not.toContain('a mesma mensagem');
  expect(records()).toHaveLength(3);
});

test.each([
  ['30 registros', 'uber 20\n'.repeat(31)],
  ['4.096 caracteres', 'uber 20 '.padEnd(4097, 'a')],
  ['72 parcelas', 'uber 20\ncarro 50000 em 80x'],
])('a message past the limit of %s names it and saves nothing', async (limit, text) => {
  const { say, records, user } = startChat();

  expect(say(text)).toContain(limit);
  expect(records()).toEqual([]);
  expect((await user.get('/accounts')).items).toHaveLength(1);
});

test('what is clear is saved, one doubt is asked about, and any other is named', async () => {
  const unpriced = (description: string) => ({ description, amountCents: null });
  const reader = createFakeReader({ contas: [{}, unpriced('Luz'), unpriced('Água')] });
  const server = await startTestServer({ services: { reader } });
  const { say, records } = chatOf(server, server.addUser());

  expect(say('contas')).toMatch(/Anotado: Almoço.*não anotei Água.*Luz: foi quanto\?/s);
  say('150');
  expect(records()).toMatchObject([
    { amountCents: 5000 },
    { description: 'Luz', amountCents: 15000 },
  ]);
});
