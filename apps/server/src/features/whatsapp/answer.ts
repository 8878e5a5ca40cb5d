import type { Context } from '../../context.ts';
import { isStorageFault } from '../../database/storage-fault.ts';
import { Refusal } from '../../refusal.ts';
import { codeOf, failureOf } from './failures.ts';
import type { WhatsAppGateway } from './gateway.ts';
import { nextInInbox } from './inbox.ts';
import { isMedia } from './incoming.ts';
import type { StepResult } from './lanes.ts';
import { readMedia } from './media.ts';
import { respond, turnAway } from './respond.ts';
import type { InboxRow } from './tables.ts';
import { COULD_NOT_ANSWER } from './texts.ts';
import { wake } from './wake.ts';

const TEXT_RETRIES = 2;
const MEDIA_RETRIES = 6;

/** Frees the sender's later messages. A full or locked disk is waited out instead. */
function giveUp(ctx: Context, message: InboxRow, error: unknown): Promise<void> {
  if (isStorageFault(error)) throw error;
  ctx.log.error({ err: error }, 'WhatsApp message could not be answered');
  return turnAway(ctx, message, COULD_NOT_ANSWER);
}

/** Answers a number's oldest message. What throws here is tried again. */
export async function answerNext(
  ctx: Context,
  numberId: string,
  retries: number,
): Promise<StepResult> {
  const message = nextInInbox(ctx, numberId);
  if (!message) return 'idle';
  if (isMedia(message.content)) {
    wake(ctx, 'media', numberId);
    return 'idle';
  }

  try {
    await respond(ctx, message, message.content);
  } catch (error) {
    if (retries < TEXT_RETRIES) throw error;
    await giveUp(ctx, message, error);
  }
  return 'next';
}

/** The same for a photo or a recording, which the number's later messages wait behind. */
export async function answerNextMedia(
  ctx: Context,
  gateway: WhatsAppGateway,
  numberId: string,
  retries: number,
): Promise<StepResult> {
  const message = nextInInbox(ctx, numberId);
  if (!message || !isMedia(message.content)) return 'idle';

  try {
    await respond(ctx, message, await readMedia(ctx, gateway, message, message.content));
  } catch (error) {
    const isFileGone = failureOf(codeOf(error)) === 'rejected';
    if (error instanceof Refusal) await turnAway(ctx, message, error.message);
    else if (isFileGone || retries >= MEDIA_RETRIES) await giveUp(ctx, message, error);
    else throw error;
  }
  wake(ctx, 'inbox', numberId);
  return 'idle';
}
