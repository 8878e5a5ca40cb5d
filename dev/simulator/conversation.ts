import type { Button } from '@foiquanto/server/features/assistant/message';
import type { Template } from '@foiquanto/server/features/whatsapp/gateway';
import type { FakeWhatsApp, SentMessage } from '@foiquanto/test/fakes/whatsapp';
import { notify, textOf, wireMessage } from '@foiquanto/test/fakes/whatsapp-webhook';
import { z } from 'zod';

export const draftSchema = z.object({
  phone: z.e164(),
  text: z.string(),
  buttonId: z.string().optional(),
  quotedId: z.string().optional(),
  file: z.instanceof(File).optional(),
});
type Draft = z.infer<typeof draftSchema>;

interface Bubble {
  id: string;
  author: 'user' | 'assistant';
  address: string;
  text: string;
  buttons?: Button[];
  template?: Template;
  quotedId?: string;
}

export interface Conversation {
  /** Both sides' messages, with every number, oldest first. */
  bubbles(): Bubble[];
  send(draft: Draft): Promise<void>;
}

async function contentOf(whatsapp: FakeWhatsApp, { text, buttonId, file }: Draft): Promise<object> {
  if (file) {
    const id = whatsapp.addMedia(Buffer.from(await file.arrayBuffer()));
    return { type: 'document', document: { id, mime_type: file.type, filename: file.name } };
  }
  if (buttonId) {
    const interactive = { type: 'button_reply', button_reply: { id: buttonId, title: text } };
    return { type: 'interactive', interactive };
  }
  return textOf(text);
}

function bubbleOf(message: SentMessage): Bubble {
  return { ...message, author: 'assistant' };
}

/** Writes to the real webhook, and reads what the server hands to the fake gateway. */
export function createConversation(serverUrl: string, whatsapp: FakeWhatsApp): Conversation {
  const timeline: Bubble[] = [];
  let sentCount = 0;

  function bubbles(): Bubble[] {
    const unseen = whatsapp.sent().slice(sentCount);
    sentCount += unseen.length;
    timeline.push(...unseen.map(bubbleOf));
    return timeline;
  }

  async function send(draft: Draft): Promise<void> {
    const { phone, text, quotedId } = draft;
    const context = quotedId ? { id: quotedId } : undefined;
    const message = wireMessage(phone, new Date(), {
      ...(await contentOf(whatsapp, draft)),
      context,
    });
    bubbles().push({ id: message.id, author: 'user', address: phone, text, quotedId });
    await notify(serverUrl, { messages: [message] });
  }

  return { bubbles, send };
}
