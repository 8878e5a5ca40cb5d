import type { Day } from '@foiquanto/domain/calendar';
import { ALLOWANCES } from '@foiquanto/domain/plans';
import { MINUTE_MS } from '@foiquanto/domain/time';
import { and, count, desc, eq, lt, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { prepared } from '../../database/prepared.ts';
import type { UserRow } from '../users/tables.ts';
import { planOf } from '../users/users.ts';
import type { OpenQuestion } from './follow-up/question.ts';
import type { IncomingMessage } from './message.ts';
import { conversations, type ConversationRow } from './tables.ts';
import type { Turn } from './turn.ts';

/** A silence this long ends a conversation. */
export const CONVERSATION_GAP_MS = 30 * MINUTE_MS;

const latestBegunBefore = prepared((db) =>
  db
    .select()
    .from(conversations)
    .where(
      and(
        eq(conversations.userId, sql.placeholder('userId')),
        eq(conversations.threadId, sql.placeholder('threadId')),
        lt(conversations.startedAt, sql.placeholder('before')),
      ),
    )
    .orderBy(desc(conversations.startedAt)),
);

const storeProgress = prepared((db) =>
  db
    .update(conversations)
    .set({
      lastMessageAt: sql`max(${conversations.lastMessageAt}, ${sql.placeholder('sentAt')})`,
      question: sql`${sql.placeholder('question')}`,
    })
    .where(eq(conversations.id, sql.placeholder('id'))),
);

/** The conversation that a message sent at that moment belongs to, however late it arrives. */
export function findConversation(
  ctx: Context,
  user: UserRow,
  { threadId, sentAt }: Pick<IncomingMessage, 'threadId' | 'sentAt'>,
): ConversationRow | undefined {
  const before = sentAt.getTime() + CONVERSATION_GAP_MS;
  const latest = latestBegunBefore(ctx.db).get({ userId: user.id, threadId, before });
  if (!latest) return undefined;
  const silenceMs = sentAt.getTime() - latest.lastMessageAt.getTime();
  return silenceMs < CONVERSATION_GAP_MS ? latest : undefined;
}

/** Null when the plan sets no limit. */
export function remainingConversations(ctx: Context, user: UserRow, day: Day): number | null {
  const allowed = ALLOWANCES[planOf(ctx, user)].conversationsPerDay;
  if (allowed === Infinity) return null;
  const begun = ctx.db
    .select({ count: count() })
    .from(conversations)
    .where(and(eq(conversations.userId, user.id), eq(conversations.dayKey, day)))
    .get();
  return Math.max(0, allowed - (begun?.count ?? 0));
}

/** Continues the thread's conversation or begins one, unless the day's are used up. */
export function joinConversation(
  ctx: Context,
  { user, message, today }: Turn,
): ConversationRow | undefined {
  const current = findConversation(ctx, user, message);
  if (current) return current;
  if (remainingConversations(ctx, user, today) === 0) return undefined;

  const { channel, threadId, sentAt } = message;
  const times = { startedAt: sentAt, lastMessageAt: sentAt, dayKey: today };
  return ctx.db
    .insert(conversations)
    .values({ userId: user.id, channel, threadId, ...times })
    .returning()
    .get();
}

export function advanceConversation(
  ctx: Context,
  { id }: ConversationRow,
  sentAt: Date,
  question: OpenQuestion | null,
): void {
  const encoded = question && JSON.stringify(question);
  storeProgress(ctx.db).run({ id, sentAt: sentAt.getTime(), question: encoded });
}
