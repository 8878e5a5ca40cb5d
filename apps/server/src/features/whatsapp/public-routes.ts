import { LIMITS } from '@foiquanto/domain/limits';
import { Hono } from 'hono';
import type { Context } from '../../context.ts';
import { sizeLimit } from '../../http/size-limit.ts';
import { Refusal } from '../../refusal.ts';
import { requireGateway } from './gateway.ts';
import { readNotification } from './notification.ts';
import { receive } from './receive.ts';
import { isSameSecret, signatureOf } from './signature.ts';

export function whatsAppWebhookRoutes(ctx: Context): Hono {
  const limit = sizeLimit(LIMITS.webhookBytes, 'A notificação passa do limite de 3 MB.');

  return new Hono()
    .get('/webhooks/whatsapp', (c) => {
      const { verifyToken } = requireGateway(ctx).webhook;
      const token = c.req.query('hub.verify_token') ?? '';
      if (c.req.query('hub.mode') !== 'subscribe' || !isSameSecret(token, verifyToken)) {
        throw new Refusal('forbidden', 'Token de verificação incorreto.');
      }
      return c.text(c.req.query('hub.challenge') ?? '');
    })
    .post('/webhooks/whatsapp', limit, async (c) => {
      const { appSecret, phoneNumberId } = requireGateway(ctx).webhook;
      const body = Buffer.from(await c.req.arrayBuffer());
      const signature = c.req.header('x-hub-signature-256') ?? '';
      if (!isSameSecret(signature, signatureOf(body, appSecret))) {
        throw new Refusal('unauthorized', 'Assinatura inválida.');
      }
      await receive(ctx, readNotification(body.toString(), phoneNumberId, ctx.clock.now()));
      return c.body(null, 200);
    });
}
