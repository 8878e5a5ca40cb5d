/** WhatsApp gives the phone number, the user id or both. */
export interface Sender {
  phone: string | null;
  waUserId: string | null;
  /** Where a reply goes: one of the two, exactly as it came. */
  address: string;
}

export interface MediaContent {
  kind: 'audio' | 'image';
  mediaId: string;
  caption?: string;
}

export type UnreadableKind = 'edit' | 'deletion' | 'document' | 'other';

/** What needs no download to be answered. */
export type PlainContent =
  | { kind: 'text'; text: string }
  | { kind: 'button'; buttonId: string }
  | { kind: 'unreadable'; what: UnreadableKind };

export interface ReceivedMessage {
  id: string;
  sender: Sender;
  sentAt: Date;
  quotedId: string | null;
  content: PlainContent | MediaContent;
}

/** The sender moved their WhatsApp account to another number. */
export interface NumberChange {
  id: string;
  sender: Sender;
}

/** A message of ours that Meta accepted and then could not deliver. */
export interface FailedDelivery {
  messageId: string;
  phone: string | null;
  code: number;
}

export interface Notification {
  messages: ReceivedMessage[];
  numberChanges: NumberChange[];
  failedDeliveries: FailedDelivery[];
}

export function isMedia(content: ReceivedMessage['content']): content is MediaContent {
  return content.kind === 'audio' || content.kind === 'image';
}

/** Meta writes numbers without the "+", and takes one without it to be of our own country. */
export function phoneOf(waId: string | undefined): string | null {
  return waId ? waId.replace(/^\+?/, '+') : null;
}
