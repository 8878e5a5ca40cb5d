import { expect, test } from 'vitest';
import { categorize, readEntries } from '../index.ts';

const today = '2027-01-14';

test.each([
  ['gastei 26 no barbeiro', 'personalCare'],
  ['uber 23', 'transport'],
  ['uber eats 45', 'delivery'],
  ['pizza no ifood 60', 'delivery'],
  ['água 80', 'utilities'],
  ['comprei uma água 4', 'food'],
  ['mercado 96', 'groceries'],
  ['mercado livre 96', 'shopping'],
  ['ração no mercado 30', 'pets'],
  ['remédio pro meu cachorro 70', 'pets'],
  ['uber pro dentista 18', 'transport'],
  ['gastei 64 no asougue', 'groceries'],
  ['gastei 40 com aquele troço', 'other'],
])('"%s" is %s', (text, categoryKey) => {
  expect(readEntries(text, { today })).toMatchObject([{ categoryKey }]);
});

test.each([
  ['paguei 150 de luz', 'Luz'],
  ['acabei de comprar a ração do gato, deu 89', 'Ração do gato'],
  ['shampoo e sabonete 31', 'Shampoo e sabonete'],
  ['GASTEI 33 NA FARMACIA', 'Farmácia'],
  ['ifood 52 no crédito ontem', 'iFood'],
  ['abasteci 170', 'Combustível'],
])('"%s" is described as "%s"', (text, description) => {
  expect(readEntries(text, { today })).toMatchObject([{ description }]);
});

test("the sender's own category is found by its name", () => {
  const ownCategories = [{ id: 'own', name: 'Casa de praia' }];
  expect(readEntries('luz da casa de praia 90', { today, ownCategories })).toMatchObject([
    { ownCategoryId: 'own' },
  ]);
});

test("a bank's description is categorised by its merchant", () => {
  expect(categorize('PAG*IFOOD', 'expense')).toBe('delivery');
});
