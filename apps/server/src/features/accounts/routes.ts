import {
  accountChangesSchema,
  newAccountSchema,
  type AccountDetail,
} from '@foiquanto/contracts/accounts';
import { Hono } from 'hono';
import type { Context } from '../../context.ts';
import { pageOf } from '../../http/page.ts';
import { readBody } from '../../http/request.ts';
import type { SignedIn } from '../auth/guard.ts';
import { countTransactionsOf } from '../transactions/of-account.ts';
import { createAccount, getAccount } from './accounts.ts';
import { listBalances, withBalance } from './balances.ts';
import { changeAccount } from './change.ts';
import { removeAccount } from './remove.ts';

export function accountRoutes(ctx: Context): Hono<SignedIn> {
  return new Hono<SignedIn>()
    .get('/accounts', (c) => c.json(pageOf(c.req, listBalances(ctx, c.var.user))))
    .post('/accounts', async (c) => {
      const account = createAccount(ctx, c.var.user, await readBody(c.req, newAccountSchema));
      return c.json(withBalance(ctx, c.var.user, account), 201);
    })
    .get('/accounts/:id', (c) => {
      const account = withBalance(ctx, c.var.user, getAccount(ctx, c.var.user, c.req.param('id')));
      const transactionCount = countTransactionsOf(ctx, account.id);
      return c.json({ ...account, transactionCount } satisfies AccountDetail);
    })
    .patch('/accounts/:id', async (c) => {
      const changes = await readBody(c.req, accountChangesSchema);
      const account = changeAccount(ctx, c.var.user, c.req.param('id'), changes);
      return c.json(withBalance(ctx, c.var.user, account));
    })
    .delete('/accounts/:id', async (c) => {
      await removeAccount(ctx, c.var.user, c.req.param('id'));
      return c.body(null, 204);
    });
}
