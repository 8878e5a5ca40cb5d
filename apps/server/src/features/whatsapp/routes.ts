import {
  newWhatsAppNumberSchema,
  verificationSchema,
  whatsAppNumberChangesSchema,
} from '@foiquanto/contracts/whatsapp';
import { Hono } from 'hono';
import type { Context } from '../../context.ts';
import { pageOf } from '../../http/page.ts';
import { readBody } from '../../http/request.ts';
import type { SignedIn } from '../auth/guard.ts';
import { finishLinking, startLinking } from './linking.ts';
import {
  getNumber,
  listNumbers,
  presentNumber,
  setNoticeConsent,
  unlinkNumber,
} from './numbers.ts';

export function whatsAppNumberRoutes(ctx: Context): Hono<SignedIn> {
  return new Hono<SignedIn>()
    .get('/whatsapp-numbers', (c) =>
      c.json(pageOf(c.req, listNumbers(ctx, c.var.user).map(presentNumber))),
    )
    .post('/whatsapp-numbers', async (c) => {
      const input = await readBody(c.req, newWhatsAppNumberSchema);
      return c.json(presentNumber(await startLinking(ctx, c.var.user, input)), 201);
    })
    .post('/whatsapp-numbers/:id/verify', async (c) => {
      const verification = await readBody(c.req, verificationSchema);
      return c.json(presentNumber(finishLinking(ctx, c.var.user, c.req.param('id'), verification)));
    })
    .get('/whatsapp-numbers/:id', (c) =>
      c.json(presentNumber(getNumber(ctx, c.var.user, c.req.param('id')))),
    )
    .patch('/whatsapp-numbers/:id', async (c) => {
      const { acceptsNotices } = await readBody(c.req, whatsAppNumberChangesSchema);
      const number = getNumber(ctx, c.var.user, c.req.param('id'));
      setNoticeConsent(ctx, number, acceptsNotices);
      return c.json(presentNumber({ ...number, acceptsNotices }));
    })
    .delete('/whatsapp-numbers/:id', (c) => {
      unlinkNumber(ctx, getNumber(ctx, c.var.user, c.req.param('id')));
      return c.body(null, 204);
    });
}
