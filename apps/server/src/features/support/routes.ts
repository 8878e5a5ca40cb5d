import { newTicketSchema } from '@foiquanto/contracts/support';
import { Hono } from 'hono';
import type { Context } from '../../context.ts';
import { readBody } from '../../http/request.ts';
import { createRateLimit } from '../../rate-limit.ts';
import type { SignedIn } from '../auth/guard.ts';
import { openTicket } from './tickets.ts';

export function supportRoutes(ctx: Context): Hono<SignedIn> {
  const tickets = createRateLimit({ attempts: 10, minutes: 60 });

  return new Hono<SignedIn>().post('/support-tickets', async (c) => {
    const input = await readBody(c.req, newTicketSchema);
    await tickets.count(c.var.user.id);
    return c.json(openTicket(ctx, c.var.user, input), 201);
  });
}
