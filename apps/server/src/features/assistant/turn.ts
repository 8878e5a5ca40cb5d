import type { Day } from '@foiquanto/domain/calendar';
import { dayAt } from '@foiquanto/domain/time';
import type { Sender } from '@foiquanto/language';
import type { Context } from '../../context.ts';
import { getAccount, listAccounts, type HeldAccount } from '../accounts/accounts.ts';
import { listOwnCategories } from '../categories/categories.ts';
import type { UserRow } from '../users/tables.ts';
import type { OpenQuestion } from './follow-up/question.ts';
import type { Content, IncomingMessage, Reply } from './message.ts';

interface KnownSender extends Sender {
  accounts: HeldAccount[];
}

/** One message being handled. */
export interface Turn {
  user: UserRow;
  message: IncomingMessage;
  /** Its words: what was typed or said, or a photo's caption. */
  text: string;
  /** The day it was sent, even when it is delivered late. */
  today: Day;
  /** As things stood when it arrived. */
  sender: KnownSender;
}

/** A reply, and the question that it leaves open. */
export interface Outcome extends Reply {
  question?: OpenQuestion | null;
}

export function senderOf(ctx: Context, user: UserRow, today: Day): KnownSender {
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

/** Only an account that this very message created has to be fetched. */
export function accountOf(ctx: Context, { user, sender }: Turn, id: string): HeldAccount {
  return sender.accounts.find((account) => account.id === id) ?? getAccount(ctx, user, id);
}

/** In the app a card shows the record, so the text adds only what is new. */
export function showsCards({ message }: Turn): boolean {
  return message.channel === 'app';
}
