import { withNinthDigit } from '@foiquanto/domain/phone';
import { inArray } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { failureOf } from './failures.ts';
import type { FailedDelivery } from './incoming.ts';
import { updateNumber } from './numbers.ts';
import { enqueue, findSent } from './outbox.ts';
import { planRetry } from './retries.ts';
import { whatsAppNumbers as numbers, type OutboxRow } from './tables.ts';

const MAX_RESENDS = 3;

/** Found by phone and not by message, since this also concerns codes, which are never stored. */
function markUnreachable(ctx: Context, phone: string): void {
  const spellings = [phone, withNinthDigit(phone)];
  const matches = ctx.db.select().from(numbers).where(inArray(numbers.waPhone, spellings)).all();
  for (const number of matches) updateNumber(ctx, number, { unreachable: true });
}

function resend(ctx: Context, { seq, sentId, faults, ...message }: OutboxRow): void {
  if (faults < MAX_RESENDS) enqueue(ctx, { ...message, faults: faults + 1 });
}

/** Meta can accept a message and report only later, in a status, that it failed. */
export function handleLateFailure(ctx: Context, { messageId, phone, code }: FailedDelivery): void {
  const failure = failureOf(code);
  ctx.log.warn({ code, failure }, 'WhatsApp message not delivered');
  if (failure === 'unreachable' && phone) markUnreachable(ctx, phone);

  const message = findSent(ctx, messageId);
  if (!message) return;
  if (failure === 'windowClosed' && !message.windowClosed) {
    resend(ctx, { ...message, windowClosed: true });
  } else if (planRetry(failure, message.faults)) {
    resend(ctx, message);
  }
}
