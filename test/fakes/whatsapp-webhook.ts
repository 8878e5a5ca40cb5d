import { randomUUID } from 'node:crypto';
import type { WebhookSettings } from '@foiquanto/server/features/whatsapp/gateway';
import { signatureOf } from '@foiquanto/server/features/whatsapp/signature';

export const WEBHOOK: WebhookSettings = {
  phoneNumberId: '900200',
  appSecret: 'fake-app-secret',
  verifyToken: 'fake-verify-token',
};

export type WireMessage = { id: string } & Record<string, unknown>;

export interface Update {
  messages?: unknown[];
  statuses?: unknown[];
  metadata?: { phone_number_id: string };
}

export function textOf(body: string): object {
  return { type: 'text', text: { body } };
}

/** A user's message as Meta words it. The fields give its type and content. */
export function wireMessage(phone: string, sentAt: Date, fields: object): WireMessage {
  return {
    id: `wamid.${randomUUID()}`,
    from: phone.replace('+', ''),
    timestamp: String(Math.floor(sentAt.getTime() / 1000)),
    ...fields,
  };
}

function escapeAccents(json: string): string {
  return json.replace(/[\u0080-\uffff]/g, (character) => {
    return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
  });
}

export function notificationBody(...updates: Update[]): string {
  const metadata = { display_phone_number: '551130000000', phone_number_id: WEBHOOK.phoneNumberId };
  const entry = updates.map((update) => ({
    id: '900100',
    changes: [{ field: 'messages', value: { messaging_product: 'whatsapp', metadata, ...update } }],
  }));
  return escapeAccents(JSON.stringify({ object: 'whatsapp_business_account', entry }));
}

/** Posts a body to the webhook, signed as Meta signs it, and gives the status. */
export async function postToWebhook(
  serverUrl: string,
  body: string,
  appSecret: string = WEBHOOK.appSecret,
): Promise<number> {
  const response = await fetch(`${serverUrl}/webhooks/whatsapp`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      'x-hub-signature-256': signatureOf(body, appSecret),
    },
    body,
  });
  await response.arrayBuffer();
  return response.status;
}

/** Delivers one notification, and throws unless it is acknowledged. */
export async function notify(serverUrl: string, ...updates: Update[]): Promise<void> {
  const status = await postToWebhook(serverUrl, notificationBody(...updates));
  if (status !== 200) throw new Error(`The webhook gave ${status}.`);
}
