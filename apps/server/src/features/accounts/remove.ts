import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { Refusal } from '../../refusal.ts';
import { removeTransactionsOf } from '../transactions/of-account.ts';
import type { UserRow } from '../users/tables.ts';
import { getAccount } from './accounts.ts';
import { accounts } from './tables.ts';

/** A locked account may go too: nobody should have to pay in order to delete their data. */
export async function removeAccount(ctx: Context, user: UserRow, id: string): Promise<void> {
  if (getAccount(ctx, user, id).connectionId !== null) {
    throw new Refusal('conflict', 'Desconecte o banco antes de excluir essa conta.');
  }
  await removeTransactionsOf(ctx, id);
  // Last, so that a deletion that was cut short can be asked for again.
  ctx.db.delete(accounts).where(eq(accounts.id, id)).run();
}
