import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { withNinthDigit } from '@foiquanto/domain/phone';
import {
  WhatsAppError,
  type OutgoingMessage,
  type WhatsAppGateway,
} from '@foiquanto/server/features/whatsapp/gateway';
import { WEBHOOK } from './whatsapp-webhook.ts';

export type SentMessage = OutgoingMessage & { id: string; address: string };

export interface FakeWhatsApp extends WhatsAppGateway {
  /** All that was accepted, oldest first. */
  sent(): SentMessage[];
  sentTo(address: string): SentMessage[];
  /** Waits for the message that has this place, from 0, among those sent to the address. */
  messageTo(address: string, index: number): Promise<SentMessage>;
  /** The next sends to the address fail with these codes of Meta's, one each. */
  willRefuse(address: string, codes: (number | null)[]): void;
  /** Gives the id to put in a message. */
  addMedia(bytes: Uint8Array | Promise<Uint8Array>): string;
}

const UNKNOWN_OBJECT = 100;

export function createFakeWhatsApp(): FakeWhatsApp {
  const sent: SentMessage[] = [];
  const refusals = new Map<string, (number | null)[]>();
  const media = new Map<string, Uint8Array | Promise<Uint8Array>>();
  const events = new EventEmitter().setMaxListeners(0);

  function sentTo(address: string): SentMessage[] {
    return sent.filter((message) => withNinthDigit(message.address) === withNinthDigit(address));
  }

  async function messageTo(address: string, index: number): Promise<SentMessage> {
    const message = sentTo(address)[index];
    if (message) return message;
    await once(events, 'sent');
    return messageTo(address, index);
  }

  return {
    webhook: WEBHOOK,
    async send(address, message) {
      const refusal = refusals.get(address)?.shift();
      if (refusal !== undefined) throw new WhatsAppError(refusal);
      const id = `wamid.${randomUUID()}`;
      sent.push({ ...message, id, address });
      events.emit('sent');
      return { messageId: id, phone: address.startsWith('+') ? address : null };
    },
    async showTyping() {},
    async download(mediaId, maxBytes) {
      const bytes = await media.get(mediaId);
      if (!bytes) throw new WhatsAppError(UNKNOWN_OBJECT);
      return bytes.length > maxBytes ? null : bytes;
    },
    sent: () => [...sent],
    sentTo,
    messageTo,
    willRefuse(address, codes) {
      refusals.set(address, [...codes]);
    },
    addMedia(bytes) {
      const id = randomUUID();
      media.set(id, bytes);
      return id;
    },
  };
}
