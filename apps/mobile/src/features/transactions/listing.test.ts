import { blankDraft } from '@foiquanto/domain/drafts';
import { expect, test } from 'vitest';
import { groupByDay, withQueued } from './listing.ts';

function saved(id, date, type, amountCents) {
  return { id, purchaseId: id, date, type, amountCents };
}

function queued(id, fields = {}, intent = 'create') {
  return { id, intent, draft: { ...blankDraft('2027-01-14'), amountCents: 1000, ...fields } };
}

const ROWS = [
  saved('pay', '2027-01-14', 'income', 520000),
  saved('savings', '2027-01-14', 'transfer', 50000),
  saved('market', '2027-01-14', 'expense', 18740),
  saved('pizza', '2027-01-12', 'expense', 5800),
];

test("a day's net is its saved income less its saved expenses", () => {
  const sections = groupByDay(withQueued(ROWS, [queued('coffee')]));

  expect(sections.map((section) => section.netCents)).toEqual([501260, -5800]);
});

test('a day that may go on in the next page has no net yet', () => {
  expect(groupByDay(ROWS, '2027-01-12').at(-1).netCents).toBeNull();
});

test('a queued entry stands in its own day', () => {
  const sections = groupByDay(withQueued(ROWS, [queued('coffee', { date: '2027-01-13' })]));

  expect(sections.map((section) => section.key)).toEqual([
    '2027-01-14',
    '2027-01-13',
    '2027-01-12',
  ]);
});

test('an entry that the server already has is listed once', () => {
  expect(withQueued(ROWS, [queued('pizza')])).toHaveLength(ROWS.length);
});

test('a withdrawn entry is gone at once, though the server may still have it', () => {
  const rows = withQueued(ROWS, [queued('pizza', {}, 'withdraw')]);

  expect(rows.map((row) => row.id)).not.toContain('pizza');
});

test('a queued instalment purchase shows as its first row', () => {
  expect(withQueued([], [queued('shoes', { installments: 3 })])).toMatchObject([
    { amountCents: 334, installment: { number: 1, count: 3, totalCents: 1000 } },
  ]);
});
