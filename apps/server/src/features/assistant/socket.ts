import { randomUUID } from 'node:crypto';
import { chatMessageInputSchema, type ChatAnswer } from '@foiquanto/contracts/chat';
import type { Context } from '../../context.ts';
import { shareCommit } from '../../database/shared-commit.ts';
import { asRefusal } from '../../http/errors.ts';
import { emit } from '../../realtime.ts';
import { validate } from '../../validate.ts';
import { getUser } from '../users/users.ts';
import { handleMessage } from './assistant.ts';
import { chatStatusOf, presentExchange } from './history.ts';
import { APP_THREAD } from './message.ts';

const identifiedSchema = chatMessageInputSchema.pick({ id: true });

function answer(ctx: Context, userId: string, input: unknown): ChatAnswer {
  const { id = randomUUID(), text } = validate(chatMessageInputSchema, input);
  const user = getUser(ctx, userId);
  const sentAt = ctx.clock.now();
  const reply = handleMessage(ctx, user, {
    id,
    channel: 'app',
    threadId: APP_THREAD,
    sentAt,
    content: { kind: 'text', text },
  });
  const exchange = presentExchange(ctx, user, { messageId: id, sentAt, text, reply });
  return { ...exchange, handled: true, status: chatStatusOf(ctx, user) };
}

export function listenForChat(ctx: Context): void {
  ctx.realtime.on('connection', (socket) => {
    const { userId } = socket.data;
    socket.on('chat:message', (input) => {
      const reply = (): void => emit(ctx, userId, 'chat:reply', answer(ctx, userId, input));
      shareCommit(ctx, reply).catch((error: unknown) => {
        const id = identifiedSchema.safeParse(input).data?.id ?? null;
        socket.emit('chat:reply', { handled: false, id, text: asRefusal(ctx, error).message });
      });
    });
  });
}
