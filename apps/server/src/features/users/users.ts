import { randomUUID } from 'node:crypto';
import type { Day } from '@foiquanto/domain/calendar';
import { planAt, type Plan } from '@foiquanto/domain/plans';
import { dayAt, DEFAULT_TIME_ZONE } from '@foiquanto/domain/time';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { prepared } from '../../database/prepared.ts';
import { found } from '../../refusal.ts';
import { users, type UserRow } from './tables.ts';

const userById = prepared((db) =>
  db
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('id'))),
);

export function findUser(ctx: Context, id: string): UserRow | undefined {
  return userById(ctx.db).get({ id });
}

export function getUser(ctx: Context, id: string): UserRow {
  return found(findUser(ctx, id), 'Usuário não encontrado.');
}

export function findUserByEmail(ctx: Context, email: string): UserRow | undefined {
  return ctx.db.select().from(users).where(eq(users.email, email)).get();
}

export function createUser(ctx: Context, email: string, passwordHash: string | null): UserRow {
  const createdAt = ctx.clock.now();
  const user = { id: randomUUID(), email, passwordHash, createdAt, timezone: DEFAULT_TIME_ZONE };
  return ctx.db.insert(users).values(user).returning().get();
}

export function updateUser(ctx: Context, id: string, changes: Partial<UserRow>): UserRow {
  // The id keeps the statement valid when nothing else is given.
  ctx.db
    .update(users)
    .set({ ...changes, id })
    .where(eq(users.id, id))
    .run();
  return getUser(ctx, id);
}

export function todayOf(ctx: Context, user: UserRow): Day {
  return dayAt(ctx.clock.now(), user.timezone);
}

export function planOf(ctx: Context, user: UserRow): Plan {
  return planAt(user, ctx.clock.now());
}
