import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { recordConsent } from '../privacy/consents.ts';
import type { UserRow } from '../users/tables.ts';
import { askBank } from './access.ts';
import { listConnections } from './connections.ts';
import { releaseAccounts } from './linked-accounts.ts';
import { connections, type ConnectionRow } from './tables.ts';

async function revoke(ctx: Context, { externalId }: ConnectionRow): Promise<void> {
  if (ctx.bank !== null) await askBank(ctx, (bank) => bank.revokeConsent(externalId));
}

function forget(ctx: Context, user: UserRow, { id, institutionName, stage }: ConnectionRow): void {
  const wasGiven = stage !== 'awaitingConsent' && stage !== 'consentRefused';
  ctx.commit(() => {
    releaseAccounts(ctx, user, id);
    ctx.db.delete(connections).where(eq(connections.id, id)).run();
    if (wasGiven) {
      recordConsent(ctx, user, { purpose: 'openFinance', subject: institutionName, given: false });
    }
  });
}

/** If the bank cannot be told, the connection stays, so that the user can try again. */
export async function disconnect(
  ctx: Context,
  user: UserRow,
  connection: ConnectionRow,
): Promise<void> {
  await revoke(ctx, connection);
  forget(ctx, user, connection);
}

/** For an erasure or a claimed account, neither of which may wait on a bank. */
export function disconnectBanks(ctx: Context, user: UserRow): void {
  const removed = listConnections(ctx, user);
  for (const connection of removed) forget(ctx, user, connection);
  ctx.afterCommit(() => {
    void Promise.allSettled(removed.map((connection) => revoke(ctx, connection)));
  });
}
