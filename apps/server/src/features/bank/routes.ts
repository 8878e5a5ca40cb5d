import { newConnectionSchema, takeoversSchema, type Connection } from '@foiquanto/contracts/bank';
import { Hono } from 'hono';
import type { Context } from '../../context.ts';
import { pageOf } from '../../http/page.ts';
import { readBody } from '../../http/request.ts';
import type { SignedIn } from '../auth/guard.ts';
import type { UserRow } from '../users/tables.ts';
import { askBank, requireOpenFinance } from './access.ts';
import { getConnection, listConnections, presentConnection } from './connections.ts';
import { checkConsent, confirmAccounts, startConnection } from './consent.ts';
import { disconnect } from './disconnect.ts';
import { requestSync } from './sync.ts';

export function bankRoutes(ctx: Context): Hono<SignedIn> {
  function startSync(user: UserRow, id: string): Connection {
    const connection = getConnection(ctx, user, id);
    requestSync(ctx, connection);
    return presentConnection(ctx, connection);
  }

  return new Hono<SignedIn>()
    .get('/institutions', async (c) =>
      c.json(pageOf(c.req, await askBank(ctx, (bank) => bank.listInstitutions()))),
    )
    .get('/connections', (c) => {
      const all = listConnections(ctx, c.var.user).map((row) => presentConnection(ctx, row));
      return c.json(pageOf(c.req, all));
    })
    .post('/connections', async (c) => {
      const input = await readBody(c.req, newConnectionSchema);
      requireOpenFinance(ctx, c.var.user);
      return c.json(presentConnection(ctx, await startConnection(ctx, c.var.user, input)), 201);
    })
    .get('/connections/:id', (c) =>
      c.json(presentConnection(ctx, getConnection(ctx, c.var.user, c.req.param('id')))),
    )
    .post('/connections/:id/sync', async (c) => {
      const connection = getConnection(ctx, c.var.user, c.req.param('id'));
      requireOpenFinance(ctx, c.var.user);
      await checkConsent(ctx, c.var.user, connection);
      return c.json(startSync(c.var.user, connection.id), 202);
    })
    .post('/connections/:id/accounts', async (c) => {
      const { takeovers } = await readBody(c.req, takeoversSchema);
      const connection = getConnection(ctx, c.var.user, c.req.param('id'));
      requireOpenFinance(ctx, c.var.user);
      confirmAccounts(ctx, c.var.user, connection, takeovers);
      return c.json(startSync(c.var.user, connection.id), 202);
    })
    .delete('/connections/:id', async (c) => {
      await disconnect(ctx, c.var.user, getConnection(ctx, c.var.user, c.req.param('id')));
      return c.body(null, 204);
    });
}
