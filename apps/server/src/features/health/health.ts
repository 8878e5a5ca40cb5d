import type { Account } from '@foiquanto/contracts/accounts';
import { isOnSide } from '@foiquanto/domain/accounts';
import { lastThirtyDays } from '@foiquanto/domain/forecast';
import { rateHealth, type Health } from '@foiquanto/domain/health';
import { sumCents } from '@foiquanto/domain/money';
import type { Context } from '../../context.ts';
import { listBudgets } from '../budgets/status.ts';
import type { UserRow } from '../users/tables.ts';
import { todayOf } from '../users/users.ts';
import { cashFlowOver } from './cash-flow.ts';

export function healthOf(ctx: Context, user: UserRow, accounts: Account[]): Health {
  const personal = accounts.filter((account) => isOnSide(account, 'personal'));
  return rateHealth({
    ...cashFlowOver(ctx, user, lastThirtyDays(todayOf(ctx, user))),
    balanceCents: sumCents(personal.map((account) => account.balanceCents)),
    budgets: listBudgets(ctx, user),
  });
}
