import { and, eq, getTableColumns, ne, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { prepared } from '../../database/prepared.ts';
import { users, type UserRow } from '../users/tables.ts';
import { sessions, type SessionRow } from './tables.ts';
import { hashToken, newToken } from './tokens.ts';

export interface ActiveSession {
  user: UserRow;
  session: SessionRow;
}

/** A user who has just signed in, and the bearer token they are given. */
export interface Admission {
  user: UserRow;
  token: string;
}

export const SESSION_ENDED = 'Sua sessão terminou. Entre de novo.';

const sessionByTokenHash = prepared((db) =>
  db
    .select({ user: getTableColumns(users), session: getTableColumns(sessions) })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash'))),
);

/** Returns the bearer token. */
export function openSession(
  ctx: Context,
  userId: string,
  openedBy: SessionRow['openedBy'] = 'password',
): string {
  const token = newToken();
  const session = { tokenHash: hashToken(token), userId, openedBy, createdAt: ctx.clock.now() };
  ctx.db.insert(sessions).values(session).run();
  return token;
}

export function findSession(ctx: Context, token: string): ActiveSession | undefined {
  return sessionByTokenHash(ctx.db).get({ tokenHash: hashToken(token) });
}

export function isStillOpen(ctx: Context, { tokenHash }: SessionRow): boolean {
  return sessionByTokenHash(ctx.db).get({ tokenHash }) !== undefined;
}

export function markOpenedByLink(ctx: Context, { tokenHash }: SessionRow): void {
  ctx.db
    .update(sessions)
    .set({ openedBy: 'link', createdAt: ctx.clock.now() })
    .where(eq(sessions.tokenHash, tokenHash))
    .run();
}

function endSessionsWhere(ctx: Context, condition: SQL | undefined): void {
  for (const { tokenHash } of ctx.db.delete(sessions).where(condition).returning().all()) {
    ctx.afterCommit(() => ctx.realtime.in(tokenHash).disconnectSockets(true));
  }
}

export function endSession(ctx: Context, { tokenHash }: SessionRow): void {
  endSessionsWhere(ctx, eq(sessions.tokenHash, tokenHash));
}

export function endOtherSessions(ctx: Context, { userId, tokenHash }: SessionRow): void {
  endSessionsWhere(ctx, and(eq(sessions.userId, userId), ne(sessions.tokenHash, tokenHash)));
}

export function endAllSessions(ctx: Context, user: UserRow): void {
  endSessionsWhere(ctx, eq(sessions.userId, user.id));
}
