import { fileURLToPath } from 'node:url';
import type { Mail } from '@foiquanto/server/features/auth/mailer';
import type { FakeWhatsApp } from '@foiquanto/test/fakes/whatsapp';
import { serveOnLoopback, type LoopbackServer } from '@foiquanto/test/support/loopback';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono, type MiddlewareHandler } from 'hono';
import { csrf } from 'hono/csrf';
import { createConversation, draftSchema } from './conversation.ts';

export interface SimulatorOptions {
  port: number;
  serverUrl: string;
  whatsapp: FakeWhatsApp;
  /** The number that the page starts out writing from. */
  phone: string;
  readMail: () => Mail[];
}

const PAGE_FOLDER = fileURLToPath(new URL('page', import.meta.url));
const LOOPBACK_NAMES = ['127.0.0.1', 'localhost'];

/** The page shows codes and sign-in links, so a site that points its own name here is refused. */
const onlyByLoopbackName: MiddlewareHandler = async (c, next) => {
  const { hostname } = new URL(c.req.url);
  return LOOPBACK_NAMES.includes(hostname) ? next() : c.body(null, 403);
};

function simulatorRoutes({ serverUrl, whatsapp, phone, readMail }: SimulatorOptions): Hono {
  const conversation = createConversation(serverUrl, whatsapp);
  return new Hono()
    .use(onlyByLoopbackName, csrf())
    .get('/state', (c) => c.json({ phone, bubbles: conversation.bubbles(), mail: readMail() }))
    .post('/messages', async (c) => {
      const draft = draftSchema.safeParse(await c.req.parseBody());
      if (!draft.success) return c.body(null, 400);
      await conversation.send(draft.data);
      return c.body(null, 204);
    })
    .use(serveStatic({ root: PAGE_FOLDER }));
}

export function startSimulator(options: SimulatorOptions): Promise<LoopbackServer> {
  return serveOnLoopback(simulatorRoutes(options), options.port);
}
