import { setImmediate as letOthersRun } from 'node:timers/promises';
import { HOUR_MS } from '@foiquanto/domain/time';
import { lte } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { createTurns } from '../../turns.ts';
import type { UserRow } from '../users/tables.ts';
import { getUser } from '../users/users.ts';
import { hasOpenFinance } from './access.ts';
import { feedsAccounts, findConnection, updateConnection } from './connections.ts';
import { checkConsent } from './consent.ts';
import { accountsFedBy } from './linked-accounts.ts';
import { syncAccount } from './sync-account.ts';
import { connections, type ConnectionRow } from './tables.ts';

const SYNC_EVERY_MS = 6 * HOUR_MS;
const RETRY_MS = HOUR_MS;

const inTurn = createTurns();

function fromNow(ctx: Context, ms: number): Date {
  return new Date(ctx.clock.now().getTime() + ms);
}

function isDue(ctx: Context, { syncDueAt }: ConnectionRow): boolean {
  return syncDueAt !== null && syncDueAt <= ctx.clock.now();
}

function findFeeding(ctx: Context, id: string): ConnectionRow | undefined {
  const connection = findConnection(ctx, id);
  return connection && feedsAccounts(connection) ? connection : undefined;
}

async function syncAccounts(ctx: Context, user: UserRow, connection: ConnectionRow): Promise<void> {
  for (const account of accountsFedBy(ctx, user, connection.id)) {
    await syncAccount(ctx, user, connection, account);
  }
  const current = findFeeding(ctx, connection.id);
  if (!current) return;
  // A notification that came meanwhile has made it due again, and that must stand.
  const syncDueAt = isDue(ctx, current) ? current.syncDueAt : fromNow(ctx, SYNC_EVERY_MS);
  updateConnection(ctx, current.id, { stage: 'synced', lastSyncAt: ctx.clock.now(), syncDueAt });
}

async function syncIfDue(ctx: Context, id: string): Promise<void> {
  const connection = findConnection(ctx, id);
  if (!connection || !isDue(ctx, connection)) return;
  // Set first, so that a failure, a crash or a lapsed plan all lead to another try.
  updateConnection(ctx, id, { syncDueAt: fromNow(ctx, RETRY_MS) });
  const user = getUser(ctx, connection.userId);
  if (!hasOpenFinance(ctx, user)) return;

  try {
    await checkConsent(ctx, user, connection);
    const feeding = findFeeding(ctx, id);
    if (feeding) await syncAccounts(ctx, user, feeding);
  } catch (error) {
    if (findFeeding(ctx, id)) updateConnection(ctx, id, { stage: 'syncFailed' });
    throw error;
  }
}

async function syncInTurn(ctx: Context, id: string): Promise<void> {
  try {
    await inTurn(id, () => syncIfDue(ctx, id));
  } catch (error) {
    ctx.log.warn({ err: error }, 'bank sync failed');
  }
}

/** Stores that a sync is due, and starts it without waiting for it. */
export function requestSync(ctx: Context, { id, syncDueAt }: ConnectionRow): void {
  if (syncDueAt === null) return;
  updateConnection(ctx, id, { syncDueAt: ctx.clock.now() });
  void syncInTurn(ctx, id);
}

export async function syncDueConnections(ctx: Context, signal: AbortSignal): Promise<void> {
  const due = ctx.db
    .select({ id: connections.id })
    .from(connections)
    .where(lte(connections.syncDueAt, ctx.clock.now()))
    .orderBy(connections.syncDueAt)
    .all();
  for (const { id } of due) {
    await letOthersRun();
    if (signal.aborted) return;
    await syncInTurn(ctx, id);
  }
}
