import { fold } from '@foiquanto/domain/text';
import { and, desc, eq, inArray, lt, lte, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { inserter } from '../../database/inserter.ts';
import { prepared } from '../../database/prepared.ts';
import type { UserRow } from '../users/tables.ts';
import type { Reply } from './message.ts';
import { exchanges, type ExchangeRow } from './tables.ts';
import type { Turn } from './turn.ts';

const insertExchange = inserter(exchanges);
const ofUser = eq(exchanges.userId, sql.placeholder('userId'));
const inThread = and(ofUser, eq(exchanges.threadId, sql.placeholder('threadId')));

const exchangeByMessage = prepared((db) =>
  db
    .select()
    .from(exchanges)
    .where(and(ofUser, eq(exchanges.messageId, sql.placeholder('messageId')))),
);

const exchangesOfThread = prepared((db) =>
  db
    .select()
    .from(exchanges)
    .where(and(inThread, lt(exchanges.seq, sql.placeholder('beforeSeq'))))
    .orderBy(desc(exchanges.seq))
    .limit(sql.placeholder('limit')),
);

// With no LIMIT, since SQLite prepares a statement anew each time that one is bound.
const latestSentBy = prepared((db) =>
  db
    .select()
    .from(exchanges)
    .where(and(inThread, lte(exchanges.sentAt, sql.placeholder('sentAt'))))
    .orderBy(desc(exchanges.seq)),
);

const RECENT_EXCHANGES = 10;

const recentOfLength = prepared((db) => {
  const recent = sql`(select ${exchanges.seq} from ${exchanges} where ${inThread}
    order by ${exchanges.seq} desc limit ${sql.raw(String(RECENT_EXCHANGES))})`;
  const isAsLong = sql`length(${exchanges.text}) = length(${sql.placeholder('text')})`;
  return db
    .select()
    .from(exchanges)
    .where(and(inArray(exchanges.seq, recent), isAsLong));
});

export function storeExchange(ctx: Context, { user, message, text }: Turn, reply: Reply): void {
  const { id: messageId, threadId, sentAt } = message;
  insertExchange(ctx.db, { userId: user.id, messageId, threadId, sentAt, text, reply });
}

export function findExchange(
  ctx: Context,
  user: UserRow,
  messageId: string,
): ExchangeRow | undefined {
  return exchangeByMessage(ctx.db).get({ userId: user.id, messageId });
}

interface ThreadPage {
  threadId: string;
  limit: number;
  beforeSeq?: number;
}

/** Newest first. */
export function listExchanges(
  ctx: Context,
  user: UserRow,
  { threadId, limit, beforeSeq = Number.MAX_SAFE_INTEGER }: ThreadPage,
): ExchangeRow[] {
  return exchangesOfThread(ctx.db).all({ userId: user.id, threadId, limit, beforeSeq });
}

/** How long before the message being handled an earlier one was sent. */
export function ageOf(exchange: ExchangeRow, { message }: Turn): number {
  return message.sentAt.getTime() - exchange.sentAt.getTime();
}

export function previousExchange(ctx: Context, { user, message }: Turn): ExchangeRow | undefined {
  const { threadId, sentAt } = message;
  return latestSentBy(ctx.db).get({ userId: user.id, threadId, sentAt: sentAt.getTime() });
}

/** Newest first. A message that was delivered late cannot refer to those sent after it. */
export function earlierExchanges(ctx: Context, turn: Turn, limit: number): ExchangeRow[] {
  const latest = listExchanges(ctx, turn.user, { threadId: turn.message.threadId, limit });
  return latest.filter((exchange) => ageOf(exchange, turn) >= 0);
}

/** The thread's recent messages with the same words as this one. */
export function recentRepeats(ctx: Context, { user, message, text }: Turn): ExchangeRow[] {
  const sameLength = recentOfLength(ctx.db).all({
    userId: user.id,
    threadId: message.threadId,
    text,
  });
  return sameLength.filter((exchange) => fold(exchange.text) === fold(text));
}
