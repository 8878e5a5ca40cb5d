import type { Day } from '@foiquanto/domain/calendar';
import { dayAt } from '@foiquanto/domain/time';
import type { Sender } from '@foiquanto/language';
import type { Context } from '../../context.ts';
import { listAccounts } from '../accounts/accounts.ts';
import { listOwnCategories } from '../categories/categories.ts';
import type { UserRow } from '../users/tables.ts';
import type { OpenQuestion } from './follow-up/question.ts';
import type { Content, IncomingMessage, Reply } from './message.ts';

/** One message being handled. */
export interface Turn {
  user: UserRow;
  message: IncomingMessage;
  /** Its words: what was typed or said, or a photo's caption. */
  text: string;
  /** The day it was sent, even when it is delivered late. */
  today: Day;
  sender: Sender;
}

/** A reply, and the question that it leaves open. */
export interface Outcome extends Reply {
  question?: OpenQuestion | null;
}

export function senderOf(ctx: Context, user: UserRow, today: Day): Sender {
  return { today, accounts: listAccounts(ctx, user), ownCategories: listOwnCategories(ctx, user) };
}

function wordsOf(content: Content): string {
  if (content.kind === 'button') return '';
  return content.kind === 'receipt' ? (content.caption ?? '') : content.text;
}

export function startTurn(ctx: Context, user: UserRow, message: IncomingMessage): Turn {
  const today = dayAt(message.sentAt, user.timezone);
  const sender = senderOf(ctx, user, today);
  return { user, message, text: wordsOf(message.content), today, sender };
}

/** In the app a card shows the record, so the text adds only what is new. */
export function showsCards({ message }: Turn): boolean {
  return message.channel === 'app';
}
