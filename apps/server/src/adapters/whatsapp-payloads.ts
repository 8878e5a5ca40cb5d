import type { Button } from '../features/assistant/message.ts';
import type { OutgoingMessage, Template } from '../features/whatsapp/gateway.ts';

/** The operator creates these at Meta, with the texts in docs/whatsapp.md. */
const TEMPLATE_NAMES: Record<Template, string> = {
  code: 'foiquanto_codigo',
  reply: 'foiquanto_resposta',
  summary: 'foiquanto_resumo',
  alert: 'foiquanto_alerta',
};

/** Meta's limits, in characters or items. A slot shares its 1,024 with the template's own words. */
const MAX = {
  text: 4096,
  interactiveText: 1024,
  slot: 850,
  buttons: 3,
  buttonTitle: 20,
  rows: 10,
  rowTitle: 24,
};

function cut(text: string, limit: number): string {
  if (text.length <= limit) return text;
  const halfAnEmoji = /[\ud800-\udbff]$/;
  return `${text.slice(0, limit - 1).replace(halfAnEmoji, '')}…`;
}

function templatePayload(template: Template, text: string): object {
  // A slot takes no line break, tab or run of spaces.
  const parameters = [{ type: 'text', text: cut(text.replace(/[ \t\r\n]+/g, ' '), MAX.slot) }];
  const body = { type: 'body', parameters };
  const copyButton = { type: 'button', sub_type: 'url', index: '0', parameters };
  return {
    type: 'template',
    template: {
      name: TEMPLATE_NAMES[template],
      language: { code: 'pt_BR' },
      components: template === 'code' ? [body, copyButton] : [body],
    },
  };
}

/** Reply buttons take one tap, but must be few and differ once cut. A list takes the rest. */
function choicesOf(buttons: Button[]): object {
  const replies = buttons.map(({ id, title }) => ({ id, title: cut(title, MAX.buttonTitle) }));
  const titles = new Set(replies.map((reply) => reply.title));
  if (replies.length <= MAX.buttons && titles.size === replies.length) {
    const action = { buttons: replies.map((reply) => ({ type: 'reply', reply })) };
    return { type: 'button', action };
  }
  const rows = buttons
    .slice(0, MAX.rows)
    .map(({ id, title }) => ({ id, title: cut(title, MAX.rowTitle) }));
  return { type: 'list', action: { button: 'Escolher', sections: [{ rows }] } };
}

function contentOf(message: OutgoingMessage): object {
  if (message.form === 'template') return templatePayload(message.template, message.text);
  const { text, buttons } = message;
  if (buttons.length === 0 || text.length > MAX.interactiveText) {
    return { type: 'text', text: { body: cut(text, MAX.text) } };
  }
  return { type: 'interactive', interactive: { body: { text }, ...choicesOf(buttons) } };
}

export function messagePayload(address: string, message: OutgoingMessage): object {
  const recipient = address.startsWith('+') ? { to: address } : { recipient: address };
  return {
    messaging_product: 'whatsapp',
    recipient_type: 'individual',
    ...recipient,
    ...contentOf(message),
  };
}

export function typingPayload(messageId: string): object {
  return {
    messaging_product: 'whatsapp',
    status: 'read',
    message_id: messageId,
    typing_indicator: { type: 'text' },
  };
}
