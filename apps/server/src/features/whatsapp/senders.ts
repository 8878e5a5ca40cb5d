import { withNinthDigit } from '@foiquanto/domain/phone';
import { max } from 'date-fns';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Context } from '../../context.ts';
import { prepared } from '../../database/prepared.ts';
import type { ReceivedMessage, Sender } from './incoming.ts';
import { updateNumber } from './numbers.ts';
import { whatsAppNumbers as numbers, type NumberRow } from './tables.ts';

function linkedBy(column: SQLiteColumn): (ctx: Context, value: string) => NumberRow | undefined {
  const query = prepared((db) =>
    db
      .select()
      .from(numbers)
      .where(and(eq(column, sql.placeholder('value')), isNotNull(numbers.verifiedAt))),
  );
  return (ctx, value) => query(ctx.db).get({ value });
}

export const linkedById = linkedBy(numbers.id);
export const linkedByE164 = linkedBy(numbers.e164);
const linkedByWaPhone = linkedBy(numbers.waPhone);
const linkedByWaUserId = linkedBy(numbers.waUserId);

const saveLastMessage = prepared((db) =>
  db
    .update(numbers)
    .set({ lastWroteAt: sql`${sql.placeholder('lastWroteAt')}`, unreachable: false })
    .where(eq(numbers.seq, sql.placeholder('seq'))),
);

/** It is the phone number that was verified, so the user id decides only when that is hidden. */
export function findLinkedNumber(ctx: Context, { phone, address }: Sender): NumberRow | undefined {
  if (!phone) return linkedByWaUserId(ctx, address);
  return linkedByE164(ctx, withNinthDigit(phone)) ?? linkedByWaPhone(ctx, phone);
}

export function noteMessageFrom(ctx: Context, number: NumberRow, message: ReceivedMessage): void {
  const { sender, sentAt } = message;
  const lastWroteAt = max([sentAt, number.lastWroteAt ?? sentAt]).getTime();
  saveLastMessage(ctx.db).run({ seq: number.seq, lastWroteAt });

  const waPhone = sender.phone ?? number.waPhone;
  const waUserId = sender.waUserId ?? number.waUserId;
  if (waPhone !== number.waPhone || waUserId !== number.waUserId) {
    updateNumber(ctx, number, { waPhone, waUserId });
  }
}

/** Carriers hand abandoned numbers on, and the new holder comes with another user id. */
export function hasChangedHands(number: NumberRow, { waUserId }: Sender): boolean {
  return number.waUserId !== null && waUserId !== null && number.waUserId !== waUserId;
}

/** Keeps whoever holds the number now out of this user's books. */
export function askToVerifyAgain(ctx: Context, number: NumberRow): void {
  updateNumber(ctx, number, { verifiedAt: null, waUserId: null, lastWroteAt: null });
}

export function noteNumberChange(ctx: Context, sender: Sender): void {
  const byUserId = sender.waUserId ? linkedByWaUserId(ctx, sender.waUserId) : undefined;
  const givenUp = byUserId ?? findLinkedNumber(ctx, sender);
  if (givenUp) askToVerifyAgain(ctx, givenUp);
}
