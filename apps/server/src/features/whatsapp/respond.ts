import { fold } from '@foiquanto/domain/text';
import { addHours } from 'date-fns';
import type { Context } from '../../context.ts';
import { shareCommit } from '../../database/shared-commit.ts';
import { handleMessage } from '../assistant/assistant.ts';
import type { Content, Reply } from '../assistant/message.ts';
import { getUser } from '../users/users.ts';
import { takeFromInbox } from './inbox.ts';
import type { PlainContent } from './incoming.ts';
import { dropNoticesSaidIn } from './notices.ts';
import { getNumber, setNoticeConsent } from './numbers.ts';
import { enqueue, findSent } from './outbox.ts';
import type { InboxRow } from './tables.ts';
import { NOTICES_STOPPED, NUMBER_LOCKED, UNREADABLE_HINTS } from './texts.ts';

/** How long a reply is worth trying to send. */
const REPLY_HOURS = 24;

const STOP_REQUEST = /^\W*(parar|sair|stop)\W*$/;

/** The assistant knows only the user's messages, so a reply of ours stands for the one it answered. */
function quotedMessageId(ctx: Context, { quotedId }: InboxRow): string | undefined {
  if (!quotedId) return undefined;
  return findSent(ctx, quotedId)?.answersId ?? quotedId;
}

function actOn(ctx: Context, message: InboxRow, content: Content | PlainContent): Reply {
  const user = getUser(ctx, message.userId);
  const number = getNumber(ctx, user, message.numberId);

  if (content.kind === 'text' && STOP_REQUEST.test(fold(content.text))) {
    setNoticeConsent(ctx, number, false);
    return { text: NOTICES_STOPPED };
  }
  if (number.locked) return { text: NUMBER_LOCKED };
  if (content.kind === 'unreadable') return { text: UNREADABLE_HINTS[content.what] };

  const reply = handleMessage(ctx, user, {
    id: message.messageId,
    channel: 'whatsapp',
    threadId: number.id,
    sentAt: message.sentAt,
    quotedId: quotedMessageId(ctx, message),
    content,
  });
  dropNoticesSaidIn(ctx, number, reply.text);
  return reply;
}

/** One commit takes the message, carries it out and queues its reply: hence exactly once. */
function settle(ctx: Context, message: InboxRow, makeReply: () => Reply): Promise<void> {
  return shareCommit(ctx, () => {
    if (!takeFromInbox(ctx, message)) return;
    const { text, buttons = [] } = makeReply();
    enqueue(ctx, {
      queue: 'replies',
      address: message.address,
      userId: message.userId,
      numberId: message.numberId,
      answersId: message.messageId,
      text,
      buttons,
      template: 'reply',
      expiresAt: addHours(ctx.clock.now(), REPLY_HOURS),
    });
  });
}

export function respond(
  ctx: Context,
  message: InboxRow,
  content: Content | PlainContent,
): Promise<void> {
  return settle(ctx, message, () => actOn(ctx, message, content));
}

/** Answers with the reason why nothing was done. */
export function turnAway(ctx: Context, message: InboxRow, reason: string): Promise<void> {
  return settle(ctx, message, () => ({ text: reason }));
}
