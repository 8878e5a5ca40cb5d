import { randomUUID } from 'node:crypto';
import type { Alert } from '@foiquanto/contracts/alerts';
import {
  newTransactionSchema,
  type NewTransaction,
  type Transaction,
} from '@foiquanto/contracts/transactions';
import { applyChanges, blankDraft } from '@foiquanto/domain/drafts';
import type { TransactionSource } from '@foiquanto/domain/transactions';
import type { Context } from '../../context.ts';
import { emit } from '../../realtime.ts';
import { found } from '../../refusal.ts';
import { validate } from '../../validate.ts';
import { replaceSyncedRows } from '../bank/late-entries.ts';
import { raiseBudgetAlerts } from '../budgets/thresholds.ts';
import { rewardTransaction } from '../rewards/earn.ts';
import type { UserRow } from '../users/tables.ts';
import { checkDraft, scheduleOf } from './draft.ts';
import { findTransaction, getTransaction, insertRow, isIdTaken, NOT_FOUND } from './rows.ts';

export interface Origin {
  source: TransactionSource;
  externalId?: string;
  aiConfidence?: number;
}

export interface Recorded {
  /** For an instalment purchase, its first row. */
  transaction: Transaction;
  /** The alerts that it set off. */
  alerts: Alert[];
}

/** The one way into the books, for chat, form, receipt and bank alike. */
export function recordTransaction(
  ctx: Context,
  user: UserRow,
  input: NewTransaction,
  origin: Origin,
): Recorded {
  const { id = randomUUID(), ...given } = validate(newTransactionSchema, input);

  return ctx.commit(() => {
    if (isIdTaken(ctx, id)) {
      return { transaction: found(findTransaction(ctx, user, id), NOT_FOUND), alerts: [] };
    }

    const draft = checkDraft(ctx, user, applyChanges(blankDraft(given.date), given));
    const shared = { ...draft, ...origin, userId: user.id, createdAt: ctx.clock.now() };
    scheduleOf(id, draft).forEach((scheduled, index) => {
      insertRow(ctx.db, { ...shared, ...scheduled, id: index === 0 ? id : randomUUID() });
    });

    const transaction = getTransaction(ctx, user, id);
    if (origin.source !== 'openFinance') replaceSyncedRows(ctx, user, transaction);
    emit(ctx, user.id, 'transaction:created', transaction);
    rewardTransaction(ctx, user, transaction);
    return { transaction, alerts: raiseBudgetAlerts(ctx, user, transaction) };
  });
}
