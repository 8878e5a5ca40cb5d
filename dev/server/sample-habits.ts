import type { CategoryKey } from '@foiquanto/domain/categories';

export interface Habit {
  description: string;
  categoryId: CategoryKey;
  account: 'checking' | 'card' | 'cash';
  /** Taken in turn, so that no two months are alike. */
  amountsCents: number[];
}

/** By the day of the month on which each falls. */
// prettier-ignore
export const MONTHLY: [number, Habit][] = [
  [1, { description: 'Salário', categoryId: 'salary', account: 'checking', amountsCents: [520000] }],
  [2, { description: 'Aluguel', categoryId: 'housing', account: 'checking', amountsCents: [135000] }],
  [3, { description: 'Academia', categoryId: 'health', account: 'card', amountsCents: [11990] }],
  [6, { description: 'Internet', categoryId: 'utilities', account: 'checking', amountsCents: [9990] }],
  [12, { description: 'Netflix', categoryId: 'subscriptions', account: 'card', amountsCents: [4490] }],
  [15, { description: 'Luz', categoryId: 'utilities', account: 'checking', amountsCents: [14230, 16875, 15510] }],
  [18, { description: 'Água', categoryId: 'utilities', account: 'checking', amountsCents: [5990, 6420] }],
  [20, { description: 'Freela', categoryId: 'business', account: 'checking', amountsCents: [60000, 35000, 80000] }],
  [24, { description: 'Ração do gato', categoryId: 'pets', account: 'card', amountsCents: [13490] }],
];

/** By the number of days from one to the next. */
// prettier-ignore
export const RECURRING: [number, Habit][] = [
  [2, { description: 'Almoço', categoryId: 'food', account: 'card', amountsCents: [3200, 2890, 4150, 3500, 2700] }],
  [3, { description: 'Padaria', categoryId: 'food', account: 'cash', amountsCents: [1800, 1250, 2140] }],
  [4, { description: 'Uber', categoryId: 'transport', account: 'card', amountsCents: [2390, 1780, 3160] }],
  [5, { description: 'iFood', categoryId: 'delivery', account: 'card', amountsCents: [5800, 4290, 6750] }],
  [7, { description: 'Mercado', categoryId: 'groceries', account: 'checking', amountsCents: [18740, 24315, 16280] }],
  [13, { description: 'Cinema', categoryId: 'leisure', account: 'card', amountsCents: [6400, 8200] }],
  [19, { description: 'Farmácia', categoryId: 'health', account: 'checking', amountsCents: [4780, 8935] }],
  [1, { description: 'Café', categoryId: 'food', account: 'cash', amountsCents: [600, 750, 500] }],
];
