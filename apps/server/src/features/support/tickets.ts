import { randomUUID } from 'node:crypto';
import type { NewTicket, Ticket } from '@foiquanto/contracts/support';
import { ALLOWANCES } from '@foiquanto/domain/plans';
import { desc, eq, getTableColumns } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/open.ts';
import { users, type UserRow } from '../users/tables.ts';
import { planOf } from '../users/users.ts';
import { supportTickets } from './tables.ts';

type QueuedTicket = typeof supportTickets.$inferSelect & { email: string };

export function openTicket(ctx: Context, user: UserRow, { body }: NewTicket): Ticket {
  const priority = ALLOWANCES[planOf(ctx, user)].prioritySupport ? 'high' : 'normal';
  const id = randomUUID();
  const createdAt = ctx.clock.now();
  ctx.db.insert(supportTickets).values({ id, userId: user.id, body, priority, createdAt }).run();
  return { id, body, priority, createdAt: createdAt.toISOString() };
}

/** Premium users' tickets first, and within each group the newest. */
export function listTickets(db: Database): QueuedTicket[] {
  return db
    .select({ email: users.email, ...getTableColumns(supportTickets) })
    .from(supportTickets)
    .innerJoin(users, eq(users.id, supportTickets.userId))
    .orderBy(desc(eq(supportTickets.priority, 'high')), desc(supportTickets.createdAt))
    .all();
}
