import type { Connection, ConnectionStage } from '@foiquanto/contracts/bank';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { emit } from '../../realtime.ts';
import { found } from '../../refusal.ts';
import { listAccounts } from '../accounts/accounts.ts';
import type { UserRow } from '../users/tables.ts';
import { getUser } from '../users/users.ts';
import { hasOpenFinance } from './access.ts';
import { offerTakeovers } from './linked-accounts.ts';
import { connections, type ConnectionRow } from './tables.ts';

const STATUS_OF_STAGE: Record<ConnectionStage, Connection['status']> = {
  awaitingConsent: 'pending',
  awaitingTakeovers: 'pending',
  syncing: 'active',
  synced: 'active',
  syncFailed: 'error',
  consentRefused: 'error',
  noNewAccounts: 'error',
  consentEnded: 'revoked',
};

/** Whether the consent holds and its accounts are linked. */
export function feedsAccounts({ stage }: ConnectionRow): boolean {
  return stage === 'syncing' || stage === 'synced' || stage === 'syncFailed';
}

export function presentConnection(ctx: Context, row: ConnectionRow): Connection {
  const { seq, userId, bankAccounts, syncDueAt, lastSyncAt, ...shown } = row;
  const user = getUser(ctx, userId);
  const isChoosing = row.stage === 'awaitingTakeovers';
  return {
    ...shown,
    status: STATUS_OF_STAGE[row.stage],
    paused: !hasOpenFinance(ctx, user),
    lastSyncAt: lastSyncAt?.toISOString() ?? null,
    offers: isChoosing ? offerTakeovers(bankAccounts, listAccounts(ctx, user)) : [],
  };
}

export function listConnections(ctx: Context, user: UserRow): ConnectionRow[] {
  return ctx.db
    .select()
    .from(connections)
    .where(eq(connections.userId, user.id))
    .orderBy(connections.seq)
    .all();
}

/** Work that waited on the bank reads the connection again: the user may have removed it. */
export function findConnection(ctx: Context, id: string): ConnectionRow | undefined {
  return ctx.db.select().from(connections).where(eq(connections.id, id)).get();
}

export function getConnection(ctx: Context, user: UserRow, id: string): ConnectionRow {
  const row = findConnection(ctx, id);
  return found(row?.userId === user.id ? row : undefined, 'Conexão não encontrada.');
}

/** A change of stage is told to the user's phones. */
export function updateConnection(ctx: Context, id: string, changes: Partial<ConnectionRow>): void {
  ctx.db.update(connections).set(changes).where(eq(connections.id, id)).run();
  const row = findConnection(ctx, id);
  if (row && changes.stage) emit(ctx, row.userId, 'sync:status', presentConnection(ctx, row));
}
