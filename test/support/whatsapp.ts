import { randomUUID } from 'node:crypto';
import type { Context } from '@foiquanto/server/context';
import { whatsAppNumbers } from '@foiquanto/server/features/whatsapp/tables';
import { notify, textOf, wireMessage, type WireMessage } from '../fakes/whatsapp-webhook.ts';
import type { SentMessage } from '../fakes/whatsapp.ts';
import type { Sandbox } from './sandbox.ts';

export const PHONE = '+5531988880001';
export const OTHER_PHONE = '+5511977770002';

/** Someone's WhatsApp, writing to the server through its webhook. */
export interface Phone {
  /** These two make a message that is sent now and not yet delivered. */
  compose(fields: object): WireMessage;
  write(text: string, fields?: object): WireMessage;
  deliver(...messages: WireMessage[]): Promise<void>;
  /** Waits for the first message from us that this phone has not read. */
  read(): Promise<SentMessage>;
  /** The rest deliver one message and wait for its reply. */
  send(fields: object): Promise<SentMessage>;
  say(text: string, fields?: object): Promise<SentMessage>;
  tap(message: SentMessage, title: string): Promise<SentMessage>;
}

/** Links a number without the exchange of a code, and gives its id. */
export function seedLinkedNumber(ctx: Context, userId: string, e164: string): string {
  const number = { id: randomUUID(), userId, e164, waPhone: e164, verifiedAt: ctx.clock.now() };
  ctx.db.insert(whatsAppNumbers).values(number).run();
  return number.id;
}

export function createPhone(server: Sandbox, e164: string = PHONE): Phone {
  const { whatsapp } = server.fakes;
  let readCount = whatsapp.sentTo(e164).length;

  const compose = (fields: object): WireMessage => wireMessage(e164, server.clock.now(), fields);
  const deliver = (...messages: WireMessage[]): Promise<void> => notify(server.url, { messages });
  const read = (): Promise<SentMessage> => whatsapp.messageTo(e164, readCount++);

  async function send(fields: object): Promise<SentMessage> {
    await deliver(compose(fields));
    return read();
  }

  function tap(message: SentMessage, title: string): Promise<SentMessage> {
    const buttons = message.form === 'free' ? message.buttons : [];
    const button = buttons.find((offered) => offered.title === title);
    if (!button) throw new Error(`No button "${title}" under: ${message.text}`);
    const interactive = { type: 'button_reply', button_reply: button };
    return send({ type: 'interactive', interactive, context: { id: message.id } });
  }

  return {
    write: (text, fields) => compose({ ...textOf(text), ...fields }),
    say: (text, fields) => send({ ...textOf(text), ...fields }),
    compose,
    deliver,
    read,
    send,
    tap,
  };
}
