import { addHours } from 'date-fns';
import type { Context } from '../../context.ts';
import type { UserRow } from '../users/tables.ts';
import { listNumbers, type HeldNumber } from './numbers.ts';
import { discardRepeatsOf, enqueue, type Recipient } from './outbox.ts';
import type { NumberRow } from './tables.ts';

export interface Notice {
  kind: 'summary' | 'alert';
  text: string;
}

/** Later than this, its figures would mislead. */
const NOTICE_HOURS = 12;

function recipientOf(number: NumberRow): Recipient {
  return { queue: 'notices', address: number.waPhone ?? number.e164 };
}

function getsNotices(number: HeldNumber): boolean {
  return number.acceptsNotices && number.verifiedAt !== null && !number.locked;
}

/** Queues a message that we start, for each of the user's numbers that agreed to get them. */
export function sendNotice(ctx: Context, user: UserRow, { kind, text }: Notice): void {
  for (const number of listNumbers(ctx, user).filter(getsNotices)) {
    enqueue(ctx, {
      ...recipientOf(number),
      userId: user.id,
      numberId: number.id,
      text,
      buttons: [],
      template: kind,
      expiresAt: addHours(ctx.clock.now(), NOTICE_HOURS),
    });
  }
}

/** A reply includes the alert that its message set off, so that number needs no second message. */
export function dropNoticesSaidIn(ctx: Context, number: NumberRow, replyText: string): void {
  if (number.acceptsNotices) discardRepeatsOf(ctx, recipientOf(number), replyText);
}
