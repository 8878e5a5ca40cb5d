import { MESSAGE_TOO_LONG } from '@foiquanto/contracts/chat';
import { LIMITS } from '@foiquanto/domain/limits';
import { ALLOWANCES } from '@foiquanto/domain/plans';
import type { Context } from '../../context.ts';
import { Refusal } from '../../refusal.ts';
import type { UserRow } from '../users/tables.ts';
import { advanceConversation, findConversation, joinConversation } from './conversations.ts';
import { findExchange, storeExchange } from './exchanges.ts';
import type { OpenQuestion } from './follow-up/question.ts';
import type { IncomingMessage, Reply } from './message.ts';
import { respond } from './respond.ts';
import { startTurn, type Outcome, type Turn } from './turn.ts';

const OVER_LIMIT: Reply = {
  text:
    `Suas ${ALLOWANCES.free.conversationsPerDay} conversas de hoje acabaram, então não anotei essa mensagem. ` +
    'O formulário do app continua liberado, e no Premium não há limite.',
  overLimit: true,
};

/** A message takes effect whole or not at all. */
function respondOrRefuse(ctx: Context, turn: Turn, question: OpenQuestion | null): Outcome {
  try {
    return ctx.commit(() => respond(ctx, turn, question));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { text: `${error.message} Não salvei nada.` };
  }
}

/** The assistant's one way in, for every channel. A message sent again gets the reply it got. */
export function handleMessage(ctx: Context, user: UserRow, message: IncomingMessage): Reply {
  return ctx.commit(() => {
    const handled = findExchange(ctx, user, message.id);
    if (handled) return handled.reply;

    const turn = startTurn(ctx, user, message);
    if (turn.text.length > LIMITS.messageCharacters) return { text: MESSAGE_TOO_LONG };

    // A tap never begins a conversation, so a slip can be fixed with none left.
    const isTap = message.content.kind === 'button';
    const conversation = isTap ? findConversation(ctx, user, message) : joinConversation(ctx, turn);
    if (!conversation && !isTap) return OVER_LIMIT;

    const { question = null, ...reply } = respondOrRefuse(
      ctx,
      turn,
      conversation?.question ?? null,
    );
    if (conversation) advanceConversation(ctx, conversation, message.sentAt, question);
    storeExchange(ctx, turn, reply);
    return reply;
  });
}
