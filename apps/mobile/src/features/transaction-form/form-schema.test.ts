import { blankDraft } from '@foiquanto/domain/drafts';
import { expect, test } from 'vitest';
import { formSchema } from './form-schema.ts';

const TODAY = '2027-01-14';
const ACCOUNT = '6f1c1f0e-8d0b-4c59-9a53-0d6a3f6f2b11';
const FILLED = { ...blankDraft(TODAY), amountCents: 5000, accountId: ACCOUNT };

function check(fields, before = blankDraft(TODAY)) {
  const categories = [{ id: 'food', name: 'Alimentação', type: 'expense' }];
  return formSchema({ today: TODAY, categories, before }).safeParse({ ...FILLED, ...fields });
}

test.each([
  [{ amountCents: 0 }, 'amountCents'],
  [{ accountId: null }, 'accountId'],
  [{ date: '2028-01-15' }, 'date'],
  [{ description: 'a'.repeat(121) }, 'description'],
  [{ type: 'transfer' }, 'toAccountId'],
  [{ type: 'transfer', toAccountId: ACCOUNT }, 'toAccountId'],
])('a fault is reported once, at its field (%#)', (fields, field) => {
  expect(check(fields).error.issues).toMatchObject([{ path: [field] }]);
});

test('what was chosen for an expense is left out of an income', () => {
  const { data } = check({ type: 'income', categoryId: 'food', installments: 3 });

  expect(data).toMatchObject({ categoryId: 'otherIncome', installments: 1 });
});

test('a transfer that lost an account can be saved without it', () => {
  const orphan = { ...FILLED, type: 'transfer' };

  expect(check(orphan, orphan).success).toBe(true);
});

test('a category that the phone has not fetched yet is kept', () => {
  expect(check({ categoryId: 'pets' }).data.categoryId).toBe('pets');
});
