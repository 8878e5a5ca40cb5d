import { chatsOnOneServer, HOUSEHOLD } from '@foiquanto/test/support/chat';
import { expect, test } from 'vitest';

const startChat = chatsOnOneServer();

test.each([
  ['era 45', { amountCents: 4500 }],
  ['soma mais 6 nesse', { amountCents: 4600 }],
  ['aumenta pra 45', { amountCents: 4500 }],
  ['foi 5 a menos', { amountCents: 3500 }],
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
  'agora o táxi foi 35',
  'foi 35 de táxi na segunda',
  'a primeira parcela do sofá foi 35',
  'foi trinta não minto trinta e cinco reais de gasolina',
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

test('saying what a bill was paid with moves its source', () => {
  const { say } = startChat({ accounts: HOUSEHOLD });
  say('paguei a fatura do inter, 300');

  expect(say('paguei com o nubank')).toContain('de Nubank para Inter');
});

test('a price per instalment multiplies into the total', () => {
  const { say } = startChat();
  say('celular 150 em 12x');

  expect(say('150 é a parcela')).toContain('Corrigido: Celular, R$ 1.800,00');
});

test.each([
  ['gastei 50', 'com gasolina', { description: 'Gasolina', categoryId: 'transport' }],
  ['Zuzuca 50', 'saúde', { description: 'Zuzuca', categoryId: 'health' }],
  ['recebi 50 de freela', 'caiu no nubank', { account: 'Nubank' }],
])('after "%s", "%s" fills in what was left out', (entry, text, filled) => {
  const { say, records } = startChat({ accounts: HOUSEHOLD });
  say(entry);

  say(text);

  expect(records()).toMatchObject([filled]);
});

test.each([
  'com gasolina',
  'saúde',
  'caiu no nubank',
  'foi 500 pra poupança',
  'foi pro aeroporto',
  'soma aí 35 de lanche',
  'troca de óleo',
  'eram 12 e não 10',
  'foram 180 convidados na festa',
])('"%s" leaves alone the complete record before it', (text) => {
  const { say, records } = startChat({ accounts: HOUSEHOLD });
  say('táxi 40');
  const [taxi] = records();

  say(text);

  expect(records()).toContainEqual(taxi);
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
