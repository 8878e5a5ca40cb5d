import { formatMoney, MAX_AMOUNT_CENTS } from '@foiquanto/domain/money';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readEntries } from '../index.ts';

const read = (text) => readEntries(text, { today: '2027-01-14' });
const amountsIn = (text) => read(text).map((entry) => entry.amountCents);

test.each([
  ['aluguel R$ 1.234,56', 123456],
  ['aluguel 1234.56', 123456],
  ['aluguel 1.500', 150000],
  ['pastel 12,5', 1250],
  ['funilaria 2,3k', 230000],
  ['notebook 1,5 mil', 150000],
  ['o almoço deu 35 e 90', 3590],
  ['remédio quarenta e dois vírgula noventa', 4290],
  ['bala cinquenta centavos', 50],
  ['paguei um milhão e duzentos mil no apartamento', 120000000],
  ['30 pila de erva', 3000],
  ['cinquentão de gasolina', 5000],
  ['farmácia 23,40. valeu', 2340],
  ['pizza 58🍕', 5800],
  ['aluguel 1\u200b350', 135000],
  ['luz １５０', 15000],
  ['gás 118, 50', 11850],
])('"%s" is %i centavos', (text, cents) => {
  expect(amountsIn(text)).toEqual([cents]);
});

test.each([
  ['2 pizzas por 80', 8000],
  ['30 litros de gasolina 180', 18000],
  ['almoço às 12h30 35', 3500],
  ['IPVA 2027 1450', 145000],
  ['paguei 196 com 30% de desconto', 19600],
  ['peguei um 99 e paguei 17', 1700],
  ['iPhone 15 por 3900', 390000],
  ['parcela 3/10 do sofá 150', 15000],
  ['Compra de R$ 57,90 no cartão final 2208. Saldo: R$ 1.942,10', 5790],
])('the other number in "%s" is not the amount', (text, cents) => {
  expect(amountsIn(text)).toEqual([cents]);
});

test.each([
  ['2 pizzas de 40 cada', 8000],
  ['2 passagens de 4,40', 880],
  ['abasteci 30 litros a 5,89', 17670],
])('the unit price in "%s" is multiplied', (text, cents) => {
  expect(amountsIn(text)).toEqual([cents]);
});

test('a spoken correction replaces the amount', () => {
  expect(amountsIn('uber quarenta, não, cinquenta')).toEqual([5000]);
});

test('dollars are not taken for reais', () => {
  expect(amountsIn('gastei 20 dólares no ChatGPT')).toEqual([null]);
});

const twoDigits = (cents) => String(cents % 100).padStart(2, '0');
const reais = (cents) => Math.floor(cents / 100);

test.each([
  ['R$ 1.234,56', formatMoney],
  ['1234,56', (cents) => `${reais(cents)},${twoDigits(cents)}`],
  ['1234.56', (cents) => `${reais(cents)}.${twoDigits(cents)}`],
  ['1,234.56', (cents) => `${reais(cents).toLocaleString('en-US')}.${twoDigits(cents)}`],
  ['1234 reais e 56 centavos', (cents) => `${reais(cents)} reais e ${cents % 100} centavos`],
])('any amount written like %s reads back exactly', (_, write) => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: MAX_AMOUNT_CENTS }), (cents) => {
      expect(read(`paguei ${write(cents)} de luz`)).toMatchObject([
        { amountCents: cents, doubt: null },
      ]);
    }),
    { seed: 1, numRuns: 300 },
  );
});

const UNITS =
  ' um dois três quatro cinco seis sete oito nove dez onze doze treze catorze quinze dezesseis dezessete dezoito dezenove'.split(
    ' ',
  );
const TENS = '  vinte trinta quarenta cinquenta sessenta setenta oitenta noventa'.split(' ');
const HUNDREDS =
  ' cento duzentos trezentos quatrocentos quinhentos seiscentos setecentos oitocentos novecentos'.split(
    ' ',
  );

function inWords(value) {
  const withRest = (words, scale) =>
    value % scale ? `${words} e ${inWords(value % scale)}` : words;
  const times = (scale) => Math.floor(value / scale);
  if (value >= 1e6) {
    return withRest(`${inWords(times(1e6))} ${value < 2e6 ? 'milhão' : 'milhões'}`, 1e6);
  }
  if (value >= 1000) return withRest(value < 2000 ? 'mil' : `${inWords(times(1000))} mil`, 1000);
  if (value >= 100) return value === 100 ? 'cem' : withRest(HUNDREDS[times(100)], 100);
  return value >= 20 ? withRest(TENS[times(10)], 10) : UNITS[value];
}

test('any whole amount in words reads back exactly', () => {
  const values = fc.oneof(
    fc.integer({ min: 1, max: 3000 }),
    fc.integer({ min: 1, max: 99_999_999 }),
  );
  fc.assert(
    fc.property(values, (value) => {
      expect(amountsIn(`paguei ${inWords(value)} reais de luz`)).toEqual([value * 100]);
    }),
    { seed: 1, numRuns: 500 },
  );
});
