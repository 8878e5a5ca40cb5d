import { addMinutes } from 'date-fns';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { inserter } from '../../database/inserter.ts';
import { prepared } from '../../database/prepared.ts';
import { whatsAppOutbox as outbox, type OutboxRow } from './tables.ts';
import { wake } from './wake.ts';

export type Recipient = Pick<OutboxRow, 'queue' | 'address'>;

/** Meta's 24 hours, less a margin for its clock and the message's way there. */
const WINDOW_MINUTES = 24 * 60 - 5;

const hasSeq = eq(outbox.seq, sql.placeholder('seq'));
const isUnsentToRecipient = and(
  isNull(outbox.sentId),
  eq(outbox.queue, sql.placeholder('queue')),
  eq(outbox.address, sql.placeholder('address')),
);

const insertRow = inserter(outbox);
const deleteRow = prepared((db) => db.delete(outbox).where(hasSeq));

const saveSentId = prepared((db) =>
  db
    .update(outbox)
    .set({ sentId: sql`${sql.placeholder('sentId')}` })
    .where(hasSeq),
);

const unsentToRecipient = prepared((db) =>
  db.select().from(outbox).where(isUnsentToRecipient).orderBy(outbox.seq),
);

const deleteUnsentWithin = prepared((db) =>
  db
    .delete(outbox)
    .where(and(isUnsentToRecipient, sql`instr(${sql.placeholder('text')}, ${outbox.text})`)),
);

/** Until when free text can be sent to someone who wrote at this time. */
export function windowEnd(wroteAt: Date): Date {
  return addMinutes(wroteAt, WINDOW_MINUTES);
}

export function enqueue(ctx: Context, message: typeof outbox.$inferInsert): void {
  insertRow(ctx.db, message);
  wake(ctx, message.queue, message.address);
}

export function nextInOutbox(ctx: Context, recipient: Recipient): OutboxRow | undefined {
  return unsentToRecipient(ctx.db).get(recipient);
}

export function findSent(ctx: Context, sentId: string): OutboxRow | undefined {
  return ctx.db.select().from(outbox).where(eq(outbox.sentId, sentId)).get();
}

export function markSent(ctx: Context, message: OutboxRow, sentId: string): void {
  // Nothing is kept of a sender who is nobody's.
  if (message.userId === null) discard(ctx, message);
  else saveSentId(ctx.db).run({ seq: message.seq, sentId });
}

export function updateUnsent(ctx: Context, { seq }: OutboxRow, changes: Partial<OutboxRow>): void {
  ctx.db.update(outbox).set(changes).where(eq(outbox.seq, seq)).run();
}

export function discard(ctx: Context, { seq }: OutboxRow): void {
  deleteRow(ctx.db).run({ seq });
}

/** Drops the recipient's unsent messages that this text already includes. */
export function discardRepeatsOf(ctx: Context, recipient: Recipient, text: string): void {
  deleteUnsentWithin(ctx.db).run({ ...recipient, text });
}

export function recipientsAwaitingMessages(ctx: Context): Recipient[] {
  return ctx.db
    .selectDistinct({ queue: outbox.queue, address: outbox.address })
    .from(outbox)
    .where(isNull(outbox.sentId))
    .all();
}
