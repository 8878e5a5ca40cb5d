import { randomUUID } from 'node:crypto';
import type { NewAccount } from '@foiquanto/contracts/accounts';
import type { Transaction } from '@foiquanto/contracts/transactions';
import { MINUTE_MS } from '@foiquanto/domain/time';
import { createAccount, listAccounts } from '@foiquanto/server/features/accounts/accounts';
import { handleMessage } from '@foiquanto/server/features/assistant/assistant';
import {
  APP_THREAD,
  type Button,
  type IncomingMessage,
} from '@foiquanto/server/features/assistant/message';
import { listTransactions } from '@foiquanto/server/features/transactions/list';
import { getUser } from '@foiquanto/server/features/users/users';
import { beforeAll } from 'vitest';
import { TEST_NOW } from '../fakes/clock.ts';
import { startSandbox, type Sandbox } from './sandbox.ts';
import type { TestUser, UserOptions } from './user.ts';

/** Beside "Corrente", which every test user has. */
export const HOUSEHOLD: NewAccount[] = [
  { name: 'Nubank', type: 'checking' },
  { name: 'Poupança', type: 'savings' },
  { name: 'Carteira', type: 'cash' },
  { name: 'Inter', type: 'card' },
  { name: 'Cartão Nubank', type: 'card' },
];

export interface Replied {
  /** The id of the message that was answered. */
  id: string;
  /** With plain spaces, so that a test can spell it out. */
  text: string;
  buttons: Button[];
}

export interface NamedTransaction extends Transaction {
  account?: string;
  toAccount?: string;
}

/** One thread with the assistant: a WhatsApp number's, unless it is the app's. */
export function chatOf(server: Sandbox, user: TestUser, threadId = 'first number') {
  const row = () => getUser(server.ctx, user.id);

  function send(message: Pick<IncomingMessage, 'content'> & Partial<IncomingMessage>): Replied {
    const { id = randomUUID() } = message;
    const channel = threadId === APP_THREAD ? 'app' : 'whatsapp';
    const sentAt = server.clock.now();
    const reply = handleMessage(server.ctx, row(), { id, channel, threadId, sentAt, ...message });
    return { id, text: reply.text.replaceAll('\u00a0', ' '), buttons: reply.buttons ?? [] };
  }

  function write(text: string, message: Partial<IncomingMessage> = {}): Replied {
    return send({ content: { kind: 'text', text }, ...message });
  }

  function tap({ id, buttons }: Replied, title: string): string {
    const button = buttons.find((offered) => offered.title.replace('\u00a0', ' ') === title);
    if (!button) throw new Error(`The reply has no button "${title}".`);
    return send({ content: { kind: 'button', buttonId: button.id }, quotedId: id }).text;
  }

  /** Oldest first, with their accounts' names. */
  function records(): NamedTransaction[] {
    const accounts = listAccounts(server.ctx, row());
    const nameOf = (id: string | null) => accounts.find((account) => account.id === id)?.name;
    return listTransactions(server.ctx, row(), { limit: 200 })
      .items.reverse()
      .map((one) => ({
        ...one,
        account: nameOf(one.accountId),
        toAccount: nameOf(one.toAccountId),
      }));
  }

  return {
    server,
    user,
    send,
    write,
    tap,
    records,
    say: (text: string) => write(text).text,
    quote: ({ id }: Replied, text: string) => write(text, { quotedId: id }).text,
    waitMinutes: (minutes: number) => server.clock.advance(minutes * MINUTE_MS),
  };
}

interface ChatOptions extends UserOptions {
  accounts?: NewAccount[];
  threadId?: string;
}

/** For a test file: one server, on which each call starts a new user's chat at the usual noon. */
export function chatsOnOneServer() {
  let server: Sandbox;
  beforeAll(async () => {
    server = await startSandbox();
    return () => server.stop();
  });

  return function startChat({ accounts = [], threadId, ...options }: ChatOptions = {}) {
    server.clock.set(TEST_NOW);
    const user = server.addUser({ plan: 'trial', ...options });
    for (const account of accounts) {
      createAccount(server.ctx, getUser(server.ctx, user.id), account);
    }
    return chatOf(server, user, threadId);
  };
}
