import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { ReportFilter } from '@foiquanto/contracts/reports';
import type { Transaction } from '@foiquanto/contracts/transactions';
import { DELETED_ACCOUNT_NAME, type Side } from '@foiquanto/domain/accounts';
import type { Day, Period } from '@foiquanto/domain/calendar';
import { rowTitle } from '@foiquanto/domain/installments';
import type { TransactionType } from '@foiquanto/domain/transactions';
import type { Context } from '../../context.ts';
import { getAccount, listAccounts } from '../accounts/accounts.ts';
import { listCategories } from '../categories/categories.ts';
import { listTransactions } from '../transactions/list.ts';
import type { UserRow } from '../users/tables.ts';
import { todayOf } from '../users/users.ts';

export interface ReportRow {
  date: Day;
  description: string;
  category: string;
  account: string;
  /** Negative for an expense. */
  amountCents: number;
  type: TransactionType;
}

export interface Report {
  owner: string;
  /** Which accounts it covers, in words. */
  scope: string;
  period: Period;
  today: Day;
  /** Oldest first. */
  rows: ReportRow[];
}

export const COLUMN_TITLES = ['Data', 'Descrição', 'Categoria', 'Conta', 'Valor'];

const SCOPE_OF_SIDE: Record<Side, string> = {
  all: 'Todas as contas',
  personal: 'Contas pessoais',
  business: 'Contas da empresa',
};

/** Few enough that chat keeps answering between two reads. */
const ROWS_PER_READ = 250;

function rowWriter(ctx: Context, user: UserRow): (transaction: Transaction) => ReportRow {
  const named = [...listAccounts(ctx, user), ...listCategories(ctx, user)];
  const names = new Map<string | null, string>(named.map(({ id, name }) => [id, name]));
  const accountName = (id: string | null): string => names.get(id) ?? DELETED_ACCOUNT_NAME;

  return (transaction) => {
    const { type, date, amountCents, accountId, toAccountId, categoryId } = transaction;
    const ends = type === 'transfer' ? [accountId, toAccountId] : [accountId];
    return {
      type,
      date,
      description: rowTitle(transaction),
      category: names.get(categoryId) ?? 'Transferência',
      account: ends.map(accountName).join(' → '),
      amountCents: type === 'expense' ? -amountCents : amountCents,
    };
  };
}

async function readAll(ctx: Context, user: UserRow, filter: ReportFilter): Promise<Transaction[]> {
  const newestFirst: Transaction[] = [];
  let cursor: string | undefined;
  do {
    const page = listTransactions(ctx, user, { ...filter, cursor, limit: ROWS_PER_READ });
    newestFirst.push(...page.items);
    cursor = page.nextCursor ?? undefined;
    await letOthersRun();
  } while (cursor);
  return newestFirst.reverse();
}

export async function buildReport(
  ctx: Context,
  user: UserRow,
  filter: ReportFilter,
): Promise<Report> {
  const { accountId, side = 'all', from, to } = filter;
  const transactions = await readAll(ctx, user, filter);
  return {
    owner: user.email,
    scope: accountId ? getAccount(ctx, user, accountId).name : SCOPE_OF_SIDE[side],
    period: { from, to },
    today: todayOf(ctx, user),
    rows: transactions.map(rowWriter(ctx, user)),
  };
}
