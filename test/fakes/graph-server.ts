import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { Hono } from 'hono';
import { serveOnLoopback } from '../support/loopback.ts';
import { graphMessageSchema, wordsOf } from './graph-rules.ts';
import { WEBHOOK } from './whatsapp-webhook.ts';

export const ACCESS_TOKEN = 'fake-access-token';

const INVALID_PARAMETER = 100;
const INVALID_TOKEN = 190;

export interface GraphMessage {
  id: string;
  address: string;
  text: string;
  /** The request's body, as it came. */
  payload: unknown;
}

interface GraphState {
  /** The messages that were accepted, oldest first. Each is also emitted as "sent". */
  sent: GraphMessage[];
  events: EventEmitter<{ sent: [GraphMessage] }>;
  /** Files by media id. */
  media: Map<string, Uint8Array>;
  /** Asked at each call. What it gives is sent in place of the usual answer. */
  interfere: () => Response | Promise<Response> | undefined;
}

export interface MockGraph extends GraphState {
  url: string;
  /** What points a production server here. */
  settings: Record<string, string>;
  stop(): Promise<void>;
}

export function graphError(code: number, status = 400): Response {
  return Response.json({ error: { code, message: 'Refused', fbtrace_id: 'trace' } }, { status });
}

function accept(state: GraphState, payload: unknown): Response {
  const { data } = graphMessageSchema.safeParse(payload);
  if (!data) return graphError(INVALID_PARAMETER);

  const address = data.to ?? data.recipient ?? '';
  const message = { id: `wamid.${randomUUID()}`, address, text: wordsOf(data), payload };
  state.sent.push(message);
  state.events.emit('sent', message);
  return Response.json({
    messaging_product: 'whatsapp',
    contacts: [{ input: address, wa_id: data.to?.slice(1), user_id: data.recipient }],
    messages: [{ id: message.id }],
  });
}

function graphRoutes(state: GraphState): Hono {
  return new Hono()
    .use(async (c, next) => {
      const isAuthorized = c.req.header('authorization') === `Bearer ${ACCESS_TOKEN}`;
      if (!isAuthorized) return graphError(INVALID_TOKEN, 401);
      return state.interfere() ?? next();
    })
    .post(`/v26.0/${WEBHOOK.phoneNumberId}/messages`, async (c) => {
      const payload = await c.req.json<{ status?: string }>();
      return payload.status === 'read' ? c.json({ success: true }) : accept(state, payload);
    })
    .get('/v26.0/:id', (c) => {
      const id = c.req.param('id');
      const file = state.media.get(id);
      if (!file) return graphError(INVALID_PARAMETER);
      return c.json({ id, url: new URL(`/files/${id}`, c.req.url).href, file_size: file.length });
    })
    .get('/files/:id', (c) => new Response(state.media.get(c.req.param('id'))));
}

/** Meta's Graph API as its documents describe it, on a loopback port. */
export async function startMockGraph(): Promise<MockGraph> {
  const state: GraphState = {
    sent: [],
    events: new EventEmitter(),
    media: new Map(),
    interfere: () => undefined,
  };
  const server = await serveOnLoopback(graphRoutes(state));
  const url = `${server.url}/v26.0`;

  return Object.assign(state, {
    url,
    settings: {
      WHATSAPP_API_URL: url,
      WHATSAPP_PHONE_NUMBER_ID: WEBHOOK.phoneNumberId,
      WHATSAPP_ACCESS_TOKEN: ACCESS_TOKEN,
      WHATSAPP_APP_SECRET: WEBHOOK.appSecret,
      WHATSAPP_VERIFY_TOKEN: WEBHOOK.verifyToken,
    },
    stop: server.stop,
  });
}
