import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { inserter } from '../../database/inserter.ts';
import { prepared } from '../../database/prepared.ts';
import type { ReceivedMessage } from './incoming.ts';
import { whatsAppInbox as inbox, type InboxRow, type NumberRow } from './tables.ts';
import { wake } from './wake.ts';

const insertRow = inserter(inbox);

const oldestOfNumber = prepared((db) =>
  db
    .select()
    .from(inbox)
    .where(eq(inbox.numberId, sql.placeholder('numberId')))
    .orderBy(inbox.sentAt, inbox.seq),
);

const deleteRow = prepared((db) => db.delete(inbox).where(eq(inbox.seq, sql.placeholder('seq'))));

export function addToInbox(ctx: Context, number: NumberRow, message: ReceivedMessage): void {
  insertRow(ctx.db, {
    userId: number.userId,
    numberId: number.id,
    messageId: message.id,
    address: message.sender.address,
    sentAt: message.sentAt,
    quotedId: message.quotedId,
    content: message.content,
  });
  wake(ctx, 'inbox', number.id);
}

/** The one that was sent first, whichever arrived first. */
export function nextInInbox(ctx: Context, numberId: string): InboxRow | undefined {
  return oldestOfNumber(ctx.db).get({ numberId });
}

/** Gives false when it is no longer there, as when its number has been unlinked. */
export function takeFromInbox(ctx: Context, { seq }: InboxRow): boolean {
  return deleteRow(ctx.db).run({ seq }).changes > 0;
}

export function numbersAwaitingAnswers(ctx: Context): string[] {
  const rows = ctx.db.selectDistinct({ numberId: inbox.numberId }).from(inbox).all();
  return rows.map((row) => row.numberId);
}
