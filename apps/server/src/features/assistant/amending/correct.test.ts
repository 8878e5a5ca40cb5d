import { chatsOnOneServer, HOUSEHOLD } from '@foiquanto/test/support/chat';
import { expect, test } from 'vitest';

const startChat = chatsOnOneServer();

test.each([
  ['era 45', { amountCents: 4500 }],
  ['soma mais 6 nesse', { amountCents: 4600 }],
  ['tira 5', { amountCents: 3500 }],
  ['na verdade foi ontem', { date: '2027-01-13' }],
  ['foi no nubank', { account: 'Nubank' }],
  ['no crédito', { account: 'Inter' }],
  ['muda pra lazer', { categoryId: 'leisure', description: 'Táxi' }],
  ['era farmácia', { categoryId: 'health', description: 'Farmácia' }],
  ['muda a descrição pra Volta da Bia', { categoryId: 'transport', description: 'Volta da Bia' }],
  ['era receita', { type: 'income' }],
])('"%s" changes the record and adds none', (text, changed) => {
  const { say, records } = startChat({ accounts: HOUSEHOLD });
  say('táxi 40');

  expect(say(text)).toMatch(/^Corrigido/);
  expect(records()).toMatchObject([{ amountCents: 4000, ...changed }]);
});

test.each([
  'foi 35 no corte de cabelo',
  'mais 35 de táxi',
  'o outro táxi foi 35',
  'o táxi foi 35 ontem',
  'a conta foi 35',
  'troca de óleo 35',
  'é gastei 35',
  'errei o caminho e gastei 35 de uber',
])('"%s" only sounds like a correction, and is a new record', (text) => {
  const { say, records } = startChat();
  say('táxi 40');

  say(text);

  expect(
    records()
      .map(({ amountCents }) => amountCents)
      .sort(),
  ).toEqual([3500, 4000]);
});

test('"no crédito" keeps to the bank that was named', () => {
  const { say } = startChat({ accounts: HOUSEHOLD });
  say('almoço 30 no nubank');

  expect(say('foi no crédito')).toContain('no Cartão Nubank');
});

test('naming another card moves a bill to it', () => {
  const { say } = startChat({ accounts: HOUSEHOLD });
  say('paguei a fatura do nubank, 300');

  expect(say('era do inter')).toContain('de Corrente para Inter');
});

test('a correction that the form would refuse changes nothing', () => {
  const { say, records } = startChat();
  say('táxi 40');

  expect(say('troca a data pra 3/3/2031')).toContain('no máximo daqui a 1 ano');
  expect(records()).toMatchObject([{ date: '2027-01-14' }]);
});

test('a correction acts on the whole of an instalment purchase', () => {
  const { say, records } = startChat();
  say('tênis 360 em 3x');

  say('era 300');

  expect(records().map(({ amountCents }) => amountCents)).toEqual([10000, 10000, 10000]);
});

test.each(['o uber foi 32', 'o primeiro era 32', 'muda de 23 pra 32', 'foi 32 no uber'])(
  '"%s" picks one record out of several',
  (text) => {
    const { say, records } = startChat();
    say('uber 23 e almoço 40');

    say(text);

    expect(records()).toMatchObject([{ amountCents: 3200 }, { amountCents: 4000 }]);
  },
);

test('a new amount after several records asks which is meant', () => {
  const { say, records } = startChat();
  say('uber 23 e almoço 40');

  expect(say('era 45')).toBe('Qual deles eu corrijo: Uber ou Almoço?');
  say('o almoço');
  expect(records()).toMatchObject([{ amountCents: 2300 }, { amountCents: 4500 }]);
});

test('a new day after several records moves them all', () => {
  const { say, records } = startChat();
  say('uber 23 e almoço 40');

  say('foi ontem');

  expect(records()).toMatchObject([{ date: '2027-01-13' }, { date: '2027-01-13' }]);
});

test('two corrections in one message are asked for one at a time, and add nothing', () => {
  const { say, records } = startChat();
  say('uber 23 e almoço 40');

  expect(say('o uber foi 32 e o almoço foi 45')).toContain('um registro por vez');
  expect(records()).toMatchObject([{ amountCents: 2300 }, { amountCents: 4000 }]);
});

test('a named record is found behind later ones', () => {
  const { say, records } = startChat();
  say('almoço 30');
  say('uber 20');

  say('o almoço era 35');

  expect(records()).toMatchObject([{ amountCents: 3500 }, { amountCents: 2000 }]);
});

test('after ten minutes a correction neither changes nor adds a record', () => {
  const { say, records, waitMinutes } = startChat();
  say('táxi 40');
  waitMinutes(11);

  expect(say('era 45')).toContain('Já passaram 10 minutos');
  expect(records()).toMatchObject([{ amountCents: 4000 }]);
});

test('quoting a confirmation corrects that record, however old', () => {
  const { write, say, quote, records, waitMinutes } = startChat();
  const confirmation = write('táxi 40');
  waitMinutes(180);
  say('almoço 30');

  quote(confirmation, '45');

  expect(records()).toMatchObject([{ amountCents: 4500 }, { amountCents: 3000 }]);
});

test('an entry that quotes anything but a confirmation is a new record', () => {
  const { write, quote } = startChat();

  expect(quote(write('oi'), 'gastei 50')).toMatch(/^Anotado/);
});

test('"e ontem" after a question about totals moves no record', () => {
  const { say, records } = startChat();
  say('táxi 40');
  say('quanto gastei hoje');

  say('e ontem');

  expect(records()).toMatchObject([{ date: '2027-01-14' }]);
});
