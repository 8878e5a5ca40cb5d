import type { Context } from '../../context.ts';
import { shareCommit } from '../../database/shared-commit.ts';
import { codeOf, failureOf, type Failure } from './failures.ts';
import type { OutgoingMessage, WhatsAppGateway } from './gateway.ts';
import type { Step, StepResult } from './lanes.ts';
import { updateNumber } from './numbers.ts';
import { discard, markSent, nextInOutbox, updateUnsent, windowEnd } from './outbox.ts';
import { planRetry } from './retries.ts';
import { linkedById } from './senders.ts';
import type { NumberRow, OutboxRow } from './tables.ts';

const MAX_FAULTS = 10;

interface Delivery {
  message: OutboxRow;
  /** Missing for a sender who is nobody's, and for a number that is no longer verified. */
  number: NumberRow | undefined;
}

/** Asked at the moment of sending, since a message can wait long in the queue. */
function isStillWanted(ctx: Context, { message, number }: Delivery): boolean {
  if (message.expiresAt <= ctx.clock.now()) return false;
  if (!number) return message.numberId === null;
  return message.queue === 'replies' || number.acceptsNotices;
}

function isWindowOpen(ctx: Context, { message, number }: Delivery): boolean {
  // The hint to an unlinked sender expires with its window.
  if (!number) return true;
  if (message.windowClosed || !number.lastWroteAt) return false;
  return ctx.clock.now() < windowEnd(number.lastWroteAt);
}

function compose(ctx: Context, delivery: Delivery): OutgoingMessage {
  const { text, buttons, template } = delivery.message;
  if (isWindowOpen(ctx, delivery)) return { form: 'free', text, buttons };
  return { form: 'template', template, text };
}

/** Meta's code for an unexplained fault is also what some malformed messages get. */
function hasTriesLeft(ctx: Context, message: OutboxRow, failure: Failure): boolean {
  if (failure !== 'fault') return true;
  updateUnsent(ctx, message, { faults: message.faults + 1 });
  return message.faults < MAX_FAULTS;
}

function handleFailure(
  ctx: Context,
  delivery: Delivery,
  error: unknown,
  retries: number,
): StepResult {
  const { message, number } = delivery;
  const failure = failureOf(codeOf(error));
  const needsOperator = failure === 'blocked' || failure === 'rejected';
  ctx.log[needsOperator ? 'error' : 'warn']({ err: error, failure }, 'WhatsApp message not sent');

  const retry = planRetry(failure, retries);
  if (retry && hasTriesLeft(ctx, message, failure)) return retry;

  if (number && failure === 'unreachable') updateNumber(ctx, number, { unreachable: true });
  const canFallBack = number && failure === 'windowClosed' && !message.windowClosed;
  if (canFallBack) updateUnsent(ctx, message, { windowClosed: true });
  else discard(ctx, message);
  return 'next';
}

/** A crash between Meta's answer and our note of it sends a message twice, but never loses it. */
export function createDeliveryStep(
  ctx: Context,
  gateway: WhatsAppGateway,
  queue: OutboxRow['queue'],
): Step {
  // While the disk is full, only this keeps a message that has left from leaving again and again.
  const unsavedSentIds = new Map<number, string>();

  async function noteSent(message: OutboxRow, sentId: string): Promise<StepResult> {
    unsavedSentIds.set(message.seq, sentId);
    await shareCommit(ctx, () => markSent(ctx, message, sentId));
    unsavedSentIds.delete(message.seq);
    return 'next';
  }

  return (address, retries) => {
    const message = nextInOutbox(ctx, { queue, address });
    if (!message) return 'idle';
    const sentId = unsavedSentIds.get(message.seq);
    if (sentId) return noteSent(message, sentId);

    const number = message.numberId ? linkedById(ctx, message.numberId) : undefined;
    const delivery = { message, number };
    if (!isStillWanted(ctx, delivery)) {
      discard(ctx, message);
      return 'next';
    }
    return gateway.send(address, compose(ctx, delivery)).then(
      (accepted) => noteSent(message, accepted.messageId),
      (error: unknown) => handleFailure(ctx, delivery, error, retries),
    );
  };
}
