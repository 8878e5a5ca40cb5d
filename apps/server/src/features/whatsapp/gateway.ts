import type { Context } from '../../context.ts';
import { Refusal } from '../../refusal.ts';
import type { Button } from '../assistant/message.ts';

/** What proves that a notification is Meta's, and meant for our number. */
export interface WebhookSettings {
  phoneNumberId: string;
  appSecret: string;
  verifyToken: string;
}

export type Template = 'code' | 'reply' | 'summary' | 'alert';

/** Free text reaches only those who wrote in the last 24 hours. A template has one slot. */
export type OutgoingMessage =
  | { form: 'free'; text: string; buttons: Button[] }
  | { form: 'template'; template: Template; text: string };

export interface Accepted {
  messageId: string;
  /** The number as WhatsApp knows it, which can differ from how it is dialled. */
  phone: string | null;
}

/** Each call rejects with a `WhatsAppError`. */
export interface WhatsAppGateway {
  webhook: WebhookSettings;
  /** The address is a phone number with its "+", or a WhatsApp user id. */
  send(address: string, message: OutgoingMessage): Promise<Accepted>;
  showTyping(messageId: string): Promise<void>;
  /** Gives null for a file that is over the size. */
  download(mediaId: string, maxBytes: number): Promise<Uint8Array | null>;
}

export class WhatsAppError extends Error {
  override name = 'WhatsAppError';

  /** The code is Meta's, or null when no answer came or it made no sense. */
  constructor(
    readonly code: number | null,
    options?: ErrorOptions,
  ) {
    super('The WhatsApp call failed.', options);
  }
}

export function requireGateway(ctx: Context): WhatsAppGateway {
  if (!ctx.whatsapp) throw new Refusal('unavailable', 'O WhatsApp está indisponível no momento.');
  return ctx.whatsapp;
}
