import { createFakeReader } from '@foiquanto/test/fakes/reader';
import { chatOf, chatsOnOneServer, HOUSEHOLD } from '@foiquanto/test/support/chat';
import { startTestServer } from '@foiquanto/test/support/server';
import { expect, test } from 'vitest';

const startChat = chatsOnOneServer();

test.each([
  ['150', 15000],
  ['118, 50', 11850],
  ['acho que foi uns cento e vinte', 12000],
  ['a conta veio R$ 99,90', 9990],
  ['2026', 202600],
  ['120 como sempre', 12000],
  ['uns 120?', 12000],
])('a missing amount is asked for, and "%s" completes the record', (answer, amountCents) => {
  const { say, records } = startChat();

  expect(say('paguei o gás ontem')).toMatch(/foi quanto\?/i);
  say(answer);
  expect(records()).toMatchObject([{ description: 'Gás', amountCents, date: '2027-01-13' }]);
});

test('an answer may say more than was asked', () => {
  const { say, records } = startChat({ accounts: HOUSEHOLD });
  say('paguei a luz');

  say('150, ontem no nubank');

  expect(records()).toMatchObject([{ description: 'Luz', date: '2027-01-13', account: 'Nubank' }]);
});

test.each([
  ['with', HOUSEHOLD],
  ['without', []],
])(
  'money put aside is still a transfer after the question, %s a savings account',
  (_, accounts) => {
    const { say, records } = startChat({ accounts });
    say('pus um dinheiro na reserva');

    say('150');

    expect(records()).toMatchObject([
      { type: 'transfer', amountCents: 15000, toAccount: 'Poupança' },
    ]);
  },
);

test('an unsure direction is asked with quick replies', () => {
  const { write, tap, records } = startChat();

  const question = write('pix 80 Ana');
  expect(question.text).toBe('Esses R$ 80,00 você pagou ou recebeu?');
  expect(question.buttons.map(({ title }) => title)).toEqual(['Paguei', 'Recebi', 'Deixa pra lá']);
  tap(question, 'Recebi');

  expect(records()).toMatchObject([{ type: 'income', amountCents: 8000 }]);
});

test.each([
  [{ about: 'amount', optionsCents: [4000, 4500] }, 'R$ 45,00', { amountCents: 4500 }],
  [{ about: 'date' }, 'Ontem', { date: '2027-01-13' }],
  [{ about: 'whetherPaid' }, 'Sim, anota', { amountCents: 5000 }],
])('a doubt %j saves nothing until "%s" settles it', async (doubt, choice, saved) => {
  const reader = createFakeReader({ talvez: [{ doubt, confidence: 0.5 }] });
  const server = await startTestServer({ services: { reader } });
  const { write, tap, records } = chatOf(server, server.addUser());

  const question = write('talvez');
  expect(records()).toEqual([]);
  tap(question, choice);

  expect(records()).toMatchObject([saved]);
});

test.each([
  'sei lá',
  'Deixa pra lá',
  'paguei',
  '100 ou 200',
  'vou pagar 150',
  'quero um tênis de 300',
  'quero juntar 3000 até julho',
  'tentei pagar os 230 da luz mas o pix deu erro',
])('"%s" does not help, so nothing is saved and nothing is asked again', (answer) => {
  const { say, records } = startChat();
  say('paguei a luz');

  expect(say(answer)).toBe(
    'Tudo bem, não anotei nada. Quando souber, mande algo como "mercado 85".',
  );
  expect(records()).toEqual([]);
});

test.each([
  ['uber 20', 'expense'],
  ['Pague Menos 20', 'expense'],
  ['chegou um pix de 20 aqui', 'income'],
  ['paguei a Claro 20', 'expense'],
  ['recebi 20', 'income'],
  ['guardei 20', 'transfer'],
])('the complete message "%s" abandons the question, and the reply says so', (text, type) => {
  const { say, records } = startChat({ accounts: HOUSEHOLD });
  say('paguei a luz');

  expect(say(text)).toContain('Ficou sem anotar: Luz.');
  expect(records()).toMatchObject([{ type, description: expect.not.stringContaining('Luz') }]);
});

test('"desfazer" after a question drops the question and no earlier record', () => {
  const { say, records } = startChat();
  say('uber 20');
  say('paguei a luz');

  expect(say('desfazer')).toContain('não anotei nada');
  expect(records()).toHaveLength(1);
});

test.each(['era 90', 'foi ontem'])('"%s" after a question changes no earlier record', (text) => {
  const { say, records } = startChat();
  say('uber 20');
  const before = records();
  say('pix 80 Ana');

  expect(say(text)).toContain('não anotei nada');
  expect(records()).toEqual(before);
});

test('an entry that a longer message includes is not called unsaved', () => {
  const { say } = startChat();
  say('paguei a luz');

  expect(say('150 de luz e 80 de água')).toMatch(/^Anotei 2 registros/);
});

test('the prices of two things are not taken for reais and centavos', () => {
  const { say, records } = startChat();
  say('paguei a luz e a água');

  say('150 e 80');

  expect(records()).toEqual([]);
});

test('a purpose completes a bare amount', () => {
  const { say, records } = startChat();
  say('50');

  say('mercado');

  expect(records()).toMatchObject([{ amountCents: 5000, categoryId: 'groceries' }]);
});

test('a question expires with its conversation', () => {
  const { say, records, waitMinutes } = startChat();
  say('pix 80 Ana');
  waitMinutes(30);

  say('recebi');

  expect(records()).toEqual([]);
});

test('a question outlasts a restart', async () => {
  const { say, server } = startChat();
  say('paguei a luz');

  await server.restart();

  expect(say('150')).toContain('Luz, R$ 150,00');
});

test('the button of an old question does not answer a new one', () => {
  const { write, tap, records } = startChat();
  const old = write('pix 80 Ana');
  write('pix 500 Bia');

  expect(tap(old, 'Paguei')).toContain('não vale mais');
  expect(records()).toEqual([]);
});
