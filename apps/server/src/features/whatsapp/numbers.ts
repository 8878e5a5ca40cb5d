import type { WhatsAppNumber } from '@foiquanto/contracts/whatsapp';
import { ALLOWANCES } from '@foiquanto/domain/plans';
import { findNumberLimit } from '@foiquanto/domain/whatsapp';
import { eq, isNull, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { prepared } from '../../database/prepared.ts';
import { emit } from '../../realtime.ts';
import { found, Refusal } from '../../refusal.ts';
import { recordConsent } from '../privacy/consents.ts';
import type { UserRow } from '../users/tables.ts';
import { planOf } from '../users/users.ts';
import { whatsAppNumbers as numbers, type NumberRow } from './tables.ts';

/** A number with what the user's plan makes of it. */
export interface HeldNumber extends NumberRow {
  locked: boolean;
}

const numbersOfUser = prepared((db) =>
  db
    .select()
    .from(numbers)
    .where(eq(numbers.userId, sql.placeholder('userId')))
    .orderBy(isNull(numbers.verifiedAt), numbers.verifiedAt, numbers.seq),
);

/** In the order they were linked, then those that still await their code. */
export function listNumbers(ctx: Context, user: UserRow): HeldNumber[] {
  const limit = ALLOWANCES[planOf(ctx, user)].whatsAppNumbers;
  return numbersOfUser(ctx.db)
    .all({ userId: user.id })
    .map((row, index) => ({ ...row, locked: row.verifiedAt !== null && index >= limit }));
}

export function getNumber(ctx: Context, user: UserRow, id: string): HeldNumber {
  const number = listNumbers(ctx, user).find((held) => held.id === id);
  return found(number, 'Número não encontrado.');
}

export function requireRoomForNumber(ctx: Context, user: UserRow): void {
  const plan = planOf(ctx, user);
  const linked = listNumbers(ctx, user).filter((number) => number.verifiedAt !== null);
  const limit = findNumberLimit(linked.length, plan);
  // Only a limit that Premium lifts may open the paywall.
  if (limit) throw new Refusal(plan === 'free' ? 'planLimit' : 'conflict', limit);
}

export function updateNumber(ctx: Context, number: NumberRow, changes: Partial<NumberRow>): void {
  ctx.db.update(numbers).set(changes).where(eq(numbers.id, number.id)).run();
  emit(ctx, number.userId, 'data:changed');
}

export function setNoticeConsent(ctx: Context, number: NumberRow, given: boolean): void {
  if (number.acceptsNotices === given) return;
  const consent = { purpose: 'whatsappNotices', subject: number.e164, given } as const;
  ctx.commit(() => {
    updateNumber(ctx, number, { acceptsNotices: given });
    recordConsent(ctx, { id: number.userId }, consent);
  });
}

/** Its waiting and sent messages go with it. */
export function unlinkNumber(ctx: Context, number: NumberRow): void {
  ctx.commit(() => {
    setNoticeConsent(ctx, number, false);
    ctx.db.delete(numbers).where(eq(numbers.id, number.id)).run();
  });
}

export function unlinkNumbers(ctx: Context, user: UserRow): void {
  for (const number of listNumbers(ctx, user)) unlinkNumber(ctx, number);
}

export function presentNumber(number: HeldNumber): WhatsAppNumber {
  return {
    id: number.id,
    e164: number.e164,
    verified: number.verifiedAt !== null,
    codeExpiresAt: number.codeExpiresAt?.toISOString() ?? null,
    acceptsNotices: number.acceptsNotices,
    locked: number.locked,
    unreachable: number.unreachable,
  };
}
