import type { ChatExchange } from '@foiquanto/contracts/chat';
import type { Day } from '@foiquanto/domain/calendar';
import { dayAt } from '@foiquanto/domain/time';

export type Unanswered = Pick<ChatExchange, 'id' | 'sentAt' | 'message'>;

type Message = Unanswered &
  (
    | { state: 'sending' | 'failed' }
    /** A later reply shows the same records, so a second card would look like a duplicate. */
    | { state: 'corrected' }
    | { state: 'answered'; exchange: ChatExchange }
  );

export type ThreadItem = Message & {
  /** Set on each day's first message. */
  opensDay: Day | null;
};

/** Each list is newest first. */
export interface ThreadSources {
  history: ChatExchange[];
  /** Replies that came by socket, which the history may not hold yet. */
  live: ChatExchange[];
  unanswered: Unanswered[];
  sendingIds: string[];
}

function notIn(known: { id: string }[]): (message: { id: string }) => boolean {
  const ids = new Set(known.map(({ id }) => id));
  return ({ id }) => !ids.has(id);
}

function answeredMessages(newestFirst: ChatExchange[]): Message[] {
  const shown = new Set<string>();
  return newestFirst.map((exchange) => {
    const { id, sentAt, message, transactions } = exchange;
    const isShownLater = transactions.length > 0 && transactions.every((one) => shown.has(one.id));
    for (const transaction of transactions) shown.add(transaction.id);
    return isShownLater
      ? { id, sentAt, message, state: 'corrected' }
      : { id, sentAt, message, state: 'answered', exchange };
  });
}

/** Newest first, with each message once. */
export function buildThread(sources: ThreadSources, timeZone: string): ThreadItem[] {
  const { history, live, unanswered, sendingIds } = sources;
  const exchanges = [...live.filter(notIn(history)), ...history];
  const waiting = unanswered
    .filter(notIn(exchanges))
    .map((one): Message => ({ ...one, state: sendingIds.includes(one.id) ? 'sending' : 'failed' }));

  const settled = [
    ...waiting.filter(({ state }) => state === 'failed'),
    ...answeredMessages(exchanges),
  ];
  settled.sort((one, other) => Date.parse(other.sentAt) - Date.parse(one.sentAt));
  // What is on its way stays at the end, even if the phone's clock is behind the server's.
  const messages = [...waiting.filter(({ state }) => state === 'sending'), ...settled];

  const days = messages.map(({ sentAt }) => dayAt(new Date(sentAt), timeZone));
  return messages.map((message, index) => {
    const [day = null, dayBefore] = days.slice(index, index + 2);
    return { ...message, opensDay: day === dayBefore ? null : day };
  });
}
