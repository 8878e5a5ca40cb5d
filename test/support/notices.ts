import { recipientsAwaitingMessages } from '@foiquanto/server/features/whatsapp/outbox';
import { expect } from 'vitest';
import type { Sandbox } from './sandbox.ts';
import type { TestUser } from './user.ts';
import { PHONE, seedLinkedNumber } from './whatsapp.ts';

/** Links a number that agreed to our messages. The result gives the texts sent to it so far. */
export async function acceptNotices(
  server: Sandbox,
  user: TestUser,
  e164: string = PHONE,
): Promise<() => Promise<string[]>> {
  const id = seedLinkedNumber(server.ctx, user.id, e164);
  await user.patch(`/whatsapp-numbers/${id}`, { acceptsNotices: true });

  return async () => {
    await expect.poll(() => recipientsAwaitingMessages(server.ctx), { interval: 1 }).toEqual([]);
    return server.fakes.whatsapp.sentTo(e164).map((message) => message.text);
  };
}
