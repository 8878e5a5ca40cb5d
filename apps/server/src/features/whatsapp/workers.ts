import type { Context } from '../../context.ts';
import { answerNext, answerNextMedia } from './answer.ts';
import { createDeliveryStep } from './deliver.ts';
import type { WhatsAppGateway } from './gateway.ts';
import { numbersAwaitingAnswers } from './inbox.ts';
import { createLanes, type Lanes, type Step } from './lanes.ts';
import { recipientsAwaitingMessages } from './outbox.ts';
import { runningWorkers, type Workers } from './wake.ts';

/** Slow work has workers of its own: no text waits for a photo, nor a reply for the summaries. */
function createWorkers(ctx: Context, gateway: WhatsAppGateway): Workers {
  const onError = (error: unknown): void => ctx.log.error({ err: error }, 'WhatsApp work failed');
  const lanes = (width: number, step: Step): Lanes => createLanes({ width, step, onError });

  return {
    inbox: lanes(32, (numberId, retries) => answerNext(ctx, numberId, retries)),
    media: lanes(4, (numberId, retries) => answerNextMedia(ctx, gateway, numberId, retries)),
    replies: lanes(128, createDeliveryStep(ctx, gateway, 'replies')),
    notices: lanes(8, createDeliveryStep(ctx, gateway, 'notices')),
  };
}

export function startWhatsAppWorkers(ctx: Context): { stop: () => Promise<void> } {
  if (!ctx.whatsapp) return { stop: () => Promise.resolve() };

  const workers = createWorkers(ctx, ctx.whatsapp);
  runningWorkers.set(ctx.db, workers);
  for (const numberId of numbersAwaitingAnswers(ctx)) workers.inbox.wake(numberId);
  for (const { queue, address } of recipientsAwaitingMessages(ctx)) workers[queue].wake(address);

  return {
    stop: async () => {
      await Promise.all(Object.values(workers).map((worker) => worker.stop()));
    },
  };
}
