import { addDays, addMonths } from '@foiquanto/domain/calendar';
import { DAY_MS } from '@foiquanto/domain/time';
import { TEST_NOW } from '@foiquanto/test/fakes/clock';
import { startTestServer } from '@foiquanto/test/support/server';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { changeTransaction } from '../transactions/change.ts';
import { recordTransaction } from '../transactions/record.ts';
import { removeTransaction } from '../transactions/remove.ts';
import { getTransaction, rowsOfPurchase } from '../transactions/rows.ts';
import { todayOf, updateUser } from '../users/users.ts';
import { createAccount } from './accounts.ts';
import { listBalances } from './balances.ts';
import { removeAccount } from './remove.ts';

// The same steps are made on the server and in `books`, a plain list that is summed by hand.
function rowsOf({ amountCents, date, installments }) {
  const share = Math.floor(amountCents / installments);
  return Array.from({ length: installments }, (_, index) => ({
    cents: share + (index === 0 ? amountCents % installments : 0),
    date: addMonths(date, index),
  }));
}

function expectedBalance(account, entries, today) {
  let balance = account.openingBalanceCents;
  for (const entry of entries) {
    for (const { cents, date } of entry.rows) {
      if (date < account.openedOn || date > today) continue;
      if (entry.accountId === account.id) balance += entry.type === 'income' ? cents : -cents;
      if (entry.toAccountId === account.id) balance += cents;
    }
  }
  return balance;
}

function pick(list, index) {
  return list[index % list.length];
}

function fieldsFor({ ctx, user, accounts }, step) {
  const type = step.type === 'transfer' && accounts.length < 2 ? 'income' : step.type;
  return {
    type,
    amountCents: step.cents,
    date: addDays(todayOf(ctx, user), step.days),
    installments: type === 'expense' ? step.count : 1,
    accountId: pick(accounts, step.account).id,
    toAccountId: type === 'transfer' ? pick(accounts, step.account + 1).id : null,
  };
}

function change({ ctx, user }, entry, changes) {
  changeTransaction(ctx, user, entry.id, changes);
  const before = { ...entry };
  Object.assign(entry, changes);
  const isResplit = ['amountCents', 'date', 'installments'].some(
    (key) => entry[key] !== before[key],
  );
  if (isResplit) entry.rows = rowsOf(entry);
}

const ON_BOOKS = {
  create(books, step) {
    const fields = fieldsFor(books, step);
    const { transaction } = recordTransaction(books.ctx, books.user, fields, { source: 'app' });
    books.entries.push({ ...fields, id: transaction.id, rows: rowsOf(fields) });
  },
  openAccount({ ctx, user, accounts }, step) {
    const input = { name: 'Cartão', type: 'card', openingBalanceCents: -step.cents };
    accounts.push({
      ...input,
      id: createAccount(ctx, user, input).id,
      openedOn: todayOf(ctx, user),
    });
  },
  async deleteAccount(books, step) {
    if (books.accounts.length < 3) return;
    const [{ id }] = books.accounts.splice(step.account % books.accounts.length, 1);
    await removeAccount(books.ctx, books.user, id);
    books.entries = books.entries.filter((entry) =>
      books.accounts.some((kept) => [entry.accountId, entry.toAccountId].includes(kept.id)),
    );
  },
  wait({ ctx }, step) {
    ctx.clock.advance(step.count * 7 * DAY_MS);
  },
};

const ON_ENTRY = {
  editAll(books, step, entry) {
    change(books, entry, fieldsFor(books, step));
  },
  editAmount(books, step, entry) {
    change(books, entry, { amountCents: step.cents });
  },
  move(books, step, entry) {
    const accountId = pick(books.accounts, step.account).id;
    if (accountId !== entry.toAccountId) change(books, entry, { accountId });
  },
  deleteFollowing({ ctx, user, entries }, step, entry) {
    const kept = entry.rows.slice(0, step.count % entry.installments);
    const rows = rowsOfPurchase(ctx, getTransaction(ctx, user, entry.id));
    removeTransaction(ctx, user, rows[kept.length].id, 'following');
    entry.rows = kept;
    entry.installments = kept.length;
    entry.amountCents = kept.reduce((total, row) => total + row.cents, 0);
    if (kept.length === 0) entries.splice(entries.indexOf(entry), 1);
  },
};

const anyStep = fc.record({
  name: fc.constantFrom('create', 'create', ...Object.keys({ ...ON_BOOKS, ...ON_ENTRY })),
  type: fc.constantFrom('expense', 'income', 'transfer'),
  cents: fc.integer({ min: 5, max: 9_999_999_999 }),
  days: fc.oneof(fc.integer({ min: -1, max: 1 }), fc.integer({ min: -45, max: 45 })),
  count: fc.integer({ min: 1, max: 5 }),
  account: fc.nat(20),
  entry: fc.nat(20),
});

test('balances agree with the books after any run of creates, edits, moves, transfers and deletes', async () => {
  const { ctx, clock, addUser } = await startTestServer();

  const balancesAgree = fc.asyncProperty(
    fc.array(anyStep, { minLength: 20, maxLength: 30 }),
    async (steps) => {
      clock.set(TEST_NOW);
      const { id, accountId } = addUser();
      const user = updateUser(ctx, id, { premiumUntil: new Date('2099-01-01') });
      const accounts = [{ id: accountId, openingBalanceCents: 0, openedOn: '2027-01-14' }];
      const books = { ctx, user, accounts, entries: [] };

      for (const step of steps) {
        const entry = pick(books.entries, step.entry);
        await ON_BOOKS[step.name]?.(books, step);
        if (entry) ON_ENTRY[step.name]?.(books, step, entry);

        expect(listBalances(ctx, user).map((account) => account.balanceCents)).toEqual(
          accounts.map((account) => expectedBalance(account, books.entries, todayOf(ctx, user))),
        );
      }
    },
  );

  await fc.assert(balancesAgree, { seed: 5, numRuns: 25 });
});
