import {
  deletionQuerySchema,
  newTransactionSchema,
  transactionFilterSchema,
  transactionPatchSchema,
  transactionQuerySchema,
} from '@foiquanto/contracts/transactions';
import { Hono } from 'hono';
import type { Context } from '../../context.ts';
import { readBody, readQuery } from '../../http/request.ts';
import type { SignedIn } from '../auth/guard.ts';
import { changesIn, changeTransaction } from './change.ts';
import { listTransactions } from './list.ts';
import { recordTransaction } from './record.ts';
import { removeTransaction } from './remove.ts';
import { getTransaction } from './rows.ts';
import { totalsOf } from './totals.ts';

export function transactionRoutes(ctx: Context): Hono<SignedIn> {
  return new Hono<SignedIn>()
    .get('/transactions', (c) =>
      c.json(listTransactions(ctx, c.var.user, readQuery(c.req, transactionQuerySchema))),
    )
    .get('/transactions/totals', (c) =>
      c.json(totalsOf(ctx, c.var.user, readQuery(c.req, transactionFilterSchema))),
    )
    .post('/transactions', async (c) => {
      const input = await readBody(c.req, newTransactionSchema);
      const source = input.receiptKey ? 'receipt' : 'app';
      return c.json(recordTransaction(ctx, c.var.user, input, { source }).transaction, 201);
    })
    .get('/transactions/:id', (c) => c.json(getTransaction(ctx, c.var.user, c.req.param('id'))))
    .patch('/transactions/:id', async (c) => {
      const patch = await readBody(c.req, transactionPatchSchema);
      const row = getTransaction(ctx, c.var.user, c.req.param('id'));
      return c.json(changeTransaction(ctx, c.var.user, row.id, changesIn(patch, row)).transaction);
    })
    .delete('/transactions/:id', (c) => {
      const { scope } = readQuery(c.req, deletionQuerySchema);
      removeTransaction(ctx, c.var.user, c.req.param('id'), scope);
      return c.body(null, 204);
    });
}
