import { eq } from 'drizzle-orm';
import { Hono } from 'hono';
import type { Context } from '../../context.ts';
import { Refusal } from '../../refusal.ts';
import { requestSync } from './sync.ts';
import { connections } from './tables.ts';

export function bankWebhookRoutes(ctx: Context): Hono {
  return new Hono().post('/webhooks/bank', async (c) => {
    const body = new Uint8Array(await c.req.arrayBuffer());
    const consentId = ctx.bank?.verifyWebhook(body, c.req.raw.headers);
    if (!consentId) throw new Refusal('unauthorized', 'Assinatura inválida.');

    const ofConsent = eq(connections.externalId, consentId);
    const connection = ctx.db.select().from(connections).where(ofConsent).get();
    if (connection) requestSync(ctx, connection);
    return c.body(null, 200);
  });
}
