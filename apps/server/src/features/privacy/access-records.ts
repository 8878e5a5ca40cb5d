import { subMonths } from 'date-fns/subMonths';
import { lt } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import type { UserRow } from '../users/tables.ts';
import { accessRecords } from './tables.ts';

const MONTHS_KEPT = 6;

export function recordAccess(ctx: Context, user: UserRow, address: string): void {
  const record = { userId: user.id, address, createdAt: ctx.clock.now() };
  ctx.db.insert(accessRecords).values(record).run();
}

export function purgeAccessRecords(ctx: Context): void {
  const oldestKept = subMonths(ctx.clock.now(), MONTHS_KEPT);
  ctx.db.delete(accessRecords).where(lt(accessRecords.createdAt, oldestKept)).run();
}
