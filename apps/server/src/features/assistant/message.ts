import type { Entry, Request } from '@foiquanto/language';

export const CHANNELS = ['app', 'whatsapp'] as const;
export type Channel = (typeof CHANNELS)[number];

/** All of a user's phones share the app's one thread. */
export const APP_THREAD = 'app';

export interface ReceiptContent {
  kind: 'receipt';
  receiptKey: string;
  entry: Entry;
  caption?: string;
}

export type Content =
  | { kind: 'text' | 'transcript'; text: string }
  | { kind: 'button'; buttonId: string }
  | ReceiptContent;

export interface IncomingMessage {
  /** The same id twice takes effect once. */
  id: string;
  channel: Channel;
  /** `APP_THREAD`, or the id of a WhatsApp number. */
  threadId: string;
  sentAt: Date;
  content: Content;
  /** The earlier incoming message that was quoted, or whose reply was. */
  quotedId?: string;
}

export interface Button {
  /** Comes back as `buttonId` when the button is tapped. */
  id: string;
  title: string;
}

export interface Reply {
  text: string;
  buttons?: Button[];
  /** The next three name what it confirms, so that it can be undone or corrected. */
  transactionIds?: string[];
  appointmentId?: string;
  budget?: { categoryId: string; limitBeforeCents: number | null };
  /** It asks about an entry or appointment that is not saved yet. */
  awaitsDetail?: boolean;
  /** What it answers, which the next message may vary: "e ontem?". */
  request?: Request;
  /** The message was turned away because the day's conversations are used up. */
  overLimit?: boolean;
}
