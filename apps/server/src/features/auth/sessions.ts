import { hash, randomBytes } from 'node:crypto';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { prepared } from '../../database/prepared.ts';
import { users, type UserRow } from '../users/tables.ts';
import { sessions } from './tables.ts';

export interface ActiveSession {
  user: UserRow;
  tokenHash: string;
}

const userByTokenHash = prepared((db) =>
  db
    .select(getTableColumns(users))
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash'))),
);

/** Returns the bearer token. Only its hash is stored. */
export function openSession(ctx: Context, userId: string): string {
  const token = randomBytes(32).toString('base64url');
  const session = { tokenHash: hash('sha256', token), userId, createdAt: ctx.clock.now() };
  ctx.db.insert(sessions).values(session).run();
  return token;
}

export function findSession(ctx: Context, token: string): ActiveSession | undefined {
  const tokenHash = hash('sha256', token);
  const user = userByTokenHash(ctx.db).get({ tokenHash });
  return user && { user, tokenHash };
}
