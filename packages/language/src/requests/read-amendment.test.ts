import { expect, test } from 'vitest';
import { readAmendment } from './read-amendment.ts';

const read = (text: string) => readAmendment(text, { today: '2027-01-14' }, false);

test.each([
  'era 45',
  'foi 45',
  'ops, era R$ 45,00',
  'não, foi 45',
  'não era 40, era 45',
  'era 45 e não 40',
  'acho que foi quarenta e cinco',
  'errei, 45',
  'o valor certo é 45',
  'corrige pra 45',
  'corrige: era 45',
  'muda o valor p/ 45',
  'era 3x de 15',
  '*45',
  'não, 45',
  'era 45 em vez de 40',
  'bah, me enganei, foi 45, moça',
  'foi 40 não, foi 45',
  'conferi aqui e foi 45',
  'bota 45 no lugar',
  'pode mudar pra 45?',
])('"%s" corrects the amount to 45', (text) => {
  expect(read(text)).toMatchObject({
    kind: 'correction',
    subject: { words: [] },
    details: { amountCents: 4500 },
    amountIs: 'total',
    canStandAlone: false,
  });
});

test.each([
  ['não foi hoje, foi ontem', { date: '2027-01-13' }],
  ['foi no débito, não no crédito', { method: 'debit' }],
  ['parcelei em 3x', { installments: 3 }],
  ['foi em 12', { installments: 12, amountCents: null }],
  ['muda a data pra 11', { date: '2027-01-11', amountCents: null }],
  ['foi à vista', { installments: 1 }],
  ['coloca em lazer', { categoryId: 'leisure' }],
  ['categoria saúde', { categoryId: 'health' }],
  ['muda pra farmácia', { categoryId: 'health' }],
  ['esqueci de dizer que foi no crédito', { method: 'credit' }],
  ['não, eu que paguei', { type: 'expense' }],
  ['na verdade recebi', { type: 'income' }],
])('"%s" gives %j', (text, details) => {
  expect(read(text)).toMatchObject({ kind: 'correction', details });
});

test.each([
  'Desfazer!',
  'apaga isso aí por favor',
  'pode apagar o último?',
  'não, cancela',
  'apaga a última despesa',
  'foi sem querer',
  'errei, desfaz',
  'já tinha anotado, pode apagar',
  'apaga, mandei no chat errado',
  'esquece',
])('"%s" undoes the latest', (text) => {
  expect(read(text)).toMatchObject({ kind: 'undo', subject: { words: [] } });
});

test.each(['errei', 'tá errado', 'muda a categoria', 'não foi no crédito'])(
  '"%s" does not say what is right',
  (text) => {
    expect(read(text)).toMatchObject({ kind: 'unclear' });
  },
);

test.each([
  '45',
  'uber 20',
  'pão e leite 12',
  'não apaga',
  'se eu errar, apaga?',
  'não, só isso',
  'foi 45?',
  'até amanhã',
  'gastos de ontem',
  'total de ontem',
  'gastei 210 ou melhor 220 no mercado',
  'foi segunda não foi terça terça eu botei cem de gasolina',
  'o freezer à vista era 2100, comprei em 12 de 199',
  'são 27 anos de profissão e nunca vi parede tão torta',
  'meu nome é Ana',
  'era brincadeira',
  'o almoço foi ótimo',
  'hoje foi 50',
  'saiu 80 no pix',
  'coloca no mercado 30',
  'troca de pneu por 300',
  'troca de óleo 210, pastilha 165, total 375',
  'na verdade também gastei 20',
  'muda o limite de mercado pra 600',
])('"%s" amends nothing', (text) => {
  expect(read(text)).toBeNull();
});
