import type { CategoryKey } from '@foiquanto/domain/categories';
import { setOf } from './list.ts';

export interface ContextRule {
  /** A purchase in one of these categories... */
  turns: CategoryKey[];
  /** ...moves to this one when a term of this one is... */
  into: CategoryKey;
  when:
    /** ...anywhere in the story, even as a hint; */
    | 'mentioned'
    /** ...anywhere in the story, as more than a hint; */
    | 'named'
    /** ...the shop or the person paid; */
    | 'whoWasPaid'
    /** ...the place where it was bought; */
    | 'boughtThere'
    /** ...what it belongs to or is for. */
    | 'itsOwner';
}

/** Money that comes in for a meal is likely a friend's share; for a repair or a haircut, pay. */
export const INCOME_FOR: Partial<Record<CategoryKey, CategoryKey>> = {
  food: 'refunds',
  groceries: 'refunds',
  delivery: 'refunds',
  subscriptions: 'refunds',
  utilities: 'refunds',
  transport: 'refunds',
  housing: 'business',
  personalCare: 'business',
  education: 'business',
  businessCosts: 'business',
};

/** Words whose price tells what they mean: a bottle or the water bill, a phone or its plan. */
export const WHEN_CHEAP = new Map<string, { underCents: number; category: CategoryKey }>([
  ['agua', { underCents: 1100, category: 'food' }],
  ['aguas', { underCents: 5000, category: 'food' }],
  ['celular', { underCents: 20000, category: 'utilities' }],
  ['cel', { underCents: 20000, category: 'utilities' }],
]);

/** Nothing in these costs a couple of reais. */
export const NEVER_SMALL: CategoryKey[] = [
  'housing',
  'shopping',
  'travel',
  'debts',
  'health',
  'salary',
  'business',
];

export const SUPPLIES: CategoryKey[] = [
  'groceries',
  'food',
  'shopping',
  'personalCare',
  'leisure',
  'housing',
];

/** Supplies bought for one of these are a cost of business: "tintura pro salão". */
export const WORKPLACES = setOf(`
  salao, oficina, loja, lojinha, lanchonete, barbearia, estudio, trailer, empresa, firma, fazenda,
  roca, bar, restaurante, padaria, pizzaria, confeitaria, consultorio, escritorio, encomenda,
  encomendas, mercearia, mercadinho, acougue, barraca, banca, quiosque, boteco, comercio, clinica,
  atelie, maquininha, serralheria, marcenaria, borracharia,
`);

/** The first rule that fits decides. */
export const CONTEXT_RULES: ContextRule[] = [
  // tomate pra revender
  {
    turns: [
      'groceries',
      'shopping',
      'personalCare',
      'health',
      'housing',
      'other',
      'leisure',
      'education',
    ],
    into: 'businessCosts',
    when: 'itsOwner',
  },
  // fornecedor de farinha
  {
    turns: ['groceries', 'food', 'shopping', 'personalCare'],
    into: 'businessCosts',
    when: 'whoWasPaid',
  },
  // pizza no iFood
  { turns: ['food', 'groceries'], into: 'delivery', when: 'named' },
  // levei o gato pra tomar vacina
  { turns: ['health'], into: 'pets', when: 'mentioned' },
  // engoliu um brinquedo, corri pro veterinário
  { turns: ['shopping', 'housing', 'groceries', 'food'], into: 'pets', when: 'whoWasPaid' },
  // shampoo do cachorro
  {
    turns: ['personalCare', 'shopping', 'groceries', 'food', 'travel', 'education'],
    into: 'pets',
    when: 'itsOwner',
  },
  // perfume de presente
  { turns: ['shopping', 'personalCare'], into: 'giftsDonations', when: 'named' },
  // sorvete no mercado
  { turns: ['food'], into: 'groceries', when: 'boughtThere' },
  // picanha no restaurante
  { turns: ['groceries'], into: 'food', when: 'boughtThere' },
  // passagem pra Lisboa
  { turns: ['transport'], into: 'travel', when: 'itsOwner' },
  // edredom na lavanderia
  { turns: ['shopping', 'transport'], into: 'housing', when: 'boughtThere' },
  // lâmpada do carro
  { turns: ['shopping', 'housing', 'groceries'], into: 'transport', when: 'itsOwner' },
];
