import type { Alert } from './alerts.ts';
import type { Connection } from './bank.ts';
import type { ChatMessageInput, ChatReply } from './chat.ts';
import type { Transaction } from './transactions.ts';

export interface ClientEvents {
  'chat:message': (message: ChatMessageInput) => void;
}

export interface ServerEvents {
  'chat:reply': (reply: ChatReply) => void;
  'transaction:created': (transaction: Transaction) => void;
  'alert:new': (alert: Alert) => void;
  'sync:status': (connection: Connection) => void;
  /** Anything else of the user's changed, so what is on screen should be fetched again. */
  'data:changed': () => void;
}
