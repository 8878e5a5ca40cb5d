import type { TransactionSource } from '@foiquanto/domain/transactions';
import type { Entry } from '@foiquanto/language';
import type { Context } from '../../../context.ts';
import { Refusal } from '../../../refusal.ts';
import { createAccount } from '../../accounts/accounts.ts';
import { recordTransaction, type Recorded } from '../../transactions/record.ts';
import type { UserRow } from '../../users/tables.ts';
import { fieldsOf } from './fields.ts';
import { place, usableAccounts, type End } from './placement.ts';

/** An entry with how it reached us, which must outlast a follow-up question. */
export interface Reported {
  entry: Entry;
  source: TransactionSource;
  receiptKey?: string;
}

/** Settles on the likeliest account, creating the missing one where there is none. */
export function accountIdAt(ctx: Context, user: UserRow, { candidates, missing }: End): string {
  const [likeliest] = candidates;
  if (likeliest) return likeliest.id;
  if (missing) return createAccount(ctx, user, missing).id;
  throw new Refusal('invalid', 'Falta uma conta para isso. Crie no app, em Contas e cartões.');
}

export function saveEntry(ctx: Context, user: UserRow, reported: Reported): Recorded {
  const { entry, from, to } = place(reported.entry, usableAccounts(ctx, user));
  if (entry.amountCents === null) throw new Refusal('invalid', 'Faltou o valor.');

  const transaction = {
    ...fieldsOf(ctx, user, entry),
    amountCents: entry.amountCents,
    accountId: accountIdAt(ctx, user, from),
    toAccountId: to && accountIdAt(ctx, user, to),
    receiptKey: reported.receiptKey,
  };
  const origin = { source: reported.source, aiConfidence: entry.confidence };
  return recordTransaction(ctx, user, transaction, origin);
}
