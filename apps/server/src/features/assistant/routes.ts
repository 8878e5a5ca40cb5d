import { pageQuerySchema } from '@foiquanto/contracts/common';
import { Hono } from 'hono';
import type { Context } from '../../context.ts';
import { readQuery } from '../../http/request.ts';
import type { SignedIn } from '../auth/guard.ts';
import { chatStatusOf, listHistory } from './history.ts';

export function chatRoutes(ctx: Context): Hono<SignedIn> {
  return new Hono<SignedIn>()
    .get('/chat/messages', (c) =>
      c.json(listHistory(ctx, c.var.user, readQuery(c.req, pageQuerySchema))),
    )
    .get('/chat/status', (c) => c.json(chatStatusOf(ctx, c.var.user)));
}
