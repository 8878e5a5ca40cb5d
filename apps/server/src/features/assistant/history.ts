import type { ChatExchange, ChatStatus } from '@foiquanto/contracts/chat';
import type { Page, PageQuery } from '@foiquanto/contracts/common';
import type { Context } from '../../context.ts';
import { cutPage } from '../../http/page.ts';
import { Refusal } from '../../refusal.ts';
import { findAppointment } from '../calendar/appointments.ts';
import { findTransaction } from '../transactions/rows.ts';
import type { UserRow } from '../users/tables.ts';
import { todayOf } from '../users/users.ts';
import { findConversation, remainingConversations } from './conversations.ts';
import { listExchanges } from './exchanges.ts';
import { APP_THREAD } from './message.ts';
import type { ExchangeRow } from './tables.ts';

type Exchange = Pick<ExchangeRow, 'messageId' | 'sentAt' | 'text' | 'reply'>;

/** Records are looked up anew each time, so that a card always shows them as they are now. */
export function presentExchange(ctx: Context, user: UserRow, exchange: Exchange): ChatExchange {
  const { text, transactionIds = [], appointmentId, overLimit = false } = exchange.reply;
  const appointment = appointmentId ? findAppointment(ctx, user, appointmentId) : undefined;
  const transactions = transactionIds.flatMap((id) => findTransaction(ctx, user, id) ?? []);
  const confirmedSomething = transactionIds.length > 0 || appointmentId !== undefined;
  return {
    id: exchange.messageId,
    sentAt: exchange.sentAt.toISOString(),
    message: exchange.text,
    text,
    transactions,
    appointment: appointment ?? null,
    undone: confirmedSomething && !appointment && transactions.every(({ deletedAt }) => deletedAt),
    overLimit,
  };
}

/** The app's thread, newest first. */
export function listHistory(
  ctx: Context,
  user: UserRow,
  { cursor, limit }: PageQuery,
): Page<ChatExchange> {
  if (cursor && !/^\d+$/.test(cursor)) throw new Refusal('invalid', 'Cursor inválido.', 'cursor');
  const beforeSeq = cursor ? Number(cursor) : undefined;
  const rows = listExchanges(ctx, user, { threadId: APP_THREAD, limit: limit + 1, beforeSeq });
  const { items, nextCursor } = cutPage(rows, limit, (last) => String(last.seq));
  return { items: items.map((row) => presentExchange(ctx, user, row)), nextCursor };
}

export function chatStatusOf(ctx: Context, user: UserRow): ChatStatus {
  const current = findConversation(ctx, user, { threadId: APP_THREAD, sentAt: ctx.clock.now() });
  return {
    remainingConversations: remainingConversations(ctx, user, todayOf(ctx, user)),
    inConversation: current !== undefined,
    quickReplies: current?.question?.quickReplies ?? [],
  };
}
