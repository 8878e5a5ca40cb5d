import { OPEN_FINANCE_IS_PREMIUM } from '@foiquanto/contracts/bank';
import { ALLOWANCES } from '@foiquanto/domain/plans';
import type { Context } from '../../context.ts';
import { Refusal } from '../../refusal.ts';
import type { UserRow } from '../users/tables.ts';
import { planOf } from '../users/users.ts';
import type { BankGateway } from './gateway.ts';

export function hasOpenFinance(ctx: Context, user: UserRow): boolean {
  return ALLOWANCES[planOf(ctx, user)].openFinance;
}

export function requireOpenFinance(ctx: Context, user: UserRow): void {
  if (!hasOpenFinance(ctx, user)) throw new Refusal('planLimit', OPEN_FINANCE_IS_PREMIUM);
}

/** Calls the aggregator, and turns its failure into a refusal that is fit to show. */
export async function askBank<Reply>(
  ctx: Context,
  call: (bank: BankGateway) => Promise<Reply>,
): Promise<Reply> {
  if (ctx.bank === null) {
    throw new Refusal('unavailable', 'A conexão com bancos está indisponível no momento.');
  }
  try {
    return await call(ctx.bank);
  } catch (error) {
    ctx.log.warn({ err: error }, 'bank call failed');
    throw new Refusal('unavailable', 'O banco não respondeu. Tente de novo em instantes.');
  }
}
