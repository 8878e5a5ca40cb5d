import { withNinthDigit } from '@foiquanto/domain/phone';
import { DAY_MS } from '@foiquanto/domain/time';
import type { Context } from '../../context.ts';
import { shareCommit } from '../../database/shared-commit.ts';
import { addToInbox } from './inbox.ts';
import type { Notification, ReceivedMessage } from './incoming.ts';
import { handleLateFailure } from './late-failures.ts';
import { enqueue, windowEnd } from './outbox.ts';
import {
  askToVerifyAgain,
  findLinkedNumber,
  hasChangedHands,
  noteMessageFrom,
  noteNumberChange,
} from './senders.ts';
import { takeFromQuota, type Quota } from './tallies.ts';
import { HOW_TO_LINK } from './texts.ts';

/** Meta repeats an update for up to seven days. */
const SIGHTINGS: Quota = { name: 'update', times: 1, perMs: 30 * DAY_MS };
const LINKING_HINTS: Quota = { name: 'linking hint', times: 1, perMs: DAY_MS };

/** What an unlinked sender wrote is never stored. */
function hintAtLinking(ctx: Context, { sender, sentAt }: ReceivedMessage): void {
  // The hint is not worth a template, so it lasts only as long as free text can be sent.
  const expiresAt = windowEnd(sentAt);
  if (expiresAt <= ctx.clock.now()) return;
  if (!takeFromQuota(ctx, LINKING_HINTS, withNinthDigit(sender.address))) return;
  enqueue(ctx, {
    queue: 'replies',
    address: sender.address,
    text: HOW_TO_LINK,
    buttons: [],
    template: 'reply',
    expiresAt,
  });
}

function takeMessage(ctx: Context, message: ReceivedMessage): void {
  const number = findLinkedNumber(ctx, message.sender);
  if (!number) return hintAtLinking(ctx, message);
  if (hasChangedHands(number, message.sender)) {
    askToVerifyAgain(ctx, number);
    return hintAtLinking(ctx, message);
  }
  noteMessageFrom(ctx, number, message);
  addToInbox(ctx, number, message);
}

/** Stores a whole notification in one commit. Once this resolves, Meta can be told that we have it. */
export function receive(ctx: Context, notification: Notification): Promise<void> {
  const isNew = (id: string): boolean => takeFromQuota(ctx, SIGHTINGS, id);

  return shareCommit(ctx, () => {
    for (const message of notification.messages) {
      if (isNew(message.id)) takeMessage(ctx, message);
    }
    for (const change of notification.numberChanges) {
      if (isNew(change.id)) noteNumberChange(ctx, change.sender);
    }
    for (const failure of notification.failedDeliveries) {
      if (isNew(`failed ${failure.messageId}`)) handleLateFailure(ctx, failure);
    }
  });
}
