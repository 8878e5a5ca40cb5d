import { z } from 'zod';
import {
  WhatsAppError,
  type WebhookSettings,
  type WhatsAppGateway,
} from '../features/whatsapp/gateway.ts';
import { phoneOf } from '../features/whatsapp/incoming.ts';
import { postJson } from './post-json.ts';
import { messagePayload, typingPayload } from './whatsapp-payloads.ts';

export const GRAPH_API_URL = 'https://graph.facebook.com/v26.0';

export interface WhatsAppCloudSettings extends WebhookSettings {
  apiUrl: string;
  accessToken: string;
}

/** Shorter than the app's own 15 seconds, since a code is sent while the user waits. */
const TIMEOUT_MS = 10_000;
const META_MEDIA_ORIGIN = /^https:\/\/[\w.-]+\.(fbsbx\.com|fbcdn\.net|whatsapp\.net)$/;

const errorSchema = z.object({ error: z.object({ code: z.number() }) });
const successSchema = z.object({ success: z.literal(true) });
const mediaSchema = z.object({ url: z.url() });
const acceptedSchema = z.object({
  messages: z.tuple([z.object({ id: z.string() })]),
  contacts: z.array(z.object({ wa_id: z.string() })).catch([]),
});

function failWith(body: unknown): never {
  throw new WhatsAppError(errorSchema.parse(body).error.code);
}

function asWhatsAppError(error: unknown): never {
  throw error instanceof WhatsAppError ? error : new WhatsAppError(null, { cause: error });
}

async function readUpTo(response: Response, maxBytes: number): Promise<Buffer | null> {
  const body: AsyncIterable<Uint8Array> | null = response.body;
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of body ?? []) {
    size += chunk.length;
    if (size > maxBytes) return null;
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

export function createWhatsAppCloud(
  { apiUrl, accessToken, ...webhook }: WhatsAppCloudSettings,
  timeoutMs: number = TIMEOUT_MS,
): WhatsAppGateway {
  const base = apiUrl.replace(/\/$/, '');
  const messagesUrl = `${base}/${webhook.phoneNumberId}/messages`;
  const headers = { authorization: `Bearer ${accessToken}` };

  async function get(url: string): Promise<Response> {
    const response = await fetch(url, { headers, signal: AbortSignal.timeout(timeoutMs) });
    return response.ok ? response : failWith(await response.json());
  }

  async function post<Reply>(schema: z.ZodType<Reply>, payload: object): Promise<Reply> {
    const body = await postJson(messagesUrl, { headers, payload, timeoutMs });
    return schema.safeParse(body).data ?? failWith(body);
  }

  async function download(mediaId: string, maxBytes: number): Promise<Buffer | null> {
    const media = await get(`${base}/${encodeURIComponent(mediaId)}`);
    const { url } = mediaSchema.parse(await media.json());
    const { origin } = new URL(url);
    // The download carries our access token.
    if (origin !== new URL(base).origin && !META_MEDIA_ORIGIN.test(origin)) {
      throw new Error("The media address is not one of Meta's.");
    }
    return readUpTo(await get(url), maxBytes);
  }

  return {
    webhook,
    async send(address, message) {
      const payload = messagePayload(address, message);
      const reply = await post(acceptedSchema, payload).catch(asWhatsAppError);
      return { messageId: reply.messages[0].id, phone: phoneOf(reply.contacts[0]?.wa_id) };
    },
    async showTyping(messageId) {
      await post(successSchema, typingPayload(messageId)).catch(asWhatsAppError);
    },
    download: (mediaId, maxBytes) => download(mediaId, maxBytes).catch(asWhatsAppError),
  };
}
