import { newAccountSchema } from '@foiquanto/contracts/accounts';
import { Hono } from 'hono';
import type { Context } from '../../context.ts';
import { pageOf } from '../../http/page.ts';
import { readBody } from '../../http/request.ts';
import type { SignedIn } from '../auth/guard.ts';
import { createAccount, getAccount } from './accounts.ts';
import { listBalances, withBalance } from './balances.ts';

export function accountRoutes(ctx: Context): Hono<SignedIn> {
  return new Hono<SignedIn>()
    .get('/accounts', (c) => c.json(pageOf(c.req, listBalances(ctx, c.var.user))))
    .post('/accounts', async (c) => {
      const account = createAccount(ctx, c.var.user, await readBody(c.req, newAccountSchema));
      return c.json(withBalance(ctx, c.var.user, account), 201);
    })
    .get('/accounts/:id', (c) => {
      const account = getAccount(ctx, c.var.user, c.req.param('id'));
      return c.json(withBalance(ctx, c.var.user, account));
    });
}
